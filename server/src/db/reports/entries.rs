//! The rows behind the totals. Each is passed to `handle` as it arrives, so memory stays constant.

use futures_util::{Stream, StreamExt};
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::figures::ReportScope;
use super::views::revenue_entries;
use crate::db::attendance::join_attendance_tables;
use crate::db::member_search::{MemberQuery, select_members};
use crate::db::members::Member;
use crate::db::prelude::*;
use crate::db::schema::{attendance, members};
use crate::domain::attendance::AttendanceSource;
use crate::domain::ids::{BranchId, PaymentId, UserId};
use crate::domain::money::{Money, TaxRate};
use crate::domain::payments::PaymentMethod;
use crate::domain::reports::ReportPeriod;

/// Rows arrive faster than they are handled, so the worker's other requests would otherwise wait.
const ROWS_PER_YIELD: usize = 32;

/// A received payment, or a refund, whose amount is negative.
#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = revenue_entries)]
#[serde(rename_all = "camelCase")]
pub struct RevenueEntry {
    pub id: Uuid,
    pub payment_id: PaymentId,
    pub local_date: Date,
    pub occurred_at: Timestamp,
    pub amount: Money,
    pub method: PaymentMethod,
    pub collected_by: UserId,
    pub collector_name: String,
    pub member_name: String,
    #[schema(required = true)]
    pub receipt_no: Option<String>,
    #[serde(skip)]
    pub branch_name: String,
    #[serde(skip)]
    pub plan_name: Option<String>,
    #[serde(skip)]
    pub tax_rate: Option<TaxRate>,
    #[serde(skip)]
    pub external_ref: Option<String>,
    /// A payment's note or a refund's reason.
    #[serde(skip)]
    pub note: Option<String>,
}

#[derive(Debug, Queryable, Selectable)]
#[diesel(table_name = attendance)]
pub struct AttendanceEntry {
    pub local_date: Date,
    pub check_in: Timestamp,
    pub check_out: Option<Timestamp>,
    #[diesel(select_expression = members::name)]
    pub member_name: String,
    #[diesel(select_expression = members::phone)]
    pub phone: String,
    pub branch_id: BranchId,
    pub source: AttendanceSource,
    pub override_reason: Option<String>,
}

/// Handles the entries of `period`, oldest first. A refund follows a payment of the same instant.
pub async fn for_each_revenue_entry(
    mut connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
    handle: impl AsyncFnMut(RevenueEntry) -> AppResult<()>,
) -> AppResult<()> {
    use revenue_entries::{amount, branch_id, gym_id, local_date, occurred_at, receipt_no};
    let rows = revenue_entries::table
        .filter(gym_id.eq(scope.gym_id))
        .filter(branch_id.eq_any(&scope.branch_ids))
        .filter(local_date.between(period.from, period.to))
        .order((occurred_at, receipt_no, amount.desc()))
        .select(RevenueEntry::as_select())
        .load_stream(&mut connection);
    for_each_row(rows.await?, handle).await
}

/// Handles the attendance of `period` that was not undone, oldest first.
pub async fn for_each_attendance_entry(
    mut connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
    handle: impl AsyncFnMut(AttendanceEntry) -> AppResult<()>,
) -> AppResult<()> {
    let rows = join_attendance_tables()
        .filter(attendance::gym_id.eq(scope.gym_id))
        .filter(attendance::branch_id.eq_any(&scope.branch_ids))
        .filter(attendance::local_date.between(period.from, period.to))
        .filter(attendance::undone_at.is_null())
        .order((attendance::check_in, attendance::id))
        .select(AttendanceEntry::as_select())
        .load_stream(&mut connection);
    for_each_row(rows.await?, handle).await
}

/// Handles the members who are not deleted, by name.
pub async fn for_each_member(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    handle: impl AsyncFnMut(Member) -> AppResult<()>,
) -> AppResult<()> {
    let query = select_members(scope.gym_id, scope.branch_ids.clone())
        .order((members::search_name, members::id));
    for_each_selected_member(connection, query, handle).await
}

/// Handles the members whose balance is above 0, longest overdue first.
pub async fn for_each_debtor(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    handle: impl AsyncFnMut(Member) -> AppResult<()>,
) -> AppResult<()> {
    let query = select_members(scope.gym_id, scope.branch_ids.clone())
        .filter(members::due_since.is_not_null())
        .order((members::due_since, members::id));
    for_each_selected_member(connection, query, handle).await
}

async fn for_each_selected_member(
    mut connection: &AsyncPgConnection,
    query: MemberQuery<'_>,
    handle: impl AsyncFnMut(Member) -> AppResult<()>,
) -> AppResult<()> {
    let rows = query.select(Member::as_select());
    for_each_row(rows.load_stream(&mut connection).await?, handle).await
}

async fn for_each_row<T>(
    rows: impl Stream<Item = QueryResult<T>>,
    mut handle: impl AsyncFnMut(T) -> AppResult<()>,
) -> AppResult<()> {
    let mut rows = std::pin::pin!(rows.enumerate());
    while let Some((index, row)) = rows.next().await {
        handle(row?).await?;
        if index % ROWS_PER_YIELD == 0 {
            tokio::task::yield_now().await;
        }
    }
    Ok(())
}
