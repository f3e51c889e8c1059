//! The rows behind the totals. Each is passed to `visit` as it arrives, so memory stays constant.

use futures_util::{Stream, TryStreamExt};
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

/// Visits the entries of `period`, oldest first. A refund follows a payment of the same instant.
pub async fn visit_revenue_entries(
    mut connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
    visit: impl AsyncFnMut(RevenueEntry) -> AppResult<()>,
) -> AppResult<()> {
    use revenue_entries::{amount, branch_id, gym_id, local_date, occurred_at, receipt_no};
    let rows = revenue_entries::table
        .filter(gym_id.eq(scope.gym_id))
        .filter(branch_id.eq_any(&scope.branch_ids))
        .filter(local_date.between(period.from, period.to))
        .order((occurred_at, receipt_no, amount.desc()))
        .select(RevenueEntry::as_select())
        .load_stream(&mut connection);
    visit_rows(rows.await?, visit).await
}

/// Visits the attendance of `period` that was not undone, oldest first.
pub async fn visit_attendance_entries(
    mut connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
    visit: impl AsyncFnMut(AttendanceEntry) -> AppResult<()>,
) -> AppResult<()> {
    let rows = join_attendance_tables()
        .filter(attendance::gym_id.eq(scope.gym_id))
        .filter(attendance::branch_id.eq_any(&scope.branch_ids))
        .filter(attendance::local_date.between(period.from, period.to))
        .filter(attendance::undone_at.is_null())
        .order((attendance::check_in, attendance::id))
        .select(AttendanceEntry::as_select())
        .load_stream(&mut connection);
    visit_rows(rows.await?, visit).await
}

/// Visits the members who are not deleted, by name.
pub async fn visit_members(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    visit: impl AsyncFnMut(Member) -> AppResult<()>,
) -> AppResult<()> {
    let query = select_members(scope.gym_id, scope.branch_ids.clone())
        .order((members::search_name, members::id));
    visit_member_query(connection, query, visit).await
}

/// Visits the members whose balance is above 0, longest overdue first.
pub async fn visit_debtors(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    visit: impl AsyncFnMut(Member) -> AppResult<()>,
) -> AppResult<()> {
    let query = select_members(scope.gym_id, scope.branch_ids.clone())
        .filter(members::due_since.is_not_null())
        .order((members::due_since, members::id));
    visit_member_query(connection, query, visit).await
}

async fn visit_member_query(
    mut connection: &AsyncPgConnection,
    query: MemberQuery<'_>,
    visit: impl AsyncFnMut(Member) -> AppResult<()>,
) -> AppResult<()> {
    let rows = query.select(Member::as_select());
    visit_rows(rows.load_stream(&mut connection).await?, visit).await
}

async fn visit_rows<T>(
    rows: impl Stream<Item = QueryResult<T>>,
    mut visit: impl AsyncFnMut(T) -> AppResult<()>,
) -> AppResult<()> {
    let mut rows = std::pin::pin!(rows);
    while let Some(row) = rows.try_next().await? {
        visit(row).await?;
    }
    Ok(())
}
