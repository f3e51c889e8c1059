use actix_web::web;
use serde_json::Value;

use super::prelude::*;
use crate::db::passkeys::Passkey;
use crate::db::sessions::Caller;
use crate::domain::ids::PasskeyId;
use crate::domain::passkeys::{PasskeyPlatform, RelyingParty};
use crate::services::passkeys::{AssertionRequest, PasskeyChallenge, PasskeyRequest};
use crate::services::tokens::TokenPair;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_sign_in_methods)
        .service(start_passkey_sign_in)
        .service(verify_passkey)
        .service(start_passkey_registration)
        .service(create_passkey)
        .service(list_passkeys)
        .service(delete_passkey)
        .route(
            "/.well-known/apple-app-site-association",
            web::get().to(get_apple_association),
        )
        .route(
            "/.well-known/assetlinks.json",
            web::get().to(get_asset_links),
        );
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignInMethods {
    /// The platforms for which passkeys are configured. One-time codes always work.
    passkey_platforms: Vec<PasskeyPlatform>,
}

#[derive(Serialize, ToSchema)]
struct PasskeyList {
    items: Vec<Passkey>,
}

#[utoipa::path(
    tag = "auth",
    security(()),
    responses((status = 200, description = "How users can sign in", body = SignInMethods))
)]
#[get("/auth/methods")]
async fn get_sign_in_methods(state: State) -> Json<SignInMethods> {
    let relying_party = state.relying_party.as_deref();
    let passkey_platforms = relying_party.map_or_else(Vec::new, RelyingParty::list_platforms);
    Json(SignInMethods { passkey_platforms })
}

#[utoipa::path(
    tag = "auth",
    security(()),
    responses((status = 200, description = "A challenge for any passkey", body = PasskeyChallenge))
)]
#[post("/auth/passkey/challenge")]
async fn start_passkey_sign_in(state: State) -> AppResult<Json<PasskeyChallenge>> {
    services::passkeys::start_sign_in(&state).await.map(Json)
}

#[utoipa::path(
    tag = "auth",
    security(()),
    request_body = AssertionRequest,
    responses((status = 200, description = "The tokens of a new session", body = TokenPair))
)]
#[post("/auth/passkey/verify")]
async fn verify_passkey(
    state: State,
    body: JsonBody<AssertionRequest>,
) -> AppResult<Json<TokenPair>> {
    services::passkeys::finish_sign_in(&state, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "passkeys",
    responses((status = 200, description = "A challenge for a new passkey", body = PasskeyChallenge))
)]
#[post("/passkeys/challenge")]
async fn start_passkey_registration(
    state: State,
    caller: Caller,
) -> AppResult<Json<PasskeyChallenge>> {
    services::passkeys::start_registration(&state, caller.account_id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "passkeys",
    request_body = PasskeyRequest,
    responses((status = 200, description = "The registered passkey", body = Passkey))
)]
#[post("/passkeys")]
async fn create_passkey(
    state: State,
    caller: Caller,
    body: JsonBody<PasskeyRequest>,
) -> AppResult<Json<Passkey>> {
    services::passkeys::finish_registration(&state, caller.account_id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "passkeys",
    responses((status = 200, description = "The account's passkeys, oldest first", body = PasskeyList))
)]
#[get("/passkeys")]
async fn list_passkeys(state: State, caller: Caller) -> AppResult<Json<PasskeyList>> {
    let connection = state.get_connection().await?;
    let items = db::passkeys::list_passkeys(&connection, caller.account_id).await?;
    Ok(Json(PasskeyList { items }))
}

#[utoipa::path(
    tag = "passkeys",
    params(("id" = PasskeyId, Path)),
    responses((status = 204, description = "The passkey is removed"))
)]
#[delete("/passkeys/{id}")]
async fn delete_passkey(
    state: State,
    caller: Caller,
    id: Path<PasskeyId>,
) -> AppResult<HttpResponse> {
    let connection = state.get_connection().await?;
    db::passkeys::delete_passkey(&connection, caller.account_id, *id).await?;
    Ok(HttpResponse::NoContent().finish())
}

async fn get_apple_association(state: State) -> AppResult<Json<Value>> {
    let relying_party = state.relying_party.as_deref();
    let document = relying_party.and_then(RelyingParty::build_apple_association);
    (document.map(Json)).ok_or_else(|| AppError::not_found("setting", "PASSKEY_IOS_APP_ID"))
}

async fn get_asset_links(state: State) -> AppResult<Json<Value>> {
    let relying_party = state.relying_party.as_deref();
    let document = relying_party.and_then(RelyingParty::build_asset_links);
    (document.map(Json))
        .ok_or_else(|| AppError::not_found("setting", "PASSKEY_ANDROID_FINGERPRINTS"))
}
