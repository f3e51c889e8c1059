use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::branches;
use crate::domain::ids::{BranchId, GymId};

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = branches)]
pub struct Branch {
    pub id: BranchId,
    pub name: String,
}

pub async fn insert_branch(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    name: &str,
    now: Timestamp,
) -> AppResult<Branch> {
    diesel::insert_into(branches::table)
        .values((
            branches::gym_id.eq(gym_id),
            branches::id.eq(BranchId::generate()),
            branches::name.eq(name),
            branches::created_at.eq(now),
        ))
        .returning(Branch::as_returning())
        .get_result(&mut connection)
        .await
        .map_err(map_duplicate_name)
}

/// Lists the branches with `branch_ids`, oldest first.
pub async fn list_branches(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
) -> AppResult<Vec<Branch>> {
    Ok(branches::table
        .filter(branches::gym_id.eq(gym_id))
        .filter(branches::id.eq_any(branch_ids))
        .order((branches::created_at, branches::id))
        .select(Branch::as_select())
        .load(&mut connection)
        .await?)
}

/// Lists every branch of the gym, oldest first.
pub async fn list_gym_branches(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<Vec<Branch>> {
    Ok(branches::table
        .filter(branches::gym_id.eq(gym_id))
        .order((branches::created_at, branches::id))
        .select(Branch::as_select())
        .load(&mut connection)
        .await?)
}

pub async fn find_branch(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
) -> AppResult<Branch> {
    let mut branches = list_branches(connection, gym_id, &[branch_id]).await?;
    branches
        .pop()
        .ok_or_else(|| AppError::not_found("branch", branch_id))
}

pub async fn rename_branch(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    name: &str,
) -> AppResult<Branch> {
    diesel::update(branches::table.find((gym_id, branch_id)))
        .set(branches::name.eq(name))
        .returning(Branch::as_returning())
        .get_result(&mut connection)
        .await
        .map_err(map_duplicate_name)
}

fn map_duplicate_name(error: diesel::result::Error) -> AppError {
    AppError::from(error).map_constraint("branches_name_key", "name", "is used by another branch")
}
