use super::members::MemberPage;
use super::prelude::*;
use crate::db::members::Member;
use crate::domain::ids::MemberId;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_deleted_members)
        .service(delete_member)
        .service(restore_member)
        .service(erase_member);
}

#[utoipa::path(
    tag = "members",
    params(PageRequest),
    responses((status = 200, description = "Deleted members, latest first", body = MemberPage))
)]
#[get("/deleted-members")]
async fn list_deleted_members(
    state: State,
    scope: AdminScope,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<MemberPage>> {
    let connection = state.get_connection().await?;
    let members = db::deleted_members::list_deleted_members(&connection, scope.gym.id, &page);
    Ok(Json(members.await?.into()))
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The deleted member", body = Member))
)]
#[delete("/members/{id}")]
async fn delete_member(
    state: State,
    scope: AdminScope,
    id: Path<MemberId>,
) -> AppResult<Json<Member>> {
    services::deleted_members::delete_member(&state, &scope, *id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The restored member", body = Member))
)]
#[post("/members/{id}/restoration")]
async fn restore_member(
    state: State,
    scope: AdminScope,
    id: Path<MemberId>,
) -> AppResult<Json<Member>> {
    services::deleted_members::restore_member(&state, &scope, *id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The member without personal details", body = Member))
)]
#[post("/members/{id}/erasure")]
async fn erase_member(
    state: State,
    scope: AdminScope,
    id: Path<MemberId>,
) -> AppResult<Json<Member>> {
    services::deleted_members::erase_member(&state, &scope, *id)
        .await
        .map(Json)
}
