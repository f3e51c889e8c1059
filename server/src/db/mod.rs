//! Queries: one module per group of tables.
//!
//! Functions take `&AsyncPgConnection`, so that queries joined with `try_join!` are pipelined.
//! Structs derive `Insertable` with `treat_none_as_default_value = false`, because Diesel does not
//! cache an insert that may contain `DEFAULT`.

pub mod accounts;
pub mod adjustments;
pub mod attendance;
pub mod attendance_lists;
pub mod audit;
pub mod backups;
pub mod batches;
pub mod booking_lists;
pub mod bookings;
pub mod branches;
pub mod cash_reconciliations;
pub mod check_in_tokens;
pub mod closures;
pub mod connection;
pub mod dashboard;
pub mod deleted_members;
pub mod devices;
pub mod directory;
pub mod dues;
pub mod dump;
pub mod erasure;
pub mod expiring_members;
pub mod gym_settings;
pub mod gyms;
pub mod idempotency;
pub mod jobs;
pub mod ledger;
pub mod live_events;
pub mod mail_outbox;
pub mod member_imports;
pub mod member_search;
pub mod member_summaries;
pub mod member_totals;
pub mod members;
pub mod membership_changes;
pub mod memberships;
pub mod migrations;
pub mod notification_preferences;
pub mod notifications;
pub mod passkeys;
pub mod payment_changes;
pub mod payments;
pub mod photos;
pub mod plans;
pub mod prelude;
pub mod punches;
pub mod receipts;
pub mod reminders;
pub mod reports;
pub mod rosters;
#[rustfmt::skip]
pub mod schema;
pub mod sessions;
pub mod slot_lists;
pub mod slots;
pub mod statement;
pub mod trainers;
pub mod users;
pub mod visitor_lookups;
pub mod write_offs;

/// Keeps one INSERT below PostgreSQL's limit of 65,535 bind parameters.
pub const MAX_ROWS_PER_INSERT: usize = 1000;

/// Returns the advisory lock key of a record: the low half of its `id`, which is random.
fn derive_lock_key(id: uuid::Uuid) -> i64 {
    id.as_u64_pair().1.cast_signed()
}
