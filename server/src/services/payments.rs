//! Recording a payment and issuing its receipt.

use futures_util::join;
use jiff::Timestamp;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::member_summary::save_member_summary;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::db::payments::{NewPayment, Payment};
use crate::db::receipts::NewReceipt;
use crate::domain::access::AccessScope;
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, MemberId, MembershipId, PaymentId};
use crate::domain::ledger::Ledger;
use crate::domain::money::PositiveAmount;
use crate::domain::payments::{PaymentMethod, PaymentStatus};
use crate::domain::text::{Note, ShortText};
use crate::domain::time::resolve_client_time;
use crate::error::{AppError, AppResult};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentRequest {
    pub id: PaymentId,
    pub member_id: MemberId,
    pub branch_id: BranchId,
    pub amount: PositiveAmount,
    pub method: PaymentMethod,
    /// At most 30 days old. Absent or in the future means now.
    pub paid_at: Option<Timestamp>,
    pub note: Option<Note>,
    pub external_ref: Option<ShortText>,
    /// Saves a bank or online payment that has not arrived yet.
    pub is_pending: Option<bool>,
}

pub async fn record_payment(
    state: &AppState,
    scope: &AccessScope,
    request: &PaymentRequest,
) -> AppResult<Payment> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let (claim, member, ledger) = join!(
                claim_request(transaction, gym_id, request.id.0, "payment", request),
                db::members::lock_member(transaction, scope, request.member_id),
                db::ledger::load_ledger(transaction, gym_id, request.member_id),
            );
            if claim?.is_some() {
                return db::payments::find_gym_payment(transaction, gym_id, request.id).await;
            }
            let (member, ledger) = (member?, ledger?);
            let membership_id = ledger.find_oldest_uncleared_membership();
            save_payment(transaction, scope, &member, ledger, membership_id, request).await
        })
        .await
}

/// Inserts the payment of the locked `member`, refreshes their summary and issues the receipt.
/// `ledger` is the member's, before the payment.
pub async fn save_payment(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    mut ledger: Ledger,
    membership_id: Option<MembershipId>,
    request: &PaymentRequest,
) -> AppResult<Payment> {
    scope.require_branch(request.branch_id)?;
    let gym = &scope.gym;
    let paid_at = resolve_client_time("paidAt", request.paid_at, transaction.now)?;
    let new_payment = NewPayment {
        gym_id: gym.id,
        id: request.id,
        member_id: member.id,
        branch_id: request.branch_id,
        membership_id,
        amount: request.amount.get(),
        tax_rate: gym.tax_rate,
        method: request.method,
        status: select_initial_status(request)?,
        external_ref: request.external_ref.as_ref().map(ShortText::as_str),
        note: request.note.as_ref().map(Note::as_str),
        collected_by: scope.user_id,
        paid_at,
        local_date: gym.to_local_date(paid_at),
        created_at: transaction.now,
    };
    let is_paid = new_payment.status == PaymentStatus::Paid;
    if is_paid {
        ledger.net_paid += new_payment.amount;
    }
    let (insertion, payment, summary_update) = join!(
        db::payments::insert_payment(transaction, &new_payment),
        db::payments::find_gym_payment(transaction, gym.id, request.id),
        save_member_summary(transaction, gym, member, &ledger),
    );
    insertion?;
    let mut payment = payment?;
    summary_update?;
    if is_paid {
        let receipt_no = issue_receipt(transaction, gym, &payment, &scope.user_name, &ledger);
        payment.receipt_no = Some(receipt_no.await?);
    }
    Ok(payment)
}

/// Stores the receipt of `payment` and returns its number. `ledger` already includes the payment.
///
/// Call it last: the counter row serializes every payment of the gym until commit.
pub async fn issue_receipt(
    transaction: &Transaction,
    gym: &Gym,
    payment: &Payment,
    collector_name: &str,
    ledger: &Ledger,
) -> AppResult<String> {
    let membership = payment
        .membership_id
        .and_then(|id| ledger.history.find_membership(id));
    let receipt = NewReceipt {
        gym_id: gym.id,
        payment_id: payment.id,
        gym_name: &gym.name,
        gym_address: gym.address.as_deref(),
        gym_tax_id: gym.tax_id.as_deref(),
        member_name: &payment.member_name,
        collector_name,
        plan_name: membership.map(|membership| membership.plan_name.as_str()),
        start_date: membership.map(|membership| membership.start_date),
        end_date: membership.map(|membership| membership.end_date),
        balance: ledger.calculate_balance(),
    };
    db::receipts::insert_receipt(
        transaction,
        &receipt,
        payment.branch_id,
        &gym.receipt_prefix,
    )
    .await
}

fn select_initial_status(request: &PaymentRequest) -> AppResult<PaymentStatus> {
    match request.is_pending {
        Some(true) if request.method.can_be_pending() => Ok(PaymentStatus::Pending),
        Some(true) => Err(AppError::invalid_field(
            "isPending",
            format!("needs method bank or online, got {}", request.method),
        )),
        Some(false) | None => Ok(PaymentStatus::Paid),
    }
}
