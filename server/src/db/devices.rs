//! Biometric devices. A removed device is found by no query, and keeps its punches.

use jiff::Timestamp;

use super::prelude::*;
use super::schema::{devices, gyms};
use crate::domain::access::AccessScope;
use crate::domain::devices::{DeviceDirection, DeviceFault, DeviceRecord};
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, DeviceId, GymId};

impl_selectable!(
    DeviceRecord,
    devices {
        gym_id,
        id,
        branch_id,
        name,
        direction,
        serial_number,
        pinned_address,
        pending_address,
        utc_offset_seconds,
        announced_offset_seconds,
        fault,
        last_seen_at,
        created_at,
    }
);

#[derive(Insertable)]
#[diesel(table_name = devices, treat_none_as_default_value = false)]
pub struct NewDevice<'a> {
    pub gym_id: GymId,
    pub id: DeviceId,
    pub branch_id: BranchId,
    pub name: &'a str,
    pub direction: DeviceDirection,
    pub serial_number: Option<&'a str>,
    pub key_hash: Option<Vec<u8>>,
    pub created_at: Timestamp,
}

/// `None` leaves a column as it is, and `Some(None)` clears it.
#[derive(Clone, Default, AsChangeset)]
#[diesel(table_name = devices)]
pub struct DeviceChanges<'a> {
    pub name: Option<&'a str>,
    pub direction: Option<DeviceDirection>,
    pub key_hash: Option<Vec<u8>>,
    pub pinned_address: Option<&'a str>,
    pub pending_address: Option<Option<&'a str>>,
    pub utc_offset_seconds: Option<i32>,
    pub announced_offset_seconds: Option<i32>,
    pub fault: Option<Option<DeviceFault>>,
    pub last_seen_at: Option<Timestamp>,
    pub removed_at: Option<Timestamp>,
}

pub async fn insert_device(
    mut connection: &AsyncPgConnection,
    device: &NewDevice<'_>,
) -> AppResult<DeviceRecord> {
    diesel::insert_into(devices::table)
        .values(device)
        .returning(DeviceRecord::as_returning())
        .get_result(&mut connection)
        .await
        .map_err(|error| {
            let message = "is already registered";
            AppError::from(error).map_constraint(
                "devices_serial_number_key",
                "serialNumber",
                message,
            )
        })
}

pub async fn update_device(
    mut connection: &AsyncPgConnection,
    device: &DeviceRecord,
    changes: &DeviceChanges<'_>,
) -> AppResult<DeviceRecord> {
    Ok(
        diesel::update(devices::table.find((device.gym_id, device.id)))
            .set(changes)
            .returning(DeviceRecord::as_returning())
            .get_result(&mut connection)
            .await?,
    )
}

pub async fn list_devices(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
) -> AppResult<Vec<DeviceRecord>> {
    Ok(devices::table
        .filter(devices::gym_id.eq(gym_id))
        .filter(devices::branch_id.eq_any(branch_ids))
        .filter(devices::removed_at.is_null())
        .order((devices::name, devices::id))
        .select(DeviceRecord::as_select())
        .load(&mut connection)
        .await?)
}

/// Finds a device at a branch that the caller manages.
pub async fn find_device(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    device_id: DeviceId,
) -> AppResult<DeviceRecord> {
    devices::table
        .find((scope.gym.id, device_id))
        .filter(devices::removed_at.is_null())
        .select(DeviceRecord::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .filter(|device| scope.manages_branch(device.branch_id))
        .ok_or_else(|| AppError::not_found("device", device_id))
}

/// Locks `device` and reads it again.
pub async fn lock_device(
    mut connection: &AsyncPgConnection,
    device: &DeviceRecord,
) -> AppResult<DeviceRecord> {
    Ok(devices::table
        .find((device.gym_id, device.id))
        .select(DeviceRecord::as_select())
        .for_no_key_update()
        .get_result(&mut connection)
        .await?)
}

pub async fn find_device_by_key(
    mut connection: &AsyncPgConnection,
    key_hash: &[u8],
) -> AppResult<Option<(DeviceRecord, Gym)>> {
    Ok(devices::table
        .inner_join(gyms::table.on(gyms::id.eq(devices::gym_id)))
        .filter(devices::key_hash.eq(key_hash))
        .filter(devices::removed_at.is_null())
        .select((DeviceRecord::as_select(), gyms::all_columns))
        .get_result(&mut connection)
        .await
        .optional()?)
}

pub async fn find_device_by_serial_number(
    mut connection: &AsyncPgConnection,
    serial_number: &str,
) -> AppResult<Option<(DeviceRecord, Gym)>> {
    Ok(devices::table
        .inner_join(gyms::table.on(gyms::id.eq(devices::gym_id)))
        .filter(devices::serial_number.eq(serial_number))
        .filter(devices::removed_at.is_null())
        .select((DeviceRecord::as_select(), gyms::all_columns))
        .get_result(&mut connection)
        .await
        .optional()?)
}
