//! The figures of the Dashboard.

use futures_util::try_join;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::attendance_lists::count_open_attendance;
use super::member_totals::{MemberTotals, sum_member_totals};
use super::prelude::*;
use super::reports::attendance::count_check_ins_by_hour;
use super::reports::figures::{ReportScope, load_series};
use super::reports::revenue::calculate_revenue;
use crate::domain::money::Money;
use crate::domain::reports::{Metric, ReportPeriod};

const REVENUE_TREND_DAYS: i32 = 14;
const JOIN_TREND_DAYS: i32 = 30;

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Dashboard {
    /// Today in the gym's time zone.
    pub date: Date,
    pub open_attendance_count: i64,
    pub check_in_count: i64,
    /// 24 counts, indexed by local hour.
    pub check_ins_by_hour: Vec<i64>,
    /// Today's payments minus today's refunds.
    pub revenue: Money,
    pub payment_count: i64,
    /// The last 14 days, today last.
    pub revenue_by_day: Vec<Money>,
    /// Members who joined on each of the last 30 days, today last.
    pub joins_by_day: Vec<i64>,
    /// Members whose oldest uncleared charge was due yesterday or earlier.
    pub overdue_count: i64,
    pub overdue_amount: Money,
    pub ending_today_count: i64,
    pub members: MemberTotals,
}

pub async fn load_dashboard(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
) -> AppResult<Dashboard> {
    use Metric::{Dues, Expiries, Joins, Payments, Refunds};
    let today = scope.today;
    let revenue_days = ReportPeriod::ending_on(today, REVENUE_TREND_DAYS);
    let join_days = ReportPeriod::ending_on(today, JOIN_TREND_DAYS);
    let (open_attendance_count, check_ins_by_hour, recent, upcoming, totals) = try_join!(
        count_open_attendance(connection, scope.gym_id, &scope.branch_ids, scope.now),
        count_check_ins_by_hour(connection, scope, today),
        load_series(connection, scope, &[Payments, Refunds, Joins], join_days),
        load_series(
            connection,
            scope,
            &[Dues, Expiries],
            ReportPeriod::new(today, Date::MAX)
        ),
        sum_member_totals(connection, scope.gym_id, &scope.branch_ids),
    )?;
    let not_overdue = upcoming.sum(Dues);
    Ok(Dashboard {
        date: today,
        open_attendance_count,
        check_in_count: check_ins_by_hour.iter().sum(),
        check_ins_by_hour,
        revenue: calculate_revenue(&recent, &today),
        payment_count: recent.get(Payments, &today).count,
        revenue_by_day: (revenue_days.iter_dates())
            .map(|date| calculate_revenue(&recent, &date))
            .collect(),
        joins_by_day: (join_days.iter_dates())
            .map(|date| recent.get(Joins, &date).count)
            .collect(),
        overdue_count: i64::from(totals.debtor_count) - not_overdue.count,
        overdue_amount: totals.due_amount - not_overdue.amount,
        ending_today_count: upcoming.get(Expiries, &today).count,
        members: totals,
    })
}
