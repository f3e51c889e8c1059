//! Which staff user found which member of another branch, by pass or phone number.

use diesel::dsl::exists;
use jiff::{SignedDuration, Timestamp};

use super::members::Member;
use super::prelude::*;
use super::schema::visitor_lookups;
use crate::domain::access::AccessScope;
use crate::domain::ids::MemberId;

const LOOKUP_LIFETIME: SignedDuration = SignedDuration::from_hours(1);

/// Lets the caller fetch the photo of `member`. Writes nothing for a member of their own branches.
pub async fn record_lookup(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    member: &Member,
    now: Timestamp,
) -> AppResult<()> {
    use visitor_lookups::{gym_id, looked_up_at, member_id, user_id};
    if scope.manages_branch(member.branch_id) {
        return Ok(());
    }
    diesel::insert_into(visitor_lookups::table)
        .values((
            gym_id.eq(scope.gym.id),
            member_id.eq(member.id),
            user_id.eq(scope.user_id),
            looked_up_at.eq(now),
        ))
        .on_conflict((gym_id, member_id, user_id))
        .do_update()
        .set(looked_up_at.eq(now))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn has_recent_lookup(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
    now: Timestamp,
) -> AppResult<bool> {
    let lookups = visitor_lookups::table
        .find((scope.gym.id, member_id, scope.user_id))
        .filter(visitor_lookups::looked_up_at.gt(now - LOOKUP_LIFETIME));
    Ok(diesel::select(exists(lookups))
        .get_result(&mut connection)
        .await?)
}
