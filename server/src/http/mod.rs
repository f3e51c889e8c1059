//! The HTTP API: extractors, handlers, and the types that exist only for HTTP.

pub mod app;
pub mod errors;
pub mod input;
pub mod openapi;
pub mod page;
pub mod prelude;
pub mod scope;

mod attendance;
mod auth;
mod dashboard;
mod dues;
mod gyms;
mod health;
mod live;
mod me;
mod members;
mod memberships;
mod payments;
mod photos;
mod plans;
mod users;
mod visitors;

pub use app::build_app;

/// Routes match in order, so a fixed path such as `/members/totals` precedes `/members/{id}`.
fn configure_routes(config: &mut prelude::ServiceConfig) {
    attendance::configure(config);
    auth::configure(config);
    dashboard::configure(config);
    dues::configure(config);
    gyms::configure(config);
    health::configure(config);
    live::configure(config);
    me::configure(config);
    members::configure(config);
    memberships::configure(config);
    payments::configure(config);
    photos::configure(config);
    plans::configure(config);
    users::configure(config);
    visitors::configure(config);
}
