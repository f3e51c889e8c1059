//! HTTP tests. Each runs its own server on its own PostgreSQL database.

// Clippy exempts only `#[test]` functions, not the helpers that they call.
#![allow(clippy::unwrap_used)]

mod support;

mod access;
mod attendance;
mod audit_log;
mod auth;
mod backups;
mod check_in_tokens;
mod classes;
mod corrections;
mod dashboard;
mod devices;
mod erasure;
mod gyms;
mod jobs;
mod live;
mod member_imports;
mod member_search;
mod members;
mod memberships;
mod notifications;
mod offline;
mod passkeys;
mod payments;
mod photos;
mod plans;
mod production;
mod rate_limits;
mod reminders;
mod reports;
mod requests;
mod settings;
mod statements;
mod users;
