//! Attendance recorded at the desk: check-in, check-out and undo.

use futures_util::join;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::check_in::{
    CheckIn, CheckInContext, CheckInOutcome, NoPlanPolicy, change_sessions, check_in_member,
    load_check_in_context, publish_attendance_change,
};
use super::idempotency::claim_request;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::attendance::{Attendance, AttendanceChanges, find_attendance, update_attendance};
use crate::db::members::Member;
use crate::domain::access::AccessScope;
use crate::domain::attendance::{AttendanceSource, find_check_out_target};
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::check_in_tokens::CheckInToken;
use crate::domain::contact::normalize_phone;
use crate::domain::ids::{AttendanceId, BranchId, MemberId};
use crate::domain::text::{Note, ShortText};
use crate::domain::time::resolve_client_time;
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckInRequest {
    pub id: AttendanceId,
    pub member_id: MemberId,
    pub branch_id: BranchId,
    /// At most 30 days old. Absent or in the future means now.
    pub check_in: Option<Timestamp>,
    /// Admits a member with no active plan, and is logged.
    pub override_reason: Option<Note>,
    /// The member's exact number. A member of a branch outside the caller's scope needs this or
    /// `checkInToken`.
    pub visitor_phone: Option<ShortText>,
    /// The text of the member's pass, when it was scanned.
    pub check_in_token: Option<CheckInToken>,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CheckOutRequest {
    /// Identifies this request, not the attendance.
    pub id: Uuid,
    pub member_id: MemberId,
    /// At most 30 days old. Absent or in the future means now.
    pub check_out: Option<Timestamp>,
}

/// A check-in with its locked member, before any rule has been applied.
struct PendingCheckIn {
    time: Timestamp,
    member: Member,
    context: CheckInContext,
}

/// Returns the new attendance, or the existing one that the check-in duplicates.
pub async fn record_check_in(
    state: &AppState,
    scope: &AccessScope,
    request: &CheckInRequest,
) -> AppResult<Attendance> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let (claim, pending) = join!(
                claim_request(transaction, gym_id, request.id.0, "check_in", request),
                prepare_check_in(transaction, scope, request),
            );
            let mut attendance = match claim? {
                Some(id) => find_attendance(transaction, gym_id, AttendanceId(id)).await?,
                None => save_check_in(transaction, scope, request, pending?).await?,
            };
            // A duplicate can be an attendance at a branch outside the caller's scope.
            if !scope.manages_branch(attendance.branch_id) {
                attendance.override_reason = None;
            }
            Ok(attendance)
        })
        .await
}

/// Returns the attendance that the check-out refers to. One that is already closed stays as it is.
pub async fn record_check_out(
    state: &AppState,
    scope: &AccessScope,
    request: &CheckOutRequest,
) -> AppResult<Attendance> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym_id, request.id, "check_out", request);
            let attendance_id = match claim.await? {
                Some(result_id) => AttendanceId(result_id),
                None => save_check_out(transaction, scope, request).await?,
            };
            find_attendance(transaction, gym_id, attendance_id).await
        })
        .await
}

/// Takes a check-in back and returns its session. Undoing twice changes nothing.
pub async fn undo_check_in(
    state: &AppState,
    scope: &AccessScope,
    attendance_id: AttendanceId,
) -> AppResult<Attendance> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            let (member, attendance) = lock_attendance(transaction, scope, attendance_id).await?;
            undo_attendance(transaction, scope, &member, &attendance).await?;
            find_attendance(transaction, gym.id, attendance_id).await
        })
        .await
}

/// Undoes `attendance` of the locked `member`, unless it is undone already.
pub async fn undo_attendance(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    attendance: &Attendance,
) -> AppResult<()> {
    let gym = &scope.gym;
    if attendance.undone_at.is_some() {
        return Ok(());
    }
    let changes = AttendanceChanges {
        undone_at: Some(transaction.now),
        ..AttendanceChanges::default()
    };
    update_attendance(transaction, gym.id, attendance.id, &changes).await?;
    db::punches::mark_punches_undone(transaction, gym.id, attendance).await?;
    if let Some(membership_id) = attendance.membership_id {
        let membership = db::memberships::find_membership(transaction, gym.id, membership_id);
        if !membership.await?.is_time_based() {
            change_sessions(transaction, gym, member, membership_id, 1).await?;
        }
    }
    let details = AuditDetails {
        member_id: Some(member.id),
        ..AuditDetails::default()
    };
    transaction
        .record_audit(scope, AuditAction::CheckInUndone, details)
        .await?;
    publish_attendance_change(transaction, gym.id, attendance.branch_id, member.id);
    Ok(())
}

