//! Changing plan: a cancellation and a sale in one transaction.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::ChangeTarget;
use super::cancellation::{CancellationDraft, CancellationPreview};
use crate::db;
use crate::db::plans::Plan;
use crate::domain::access::AccessScope;
use crate::domain::audit::AuditAction;
use crate::domain::ids::{BranchId, MemberId, MembershipId, PlanId};
use crate::domain::ledger::{Ledger, LedgerAdjustment};
use crate::domain::membership_changes::MembershipEventKind;
use crate::domain::money::NonNegativeAmount;
use crate::domain::plans::{PlanType, calculate_end_date};
use crate::domain::time::InputDate;
use crate::error::{AppError, AppResult};
use crate::services::coverage::refresh_coverage;
use crate::services::idempotency::claim_request;
use crate::services::memberships::{
    Quote, Sale, SalePayment, SaleRequest, calculate_quote, find_sale, save_sale,
};
use crate::services::state::AppState;

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanChangeRequest {
    /// The id of the new membership.
    pub id: MembershipId,
    pub plan_id: PlanId,
    /// Where the sale is made. Defaults to the member's branch.
    pub branch_id: Option<BranchId>,
    pub discount: Option<NonNegativeAmount>,
    /// The credit for the old membership, as in a cancellation.
    pub credit_amount: Option<NonNegativeAmount>,
    pub payment: Option<SalePayment>,
}

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanChangePreviewRequest {
    pub plan_id: PlanId,
    pub discount: Option<NonNegativeAmount>,
    pub credit_amount: Option<NonNegativeAmount>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct PlanChangePreview {
    pub cancellation: CancellationPreview,
    /// Its `balance` is the balance after both steps.
    pub quote: Quote,
}

pub async fn preview_plan_change(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &PlanChangePreviewRequest,
) -> AppResult<PlanChangePreview> {
    let target = ChangeTarget::read(state, scope, membership_id).await?;
    let connection = state.get_connection().await?;
    let plan = db::plans::find_plan(&connection, scope.gym.id, request.plan_id).await?;
    let (draft, start_date) = calculate_replacement(&target, &plan, request.credit_amount)?;
    let mut ledger = Ledger {
        history: draft.change.history.clone(),
        ..target.ledger.clone()
    };
    ledger.adjustments.push(LedgerAdjustment {
        member_id: target.member.id,
        membership_id: Some(membership_id),
        amount: -draft.credit_amount,
        local_date: target.today,
    });
    Ok(PlanChangePreview {
        quote: calculate_quote(&plan, &ledger, start_date, request.discount, target.today)?,
        cancellation: draft.build_preview(&target),
    })
}

pub async fn change_plan(
    state: &AppState,
    scope: &AccessScope,
    membership_id: MembershipId,
    request: &PlanChangeRequest,
) -> AppResult<Sale> {
    let (gym, operation) = (&scope.gym, format!("plan change {membership_id}"));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, request.id.0, &operation, request);
            if claim.await?.is_some() {
                let sold = db::memberships::find_membership(transaction, gym.id, request.id);
                let sale = build_sale_request(request, sold.await?.member_id, None);
                return find_sale(transaction, gym.id, &sale).await;
            }
            let target = ChangeTarget::lock(transaction, scope, membership_id).await?;
            let plan = db::plans::find_plan(transaction, gym.id, request.plan_id).await?;
            let (draft, start_date) = calculate_replacement(&target, &plan, request.credit_amount)?;
            let (action, reason) = (
                AuditAction::PlanChanged,
                format!("Changed to {}", plan.name),
            );
            draft.save(transaction, &target, action, &reason).await?;
            let sale = build_sale_request(request, target.member.id, start_date);
            save_sale(transaction, scope, &target.member, &sale).await?;
            // After the sale, so that what the new plan also covers is kept.
            refresh_coverage(transaction, gym, &target.member).await?;
            find_sale(transaction, gym.id, &sale).await
        })
        .await
}

/// Returns the cancellation and the start date of the new membership. One time-based membership
/// takes the position of another in the queue; any other starts as an ordinary sale does.
fn calculate_replacement(
    target: &ChangeTarget<'_>,
    plan: &Plan,
    credit_amount: Option<NonNegativeAmount>,
) -> AppResult<(CancellationDraft, Option<InputDate>)> {
    let unchanged = target.start_change();
    let membership = unchanged.get_unfinished_membership(target.membership.id)?;
    let takes_position = membership.is_time_based() && plan.plan_type != PlanType::Sessions;
    let start_date = takes_position.then(|| membership.start_date.max(target.today));
    let end_date =
        start_date.map(|date| calculate_end_date(plan.plan_type, plan.duration_value, date));
    let kind = MembershipEventKind::PlanChanged;
    let draft = CancellationDraft::calculate(target, kind, credit_amount, end_date)?;
    let start_date = start_date.map(InputDate::try_from).transpose();
    let start_date = start_date.map_err(|message| AppError::invalid_field("startDate", message))?;
    Ok((draft, start_date))
}

fn build_sale_request(
    request: &PlanChangeRequest,
    member_id: MemberId,
    start_date: Option<InputDate>,
) -> SaleRequest {
    SaleRequest {
        id: request.id,
        member_id,
        plan_id: request.plan_id,
        branch_id: request.branch_id,
        start_date,
        discount: request.discount,
        payment: request.payment.clone(),
    }
}
