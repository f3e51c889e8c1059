use futures_util::try_join;

use super::prelude::*;
use crate::db::attendance::Attendance;
use crate::db::members::Member;
use crate::db::punches::unmatched::{self, UnmatchedPunch};
use crate::domain::ids::AttendanceId;
use crate::domain::punches::PunchOutcome;
use crate::services::punches::PunchRequest;
use crate::services::punches::flags::OverrideRequest;
use crate::services::punches::unmatched::{IgnorePunchesRequest, LinkPunchesRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(record_punch)
        .service(list_unmatched_punches)
        .service(get_unmatched_counts)
        .service(link_biometric_id)
        .service(ignore_biometric_id)
        .service(override_attendance);
}

define_page!(UnmatchedPunchPage, UnmatchedPunch);

#[derive(Serialize, ToSchema)]
struct PunchResult {
    outcome: PunchOutcome,
}

/// Counts of biometric IDs, not of punches.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct UnmatchedCounts {
    unmatched_count: i64,
    ignored_count: i64,
}

#[derive(Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct UnmatchedFilter {
    /// True lists the ignored IDs instead.
    is_ignored: Option<bool>,
}

#[utoipa::path(
    tag = "devices",
    security(()),
    request_body = PunchRequest,
    responses((status = 200, description = "The punch is stored", body = PunchResult))
)]
#[post("/device/punch")]
async fn record_punch(state: State, body: JsonBody<PunchRequest>) -> AppResult<Json<PunchResult>> {
    let outcome = services::punches::record_punch(&state, &body).await?;
    Ok(Json(PunchResult { outcome }))
}

#[utoipa::path(
    tag = "devices",
    params(BranchFilter, UnmatchedFilter, PageRequest),
    responses((status = 200, description = "One item per ID, newest first", body = UnmatchedPunchPage))
)]
#[get("/unmatched-punches")]
async fn list_unmatched_punches(
    state: State,
    scope: DeskScope,
    branch: QueryParams<BranchFilter>,
    filter: QueryParams<UnmatchedFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<UnmatchedPunchPage>> {
    let branch_ids = scope.select_branches(branch.branch_id)?;
    let (gym_id, is_ignored) = (scope.gym.id, filter.is_ignored.unwrap_or(false));
    let connection = state.get_connection().await?;
    let rows =
        unmatched::list_unmatched_punches(&connection, gym_id, &branch_ids, is_ignored, &page);
    Ok(Json(rows.await?.into()))
}

#[utoipa::path(
    tag = "devices",
    params(BranchFilter),
    responses((status = 200, description = "How many IDs no member has", body = UnmatchedCounts))
)]
#[get("/unmatched-punches/counts")]
async fn get_unmatched_counts(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchFilter>,
) -> AppResult<Json<UnmatchedCounts>> {
    let branch_ids = scope.select_branches(filter.branch_id)?;
    let connection = state.get_connection().await?;
    let (unmatched_count, ignored_count) = try_join!(
        unmatched::count_unmatched_ids(&connection, scope.gym.id, &branch_ids, false),
        unmatched::count_unmatched_ids(&connection, scope.gym.id, &branch_ids, true),
    )?;
    Ok(Json(UnmatchedCounts {
        unmatched_count,
        ignored_count,
    }))
}

#[utoipa::path(
    tag = "devices",
    request_body = LinkPunchesRequest,
    responses((status = 200, description = "The member; earlier punches are now attendance", body = Member))
)]
#[post("/unmatched-punches/link")]
async fn link_biometric_id(
    state: State,
    scope: DeskScope,
    body: JsonBody<LinkPunchesRequest>,
) -> AppResult<Json<Member>> {
    services::punches::unmatched::link_biometric_id(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "devices",
    request_body = IgnorePunchesRequest,
    responses((status = 200, description = "The ignored or restored ID", body = UnmatchedPunch))
)]
#[post("/unmatched-punches/ignore")]
async fn ignore_biometric_id(
    state: State,
    scope: DeskScope,
    body: JsonBody<IgnorePunchesRequest>,
) -> AppResult<Json<UnmatchedPunch>> {
    services::punches::unmatched::ignore_biometric_id(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "attendance",
    params(("id" = AttendanceId, Path)),
    request_body = OverrideRequest,
    responses((status = 200, description = "The attendance, no longer flagged", body = Attendance))
)]
#[post("/attendance/{id}/override")]
async fn override_attendance(
    state: State,
    scope: DeskScope,
    id: Path<AttendanceId>,
    body: JsonBody<OverrideRequest>,
) -> AppResult<Json<Attendance>> {
    services::punches::flags::override_attendance(&state, &scope, *id, &body)
        .await
        .map(Json)
}
