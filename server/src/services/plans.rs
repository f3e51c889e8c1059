use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::state::AppState;
use crate::db;
use crate::db::plans::Plan;
use crate::domain::access::AccessScope;
use crate::domain::ids::{GymId, PlanId};
use crate::domain::live_events::Change;
use crate::domain::money::NonNegativeAmount;
use crate::domain::plans::{DurationValue, MAX_CALENDAR_MONTHS, PlanType, WeeklyBookingLimit};
use crate::domain::text::Name;
use crate::error::{AppError, AppResult};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanRequest {
    /// Makes the creation idempotent. Ignored by an update.
    pub id: Option<PlanId>,
    pub name: Name,
    #[serde(rename = "type")]
    pub plan_type: PlanType,
    pub duration_value: DurationValue,
    pub price: NonNegativeAmount,
    /// Absent means unlimited.
    pub max_bookings_per_week: Option<WeeklyBookingLimit>,
    /// Defaults to `true`.
    pub active: Option<bool>,
}

pub async fn create_plan(
    state: &AppState,
    scope: &AccessScope,
    request: &PlanRequest,
) -> AppResult<Plan> {
    let gym_id = scope.gym.id;
    let plan = build_plan(gym_id, request.id.unwrap_or_else(PlanId::generate), request)?;
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym_id, plan.id.0, "plan", request).await?;
            if claim.is_none() {
                db::plans::insert_plan(transaction, &plan).await?;
                transaction.publish(gym_id, Change::Gym);
            }
            db::plans::find_plan(transaction, gym_id, plan.id).await
        })
        .await
}

pub async fn update_plan(
    state: &AppState,
    scope: &AccessScope,
    plan_id: PlanId,
    request: &PlanRequest,
) -> AppResult<Plan> {
    let plan = build_plan(scope.gym.id, plan_id, request)?;
    state
        .run_transaction(async |transaction| {
            transaction.publish(scope.gym.id, Change::Gym);
            db::plans::update_plan(transaction, &plan).await
        })
        .await
}

fn build_plan(gym_id: GymId, id: PlanId, request: &PlanRequest) -> AppResult<Plan> {
    let duration_value = request.duration_value.get();
    if request.plan_type == PlanType::CalendarMonth && duration_value > MAX_CALENDAR_MONTHS {
        let message = format!("must be at most {MAX_CALENDAR_MONTHS} months, got {duration_value}");
        return Err(AppError::invalid_field("durationValue", message));
    }
    Ok(Plan {
        gym_id,
        id,
        name: request.name.to_string(),
        plan_type: request.plan_type,
        duration_value,
        price: request.price.get(),
        max_bookings_per_week: request.max_bookings_per_week.map(WeeklyBookingLimit::get),
        active: request.active.unwrap_or(true),
    })
}
