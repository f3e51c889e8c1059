//! Marking members present or absent.

use serde::Deserialize;
use utoipa::ToSchema;

use super::attendance::undo_attendance;
use super::check_in::{
    CheckIn, CheckInOutcome, NoPlanPolicy, check_in_member, load_check_in_context,
};
use super::state::AppState;
use super::transaction::Transaction;
use super::waitlist::publish_schedule_change;
use crate::db;
use crate::db::bookings::BookingChanges;
use crate::db::members::Member;
use crate::db::rosters::{Roster, load_roster};
use crate::domain::access::AccessScope;
use crate::domain::attendance::AttendanceSource;
use crate::domain::bookings::{BookingRecord, BookingState};
use crate::domain::ids::{AttendanceId, BookingId, SlotId};
use crate::domain::slots::SlotRecord;
use crate::error::{AppError, AppResult};

/// `booked` clears a mark.
#[derive(Debug, Clone, Copy, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum Mark {
    Booked,
    Attended,
    NoShow,
}

impl From<Mark> for BookingState {
    fn from(mark: Mark) -> Self {
        match mark {
            Mark::Booked => Self::Booked,
            Mark::Attended => Self::Attended,
            Mark::NoShow => Self::NoShow,
        }
    }
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MarkRequest {
    /// Bookings of the slot that no longer hold a seat are skipped.
    pub booking_ids: Vec<BookingId>,
    pub state: Mark,
}

pub async fn mark_roster(
    state: &AppState,
    scope: &AccessScope,
    slot_id: SlotId,
    request: &MarkRequest,
) -> AppResult<Roster> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let unlocked_slot = db::slots::find_slot_record(transaction, gym_id, slot_id).await?;
            if !unlocked_slot.is_run_by(scope) {
                return Err(AppError::not_found("slot", slot_id));
            }
            let booking_ids = &request.booking_ids;
            let list_bookings =
                || db::bookings::list_bookings_by_ids(transaction, gym_id, booking_ids);
            let unlocked = list_bookings().await?;
            let is_known = |id: &&BookingId| {
                let mut bookings = unlocked.iter();
                bookings.any(|booking| booking.id == **id && booking.slot_id == slot_id)
            };
            if let Some(unknown_id) = booking_ids.iter().find(|id| !is_known(id)) {
                return Err(AppError::not_found("booking", unknown_id));
            }
            let member_ids: Vec<_> = unlocked.iter().map(|booking| booking.member_id).collect();
            db::members::lock_members(transaction, gym_id, &member_ids).await?;
            let slot = db::slots::lock_slot(transaction, gym_id, slot_id).await?;
            slot.require_markable(transaction.now)?;

            let new_state = request.state.into();
            for booking in list_bookings().await? {
                if booking.uses_capacity() && booking.state != new_state {
                    mark_booking(transaction, scope, &slot, &booking, new_state).await?;
                }
            }
            db::slots::recount_bookings(transaction, gym_id, &[slot_id]).await?;
            publish_schedule_change(transaction, gym_id, &slot);
            load_roster(transaction, scope, slot_id, transaction.now).await
        })
        .await
}

async fn mark_booking(
    transaction: &Transaction,
    scope: &AccessScope,
    slot: &SlotRecord,
    booking: &BookingRecord,
    state: BookingState,
) -> AppResult<()> {
    let gym_id = scope.gym.id;
    let member = db::members::find_gym_member(transaction, gym_id, booking.member_id).await?;
    let mut attendance_id = None;
    if state == BookingState::Attended && member.deleted_at.is_none() {
        attendance_id = Some(find_or_record_attendance(transaction, scope, slot, &member).await?);
    }
    let changes = BookingChanges {
        state: Some(state),
        attendance_id: Some(attendance_id),
        ..BookingChanges::default()
    };
    db::bookings::update_bookings(transaction, gym_id, &[booking.id], &changes).await?;
    if let Some(previous_id) = booking.attendance_id {
        undo_roster_attendance(transaction, scope, &member, previous_id).await?;
    }
    Ok(())
}

/// Returns the attendance that overlaps `slot`, recording one if the member has none. The member
/// is already in the class, so one with no active plan is flagged for the desk and not refused.
async fn find_or_record_attendance(
    transaction: &Transaction,
    scope: &AccessScope,
    slot: &SlotRecord,
    member: &Member,
) -> AppResult<AttendanceId> {
    let gym = &scope.gym;
    let intervals =
        db::attendance::list_intervals_near(transaction, gym.id, member.id, slot.starts_at).await?;
    if let Some(interval) = intervals.iter().find(|other| slot.is_overlapped_by(other)) {
        return Ok(interval.id);
    }
    let check_in = CheckIn {
        id: AttendanceId::generate(),
        branch_id: slot.branch_id,
        time: slot.starts_at.min(transaction.now),
        source: AttendanceSource::Roster,
        recorded_by: Some(scope.user_id),
        no_plan_policy: NoPlanPolicy::Flag,
    };
    let context = load_check_in_context(transaction, gym.id, member.id, check_in.time).await?;
    match check_in_member(transaction, gym, member, &check_in, context).await? {
        CheckInOutcome::Recorded(attendance) => Ok(attendance.id),
        CheckInOutcome::Duplicate(existing_id) => Ok(existing_id),
    }
}

/// Returns the session of a check-in that only a roster recorded, unless another class needs it.
async fn undo_roster_attendance(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    attendance_id: AttendanceId,
) -> AppResult<()> {
    let gym_id = scope.gym.id;
    let attendance = db::attendance::find_attendance(transaction, gym_id, attendance_id).await?;
    let is_referenced =
        db::bookings::is_attendance_referenced(transaction, gym_id, member.id, attendance_id);
    if attendance.source == AttendanceSource::Roster && !is_referenced.await? {
        undo_attendance(transaction, scope, member, &attendance).await?;
    }
    Ok(())
}
