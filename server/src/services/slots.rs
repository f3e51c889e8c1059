//! Changes to single slots, and settling the slots that have passed.

use serde::Deserialize;
use utoipa::ToSchema;

use super::notifications::{notify_employees, notify_members};
use super::slot_generation::begin_schedule_change;
use super::state::AppState;
use super::transaction::Transaction;
use super::waitlist::{lock_slots_with_waitlists, offer_free_capacity, publish_schedule_change};
use crate::db;
use crate::db::bookings::BookingChanges;
use crate::db::slot_lists::{Slot, find_slot};
use crate::domain::access::AccessScope;
use crate::domain::batches::Capacity;
use crate::domain::bookings::{BookingRecord, BookingState};
use crate::domain::gyms::Gym;
use crate::domain::ids::{GymId, SlotId, UserId};
use crate::domain::notifications::NotificationContent;
use crate::domain::slots::{SlotRecord, collect_slot_ids};
use crate::domain::text::Note;
use crate::error::{AppError, AppResult, ErrorCode};

/// An absent field stays as it is.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlotChangeRequest {
    pub capacity: Option<Capacity>,
    pub trainer_id: Option<UserId>,
}

#[derive(Debug, Deserialize, ToSchema)]
pub struct SlotCancellationRequest {
    pub reason: Note,
}

pub async fn update_slot(
    state: &AppState,
    scope: &AccessScope,
    slot_id: SlotId,
    request: &SlotChangeRequest,
) -> AppResult<Slot> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            begin_schedule_change(transaction, gym).await?;
            let slot = lock_managed_slot(transaction, scope, slot_id).await?;
            slot.require_not_ended(transaction.now)?;
            let batch = db::batches::find_batch(transaction, scope, slot.batch_id).await?;
            let mut changed = slot.clone();
            if let Some(capacity) = request.capacity {
                changed.capacity = capacity.get();
                changed.has_own_capacity = changed.capacity != batch.record.capacity;
            }
            if let Some(trainer_id) = request.trainer_id.filter(|id| *id != slot.trainer_id) {
                require_trainer(transaction, gym.id, trainer_id).await?;
                changed.trainer_id = trainer_id;
                changed.has_substitute = trainer_id != batch.record.trainer_id;
                let content = NotificationContent::ClassAssigned {
                    slot: slot.to_details(),
                };
                notify_employees(transaction, gym, &[trainer_id], None, content).await?;
            }
            save_slot_change(transaction, gym, &slot, &changed).await?;
            require_no_clash(transaction, gym.id, &[slot_id]).await?;
            find_slot(transaction, scope, slot_id, transaction.now).await
        })
        .await
}

/// Cancelling twice changes nothing.
pub async fn cancel_slot(
    state: &AppState,
    scope: &AccessScope,
    slot_id: SlotId,
    request: &SlotCancellationRequest,
) -> AppResult<Slot> {
    state
        .run_transaction(async |transaction| {
            let slot = lock_managed_slot(transaction, scope, slot_id).await?;
            if slot.cancelled_at.is_none() {
                slot.require_not_ended(transaction.now)?;
                if slot.attended_count > 0 {
                    let message = format!("slot {slot_id} has members marked attended");
                    return Err(AppError::refused(ErrorCode::AlreadyMarked, message));
                }
                let reason = Some(request.reason.as_str());
                cancel_and_notify(transaction, &scope.gym, &[slot], reason).await?;
            }
            find_slot(transaction, scope, slot_id, transaction.now).await
        })
        .await
}

/// Stores the outcome of the slots that have ended: late cancellations become no-shows and
/// waitlist entries lapse. Reads derive the same states, so a late run shows nothing wrong.
pub async fn settle_past_slots(state: &AppState, gym: &Gym) -> AppResult<()> {
    let now = state.clock.now();
    let connection = state.get_connection().await?;
    let today = gym.to_local_date(now);
    let slot_ids = db::bookings::list_unsettled_slot_ids(&connection, gym.id, today, now).await?;
    drop(connection);
    for slot_id in slot_ids {
        state
            .run_transaction(async |transaction| settle_slot(transaction, gym.id, slot_id).await)
            .await?;
    }
    Ok(())
}

/// Saves `changed` over the locked `slot`, tells those booked and fills any new seats.
pub async fn save_slot_change(
    transaction: &Transaction,
    gym: &Gym,
    slot: &SlotRecord,
    changed: &SlotRecord,
) -> AppResult<()> {
    if changed.capacity < slot.booked_count {
        let message = format!(
            "capacity must be at least the {} booked on {}, got {}",
            slot.booked_count, slot.local_date, changed.capacity
        );
        return Err(AppError::refused(ErrorCode::CapacityBelowBooked, message));
    }
    if changed == slot {
        return Ok(());
    }
    db::slots::update_slot_terms(transaction, gym.id, changed).await?;
    if slot.booked_count > 0 && changed.differs_for_members(slot) {
        notify_slot_change(transaction, gym, changed).await?;
    }
    publish_schedule_change(transaction, gym.id, slot);
    offer_free_capacity(transaction, gym, slot, changed).await
}

