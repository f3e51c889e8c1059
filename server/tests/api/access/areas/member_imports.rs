use crate::access::rule::*;
use crate::support::*;

pub fn list_rules() -> Vec<Rule> {
    let file = "Name,Phone\nJo,98765 43219\n";
    let form = json!({"file": file, "branchId": "$branch", "dryRun": false});
    vec![allow_roles("import_members", ADMIN).with_body(form)]
}
