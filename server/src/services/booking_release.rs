//! Takes back the bookings that a member's plans no longer cover.

use super::notifications::notify_members;
use super::transaction::Transaction;
use super::waitlist::{lock_slots_with_waitlists, withdraw_booking};
use crate::db;
use crate::db::members::Member;
use crate::domain::gyms::Gym;
use crate::domain::memberships::MembershipHistory;
use crate::domain::notifications::NotificationContent;
use crate::error::AppResult;

/// Cancels, with no no-show, each upcoming booking and waitlist entry of the locked `member` that
/// no membership covers. A deleted member is covered by none.
pub async fn release_uncovered_bookings(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
) -> AppResult<()> {
    let (today, now) = (gym.to_local_date(transaction.now), transaction.now);
    let mut bookings =
        db::bookings::load_member_bookings(transaction, gym.id, member.id, today, now).await?;
    if member.deleted_at.is_some() {
        bookings.history = MembershipHistory::default();
    }
    let uncovered = bookings.list_uncovered();
    if uncovered.is_empty() {
        return Ok(());
    }
    let slot_ids: Vec<_> = uncovered.iter().map(|booking| booking.slot_id).collect();
    let slots = lock_slots_with_waitlists(transaction, gym.id, &slot_ids, &[]).await?;
    // Cancelling a slot cancels its bookings without the member's lock.
    for slot in slots.iter().filter(|slot| slot.cancelled_at.is_none()) {
        for booking in uncovered.iter().filter(|other| other.slot_id == slot.id) {
            withdraw_booking(transaction, gym, slot, booking, false).await?;
            let content = NotificationContent::BookingReleased {
                slot: slot.to_details(),
            };
            notify_members(transaction, gym, &[member.id], content).await?;
        }
    }
    Ok(())
}
