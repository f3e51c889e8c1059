//! Registering and managing biometric devices.

use serde::{Deserialize, Serialize};
use sha2::{Digest, Sha256};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::devices::{DeviceChanges, NewDevice, find_device};
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::devices::{Device, DeviceDirection, DeviceRecord, SerialNumber};
use crate::domain::ids::{BranchId, DeviceId};
use crate::domain::live_events::Change;
use crate::domain::text::{Name, ShortText};
use crate::error::{AppError, AppResult};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateDeviceRequest {
    /// Makes the creation idempotent.
    pub id: Option<DeviceId>,
    pub branch_id: BranchId,
    pub name: Name,
    /// For an ADMS terminal. Without it, the device gets a key for `POST /device/punch`.
    pub serial_number: Option<SerialNumber>,
    /// Defaults to `both`.
    pub direction: Option<DeviceDirection>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct UpdateDeviceRequest {
    pub name: Name,
    /// Applies to punches that arrive from now on.
    pub direction: DeviceDirection,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct ApproveAddressRequest {
    /// The `pendingAddress` that the user saw. Refused if another has replaced it.
    pub address: ShortText,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DeviceWithKey {
    #[serde(flatten)]
    pub device: Device,
    /// Returned once, since only its hash is stored. Null for a device with a serial number.
    #[schema(required = true)]
    pub device_key: Option<String>,
}

pub async fn create_device(
    state: &AppState,
    scope: &AccessScope,
    request: &CreateDeviceRequest,
) -> AppResult<DeviceWithKey> {
    scope.require_branch(request.branch_id)?;
    let (gym_id, id) = (scope.gym.id, request.id.unwrap_or_else(DeviceId::generate));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym_id, id.0, "device", request).await?;
            if claim.is_some() {
                let record = find_device(transaction, scope, id).await?;
                return Ok(attach_key(transaction, record, None));
            }
            let device_key = request.serial_number.is_none().then(generate_key);
            let device = NewDevice {
                gym_id,
                id,
                branch_id: request.branch_id,
                name: request.name.as_str(),
                direction: request.direction.unwrap_or(DeviceDirection::Both),
                serial_number: request.serial_number.as_ref().map(SerialNumber::as_str),
                key_hash: device_key.as_deref().map(hash_key),
                created_at: transaction.now,
            };
            let record = db::devices::insert_device(transaction, &device).await?;
            record_device_audit(transaction, scope, AuditAction::DeviceAdded, &record).await?;
            publish_device_change(transaction, &record);
            Ok(attach_key(transaction, record, device_key))
        })
        .await
}

pub async fn update_device(
    state: &AppState,
    scope: &AccessScope,
    device_id: DeviceId,
    request: &UpdateDeviceRequest,
) -> AppResult<Device> {
    state
        .run_transaction(async |transaction| {
            let record = find_device(transaction, scope, device_id).await?;
            let changes = DeviceChanges {
                name: Some(request.name.as_str()),
                direction: Some(request.direction),
                ..DeviceChanges::default()
            };
            let action = AuditAction::DeviceChanged;
            let record = save_changes(transaction, scope, action, &record, &changes).await?;
            Ok(record.into_device(transaction.now))
        })
        .await
}

/// The previous key stops working at once.
pub async fn rotate_device_key(
    state: &AppState,
    scope: &AccessScope,
    device_id: DeviceId,
) -> AppResult<DeviceWithKey> {
    state
        .run_transaction(async |transaction| {
            let record = find_device(transaction, scope, device_id).await?;
            if record.serial_number.is_some() {
                let message = "must be a device with a key, not a serial number";
                return Err(AppError::invalid_field("id", message));
            }
            let device_key = generate_key();
            let changes = DeviceChanges {
                key_hash: Some(hash_key(&device_key)),
                ..DeviceChanges::default()
            };
            let action = AuditAction::DeviceKeyRotated;
            let record = save_changes(transaction, scope, action, &record, &changes).await?;
            Ok(attach_key(transaction, record, Some(device_key)))
        })
        .await
}

pub async fn approve_device_address(
    state: &AppState,
    scope: &AccessScope,
    device_id: DeviceId,
    request: &ApproveAddressRequest,
) -> AppResult<Device> {
    let address = request.address.as_str();
    state
        .run_transaction(async |transaction| {
            let record = find_device(transaction, scope, device_id).await?;
            let record = db::devices::lock_device(transaction, &record).await?;
            if record.pinned_address.as_deref() == Some(address) {
                return Ok(record.into_device(transaction.now));
            }
            if record.pending_address.as_deref() != Some(address) {
                let message = "must be the device's pendingAddress";
                return Err(AppError::invalid_field("address", message));
            }
            let changes = DeviceChanges {
                pinned_address: Some(address),
                pending_address: Some(None),
                ..DeviceChanges::default()
            };
            let action = AuditAction::DeviceAddressApproved;
            let record = save_changes(transaction, scope, action, &record, &changes).await?;
            Ok(record.into_device(transaction.now))
        })
        .await
}

/// Frees the serial number. The device's punches and attendance stay.
pub async fn remove_device(
    state: &AppState,
    scope: &AccessScope,
    device_id: DeviceId,
) -> AppResult<()> {
    state
        .run_transaction(async |transaction| {
            let record = find_device(transaction, scope, device_id).await?;
            let changes = DeviceChanges {
                removed_at: Some(transaction.now),
                ..DeviceChanges::default()
            };
            let action = AuditAction::DeviceRemoved;
            save_changes(transaction, scope, action, &record, &changes).await?;
            Ok(())
        })
        .await
}

/// A key is 128 random bits, so a plain hash cannot be reversed.
pub fn hash_key(device_key: &str) -> Vec<u8> {
    Sha256::digest(device_key).to_vec()
}

pub fn publish_device_change(transaction: &Transaction, device: &DeviceRecord) {
    let branch_id = device.branch_id;
    transaction.publish(device.gym_id, Change::Devices { branch_id });
}

/// Hexadecimal, because an installer may have to type it.
fn generate_key() -> String {
    format!("{:032x}", rand::random::<u128>())
}

fn attach_key(
    transaction: &Transaction,
    record: DeviceRecord,
    device_key: Option<String>,
) -> DeviceWithKey {
    let device = record.into_device(transaction.now);
    DeviceWithKey { device, device_key }
}

async fn save_changes(
    transaction: &Transaction,
    scope: &AccessScope,
    action: AuditAction,
    device: &DeviceRecord,
    changes: &DeviceChanges<'_>,
) -> AppResult<DeviceRecord> {
    let updated = db::devices::update_device(transaction, device, changes).await?;
    record_device_audit(transaction, scope, action, &updated).await?;
    publish_device_change(transaction, &updated);
    Ok(updated)
}

async fn record_device_audit(
    transaction: &Transaction,
    scope: &AccessScope,
    action: AuditAction,
    device: &DeviceRecord,
) -> AppResult<()> {
    let details = AuditDetails {
        subject: Some(&device.name),
        ..AuditDetails::default()
    };
    transaction.record_audit(scope, action, details).await
}
