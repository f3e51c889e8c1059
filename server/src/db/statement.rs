//! A member's balance, explained line by line.

use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::adjustments::Adjustment;
use super::payments::{Payment, join_payment_tables};
use super::prelude::*;
use super::schema::{adjustments, memberships, payments, refunds};
use crate::domain::gyms::Gym;
use crate::domain::ids::{MemberId, PaymentId, RefundId};
use crate::domain::ledger::AdjustmentKind;
use crate::domain::memberships::Membership;
use crate::domain::money::Money;
use crate::domain::payments::{PaymentMethod, PaymentStatus};

/// Lines with the same time are in this order, which is the order within one transaction.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum StatementLineKind {
    Adjustment,
    Sale,
    Refund,
    Payment,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementLine {
    pub id: Uuid,
    pub kind: StatementLineKind,
    pub date: Date,
    #[serde(skip)]
    time: Timestamp,
    /// The effect on the balance: positive for a charge or a refund.
    pub amount: Money,
    /// The balance after this line.
    pub balance: Money,
    #[serde(flatten)]
    pub source: StatementSource,
}

/// What a line is about. Each kind of line sets its own fields.
#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StatementSource {
    #[schema(required = true)]
    pub plan_name: Option<String>,
    #[schema(required = true)]
    pub discount: Option<Money>,
    #[schema(required = true)]
    pub adjustment_kind: Option<AdjustmentKind>,
    /// `null` for the member: a reason is the desk's note.
    #[schema(required = true)]
    pub reason: Option<String>,
    #[schema(required = true)]
    pub payment_id: Option<PaymentId>,
    #[schema(required = true)]
    pub method: Option<PaymentMethod>,
    #[schema(required = true)]
    pub receipt_no: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Statement {
    pub balance: Money,
    /// Sales and adjustments.
    pub charged_amount: Money,
    /// Payments minus refunds.
    pub paid_amount: Money,
    /// Payments that are not confirmed yet, and so not part of the balance.
    pub pending_payments: Vec<Payment>,
    /// Newest first.
    pub lines: Vec<StatementLine>,
}

type RefundRow = (RefundId, PaymentId, Money, String, Date, Timestamp);

/// The caller checks access to the member.
pub async fn load_statement(
    connection: &AsyncPgConnection,
    gym: &Gym,
    member_id: MemberId,
) -> AppResult<Statement> {
    let (sales, adjustments, mut payments, refunds) = try_join!(
        memberships::table
            .filter(memberships::gym_id.eq(gym.id))
            .filter(memberships::member_id.eq(member_id))
            .select((Membership::as_select(), memberships::sold_on))
            .load::<(Membership, Date)>(&mut &*connection),
        adjustments::table
            .filter(adjustments::gym_id.eq(gym.id))
            .filter(adjustments::member_id.eq(member_id))
            .select(Adjustment::as_select())
            .load::<Adjustment>(&mut &*connection),
        join_payment_tables()
            .filter(payments::gym_id.eq(gym.id))
            .filter(payments::member_id.eq(member_id))
            .order(payments::paid_at.desc())
            .select(Payment::as_select())
            .load::<Payment>(&mut &*connection),
        refunds::table
            .inner_join(
                payments::table.on(payments::gym_id
                    .eq(refunds::gym_id)
                    .and(payments::id.eq(refunds::payment_id)))
            )
            .filter(payments::gym_id.eq(gym.id))
            .filter(payments::member_id.eq(member_id))
            .select((
                refunds::id,
                refunds::payment_id,
                refunds::amount,
                refunds::reason,
                refunds::local_date,
                refunds::refunded_at,
            ))
            .load::<RefundRow>(&mut &*connection),
    )?;

    let mut lines: Vec<StatementLine> = sales.iter().map(build_sale_line).collect();
    lines.extend(
        adjustments
            .iter()
            .map(|row| build_adjustment_line(row, &sales)),
    );
    let charged_amount = lines.iter().map(|line| line.amount).sum();
    let received = payments
        .iter()
        .filter(|payment| PaymentStatus::RECEIVED.contains(&payment.status));
    lines.extend(received.map(|payment| build_payment_line(gym, payment)));
    lines.extend(refunds.into_iter().map(build_refund_line));

    lines.sort_by_key(|line| (line.date, line.time, line.kind, line.id));
    let mut balance = Money::ZERO;
    for line in &mut lines {
        balance += line.amount;
        line.balance = balance;
    }
    lines.reverse();
    payments.retain(|payment| payment.status == PaymentStatus::Pending);
    Ok(Statement {
        balance,
        charged_amount,
        paid_amount: charged_amount - balance,
        pending_payments: payments,
        lines,
    })
}

fn build_sale_line((membership, sold_on): &(Membership, Date)) -> StatementLine {
    StatementLine {
        id: membership.id.0,
        kind: StatementLineKind::Sale,
        date: *sold_on,
        time: membership.created_at,
        amount: membership.net_price(),
        balance: Money::ZERO,
        source: StatementSource {
            plan_name: Some(membership.plan_name.clone()),
            discount: Some(membership.discount),
            ..StatementSource::default()
        },
    }
}

fn build_adjustment_line(adjustment: &Adjustment, sales: &[(Membership, Date)]) -> StatementLine {
    let mut memberships = sales.iter().map(|(membership, _)| membership);
    let membership = memberships.find(|other| Some(other.id) == adjustment.membership_id);
    StatementLine {
        id: adjustment.id.0,
        kind: StatementLineKind::Adjustment,
        date: adjustment.local_date,
        time: adjustment.created_at,
        amount: adjustment.amount,
        balance: Money::ZERO,
        source: StatementSource {
            plan_name: membership.map(|membership| membership.plan_name.clone()),
            adjustment_kind: Some(adjustment.kind),
            reason: Some(adjustment.reason.clone()),
            ..StatementSource::default()
        },
    }
}

fn build_payment_line(gym: &Gym, payment: &Payment) -> StatementLine {
    StatementLine {
        id: payment.id.0,
        kind: StatementLineKind::Payment,
        date: gym.to_local_date(payment.paid_at),
        time: payment.paid_at,
        amount: -payment.amount,
        balance: Money::ZERO,
        source: StatementSource {
            payment_id: Some(payment.id),
            method: Some(payment.method),
            receipt_no: payment.receipt_no.clone(),
            ..StatementSource::default()
        },
    }
}

fn build_refund_line((id, payment_id, amount, reason, date, time): RefundRow) -> StatementLine {
    StatementLine {
        id: id.0,
        kind: StatementLineKind::Refund,
        date,
        time,
        amount,
        balance: Money::ZERO,
        source: StatementSource {
            payment_id: Some(payment_id),
            reason: Some(reason),
            ..StatementSource::default()
        },
    }
}
