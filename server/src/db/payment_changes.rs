//! What happens to a payment after it is taken: refunds, confirmation and failure.

use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::branches::find_branch;
use super::payments::Payment;
use super::prelude::*;
use super::schema::{memberships, payments, refunds, users};
use crate::domain::gyms::Gym;
use crate::domain::ids::{BranchId, GymId, PaymentId, RefundId, UserId};
use crate::domain::money::Money;
use crate::domain::payments::PaymentStatus;

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Refund {
    pub id: RefundId,
    pub payment_id: PaymentId,
    pub amount: Money,
    /// `null` for the member: a reason is the desk's note.
    #[diesel(select_expression = refunds::reason.nullable())]
    #[schema(required = true)]
    pub reason: Option<String>,
    #[diesel(select_expression = users::name)]
    pub user_name: String,
    pub refunded_at: Timestamp,
    /// The new payment, when the refund is part of a correction.
    #[schema(required = true)]
    pub replacement_payment_id: Option<PaymentId>,
}

#[derive(Insertable)]
#[diesel(table_name = refunds, treat_none_as_default_value = false)]
pub struct NewRefund<'a> {
    pub gym_id: GymId,
    pub id: RefundId,
    pub payment_id: PaymentId,
    pub branch_id: BranchId,
    pub amount: Money,
    pub reason: &'a str,
    pub refunded_by: UserId,
    pub refunded_at: Timestamp,
    pub local_date: Date,
    pub replacement_payment_id: Option<PaymentId>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PaymentContext {
    pub collector_name: String,
    pub branch_name: String,
    #[schema(required = true)]
    pub plan_name: Option<String>,
    /// Oldest first.
    pub refunds: Vec<Refund>,
    /// The payment that this one corrects.
    #[schema(required = true)]
    pub corrected_payment_id: Option<PaymentId>,
}

/// Inserts `refund` and adds it to the refunded amount of `payment`, whose member is locked.
pub async fn insert_refund(
    mut connection: &AsyncPgConnection,
    payment: &Payment,
    refund: &NewRefund<'_>,
) -> AppResult<()> {
    let refunded_amount = payment.refunded_amount + refund.amount;
    let status = if refunded_amount == payment.amount {
        PaymentStatus::Refunded
    } else {
        PaymentStatus::Paid
    };
    diesel::insert_into(refunds::table)
        .values(refund)
        .execute(&mut connection)
        .await?;
    diesel::update(payments::table.find((refund.gym_id, payment.id)))
        .set((
            payments::refunded_amount.eq(refunded_amount),
            payments::status.eq(status),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Dates the payment `now`, with the tax rate now in force.
pub async fn mark_payment_paid(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    payment_id: PaymentId,
    now: Timestamp,
) -> AppResult<()> {
    diesel::update(payments::table.find((gym.id, payment_id)))
        .set((
            payments::status.eq(PaymentStatus::Paid),
            payments::paid_at.eq(now),
            payments::local_date.eq(gym.to_local_date(now)),
            payments::tax_rate.eq(gym.tax_rate),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn mark_payment_failed(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    payment_id: PaymentId,
) -> AppResult<()> {
    diesel::update(payments::table.find((gym_id, payment_id)))
        .set(payments::status.eq(PaymentStatus::Failed))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Lists the payment's refunds, oldest first.
pub async fn list_refunds(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    payment_id: PaymentId,
) -> AppResult<Vec<Refund>> {
    Ok(refunds::table
        .inner_join(users::table.on(users::id.eq(refunds::refunded_by)))
        .filter(refunds::gym_id.eq(gym_id))
        .filter(refunds::payment_id.eq(payment_id))
        .order((refunds::refunded_at, refunds::id))
        .select(Refund::as_select())
        .load(&mut connection)
        .await?)
}

pub async fn find_collector_name(
    mut connection: &AsyncPgConnection,
    payment: &Payment,
) -> AppResult<String> {
    Ok(users::table
        .find(payment.collected_by)
        .select(users::name)
        .get_result(&mut connection)
        .await?)
}

/// The caller checks access to `payment`.
pub async fn load_payment_context(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    payment: &Payment,
) -> AppResult<PaymentContext> {
    let (collector_name, branch, plan_name, refunds, corrected_payment_id) = try_join!(
        find_collector_name(connection, payment),
        find_branch(connection, gym_id, payment.branch_id),
        find_plan_name(connection, gym_id, payment),
        list_refunds(connection, gym_id, payment.id),
        find_corrected_payment_id(connection, gym_id, payment.id),
    )?;
    Ok(PaymentContext {
        collector_name,
        branch_name: branch.name,
        plan_name,
        refunds,
        corrected_payment_id,
    })
}

async fn find_plan_name(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    payment: &Payment,
) -> AppResult<Option<String>> {
    Ok(memberships::table
        .filter(memberships::gym_id.eq(gym_id))
        .filter(memberships::id.nullable().eq(payment.membership_id))
        .select(memberships::plan_name)
        .get_result(&mut connection)
        .await
        .optional()?)
}

async fn find_corrected_payment_id(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    replacement_id: PaymentId,
) -> AppResult<Option<PaymentId>> {
    Ok(refunds::table
        .filter(refunds::gym_id.eq(gym_id))
        .filter(refunds::replacement_payment_id.eq(replacement_id))
        .select(refunds::payment_id)
        .get_result(&mut connection)
        .await
        .optional()?)
}
