use base64::Engine;
use base64::prelude::BASE64_STANDARD;

use super::input::MAX_BODY_BYTES;
use super::prelude::*;
use crate::db::members::Member;
use crate::domain::ids::{MemberId, PhotoId};
use crate::domain::photos::MAX_PHOTO_BYTES;
use crate::services::photos::Photo;

/// Base64 takes four bytes for every three.
const MAX_PHOTO_BODY_BYTES: usize = MAX_PHOTO_BYTES / 3 * 4 + MAX_BODY_BYTES;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_photo)
        .service(replace_member_photo)
        .service(delete_member_photo);
}

#[utoipa::path(
    tag = "photos",
    params(("id" = PhotoId, Path)),
    responses((status = 200, description = "The photo, which never changes", body = Photo))
)]
#[get("/photos/{id}")]
async fn get_photo(state: State, scope: AccessScope, id: Path<PhotoId>) -> AppResult<Json<Photo>> {
    let connection = state.get_connection().await?;
    let jpeg = db::photos::find_photo(&connection, &scope, *id, state.clock.now()).await?;
    Ok(Json(Photo {
        base64: BASE64_STANDARD.encode(jpeg),
    }))
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    request_body = Photo,
    responses((status = 200, description = "The member with a new photoId", body = Member))
)]
#[put("/members/{id}/photo")]
async fn replace_member_photo(
    state: State,
    scope: DeskScope,
    id: Path<MemberId>,
    body: JsonBody<Photo, MAX_PHOTO_BODY_BYTES>,
) -> AppResult<Json<Member>> {
    services::photos::replace_photo(&state, &scope, *id, Some(body.0))
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "members",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The member without a photo", body = Member))
)]
#[delete("/members/{id}/photo")]
async fn delete_member_photo(
    state: State,
    scope: DeskScope,
    id: Path<MemberId>,
) -> AppResult<Json<Member>> {
    services::photos::replace_photo(&state, &scope, *id, None)
        .await
        .map(Json)
}
