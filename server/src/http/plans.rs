use super::prelude::*;
use crate::db::plans::Plan;
use crate::domain::ids::PlanId;
use crate::services::plans::PlanRequest;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_plans)
        .service(create_plan)
        .service(update_plan);
}

define_page!(PlanPage, Plan);

#[utoipa::path(
    tag = "plans",
    responses((status = 200, description = "Every plan, active ones first", body = PlanPage))
)]
#[get("/plans")]
async fn list_plans(state: State, scope: DeskScope) -> AppResult<Json<PlanPage>> {
    let connection = state.get_connection().await?;
    let plans = db::plans::list_plans(&connection, scope.gym.id).await?;
    Ok(Json(plans.into()))
}

#[utoipa::path(
    tag = "plans",
    request_body = PlanRequest,
    responses((status = 200, description = "The new plan", body = Plan))
)]
#[post("/plans")]
async fn create_plan(
    state: State,
    scope: AdminScope,
    body: JsonBody<PlanRequest>,
) -> AppResult<Json<Plan>> {
    services::plans::create_plan(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "plans",
    params(("id" = PlanId, Path)),
    request_body = PlanRequest,
    responses((status = 200, description = "The plan; past sales keep their terms", body = Plan))
)]
#[put("/plans/{id}")]
async fn update_plan(
    state: State,
    scope: AdminScope,
    id: Path<PlanId>,
    body: JsonBody<PlanRequest>,
) -> AppResult<Json<Plan>> {
    services::plans::update_plan(&state, &scope, *id, &body)
        .await
        .map(Json)
}
