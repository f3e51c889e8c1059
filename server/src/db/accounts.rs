//! An account is one e-mail address and the state of its one-time code.

use jiff::Timestamp;

use super::prelude::*;
use super::schema::accounts;
use crate::domain::contact::Email;
use crate::domain::ids::AccountId;

#[derive(Debug, Clone, Queryable, Selectable, AsChangeset)]
#[diesel(treat_none_as_null = true)]
pub struct Account {
    pub id: AccountId,
    pub code_hash: Option<Vec<u8>>,
    pub code_expires_at: Option<Timestamp>,
    pub failure_count: i32,
    pub locked_until: Option<Timestamp>,
    pub sent_code_count: i32,
}

pub async fn lock_account(
    mut connection: &AsyncPgConnection,
    email: &Email,
) -> AppResult<Option<Account>> {
    Ok(accounts::table
        .filter(accounts::email.eq(email))
        .select(Account::as_select())
        .for_no_key_update()
        .get_result(&mut connection)
        .await
        .optional()?)
}

pub async fn update_account(
    mut connection: &AsyncPgConnection,
    account: &Account,
) -> AppResult<()> {
    diesel::update(accounts::table.find(account.id))
        .set(account)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn find_or_insert_account(
    mut connection: &AsyncPgConnection,
    email: &Email,
) -> AppResult<AccountId> {
    diesel::insert_into(accounts::table)
        .values((
            accounts::id.eq(AccountId::generate()),
            accounts::email.eq(email),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(accounts::table
        .filter(accounts::email.eq(email))
        .select(accounts::id)
        .get_result(&mut connection)
        .await?)
}

pub async fn find_email(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
) -> AppResult<String> {
    Ok(accounts::table
        .find(account_id)
        .select(accounts::email)
        .get_result(&mut connection)
        .await?)
}
