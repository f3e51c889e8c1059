use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::plans;
use crate::domain::ids::{GymId, PlanId};
use crate::domain::money::Money;
use crate::domain::plans::PlanType;

#[derive(Debug, Clone, Queryable, Selectable, Insertable, AsChangeset, Serialize, ToSchema)]
#[diesel(primary_key(gym_id, id), treat_none_as_null = true)]
#[serde(rename_all = "camelCase")]
pub struct Plan {
    #[serde(skip)]
    pub gym_id: GymId,
    pub id: PlanId,
    pub name: String,
    #[serde(rename = "type")]
    pub plan_type: PlanType,
    pub duration_value: i32,
    pub price: Money,
    /// `null` means unlimited.
    #[schema(required = true)]
    pub max_bookings_per_week: Option<i32>,
    pub active: bool,
}

pub async fn insert_plan(mut connection: &AsyncPgConnection, plan: &Plan) -> AppResult<()> {
    diesel::insert_into(plans::table)
        .values(plan)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn update_plan(mut connection: &AsyncPgConnection, plan: &Plan) -> AppResult<Plan> {
    diesel::update(plans::table.find((plan.gym_id, plan.id)))
        .set(plan)
        .returning(Plan::as_returning())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("plan", plan.id))
}

pub async fn find_plan(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    plan_id: PlanId,
) -> AppResult<Plan> {
    plans::table
        .find((gym_id, plan_id))
        .select(Plan::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("plan", plan_id))
}

/// Lists active plans first, time-based before sessions, cheapest first.
pub async fn list_plans(mut connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<Vec<Plan>> {
    Ok(plans::table
        .filter(plans::gym_id.eq(gym_id))
        .order((
            plans::active.desc(),
            plans::plan_type.eq(PlanType::Sessions),
            plans::price,
            plans::id,
        ))
        .select(Plan::as_select())
        .load(&mut connection)
        .await?)
}
