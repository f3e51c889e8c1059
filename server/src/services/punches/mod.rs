//! Receiving punches from devices.

pub mod adms;
pub mod attendance;
pub mod flags;
pub mod unmatched;

use std::collections::HashMap;

use futures_util::join;
use jiff::tz::Offset;
use jiff::{SignedDuration, Timestamp};
use serde::Deserialize;
use utoipa::ToSchema;

use self::attendance::{ReplayResult, load_replay_context, replay_with_context};
use super::devices::{hash_key, publish_device_change};
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::devices::DeviceChanges;
use crate::db::members::Member;
use crate::db::punches::Punch;
use crate::domain::devices::{DeviceDirection, DeviceFault, DeviceRecord};
use crate::domain::gyms::Gym;
use crate::domain::ids::MemberId;
use crate::domain::members::BiometricId;
use crate::domain::punches::{DevicePunch, PunchOutcome, PunchStatus, indicates_wrong_clock};
use crate::domain::time::truncate_to_microseconds;
use crate::error::{AppError, AppResult};

/// `last_seen_at` is written at most this often, so that polls and punches rarely lock the device.
const LAST_SEEN_PRECISION: SignedDuration = SignedDuration::from_secs(30);

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PunchRequest {
    pub device_key: String,
    pub biometric_id: BiometricId,
    pub timestamp: Timestamp,
}

/// The punches of a batch that were not stored before, and what they did.
struct SavedPunches {
    punches: Vec<Punch>,
    replay: ReplayResult,
}

pub async fn record_punch(state: &AppState, request: &PunchRequest) -> AppResult<PunchOutcome> {
    let key_hash = hash_key(&request.device_key);
    let device_time = Offset::UTC.to_datetime(truncate_to_microseconds(request.timestamp));
    let punches = [
        DevicePunch::new(request.biometric_id.clone(), device_time, Offset::UTC)
            .map_err(|message| AppError::invalid_field("timestamp", message))?,
    ];
    state
        .run_transaction(async |transaction| {
            let (device, gym) = db::devices::find_device_by_key(transaction, &key_hash)
                .await?
                .ok_or_else(|| AppError::unauthenticated("deviceKey is unknown"))?;
            let saved = save_punches(transaction, &gym, &device, &punches).await?;
            Ok(saved.derive_outcome())
        })
        .await
}

async fn save_punches(
    transaction: &Transaction,
    gym: &Gym,
    device: &DeviceRecord,
    punches: &[DevicePunch],
) -> AppResult<SavedPunches> {
    let biometric_ids: Vec<_> = punches
        .iter()
        .map(|row| row.biometric_id.as_str())
        .collect();
    let members = db::punches::lock_members_by_biometric_ids(
        transaction,
        gym.id,
        device.branch_id,
        &biometric_ids,
    )
    .await?;
    let members_by_biometric_id: HashMap<_, _> = members
        .iter()
        .map(|member| (member.biometric_id.as_deref(), member))
        .collect();
    let rows: Vec<_> = punches
        .iter()
        .map(|punch| {
            let member = members_by_biometric_id.get(&Some(punch.biometric_id.as_str()));
            build_row(device, punch, member.copied(), transaction.now)
        })
        .collect();
    let received_times = list_matched_times(&rows);
    let (new_punches, context) = join!(
        db::punches::insert_punches(transaction, &rows),
        load_replay_context(transaction, gym.id, &received_times),
    );
    let (new_punches, context) = (new_punches?, context?);

    unmatched::count_unmatched_punches(transaction, device, &new_punches).await?;
    let new_times = list_matched_times(&new_punches);
    let replay = replay_with_context(transaction, gym, &members, &new_times, context).await?;

    let fault = new_punches.last().map_or(device.fault, |punch| {
        indicates_wrong_clock(punch.status, punch.device_time).then_some(DeviceFault::WrongClock)
    });
    if fault != device.fault || is_last_seen_stale(device, transaction.now) {
        let changes = DeviceChanges {
            fault: Some(fault),
            ..DeviceChanges::default()
        };
        record_contact(transaction, device, changes).await?;
    }
    Ok(SavedPunches {
        punches: new_punches,
        replay,
    })
}

fn list_matched_times(punches: &[Punch]) -> Vec<(MemberId, Timestamp)> {
    punches
        .iter()
        .filter_map(|punch| Some((punch.member_id?, punch.punched_at)))
        .collect()
}

fn build_row(
    device: &DeviceRecord,
    punch: &DevicePunch,
    member: Option<&Member>,
    now: Timestamp,
) -> Punch {
    let time_flag = punch.find_time_flag(device.created_at, now);
    let (status, member_id, punched_at) = match (time_flag, member) {
        (Some(status), _) => (status, None, punch.time),
        // A clock that is slightly fast must not start attendance in the future.
        (None, Some(member)) => (PunchStatus::Matched, Some(member.id), punch.time.min(now)),
        (None, None) => (PunchStatus::Unmatched, None, punch.time.min(now)),
    };
    Punch {
        gym_id: device.gym_id,
        device_id: device.id,
        biometric_id: punch.biometric_id.to_string(),
        device_time: punch.device_time,
        punched_at,
        branch_id: device.branch_id,
        direction: device.direction,
        status,
        member_id,
        received_at: now,
    }
}

fn is_last_seen_stale(device: &DeviceRecord, now: Timestamp) -> bool {
    let last_seen_at = device.last_seen_at;
    last_seen_at.is_none_or(|time| now.duration_since(time) >= LAST_SEEN_PRECISION)
}

/// Saves `changes` with the time of an accepted request, and tells the desk of a new sync state.
async fn record_contact(
    transaction: &Transaction,
    device: &DeviceRecord,
    changes: DeviceChanges<'_>,
) -> AppResult<DeviceRecord> {
    let now = transaction.now;
    let changes = DeviceChanges {
        last_seen_at: Some(now),
        ..changes
    };
    let updated = db::devices::update_device(transaction, device, &changes).await?;
    if updated.derive_sync_state(now) != device.derive_sync_state(now) {
        publish_device_change(transaction, device);
    }
    Ok(updated)
}

impl SavedPunches {
    /// Returns the outcome of a batch of one punch.
    fn derive_outcome(&self) -> PunchOutcome {
        let Some(punch) = self.punches.first() else {
            return PunchOutcome::Duplicate;
        };
        let time = punch.punched_at;
        let inserted = &self.replay.inserted;
        let attendance = inserted.iter().find(|row| row.check_in == time);
        let is_check_out = (self.replay.updated.iter()).any(|row| row.check_out == Some(time));
        match (punch.status, attendance) {
            (PunchStatus::BeforeRegistration, _) => PunchOutcome::BeforeRegistration,
            (PunchStatus::InFuture, _) => PunchOutcome::InFuture,
            (PunchStatus::Unmatched, _) => PunchOutcome::Unmatched,
            (_, Some(attendance)) if attendance.is_flagged => PunchOutcome::NoActivePlan,
            (_, Some(_)) => PunchOutcome::CheckedIn,
            _ if is_check_out => PunchOutcome::CheckedOut,
            _ if punch.direction == DeviceDirection::Exit => PunchOutcome::NotInside,
            _ => PunchOutcome::Duplicate,
        }
    }
}
