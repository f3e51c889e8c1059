//! A user is an account's role in one gym.

use diesel::dsl::{array, exists};
use jiff::Timestamp;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{accounts, gyms, members, user_branches, users};
use crate::domain::access::Role;
use crate::domain::contact::Email;
use crate::domain::ids::{AccountId, BranchId, GymId, UserId};

#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct User {
    pub id: UserId,
    pub email: String,
    pub name: String,
    pub role: Role,
    pub active: bool,
    /// Empty for an admin, who has every branch.
    pub branch_ids: Vec<BranchId>,
    /// Whether the user also has a member profile.
    pub is_member: bool,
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

/// Lists admins, staff and trainers.
pub async fn list_employees(connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<Vec<User>> {
    load_users(connection, gym_id, None).await
}

pub async fn find_user(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
) -> AppResult<User> {
    let mut users = load_users(connection, gym_id, Some(user_id)).await?;
    users
        .pop()
        .ok_or_else(|| AppError::not_found("user", user_id))
}

pub async fn find_employee(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: UserId,
) -> AppResult<User> {
    match find_user(connection, gym_id, user_id).await? {
        user if user.role == Role::Member => Err(AppError::not_found("user", user_id)),
        user => Ok(user),
    }
}

/// Loads the user with `user_id`, or every employee.
async fn load_users(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    user_id: Option<UserId>,
) -> AppResult<Vec<User>> {
    let branch_ids = user_branches::table
        .filter(user_branches::user_id.eq(users::id))
        .select(user_branches::branch_id)
        .order(user_branches::branch_id);
    // A scalar subquery: PostgreSQL may run `EXISTS` here by hashing every member.
    let member_id = members::table
        .filter(members::user_id.eq(users::id.nullable()))
        .filter(members::deleted_at.is_null())
        .select(members::id)
        .single_value();
    let query = users::table
        .inner_join(accounts::table)
        .filter(users::gym_id.eq(gym_id))
        .order((users::name, users::id))
        .select((
            users::id,
            accounts::email,
            users::name,
            users::role,
            users::active,
            array(branch_ids),
            member_id.is_not_null(),
        ))
        .into_boxed();
    let query = match user_id {
        Some(user_id) => query.filter(users::id.eq(user_id)),
        None => query.filter(users::role.eq_any(Role::EMPLOYEES)),
    };
    Ok(query.load(&mut connection).await?)
}

/// Returns the address, name and role of the user, unless they are deactivated.
pub async fn find_active_user(
    mut connection: &AsyncPgConnection,
    user_id: UserId,
) -> AppResult<Option<(Email, String, Role)>> {
    Ok(users::table
        .inner_join(accounts::table)
        .filter(users::id.eq(user_id).and(users::active))
        .select((accounts::email, users::name, users::role))
        .get_result(&mut connection)
        .await
        .optional()?)
}

/// Lists the active admins of the gym and the active staff of the branch.
pub async fn list_desk_user_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
) -> AppResult<Vec<UserId>> {
    let has_branch = diesel::dsl::exists(
        user_branches::table
            .filter(user_branches::user_id.eq(users::id))
            .filter(user_branches::branch_id.eq(branch_id)),
    );
    Ok(users::table
        .filter(users::gym_id.eq(gym_id).and(users::active))
        .filter(users::role.eq_any(Role::DESK))
        .filter(users::role.eq(Role::Admin).or(has_branch))
        .select(users::id)
        .load(&mut connection)
        .await?)
}

pub async fn has_active_admin(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<bool> {
    let admins = users::table
        .filter(users::gym_id.eq(gym_id))
        .filter(users::role.eq(Role::Admin).and(users::active));
    Ok(diesel::select(exists(admins))
        .get_result(&mut connection)
        .await?)
}

pub async fn update_user(
    mut connection: &AsyncPgConnection,
    user_id: UserId,
    name: &str,
    role: Role,
    active: bool,
) -> AppResult<()> {
    diesel::update(users::table.find(user_id))
        .set((
            users::name.eq(name),
            users::role.eq(role),
            users::active.eq(active),
        ))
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
