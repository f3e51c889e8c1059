//! The HTTP API: extractors, handlers, and the types that exist only for HTTP.

pub mod app;
pub mod client_address;
pub mod errors;
pub mod input;
pub mod openapi;
pub mod page;
pub mod prelude;
pub mod scope;

mod adms;
mod attendance;
mod audit_log;
mod auth;
mod batches;
mod bookings;
mod cash_reconciliations;
mod check_in_tokens;
mod closures;
mod dashboard;
mod deleted_members;
mod devices;
mod directory;
mod dues;
mod exports;
mod gyms;
mod health;
mod live;
mod me;
mod member_imports;
mod members;
mod membership_changes;
mod memberships;
mod notifications;
mod payment_changes;
mod payments;
mod photos;
mod plans;
mod punches;
mod reminders;
mod reports;
mod slots;
mod statement;
mod trainers;
mod users;
mod visitors;

pub use app::build_app;

/// Routes match in order, so a fixed path such as `/members/totals` precedes `/members/{id}`.
fn configure_routes(config: &mut prelude::ServiceConfig) {
    adms::configure(config);
    attendance::configure(config);
    audit_log::configure(config);
    auth::configure(config);
    batches::configure(config);
    bookings::configure(config);
    cash_reconciliations::configure(config);
    check_in_tokens::configure(config);
    closures::configure(config);
    dashboard::configure(config);
    deleted_members::configure(config);
    devices::configure(config);
    directory::configure(config);
    dues::configure(config);
    exports::configure(config);
    gyms::configure(config);
    health::configure(config);
    live::configure(config);
    me::configure(config);
    member_imports::configure(config);
    members::configure(config);
    membership_changes::configure(config);
    memberships::configure(config);
    payment_changes::configure(config);
    notifications::configure(config);
    payments::configure(config);
    photos::configure(config);
    plans::configure(config);
    punches::configure(config);
    reminders::configure(config);
    reports::configure(config);
    slots::configure(config);
    statement::configure(config);
    trainers::configure(config);
    users::configure(config);
    visitors::configure(config);
}
