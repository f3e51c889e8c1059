//! Ending a closure early, or withdrawing one that has not begun.

use super::extension::remove_extensions;
use crate::db;
use crate::db::closures::Closure;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::batches::BatchRecord;
use crate::domain::gyms::Gym;
use crate::domain::ids::{ClosureId, MemberId};
use crate::domain::live_events::Change;
use crate::domain::notifications::NotificationContent;
use crate::error::{AppError, AppResult, ErrorCode};
use crate::services::notifications::notify_members;
use crate::services::slot_generation::{begin_schedule_change, generate_slots};
use crate::services::slots::require_no_clash;
use crate::services::state::AppState;
use crate::services::transaction::Transaction;

/// Opens the branch from today on. Reopening twice changes nothing.
pub async fn reopen_closure(
    state: &AppState,
    scope: &AccessScope,
    closure_id: ClosureId,
) -> AppResult<Closure> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            let batches = begin_schedule_change(transaction, gym).await?;
            let closure = db::closures::find_closure(transaction, scope, closure_id).await?;
            if closure.reopened_at.is_none() {
                save_reopening(transaction, scope, &closure, &batches).await?;
            }
            Ok(closure)
        })
        .await
}

async fn save_reopening(
    transaction: &Transaction,
    scope: &AccessScope,
    closure: &Closure,
    batches: &[BatchRecord],
) -> AppResult<()> {
    let (gym, branch_id, now) = (&scope.gym, closure.branch_id, transaction.now);
    let today = gym.to_local_date(now);
    if closure.end_date < today {
        let message = format!("closure {} ended on {}", closure.id, closure.end_date);
        return Err(AppError::refused(ErrorCode::ClosureEnded, message));
    }
    db::closures::mark_closure_reopened(transaction, gym.id, closure.id, now).await?;
    // Members are locked before slots.
    remove_extensions(transaction, scope, closure).await?;
    let member_ids = replace_slots(transaction, gym, closure, batches).await?;

    let branch = db::branches::find_branch(transaction, gym.id, branch_id).await?;
    let content = NotificationContent::BranchReopened {
        branch_name: &branch.name,
        start_date: closure.start_date.max(today),
        end_date: closure.end_date,
    };
    notify_members(transaction, gym, &member_ids, content).await?;
    transaction.publish(gym.id, Change::Schedule { branch_id });
    let details = AuditDetails {
        subject: Some(&branch.name),
        reason: Some(&closure.reason),
        ..AuditDetails::default()
    };
    transaction
        .record_audit(scope, AuditAction::BranchReopened, details)
        .await
}

/// Generates a new slot for each upcoming one that `closure` cancelled, which stays cancelled.
/// Returns the members whose bookings the closure cancelled with them.
async fn replace_slots(
    transaction: &Transaction,
    gym: &Gym,
    closure: &Closure,
    batches: &[BatchRecord],
) -> AppResult<Vec<MemberId>> {
    let (branch_id, now) = (closure.branch_id, transaction.now);
    let replaced_ids = db::closures::mark_slots_replaced(transaction, gym.id, closure, now).await?;
    for batch in batches.iter().filter(|batch| batch.branch_id == branch_id) {
        generate_slots(transaction, gym, batch, gym.to_local_date(now)).await?;
    }
    let dates = (closure.start_date, closure.end_date);
    let slot_ids =
        db::slots::list_upcoming_branch_slot_ids(transaction, gym.id, branch_id, dates, now)
            .await?;
    // A trainer may have become a substitute elsewhere on a closed day.
    require_no_clash(transaction, gym.id, &slot_ids).await?;
    db::closures::list_members_of_cancelled_bookings(transaction, gym.id, closure, &replaced_ids)
        .await
}
