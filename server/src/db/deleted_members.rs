use jiff::Timestamp;

use super::members::Member;
use super::prelude::*;
use super::schema::members;
use crate::domain::ids::{GymId, MemberId};
use crate::domain::pagination::{Page, PageRequest};

/// Marks the member as deleted and frees their biometric ID.
pub async fn mark_member_deleted(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    now: Timestamp,
) -> AppResult<Member> {
    Ok(diesel::update(members::table.find((gym_id, member_id)))
        .set((
            members::deleted_at.eq(now),
            members::released_biometric_id.eq(members::biometric_id),
            members::biometric_id.eq(None::<String>),
        ))
        .returning(Member::as_returning())
        .get_result(&mut connection)
        .await?)
}

/// Undoes the deletion. The member gets their biometric ID back unless another has taken it.
pub async fn mark_member_restored(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member: &Member,
) -> AppResult<Member> {
    let row = members::table.find((gym_id, member.id));
    let released_id: Option<String> = row
        .select(members::released_biometric_id)
        .get_result(&mut connection)
        .await?;
    let holder_count: i64 = members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::branch_id.eq(member.branch_id))
        .filter(members::biometric_id.eq(&released_id))
        .count()
        .get_result(&mut connection)
        .await?;
    Ok(diesel::update(row)
        .set((
            members::deleted_at.eq(None::<Timestamp>),
            members::released_biometric_id.eq(None::<String>),
            members::biometric_id.eq(released_id.filter(|_| holder_count == 0)),
        ))
        .returning(Member::as_returning())
        .get_result(&mut connection)
        .await?)
}

/// Lists the restorable members of every branch, most recently deleted first.
pub async fn list_deleted_members(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    page: &PageRequest,
) -> AppResult<Page<Member>> {
    let mut query = members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::deleted_at.is_not_null())
        .filter(members::erased_at.is_null())
        .select(Member::as_select())
        .into_boxed();
    if let Some((time, id)) = page.decode_cursor::<(Timestamp, MemberId)>()? {
        query = query
            .filter(members::deleted_at.le(time))
            .filter(members::deleted_at.lt(time).or(members::id.lt(id)));
    }
    let rows = query
        .order((members::deleted_at.desc(), members::id.desc()))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |member| (member.deleted_at, member.id))
}
