//! Traits for the world outside the database, with their production implementations.

pub mod backup_store;
pub mod clock;
pub mod mailer;
pub mod push;
