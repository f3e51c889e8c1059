//! The demo accounts, which `dev/demo-accounts.json` lists for the server and the preview.

use anyhow::Context;
use frontrack_server::domain::contact::Email;
use serde::{Deserialize, Serialize};

const DEMO_ACCOUNTS_JSON: &str = include_str!("../../../dev/demo-accounts.json");

#[derive(Serialize, Deserialize)]
pub struct DemoAccount {
    pub key: String,
    pub email: Email,
    pub name: String,
    pub label: String,
}

pub fn list_demo_accounts() -> anyhow::Result<Vec<DemoAccount>> {
    Ok(serde_json::from_str(DEMO_ACCOUNTS_JSON)?)
}

pub fn find_demo_account(key: &str) -> anyhow::Result<DemoAccount> {
    let mut accounts = list_demo_accounts()?.into_iter();
    accounts
        .find(|account| account.key == key)
        .with_context(|| format!("demo-accounts.json has no key {key}"))
}
