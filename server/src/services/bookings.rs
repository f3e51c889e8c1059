//! Booking, joining a waitlist and cancelling.

use futures_util::{join, try_join};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::state::AppState;
use super::transaction::Transaction;
use super::waitlist::{lock_slots_with_waitlists, publish_schedule_change, withdraw_booking};
use crate::db;
use crate::db::booking_lists::{Booking, find_booking};
use crate::db::bookings::{BookingChanges, NewBooking};
use crate::domain::access::AccessScope;
use crate::domain::bookings::{BookingRecord, BookingState, MemberBookings};
use crate::domain::ids::{BookingId, GymId, MemberId, SlotId};
use crate::domain::slots::SlotRecord;
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingRequest {
    pub id: BookingId,
    pub slot_id: SlotId,
    pub member_id: MemberId,
}

/// What to do when the slot has no free seat.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum FullSlotPolicy {
    Refuse,
    JoinWaitlist,
}

pub async fn create_booking(
    state: &AppState,
    scope: &AccessScope,
    request: &BookingRequest,
    policy: FullSlotPolicy,
) -> AppResult<Booking> {
    let gym = &scope.gym;
    let operation = match policy {
        FullSlotPolicy::Refuse => "booking",
        FullSlotPolicy::JoinWaitlist => "waitlist_entry",
    };
    state
        .run_transaction(async |transaction| {
            let (claim, locked) = join!(
                claim_request(transaction, gym.id, request.id.0, operation, request),
                lock_booking_member(transaction, scope, request),
            );
            if claim?.is_some() {
                let stored = find_booking(transaction, gym, request.id, transaction.now).await?;
                require_booking_access(transaction, scope, &stored.record).await?;
                return Ok(stored);
            }
            let (slot, member_bookings) = locked?;
            save_booking(transaction, scope, request, policy, &slot, &member_bookings).await
        })
        .await
}

/// Gives up a seat or leaves the waitlist. Cancelling twice changes nothing.
pub async fn cancel_booking(
    state: &AppState,
    scope: &AccessScope,
    booking_id: BookingId,
) -> AppResult<Booking> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            let unlocked =
                db::bookings::find_booking_record(transaction, gym.id, booking_id).await?;
            require_booking_access(transaction, scope, &unlocked).await?;
            let (slot_ids, member_ids) = ([unlocked.slot_id], [unlocked.member_id]);
            let slots =
                lock_slots_with_waitlists(transaction, gym.id, &slot_ids, &member_ids).await?;
            let booking =
                db::bookings::find_booking_record(transaction, gym.id, booking_id).await?;
            if let ([slot], None) = (&slots[..], booking.cancelled_at) {
                require_cancellable(transaction, slot, &booking)?;
                let is_late =
                    booking.uses_capacity() && transaction.now > slot.calculate_cutoff(gym);
                withdraw_booking(transaction, gym, slot, &booking, is_late).await?;
            }
            find_booking(transaction, gym, booking_id, transaction.now).await
        })
        .await
}

async fn save_booking(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &BookingRequest,
    policy: FullSlotPolicy,
    slot: &SlotRecord,
    member_bookings: &MemberBookings,
) -> AppResult<Booking> {
    let (gym_id, now) = (scope.gym.id, transaction.now);
    slot.require_upcoming(now)?;
    member_bookings.check_eligibility(slot)?;

    if policy == FullSlotPolicy::JoinWaitlist {
        // Without this lock, a seat freed before the entry commits would be offered to nobody.
        db::slots::lock_slot(transaction, gym_id, slot.id).await?;
    }
    let is_booked = db::slots::increment_booked_count(transaction, gym_id, slot.id, now).await?;
    let previous: Vec<_> = member_bookings.iter_for_slot(slot.id).collect();
    if is_booked {
        supersede_bookings(transaction, gym_id, &previous).await?;
    } else {
        let current = db::slots::find_slot_record(transaction, gym_id, slot.id).await?;
        current.require_upcoming(now)?;
        require_waitlist_entry_allowed(slot, policy, &previous)?;
    }

    let booking = NewBooking {
        gym_id,
        id: request.id,
        slot_id: slot.id,
        member_id: request.member_id,
        local_date: slot.local_date,
        state: if is_booked {
            BookingState::Booked
        } else {
            BookingState::Waitlisted
        },
        created_by: scope.user_id,
        created_at: now,
        booked_at: is_booked.then_some(now),
    };
    publish_schedule_change(transaction, gym_id, slot);
    let insertion = db::bookings::insert_booking(transaction, &booking);
    let stored = async {
        if !is_booked || !previous.is_empty() {
            db::slots::recount_bookings(transaction, gym_id, &[slot.id]).await?;
        }
        find_booking(transaction, &scope.gym, request.id, now).await
    };
    let (insertion, stored) = join!(insertion, stored);
    insertion.and(stored)
}

