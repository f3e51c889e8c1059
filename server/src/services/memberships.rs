//! Quoting and selling a plan.

use diesel_async::AsyncPgConnection;
use futures_util::try_join;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::{claim_nested_id, claim_request};
use super::member_summary::refresh_member_summary;
use super::payments::{PaymentRequest, save_payment};
use super::punches::flags::resolve_covered_flags;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::members::Member;
use crate::db::memberships::NewMembership;
use crate::db::payments::Payment;
use crate::db::plans::Plan;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::{BranchId, GymId, MemberId, MembershipId, PaymentId, PlanId};
use crate::domain::ledger::Ledger;
use crate::domain::memberships::Membership;
use crate::domain::money::{Money, NonNegativeAmount, PositiveAmount};
use crate::domain::payments::PaymentMethod;
use crate::domain::plans::{PlanType, calculate_end_date};
use crate::domain::text::{Note, ShortText};
use crate::domain::time::InputDate;
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct QuoteRequest {
    pub member_id: MemberId,
    pub plan_id: PlanId,
    /// Defaults to the day after the member's last time-based membership, or today.
    pub start_date: Option<InputDate>,
    pub discount: Option<NonNegativeAmount>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Quote {
    pub start_date: Date,
    pub end_date: Date,
    pub price: Money,
    pub discount: Money,
    /// `price` minus `discount`.
    pub net_price: Money,
    pub previous_balance: Money,
    /// The balance after the sale and before any payment.
    pub balance: Money,
}

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SaleRequest {
    pub id: MembershipId,
    pub member_id: MemberId,
    pub plan_id: PlanId,
    /// Where the sale is made. Defaults to the member's branch.
    pub branch_id: Option<BranchId>,
    pub start_date: Option<InputDate>,
    pub discount: Option<NonNegativeAmount>,
    pub payment: Option<SalePayment>,
}

#[derive(Debug, Clone, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SalePayment {
    pub id: PaymentId,
    /// 0 records no payment.
    pub amount: NonNegativeAmount,
    pub method: PaymentMethod,
    pub note: Option<Note>,
    pub external_ref: Option<ShortText>,
    pub is_pending: Option<bool>,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct Sale {
    #[serde(flatten)]
    pub membership: Membership,
    #[schema(required = true)]
    pub payment: Option<Payment>,
}

pub async fn quote_membership(
    state: &AppState,
    scope: &AccessScope,
    request: &QuoteRequest,
) -> AppResult<Quote> {
    let connection = state.get_connection().await?;
    let member = db::members::find_member(&connection, scope, request.member_id).await?;
    let (plan, ledger) =
        load_plan_and_ledger(&connection, scope.gym.id, request.plan_id, member.id).await?;
    let today = scope.gym.to_local_date(state.clock.now());
    calculate_quote(&plan, &ledger, request.start_date, request.discount, today)
}

pub async fn sell_membership(
    state: &AppState,
    scope: &AccessScope,
    request: &SaleRequest,
) -> AppResult<Sale> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym_id, request.id.0, "sale", request).await?;
            if claim.is_none() {
                let member =
                    db::members::lock_member(transaction, scope, request.member_id).await?;
                save_sale(transaction, scope, &member, request).await?;
            }
            find_sale(transaction, gym_id, request).await
        })
        .await
}

