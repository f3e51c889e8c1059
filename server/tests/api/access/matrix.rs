//! The requests that check one rule, and the reply that each must get.

use frontrack_server::domain::access::Role;
use reqwest::Method;

use super::areas::create_site;
use super::operations::Operation;
use super::rule::{EVERY_ROLE, NEW_ID, Rule};
use super::site::{Site, create_member_caller};
use super::snapshot::{restore_snapshot, save_snapshot};
use crate::support::*;

/// The records of `home` are the ones that all other callers try to reach.
pub struct Matrix {
    home: Site,
    other_branch: Site,
    other_gym: Site,
    /// Another member of the branch of `home`.
    other_member: Client,
}

#[derive(Debug, Clone, Copy)]
enum ExpectedStatus {
    /// A 409 counts: a business rule is applied only after access is granted.
    Admitted,
    OneOf(&'static [u16]),
    NoServerError,
}

const NOT_FOUND: ExpectedStatus = ExpectedStatus::OneOf(&[404]);

struct Case<'a> {
    description: String,
    client: &'a Client,
    request: Value,
    expected_status: ExpectedStatus,
    /// The placeholders of `home` whose ids a successful reply must not contain.
    hidden_placeholders: Vec<&'static str>,
}

impl Matrix {
    pub async fn create() -> Self {
        let gym = TestGym::create().await;
        let other_gym = gym.create_other_gym().await;
        let other_branch = TestGym {
            server: gym.server.clone(),
            admin: gym.admin.clone(),
            branch_id: gym.create_branch("Hillcrest").await,
        };
        let matrix = Self {
            other_member: create_member_caller(&gym).await.1,
            home: create_site(gym).await,
            other_branch: create_site(other_branch).await,
            other_gym: create_site(other_gym).await,
        };
        save_snapshot(&matrix.home.gym.server).await;
        matrix
    }

    /// Returns a line for each reply that breaks `rule`.
    pub async fn check_rule(&self, rule: &Rule, operation: &Operation) -> Vec<String> {
        let mut cases = self.list_home_cases(rule);
        for &role in rule.roles {
            cases.extend(self.list_outsider_cases(rule, role, false));
            if role != Role::Admin {
                cases.extend(self.list_outsider_cases(rule, role, true));
            }
        }
        if rule.roles.contains(&Role::Member) {
            cases.push(self.build_other_member_case(rule));
        }
        let unfiltered_cases = cases
            .iter()
            .filter_map(|case| case.remove_filters(operation));
        cases.extend(unfiltered_cases.collect::<Vec<_>>());

        let mut failures = Vec::new();
        for case in cases {
            let reply = operation.send_request(case.client, &case.request).await;
            if operation.method != Method::GET && reply.status < 300 {
                restore_snapshot(&self.home.gym.server).await;
            }
            if let Some(fault) = self.find_fault(&case, &reply) {
                failures.push(format!(
                    "{} as {}: {fault}",
                    rule.operation, case.description
                ));
            }
        }
        failures
    }

