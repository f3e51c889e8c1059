//! One file per area: the rules of its operations, and the records that they name.

mod accounts;
mod classes;
mod devices;
mod front_desk;
mod member_imports;
mod money;
mod offline;
mod reminders;
mod reports;

use super::rule::Rule;
use super::site::Site;

/// Runs once for each site. An area may use the records of the areas before it.
pub async fn create_records(site: &mut Site) {
    front_desk::create_records(site).await;
    money::create_records(site).await;
    classes::create_records(site).await;
    devices::create_records(site).await;
    reminders::create_records(site).await;
}

pub fn list_rules() -> Vec<Rule> {
    let mut rules = Vec::new();
    rules.extend(accounts::list_rules());
    rules.extend(classes::list_rules());
    rules.extend(devices::list_rules());
    rules.extend(front_desk::list_rules());
    rules.extend(member_imports::list_rules());
    rules.extend(money::list_rules());
    rules.extend(offline::list_rules());
    rules.extend(reminders::list_rules());
    rules.extend(reports::list_rules());
    rules
}
