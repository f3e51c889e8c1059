//! Freeing seats and giving them to the waitlist.

use super::notifications::notify_members;
use super::transaction::Transaction;
use crate::db;
use crate::db::bookings::BookingChanges;
use crate::domain::bookings::{BookingRecord, BookingState};
use crate::domain::gyms::Gym;
use crate::domain::ids::{GymId, MemberId, SlotId};
use crate::domain::live_events::Change;
use crate::domain::notifications::NotificationContent;
use crate::domain::slots::SlotRecord;
use crate::error::AppResult;

/// Locks `member_ids` and the members who wait for `slot_ids`, then the slots, so that a promotion
/// keeps to the lock order. Only a member who joins a waitlist meanwhile is locked out of order.
pub async fn lock_slots_with_waitlists(
    transaction: &Transaction,
    gym_id: GymId,
    slot_ids: &[SlotId],
    member_ids: &[MemberId],
) -> AppResult<Vec<SlotRecord>> {
    let entries = db::bookings::list_waitlist_entries(transaction, gym_id, slot_ids).await?;
    let mut all_member_ids: Vec<_> = entries.iter().map(|entry| entry.member_id).collect();
    all_member_ids.extend(member_ids);
    db::members::lock_members(transaction, gym_id, &all_member_ids).await?;
    db::slots::lock_slots(transaction, gym_id, slot_ids).await
}

/// Cancels a seat or a waitlist entry of the locked `slot`, and passes a freed seat on.
pub async fn withdraw_booking(
    transaction: &Transaction,
    gym: &Gym,
    slot: &SlotRecord,
    booking: &BookingRecord,
    is_late: bool,
) -> AppResult<()> {
    let changes = BookingChanges::build_cancellation(transaction.now, is_late);
    db::bookings::update_bookings(transaction, gym.id, &[booking.id], &changes).await?;
    if booking.uses_capacity() {
        db::slots::decrement_booked_count(transaction, gym.id, slot.id).await?;
        let changed = SlotRecord {
            booked_count: slot.booked_count - 1,
            ..slot.clone()
        };
        offer_free_capacity(transaction, gym, slot, &changed).await?;
    } else {
        db::slots::recount_bookings(transaction, gym.id, &[slot.id]).await?;
    }
    publish_schedule_change(transaction, gym.id, slot);
    Ok(())
}

/// Passes the free seats of a locked slot, which changed from `previous`, on to its waitlist.
/// After the cut-off nobody is promoted, and the waitlist is told when the slot stops being full.
pub async fn offer_free_capacity(
    transaction: &Transaction,
    gym: &Gym,
    previous: &SlotRecord,
    slot: &SlotRecord,
) -> AppResult<()> {
    let now = transaction.now;
    if slot.booked_count == slot.capacity || slot.waitlist_count == 0 {
        return Ok(());
    }
    if now <= slot.calculate_cutoff(gym) {
        promote_waitlist(transaction, gym, slot).await?;
    } else if now < slot.starts_at && previous.booked_count == previous.capacity {
        announce_free_capacity(transaction, gym, slot).await?;
    }
    Ok(())
}

/// Notifies each waiting member who may book `slot`.
async fn announce_free_capacity(
    transaction: &Transaction,
    gym: &Gym,
    slot: &SlotRecord,
) -> AppResult<()> {
    let mut member_ids = Vec::new();
    for entry in db::bookings::list_waitlist_entries(transaction, gym.id, &[slot.id]).await? {
        if is_eligible(transaction, gym, slot, entry.member_id).await? {
            member_ids.push(entry.member_id);
        }
    }
    let content = NotificationContent::SeatOpened {
        slot: slot.to_details(),
    };
    notify_members(transaction, gym, &member_ids, content).await
}

/// Gives the free seats of `slot` to the first waiting members who may book it. A member who may
/// not keeps their position.
async fn promote_waitlist(
    transaction: &Transaction,
    gym: &Gym,
    slot: &SlotRecord,
) -> AppResult<()> {
    let now = transaction.now;
    let mut free_count = slot.capacity - slot.booked_count;
    let mut promoted_member_ids = Vec::new();
    for entry in db::bookings::list_waitlist_entries(transaction, gym.id, &[slot.id]).await? {
        if !is_eligible(transaction, gym, slot, entry.member_id).await? {
            continue;
        }
        if !db::slots::increment_booked_count(transaction, gym.id, slot.id, now).await? {
            break;
        }
        let changes = BookingChanges {
            state: Some(BookingState::Booked),
            booked_at: Some(now),
            ..BookingChanges::default()
        };
        db::bookings::update_bookings(transaction, gym.id, &[entry.id], &changes).await?;
        promoted_member_ids.push(entry.member_id);
        free_count -= 1;
        if free_count == 0 {
            break;
        }
    }
    db::slots::recount_bookings(transaction, gym.id, &[slot.id]).await?;
    let content = NotificationContent::WaitlistPromoted {
        slot: slot.to_details(),
    };
    notify_members(transaction, gym, &promoted_member_ids, content).await
}

pub fn publish_schedule_change(transaction: &Transaction, gym_id: GymId, slot: &SlotRecord) {
    let branch_id = slot.branch_id;
    transaction.publish(gym_id, Change::Schedule { branch_id });
}

async fn is_eligible(
    transaction: &Transaction,
    gym: &Gym,
    slot: &SlotRecord,
    member_id: MemberId,
) -> AppResult<bool> {
    let (today, now) = (gym.to_local_date(transaction.now), transaction.now);
    let member = db::members::lock_gym_member(transaction, gym.id, member_id).await?;
    let bookings =
        db::bookings::load_member_bookings(transaction, gym.id, member_id, today, now).await?;
    Ok(member.deleted_at.is_none() && bookings.check_eligibility(slot).is_ok())
}
