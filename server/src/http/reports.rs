use diesel_async::AsyncPgConnection;

use super::prelude::*;
use crate::db::member_search::MemberFilter;
use crate::db::reports::attendance::{AttendanceReport, MemberAttendance, load_attendance_report};
use crate::db::reports::figures::ReportScope;
use crate::db::reports::members::{AbsentMember, MemberReport, load_member_report};
use crate::db::reports::revenue::{RevenueReport, load_revenue_report};
use crate::db::reports::staff::{StaffReport, load_staff_report};
use crate::domain::reports::ReportPeriod;
use crate::domain::time::InputDate;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_revenue_report)
        .service(get_attendance_report)
        .service(get_member_report)
        .service(get_staff_report)
        .service(list_member_attendance)
        .service(list_absent_members);
}

define_page!(MemberAttendancePage, MemberAttendance);
define_page!(AbsentMemberPage, AbsentMember);

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
struct PeriodFilter {
    from: InputDate,
    /// Included. The period spans at most 366 days.
    to: InputDate,
}

impl PeriodFilter {
    fn parse_period(&self) -> AppResult<ReportPeriod> {
        ReportPeriod::parse(self.from.get(), self.to.get())
    }
}

async fn read_report<T>(
    state: &State,
    scope: &AccessScope,
    period: &PeriodFilter,
    branch: &BranchFilter,
    load: impl AsyncFn(&AsyncPgConnection, &ReportScope, ReportPeriod) -> AppResult<T>,
) -> AppResult<Json<T>> {
    let scope = ReportScope::new(scope, branch.branch_id, state.clock.now())?;
    let period = period.parse_period()?;
    let report = state.read_snapshot(async |connection| load(connection, &scope, period).await);
    report.await.map(Json)
}

#[utoipa::path(
    tag = "reports",
    params(PeriodFilter, BranchFilter),
    responses((status = 200, description = "Payments minus refunds", body = RevenueReport))
)]
#[get("/reports/revenue")]
async fn get_revenue_report(
    state: State,
    scope: AdminScope,
    period: QueryParams<PeriodFilter>,
    branch: QueryParams<BranchFilter>,
) -> AppResult<Json<RevenueReport>> {
    read_report(&state, &scope, &period, &branch, load_revenue_report).await
}

#[utoipa::path(
    tag = "reports",
    params(PeriodFilter, BranchFilter),
    responses((status = 200, description = "Check-ins and classes", body = AttendanceReport))
)]
#[get("/reports/attendance")]
async fn get_attendance_report(
    state: State,
    scope: AdminScope,
    period: QueryParams<PeriodFilter>,
    branch: QueryParams<BranchFilter>,
) -> AppResult<Json<AttendanceReport>> {
    read_report(&state, &scope, &period, &branch, load_attendance_report).await
}

#[utoipa::path(
    tag = "reports",
    params(PeriodFilter, BranchFilter),
    responses((status = 200, description = "New, renewed and lapsed members", body = MemberReport))
)]
#[get("/reports/members")]
async fn get_member_report(
    state: State,
    scope: AdminScope,
    period: QueryParams<PeriodFilter>,
    branch: QueryParams<BranchFilter>,
) -> AppResult<Json<MemberReport>> {
    read_report(&state, &scope, &period, &branch, load_member_report).await
}

#[utoipa::path(
    tag = "reports",
    params(PeriodFilter, BranchFilter),
    responses((status = 200, description = "Figures per user", body = StaffReport))
)]
#[get("/reports/staff")]
async fn get_staff_report(
    state: State,
    scope: AdminScope,
    period: QueryParams<PeriodFilter>,
    branch: QueryParams<BranchFilter>,
) -> AppResult<Json<StaffReport>> {
    read_report(&state, &scope, &period, &branch, load_staff_report).await
}

#[utoipa::path(
    tag = "reports",
    params(PeriodFilter, MemberFilter, PageRequest),
    responses((status = 200, description = "Check-ins per member, by name", body = MemberAttendancePage))
)]
#[get("/reports/member-attendance")]
async fn list_member_attendance(
    state: State,
    scope: AdminScope,
    period: QueryParams<PeriodFilter>,
    filter: QueryParams<MemberFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<MemberAttendancePage>> {
    let period = period.parse_period()?;
    let connection = state.get_connection().await?;
    db::reports::attendance::list_member_attendance(&connection, &scope, &filter, period, &page)
        .await
        .map(|page| Json(page.into()))
}

#[utoipa::path(
    tag = "reports",
    params(BranchFilter, PageRequest),
    responses((status = 200, description = "Active members not seen for 14 days, by name", body = AbsentMemberPage))
)]
#[get("/reports/absent-members")]
async fn list_absent_members(
    state: State,
    scope: AdminScope,
    branch: QueryParams<BranchFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<AbsentMemberPage>> {
    let report_scope = ReportScope::new(&scope, branch.branch_id, state.clock.now())?;
    let connection = state.get_connection().await?;
    db::reports::members::list_absent_members(&connection, &scope.gym, &report_scope, &page)
        .await
        .map(|page| Json(page.into()))
}
