//! A user is an account's role in one gym.

use diesel::dsl::{array, exists};
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{accounts, gyms, members, user_branches, users};
use crate::domain::access::Role;
use crate::domain::ids::{AccountId, BranchId, GymId, UserId};

#[derive(Debug, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    pub email: String,
    pub name: String,
    pub role: Role,
    pub active: bool,
    /// Empty for an admin, who has every branch.
    pub branch_ids: Vec<BranchId>,
}

/// One of the users that an account can sign in as.
#[derive(Debug, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GymUser {
    pub user_id: UserId,
    pub role: Role,
    #[schema(required = true)]
    pub gym_id: Option<GymId>,
    #[schema(required = true)]
    pub gym_name: Option<String>,
}

#[derive(Insertable)]
#[diesel(table_name = users, treat_none_as_default_value = false)]
pub struct NewUser<'a> {
    pub id: UserId,
    pub gym_id: Option<GymId>,
    pub account_id: AccountId,
    pub name: &'a str,
    pub role: Role,
    pub created_at: Timestamp,
}

/// Returns the account's existing user in that gym, if any, and otherwise inserts `user`.
pub async fn find_or_insert_user(
    mut connection: &AsyncPgConnection,
    user: &NewUser<'_>,
) -> AppResult<(UserId, Role)> {
    diesel::insert_into(users::table)
        .values(user)
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(users::table
        .filter(users::account_id.eq(user.account_id))
        .filter(users::gym_id.is_not_distinct_from(user.gym_id))
        .select((users::id, users::role))
        .get_result(&mut connection)
        .await?)
}

/// Lists the users that `account_id` may sign in as, oldest first.
pub async fn list_gym_users(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
) -> AppResult<Vec<GymUser>> {
    let has_member = exists(
        members::table
            .filter(members::user_id.eq(users::id.nullable()))
            .filter(members::deleted_at.is_null()),
    );
    Ok(users::table
        .left_join(gyms::table)
        .filter(users::account_id.eq(account_id).and(users::active))
        .filter(users::role.ne(Role::Member).or(has_member))
        .order((users::created_at, users::id))
        .select((users::id, users::role, users::gym_id, gyms::name.nullable()))
        .load(&mut connection)
        .await?)
}

/// Lists admins, staff and trainers, or only the one with `user_id`.
pub async fn list_employees(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: Option<UserId>,
) -> AppResult<Vec<User>> {
    let branch_ids = user_branches::table
        .filter(user_branches::user_id.eq(users::id))
        .select(user_branches::branch_id);
    let mut query = users::table
        .inner_join(accounts::table)
        .filter(users::gym_id.eq(gym_id))
        .filter(users::role.eq_any([Role::Admin, Role::Staff, Role::Trainer]))
        .order((users::name, users::id))
        .select((
            users::id,
            accounts::email,
            users::name,
            users::role,
            users::active,
            array(branch_ids),
        ))
        .into_boxed();
    if let Some(user_id) = user_id {
        query = query.filter(users::id.eq(user_id));
    }
    Ok(query.load(&mut connection).await?)
}

pub async fn find_employee(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
) -> AppResult<User> {
    let mut users = list_employees(connection, gym_id, Some(user_id)).await?;
    users
        .pop()
        .ok_or_else(|| AppError::not_found("user", user_id))
}

pub async fn find_email(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
) -> AppResult<String> {
    Ok(accounts::table
        .find(account_id)
        .select(accounts::email)
        .get_result(&mut connection)
        .await?)
}

pub async fn update_name_and_role(
    mut connection: &AsyncPgConnection,
    user_id: UserId,
    name: &str,
    role: Role,
) -> AppResult<()> {
    diesel::update(users::table.find(user_id))
        .set((users::name.eq(name), users::role.eq(role)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Gives an owner their gym. Returns `false` when the user already has one.
pub async fn assign_gym(
    mut connection: &AsyncPgConnection,
    user_id: UserId,
    gym_id: GymId,
    name: &str,
) -> AppResult<bool> {
    let row_count = diesel::update(users::table.find(user_id).filter(users::gym_id.is_null()))
        .set((users::gym_id.eq(gym_id), users::name.eq(name)))
        .execute(&mut connection)
        .await?;
    Ok(row_count == 1)
}

pub async fn replace_user_branches(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
    branch_ids: &[BranchId],
) -> AppResult<()> {
    diesel::delete(user_branches::table.filter(user_branches::user_id.eq(user_id)))
        .execute(&mut connection)
        .await?;
    let rows: Vec<_> = branch_ids
        .iter()
        .map(|branch_id| {
            (
                user_branches::gym_id.eq(gym_id),
                user_branches::user_id.eq(user_id),
                user_branches::branch_id.eq(*branch_id),
            )
        })
        .collect();
    diesel::insert_into(user_branches::table)
        .values(rows)
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(())
}
