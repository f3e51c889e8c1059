//! Refunding, correcting, confirming and failing a payment.

use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::member_summary::{publish_member_change, refresh_member_summary};
use super::payments::{PaymentRequest, issue_receipt, save_payment};
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::db::payment_changes::{NewRefund, Refund};
use crate::db::payments::Payment;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::{MemberId, PaymentId, RefundId};
use crate::domain::money::{Money, PositiveAmount};
use crate::domain::payments::{PaymentMethod, PaymentStatus};
use crate::domain::text::{Note, ShortText};
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
pub struct RefundRequest {
    pub id: RefundId,
    pub amount: PositiveAmount,
    pub reason: Note,
}

/// The payment as it should have been.
#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentCorrectionRequest {
    /// The id of the new payment.
    pub id: PaymentId,
    /// Defaults to the member of the corrected payment.
    pub member_id: Option<MemberId>,
    pub amount: PositiveAmount,
    pub method: PaymentMethod,
    pub external_ref: Option<ShortText>,
    pub note: Option<Note>,
    pub reason: Note,
}

pub async fn refund_payment(
    state: &AppState,
    scope: &AccessScope,
    payment_id: PaymentId,
    request: &RefundRequest,
) -> AppResult<Refund> {
    let (gym, operation) = (&scope.gym, format!("refund {payment_id}"));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, request.id.0, &operation, request);
            if claim.await?.is_none() {
                let (payment, member) = lock_payment(transaction, scope, payment_id).await?;
                let (amount, reason) = (request.amount.get(), request.reason.as_str());
                let refund = NewRefund {
                    id: request.id,
                    amount,
                    ..build_full_refund(transaction, scope, &payment, reason)
                };
                save_refund(transaction, scope, &payment, &member, &refund).await?;
                let action = AuditAction::PaymentRefunded;
                audit_payment(transaction, scope, action, &payment, amount, Some(reason)).await?;
            }
            let refunds =
                db::payment_changes::list_refunds(transaction, gym.id, payment_id).await?;
            let refund = refunds.into_iter().find(|refund| refund.id == request.id);
            refund.ok_or_else(|| AppError::not_found("refund", request.id))
        })
        .await
}

/// An admin may correct any payment; staff, one that they collected today.
pub fn can_correct_payment(scope: &AccessScope, payment: &Payment, now: Timestamp) -> bool {
    let is_today = scope.gym.to_local_date(payment.paid_at) == scope.gym.to_local_date(now);
    let is_own = payment.collected_by == scope.user_id && scope.manages_branch(payment.branch_id);
    scope.is_admin() || (is_own && is_today)
}

/// Refunds what remains of the payment and records the right one, which it returns.
pub async fn correct_payment(
    state: &AppState,
    scope: &AccessScope,
    payment_id: PaymentId,
    request: &PaymentCorrectionRequest,
) -> AppResult<Payment> {
    let (gym, operation) = (&scope.gym, format!("correction {payment_id}"));
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym.id, request.id.0, &operation, request);
            if claim.await?.is_some() {
                return db::payments::find_gym_payment(transaction, gym.id, request.id).await;
            }
            let (payment, member) = lock_payment(transaction, scope, payment_id).await?;
            if !can_correct_payment(scope, &payment, transaction.now) {
                let message = "staff may correct only a payment that they collected today";
                return Err(AppError::refused(ErrorCode::Forbidden, message));
            }
            let payer = match request.member_id.filter(|id| *id != member.id) {
                // Two opposite corrections may deadlock here; the transaction is then retried.
                Some(payer_id) => db::members::lock_member(transaction, scope, payer_id).await?,
                None => member.clone(),
            };

            let (amount, reason) = (request.amount.get(), request.reason.as_str());
            let refund = NewRefund {
                replacement_payment_id: Some(request.id),
                ..build_full_refund(transaction, scope, &payment, reason)
            };
            save_refund(transaction, scope, &payment, &member, &refund).await?;
            let action = AuditAction::PaymentCorrected;
            audit_payment(transaction, scope, action, &payment, amount, Some(reason)).await?;

            let ledger = db::ledger::load_ledger(transaction, gym.id, payer.id).await?;
            let membership_id = if payer.id == member.id {
                payment.membership_id
            } else {
                ledger.find_oldest_uncleared_membership()
            };
            let replacement = PaymentRequest {
                id: request.id,
                member_id: payer.id,
                branch_id: payment.branch_id,
                amount: request.amount,
                method: request.method,
                paid_at: None,
                note: request.note.clone(),
                external_ref: request.external_ref.clone(),
                is_pending: None,
            };
            save_payment(
                transaction,
                scope,
                &payer,
                ledger,
                membership_id,
                &replacement,
            )
            .await
        })
        .await
}

