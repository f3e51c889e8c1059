use diesel::dsl::{auto_type, sql};
use diesel::sql_types::Bool;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::members::find_member;
use super::prelude::*;
use super::schema::{members, payments, receipts};
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, GymId, MemberId, MembershipId, PaymentId, UserId};
use crate::domain::money::{Money, TaxRate};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::payments::{PaymentMethod, PaymentStatus};
use crate::domain::time::{InputDate, add_days};

#[derive(Debug, Clone, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Payment {
    pub id: PaymentId,
    pub member_id: MemberId,
    #[diesel(select_expression = members::name)]
    pub member_name: String,
    #[diesel(select_expression = members::branch_id)]
    #[serde(skip)]
    pub member_branch_id: BranchId,
    pub branch_id: BranchId,
    #[schema(required = true)]
    pub membership_id: Option<MembershipId>,
    pub amount: Money,
    pub refunded_amount: Money,
    #[schema(required = true)]
    pub tax_rate: Option<TaxRate>,
    pub method: PaymentMethod,
    pub status: PaymentStatus,
    #[schema(required = true)]
    pub external_ref: Option<String>,
    #[schema(required = true)]
    pub note: Option<String>,
    pub collected_by: UserId,
    pub paid_at: Timestamp,
    /// `null` until the payment is paid.
    #[diesel(select_expression = receipts::receipt_no.nullable())]
    #[schema(required = true)]
    pub receipt_no: Option<String>,
}

#[derive(Insertable)]
#[diesel(table_name = payments, treat_none_as_default_value = false)]
pub struct NewPayment<'a> {
    pub gym_id: GymId,
    pub id: PaymentId,
    pub member_id: MemberId,
    pub branch_id: BranchId,
    pub membership_id: Option<MembershipId>,
    pub amount: Money,
    pub tax_rate: Option<TaxRate>,
    pub method: PaymentMethod,
    pub status: PaymentStatus,
    pub external_ref: Option<&'a str>,
    pub note: Option<&'a str>,
    pub collected_by: UserId,
    pub paid_at: Timestamp,
    pub local_date: Date,
    pub created_at: Timestamp,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct PaymentFilter {
    /// Required for a caller who is not an admin or staff.
    pub member_id: Option<MemberId>,
    pub branch_id: Option<BranchId>,
    pub method: Option<PaymentMethod>,
    /// `refunded` also selects the payments that are refunded in part.
    pub status: Option<PaymentStatus>,
    pub from: Option<InputDate>,
    pub to: Option<InputDate>,
}

/// The tables that a `Payment` is selected from.
#[auto_type]
pub fn join_payment_tables() -> _ {
    payments::table
        .inner_join(
            members::table.on(members::gym_id
                .eq(payments::gym_id)
                .and(members::id.eq(payments::member_id))),
        )
        .left_join(
            receipts::table.on(receipts::gym_id
                .eq(payments::gym_id)
                .and(receipts::payment_id.eq(payments::id))),
        )
}

pub async fn insert_payment(
    mut connection: &AsyncPgConnection,
    payment: &NewPayment<'_>,
) -> AppResult<()> {
    diesel::insert_into(payments::table)
        .values(payment)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds any payment of the gym. The caller checks access.
pub async fn find_gym_payment(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    payment_id: PaymentId,
) -> AppResult<Payment> {
    join_payment_tables()
        .filter(payments::gym_id.eq(gym_id))
        .filter(payments::id.eq(payment_id))
        .select(Payment::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("payment", payment_id))
}

/// Finds a payment taken at one of the caller's branches or made by a member whom they may read.
pub async fn find_payment(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    payment_id: PaymentId,
) -> AppResult<Payment> {
    let payment = find_gym_payment(connection, scope.gym.id, payment_id).await?;
    if scope.manages_branch(payment.branch_id)
        || scope.can_read_member(payment.member_id, payment.member_branch_id)
    {
        Ok(payment)
    } else {
        Err(AppError::not_found("payment", payment_id))
    }
}

/// Lists payments, newest first.
pub async fn list_payments(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &PaymentFilter,
    page: &PageRequest,
) -> AppResult<Page<Payment>> {
    let mut query = join_payment_tables()
        .filter(payments::gym_id.eq(scope.gym.id))
        .select(Payment::as_select())
        .into_boxed();
    if let Some(member_id) = filter.member_id {
        find_member(connection, scope, member_id).await?;
        query = query.filter(payments::member_id.eq(member_id));
    }
    if filter.member_id.is_none() || filter.branch_id.is_some() {
        query = match scope.select_branches(filter.branch_id)?[..] {
            [branch_id] => query.filter(payments::branch_id.eq(branch_id)),
            ref branch_ids => query.filter(payments::branch_id.eq_any(branch_ids.to_vec())),
        };
    }
    if let Some(method) = filter.method {
        query = query.filter(payments::method.eq(method));
    }
    query = match filter.status {
        // Literal SQL, so that the planner can match the predicate of payments_refunded_index.
        Some(PaymentStatus::Refunded) => query.filter(sql::<Bool>("payments.refunded_amount > 0")),
        Some(status) => query.filter(payments::status.eq(status)),
        None => query,
    };
    if let Some(from) = filter.from {
        query = query.filter(payments::paid_at.ge(scope.gym.to_start_of_day(from.get())?));
    }
    if let Some(to) = filter.to {
        let end = scope.gym.to_start_of_day(add_days(to.get(), 1))?;
        query = query.filter(payments::paid_at.lt(end));
    }
    if let Some((time, id)) = page.decode_cursor::<(Timestamp, PaymentId)>()? {
        query = query
            .filter(payments::paid_at.le(time))
            .filter(payments::paid_at.lt(time).or(payments::id.lt(id)));
    }
    let rows = query
        .order((payments::paid_at.desc(), payments::id.desc()))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |payment| (payment.paid_at, payment.id))
}
