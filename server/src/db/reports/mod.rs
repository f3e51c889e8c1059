//! Reports, read from the stored totals.

pub mod attendance;
pub mod entries;
pub mod figures;
pub mod members;
pub mod revenue;
pub mod slots;
pub mod staff;

mod views;
