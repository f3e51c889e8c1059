//! HTTP tests. Each runs its own server on its own PostgreSQL database.

// Clippy exempts only `#[test]` functions, not the helpers that they call.
#![allow(clippy::unwrap_used)]

mod support;

mod access;
mod attendance;
mod audit;
mod auth;
mod backups;
mod branches;
mod check_in_tokens;
mod classes;
mod corrections;
mod dashboard;
mod devices;
mod directory;
mod dues;
mod erasure;
mod gym_settings;
mod gyms;
mod idempotency;
mod jobs;
mod live;
mod member_imports;
mod member_search;
mod members;
mod memberships;
mod notifications;
mod passkeys;
mod payments;
mod photos;
mod plans;
mod production;
mod rate_limits;
mod reminders;
mod reports;
mod requests;
mod sessions;
mod sql_statements;
mod users;
