//! Biometric IDs that no member has: counting, linking and ignoring them.

use std::collections::{BTreeMap, HashMap};
use std::slice;

use serde::Deserialize;
use utoipa::ToSchema;

use super::attendance::replay_member_punches;
use crate::db;
use crate::db::members::Member;
use crate::db::punches::Punch;
use crate::db::punches::unmatched::{self as queries, UnmatchedPunch};
use crate::domain::access::AccessScope;
use crate::domain::devices::DeviceRecord;
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, MemberId};
use crate::domain::live_events::Change;
use crate::domain::members::BiometricId;
use crate::domain::punches::PunchStatus;
use crate::error::{AppError, AppResult};
use crate::services::devices::publish_device_change;
use crate::services::member_summary::publish_member_change;
use crate::services::state::AppState;
use crate::services::transaction::Transaction;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct LinkPunchesRequest {
    pub branch_id: BranchId,
    /// Replaces the member's current biometric ID.
    pub biometric_id: BiometricId,
    /// A member of the same branch.
    pub member_id: MemberId,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct IgnorePunchesRequest {
    pub branch_id: BranchId,
    pub biometric_id: BiometricId,
    /// False returns the ID to the unmatched list.
    pub is_ignored: bool,
}

pub async fn link_biometric_id(
    state: &AppState,
    scope: &AccessScope,
    request: &LinkPunchesRequest,
) -> AppResult<Member> {
    scope.require_branch(request.branch_id)?;
    let (gym, biometric_id) = (&scope.gym, request.biometric_id.as_str());
    state
        .run_transaction(async |transaction| {
            let member = db::members::lock_member(transaction, scope, request.member_id).await?;
            if member.branch_id != request.branch_id {
                let message = "must be a member of branchId";
                return Err(AppError::invalid_field("memberId", message));
            }
            let member =
                db::members::update_biometric_id(transaction, gym.id, member.id, biometric_id)
                    .await?;
            publish_member_change(transaction, gym.id, &member);
            link_member_punches(transaction, gym, member).await
        })
        .await
}

pub async fn ignore_biometric_id(
    state: &AppState,
    scope: &AccessScope,
    request: &IgnorePunchesRequest,
) -> AppResult<UnmatchedPunch> {
    let (gym_id, branch_id) = (scope.gym.id, request.branch_id);
    scope.require_branch(branch_id)?;
    let (biometric_id, is_ignored) = (request.biometric_id.as_str(), request.is_ignored);
    state
        .run_transaction(async |transaction| {
            transaction.publish(gym_id, Change::Devices { branch_id });
            queries::update_is_ignored(transaction, gym_id, branch_id, biometric_id, is_ignored)
                .await
        })
        .await
}

/// Links the unmatched punches of the locked `member`, and returns the member as they then are.
pub async fn link_member_punches(
    transaction: &Transaction,
    gym: &Gym,
    member: Member,
) -> AppResult<Member> {
    if link_unmatched_punches(transaction, gym, slice::from_ref(&member)).await? == 0 {
        return Ok(member);
    }
    db::members::find_gym_member(transaction, gym.id, member.id).await
}

/// Turns the unmatched punches of the locked `members` into attendance, and returns their count.
/// Call it after saving biometric IDs. The punches of an ignored ID were someone else's, so they
/// stay ignored.
pub async fn link_unmatched_punches(
    transaction: &Transaction,
    gym: &Gym,
    members: &[Member],
) -> AppResult<usize> {
    let mut ids_by_branch: BTreeMap<BranchId, HashMap<&str, MemberId>> = BTreeMap::new();
    for member in members {
        if let Some(biometric_id) = &member.biometric_id {
            let member_ids = ids_by_branch.entry(member.branch_id).or_default();
            member_ids.insert(biometric_id, member.id);
        }
    }
    let mut changed_times = Vec::new();
    for (branch_id, member_ids) in ids_by_branch {
        db::punches::lock_branch_punches(transaction, branch_id).await?;
        let ids: Vec<_> = member_ids.keys().copied().collect();
        for unmatched in queries::delete_unmatched_ids(transaction, gym.id, branch_id, &ids).await?
        {
            let member_id = member_ids.get(unmatched.biometric_id.as_str()).copied();
            let member_id = member_id.filter(|_| !unmatched.is_ignored);
            let times = queries::assign_punches(transaction, &unmatched, member_id).await?;
            changed_times.extend(
                times
                    .into_iter()
                    .filter_map(|time| Some((member_id?, time))),
            );
            transaction.publish(gym.id, Change::Devices { branch_id });
        }
    }
    replay_member_punches(transaction, gym, members, &changed_times).await?;
    Ok(changed_times.len())
}

/// Adds the unmatched ones of the newly stored `punches` to the counts of their IDs.
pub(super) async fn count_unmatched_punches(
    transaction: &Transaction,
    device: &DeviceRecord,
    punches: &[Punch],
) -> AppResult<()> {
    let mut rows_by_id = BTreeMap::new();
    for punch in punches
        .iter()
        .filter(|punch| punch.status == PunchStatus::Unmatched)
    {
        let row = rows_by_id
            .entry(&punch.biometric_id)
            .or_insert(UnmatchedPunch {
                gym_id: device.gym_id,
                branch_id: device.branch_id,
                biometric_id: punch.biometric_id.clone(),
                punch_count: 0,
                last_punched_at: punch.punched_at,
                is_ignored: false,
            });
        row.punch_count += 1;
        row.last_punched_at = row.last_punched_at.max(punch.punched_at);
    }
    if rows_by_id.is_empty() {
        return Ok(());
    }
    let rows: Vec<_> = rows_by_id.into_values().collect();
    publish_device_change(transaction, device);
    queries::add_unmatched_punches(transaction, &rows).await
}
