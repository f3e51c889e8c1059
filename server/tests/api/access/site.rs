use std::collections::BTreeMap;

use frontrack_server::domain::access::Role;

use super::rule::{NEW_ID, Rule};
use crate::support::gym::generate_email;
use crate::support::*;

/// One branch, with a caller of each role and the records that placeholders name.
pub struct Site {
    /// Its `branch_id` is this site's branch.
    pub gym: TestGym,
    pub staff: Client,
    pub trainer: Client,
    /// Signed in as `$member`.
    pub member: Client,
    pub records: BTreeMap<&'static str, Record>,
}

pub struct Record {
    pub id: String,
    /// Whether every branch of the gym may use the record.
    pub is_gym_wide: bool,
}

impl Site {
    /// Creates the callers and `$gym`, `$branch`, `$admin`, `$staff`, `$trainer` and `$member`.
    pub async fn create(gym: TestGym) -> Self {
        let (member, member_client) = create_member_caller(&gym).await;
        let mut site = Self {
            staff: gym.create_user("staff", &gym.branch_id).await,
            trainer: gym.create_user("trainer", &gym.branch_id).await,
            member: member_client,
            records: BTreeMap::new(),
            gym,
        };
        for (placeholder, role) in [
            ("$admin", Role::Admin),
            ("$staff", Role::Staff),
            ("$trainer", Role::Trainer),
        ] {
            let me = site.get_client(role).get("/me").await.expect_ok();
            site.add_gym_record(placeholder, &me["id"]);
            site.add_gym_record("$gym", &me["gym"]["id"]);
        }
        site.add_branch_record("$branch", &json!(site.gym.branch_id));
        site.add_branch_record("$member", &member["id"]);
        site
    }

    /// Names a record that callers of other branches must not reach.
    pub fn add_branch_record(&mut self, placeholder: &'static str, id: &Value) {
        self.add_record(placeholder, id, false);
    }

    /// Names a record that only callers of other gyms must not reach.
    pub fn add_gym_record(&mut self, placeholder: &'static str, id: &Value) {
        self.add_record(placeholder, id, true);
    }

    fn add_record(&mut self, placeholder: &'static str, id: &Value, is_gym_wide: bool) {
        let id = id.as_str().unwrap().to_owned();
        self.records.insert(placeholder, Record { id, is_gym_wide });
    }

    pub fn get_id(&self, placeholder: &str) -> &str {
        let record = self.records.get(placeholder);
        &record
            .unwrap_or_else(|| panic!("no record is named {placeholder}"))
            .id
    }

    /// Returns `{"id": …}`, which the builders of `TestGym` take as a record.
    pub fn get_record(&self, placeholder: &str) -> Value {
        json!({"id": self.get_id(placeholder)})
    }

    pub fn get_client(&self, role: Role) -> &Client {
        match role {
            Role::Admin => &self.gym.admin,
            Role::Staff => &self.staff,
            Role::Trainer => &self.trainer,
            Role::Member => &self.member,
        }
    }

    /// Returns the request of `rule` with this site's ids in place of the placeholders.
    pub fn build_request(&self, rule: &Rule) -> Value {
        let mut request = rule.request.clone();
        for (pointer, placeholder) in rule.list_placeholders() {
            *request.pointer_mut(&pointer).unwrap() = match placeholder {
                NEW_ID => json!(generate_id()),
                _ => json!(self.get_id(placeholder)),
            };
        }
        request
    }
}

/// Creates a member of the branch of `gym` and signs in as them.
pub async fn create_member_caller(gym: &TestGym) -> (Value, Client) {
    let email = generate_email();
    let member = gym.create_member(json!({"email": email})).await;
    (member, gym.server.sign_in(&email).await)
}
