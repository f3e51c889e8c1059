use crate::access::rule::*;

pub fn list_rules() -> Vec<Rule> {
    vec![allow_roles("list_directory_changes", DESK).with_id("$branch")]
}
