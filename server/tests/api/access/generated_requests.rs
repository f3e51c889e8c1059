//! Each rule's valid request with extreme values in its fields: one at a time, then in pairs.

use frontrack_server::domain::access::Role;
use frontrack_server::http::openapi::build_openapi;
use rand::SeedableRng;
use rand::rngs::StdRng;
use rand::seq::IndexedRandom;
use reqwest::Method;

use super::areas::{create_site, list_rules};
use super::assert_no_failures;
use super::extreme_values::list_fields;
use super::operations::list_operations;
use super::reply_schema::validate_reply;
use super::site::Site;
use super::snapshot::{restore_snapshot, save_snapshot};
use crate::support::*;

const SEED: u64 = 1;
const PAIRS_PER_RULE: usize = 4;

type Mutation = (String, Value);

fn find_definition<'a>(document: &'a Value, operation_id: &str) -> &'a Value {
    let paths = document["paths"].as_object().unwrap().values();
    let mut definitions = paths.flat_map(|methods| methods.as_object().unwrap().values());
    let definition = definitions.find(|definition| definition["operationId"] == operation_id);
    definition.unwrap()
}

/// The first case is the valid request itself.
fn list_cases(document: &Value, definition: &Value, random: &mut StdRng) -> Vec<Vec<Mutation>> {
    let mut mutations = Vec::new();
    for (pointer, values) in list_fields(document, definition) {
        mutations.extend(values.into_iter().map(|value| (pointer.clone(), value)));
    }
    let mut cases = vec![Vec::new()];
    cases.extend(mutations.iter().map(|mutation| vec![mutation.clone()]));
    for _ in 0..PAIRS_PER_RULE.min(mutations.len()) {
        cases.push(mutations.choose_multiple(random, 2).cloned().collect());
    }
    cases
}

/// A public rule has no request of its own, so it gets the fields of every public operation.
async fn build_public_body(site: &Site) -> Value {
    let device = site.gym.create_device(json!({})).await;
    let me = site.staff.get("/me").await.expect_ok();
    json!({
        "email": me["email"], "code": "000000", "deviceKey": device["deviceKey"],
        "biometricId": "9902", "timestamp": site.gym.server.state.clock.now(),
    })
}

#[tokio::test(flavor = "multi_thread")]
async fn extreme_values_get_no_server_error_and_no_reply_outside_the_schema() {
    let document = serde_json::to_value(build_openapi()).unwrap();
    let operations = list_operations();
    let mut random = StdRng::seed_from_u64(SEED);
    let site = create_site(TestGym::create().await).await;
    let public_body = build_public_body(&site).await;
    save_snapshot(&site.gym.server).await;

    let mut failures = Vec::new();
    for rule in list_rules() {
        let operation = &operations[rule.operation];
        let definition = find_definition(&document, rule.operation);
        let client = site.get_client(rule.roles.first().copied().unwrap_or(Role::Admin));
        for mutations in list_cases(&document, definition, &mut random) {
            let mut request = site.build_request(&rule);
            if rule.is_public() && operation.method != Method::GET {
                request["body"] = public_body.clone();
            }
            for (pointer, value) in &mutations {
                let names = pointer.split('/').skip(1);
                *names.fold(&mut request, |parent, name| &mut parent[name]) = value.clone();
            }
            let reply = operation.send_request(client, &request).await;
            if let Err(fault) = validate_reply(&document, definition, &reply) {
                let (name, status) = (rule.operation, reply.status);
                let mutations = json!(mutations).to_string();
                failures.push(format!("{name} {mutations:.200}: {status} {fault:.200}"));
            }
            if operation.method != Method::GET && reply.status < 300 {
                restore_snapshot(&site.gym.server).await;
            }
        }
    }
    assert_no_failures(&failures);
}
