//! Passkeys and their unanswered challenges.

use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{passkey_ceremonies, passkeys};
use crate::domain::ids::{AccountId, CeremonyId, PasskeyId};
use crate::domain::passkeys::StoredCredential;

#[derive(Debug, Queryable, Selectable, Insertable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Passkey {
    pub id: PasskeyId,
    pub name: String,
    pub created_at: Timestamp,
    #[schema(required = true)]
    pub last_used_at: Option<Timestamp>,
}

#[derive(Queryable, Selectable)]
#[diesel(table_name = passkeys)]
pub struct PasskeyCredential {
    pub id: PasskeyId,
    pub account_id: AccountId,
    pub credential: String,
}

#[derive(Insertable)]
#[diesel(table_name = passkey_ceremonies)]
pub struct Ceremony {
    pub id: CeremonyId,
    /// `None` for a sign-in.
    pub account_id: Option<AccountId>,
    pub state: String,
    pub expires_at: Timestamp,
}

pub async fn list_passkeys(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
) -> AppResult<Vec<Passkey>> {
    Ok(passkeys::table
        .filter(passkeys::account_id.eq(account_id))
        .order((passkeys::created_at, passkeys::id))
        .select(Passkey::as_select())
        .load(&mut connection)
        .await?)
}

/// Returns `false` when the credential is already registered.
pub async fn insert_passkey(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
    passkey: &Passkey,
    credential: &StoredCredential,
) -> AppResult<bool> {
    let row_count = diesel::insert_into(passkeys::table)
        .values((
            passkey,
            passkeys::account_id.eq(account_id),
            passkeys::credential_id_hash.eq(&credential.id_hash),
            passkeys::credential.eq(&credential.json),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(row_count == 1)
}

pub async fn lock_credential(
    mut connection: &AsyncPgConnection,
    id_hash: &[u8],
) -> AppResult<Option<PasskeyCredential>> {
    Ok(passkeys::table
        .filter(passkeys::credential_id_hash.eq(id_hash))
        .select(PasskeyCredential::as_select())
        .for_update()
        .get_result(&mut connection)
        .await
        .optional()?)
}

pub async fn record_use(
    mut connection: &AsyncPgConnection,
    id: PasskeyId,
    credential: &str,
    now: Timestamp,
) -> AppResult<()> {
    diesel::update(passkeys::table.find(id))
        .set((
            passkeys::credential.eq(credential),
            passkeys::last_used_at.eq(now),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn delete_passkey(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
    id: PasskeyId,
) -> AppResult<()> {
    let row_count = diesel::delete(passkeys::table.find(id))
        .filter(passkeys::account_id.eq(account_id))
        .execute(&mut connection)
        .await?;
    if row_count == 0 {
        return Err(AppError::not_found("passkey", id));
    }
    Ok(())
}

pub async fn insert_ceremony(
    mut connection: &AsyncPgConnection,
    ceremony: &Ceremony,
) -> AppResult<()> {
    diesel::insert_into(passkey_ceremonies::table)
        .values(ceremony)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Deletes the ceremony and returns its state, unless it has expired or is another account's.
pub async fn take_ceremony_state(
    mut connection: &AsyncPgConnection,
    id: CeremonyId,
    account_id: Option<AccountId>,
    now: Timestamp,
) -> AppResult<Option<String>> {
    Ok(diesel::delete(passkey_ceremonies::table.find(id))
        .filter(passkey_ceremonies::account_id.is_not_distinct_from(account_id))
        .filter(passkey_ceremonies::expires_at.gt(now))
        .returning(passkey_ceremonies::state)
        .get_result(&mut connection)
        .await
        .optional()?)
}

pub async fn delete_expired_ceremonies(
    mut connection: &AsyncPgConnection,
    now: Timestamp,
) -> AppResult<()> {
    diesel::delete(passkey_ceremonies::table)
        .filter(passkey_ceremonies::expires_at.le(now))
        .execute(&mut connection)
        .await?;
    Ok(())
}
