use super::prelude::*;
use crate::db::sessions::Caller;
use crate::domain::gyms::Gym;
use crate::services::gyms::GymSetupRequest;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_gym);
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
