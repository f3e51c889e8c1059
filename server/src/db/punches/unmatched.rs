//! Punches whose biometric ID no member of the branch has, grouped by that ID.

use diesel::dsl::sql;
use diesel::sql_types::{Bool, Timestamptz};
use diesel::upsert::excluded;
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use crate::db::prelude::*;
use crate::db::schema::{punches, unmatched_punches};
use crate::domain::ids::{BranchId, GymId, MemberId};
use crate::domain::members::BiometricId;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::punches::PunchStatus;

#[diesel::declare_sql_function]
extern "SQL" {
    fn greatest(first: Timestamptz, second: Timestamptz) -> Timestamptz;
}

#[derive(Debug, Insertable, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = unmatched_punches)]
#[serde(rename_all = "camelCase")]
pub struct UnmatchedPunch {
    #[serde(skip)]
    pub gym_id: GymId,
    pub branch_id: BranchId,
    pub biometric_id: String,
    pub punch_count: i32,
    pub last_punched_at: Timestamp,
    pub is_ignored: bool,
}

/// Adds `rows` to the stored counts. They must be distinct, and sorted to avoid deadlocks.
pub async fn add_unmatched_punches(
    mut connection: &AsyncPgConnection,
    rows: &[UnmatchedPunch],
) -> AppResult<()> {
    use unmatched_punches::{biometric_id, branch_id, gym_id, last_punched_at, punch_count};
    diesel::insert_into(unmatched_punches::table)
        .values(rows)
        .on_conflict((gym_id, branch_id, biometric_id))
        .do_update()
        .set((
            punch_count.eq(punch_count + excluded(punch_count)),
            last_punched_at.eq(greatest(last_punched_at, excluded(last_punched_at))),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Lists the IDs by their last punch, newest first.
pub async fn list_unmatched_punches(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    is_ignored: bool,
    page: &PageRequest,
) -> AppResult<Page<UnmatchedPunch>> {
    use unmatched_punches::{biometric_id, branch_id, last_punched_at};
    let mut query = unmatched_punches::table
        .filter(unmatched_punches::gym_id.eq(gym_id))
        .filter(branch_id.eq_any(branch_ids))
        .filter(unmatched_punches::is_ignored.eq(is_ignored))
        .select(UnmatchedPunch::as_select())
        .into_boxed();
    if let Some((time, last_branch_id, last_id)) =
        page.decode_cursor::<(Timestamp, BranchId, BiometricId)>()?
    {
        let is_same_branch = branch_id.eq(last_branch_id);
        let follows_id = branch_id
            .gt(last_branch_id)
            .or(is_same_branch.and(biometric_id.gt(last_id)));
        query = query
            .filter(last_punched_at.le(time))
            .filter(last_punched_at.lt(time).or(follows_id));
    }
    let rows = query
        .order((last_punched_at.desc(), branch_id, biometric_id))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| {
        (row.last_punched_at, row.branch_id, row.biometric_id.clone())
    })
}

pub async fn count_unmatched_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    is_ignored: bool,
) -> AppResult<i64> {
    Ok(unmatched_punches::table
        .filter(unmatched_punches::gym_id.eq(gym_id))
        .filter(unmatched_punches::branch_id.eq_any(branch_ids))
        .filter(unmatched_punches::is_ignored.eq(is_ignored))
        .count()
        .get_result(&mut connection)
        .await?)
}

pub async fn update_is_ignored(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    biometric_id: &str,
    is_ignored: bool,
) -> AppResult<UnmatchedPunch> {
    diesel::update(unmatched_punches::table.find((gym_id, branch_id, biometric_id)))
        .set(unmatched_punches::is_ignored.eq(is_ignored))
        .returning(UnmatchedPunch::as_returning())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("unmatched biometric ID", biometric_id))
}

/// Deletes and returns the rows of those `biometric_ids` that are unmatched.
pub async fn delete_unmatched_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    biometric_ids: &[&str],
) -> AppResult<Vec<UnmatchedPunch>> {
    Ok(diesel::delete(unmatched_punches::table)
        .filter(unmatched_punches::gym_id.eq(gym_id))
        .filter(unmatched_punches::branch_id.eq(branch_id))
        .filter(unmatched_punches::biometric_id.eq_any(biometric_ids))
        .returning(UnmatchedPunch::as_returning())
        .get_results(&mut connection)
        .await?)
}

/// Gives the punches of `unmatched` to `member_id`, or marks them ignored for `None`. Returns
/// their times.
pub async fn assign_punches(
    mut connection: &AsyncPgConnection,
    unmatched: &UnmatchedPunch,
    member_id: Option<MemberId>,
) -> AppResult<Vec<Timestamp>> {
    let status = member_id.map_or(PunchStatus::Ignored, |_| PunchStatus::Matched);
    Ok(diesel::update(punches::table)
        .filter(punches::gym_id.eq(unmatched.gym_id))
        .filter(punches::branch_id.eq(unmatched.branch_id))
        .filter(punches::biometric_id.eq(&unmatched.biometric_id))
        // A literal, because a partial index does not match a bind parameter.
        .filter(sql::<Bool>("status = 'unmatched'"))
        .set((punches::status.eq(status), punches::member_id.eq(member_id)))
        .returning(punches::punched_at)
        .get_results(&mut connection)
        .await?)
}
