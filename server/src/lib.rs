//! The Frontrack server.
//!
//! Imports point one way: `http` and `jobs` → `services` → `db` → `domain`.

pub mod config;
pub mod db;
pub mod domain;
pub mod error;
pub mod gateways;
pub mod http;
pub mod jobs;
pub mod services;
pub mod startup;
