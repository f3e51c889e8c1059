//! Attendance over a period. Undone check-ins are left out.

use std::collections::HashMap;

use anyhow::Context;
use futures_util::try_join;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::figures::{Figures, ReportScope, load_breakdown, load_series};
use super::slots::{SlotTotals, sum_slots};
use crate::db::member_search::{MemberFilter, list_members};
use crate::db::members::Member;
use crate::db::prelude::*;
use crate::db::schema::attendance;
use crate::domain::access::AccessScope;
use crate::domain::ids::MemberId;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::reports::{Metric, ReportPeriod};
use crate::domain::time::add_days;

/// The earliest date that a client can send.
const FIRST_DATE: Date = jiff::civil::date(1900, 1, 1);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceReport {
    pub check_in_count: i64,
    /// One point for each date of the period.
    pub series: Vec<CountPoint>,
    /// 7 rows, Monday first, of 24 counts indexed by local hour.
    pub heat_map: Vec<Vec<i64>>,
    /// Check-ins divided by the average count of members with a membership, up to today.
    #[schema(required = true)]
    pub check_ins_per_member: Option<f64>,
    /// Of the attendance that has a check-out.
    #[schema(required = true)]
    pub average_duration_min: Option<i64>,
    pub slots: SlotTotals,
    pub previous_period: ReportPeriod,
    pub previous_check_in_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct CountPoint {
    pub date: Date,
    pub count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberAttendance {
    pub member: Member,
    /// At any branch.
    pub check_in_count: i64,
}

pub fn list_count_points(
    series: &Figures<Date>,
    metric: Metric,
    period: ReportPeriod,
) -> Vec<CountPoint> {
    let points = period.iter_dates().map(|date| CountPoint {
        date,
        count: series.get(metric, &date).count,
    });
    points.collect()
}

pub async fn load_attendance_report(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<AttendanceReport> {
    use Metric::{AttendanceMinutes, CheckIns, CheckOuts, CoverageChange};
    let previous_period = period.find_previous(scope.today);
    let history = ReportPeriod::new(FIRST_DATE, add_days(period.from, -1));
    let (series, breakdown, previous, earlier_coverage, slots) = try_join!(
        load_series(connection, scope, &[CheckIns, CoverageChange], period),
        load_breakdown(
            connection,
            scope,
            &[CheckIns, CheckOuts, AttendanceMinutes],
            period
        ),
        load_series(connection, scope, &[CheckIns], previous_period),
        load_breakdown(connection, scope, &[CoverageChange], history),
        sum_slots(connection, scope, period),
    )?;
    let check_in_count = series.sum(CheckIns).count;
    let initial_member_count = earlier_coverage.sum(CoverageChange).count;
    let elapsed_days = period.truncate_to(scope.today);
    let minute_count = breakdown.sum(AttendanceMinutes).count;
    Ok(AttendanceReport {
        check_in_count,
        series: list_count_points(&series, CheckIns, period),
        heat_map: build_heat_map(&breakdown)?,
        check_ins_per_member: average_member_count(initial_member_count, &series, elapsed_days)
            .map(|member_count| check_in_count as f64 / member_count),
        average_duration_min: minute_count.checked_div(breakdown.sum(CheckOuts).count),
        slots,
        previous_period,
        previous_check_in_count: previous.sum(CheckIns).count,
    })
}

/// Returns 24 counts of the check-ins on `date`, indexed by local hour.
pub async fn count_check_ins_by_hour(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    date: Date,
) -> AppResult<Vec<i64>> {
    let period = ReportPeriod::new(date, date);
    let breakdown = load_breakdown(connection, scope, &[Metric::CheckIns], period).await?;
    let weekday_index = date.weekday().to_monday_zero_offset() as usize;
    Ok(build_heat_map(&breakdown)?.swap_remove(weekday_index))
}

/// Lists members by name, each with their check-ins in `period`.
pub async fn list_member_attendance(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &MemberFilter,
    period: ReportPeriod,
    page: &PageRequest,
) -> AppResult<Page<MemberAttendance>> {
    let members = list_members(connection, scope, filter, page).await?;
    let member_ids: Vec<MemberId> = members.items.iter().map(|member| member.id).collect();
    // Filtering by instant, not by local_date, lets the member index limit the range.
    let start = scope.gym.to_start_of_day(period.from)?;
    let end = scope.gym.to_start_of_day(add_days(period.to, 1))?;
    let counts: Vec<(MemberId, i64)> = attendance::table
        .filter(attendance::gym_id.eq(scope.gym.id))
        .filter(attendance::member_id.eq_any(member_ids))
        .filter(attendance::check_in.ge(start))
        .filter(attendance::check_in.lt(end))
        .filter(attendance::undone_at.is_null())
        .group_by(attendance::member_id)
        .select((attendance::member_id, diesel::dsl::count_star()))
        .load(&mut connection)
        .await?;
    let counts: HashMap<MemberId, i64> = counts.into_iter().collect();
    let items = members.items.into_iter().map(|member| MemberAttendance {
        check_in_count: counts.get(&member.id).copied().unwrap_or(0),
        member,
    });
    Ok(Page {
        items: items.collect(),
        next_cursor: members.next_cursor,
    })
}

fn build_heat_map(breakdown: &Figures<String>) -> anyhow::Result<Vec<Vec<i64>>> {
    let mut rows = vec![vec![0; 24]; 7];
    for (key, figure) in breakdown.iter(Metric::CheckIns) {
        let (weekday, hour) = key
            .split_once(' ')
            .with_context(|| format!("check_ins key must be 'WEEKDAY HOUR', got {key}"))?;
        rows[weekday.parse::<usize>()? - 1][hour.parse::<usize>()?] = figure.count;
    }
    Ok(rows)
}

/// Averages over the dates on which any member had a membership. `None` when there is none.
fn average_member_count(
    initial_count: i64,
    series: &Figures<Date>,
    period: ReportPeriod,
) -> Option<f64> {
    let (mut member_count, mut member_days, mut day_count) = (initial_count, 0, 0);
    for date in period.iter_dates() {
        member_count += series.get(Metric::CoverageChange, &date).count;
        member_days += member_count;
        day_count += i32::from(member_count > 0);
    }
    (day_count > 0).then(|| member_days as f64 / f64::from(day_count))
}