/// The payment counts on the day of its confirmation, so that a closed day never changes.
pub async fn confirm_payment(
    state: &AppState,
    scope: &AccessScope,
    payment_id: PaymentId,
) -> AppResult<Payment> {
    let gym = &scope.gym;
    state
        .run_transaction(async |transaction| {
            let (payment, member) = lock_payment(transaction, scope, payment_id).await?;
            if PaymentStatus::RECEIVED.contains(&payment.status) {
                return Ok(payment);
            }
            require_pending(&payment)?;
            db::payment_changes::mark_payment_paid(transaction, gym, payment_id, transaction.now)
                .await?;
            let ledger = refresh_member_summary(transaction, gym, &member).await?;
            let collector = db::payment_changes::find_collector_name(transaction, &payment).await?;
            issue_receipt(transaction, gym, &payment, &collector, &ledger).await?;
            let paid = db::payments::find_gym_payment(transaction, gym.id, payment_id).await?;
            let action = AuditAction::PaymentConfirmed;
            audit_payment(transaction, scope, action, &paid, paid.amount, None).await?;
            Ok(paid)
        })
        .await
}

pub async fn fail_payment(
    state: &AppState,
    scope: &AccessScope,
    payment_id: PaymentId,
) -> AppResult<Payment> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let (payment, member) = lock_payment(transaction, scope, payment_id).await?;
            if payment.status == PaymentStatus::Failed {
                return Ok(payment);
            }
            require_pending(&payment)?;
            db::payment_changes::mark_payment_failed(transaction, gym_id, payment_id).await?;
            let action = AuditAction::PaymentFailed;
            audit_payment(transaction, scope, action, &payment, payment.amount, None).await?;
            publish_member_change(transaction, gym_id, &member);
            db::payments::find_gym_payment(transaction, gym_id, payment_id).await
        })
        .await
}

/// Locks the payment's member, deleted or not, and returns the payment as it is under that lock.
async fn lock_payment(
    transaction: &Transaction,
    scope: &AccessScope,
    payment_id: PaymentId,
) -> AppResult<(Payment, Member)> {
    let gym_id = scope.gym.id;
    let unlocked = db::payments::find_gym_payment(transaction, gym_id, payment_id).await?;
    let member = db::members::lock_gym_member(transaction, gym_id, unlocked.member_id).await?;
    if !scope.manages_branch(unlocked.branch_id) && !scope.manages_branch(member.branch_id) {
        return Err(AppError::not_found("payment", payment_id));
    }
    let payment = db::payments::find_gym_payment(transaction, gym_id, payment_id).await?;
    Ok((payment, member))
}

fn require_pending(payment: &Payment) -> AppResult<()> {
    if payment.status == PaymentStatus::Pending {
        return Ok(());
    }
    let message = format!("payment {} is {}", payment.id, payment.status);
    Err(AppError::refused(ErrorCode::PaymentNotPending, message))
}

fn build_full_refund<'a>(
    transaction: &Transaction,
    scope: &AccessScope,
    payment: &Payment,
    reason: &'a str,
) -> NewRefund<'a> {
    NewRefund {
        gym_id: scope.gym.id,
        id: RefundId::generate(),
        payment_id: payment.id,
        branch_id: payment.branch_id,
        amount: payment.amount - payment.refunded_amount,
        reason,
        refunded_by: scope.user_id,
        refunded_at: transaction.now,
        local_date: scope.gym.to_local_date(transaction.now),
        replacement_payment_id: None,
    }
}

async fn save_refund(
    transaction: &Transaction,
    scope: &AccessScope,
    payment: &Payment,
    member: &Member,
    refund: &NewRefund<'_>,
) -> AppResult<()> {
    if payment.status != PaymentStatus::Paid {
        let message = format!("payment {} is {}", payment.id, payment.status);
        return Err(AppError::refused(ErrorCode::PaymentNotRefundable, message));
    }
    let refundable_amount = payment.amount - payment.refunded_amount;
    if refund.amount > refundable_amount {
        let message = format!("amount {} exceeds {refundable_amount}", refund.amount);
        return Err(AppError::refused(ErrorCode::RefundExceedsPayment, message));
    }
    db::payment_changes::insert_refund(transaction, payment, refund).await?;
    refresh_member_summary(transaction, &scope.gym, member).await?;
    Ok(())
}

async fn audit_payment(
    transaction: &Transaction,
    scope: &AccessScope,
    action: AuditAction,
    payment: &Payment,
    amount: Money,
    reason: Option<&str>,
) -> AppResult<()> {
    let details = AuditDetails {
        member_id: Some(payment.member_id),
        subject: payment.receipt_no.as_deref(),
        amount: Some(amount),
        reason,
    };
    transaction.record_audit(scope, action, details).await
}