/// Cancels the locked `slots` with all their bookings, none of which counts against its member.
/// Returns the seats and waitlist entries that they had.
pub async fn cancel_slots(
    transaction: &Transaction,
    gym_id: GymId,
    slots: &[SlotRecord],
    reason: Option<&str>,
) -> AppResult<Vec<BookingRecord>> {
    let slot_ids = collect_slot_ids(slots);
    let mut bookings = db::bookings::list_slot_bookings(transaction, gym_id, &slot_ids).await?;
    let booking_ids: Vec<_> = bookings.iter().map(|booking| booking.id).collect();
    let changes = BookingChanges::build_cancellation(transaction.now, false);
    db::bookings::update_bookings(transaction, gym_id, &booking_ids, &changes).await?;
    db::slots::mark_slots_cancelled(transaction, gym_id, &slot_ids, reason, transaction.now)
        .await?;
    db::slots::recount_bookings(transaction, gym_id, &slot_ids).await?;
    for slot in slots {
        publish_schedule_change(transaction, gym_id, slot);
    }
    bookings.retain(|booking| booking.cancelled_at.is_none());
    Ok(bookings)
}

/// Cancels the locked `slots` and sends one notification per seat and waitlist entry.
pub async fn cancel_and_notify(
    transaction: &Transaction,
    gym: &Gym,
    slots: &[SlotRecord],
    reason: Option<&str>,
) -> AppResult<()> {
    let bookings = cancel_slots(transaction, gym.id, slots, reason).await?;
    for slot in slots {
        let slot_bookings = bookings.iter().filter(|other| other.slot_id == slot.id);
        let member_ids: Vec<_> = slot_bookings.map(|booking| booking.member_id).collect();
        let slot = slot.to_details();
        let content = NotificationContent::ClassCancelled { slot, reason };
        notify_members(transaction, gym, &member_ids, content).await?;
    }
    Ok(())
}

pub async fn require_trainer(
    transaction: &Transaction,
    gym_id: GymId,
    trainer_id: UserId,
) -> AppResult<()> {
    let trainer = db::users::find_employee(transaction, gym_id, trainer_id).await?;
    if trainer.active {
        return Ok(());
    }
    let message = format!("must be an active user, got deactivated user {trainer_id}");
    Err(AppError::invalid_field("trainerId", message))
}

/// Call this after writing `slot_ids`, while holding the schedule lock.
pub async fn require_no_clash(
    transaction: &Transaction,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<()> {
    let clash = db::slots::find_clash(transaction, gym_id, slot_ids).await?;
    clash.map_or(Ok(()), |clash| Err(clash.into()))
}

async fn lock_managed_slot(
    transaction: &Transaction,
    scope: &AccessScope,
    slot_id: SlotId,
) -> AppResult<SlotRecord> {
    let mut slots = lock_slots_with_waitlists(transaction, scope.gym.id, &[slot_id], &[]).await?;
    slots
        .pop()
        .filter(|slot| scope.manages_branch(slot.branch_id))
        .ok_or_else(|| AppError::not_found("slot", slot_id))
}

async fn notify_slot_change(
    transaction: &Transaction,
    gym: &Gym,
    slot: &SlotRecord,
) -> AppResult<()> {
    let trainer = db::users::find_user(transaction, gym.id, slot.trainer_id).await?;
    let bookings = db::bookings::list_slot_bookings(transaction, gym.id, &[slot.id]).await?;
    let booked = bookings.iter().filter(|booking| booking.uses_capacity());
    let member_ids: Vec<_> = booked.map(|booking| booking.member_id).collect();
    let content = NotificationContent::ClassChanged {
        slot: slot.to_details(),
        trainer_name: &trainer.name,
        room: slot.room.as_deref(),
    };
    notify_members(transaction, gym, &member_ids, content).await
}

async fn settle_slot(transaction: &Transaction, gym_id: GymId, slot_id: SlotId) -> AppResult<()> {
    let slot = db::slots::lock_slot(transaction, gym_id, slot_id).await?;
    for booking in db::bookings::list_slot_bookings(transaction, gym_id, &[slot_id]).await? {
        let state = booking.derive_settled_state();
        if state != booking.state {
            let changes = BookingChanges {
                state: Some(state),
                cancelled_at: (state == BookingState::Cancelled).then_some(slot.ends_at),
                ..BookingChanges::default()
            };
            db::bookings::update_bookings(transaction, gym_id, &[booking.id], &changes).await?;
        }
    }
    publish_schedule_change(transaction, gym_id, &slot);
    db::slots::recount_bookings(transaction, gym_id, &[slot_id]).await
}
