//! Use cases. Each runs as one transaction and declares the request that it takes.

pub mod adjustments;
pub mod attendance;
pub mod auth;
pub mod check_in;
pub mod coverage;
pub mod deleted_members;
pub mod gym_settings;
pub mod gyms;
pub mod idempotency;
pub mod live;
pub mod member_summary;
pub mod members;
pub mod membership_changes;
pub mod memberships;
pub mod notifications;
pub mod payment_changes;
pub mod payments;
pub mod photos;
pub mod plans;
pub mod sessions;
pub mod state;
pub mod tokens;
pub mod transaction;
pub mod user_updates;
pub mod users;
