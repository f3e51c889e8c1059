use super::prelude::*;
use crate::db::gym_settings::GymSettings;
use crate::services::gym_settings::GymSettingsRequest;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_gym_settings)
        .service(update_gym_settings);
}

#[utoipa::path(
    tag = "gym",
    responses((status = 200, description = "The gym's settings", body = GymSettings))
)]
#[get("/gym/settings")]
async fn get_gym_settings(state: State, scope: AdminScope) -> AppResult<Json<GymSettings>> {
    let connection = state.get_connection().await?;
    db::gym_settings::find_gym_settings(&connection, scope.gym.id)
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
