//! Closing a branch for some days.

pub mod extension;
pub mod reopening;

use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use self::extension::extend_memberships;
use super::idempotency::claim_request;
use super::notifications::notify_members;
use super::slot_generation::begin_schedule_change;
use super::slots::cancel_slots;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::closures::{Closure, list_covered_member_ids};
use crate::db::slots::list_upcoming_branch_slot_ids;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::bookings::BookingRecord;
use crate::domain::ids::{BranchId, ClosureId, MemberId};
use crate::domain::live_events::Change;
use crate::domain::notifications::NotificationContent;
use crate::domain::slots::SlotRecord;
use crate::domain::text::Note;
use crate::domain::time::{InputDate, add_days};
use crate::error::{AppError, AppResult, ErrorCode};

const MAX_CLOSURE_DAYS: i32 = 90;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosurePeriod {
    pub branch_id: BranchId,
    /// Today or later.
    pub start_date: InputDate,
    /// The last closed day. A closure lasts at most 90 days.
    pub end_date: InputDate,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosureRequest {
    pub id: ClosureId,
    pub branch_id: BranchId,
    pub start_date: InputDate,
    pub end_date: InputDate,
    pub reason: Note,
    /// Extends the plans of the branch's members by the days that each loses.
    pub extends_plans: bool,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ClosurePreview {
    /// Slots that exist and would be cancelled. Later ones are created cancelled.
    pub slot_count: usize,
    /// Members who hold a seat or wait for one, and would be told.
    pub booked_member_count: usize,
    /// Members of the branch who hold a plan on a closed day.
    pub covered_member_count: usize,
}

pub async fn preview_closure(
    state: &AppState,
    scope: &AccessScope,
    period: &ClosurePeriod,
) -> AppResult<ClosurePreview> {
    let (gym_id, branch_id) = (scope.gym.id, period.branch_id);
    state
        .run_transaction(async |transaction| {
            let dates = validate_period(transaction, scope, period).await?;
            let now = transaction.now;
            let slot_ids =
                list_upcoming_branch_slot_ids(transaction, gym_id, branch_id, dates, now).await?;
            let bookings = db::bookings::list_slot_bookings(transaction, gym_id, &slot_ids).await?;
            let covered =
                list_covered_member_ids(transaction, gym_id, branch_id, dates, None).await?;
            Ok(ClosurePreview {
                slot_count: slot_ids.len(),
                booked_member_count: collect_booked_member_ids(&bookings).len(),
                covered_member_count: covered.len(),
            })
        })
        .await
}

pub async fn create_closure(
    state: &AppState,
    scope: &AccessScope,
    request: &ClosureRequest,
) -> AppResult<Closure> {
    let gym_id = scope.gym.id;
    scope.require_branch(request.branch_id)?;
    state
        .run_transaction(async |transaction| {
            let claim =
                claim_request(transaction, gym_id, request.id.0, "closure", request).await?;
            if claim.is_none() {
                save_closure(transaction, scope, request).await?;
            }
            db::closures::find_closure(transaction, scope, request.id).await
        })
        .await
}

async fn save_closure(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &ClosureRequest,
) -> AppResult<()> {
    let (gym, branch_id, now) = (&scope.gym, request.branch_id, transaction.now);
    begin_schedule_change(transaction, gym).await?;
    let period = ClosurePeriod {
        branch_id,
        start_date: request.start_date,
        end_date: request.end_date,
    };
    let dates @ (start_date, end_date) = validate_period(transaction, scope, &period).await?;
    let closure = Closure {
        id: request.id,
        branch_id,
        start_date,
        end_date,
        reason: request.reason.to_string(),
        extends_plans: request.extends_plans,
        created_by: scope.user_id,
        created_at: now,
        reopened_at: None,
    };
    db::closures::insert_closure(transaction, gym.id, &closure).await?;
    // Members are locked before slots.
    if closure.extends_plans {
        extend_memberships(transaction, gym, &closure).await?;
    }

    let slot_ids =
        list_upcoming_branch_slot_ids(transaction, gym.id, branch_id, dates, now).await?;
    let mut slots = db::slots::lock_slots(transaction, gym.id, &slot_ids).await?;
    slots.retain(SlotRecord::is_pending);
    let reason = Some(closure.reason.as_str());
    let bookings = cancel_slots(transaction, gym.id, &slots, reason).await?;
    let branch = db::branches::find_branch(transaction, gym.id, branch_id).await?;
    let content = NotificationContent::BranchClosed {
        branch_name: &branch.name,
        start_date,
        end_date,
        reason,
    };
    notify_members(
        transaction,
        gym,
        &collect_booked_member_ids(&bookings),
        content,
    )
    .await?;
    transaction.publish(gym.id, Change::Schedule { branch_id });
    let details = AuditDetails {
        subject: Some(&branch.name),
        reason,
        ..AuditDetails::default()
    };
    transaction
        .record_audit(scope, AuditAction::BranchClosed, details)
        .await
}

/// Closures of a branch never overlap, so no day extends a plan twice.
async fn validate_period(
    transaction: &Transaction,
    scope: &AccessScope,
    period: &ClosurePeriod,
) -> AppResult<(Date, Date)> {
    scope.require_branch(period.branch_id)?;
    let (start_date, end_date) = (period.start_date.get(), period.end_date.get());
    let today = scope.gym.to_local_date(transaction.now);
    if start_date < today {
        let message = format!("must be {today} or later, got {start_date}");
        return Err(AppError::invalid_field("startDate", message));
    }
    let latest_date = add_days(start_date, MAX_CLOSURE_DAYS - 1);
    if !(start_date..=latest_date).contains(&end_date) {
        let message = format!("must be from {start_date} to {latest_date}, got {end_date}");
        return Err(AppError::invalid_field("endDate", message));
    }
    let branch_ids = [period.branch_id];
    let others =
        db::closures::list_closures(transaction, scope.gym.id, &branch_ids, start_date).await?;
    if let Some(other) = others.iter().find(|other| other.start_date <= end_date) {
        let message = format!(
            "branch is closed from {} to {}",
            other.start_date, other.end_date
        );
        return Err(AppError::refused(ErrorCode::ClosureOverlap, message));
    }
    Ok((start_date, end_date))
}

fn collect_booked_member_ids(bookings: &[BookingRecord]) -> Vec<MemberId> {
    let live = bookings.iter().filter(|other| other.cancelled_at.is_none());
    let mut member_ids: Vec<_> = live.map(|booking| booking.member_id).collect();
    member_ids.sort_unstable();
    member_ids.dedup();
    member_ids
}
