//! Who joined, renewed and lapsed, and who has stopped coming.

use diesel::dsl::{exists, not};
use futures_util::try_join;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::attendance::{CountPoint, list_count_points};
use super::figures::{Figures, ReportScope, load_breakdown, load_series};
use crate::db::member_search::{select_members, select_page};
use crate::db::members::Member;
use crate::db::prelude::*;
use crate::db::schema::{attendance, members};
use crate::domain::gyms::Gym;
use crate::domain::member_summary::{MemberStatus, PlanPhase};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::reports::{Metric, ReportPeriod, calculate_percentage};
use crate::domain::time::add_days;

const ABSENCE_DAYS: i32 = 14;
const MOVEMENT_METRICS: [Metric; 4] = [
    Metric::Joins,
    Metric::Renewals,
    Metric::Retained,
    Metric::Lapsed,
];

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberMovement {
    /// Members added, other than by an import.
    pub new_count: i64,
    /// Memberships sold to a member who had had one before.
    pub renewed_count: i64,
    /// Memberships that ended and were followed by another within 30 days.
    pub retained_count: i64,
    /// Memberships that ended and were not.
    pub lapsed_count: i64,
    /// `retainedCount` as a percentage of `retainedCount + lapsedCount`.
    #[schema(required = true)]
    pub renewal_percentage: Option<i64>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberReport {
    #[serde(flatten)]
    pub movement: MemberMovement,
    /// New members on each date of the period.
    pub series: Vec<CountPoint>,
    pub previous_period: ReportPeriod,
    pub previous: MemberMovement,
}

#[derive(Debug, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct AbsentMember {
    pub member: Member,
    /// Null for a member who has never checked in.
    #[schema(required = true)]
    pub last_attendance_date: Option<Date>,
}

impl<K: Ord> From<&Figures<K>> for MemberMovement {
    fn from(figures: &Figures<K>) -> Self {
        let [new_count, renewed_count, retained_count, lapsed_count] =
            MOVEMENT_METRICS.map(|metric| figures.sum(metric).count);
        Self {
            new_count,
            renewed_count,
            retained_count,
            lapsed_count,
            renewal_percentage: calculate_percentage(retained_count, retained_count + lapsed_count),
        }
    }
}

pub async fn load_member_report(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<MemberReport> {
    let previous_period = period.find_previous(scope.today);
    // A membership that has not ended yet is stored as lapsing on a future date.
    let [elapsed, previous_elapsed] =
        [period, previous_period].map(|period| period.truncate_to(scope.today));
    let (series, previous) = try_join!(
        load_series(connection, scope, &MOVEMENT_METRICS, elapsed),
        load_breakdown(connection, scope, &MOVEMENT_METRICS, previous_elapsed),
    )?;
    Ok(MemberReport {
        movement: (&series).into(),
        series: list_count_points(&series, Metric::Joins, period),
        previous_period,
        previous: (&previous).into(),
    })
}

/// Lists, by name, the members with a membership in force and no check-in for 14 days. A member
/// who joined or was imported within those days is left out.
pub async fn list_absent_members(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    scope: &ReportScope,
    page: &PageRequest,
) -> AppResult<Page<AbsentMember>> {
    let cutoff_date = add_days(scope.today, -ABSENCE_DAYS);
    let cutoff_time = gym.to_start_of_day(add_days(cutoff_date, 1))?;
    let own_attendance = attendance::table
        .filter(attendance::gym_id.eq(members::gym_id))
        .filter(attendance::member_id.eq(members::id))
        .filter(attendance::undone_at.is_null());
    let recent_attendance = own_attendance.filter(attendance::check_in.ge(cutoff_time));
    let last_date = own_attendance
        .order(attendance::check_in.desc())
        .select(attendance::local_date)
        .single_value();
    let query = select_members(gym.id, scope.branch_ids.clone())
        .filter(members::plan_phase.eq(PlanPhase::Current))
        .filter(members::status.ne(MemberStatus::Frozen))
        .filter(members::joined_on.le(cutoff_date))
        .filter((members::imported_on.is_null()).or(members::imported_on.le(cutoff_date)))
        .filter(not(exists(recent_attendance)));
    let rows: Vec<AbsentMember> = select_page(query, page.decode_cursor()?, page.fetch_limit())
        .select((Member::as_select(), last_date))
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.member.search_name.clone(), row.member.id))
}
