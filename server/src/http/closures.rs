use super::prelude::*;
use crate::db::closures::Closure;
use crate::domain::ids::ClosureId;
use crate::services::closures::{ClosurePeriod, ClosurePreview, ClosureRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_closures)
        .service(preview_closure)
        .service(create_closure)
        .service(reopen_closure);
}

define_page!(ClosurePage, Closure);

#[utoipa::path(
    tag = "schedule",
    params(BranchFilter),
    responses((status = 200, description = "Current and future closures", body = ClosurePage))
)]
#[get("/closures")]
async fn list_closures(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchFilter>,
) -> AppResult<Json<ClosurePage>> {
    let branch_ids = scope.select_branches(filter.branch_id)?;
    let today = scope.gym.to_local_date(state.clock.now());
    let connection = state.get_connection().await?;
    let closures =
        db::closures::list_closures(&connection, scope.gym.id, &branch_ids, today).await?;
    Ok(Json(closures.into()))
}

#[utoipa::path(
    tag = "schedule",
    request_body = ClosurePeriod,
    responses((status = 200, description = "What the closure would affect", body = ClosurePreview))
)]
#[post("/closures/preview")]
async fn preview_closure(
    state: State,
    scope: DeskScope,
    body: JsonBody<ClosurePeriod>,
) -> AppResult<Json<ClosurePreview>> {
    services::closures::preview_closure(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    request_body = ClosureRequest,
    responses((status = 200, description = "The closure", body = Closure))
)]
#[post("/closures")]
async fn create_closure(
    state: State,
    scope: DeskScope,
    body: JsonBody<ClosureRequest>,
) -> AppResult<Json<Closure>> {
    services::closures::create_closure(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = ClosureId, Path)),
    responses((status = 200, description = "The closure, which closes no day from today on", body = Closure))
)]
#[post("/closures/{id}/reopening")]
async fn reopen_closure(
    state: State,
    scope: DeskScope,
    id: Path<ClosureId>,
) -> AppResult<Json<Closure>> {
    services::closures::reopening::reopen_closure(&state, &scope, *id)
        .await
        .map(Json)
}
