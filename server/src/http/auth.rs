use super::prelude::*;
use crate::db::sessions::Caller;
use crate::services::auth::{CodeRequest, VerifyRequest};
use crate::services::sessions::{RefreshRequest, SwitchGymRequest};
use crate::services::tokens::TokenPair;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(request_code)
        .service(verify_code)
        .service(refresh_tokens)
        .service(sign_out)
        .service(sign_out_everywhere)
        .service(switch_gym);
}

#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = CodeRequest,
    responses((status = 204, description = "A six-digit code was mailed"))
)]
#[post("/auth/code")]
async fn request_code(state: State, body: JsonBody<CodeRequest>) -> AppResult<HttpResponse> {
    services::auth::send_code(&state, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = VerifyRequest,
    responses((status = 200, description = "The tokens of a new session", body = TokenPair))
)]
#[post("/auth/verify")]
async fn verify_code(state: State, body: JsonBody<VerifyRequest>) -> AppResult<Json<TokenPair>> {
    services::auth::verify_code(&state, &body).await.map(Json)
}

#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = RefreshRequest,
    responses((status = 200, description = "The next tokens of the session", body = TokenPair))
)]
#[post("/auth/refresh")]
async fn refresh_tokens(
    state: State,
    body: JsonBody<RefreshRequest>,
) -> AppResult<Json<TokenPair>> {
    services::sessions::refresh_session(&state, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = RefreshRequest,
    responses((status = 204, description = "The session's tokens are revoked"))
)]
#[post("/auth/sign-out")]
async fn sign_out(state: State, body: JsonBody<RefreshRequest>) -> AppResult<HttpResponse> {
    services::sessions::end_session(&state, &body).await?;
    Ok(HttpResponse::NoContent().finish())
}

#[utoipa::path(
    tag = "auth",
    request_body = SwitchGymRequest,
    responses((status = 200, description = "The tokens of a new session in that gym", body = TokenPair))
)]
#[post("/auth/switch-gym")]
async fn switch_gym(
    state: State,
    caller: Caller,
    body: JsonBody<SwitchGymRequest>,
) -> AppResult<Json<TokenPair>> {
    services::sessions::switch_gym(&state, &caller, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "auth",
    responses((status = 204, description = "Every session of the caller's account has ended"))
)]
#[post("/auth/sign-out-everywhere")]
async fn sign_out_everywhere(state: State, caller: Caller) -> AppResult<HttpResponse> {
    services::sessions::end_account_sessions(&state, &caller).await?;
    Ok(HttpResponse::NoContent().finish())
}
