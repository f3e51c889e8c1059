use super::prelude::*;
use crate::db::branches::Branch;
use crate::db::sessions::Caller;
use crate::domain::gyms::Gym;
use crate::services::gyms::{BranchRequest, GymSetupRequest};

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_gym).service(create_branch);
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
