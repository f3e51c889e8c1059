//! Who can teach, and what a trainer has taught.

use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{slots, users};
use super::users::list_employees;
use crate::domain::access::{AccessScope, Role};
use crate::domain::bookings::calculate_week_start;
use crate::domain::ids::{BranchId, GymId, UserId};

/// An active admin, staff user or trainer.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Trainer {
    pub id: UserId,
    pub name: String,
    pub role: Role,
    /// Those of the caller's branches to which the user is assigned. Empty for an admin.
    pub branch_ids: Vec<BranchId>,
}

#[derive(Debug, Queryable, Serialize, ToSchema)]
pub struct TrainerName {
    pub id: UserId,
    pub name: String,
}

/// Totals over the slots that were not cancelled and have ended.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct TeachingTotals {
    pub slot_count: i64,
    pub capacity: i64,
    pub booked_count: i64,
    pub attended_count: i64,
}

pub async fn list_trainers(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
) -> AppResult<Vec<Trainer>> {
    let employees = list_employees(connection, scope.gym.id).await?;
    let active_employees = employees.into_iter().filter(|user| user.active);
    Ok(active_employees
        .map(|user| Trainer {
            id: user.id,
            name: user.name,
            role: user.role,
            branch_ids: (user.branch_ids.into_iter())
                .filter(|branch_id| scope.manages_branch(*branch_id))
                .collect(),
        })
        .collect())
}

/// Sums the slots that `trainer_id` has run from `start_date` until `now`.
pub async fn sum_taught_slots(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    trainer_id: UserId,
    start_date: Date,
    now: Timestamp,
) -> AppResult<TeachingTotals> {
    use diesel::dsl::{count_star, sum};
    let (slot_count, capacity, booked_count, attended_count): (_, Option<_>, Option<_>, Option<_>) =
        slots::table
            .filter(slots::gym_id.eq(gym_id))
            .filter(slots::trainer_id.eq(trainer_id))
            .filter(slots::local_date.ge(start_date))
            .filter(slots::ends_at.le(now))
            .filter(slots::cancelled_at.is_null())
            .select((
                count_star(),
                sum(slots::capacity),
                sum(slots::booked_count),
                sum(slots::attended_count),
            ))
            .get_result(&mut connection)
            .await?;
    Ok(TeachingTotals {
        slot_count,
        capacity: capacity.unwrap_or(0),
        booked_count: booked_count.unwrap_or(0),
        attended_count: attended_count.unwrap_or(0),
    })
}

/// Lists by name those who teach a slot in the week of `today` or later.
pub async fn list_scheduled_trainers(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    today: Date,
) -> AppResult<Vec<TrainerName>> {
    let scheduled_slots = slots::table
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::trainer_id.eq(users::id))
        .filter(slots::local_date.ge(calculate_week_start(today)));
    Ok(users::table
        .filter(users::gym_id.eq(gym_id))
        .filter(users::role.eq_any(Role::EMPLOYEES))
        .filter(diesel::dsl::exists(scheduled_slots))
        .order((users::name, users::id))
        .select((users::id, users::name))
        .load(&mut connection)
        .await?)
}
