//! Putting mistakes right: changes to memberships, payments and members.

mod adjustments;
mod cancellations;
mod closure_job;
mod closures;
mod deleted_members;
mod freezes;
mod ledger_model;
mod ledger_property;
mod payment_corrections;
mod pending_payments;
mod plan_changes;
mod reasons;
mod refunds;
mod revenue;
mod statement;
mod support;
mod unfreezes;
mod write_offs;
