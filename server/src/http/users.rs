use super::prelude::*;
use crate::db::users::User;
use crate::domain::ids::UserId;
use crate::services::user_updates::UpdateUserRequest;
use crate::services::users::CreateUserRequest;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_users)
        .service(create_user)
        .service(update_user);
}

define_page!(UserPage, User);

#[utoipa::path(
    tag = "users",
    responses((status = 200, description = "The gym's admins, staff and trainers", body = UserPage))
)]
#[get("/users")]
async fn list_users(state: State, scope: AdminScope) -> AppResult<Json<UserPage>> {
    let connection = state.get_connection().await?;
    let users = db::users::list_employees(&connection, scope.gym.id).await?;
    Ok(Json(users.into()))
}

#[utoipa::path(
    tag = "users",
    request_body = CreateUserRequest,
    responses((status = 200, description = "The new user", body = User))
)]
#[post("/users")]
async fn create_user(
    state: State,
    scope: AdminScope,
    body: JsonBody<CreateUserRequest>,
) -> AppResult<Json<User>> {
    services::users::create_user(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "users",
    params(("id" = UserId, Path)),
    request_body = UpdateUserRequest,
    responses((status = 200, description = "The updated user", body = User))
)]
#[patch("/users/{id}")]
async fn update_user(
    state: State,
    scope: AdminScope,
    id: Path<UserId>,
    body: JsonBody<UpdateUserRequest>,
) -> AppResult<Json<User>> {
    services::user_updates::update_user(&state, &scope, *id, &body)
        .await
        .map(Json)
}
