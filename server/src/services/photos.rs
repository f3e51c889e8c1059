use base64::Engine;
use base64::prelude::BASE64_STANDARD;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::member_summary::publish_member_change;
use super::state::AppState;
use crate::db;
use crate::db::members::Member;
use crate::domain::access::AccessScope;
use crate::domain::ids::MemberId;
use crate::domain::photos::{MAX_PHOTO_BYTES, encode_photo};
use crate::error::{AppError, AppResult, ErrorCode};

#[derive(Serialize, Deserialize, ToSchema)]
pub struct Photo {
    /// A JPEG, PNG or WebP image in a request; a JPEG in a reply.
    pub base64: String,
}

/// Replaces the member's photo, or removes it when `photo` is `None`.
pub async fn replace_photo(
    state: &AppState,
    scope: &AccessScope,
    member_id: MemberId,
    photo: Option<Photo>,
) -> AppResult<Member> {
    let jpeg = tokio::task::spawn_blocking(move || photo.as_ref().map(convert_photo).transpose())
        .await??;
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let member = db::members::lock_member(transaction, scope, member_id).await?;
            db::photos::replace_photo(transaction, gym_id, member_id, jpeg.as_deref()).await?;
            publish_member_change(transaction, gym_id, &member);
            db::members::find_gym_member(transaction, gym_id, member_id).await
        })
        .await
}

fn convert_photo(photo: &Photo) -> AppResult<Vec<u8>> {
    let input = BASE64_STANDARD
        .decode(&photo.base64)
        .map_err(|error| AppError::invalid_field("base64", error.to_string()))?;
    if input.len() > MAX_PHOTO_BYTES {
        let message = format!(
            "photo must be at most {MAX_PHOTO_BYTES} bytes, got {}",
            input.len()
        );
        return Err(AppError::refused(ErrorCode::PayloadTooLarge, message));
    }
    encode_photo(&input).map_err(|error| AppError::invalid_field("base64", error.to_string()))
}
