use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::{ChangeTarget, SideEffects};
use crate::db;
use crate::domain::access::AccessScope;
use crate::domain::audit::AuditAction;
use crate::domain::ids::{FreezeId, MembershipId};
use crate::domain::membership_changes::{CoverageChange, DayRange, FreezeDayCount};
use crate::domain::memberships::Membership;
use crate::domain::text::Note;
use crate::domain::time::{InputDate, add_days};
use crate::error::{AppError, AppResult, ErrorCode};
use crate::services::coverage::refresh_coverage;
use crate::services::idempotency::claim_request;
use crate::services::state::AppState;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FreezeRequest {
    pub id: FreezeId,
    /// A day that the membership covers. It may be past if the member has not attended since.
    pub start_date: InputDate,
    pub day_count: FreezeDayCount,
    pub reason: Option<Note>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FreezePreviewRequest {
    pub start_date: InputDate,
    pub day_count: FreezeDayCount,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnfreezeRequest {
    /// Makes the request idempotent.
    pub id: Uuid,
    pub freeze_id: FreezeId,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UnfreezePreviewRequest {
    pub freeze_id: FreezeId,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct FreezePreview {
    /// With `lastDate`: the days to freeze, or the unused days that an unfreeze takes back.
    pub first_date: Date,
    pub last_date: Date,
    pub previous_end_date: Date,
    pub end_date: Date,
    #[serde(flatten)]
    pub side_effects: SideEffects,
}

pub async fn preview_freeze(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &FreezePreviewRequest,
) -> AppResult<FreezePreview> {
    let target = ChangeTarget::read(state, scope, membership_id).await?;
    let days = build_day_range(request.start_date, request.day_count);
    let change = calculate_freeze(&target, FreezeId::generate(), days)?;
    build_preview(&target, &change, days)
}

pub async fn freeze_membership(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &FreezeRequest,
) -> AppResult<Membership> {
    let (gym, operation) = (&scope.gym, format!("freeze {membership_id}"));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, request.id.0, &operation, request);
            if claim.await?.is_none() {
                let target = ChangeTarget::lock(transaction, scope, membership_id).await?;
                let days = build_day_range(request.start_date, request.day_count);
                let change = calculate_freeze(&target, request.id, days)?;
                let reason = request.reason.as_ref().map(Note::as_str);
                let action = AuditAction::MembershipFrozen;
                target
                    .save(transaction, &change, action, None, reason)
                    .await?;
                refresh_coverage(transaction, gym, &target.member).await?;
            }
            db::memberships::find_membership(transaction, gym.id, membership_id).await
        })
        .await
}

pub async fn preview_unfreeze(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &UnfreezePreviewRequest,
) -> AppResult<FreezePreview> {
    let target = ChangeTarget::read(state, scope, membership_id).await?;
    let mut change = target.start_change();
    let unused_days = change.end_freeze(membership_id, request.freeze_id)?;
    build_preview(&target, &change, unused_days)
}

pub async fn unfreeze_membership(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &UnfreezeRequest,
) -> AppResult<Membership> {
    let (gym, operation) = (&scope.gym, format!("unfreeze {membership_id}"));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, request.id, &operation, request);
            if claim.await?.is_none() {
                let target = ChangeTarget::lock(transaction, scope, membership_id).await?;
                let mut change = target.start_change();
                change.end_freeze(membership_id, request.freeze_id)?;
                let action = AuditAction::MembershipUnfrozen;
                target
                    .save(transaction, &change, action, None, None)
                    .await?;
                refresh_coverage(transaction, gym, &target.member).await?;
            }
            db::memberships::find_membership(transaction, gym.id, membership_id).await
        })
        .await
}

fn build_day_range(start_date: InputDate, day_count: FreezeDayCount) -> DayRange {
    let first_date = start_date.get();
    DayRange::new(first_date, add_days(first_date, day_count.get() - 1))
}

fn calculate_freeze(
    target: &ChangeTarget<'_>,
    freeze_id: FreezeId,
    days: DayRange,
) -> AppResult<CoverageChange> {
    let mut change = target.start_change();
    change.add_freeze(target.membership.id, freeze_id, days)?;
    // Today is exempt: a member often asks for a freeze while at the gym.
    let past_days = days.first..=days.last.min(add_days(target.today, -1));
    let mut dates = target.attendance_dates.iter();
    if let Some(date) = dates.find(|date| past_days.contains(date)) {
        let message = format!("the member attended on {date}, inside the freeze");
        return Err(AppError::refused(ErrorCode::FreezeHasAttendance, message));
    }
    Ok(change)
}

fn build_preview(
    target: &ChangeTarget<'_>,
    change: &CoverageChange,
    days: DayRange,
) -> AppResult<FreezePreview> {
    Ok(FreezePreview {
        first_date: days.first,
        last_date: days.last,
        previous_end_date: target.membership.end_date,
        end_date: change.get_membership(target.membership.id)?.end_date,
        side_effects: target.list_side_effects(change),
    })
}
