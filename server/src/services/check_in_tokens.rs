use super::member_summary::publish_member_change;
use super::state::AppState;
use crate::db;
use crate::domain::access::AccessScope;
use crate::domain::check_in_tokens::CheckInToken;
use crate::domain::ids::MemberId;
use crate::error::AppResult;

/// Replaces the pass of the caller's own profile, or of a member of a branch that they manage.
pub async fn reissue_token(
    state: &AppState,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<CheckInToken> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            let member = db::members::find_member(transaction, scope, member_id).await?;
            db::check_in_tokens::replace_token(transaction, gym_id, member.id).await?;
            publish_member_change(transaction, gym_id, &member);
            db::check_in_tokens::find_or_insert_token(transaction, gym_id, member.id).await
        })
        .await
}
