//! Charges and credits that are not a sale or a payment.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::member_summary::refresh_member_summary;
use super::state::AppState;
use crate::db;
use crate::db::adjustments::Adjustment;
use crate::db::members::Member;
use crate::domain::access::{AccessScope, Role};
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::{AdjustmentId, MemberId};
use crate::domain::ledger::AdjustmentKind;
use crate::domain::money::Money;
use crate::domain::text::Note;
use crate::domain::time::InputDate;
use crate::error::{AppError, AppResult};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AdjustmentRequest {
    pub id: AdjustmentId,
    pub member_id: MemberId,
    /// Any but `cancellation_credit`, which only a cancellation creates.
    pub kind: AdjustmentKind,
    /// Positive for a charge. Negative for a credit, which needs an admin.
    pub amount: Money,
    pub reason: Note,
    /// The day that a charge is due, today or earlier. Defaults to today.
    pub date: Option<InputDate>,
}

pub async fn add_adjustment(
    state: &AppState,
    scope: &AccessScope,
    request: &AdjustmentRequest,
) -> AppResult<Adjustment> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, request.id.0, "adjustment", request);
            if claim.await?.is_some() {
                return db::adjustments::find_adjustment(transaction, gym.id, request.id).await;
            }
            let member = db::members::lock_member(transaction, scope, request.member_id).await?;
            validate_amount(scope, &member, request)?;
            let today = gym.to_local_date(transaction.now);
            let local_date = request.date.map_or(today, InputDate::get);
            if local_date > today {
                return Err(AppError::invalid_field("date", "must not be in the future"));
            }
            let adjustment = Adjustment {
                gym_id: gym.id,
                id: request.id,
                member_id: member.id,
                branch_id: member.branch_id,
                membership_id: None,
                kind: request.kind,
                amount: request.amount,
                reason: request.reason.to_string(),
                local_date,
                created_by: scope.user_id,
                created_at: transaction.now,
            };
            db::adjustments::insert_adjustment(transaction, &adjustment).await?;
            let details = AuditDetails {
                member_id: Some(member.id),
                subject: None,
                amount: Some(adjustment.amount),
                reason: Some(&adjustment.reason),
            };
            let action = AuditAction::AdjustmentAdded;
            transaction.record_audit(scope, action, details).await?;
            refresh_member_summary(transaction, gym, &member).await?;
            Ok(adjustment)
        })
        .await
}

fn validate_amount(
    scope: &AccessScope,
    member: &Member,
    request: &AdjustmentRequest,
) -> AppResult<()> {
    let (amount, balance) = (request.amount, member.summary.balance);
    if amount < Money::ZERO {
        scope.require_role(&[Role::Admin])?;
    }
    let requirement = match request.kind {
        AdjustmentKind::CancellationCredit => {
            let message = "must not be cancellation_credit";
            return Err(AppError::invalid_field("kind", message));
        }
        _ if amount == Money::ZERO => "other than 0".to_owned(),
        AdjustmentKind::JoiningFee if !amount.is_positive() => "above 0".to_owned(),
        AdjustmentKind::WriteOff if amount.is_positive() || -amount > balance => {
            format!("below 0 and within the balance {balance}")
        }
        _ => return Ok(()),
    };
    let message = format!("must be {requirement}, got {amount}");
    Err(AppError::invalid_field("amount", message))
}
