use diesel::dsl::exists;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{branch_closures, members, memberships};
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, ClosureId, GymId, MemberId};

#[derive(Debug, Clone, Queryable, Selectable, Insertable, Serialize, ToSchema)]
#[diesel(table_name = branch_closures)]
#[serde(rename_all = "camelCase")]
pub struct Closure {
    pub id: ClosureId,
    pub branch_id: BranchId,
    pub start_date: Date,
    /// The last closed day.
    pub end_date: Date,
    pub reason: String,
    pub extends_plans: bool,
}

pub async fn insert_closure(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    closure: &Closure,
    now: Timestamp,
) -> AppResult<()> {
    diesel::insert_into(branch_closures::table)
        .values((
            branch_closures::gym_id.eq(scope.gym.id),
            branch_closures::created_by.eq(scope.user_id),
            branch_closures::created_at.eq(now),
            closure,
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn find_closure(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    closure_id: ClosureId,
) -> AppResult<Closure> {
    Ok(branch_closures::table
        .find((gym_id, closure_id))
        .select(Closure::as_select())
        .get_result(&mut connection)
        .await?)
}

/// Lists the closures of `branch_ids` that end on or after `date`, soonest first.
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
        .order((branch_closures::start_date, branch_closures::id))
        .select(Closure::as_select())
        .load(&mut connection)
        .await?)
}

/// Lists the members of `branch_id` who hold a membership on any day within `dates`.
pub async fn list_covered_member_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    dates: (Date, Date),
) -> AppResult<Vec<MemberId>> {
    let covering_memberships = memberships::table
        .filter(memberships::gym_id.eq(gym_id))
        .filter(memberships::member_id.eq(members::id))
        .filter(memberships::cancelled_at.is_null())
        .filter(memberships::sessions_left.is_distinct_from(0))
        .filter(memberships::start_date.le(dates.1))
        .filter(memberships::end_date.ge(dates.0));
    Ok(members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::branch_id.eq(branch_id))
        .filter(members::deleted_at.is_null())
        .filter(exists(covering_memberships))
        .select(members::id)
        .load(&mut connection)
        .await?)
}
