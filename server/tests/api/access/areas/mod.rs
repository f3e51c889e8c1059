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
use crate::support::TestGym;

/// Gives `gym` a record of each kind. An area may use the records of the areas before it.
pub async fn create_site(gym: TestGym) -> Site {
    let mut site = Site::create(gym).await;
    front_desk::create_records(&mut site).await;
    money::create_records(&mut site).await;
    classes::create_records(&mut site).await;
    devices::create_records(&mut site).await;
    reminders::create_records(&mut site).await;
    site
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
