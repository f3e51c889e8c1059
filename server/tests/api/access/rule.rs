use frontrack_server::domain::access::Role;

use crate::support::*;

pub const ADMIN: &[Role] = &[Role::Admin];
pub const DESK: &[Role] = &Role::DESK;
/// The desk, and a member for their own records.
pub const DESK_AND_MEMBER: &[Role] = &[Role::Admin, Role::Staff, Role::Member];
pub const EMPLOYEES: &[Role] = &[Role::Admin, Role::Staff, Role::Trainer];
pub const EVERY_ROLE: &[Role] = &[Role::Admin, Role::Staff, Role::Trainer, Role::Member];

/// Stands for a UUID that the client generates.
pub const NEW_ID: &str = "$new";

/// Who may call an operation, and a valid request for it. An operation may have several rules.
///
/// A string such as `"$member"` in the request is a placeholder for that record of a `Site`.
pub struct Rule {
    pub operation: &'static str,
    pub roles: &'static [Role],
    /// `{"path": {…}, "query": {…}, "body": {…}}`.
    pub request: Value,
    /// The request names no existing record, so an admitted caller gets a 404.
    pub has_unknown_id: bool,
    shared_records: Vec<(&'static [Role], &'static str)>,
}

/// States that only `roles` may call `operation`.
pub fn allow_roles(operation: &'static str, roles: &'static [Role]) -> Rule {
    Rule {
        operation,
        roles,
        request: json!({"path": {}, "query": {}}),
        has_unknown_id: false,
        shared_records: Vec::new(),
    }
}

/// States that `operation` takes no bearer token.
pub fn allow_public(operation: &'static str) -> Rule {
    allow_roles(operation, &[])
}

impl Rule {
    /// Sets the path parameter `{id}`.
    pub fn with_id(self, placeholder: &str) -> Self {
        self.with_path(json!({"id": placeholder}))
    }

    /// For a record that belongs to one account, which no placeholder can name for every role.
    pub fn with_unknown_id(mut self) -> Self {
        self.has_unknown_id = true;
        self.with_id(NEW_ID)
    }

    pub fn with_path(mut self, parameters: Value) -> Self {
        self.request["path"] = parameters;
        self
    }

    pub fn with_query(mut self, parameters: Value) -> Self {
        self.request["query"] = parameters;
        self
    }

    /// Sets the JSON body, or the fields of a multipart one, where `file` is the file's text.
    pub fn with_body(mut self, body: Value) -> Self {
        self.request["body"] = body;
        self
    }

    /// States that this operation lets `roles` use or see the record anywhere in their gym.
    pub fn with_shared(mut self, roles: &'static [Role], placeholder: &'static str) -> Self {
        self.shared_records.push((roles, placeholder));
        self
    }

    pub fn is_shared(&self, role: Role, placeholder: &str) -> bool {
        let mut records = self.shared_records.iter();
        records.any(|(roles, name)| roles.contains(&role) && *name == placeholder)
    }

    pub fn is_public(&self) -> bool {
        self.roles.is_empty()
    }

    pub fn has_placeholder_at(&self, pointer: &str) -> bool {
        let value = self.request.pointer(pointer).and_then(Value::as_str);
        value.is_some_and(|text| text.starts_with('$'))
    }

    /// Lists the JSON pointer and the name of each placeholder.
    pub fn list_placeholders(&self) -> Vec<(String, &str)> {
        find_placeholders(&self.request, String::new())
    }
}

fn find_placeholders(value: &Value, pointer: String) -> Vec<(String, &str)> {
    match value {
        Value::String(text) if text.starts_with('$') => vec![(pointer, text)],
        Value::Array(items) => (items.iter().enumerate())
            .flat_map(|(index, item)| find_placeholders(item, format!("{pointer}/{index}")))
            .collect(),
        Value::Object(fields) => (fields.iter())
            .flat_map(|(name, field)| find_placeholders(field, format!("{pointer}/{name}")))
            .collect(),
        _ => Vec::new(),
    }
}