    /// Nobody, and each role of the branch that the records belong to.
    fn list_home_cases(&self, rule: &Rule) -> Vec<Case<'_>> {
        let mut cases = vec![Case {
            description: "nobody".to_owned(),
            client: &self.home.gym.server.anonymous,
            request: self.home.build_request(rule),
            expected_status: ExpectedStatus::OneOf(&[401]),
            hidden_placeholders: Vec::new(),
        }];
        let names_a_record = rule
            .list_placeholders()
            .iter()
            .any(|(_, name)| *name != NEW_ID);
        for &role in EVERY_ROLE {
            let (expected_status, hidden_placeholders) = if rule.roles.contains(&role) {
                (select_admitted_status(rule), Vec::new())
            } else if names_a_record {
                (
                    ExpectedStatus::OneOf(&[403, 404]),
                    self.list_personal_placeholders(rule, role),
                )
            } else {
                (
                    ExpectedStatus::OneOf(&[403]),
                    self.list_personal_placeholders(rule, role),
                )
            };
            cases.push(Case {
                description: role.to_string(),
                client: self.home.get_client(role),
                request: self.home.build_request(rule),
                expected_status,
                hidden_placeholders,
            });
        }
        cases
    }

    /// A caller of another branch or gym: with their own ids, with each id of `home` in turn, and
    /// with all of them.
    fn list_outsider_cases(&self, rule: &Rule, role: Role, is_same_gym: bool) -> Vec<Case<'_>> {
        let (site, site_name, hidden_placeholders) = if is_same_gym {
            (
                &self.other_branch,
                "branch",
                self.list_branch_placeholders(rule, role),
            )
        } else {
            (
                &self.other_gym,
                "gym",
                self.home.records.keys().copied().collect(),
            )
        };
        let build_case = |detail: &str, request, expected_status| Case {
            description: format!("{role} of another {site_name} with {detail}"),
            client: site.get_client(role),
            request,
            expected_status,
            hidden_placeholders: hidden_placeholders.clone(),
        };

        let own_request = site.build_request(rule);
        let mut cases = vec![build_case(
            "own ids",
            own_request.clone(),
            select_admitted_status(rule),
        )];
        for (pointer, placeholder) in rule.list_placeholders() {
            if hidden_placeholders.contains(&placeholder) {
                let mut request = own_request.clone();
                *request.pointer_mut(&pointer).unwrap() = json!(self.home.get_id(placeholder));
                cases.push(build_case(
                    &format!("a foreign {pointer}"),
                    request,
                    NOT_FOUND,
                ));
            }
        }
        if cases.len() > 2 {
            cases.push(build_case(
                "only foreign ids",
                self.home.build_request(rule),
                NOT_FOUND,
            ));
        }
        cases
    }

    fn build_other_member_case(&self, rule: &Rule) -> Case<'_> {
        let hidden_placeholders = self.list_personal_placeholders(rule, Role::Member);
        let mut placeholders = rule.list_placeholders().into_iter();
        let names_a_record = placeholders.any(|(_, name)| hidden_placeholders.contains(&name));
        Case {
            description: "another member of the branch".to_owned(),
            client: &self.other_member,
            request: self.home.build_request(rule),
            expected_status: if names_a_record {
                NOT_FOUND
            } else {
                ExpectedStatus::NoServerError
            },
            hidden_placeholders,
        }
    }

    fn list_branch_placeholders(&self, rule: &Rule, role: Role) -> Vec<&'static str> {
        (self.home.records.iter())
            .filter(|(name, record)| !record.is_gym_wide && !rule.is_shared(role, name))
            .map(|(name, _)| *name)
            .collect()
    }

    fn list_personal_placeholders(&self, rule: &Rule, role: Role) -> Vec<&'static str> {
        let mut placeholders = self.list_branch_placeholders(rule, role);
        placeholders.retain(|placeholder| *placeholder != "$branch");
        placeholders
    }

    fn find_fault(&self, case: &Case, reply: &Reply) -> Option<String> {
        let is_expected = match case.expected_status {
            ExpectedStatus::Admitted => reply.status < 300 || reply.status == 409,
            ExpectedStatus::OneOf(statuses) => statuses.contains(&reply.status),
            ExpectedStatus::NoServerError => reply.status < 500,
        };
        let body = reply.body.to_string();
        if !is_expected {
            let (expected, actual) = (case.expected_status, reply.status);
            return Some(format!("expected {expected:?}, got {actual} {body:.160}"));
        }
        let mut hidden_placeholders = case.hidden_placeholders.iter();
        let leaked = hidden_placeholders
            .find(|placeholder| reply.status < 300 && body.contains(self.home.get_id(placeholder)));
        leaked.map(|placeholder| format!("the reply contains {placeholder}"))
    }
}

impl Case<'_> {
    /// A list without filters returns the most rows, so it is the likeliest to leak.
    fn remove_filters(&self, operation: &Operation) -> Option<Self> {
        Some(Self {
            description: format!("{}, unfiltered", self.description),
            client: self.client,
            request: operation.remove_filters(&self.request)?,
            expected_status: ExpectedStatus::NoServerError,
            hidden_placeholders: self.hidden_placeholders.clone(),
        })
    }
}

fn select_admitted_status(rule: &Rule) -> ExpectedStatus {
    if rule.has_unknown_id {
        NOT_FOUND
    } else {
        ExpectedStatus::Admitted
    }
}
