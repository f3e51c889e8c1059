use diesel::sql_types::{BigInt, Text};
use futures_util::join;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{branches, receipt_counters, receipts};
use crate::domain::ids::{BranchId, GymId, PaymentId};
use crate::domain::money::Money;

/// At least six digits, and as many more as the number has.
const NUMBER_PATTERN: &str = "FM9999999999999000000";

#[diesel::declare_sql_function]
extern "SQL" {
    fn to_char(number: BigInt, pattern: Text) -> Text;
}

/// What a receipt prints besides its payment, as it was when the receipt was issued.
#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = receipts)]
#[serde(rename_all = "camelCase")]
pub struct ReceiptSnapshot {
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

/// A `ReceiptSnapshot` without the values that `insert_receipt` reads from the database.
#[derive(Insertable)]
#[diesel(table_name = receipts, treat_none_as_default_value = false)]
pub struct NewReceipt<'a> {
    pub gym_id: GymId,
    pub payment_id: PaymentId,
    pub gym_name: &'a str,
    pub gym_address: Option<&'a str>,
    pub gym_tax_id: Option<&'a str>,
    pub member_name: &'a str,
    pub collector_name: &'a str,
    pub plan_name: Option<&'a str>,
    pub start_date: Option<Date>,
    pub end_date: Option<Date>,
    pub balance: Money,
}

/// Stores `receipt` under the gym's next number, and returns that number with `prefix`.
///
/// The counter row stays locked until commit and a rollback returns the number, so the sequence
/// has no gaps. The insert reads the number itself, so that the lock spans no extra round trip.
pub async fn insert_receipt(
    connection: &AsyncPgConnection,
    receipt: &NewReceipt<'_>,
    branch_id: BranchId,
    prefix: &str,
) -> AppResult<String> {
    use receipt_counters::next_number;
    let counter = receipt_counters::table.find(receipt.gym_id);
    let allocation = diesel::update(counter)
        .set(next_number.eq(next_number + 1))
        .cache_statement()
        .execute(&mut &*connection);

    let digits = counter.select(to_char(next_number - 1, NUMBER_PATTERN));
    let receipt_no = format!("{prefix}-")
        .into_sql::<Text>()
        .concat(digits.single_value().assume_not_null());
    let branch = branches::table.find((receipt.gym_id, branch_id));
    let branch_name = branch.select(branches::name).single_value();
    let insertion = diesel::insert_into(receipts::table)
        .values((
            receipt,
            receipts::receipt_no.eq(receipt_no),
            receipts::branch_name.eq(branch_name.assume_not_null()),
        ))
        .returning(receipts::receipt_no)
        .get_result(&mut &*connection);

    let (allocation, insertion) = join!(allocation, insertion);
    Ok(allocation.and(insertion)?)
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
