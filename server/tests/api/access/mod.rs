//! The access matrix: every operation of the OpenAPI document, sent by every kind of caller.
//! A new operation needs a `Rule` in `areas/`.

mod areas;
mod extreme_values;
mod generated_requests;
mod matrix;
mod operations;
mod reply_schema;
mod rule;
mod site;
mod snapshot;

pub use areas::create_site;
use matrix::Matrix;
use operations::list_operations;

#[track_caller]
fn assert_no_failures(failures: &[String]) {
    assert!(failures.is_empty(), "\n{}\n", failures.join("\n"));
}

#[test]
fn every_operation_has_a_rule_that_covers_its_ids() {
    let rules = areas::list_rules();
    let mut failures = Vec::new();
    for (name, operation) in list_operations() {
        let rules: Vec<_> = rules.iter().filter(|rule| rule.operation == name).collect();
        if rules.is_empty() {
            failures.push(format!("{name}: no rule in tests/api/access/areas"));
        } else if rules
            .iter()
            .any(|rule| rule.is_public() != operation.is_public)
        {
            failures.push(format!("{name}: the rule and `security` disagree"));
        } else if !operation.is_public {
            for pointer in &operation.id_pointers {
                if !rules.iter().any(|rule| rule.has_placeholder_at(pointer)) {
                    failures.push(format!("{name}: no rule has a placeholder at {pointer}"));
                }
            }
        }
    }
    assert_no_failures(&failures);
}

#[tokio::test(flavor = "multi_thread")]
async fn every_operation_admits_only_the_callers_of_its_rule() {
    let operations = list_operations();
    let matrix = Matrix::create().await;
    let mut failures = Vec::new();
    for rule in areas::list_rules() {
        match operations.get(rule.operation) {
            None => failures.push(format!("{}: no such operation", rule.operation)),
            Some(_) if rule.is_public() => {}
            Some(operation) => failures.extend(matrix.check_rule(&rule, operation).await),
        }
    }
    assert_no_failures(&failures);
}
