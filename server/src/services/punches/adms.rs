//! The requests of an ADMS terminal: authentication, handshake, polls and uploads.

use std::net::IpAddr;

use jiff::tz::Offset;

use super::{is_last_seen_stale, record_contact, save_punches};
use crate::db;
use crate::db::devices::DeviceChanges;
use crate::domain::adms::{format_handshake, parse_punch_line, sanitize_line, split_lines};
use crate::domain::devices::{DeviceFault, DeviceRecord, SerialNumber};
use crate::domain::gyms::Gym;
use crate::error::{AppError, AppResult};
use crate::services::devices::publish_device_change;
use crate::services::state::AppState;

/// Bounds how long one transaction of a backlog holds its members' locks.
const MAX_LINES_PER_TRANSACTION: usize = 256;

/// A device whose serial number and address were accepted.
pub struct AdmsDevice {
    record: DeviceRecord,
    gym: Gym,
}

/// Accepts a registered serial number from its pinned address. The first address is pinned.
pub async fn authenticate_device(
    state: &AppState,
    serial_number: &SerialNumber,
    address: IpAddr,
) -> AppResult<AdmsDevice> {
    let connection = state.get_connection().await?;
    let (mut record, gym) =
        db::devices::find_device_by_serial_number(&connection, serial_number.as_str())
            .await?
            .ok_or_else(|| AppError::unauthenticated("SN is not registered"))?;
    drop(connection);

    let address = Some(address.to_string());
    let is_recorded = if record.pinned_address == address {
        !is_last_seen_stale(&record, state.clock.now())
    } else {
        record.pending_address == address
    };
    if !is_recorded {
        record = record_address(state, &record, address.as_deref()).await?;
    }
    if record.pinned_address != address {
        return Err(AppError::unauthenticated("address is not approved"));
    }
    Ok(AdmsDevice { record, gym })
}

/// A request from the pinned address withdraws a pending one: the terminal has not moved.
async fn record_address(
    state: &AppState,
    device: &DeviceRecord,
    address: Option<&str>,
) -> AppResult<DeviceRecord> {
    state
        .run_transaction(async |transaction| {
            let device = db::devices::lock_device(transaction, device).await?;
            let pinned_address = device.pinned_address.as_deref().or(address);
            let is_pinned = pinned_address == address;
            let changes = DeviceChanges {
                pinned_address,
                pending_address: Some(address.filter(|_| !is_pinned)),
                ..DeviceChanges::default()
            };
            if is_pinned {
                return record_contact(transaction, &device, changes).await;
            }
            publish_device_change(transaction, &device);
            db::devices::update_device(transaction, &device, &changes).await
        })
        .await
}

/// Returns the terminal's options. `serial_number` is echoed as the terminal spelled it.
pub async fn answer_handshake(
    state: &AppState,
    device: &AdmsDevice,
    serial_number: &str,
) -> AppResult<String> {
    let offset = device.get_gym_offset(state);
    let changes = DeviceChanges {
        utc_offset_seconds: Some(offset.seconds()),
        announced_offset_seconds: Some(offset.seconds()),
        ..DeviceChanges::default()
    };
    device.save_changes(state, changes).await?;
    Ok(format_handshake(serial_number, offset))
}

/// Returns the command for this poll: one CHECK after the gym's UTC offset changed, which makes
/// the terminal repeat the handshake.
pub async fn take_command(state: &AppState, device: &AdmsDevice) -> AppResult<Option<String>> {
    let offset_seconds = Some(device.get_gym_offset(state).seconds());
    if device.record.announced_offset_seconds == offset_seconds {
        return Ok(None);
    }
    let changes = DeviceChanges {
        announced_offset_seconds: offset_seconds,
        ..DeviceChanges::default()
    };
    device.save_changes(state, changes).await?;
    let command_id = state.clock.now().as_second();
    Ok(Some(format!("C:{command_id}:CHECK")))
}

/// Stores an ATTLOG body and returns its count of non-empty lines, readable or not. After a failure
/// the terminal sends the whole body again, and the lines already stored are repeats.
pub async fn record_attendance_log(
    state: &AppState,
    device: &AdmsDevice,
    body: &str,
) -> AppResult<usize> {
    let offset = match device.record.utc_offset_seconds {
        Some(seconds) => Offset::from_seconds(seconds)?,
        None => device.get_gym_offset(state),
    };
    let lines: Vec<_> = split_lines(body).collect();
    for batch in lines.chunks(MAX_LINES_PER_TRANSACTION) {
        let (mut punches, mut unreadable_lines) = (Vec::new(), Vec::new());
        for line in batch {
            match parse_punch_line(line, offset) {
                Some(punch) => punches.push(punch),
                None => unreadable_lines.push(sanitize_line(line)),
            }
        }
        let (record, gym) = (&device.record, &device.gym);
        state
            .run_transaction(async |transaction| {
                if !punches.is_empty() {
                    save_punches(transaction, gym, record, &punches).await?;
                }
                let now = transaction.now;
                db::punches::rejected::insert_unreadable_lines(
                    transaction,
                    record,
                    &unreadable_lines,
                    now,
                )
                .await
            })
            .await?;
    }
    Ok(lines.len())
}

/// Notes that the terminal is in access-control mode. Its next new punch clears the fault.
pub async fn record_wrong_mode(state: &AppState, device: &AdmsDevice) -> AppResult<()> {
    let changes = DeviceChanges {
        fault: Some(Some(DeviceFault::WrongMode)),
        ..DeviceChanges::default()
    };
    device.save_changes(state, changes).await
}

impl AdmsDevice {
    fn get_gym_offset(&self, state: &AppState) -> Offset {
        self.gym.time_zone().to_offset(state.clock.now())
    }

    async fn save_changes(&self, state: &AppState, changes: DeviceChanges<'_>) -> AppResult<()> {
        state
            .run_transaction(async |transaction| {
                record_contact(transaction, &self.record, changes.clone()).await?;
                Ok(())
            })
            .await
    }
}
