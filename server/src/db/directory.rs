//! The change log of each branch's members. The migration explains how it is numbered.

use uuid::Uuid;

use super::prelude::*;
use super::schema::{branches, directory_entries as entries, directory_revisions as revisions};
use crate::domain::ids::{BranchId, GymId, MemberId};

/// An entry's position in the log: its revision, then its member.
pub type EntryKey = (i64, MemberId);

pub async fn has_unnumbered_entries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
) -> AppResult<bool> {
    let unnumbered = entries::table
        .filter(entries::gym_id.eq(gym_id))
        .filter(entries::branch_id.eq(branch_id))
        .filter(entries::revision.is_null());
    Ok(diesel::select(diesel::dsl::exists(unnumbered))
        .get_result(&mut connection)
        .await?)
}

/// Gives the branch's next revision to at most `limit` entries, and returns their count.
/// Call it in a transaction: the branch's row lock makes revisions commit in order.
pub async fn number_entries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    limit: i64,
) -> AppResult<usize> {
    branches::table
        .find((gym_id, branch_id))
        .select(branches::id)
        .for_no_key_update()
        .execute(&mut connection)
        .await?;
    let branch_entries = entries::table
        .filter(entries::gym_id.eq(gym_id))
        .filter(entries::branch_id.eq(branch_id));
    // A locked entry belongs to a write that has not committed. A later request numbers it.
    let member_ids: Vec<MemberId> = branch_entries
        .filter(entries::revision.is_null())
        .select(entries::member_id)
        .limit(limit)
        .for_update()
        .skip_locked()
        .load(&mut connection)
        .await?;
    if member_ids.is_empty() {
        return Ok(0);
    }
    let revision = insert_revision(connection, gym_id, branch_id).await?;
    Ok(
        diesel::update(branch_entries.filter(entries::member_id.eq_any(member_ids)))
            .set(entries::revision.eq(revision))
            .execute(&mut connection)
            .await?,
    )
}

async fn insert_revision(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
) -> AppResult<i64> {
    let last_revision: Option<i64> = revisions::table
        .filter(revisions::gym_id.eq(gym_id))
        .filter(revisions::branch_id.eq(branch_id))
        .select(diesel::dsl::max(revisions::revision))
        .get_result(&mut connection)
        .await?;
    let revision = last_revision.unwrap_or(0) + 1;
    diesel::insert_into(revisions::table)
        .values((
            revisions::gym_id.eq(gym_id),
            revisions::branch_id.eq(branch_id),
            revisions::revision.eq(revision),
            revisions::token.eq(Uuid::new_v4()),
        ))
        .execute(&mut connection)
        .await?;
    Ok(revision)
}

pub async fn find_revision_token(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    revision: i64,
) -> AppResult<Option<Uuid>> {
    Ok(revisions::table
        .find((gym_id, branch_id, revision))
        .select(revisions::token)
        .get_result(&mut connection)
        .await
        .optional()?)
}

/// Lists the numbered entries that follow `after`, in order.
pub async fn list_entries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    after: Option<EntryKey>,
    limit: i64,
) -> AppResult<Vec<EntryKey>> {
    let (revision, member_id) = after.unwrap_or((0, MemberId(Uuid::nil())));
    Ok(entries::table
        .filter(entries::gym_id.eq(gym_id))
        .filter(entries::branch_id.eq(branch_id))
        .filter(entries::revision.ge(revision))
        .filter(
            entries::revision
                .gt(revision)
                .or(entries::member_id.gt(member_id)),
        )
        .order((entries::revision, entries::member_id))
        .limit(limit)
        .select((entries::revision.assume_not_null(), entries::member_id))
        .load(&mut connection)
        .await?)
}
