//! Makes a request with a client-generated id take effect once.

use serde::Serialize;
use serde_json::Value;
use sha2::{Digest, Sha256};
use uuid::Uuid;

use super::transaction::Transaction;
use crate::db;
use crate::db::idempotency::IdempotencyKey;
use crate::domain::ids::GymId;
use crate::error::{AppError, AppResult, ErrorCode};

/// Call this first in the transaction, before any business rule. Returns `None` for a new `id`, and
/// the id of the first result for a repeat. A refused request rolls its claim back.
///
/// `operation` and the serialized `request` are hashed and stored: renaming either makes a retry
/// that spans an upgrade a conflict. Adding an optional field does not.
pub async fn claim_request(
    transaction: &Transaction,
    gym_id: GymId,
    id: Uuid,
    operation: &str,
    request: &impl Serialize,
) -> AppResult<Option<Uuid>> {
    let key = IdempotencyKey {
        gym_id,
        id,
        request_hash: hash_request(operation, request)?,
        result_id: id,
    };
    match db::idempotency::insert_or_find_key(transaction, &key).await? {
        None => Ok(None),
        Some(stored) if stored.request_hash == key.request_hash => Ok(Some(stored.result_id)),
        Some(_) => Err(build_conflict_error(id)),
    }
}

/// Claims the id of a record that is created as part of another request.
pub async fn claim_nested_id(transaction: &Transaction, gym_id: GymId, id: Uuid) -> AppResult<()> {
    match claim_request(transaction, gym_id, id, "nested", &()).await? {
        None => Ok(()),
        Some(_) => Err(build_conflict_error(id)),
    }
}

fn build_conflict_error(id: Uuid) -> AppError {
    let message = format!("id {id} was already used for a different request");
    AppError::refused(ErrorCode::IdempotencyConflict, message)
}

fn hash_request(operation: &str, request: &impl Serialize) -> anyhow::Result<Vec<u8>> {
    let mut body = serde_json::to_value(request)?;
    remove_nulls(&mut body);
    body.sort_all_objects();
    Ok(Sha256::digest(format!("{operation} {body}")).to_vec())
}

fn remove_nulls(value: &mut Value) {
    if let Value::Object(fields) = value {
        fields.retain(|_, field| !field.is_null());
        fields.values_mut().for_each(remove_nulls);
    }
}

#[cfg(test)]
mod tests {
    use serde_json::json;

    use super::*;

    #[test]
    fn hash_ignores_absent_optional_fields() {
        let before = hash_request("payment", &json!({"amount": "5.00"}));
        let after = hash_request("payment", &json!({"amount": "5.00", "note": null}));
        assert_eq!(before.unwrap(), after.unwrap());
    }
}
