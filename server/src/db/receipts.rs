use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{receipt_counters, receipts};
use crate::domain::ids::{GymId, PaymentId};
use crate::domain::money::Money;

/// What a receipt prints besides its payment, as it was when the receipt was issued.
#[derive(Debug, Queryable, Selectable, Insertable, Serialize, ToSchema)]
#[diesel(table_name = receipts, treat_none_as_default_value = false)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptSnapshot {
    #[serde(skip)]
    pub gym_id: GymId,
    #[serde(skip)]
    pub payment_id: PaymentId,
    pub receipt_no: String,
    pub gym_name: String,
    #[schema(required = true)]
    pub gym_address: Option<String>,
    #[schema(required = true)]
    pub gym_tax_id: Option<String>,
    pub branch_name: String,
    pub member_name: String,
    pub collector_name: String,
    #[schema(required = true)]
    pub plan_name: Option<String>,
    #[schema(required = true)]
    pub start_date: Option<Date>,
    #[schema(required = true)]
    pub end_date: Option<Date>,
    /// The member's balance after the payment.
    pub balance: Money,
}

/// Takes the gym's next number. The counter row stays locked until commit and a rollback returns
/// the number, so the sequence has no gaps.
pub async fn allocate_receipt_number(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<i64> {
    let next_number: i64 = diesel::update(receipt_counters::table.find(gym_id))
        .set(receipt_counters::next_number.eq(receipt_counters::next_number + 1))
        .returning(receipt_counters::next_number)
        .cache_statement()
        .get_result(&mut connection)
        .await?;
    Ok(next_number - 1)
}

/// Returns the next receipt number. Payments wait for the lock until commit.
pub async fn lock_receipt_counter(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<i64> {
    Ok(receipt_counters::table
        .find(gym_id)
        .select(receipt_counters::next_number)
        .for_no_key_update()
        .get_result(&mut connection)
        .await?)
}

pub async fn update_receipt_counter(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    next_number: i64,
) -> AppResult<()> {
    diesel::update(receipt_counters::table.find(gym_id))
        .set(receipt_counters::next_number.eq(next_number))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn skip_receipt_numbers(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    count: i64,
) -> AppResult<()> {
    diesel::update(receipt_counters::table.find(gym_id))
        .set(receipt_counters::next_number.eq(receipt_counters::next_number + count))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn insert_receipt(
    mut connection: &AsyncPgConnection,
    receipt: &ReceiptSnapshot,
) -> AppResult<()> {
    diesel::insert_into(receipts::table)
        .values(receipt)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// The caller checks access to the payment.
pub async fn find_receipt(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    payment_id: PaymentId,
) -> AppResult<ReceiptSnapshot> {
    receipts::table
        .find((gym_id, payment_id))
        .select(ReceiptSnapshot::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("receipt of payment", payment_id))
}