/// The member's lock makes the weekly limit, the sessions left and the one seat per member hold
/// against simultaneous requests. The slot is read without a lock.
async fn lock_booking_member(
    transaction: &Transaction,
    scope: &AccessScope,
    request: &BookingRequest,
) -> AppResult<(SlotRecord, MemberBookings)> {
    let (gym_id, now) = (scope.gym.id, transaction.now);
    let today = scope.gym.to_local_date(now);
    let (member, slot, member_bookings) = join!(
        db::members::lock_gym_member(transaction, gym_id, request.member_id),
        db::slots::find_slot_record(transaction, gym_id, request.slot_id),
        db::bookings::load_member_bookings(transaction, gym_id, request.member_id, today, now),
    );
    let member = member?;
    if member.deleted_at.is_some() || !scope.can_read_member(member.id, member.branch_id) {
        return Err(AppError::not_found("member", member.id));
    }
    let slot = slot?;
    if !scope.member_ids.contains(&member.id) && !slot.is_run_by(scope) {
        return Err(AppError::not_found("slot", slot.id));
    }
    Ok((slot, member_bookings?))
}

/// A new seat replaces the member's waitlist entry and late cancellation for the same slot.
async fn supersede_bookings(
    transaction: &Transaction,
    gym_id: GymId,
    previous: &[&BookingRecord],
) -> AppResult<()> {
    for booking in previous {
        let cancelled_at = booking.cancelled_at.unwrap_or(transaction.now);
        let changes = BookingChanges::build_cancellation(cancelled_at, false);
        db::bookings::update_bookings(transaction, gym_id, &[booking.id], &changes).await?;
    }
    Ok(())
}

fn require_waitlist_entry_allowed(
    slot: &SlotRecord,
    policy: FullSlotPolicy,
    previous: &[&BookingRecord],
) -> AppResult<()> {
    if policy == FullSlotPolicy::Refuse {
        let message = format!("slot {} has no free seat", slot.id);
        return Err(AppError::refused(ErrorCode::ClassFull, message));
    }
    let mut states = previous.iter().map(|booking| booking.state);
    if states.any(|state| state == BookingState::Waitlisted) {
        let message = format!("member is already on the waitlist of slot {}", slot.id);
        return Err(AppError::refused(ErrorCode::AlreadyWaitlisted, message));
    }
    Ok(())
}

/// Admits the member, the desk of the member's branch and the desk of the slot's branch.
async fn require_booking_access(
    transaction: &Transaction,
    scope: &AccessScope,
    booking: &BookingRecord,
) -> AppResult<()> {
    if scope.member_ids.contains(&booking.member_id) {
        return Ok(());
    }
    let (member, slot) = try_join!(
        db::members::find_gym_member(transaction, scope.gym.id, booking.member_id),
        db::slots::find_slot_record(transaction, scope.gym.id, booking.slot_id),
    )?;
    if scope.manages_branch(member.branch_id) || scope.manages_branch(slot.branch_id) {
        return Ok(());
    }
    Err(AppError::not_found("booking", booking.id))
}

fn require_cancellable(
    transaction: &Transaction,
    slot: &SlotRecord,
    booking: &BookingRecord,
) -> AppResult<()> {
    if booking.state == BookingState::Waitlisted {
        return Ok(());
    }
    slot.require_upcoming(transaction.now)?;
    if booking.state != BookingState::Booked {
        let message = format!("booking {} is marked {}", booking.id, booking.state);
        return Err(AppError::refused(ErrorCode::AlreadyMarked, message));
    }
    Ok(())
}