/// Locks the member of an attendance at one of the caller's branches, and reads it under that lock.
pub async fn lock_attendance(
    transaction: &Transaction,
    scope: &AccessScope,
    attendance_id: AttendanceId,
) -> AppResult<(Member, Attendance)> {
    let gym_id = scope.gym.id;
    let unlocked = find_attendance(transaction, gym_id, attendance_id).await?;
    if !scope.manages_branch(unlocked.branch_id) {
        return Err(AppError::not_found("attendance", attendance_id));
    }
    let member = db::members::lock_gym_member(transaction, gym_id, unlocked.member_id).await?;
    let attendance = find_attendance(transaction, gym_id, attendance_id).await?;
    Ok((member, attendance))
}

async fn prepare_check_in(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &CheckInRequest,
) -> AppResult<PendingCheckIn> {
    scope.require_branch(request.branch_id)?;
    let time = resolve_client_time("checkIn", request.check_in, transaction.now)?;
    let (member, context) = join!(
        db::members::lock_gym_member(transaction, scope.gym.id, request.member_id),
        load_check_in_context(transaction, scope.gym.id, request.member_id, time),
    );
    Ok(PendingCheckIn {
        time,
        member: member?,
        context: context?,
    })
}

async fn save_check_in(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &CheckInRequest,
    pending: PendingCheckIn,
) -> AppResult<Attendance> {
    let (gym, member) = (&scope.gym, pending.member);
    let (source, is_admitted) = match &request.check_in_token {
        Some(token) => {
            let holder = db::check_in_tokens::find_token_holder(transaction, gym.id, token).await?;
            (AttendanceSource::Pass, holder.id == member.id)
        }
        None => (
            AttendanceSource::Manual,
            can_check_in(scope, &member, request),
        ),
    };
    if member.deleted_at.is_some() || !is_admitted {
        return Err(AppError::not_found("member", member.id));
    }
    let reason = request.override_reason.as_ref().map(Note::as_str);
    let check_in = CheckIn {
        id: request.id,
        branch_id: request.branch_id,
        time: pending.time,
        source,
        recorded_by: Some(scope.user_id),
        no_plan_policy: reason.map_or(NoPlanPolicy::Refuse, |reason| NoPlanPolicy::Override {
            reason,
        }),
    };
    match check_in_member(transaction, gym, &member, &check_in, pending.context).await? {
        CheckInOutcome::Recorded(attendance) if attendance.membership_id.is_none() => {
            let details = AuditDetails {
                member_id: Some(member.id),
                reason,
                ..AuditDetails::default()
            };
            transaction
                .record_audit(scope, AuditAction::CheckInOverridden, details)
                .await?;
            Ok(*attendance)
        }
        CheckInOutcome::Recorded(attendance) => Ok(*attendance),
        CheckInOutcome::Duplicate(existing_id) => {
            db::idempotency::update_result_id(transaction, gym.id, request.id.0, existing_id.0)
                .await?;
            find_attendance(transaction, gym.id, existing_id).await
        }
    }
}

fn can_check_in(scope: &AccessScope, member: &Member, request: &CheckInRequest) -> bool {
    scope.manages_branch(member.branch_id)
        || request.visitor_phone.as_ref().is_some_and(|text| {
            normalize_phone(text.as_str(), &scope.gym.country_code).as_ref() == Ok(&member.phone)
        })
}

async fn save_check_out(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &CheckOutRequest,
) -> AppResult<AttendanceId> {
    let gym_id = scope.gym.id;
    let time = resolve_client_time("checkOut", request.check_out, transaction.now)?;
    let member = db::members::lock_gym_member(transaction, gym_id, request.member_id).await?;
    let mut intervals =
        db::attendance::list_intervals_near(transaction, gym_id, member.id, time).await?;
    intervals.retain(|interval| scope.manages_branch(interval.branch_id));

    let Some(target) = find_check_out_target(&intervals, time) else {
        if !scope.manages_branch(member.branch_id) {
            return Err(AppError::not_found("member", member.id));
        }
        let message = format!("member {} has no check-in before {time}", member.id);
        return Err(AppError::refused(ErrorCode::NotCheckedIn, message));
    };
    if target.check_out.is_none() && time <= target.auto_close_at {
        let changes = AttendanceChanges {
            check_out: Some(time.max(target.check_in)),
            ..AttendanceChanges::default()
        };
        update_attendance(transaction, gym_id, target.id, &changes).await?;
        publish_attendance_change(transaction, gym_id, target.branch_id, member.id);
    }
    db::idempotency::update_result_id(transaction, gym_id, request.id, target.id.0).await?;
    Ok(target.id)
}
