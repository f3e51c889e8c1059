//! The one writer of a member's stored status and balance.

use futures_util::join;

use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::domain::gyms::Gym;
use crate::domain::ids::{GymId, MemberId};
use crate::domain::ledger::Ledger;
use crate::domain::live_events::Change;
use crate::domain::member_summary::derive_member_summary;
use crate::error::AppResult;

/// Recomputes the summary of `member`, who must be locked, and returns the ledger behind it.
/// Call it after every change to the member's memberships or money.
pub async fn refresh_member_summary(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
) -> AppResult<Ledger> {
    let ledger = db::ledger::load_ledger(transaction, gym.id, member.id).await?;
    save_member_summary(transaction, gym, member, &ledger).await?;
    Ok(ledger)
}

/// Like `refresh_member_summary`, for a caller that holds the member's current `ledger`.
pub async fn save_member_summary(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
    ledger: &Ledger,
) -> AppResult<()> {
    let summary = derive_member_summary(ledger, gym.to_local_date(transaction.now));
    db::members::update_summary(transaction, gym.id, member.id, &summary).await?;
    publish_member_change(transaction, gym.id, member);
    Ok(())
}

/// Recomputes the summaries of the locked `member_ids` with a fixed number of statements.
pub async fn refresh_member_summaries(
    transaction: &Transaction,
    gym: &Gym,
    member_ids: &[MemberId],
) -> AppResult<()> {
    let today = gym.to_local_date(transaction.now);
    let mut ledgers = db::member_summaries::load_ledgers(transaction, gym.id, member_ids).await?;
    let summaries: Vec<_> = member_ids
        .iter()
        .map(|id| derive_member_summary(&ledgers.remove(id).unwrap_or_default(), today))
        .collect();
    db::member_summaries::update_summaries(transaction, gym.id, member_ids, &summaries).await?;
    transaction.publish(gym.id, Change::Members);
    Ok(())
}

/// Recomputes the summaries that the passing of days has outdated, and returns their count.
pub async fn refresh_expired_summaries(state: &AppState, gym: &Gym) -> AppResult<usize> {
    let today = gym.to_local_date(state.clock.now());
    let connection = state.get_connection().await?;
    let member_ids = db::members::list_expired_summaries(&connection, gym.id, today).await?;
    drop(connection);
    // One transaction per member, so that no desk action waits for the whole run.
    for member_id in &member_ids {
        state
            .run_transaction(async |transaction| {
                let (member, ledger) = join!(
                    db::members::lock_gym_member(transaction, gym.id, *member_id),
                    db::ledger::load_ledger(transaction, gym.id, *member_id),
                );
                save_member_summary(transaction, gym, &member?, &ledger?).await
            })
            .await?;
    }
    Ok(member_ids.len())
}

pub fn publish_member_change(transaction: &Transaction, gym_id: GymId, member: &Member) {
    let change = Change::Member {
        branch_id: member.branch_id,
        member_id: member.id,
    };
    transaction.publish(gym_id, change);
}
