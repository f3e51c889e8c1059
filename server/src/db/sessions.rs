//! A session is one sign-in and the family of refresh tokens descended from it.

use diesel::dsl::array;
use jiff::Timestamp;

use super::prelude::*;
use super::schema::{branches, gyms, members, sessions, user_branches, users};
use crate::domain::access::{AccessScope, Role};
use crate::domain::gyms::Gym;
use crate::domain::ids::{AccountId, BranchId, GymId, MemberId, SessionId, UserId};
use crate::error::ErrorCode;

#[derive(Debug, Queryable, Selectable, Insertable, AsChangeset)]
pub struct Session {
    pub id: SessionId,
    pub user_id: UserId,
    /// The generation of the last refresh token that was used, or 0.
    pub used_generation: i32,
    pub used_token_hash: Option<Vec<u8>>,
    pub created_at: Timestamp,
    pub expires_at: Timestamp,
}

/// The user behind a session. Unlike an `AccessScope`, it may have no gym yet.
#[derive(Debug)]
pub struct Caller {
    pub session_id: SessionId,
    pub account_id: AccountId,
    pub user_id: UserId,
    pub user_name: String,
    pub role: Role,
    pub gym: Option<Gym>,
    pub branch_ids: Vec<BranchId>,
    pub member_ids: Vec<MemberId>,
}

impl Caller {
    pub fn into_scope(self) -> AppResult<AccessScope> {
        let gym = self.gym.ok_or_else(|| {
            AppError::refused(ErrorCode::GymNotSetUp, "POST /gym must be called first")
        })?;
        Ok(AccessScope {
            gym,
            session_id: self.session_id,
            user_id: self.user_id,
            user_name: self.user_name,
            role: self.role,
            branch_ids: self.branch_ids,
            member_ids: self.member_ids,
        })
    }
}

#[derive(Queryable)]
struct CallerRow {
    account_id: AccountId,
    user_id: UserId,
    user_name: String,
    role: Role,
    gym: Option<Gym>,
    gym_branch_ids: Vec<BranchId>,
    assigned_branch_ids: Vec<BranchId>,
    member_ids: Vec<MemberId>,
}

/// Returns `None` when the session was revoked, the user is inactive, or a user with the role
/// `member` has no member profile left.
pub async fn find_caller(
    mut connection: &AsyncPgConnection,
    session_id: SessionId,
) -> AppResult<Option<Caller>> {
    let gym_branch_ids = branches::table
        .filter(branches::gym_id.nullable().eq(users::gym_id))
        .select(branches::id);
    let assigned_branch_ids = user_branches::table
        .filter(user_branches::user_id.eq(users::id))
        .select(user_branches::branch_id);
    let member_ids = members::table
        .filter(members::user_id.eq(users::id.nullable()))
        .filter(members::deleted_at.is_null())
        .select(members::id);
    let row: Option<CallerRow> = sessions::table
        .inner_join(users::table.left_join(gyms::table))
        .filter(sessions::id.eq(session_id).and(users::active))
        .select((
            users::account_id,
            users::id,
            users::name,
            users::role,
            gyms::all_columns.nullable(),
            array(gym_branch_ids),
            array(assigned_branch_ids),
            array(member_ids),
        ))
        .get_result(&mut connection)
        .await
        .optional()?;

    let row = row.filter(|row| row.role != Role::Member || !row.member_ids.is_empty());
    Ok(row.map(|row| Caller {
        session_id,
        account_id: row.account_id,
        user_id: row.user_id,
        user_name: row.user_name,
        role: row.role,
        gym: row.gym,
        branch_ids: match row.role {
            Role::Admin => row.gym_branch_ids,
            _ => row.assigned_branch_ids,
        },
        member_ids: row.member_ids,
    }))
}

pub async fn insert_session(
    mut connection: &AsyncPgConnection,
    session: &Session,
) -> AppResult<()> {
    diesel::insert_into(sessions::table)
        .values(session)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn lock_session(
    mut connection: &AsyncPgConnection,
    session_id: SessionId,
) -> AppResult<Option<Session>> {
    Ok(sessions::table
        .find(session_id)
        .select(Session::as_select())
        .for_update()
        .get_result(&mut connection)
        .await
        .optional()?)
}

pub async fn update_session(
    mut connection: &AsyncPgConnection,
    session: &Session,
) -> AppResult<()> {
    diesel::update(sessions::table.find(session.id))
        .set(session)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn delete_session(
    mut connection: &AsyncPgConnection,
    session_id: SessionId,
) -> AppResult<()> {
    diesel::delete(sessions::table.find(session_id))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Also deletes those of owners who have not set up a gym, since no other run covers them.
pub async fn delete_expired_sessions(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    now: Timestamp,
) -> AppResult<()> {
    let user_ids = users::table
        .filter(users::gym_id.eq(gym_id).or(users::gym_id.is_null()))
        .select(users::id);
    diesel::delete(sessions::table)
        .filter(sessions::expires_at.lt(now))
        .filter(sessions::user_id.eq_any(user_ids))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn delete_user_sessions(
    mut connection: &AsyncPgConnection,
    user_id: UserId,
) -> AppResult<()> {
    diesel::delete(sessions::table.filter(sessions::user_id.eq(user_id)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Returns every user of the account, with their gym.
pub async fn delete_account_sessions(
    mut connection: &AsyncPgConnection,
    account_id: AccountId,
) -> AppResult<Vec<(UserId, Option<GymId>)>> {
    let account_users: Vec<(UserId, Option<GymId>)> = users::table
        .filter(users::account_id.eq(account_id))
        .select((users::id, users::gym_id))
        .load(&mut connection)
        .await?;
    let user_ids: Vec<UserId> = account_users.iter().map(|(id, _)| *id).collect();
    diesel::delete(sessions::table.filter(sessions::user_id.eq_any(user_ids)))
        .execute(&mut connection)
        .await?;
    Ok(account_users)
}
