//! Development and test support. The production binary contains none of it.

pub mod accounts;
pub mod backups;
pub mod clock;
pub mod database;
pub mod demo;
pub mod mailer;
pub mod passkeys;
pub mod push;
pub mod routes;
