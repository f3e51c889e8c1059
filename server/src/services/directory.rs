//! Syncs the desk's offline copy of a branch's members.

use std::collections::HashSet;

use diesel_async::AsyncPgConnection;
use serde::Serialize;
use utoipa::ToSchema;
use uuid::Uuid;

use super::state::AppState;
use crate::db;
use crate::db::directory::{EntryKey, find_revision_token};
use crate::db::members::Member;
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, GymId, MemberId};
use crate::domain::pagination::{PageRequest, encode_cursor};
use crate::error::AppResult;

/// The last entry that the client has, and the token of that entry's revision.
type Cursor = (EntryKey, Uuid);

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DirectoryChanges {
    /// True when the request had no cursor of this database. Discard the copy before applying.
    pub is_reset: bool,
    /// The members who were added or changed.
    pub members: Vec<Member>,
    /// The members who were deleted or moved to another branch.
    pub removed_ids: Vec<MemberId>,
    /// The `cursor` of the next request; null while the branch has never had a member.
    #[schema(required = true)]
    pub cursor: Option<String>,
    /// True when the next request should follow at once.
    pub has_more: bool,
}

/// Returns one page of changes. Its cost depends on the page's limit, not on the branch's size.
pub async fn list_directory_changes(
    state: &AppState,
    scope: &AccessScope,
    branch_id: BranchId,
    page: &PageRequest,
) -> AppResult<DirectoryChanges> {
    scope.require_branch(branch_id)?;
    let gym_id = scope.gym.id;
    let requested_cursor = page.decode_cursor::<Cursor>()?;
    let limit = i64::from(page.item_limit());
    let numbered_count = number_entries(state, gym_id, branch_id, limit).await?;

    let connection = state.get_connection().await?;
    let after = validate_cursor(&connection, gym_id, branch_id, requested_cursor).await?;
    let keys = db::directory::list_entries(&connection, gym_id, branch_id, after, limit).await?;
    let member_ids: Vec<MemberId> = keys.iter().map(|(_, member_id)| *member_id).collect();
    let mut members = db::members::list_members_by_ids(&connection, gym_id, &member_ids).await?;
    members.retain(|member| member.branch_id == branch_id && member.deleted_at.is_none());
    let present_ids: HashSet<MemberId> = members.iter().map(|member| member.id).collect();

    let cursor = match keys.last() {
        Some(key) => find_revision_token(&connection, gym_id, branch_id, key.0)
            .await?
            .map(|token| (*key, token)),
        None => after.and(requested_cursor),
    };
    Ok(DirectoryChanges {
        is_reset: after.is_none(),
        members,
        removed_ids: member_ids
            .into_iter()
            .filter(|member_id| !present_ids.contains(member_id))
            .collect(),
        cursor: cursor.as_ref().map(encode_cursor).transpose()?,
        has_more: keys.len().max(numbered_count) as i64 == limit,
    })
}

async fn number_entries(
    state: &AppState,
    gym_id: GymId,
    branch_id: BranchId,
    limit: i64,
) -> AppResult<usize> {
    // Most requests find no change, and then take no lock and write nothing.
    let connection = state.get_connection().await?;
    if !db::directory::has_unnumbered_entries(&connection, gym_id, branch_id).await? {
        return Ok(0);
    }
    drop(connection);
    state
        .run_transaction(async |transaction| {
            db::directory::number_entries(transaction, gym_id, branch_id, limit).await
        })
        .await
}

/// Returns the cursor's position, or `None` when this branch's log never had its revision.
async fn validate_cursor(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    cursor: Option<Cursor>,
) -> AppResult<Option<EntryKey>> {
    let Some((key, token)) = cursor else {
        return Ok(None);
    };
    let stored_token = find_revision_token(connection, gym_id, branch_id, key.0).await?;
    Ok((stored_token == Some(token)).then_some(key))
}
