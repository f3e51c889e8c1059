use uuid::Uuid;

use super::prelude::*;
use super::schema::idempotency_keys;
use crate::domain::ids::GymId;

#[derive(Queryable, Selectable, Insertable)]
#[diesel(treat_none_as_default_value = false)]
pub struct IdempotencyKey {
    pub gym_id: GymId,
    pub id: Uuid,
    pub request_hash: Vec<u8>,
    pub result_id: Uuid,
}

/// Inserts `key`, or returns the stored key with the same id. Waits for a concurrent transaction
/// that is inserting that id.
pub async fn insert_or_find_key(
    mut connection: &AsyncPgConnection,
    key: &IdempotencyKey,
) -> AppResult<Option<IdempotencyKey>> {
    let inserted_count = diesel::insert_into(idempotency_keys::table)
        .values(key)
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    if inserted_count == 1 {
        return Ok(None);
    }
    let stored = idempotency_keys::table
        .find((key.gym_id, key.id))
        .select(IdempotencyKey::as_select())
        .get_result(&mut connection)
        .await?;
    Ok(Some(stored))
}

/// Points a key at the existing record that its request resolved to.
pub async fn update_result_id(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    id: Uuid,
    result_id: Uuid,
) -> AppResult<()> {
    diesel::update(idempotency_keys::table.find((gym_id, id)))
        .set(idempotency_keys::result_id.eq(result_id))
        .execute(&mut connection)
        .await?;
    Ok(())
}
