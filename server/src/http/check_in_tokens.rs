//! A member's pass. To check in with it, send it as `checkInToken` to `POST /attendance`.

use super::prelude::*;
use super::visitors::Visitor;
use crate::db::check_in_tokens::{find_or_insert_token, find_token_holder};
use crate::db::members::Member;
use crate::domain::check_in_tokens::CheckInToken;
use crate::domain::ids::MemberId;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_check_in_token)
        .service(reissue_check_in_token)
        .service(preview_check_in_token);
}

#[derive(Serialize, Deserialize, ToSchema)]
struct CheckInTokenBody {
    token: CheckInToken,
}

#[derive(Serialize, ToSchema)]
struct CheckInTokenHolder {
    visitor: Visitor,
    /// `null` when the member belongs to a branch outside the caller's scope.
    #[schema(required = true)]
    member: Option<Member>,
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The text of the member's QR code", body = CheckInTokenBody))
)]
#[get("/members/{id}/check-in-token")]
async fn get_check_in_token(
    state: State,
    scope: AccessScope,
    id: Path<MemberId>,
) -> AppResult<Json<CheckInTokenBody>> {
    let connection = state.get_connection().await?;
    let member = db::members::find_member(&connection, &scope, *id).await?;
    let token = find_or_insert_token(&connection, scope.gym.id, member.id).await?;
    Ok(Json(CheckInTokenBody { token }))
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The new token; the old one stops working", body = CheckInTokenBody))
)]
#[post("/members/{id}/check-in-token")]
async fn reissue_check_in_token(
    state: State,
    scope: AccessScope,
    id: Path<MemberId>,
) -> AppResult<Json<CheckInTokenBody>> {
    let token = services::check_in_tokens::reissue_token(&state, &scope, *id).await?;
    Ok(Json(CheckInTokenBody { token }))
}

/// A POST, so that the token stays out of URLs and access logs.
#[utoipa::path(
    tag = "members",
    request_body = CheckInTokenBody,
    responses((status = 200, description = "The member who holds the token", body = CheckInTokenHolder))
)]
#[post("/check-in-tokens/preview")]
async fn preview_check_in_token(
    state: State,
    scope: DeskScope,
    body: JsonBody<CheckInTokenBody>,
) -> AppResult<Json<CheckInTokenHolder>> {
    let connection = state.get_connection().await?;
    let member = find_token_holder(&connection, scope.gym.id, &body.token).await?;
    db::visitor_lookups::record_lookup(&connection, &scope, &member, state.clock.now()).await?;
    Ok(Json(CheckInTokenHolder {
        visitor: member.clone().into(),
        member: scope.manages_branch(member.branch_id).then_some(member),
    }))
}
