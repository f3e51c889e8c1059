//! Pure rules and value types. No I/O.

pub mod access;
pub mod adms;
pub mod attendance;
pub mod audit;
pub mod backups;
pub mod batches;
pub mod bookings;
pub mod check_in_tokens;
pub mod contact;
pub mod csv_cells;
pub mod devices;
pub mod gym_settings;
pub mod gyms;
pub mod ids;
pub mod ledger;
pub mod live_events;
pub mod macros;
pub mod mail_messages;
pub mod member_imports;
pub mod member_summary;
pub mod members;
pub mod membership_changes;
pub mod memberships;
pub mod money;
pub mod notifications;
pub mod pagination;
pub mod passkeys;
pub mod payments;
pub mod photos;
pub mod plans;
pub mod punches;
pub mod reminders;
pub mod reports;
pub mod slots;
pub mod text;
pub mod time;
pub mod trusted_proxies;

#[cfg(test)]
pub mod test_support;
