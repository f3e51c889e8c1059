//! Cancelling a membership with a credit.

use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::{ChangeTarget, SideEffects};
use crate::db;
use crate::db::adjustments::Adjustment;
use crate::domain::access::AccessScope;
use crate::domain::audit::AuditAction;
use crate::domain::ids::{AdjustmentId, MembershipId};
use crate::domain::ledger::AdjustmentKind;
use crate::domain::membership_changes::{
    Cancellation, CoverageChange, Credit, MembershipEventKind, calculate_credit,
};
use crate::domain::memberships::Membership;
use crate::domain::money::{Money, NonNegativeAmount};
use crate::domain::text::Note;
use crate::error::AppResult;
use crate::services::coverage::refresh_coverage;
use crate::services::state::AppState;
use crate::services::transaction::Transaction;

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MembershipCancellationRequest {
    pub reason: Note,
    /// Defaults to `credit.defaultAmount` of the preview. Only an admin may exceed that.
    pub credit_amount: Option<NonNegativeAmount>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancellationPreviewRequest {
    pub credit_amount: Option<NonNegativeAmount>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CancellationPreview {
    pub credit: Credit,
    pub credit_amount: Money,
    pub previous_balance: Money,
    /// The balance after the credit.
    pub balance: Money,
    #[serde(flatten)]
    pub side_effects: SideEffects,
}

/// A cancellation that is computed and not saved.
pub(super) struct CancellationDraft {
    pub change: CoverageChange,
    pub credit: Credit,
    pub credit_amount: Money,
}

impl CancellationDraft {
    pub fn calculate(
        target: &ChangeTarget<'_>,
        kind: MembershipEventKind,
        requested_credit: Option<NonNegativeAmount>,
        replacement_end_date: Option<Date>,
    ) -> AppResult<Self> {
        let mut change = target.start_change();
        let membership = change.get_uncancelled_membership(target.membership.id)?;
        let history = &target.ledger.history;
        let credit = calculate_credit(
            membership,
            &history.freezes,
            !target.attendance_dates.is_empty(),
            target.timeline.sum_write_offs(history, membership.id),
            target.today,
        );
        let requested_amount = requested_credit.map(NonNegativeAmount::get);
        let credit_amount = credit.resolve_amount(requested_amount, target.scope.is_admin())?;
        let cancellation = Cancellation {
            kind,
            time: target.now,
            credit_amount,
        };
        change.cancel(target.membership.id, cancellation, replacement_end_date)?;
        Ok(Self {
            change,
            credit,
            credit_amount,
        })
    }

    pub fn build_preview(&self, target: &ChangeTarget<'_>) -> CancellationPreview {
        let previous_balance = target.ledger.calculate_balance();
        CancellationPreview {
            credit: self.credit,
            credit_amount: self.credit_amount,
            previous_balance,
            balance: previous_balance - self.credit_amount,
            side_effects: target.list_side_effects(&self.change),
        }
    }

    pub async fn save(
        &self,
        transaction: &Transaction,
        target: &ChangeTarget<'_>,
        action: AuditAction,
        reason: &str,
    ) -> AppResult<()> {
        if self.credit_amount.is_positive() {
            let adjustment = Adjustment {
                gym_id: target.scope.gym.id,
                id: AdjustmentId::generate(),
                member_id: target.member.id,
                branch_id: target.member.branch_id,
                membership_id: Some(target.membership.id),
                kind: AdjustmentKind::CancellationCredit,
                amount: -self.credit_amount,
                reason: reason.to_owned(),
                local_date: target.today,
                created_by: target.scope.user_id,
                created_at: target.now,
            };
            db::adjustments::insert_adjustment(transaction, &adjustment).await?;
        }
        let amount = Some(self.credit_amount);
        let saved = target.save(transaction, &self.change, action, amount, Some(reason));
        saved.await
    }
}

pub async fn preview_cancellation(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &CancellationPreviewRequest,
) -> AppResult<CancellationPreview> {
    let target = ChangeTarget::read(state, scope, membership_id).await?;
    let kind = MembershipEventKind::Cancelled;
    let draft = CancellationDraft::calculate(&target, kind, request.credit_amount, None)?;
    Ok(draft.build_preview(&target))
}

pub async fn cancel_membership(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &MembershipCancellationRequest,
) -> AppResult<Membership> {
    state
        .run_transaction(async |transaction| {
            let target = ChangeTarget::lock(transaction, scope, membership_id).await?;
            if target.membership.is_cancelled() && is_retry(transaction, &target, request).await? {
                return Ok(target.membership);
            }
            let kind = MembershipEventKind::Cancelled;
            let draft = CancellationDraft::calculate(&target, kind, request.credit_amount, None)?;
            let (action, reason) = (AuditAction::MembershipCancelled, request.reason.as_str());
            draft.save(transaction, &target, action, reason).await?;
            refresh_coverage(transaction, &scope.gym, &target.member).await?;
            draft.change.get_membership(membership_id).cloned()
        })
        .await
}

/// A membership is cancelled once, so the stored event serves as the idempotency key.
async fn is_retry(
    transaction: &Transaction,
    target: &ChangeTarget<'_>,
    request: &MembershipCancellationRequest,
) -> AppResult<bool> {
    let gym_id = target.scope.gym.id;
    let events = db::membership_changes::list_events(transaction, gym_id, target.member.id).await?;
    let requested_amount = request.credit_amount.map(NonNegativeAmount::get);
    Ok(events.iter().any(|event| {
        (event.membership_id, event.kind) == (target.membership.id, MembershipEventKind::Cancelled)
            && event.reason.as_deref() == Some(request.reason.as_str())
            && (requested_amount.is_none() || requested_amount == event.credit_amount)
    }))
}
