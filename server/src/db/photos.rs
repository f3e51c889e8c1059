use super::prelude::*;
use super::schema::{member_photos, members};
use crate::domain::access::{AccessScope, Role};
use crate::domain::ids::{GymId, MemberId, PhotoId};

/// Replaces or, with `None`, removes the member's photo. Each photo has a new random id.
pub async fn replace_photo(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    jpeg: Option<&[u8]>,
) -> AppResult<()> {
    diesel::delete(member_photos::table)
        .filter(member_photos::gym_id.eq(gym_id))
        .filter(member_photos::member_id.eq(member_id))
        .execute(&mut connection)
        .await?;
    let photo_id = PhotoId(uuid::Uuid::new_v4());
    if let Some(jpeg) = jpeg {
        diesel::insert_into(member_photos::table)
            .values((
                member_photos::gym_id.eq(gym_id),
                member_photos::id.eq(photo_id),
                member_photos::member_id.eq(member_id),
                member_photos::jpeg.eq(jpeg),
            ))
            .execute(&mut connection)
            .await?;
    }
    diesel::update(members::table.find((gym_id, member_id)))
        .set(members::photo_id.eq(jpeg.map(|_| photo_id)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// An employee learns a photo's random id only from a record in their scope, such as a roster or a
/// visitor's card, so knowing the id is the permission. A member reads only their own profiles.
pub async fn find_photo(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    photo_id: PhotoId,
) -> AppResult<Vec<u8>> {
    member_photos::table
        .find((scope.gym.id, photo_id))
        .select((member_photos::member_id, member_photos::jpeg))
        .get_result::<(MemberId, Vec<u8>)>(&mut connection)
        .await
        .optional()?
        .filter(|(member_id, _)| scope.role != Role::Member || scope.member_ids.contains(member_id))
        .map(|(_, jpeg)| jpeg)
        .ok_or_else(|| AppError::not_found("photo", photo_id))
}
