//! The stored status and balance of many members at once.

use super::transaction::Transaction;
use crate::db;
use crate::domain::gyms::Gym;
use crate::domain::ids::MemberId;
use crate::domain::live_events::Change;
use crate::domain::member_summary::derive_member_summary;
use crate::error::AppResult;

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
