//! Counts of a branch's cash at the end of a day.

use diesel::dsl::auto_type;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::prelude::*;
use super::schema::{attendance, cash_reconciliations, users};
use crate::domain::ids::{BranchId, CashReconciliationId, GymId, UserId};
use crate::domain::money::Money;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::time::InputDate;

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashReconciliation {
    pub id: CashReconciliationId,
    pub branch_id: BranchId,
    #[serde(rename = "date")]
    pub local_date: Date,
    #[serde(skip)]
    pub sequence_number: i64,
    /// The cash in the drawer before the day's first payment.
    pub opening_cash: Money,
    /// `openingCash` plus the cash revenue at `countedAt`.
    pub expected_cash: Money,
    pub counted_cash: Money,
    /// Of all methods, at `countedAt`.
    pub revenue: Money,
    #[serde(skip)]
    pub entry_ids: Vec<Option<Uuid>>,
    #[schema(required = true)]
    pub note: Option<String>,
    #[diesel(select_expression = users::name)]
    pub user_name: String,
    pub counted_at: Timestamp,
}

#[derive(Insertable)]
#[diesel(table_name = cash_reconciliations, treat_none_as_default_value = false)]
pub struct NewCashReconciliation<'a> {
    pub gym_id: GymId,
    pub id: CashReconciliationId,
    pub branch_id: BranchId,
    pub local_date: Date,
    pub opening_cash: Money,
    pub expected_cash: Money,
    pub counted_cash: Money,
    pub revenue: Money,
    pub entry_ids: Vec<Uuid>,
    pub note: Option<&'a str>,
    pub counted_by: UserId,
    pub counted_at: Timestamp,
}

#[auto_type]
fn select_gym_rows(gym_id: GymId) -> _ {
    cash_reconciliations::table
        .inner_join(users::table.on(users::id.eq(cash_reconciliations::counted_by)))
        .filter(cash_reconciliations::gym_id.eq(gym_id))
}

pub async fn insert_reconciliation(
    mut connection: &AsyncPgConnection,
    row: &NewCashReconciliation<'_>,
) -> AppResult<()> {
    diesel::insert_into(cash_reconciliations::table)
        .values(row)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// The caller checks access to the branch.
pub async fn find_reconciliation(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    id: CashReconciliationId,
) -> AppResult<CashReconciliation> {
    Ok(select_gym_rows(gym_id)
        .filter(cash_reconciliations::id.eq(id))
        .select(CashReconciliation::as_select())
        .get_result(&mut connection)
        .await?)
}

/// Lists the branch's counts of dates up to `last_date`: latest date first, then latest count.
pub async fn list_reconciliations(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    last_date: Date,
    page: &PageRequest,
) -> AppResult<Page<CashReconciliation>> {
    use cash_reconciliations::{local_date, sequence_number};
    let cursor = page.decode_cursor::<(InputDate, i64)>()?;
    let (date, number) =
        cursor.map_or((last_date, i64::MAX), |(date, number)| (date.get(), number));
    let rows: Vec<CashReconciliation> = select_gym_rows(gym_id)
        .filter(cash_reconciliations::branch_id.eq(branch_id))
        .filter(local_date.le(date))
        .filter(local_date.lt(date).or(sequence_number.lt(number)))
        .order((local_date.desc(), sequence_number.desc()))
        .limit(page.fetch_limit())
        .select(CashReconciliation::as_select())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.local_date, row.sequence_number))
}

/// Counts the check-ins that took place before `reconciliation` but reached the server after it.
pub async fn count_late_check_ins(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    reconciliation: &CashReconciliation,
) -> AppResult<i64> {
    Ok(attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::branch_id.eq(reconciliation.branch_id))
        .filter(attendance::local_date.eq(reconciliation.local_date))
        .filter(attendance::check_in.le(reconciliation.counted_at))
        .filter(attendance::created_at.gt(reconciliation.counted_at))
        .filter(attendance::undone_at.is_null())
        .count()
        .get_result(&mut connection)
        .await?)
}
