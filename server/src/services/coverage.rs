//! Saving changes to the days on which a member may attend.

use super::booking_release::release_uncovered_bookings;
use super::member_summary::refresh_member_summary;
use super::punches::flags::resolve_covered_flags;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::db::membership_changes::EventCause;
use crate::domain::gyms::Gym;
use crate::domain::membership_changes::CoverageChange;
use crate::error::AppResult;

/// Brings what depends on the coverage of the locked `member` up to date. Every freeze, unfreeze,
/// cancellation, plan change, deletion and restoration ends here.
pub async fn refresh_coverage(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
) -> AppResult<()> {
    resolve_covered_flags(transaction, gym, member.id).await?;
    refresh_member_summary(transaction, gym, member).await?;
    release_uncovered_bookings(transaction, gym, member).await
}

/// Stores `changes`, each of one locked member, with their events.
pub async fn save_coverage_changes(
    transaction: &Transaction,
    gym: &Gym,
    changes: &[CoverageChange],
    cause: EventCause<'_>,
) -> AppResult<()> {
    let now = transaction.now;
    let (mut memberships, mut events) = (Vec::new(), Vec::new());
    for change in changes {
        memberships.extend(change.iter_changed_memberships());
        for event in &change.events {
            events.push((change.get_membership(event.membership_id)?.member_id, event));
        }
        for freeze in change.iter_removed_freezes() {
            db::membership_changes::delete_freeze(transaction, gym.id, freeze.id).await?;
        }
        for freeze in change.iter_changed_freezes() {
            db::membership_changes::upsert_freeze(transaction, gym.id, freeze, cause.user_id, now)
                .await?;
        }
    }
    db::membership_changes::update_memberships(transaction, gym, &memberships).await?;
    db::membership_changes::insert_events(transaction, gym.id, &events, cause, now).await
}
