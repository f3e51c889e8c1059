use std::collections::HashMap;

use diesel::dsl::{exists, not};
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{bookings, branch_closures, members, membership_events, memberships, slots};
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, ClosureId, GymId, MemberId, MembershipId, SlotId, UserId};
use crate::domain::membership_changes::MembershipEventKind;

#[derive(Debug, Clone, Queryable, Selectable, Insertable, Serialize, ToSchema)]
#[diesel(table_name = branch_closures, treat_none_as_default_value = false)]
#[serde(rename_all = "camelCase")]
pub struct Closure {
    pub id: ClosureId,
    pub branch_id: BranchId,
    pub start_date: Date,
    /// The last closed day.
    pub end_date: Date,
    pub reason: String,
    pub extends_plans: bool,
    #[serde(skip)]
    pub created_by: UserId,
    #[serde(skip)]
    pub created_at: Timestamp,
    #[serde(skip)]
    pub reopened_at: Option<Timestamp>,
}

/// Closed days that were given back to a membership.
#[derive(Debug, Queryable)]
pub struct Extension {
    pub member_id: MemberId,
    pub membership_id: MembershipId,
    pub first_date: Date,
    pub last_date: Date,
}

pub async fn insert_closure(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    closure: &Closure,
) -> AppResult<()> {
    diesel::insert_into(branch_closures::table)
        .values((branch_closures::gym_id.eq(gym_id), closure))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds a closure, reopened or not, of a branch that the caller manages.
pub async fn find_closure(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    closure_id: ClosureId,
) -> AppResult<Closure> {
    branch_closures::table
        .find((scope.gym.id, closure_id))
        .select(Closure::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .filter(|closure| scope.manages_branch(closure.branch_id))
        .ok_or_else(|| AppError::not_found("closure", closure_id))
}

pub async fn mark_closure_reopened(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    closure_id: ClosureId,
    now: Timestamp,
) -> AppResult<()> {
    diesel::update(branch_closures::table.find((gym_id, closure_id)))
        .set(branch_closures::reopened_at.eq(now))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Lists the closures of `branch_ids` that end on or after `date` and were not reopened, soonest
/// first.
pub async fn list_closures(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    date: Date,
) -> AppResult<Vec<Closure>> {
    Ok(branch_closures::table
        .filter(branch_closures::gym_id.eq(gym_id))
        .filter(branch_closures::branch_id.eq_any(branch_ids))
        .filter(branch_closures::end_date.ge(date))
        .filter(branch_closures::reopened_at.is_null())
        .order((branch_closures::start_date, branch_closures::id))
        .select(Closure::as_select())
        .load(&mut connection)
        .await?)
}

/// Locks the closures that include `date`, extend plans and were not reopened.
pub async fn lock_extending_closures(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    date: Date,
) -> AppResult<Vec<Closure>> {
    Ok(branch_closures::table
        .filter(branch_closures::gym_id.eq(gym_id))
        .filter(branch_closures::start_date.le(date))
        .filter(branch_closures::end_date.ge(date))
        .filter(branch_closures::extends_plans)
        .filter(branch_closures::reopened_at.is_null())
        .select(Closure::as_select())
        .for_no_key_update()
        .load(&mut connection)
        .await?)
}

/// Lists the members of `branch_id` who hold a membership on any day within `dates`, other than one
/// that `closure_id` has extended.
pub async fn list_covered_member_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    dates: (Date, Date),
    closure_id: Option<ClosureId>,
) -> AppResult<Vec<MemberId>> {
    let extensions = membership_events::table
        .filter(membership_events::gym_id.eq(gym_id))
        .filter(membership_events::member_id.eq(memberships::member_id))
        .filter(membership_events::membership_id.eq(memberships::id))
        .filter(membership_events::closure_id.eq(closure_id))
        .filter(membership_events::kind.eq(MembershipEventKind::Extended));
    let covering_memberships = memberships::table
        .filter(memberships::gym_id.eq(gym_id))
        .filter(memberships::member_id.eq(members::id))
        .filter(memberships::cancelled_at.is_null())
        .filter(memberships::sessions_left.is_distinct_from(0))
        .filter(memberships::start_date.le(dates.1))
        .filter(memberships::end_date.ge(dates.0))
        .filter(not(exists(extensions)));
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::branch_id.eq(branch_id))
        .filter(members::deleted_at.is_null())
        .filter(exists(covering_memberships))
        .select(members::id)
        .load(&mut connection)
        .await?)
}

pub async fn list_extensions(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    closure_id: ClosureId,
) -> AppResult<Vec<Extension>> {
    Ok(membership_events::table
        .filter(membership_events::gym_id.eq(gym_id))
        .filter(membership_events::closure_id.eq(closure_id))
        .filter(membership_events::kind.eq(MembershipEventKind::Extended))
        .order(membership_events::id)
        .select((
            membership_events::member_id,
            membership_events::membership_id,
            membership_events::first_date.assume_not_null(),
            membership_events::last_date.assume_not_null(),
        ))
        .load(&mut connection)
        .await?)
}

/// Lists the members who hold a seat or wait for one after their date in `dates`.
pub async fn list_members_booked_after(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    dates: &HashMap<MemberId, Date>,
) -> AppResult<Vec<MemberId>> {
    let Some(earliest_date) = dates.values().min() else {
        return Ok(Vec::new());
    };
    let mut rows: Vec<(MemberId, Date)> = bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::member_id.eq_any(dates.keys()))
        .filter(bookings::local_date.gt(earliest_date))
        .filter(bookings::cancelled_at.is_null())
        .select((bookings::member_id, bookings::local_date))
        .load(&mut connection)
        .await?;
    rows.retain(|(member_id, date)| Some(date) > dates.get(member_id));
    Ok(rows.into_iter().map(|(member_id, _)| member_id).collect())
}

/// Frees the dates of the slots that `closure` cancelled and that start after `now`, and returns
/// their ids. A slot that was cancelled before the closure keeps its date.
pub async fn mark_slots_replaced(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    closure: &Closure,
    now: Timestamp,
) -> AppResult<Vec<SlotId>> {
    Ok(diesel::update(slots::table)
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::branch_id.eq(closure.branch_id))
        .filter(slots::local_date.between(closure.start_date, closure.end_date))
        .filter(slots::starts_at.gt(now))
        .filter(slots::cancelled_at.ge(closure.created_at))
        .filter(slots::cancellation_reason.eq(&closure.reason))
        .set(slots::is_replaced.eq(true))
        .returning(slots::id)
        .get_results(&mut connection)
        .await?)
}

/// Lists the members whose bookings of `slot_ids` were cancelled by `closure`.
pub async fn list_members_of_cancelled_bookings(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    closure: &Closure,
    slot_ids: &[SlotId],
) -> AppResult<Vec<MemberId>> {
    Ok(bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::slot_id.eq_any(slot_ids))
        .filter(bookings::cancelled_at.eq(closure.created_at))
        .select(bookings::member_id)
        .distinct()
        .load(&mut connection)
        .await?)
}
