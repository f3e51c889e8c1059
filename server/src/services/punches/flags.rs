//! Attendance that a device admitted with no active plan, and how staff resolve it.

use serde::Deserialize;
use utoipa::ToSchema;

use crate::db;
use crate::db::attendance::{Attendance, find_attendance};
use crate::db::punches::attendance::{FlagResolution, clear_flag, list_flagged_intervals};
use crate::db::users::list_desk_user_ids;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::gyms::Gym;
use crate::domain::ids::{AttendanceId, BranchId, MemberId};
use crate::domain::notifications::NotificationContent;
use crate::domain::text::Note;
use crate::error::AppResult;
use crate::services::attendance::lock_attendance;
use crate::services::check_in::publish_attendance_change;
use crate::services::notifications::notify_employees;
use crate::services::state::AppState;
use crate::services::transaction::Transaction;

#[derive(Debug, Deserialize, ToSchema)]
pub struct OverrideRequest {
    pub reason: Note,
}

/// Accepts flagged attendance, and logs who did and why. Any other attendance stays as it is.
pub async fn override_attendance(
    state: &AppState,
    scope: &AccessScope,
    attendance_id: AttendanceId,
    request: &OverrideRequest,
) -> AppResult<Attendance> {
    let (gym_id, reason) = (scope.gym.id, Some(request.reason.as_str()));
    state
        .run_transaction(async |transaction| {
            let (member, attendance) = lock_attendance(transaction, scope, attendance_id).await?;
            if !attendance.is_flagged || attendance.undone_at.is_some() {
                return Ok(attendance);
            }
            let resolution = FlagResolution {
                membership_id: None,
                override_reason: reason,
                recorded_by: Some(scope.user_id),
            };
            clear_flag(transaction, gym_id, attendance_id, &resolution).await?;
            let details = AuditDetails {
                member_id: Some(member.id),
                reason,
                ..AuditDetails::default()
            };
            transaction
                .record_audit(scope, AuditAction::CheckInOverridden, details)
                .await?;
            publish_attendance_change(transaction, gym_id, attendance.branch_id, member.id);
            find_attendance(transaction, gym_id, attendance_id).await
        })
        .await
}

/// Gives the locked member's flagged attendance to the memberships that now cover it. Call it after
/// a sale or an unfreeze, and before `refresh_member_summary`, because it may use sessions.
pub async fn resolve_covered_flags(
    transaction: &Transaction,
    gym: &Gym,
    member_id: MemberId,
) -> AppResult<()> {
    let intervals = list_flagged_intervals(transaction, gym.id, member_id).await?;
    if intervals.is_empty() {
        return Ok(());
    }
    let mut history = db::memberships::load_history(transaction, gym.id, member_id).await?;
    let today = gym.to_local_date(transaction.now);
    for interval in intervals {
        let date = gym.to_local_date(interval.check_in);
        let Some(membership) = history.find_usable_membership(date, interval.check_in) else {
            continue;
        };
        let resolution = FlagResolution {
            membership_id: Some(membership.id),
            ..FlagResolution::default()
        };
        clear_flag(transaction, gym.id, interval.id, &resolution).await?;
        db::memberships::add_sessions(transaction, gym.id, membership.id, -1, today).await?;
        history.add_sessions(resolution.membership_id, -1);
        publish_attendance_change(transaction, gym.id, interval.branch_id, member_id);
    }
    Ok(())
}

pub(super) async fn notify_desk(
    transaction: &Transaction,
    gym: &Gym,
    branch_id: BranchId,
    member_id: MemberId,
) -> AppResult<()> {
    let user_ids = list_desk_user_ids(transaction, gym.id, branch_id).await?;
    let branch = db::branches::find_branch(transaction, gym.id, branch_id).await?;
    let content = NotificationContent::CheckInFlagged {
        branch_name: &branch.name,
    };
    notify_employees(transaction, gym, &user_ids, Some(member_id), content).await
}
