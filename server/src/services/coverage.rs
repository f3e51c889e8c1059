//! Saving changes to the days on which a member may attend.

use jiff::civil::Date;

use super::booking_release::release_uncovered_bookings;
use super::member_summary::refresh_member_summary;
use super::punches::flags::resolve_covered_flags;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::domain::access::AccessScope;
use crate::domain::gyms::Gym;
use crate::domain::membership_changes::{CoverageChange, DayRange, MembershipEventKind};
use crate::domain::memberships::MembershipHistory;
use crate::error::AppResult;

/// Brings what depends on the coverage of the locked `member` up to date. Every freeze, unfreeze,
/// cancellation, plan change, closure, deletion and restoration ends here.
pub async fn refresh_coverage(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
) -> AppResult<()> {
    resolve_covered_flags(transaction, gym, member.id).await?;
    refresh_member_summary(transaction, gym, member).await?;
    release_uncovered_bookings(transaction, gym, member).await
}

/// Stores how `change` differs from `previous`, with its events. Call `refresh_coverage` after.
pub async fn save_coverage_change(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    previous: &MembershipHistory,
    change: &CoverageChange,
    reason: Option<&str>,
) -> AppResult<()> {
    let (gym_id, now) = (scope.gym.id, transaction.now);
    let history = &change.history;
    for (old, new) in previous.memberships.iter().zip(&history.memberships) {
        if DayRange::from(old) != DayRange::from(new) || old.cancelled_at != new.cancelled_at {
            db::membership_changes::update_membership(transaction, &scope.gym, new).await?;
        }
    }
    for old in &previous.freezes {
        if !history.freezes.iter().any(|new| new.id == old.id) {
            db::membership_changes::delete_freeze(transaction, gym_id, old.id).await?;
        }
    }
    for new in &history.freezes {
        let mut stored = previous.freezes.iter();
        if !stored.any(|old| (old.id, old.end_date) == (new.id, new.end_date)) {
            db::membership_changes::upsert_freeze(transaction, scope, new, now).await?;
        }
    }
    for event in &change.events {
        let is_side_effect = matches!(
            event.kind,
            MembershipEventKind::Rescheduled | MembershipEventKind::FreezeRemoved
        );
        let reason = reason.filter(|_| !is_side_effect);
        db::membership_changes::insert_event(transaction, scope, member.id, event, reason, now)
            .await?;
    }
    Ok(())
}

/// Extends the memberships of the locked `member` by the days that they lose to a closure from
/// `first_date` to `last_date`. Returns whether any was extended. Call it once per closure.
pub async fn extend_memberships_for_closure(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    first_date: Date,
    last_date: Date,
    reason: Option<&str>,
) -> AppResult<bool> {
    let gym = &scope.gym;
    let history = db::memberships::load_history(transaction, gym.id, member.id).await?;
    let mut change = CoverageChange::new(&history, gym.to_local_date(transaction.now));
    change.extend_for_closure(DayRange::new(first_date, last_date))?;
    if change.events.is_empty() {
        return Ok(false);
    }
    save_coverage_change(transaction, scope, member, &history, &change, reason).await?;
    refresh_coverage(transaction, gym, member).await?;
    Ok(true)
}
