pub mod classes;
pub mod client;
pub mod database;
pub mod devices;
pub mod gym;
pub mod jobs;
pub mod live;
pub mod members;
pub mod polling;
pub mod reminders;
pub mod server;
pub mod sql;
pub mod staff;

pub use client::{Client, Reply};
pub use futures_util::future::join_all;
pub use gym::TestGym;
pub use jiff::SignedDuration;
pub use polling::wait_until;
pub use serde_json::{Value, json};
pub use server::TestServer;

pub fn generate_id() -> String {
    uuid::Uuid::new_v4().to_string()
}

/// Returns the `id` of a record, for use in a path.
pub fn get_id(record: &Value) -> &str {
    record["id"].as_str().unwrap()
}

/// Returns `field` of each item.
pub fn pluck_field(items: &[Value], field: &str) -> Vec<Value> {
    items.iter().map(|item| item[field].clone()).collect()
}

/// Returns `defaults` with the top-level fields of `overrides`.
pub fn merge_json(mut defaults: Value, overrides: Value) -> Value {
    for (name, value) in overrides.as_object().unwrap() {
        defaults[name] = value.clone();
    }
    defaults
}
