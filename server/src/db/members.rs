use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::members;
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, GymId, MemberId, PhotoId, UserId};
use crate::domain::member_summary::MemberSummary;
use crate::domain::members::Gender;

impl_selectable!(
    MemberSummary,
    members {
        status,
        plan_phase,
        plan_name,
        start_date,
        end_date,
        sessions_left,
        frozen_until,
        balance,
        due_since,
        summary_expires_on,
    }
);

#[derive(Debug, Clone, Queryable, Selectable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Member {
    pub id: MemberId,
    pub branch_id: BranchId,
    #[serde(skip)]
    pub user_id: Option<UserId>,
    pub name: String,
    #[serde(skip)]
    pub search_name: String,
    pub phone: String,
    #[schema(required = true)]
    pub email: Option<String>,
    #[schema(required = true)]
    pub gender: Option<Gender>,
    #[schema(required = true)]
    pub birth_date: Option<Date>,
    #[schema(required = true)]
    pub emergency_contact: Option<String>,
    #[schema(required = true)]
    pub biometric_id: Option<String>,
    #[schema(required = true)]
    pub photo_id: Option<PhotoId>,
    pub joined_on: Date,
    #[schema(required = true)]
    pub deleted_at: Option<Timestamp>,
    /// Present once the personal details are erased; `phone` is then empty.
    #[serde(skip_serializing_if = "Option::is_none")]
    #[schema(nullable = false)]
    pub erased_at: Option<Timestamp>,
    #[diesel(embed)]
    #[serde(flatten)]
    pub summary: MemberSummary,
}

/// The columns that the member form edits.
#[derive(Debug, Insertable, AsChangeset)]
#[diesel(table_name = members, treat_none_as_null = true, treat_none_as_default_value = false)]
pub struct MemberColumns<'a> {
    pub branch_id: BranchId,
    pub user_id: Option<UserId>,
    pub name: &'a str,
    pub search_name: String,
    pub phone: String,
    pub email: Option<&'a str>,
    pub gender: Option<Gender>,
    pub birth_date: Option<Date>,
    pub emergency_contact: Option<&'a str>,
    pub biometric_id: Option<&'a str>,
}

/// The columns of a `MemberSummary`, for an INSERT or an UPDATE.
macro_rules! build_summary_columns {
    ($summary:ident) => {
        (
            members::status.eq($summary.status),
            members::plan_phase.eq($summary.plan_phase),
            members::plan_name.eq(&$summary.plan_name),
            members::start_date.eq($summary.start_date),
            members::end_date.eq($summary.end_date),
            members::sessions_left.eq($summary.sessions_left),
            members::frozen_until.eq($summary.frozen_until),
            members::balance.eq($summary.balance),
            members::due_since.eq($summary.due_since),
            members::summary_expires_on.eq($summary.summary_expires_on),
        )
    };
}

pub(super) use build_summary_columns;

pub async fn insert_member(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
    columns: &MemberColumns<'_>,
    now: Timestamp,
) -> AppResult<Member> {
    diesel::insert_into(members::table)
        .values((
            members::gym_id.eq(scope.gym.id),
            members::id.eq(member_id),
            members::joined_on.eq(scope.gym.to_local_date(now)),
            members::created_by.eq(scope.user_id),
            members::created_at.eq(now),
            columns,
        ))
        .returning(Member::as_returning())
        .get_result(&mut connection)
        .await
        .map_err(map_duplicate_biometric_id)
}

pub async fn update_member(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    columns: &MemberColumns<'_>,
) -> AppResult<Member> {
    diesel::update(members::table.find((gym_id, member_id)))
        .set(columns)
        .returning(Member::as_returning())
        .get_result(&mut connection)
        .await
        .map_err(map_duplicate_biometric_id)
}

pub async fn update_biometric_id(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    biometric_id: &str,
) -> AppResult<Member> {
    diesel::update(members::table.find((gym_id, member_id)))
        .set(members::biometric_id.eq(biometric_id))
        .returning(Member::as_returning())
        .get_result(&mut connection)
        .await
        .map_err(map_duplicate_biometric_id)
}

pub async fn update_summary(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    summary: &MemberSummary,
) -> AppResult<()> {
    diesel::update(members::table.find((gym_id, member_id)))
        .set(build_summary_columns!(summary))
        .cache_statement()
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds any member of the gym, deleted or not. The caller checks access.
pub async fn find_gym_member(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Member> {
    members::table
        .find((gym_id, member_id))
        .select(Member::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("member", member_id))
}

/// Finds a member whom the caller may read. A deleted member is found only by an admin.
pub async fn find_member(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<Member> {
    let member = find_gym_member(connection, scope.gym.id, member_id).await?;
    let is_hidden = member.deleted_at.is_some() && !scope.is_admin();
    if is_hidden || !scope.can_read_member(member.id, member.branch_id) {
        return Err(AppError::not_found("member", member_id));
    }
    Ok(member)
}

/// Locks any member of the gym, deleted or not. The caller checks access.
///
/// Every change to a member's memberships, money, attendance or bookings holds this lock.
pub async fn lock_gym_member(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Member> {
    members::table
        .find((gym_id, member_id))
        .select(Member::as_select())
        .for_no_key_update()
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("member", member_id))
}

/// Locks a member who is not deleted and belongs to a branch that the caller manages.
pub async fn lock_member(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    member_id: MemberId,
) -> AppResult<Member> {
    let member = lock_gym_member(connection, scope.gym.id, member_id).await?;
    if member.deleted_at.is_some() || !scope.manages_branch(member.branch_id) {
        return Err(AppError::not_found("member", member_id));
    }
    Ok(member)
}

/// Locks `member_ids` in the order of their ids.
pub async fn lock_members(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
) -> AppResult<()> {
    members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::id.eq_any(member_ids))
        .order(members::id)
        .select(members::id)
        .for_no_key_update()
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn list_members_by_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
) -> AppResult<Vec<Member>> {
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::id.eq_any(member_ids))
        .order((members::created_at, members::id))
        .select(Member::as_select())
        .load(&mut connection)
        .await?)
}

/// Makes the status job recompute the summary of every member who has a membership.
pub async fn expire_member_summaries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    today: Date,
) -> AppResult<()> {
    diesel::update(members::table)
        .filter(members::gym_id.eq(gym_id))
        .filter(members::end_date.is_not_null())
        .set(members::summary_expires_on.eq(today))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn list_expired_summaries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    today: Date,
) -> AppResult<Vec<MemberId>> {
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::summary_expires_on.le(today))
        .select(members::id)
        .load(&mut connection)
        .await?)
}

fn map_duplicate_biometric_id(error: diesel::result::Error) -> AppError {
    AppError::from(error).map_constraint(
        "members_biometric_id_key",
        "biometricId",
        "is used by another member of the branch",
    )
}
