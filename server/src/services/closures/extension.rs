//! Extending the memberships of a closed branch, and taking that back, a batch of members at a time.

use std::collections::{BTreeMap, HashMap, HashSet};

use jiff::civil::Date;

use crate::db;
use crate::db::closures::Closure;
use crate::db::membership_changes::EventCause;
use crate::db::memberships::load_histories;
use crate::domain::access::AccessScope;
use crate::domain::gyms::Gym;
use crate::domain::ids::MemberId;
use crate::domain::membership_changes::{CoverageChange, DayRange};
use crate::error::AppResult;
use crate::services::booking_release::release_uncovered_bookings;
use crate::services::coverage::save_coverage_changes;
use crate::services::member_summary::refresh_member_summaries;
use crate::services::state::AppState;
use crate::services::transaction::Transaction;

/// The members whose histories are in memory at once. A batch takes a fixed number of statements.
const BATCH_SIZE: usize = 500;

/// Extends the memberships that came to cover a running closure after it was saved, by a sale or a
/// moved date.
pub async fn extend_for_running_closures(state: &AppState, gym: &Gym) -> AppResult<()> {
    state
        .run_transaction(async |transaction| {
            let today = gym.to_local_date(transaction.now);
            for closure in db::closures::lock_extending_closures(transaction, gym.id, today).await?
            {
                extend_memberships(transaction, gym, &closure).await?;
            }
            Ok(())
        })
        .await
}

/// Extends each membership that `closure` has not extended yet. That only adds covered days, so it
/// releases no booking.
pub async fn extend_memberships(
    transaction: &Transaction,
    gym: &Gym,
    closure: &Closure,
) -> AppResult<()> {
    let (branch_id, closure_id) = (closure.branch_id, Some(closure.id));
    let dates = (closure.start_date, closure.end_date);
    let member_ids =
        db::closures::list_covered_member_ids(transaction, gym.id, branch_id, dates, closure_id)
            .await?;
    db::members::lock_members(transaction, gym.id, &member_ids).await?;
    let extensions = db::closures::list_extensions(transaction, gym.id, closure.id).await?;
    let extended_ids: HashSet<_> = extensions.iter().map(|row| row.membership_id).collect();
    let cause = EventCause {
        user_id: closure.created_by,
        reason: Some(&closure.reason),
        closure_id,
    };
    let closed_days = DayRange::new(closure.start_date, closure.end_date);
    let extend = |_: MemberId, change: &mut CoverageChange| {
        change.extend_for_closure(closed_days, &extended_ids)
    };
    for batch in member_ids.chunks(BATCH_SIZE) {
        change_coverage(transaction, gym, batch, cause, extend).await?;
    }
    Ok(())
}

/// Takes back the days that `closure` gave for today and later.
pub async fn remove_extensions(
    transaction: &Transaction,
    scope: &AccessScope,
    closure: &Closure,
) -> AppResult<()> {
    let gym = &scope.gym;
    let mut extensions_by_member: BTreeMap<MemberId, Vec<_>> = BTreeMap::new();
    for extension in db::closures::list_extensions(transaction, gym.id, closure.id).await? {
        let extensions = extensions_by_member.entry(extension.member_id).or_default();
        extensions.push(extension);
    }
    let member_ids: Vec<MemberId> = extensions_by_member.keys().copied().collect();
    db::members::lock_members(transaction, gym.id, &member_ids).await?;
    let cause = EventCause {
        user_id: scope.user_id,
        reason: None,
        closure_id: Some(closure.id),
    };
    let shorten = |member_id: MemberId, change: &mut CoverageChange| {
        let mut extensions = extensions_by_member.get(&member_id).into_iter().flatten();
        extensions.try_for_each(|extension| {
            let days = DayRange::new(extension.first_date, extension.last_date);
            change.remove_extension(extension.membership_id, days)
        })
    };
    for batch in member_ids.chunks(BATCH_SIZE) {
        let changes = change_coverage(transaction, gym, batch, cause, shorten).await?;
        release_bookings_after_end_dates(transaction, gym, &changes).await?;
    }
    Ok(())
}

/// Applies `apply` to the history of each of the locked `member_ids`, and saves the results.
async fn change_coverage(
    transaction: &Transaction,
    gym: &Gym,
    member_ids: &[MemberId],
    cause: EventCause<'_>,
    apply: impl Fn(MemberId, &mut CoverageChange) -> AppResult<()>,
) -> AppResult<Vec<CoverageChange>> {
    let today = gym.to_local_date(transaction.now);
    let mut changes = Vec::new();
    for (member_id, history) in load_histories(transaction, gym.id, member_ids).await? {
        let mut change = CoverageChange::new(&history, today);
        apply(member_id, &mut change)?;
        changes.push(change);
    }
    save_coverage_changes(transaction, gym, &changes, cause).await?;
    refresh_member_summaries(transaction, gym, member_ids).await?;
    Ok(changes)
}

/// Only a booking later than a shortened membership's end date can have lost its coverage.
async fn release_bookings_after_end_dates(
    transaction: &Transaction,
    gym: &Gym,
    changes: &[CoverageChange],
) -> AppResult<()> {
    let end_dates: HashMap<MemberId, Date> = changes
        .iter()
        .filter_map(|change| (change.iter_changed_memberships()).min_by_key(|row| row.end_date))
        .map(|membership| (membership.member_id, membership.end_date))
        .collect();
    let member_ids = db::closures::list_members_booked_after(transaction, gym.id, &end_dates);
    let member_ids = member_ids.await?;
    for member in db::members::list_members_by_ids(transaction, gym.id, &member_ids).await? {
        release_uncovered_bookings(transaction, gym, &member).await?;
    }
    Ok(())
}
