//! Deleting, restoring and erasing a member. Repeating any of them changes nothing.

use super::coverage::refresh_coverage;
use super::punches::unmatched::link_member_punches;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::MemberId;
use crate::domain::live_events::Change;
use crate::error::{AppError, AppResult};

pub async fn delete_member(
    state: &AppState,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<Member> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let member = db::members::lock_gym_member(transaction, gym_id, member_id).await?;
            if member.deleted_at.is_some() {
                return Ok(member);
            }
            let now = transaction.now;
            let deleted =
                db::deleted_members::mark_member_deleted(transaction, gym_id, member_id, now);
            finish_change(
                transaction,
                scope,
                &deleted.await?,
                AuditAction::MemberDeleted,
            )
            .await
        })
        .await
}

pub async fn restore_member(
    state: &AppState,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<Member> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let member = db::members::lock_gym_member(transaction, gym_id, member_id).await?;
            if member.deleted_at.is_none() {
                return Ok(member);
            }
            if member.erased_at.is_some() {
                return Err(AppError::not_found("restorable member", member_id));
            }
            let restored = db::deleted_members::mark_member_restored(transaction, gym_id, &member);
            let restored = link_member_punches(transaction, &scope.gym, restored.await?).await?;
            finish_change(transaction, scope, &restored, AuditAction::MemberRestored).await
        })
        .await
}

pub async fn erase_member(
    state: &AppState,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<Member> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let member = db::members::lock_gym_member(transaction, gym_id, member_id).await?;
            if member.deleted_at.is_none() {
                return Err(AppError::not_found("deleted member", member_id));
            }
            if member.erased_at.is_some() {
                return Ok(member);
            }
            db::erasure::erase_member(transaction, gym_id, &member, transaction.now).await?;
            finish_change(transaction, scope, &member, AuditAction::MemberErased).await
        })
        .await
}

async fn finish_change(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    action: AuditAction,
) -> AppResult<Member> {
    let balance = member.summary.balance;
    let details = AuditDetails {
        member_id: Some(member.id),
        amount: balance.is_positive().then_some(balance),
        ..AuditDetails::default()
    };
    transaction.record_audit(scope, action, details).await?;
    refresh_coverage(transaction, &scope.gym, member).await?;
    if let Some(user_id) = member.user_id {
        transaction.publish(scope.gym.id, Change::Access { user_id });
    }
    db::members::find_gym_member(transaction, scope.gym.id, member.id).await
}
