use super::members::Member;
use super::prelude::*;
use super::schema::{check_in_tokens, members};
use crate::domain::check_in_tokens::CheckInToken;
use crate::domain::ids::{GymId, MemberId};
use crate::error::ErrorCode;

/// Returns the member's token. A member has none until it is first asked for.
pub async fn find_or_insert_token(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<CheckInToken> {
    diesel::insert_into(check_in_tokens::table)
        .values((
            check_in_tokens::gym_id.eq(gym_id),
            check_in_tokens::member_id.eq(member_id),
            check_in_tokens::token.eq(CheckInToken::generate()),
        ))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(check_in_tokens::table
        .find((gym_id, member_id))
        .select(check_in_tokens::token)
        .get_result(&mut connection)
        .await?)
}

/// Makes the member's current token, if there is one, stop working.
pub async fn replace_token(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<()> {
    diesel::update(check_in_tokens::table.find((gym_id, member_id)))
        .set(check_in_tokens::token.eq(CheckInToken::generate()))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds the member of any branch who holds `token` and is not deleted.
pub async fn find_token_holder(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    token: &CheckInToken,
) -> AppResult<Member> {
    let member_ids = check_in_tokens::table
        .filter(check_in_tokens::gym_id.eq(gym_id))
        .filter(check_in_tokens::token.eq(token))
        .select(check_in_tokens::member_id);
    members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::id.eq_any(member_ids))
        .filter(members::deleted_at.is_null())
        .select(Member::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::refused(ErrorCode::NotFound, "no member has this check-in token"))
}
