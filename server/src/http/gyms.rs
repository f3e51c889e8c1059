use super::prelude::*;
use crate::db::branches::Branch;
use crate::db::gyms::GymSettings;
use crate::db::sessions::Caller;
use crate::domain::gyms::Gym;
use crate::domain::ids::BranchId;
use crate::services::gym_settings::GymSettingsRequest;
use crate::services::gyms::{BranchRequest, GymSetupRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(create_gym)
        .service(create_branch)
        .service(update_branch)
        .service(get_gym_settings)
        .service(update_gym_settings);
}

#[utoipa::path(
    tag = "gym",
    request_body = GymSetupRequest,
    responses((status = 200, description = "The new gym; the caller's tokens stay valid", body = Gym))
)]
#[post("/gym")]
async fn create_gym(
    state: State,
    caller: Caller,
    body: JsonBody<GymSetupRequest>,
) -> AppResult<Json<Gym>> {
    services::gyms::set_up_gym(&state, &caller, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "gym",
    request_body = BranchRequest,
    responses((status = 200, description = "The new branch", body = Branch))
)]
#[post("/branches")]
async fn create_branch(
    state: State,
    scope: AdminScope,
    body: JsonBody<BranchRequest>,
) -> AppResult<Json<Branch>> {
    services::gyms::create_branch(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "gym",
    params(("id" = BranchId, Path)),
    request_body = BranchRequest,
    responses((status = 200, description = "The updated branch", body = Branch))
)]
#[put("/branches/{id}")]
async fn update_branch(
    state: State,
    scope: AdminScope,
    id: Path<BranchId>,
    body: JsonBody<BranchRequest>,
) -> AppResult<Json<Branch>> {
    services::gyms::update_branch(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "gym",
    responses((status = 200, description = "The gym's settings", body = GymSettings))
)]
#[get("/gym/settings")]
async fn get_gym_settings(state: State, scope: AdminScope) -> AppResult<Json<GymSettings>> {
    let connection = state.get_connection().await?;
    db::gyms::find_gym_settings(&connection, scope.gym.id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "gym",
    request_body = GymSettingsRequest,
    responses((status = 200, description = "The updated settings", body = GymSettings))
)]
#[patch("/gym/settings")]
async fn update_gym_settings(
    state: State,
    scope: AdminScope,
    body: JsonBody<GymSettingsRequest>,
) -> AppResult<Json<GymSettings>> {
    services::gym_settings::update_gym_settings(&state, &scope, &body)
        .await
        .map(Json)
}
