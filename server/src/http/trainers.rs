use futures_util::try_join;

use super::prelude::*;
use crate::db::trainers::{TeachingTotals, Trainer, sum_taught_slots};
use crate::domain::access::Role;
use crate::domain::bookings::calculate_week_start;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_trainers).service(get_teaching_summary);
}

define_page!(TrainerPage, Trainer);

/// The classes that the caller has run in the current week, month and year.
#[derive(Serialize, ToSchema)]
struct TeachingSummary {
    week: TeachingTotals,
    month: TeachingTotals,
    year: TeachingTotals,
}

#[utoipa::path(
    tag = "users",
    responses((status = 200, description = "Everyone who can teach, by name", body = TrainerPage))
)]
#[get("/trainers")]
async fn list_trainers(state: State, scope: DeskScope) -> AppResult<Json<TrainerPage>> {
    let connection = state.get_connection().await?;
    let trainers = db::trainers::list_trainers(&connection, &scope).await?;
    Ok(Json(trainers.into()))
}

#[utoipa::path(
    tag = "schedule",
    responses((status = 200, description = "The caller's classes run", body = TeachingSummary))
)]
#[get("/me/teaching-summary")]
async fn get_teaching_summary(
    state: State,
    scope: AccessScope,
) -> AppResult<Json<TeachingSummary>> {
    scope.require_role(&Role::EMPLOYEES)?;
    let now = state.clock.now();
    let today = scope.gym.to_local_date(now);
    let connection = state.get_connection().await?;
    let sum_since = |date| sum_taught_slots(&connection, scope.gym.id, scope.user_id, date, now);
    let (week, month, year) = try_join!(
        sum_since(calculate_week_start(today)),
        sum_since(today.first_of_month()),
        sum_since(today.first_of_year()),
    )?;
    Ok(Json(TeachingSummary { week, month, year }))
}