/// Inserts the membership of the locked `member` with its payment, and refreshes their summary.
pub async fn save_sale(
    transaction: &Transaction,
    scope: &AccessScope,
    member: &Member,
    request: &SaleRequest,
) -> AppResult<()> {
    let gym = &scope.gym;
    let branch_id = request.branch_id.unwrap_or(member.branch_id);
    scope.require_branch(branch_id)?;
    let today = gym.to_local_date(transaction.now);
    let (plan, ledger) =
        load_plan_and_ledger(transaction, gym.id, request.plan_id, member.id).await?;
    let quote = calculate_quote(&plan, &ledger, request.start_date, request.discount, today)?;

    let membership = NewMembership {
        gym_id: gym.id,
        id: request.id,
        member_id: member.id,
        branch_id,
        plan_id: plan.id,
        plan_name: &plan.name,
        plan_type: plan.plan_type,
        duration_value: plan.duration_value,
        max_bookings_per_week: plan.max_bookings_per_week,
        start_date: quote.start_date,
        end_date: quote.end_date,
        sessions_left: (plan.plan_type == PlanType::Sessions).then_some(plan.duration_value),
        price: quote.price,
        discount: quote.discount,
        sold_on: today,
        created_by: scope.user_id,
        created_at: transaction.now,
    };
    db::memberships::insert_membership(transaction, &membership).await?;
    resolve_covered_flags(transaction, gym, member.id).await?;
    if quote.discount.is_positive() {
        let details = AuditDetails {
            member_id: Some(member.id),
            subject: Some(&plan.name),
            amount: Some(quote.discount),
            reason: None,
        };
        transaction
            .record_audit(scope, AuditAction::DiscountGiven, details)
            .await?;
    }

    if let Some(payment) = build_payment_request(request, branch_id) {
        claim_nested_id(transaction, gym.id, payment.id.0).await?;
        let ledger = db::ledger::load_ledger(transaction, gym.id, member.id).await?;
        save_payment(
            transaction,
            scope,
            member,
            ledger,
            Some(request.id),
            &payment,
        )
        .await?;
    } else {
        refresh_member_summary(transaction, gym, member).await?;
    }
    Ok(())
}

pub async fn find_sale(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    request: &SaleRequest,
) -> AppResult<Sale> {
    let payment = match &request.payment {
        Some(payment) if payment.amount.get().is_positive() => {
            Some(db::payments::find_gym_payment(connection, gym_id, payment.id).await?)
        }
        _ => None,
    };
    Ok(Sale {
        membership: db::memberships::find_membership(connection, gym_id, request.id).await?,
        payment,
    })
}

pub fn calculate_quote(
    plan: &Plan,
    ledger: &Ledger,
    start_date: Option<InputDate>,
    discount: Option<NonNegativeAmount>,
    today: Date,
) -> AppResult<Quote> {
    if !plan.active {
        let message = format!("plan {} is not active", plan.id);
        return Err(AppError::refused(ErrorCode::PlanInactive, message));
    }
    let discount = discount.map_or(Money::ZERO, NonNegativeAmount::get);
    if discount > plan.price {
        let message = format!("must be at most the price {}, got {discount}", plan.price);
        return Err(AppError::invalid_field("discount", message));
    }

    let history = &ledger.history;
    let default_start_date = history.calculate_default_start_date(plan.plan_type, today);
    let start_date = start_date.map_or(default_start_date, InputDate::get);
    let end_date = calculate_end_date(plan.plan_type, plan.duration_value, start_date);
    if plan.plan_type != PlanType::Sessions
        && let Some(other) = history.find_overlap(start_date, end_date)
    {
        let message = format!("{start_date}..{end_date} overlaps membership {}", other.id);
        return Err(AppError::refused(ErrorCode::MembershipOverlap, message));
    }

    let net_price = plan.price - discount;
    let previous_balance = ledger.calculate_balance();
    Ok(Quote {
        start_date,
        end_date,
        price: plan.price,
        discount,
        net_price,
        previous_balance,
        balance: previous_balance + net_price,
    })
}

async fn load_plan_and_ledger(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    plan_id: PlanId,
    member_id: MemberId,
) -> AppResult<(Plan, Ledger)> {
    try_join!(
        db::plans::find_plan(connection, gym_id, plan_id),
        db::ledger::load_ledger(connection, gym_id, member_id),
    )
}

/// Returns `None` when nothing is paid with the sale.
fn build_payment_request(sale: &SaleRequest, branch_id: BranchId) -> Option<PaymentRequest> {
    let payment = sale.payment.as_ref()?;
    Some(PaymentRequest {
        id: payment.id,
        member_id: sale.member_id,
        branch_id,
        amount: PositiveAmount::try_from(payment.amount.get()).ok()?,
        method: payment.method,
        paid_at: None,
        note: payment.note.clone(),
        external_ref: payment.external_ref.clone(),
        is_pending: payment.is_pending,
    })
}
