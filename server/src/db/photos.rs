use diesel::dsl::exists;
use jiff::Timestamp;

use super::bookings::match_booking_slot;
use super::prelude::*;
use super::schema::{attendance, bookings, member_photos, members, slots};
use super::visitor_lookups::has_recent_lookup;
use crate::domain::access::{AccessScope, Role};
use crate::domain::ids::{BranchId, GymId, MemberId, PhotoId};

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

/// Finds the photo of a member whom the caller may read, has on a roster, or admits as a visitor.
pub async fn find_photo(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    photo_id: PhotoId,
    now: Timestamp,
) -> AppResult<Vec<u8>> {
    let build_error = || AppError::not_found("photo", photo_id);
    let is_photo_member = members::gym_id
        .eq(member_photos::gym_id)
        .and(members::id.eq(member_photos::member_id));
    let (member_id, home_branch_id, jpeg): (MemberId, BranchId, Vec<u8>) = member_photos::table
        .inner_join(members::table.on(is_photo_member))
        .filter(member_photos::gym_id.eq(scope.gym.id))
        .filter(member_photos::id.eq(photo_id))
        .select((members::id, members::branch_id, member_photos::jpeg))
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(build_error)?;
    let is_visible = scope.can_read_member(member_id, home_branch_id)
        || is_on_roster(connection, scope, member_id).await?
        || is_visitor(connection, scope, member_id, now).await?;
    is_visible.then_some(jpeg).ok_or_else(build_error)
}

/// Whether `member_id` is on the roster of a slot that the caller teaches or whose branch they manage.
async fn is_on_roster(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<bool> {
    if scope.role == Role::Member {
        return Ok(false);
    }
    let is_managed_slot = slots::branch_id.eq_any(scope.select_branches(None)?);
    let entries = bookings::table
        .inner_join(slots::table.on(match_booking_slot()))
        .filter(bookings::gym_id.eq(scope.gym.id))
        .filter(bookings::member_id.eq(member_id))
        .filter((bookings::cancelled_at.is_null()).or(bookings::is_late_cancellation))
        .filter(slots::trainer_id.eq(scope.user_id).or(is_managed_slot));
    Ok(diesel::select(exists(entries))
        .get_result(&mut connection)
        .await?)
}

/// Whether `member_id` has attendance at a branch that the caller manages, or was just looked up.
async fn is_visitor(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
    now: Timestamp,
) -> AppResult<bool> {
    if !scope.role.is_desk() {
        return Ok(false);
    }
    let branch_attendance = attendance::table
        .filter(attendance::gym_id.eq(scope.gym.id))
        .filter(attendance::member_id.eq(member_id))
        .filter(attendance::branch_id.eq_any(&scope.branch_ids));
    let has_attendance: bool = diesel::select(exists(branch_attendance))
        .get_result(&mut connection)
        .await?;
    Ok(has_attendance || has_recent_lookup(connection, scope, member_id, now).await?)
}
