//! Test doubles and database helpers, shared by the HTTP tests and the development server.

pub mod clock;
pub mod database;
pub mod mailer;
pub mod passkeys;
pub mod push;
