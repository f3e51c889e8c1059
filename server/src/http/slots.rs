use futures_util::try_join;

use super::prelude::*;
use crate::db::branches::Branch;
use crate::db::rosters::Roster;
use crate::db::slot_lists::{Slot, SlotFilter};
use crate::db::trainers::TrainerName;
use crate::domain::access::Role;
use crate::domain::ids::SlotId;
use crate::services::rosters::MarkRequest;
use crate::services::slots::{SlotCancellationRequest, SlotChangeRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_slots)
        .service(get_schedule_options)
        .service(get_slot)
        .service(update_slot)
        .service(cancel_slot)
        .service(get_roster)
        .service(mark_roster);
}

define_page!(SlotPage, Slot);

/// The values by which the caller can filter the schedule.
#[derive(Serialize, ToSchema)]
struct ScheduleOptions {
    branches: Vec<Branch>,
    /// Those who teach a slot from this week onwards.
    trainers: Vec<TrainerName>,
}

#[utoipa::path(
    tag = "schedule",
    params(SlotFilter, PageRequest),
    responses((status = 200, description = "Slots by start; a trainer's own only", body = SlotPage))
)]
#[get("/slots")]
async fn list_slots(
    state: State,
    scope: AccessScope,
    filter: QueryParams<SlotFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<SlotPage>> {
    let now = state.clock.now();
    let connection = state.get_connection().await?;
    let slots = db::slot_lists::list_slots(&connection, &scope, &filter, now, &page).await?;
    Ok(Json(slots.into()))
}

#[utoipa::path(
    tag = "schedule",
    responses((status = 200, description = "The schedule's filters", body = ScheduleOptions))
)]
#[get("/schedule-options")]
async fn get_schedule_options(
    state: State,
    scope: AccessScope,
) -> AppResult<Json<ScheduleOptions>> {
    let today = scope.gym.to_local_date(state.clock.now());
    let connection = state.get_connection().await?;
    let (mut branches, mut trainers) = try_join!(
        db::branches::list_gym_branches(&connection, scope.gym.id),
        db::trainers::list_scheduled_trainers(&connection, scope.gym.id, today),
    )?;
    // Whoever has a member profile may book at every branch, with any trainer.
    if scope.member_ids.is_empty() {
        branches.retain(|branch| scope.branch_ids.contains(&branch.id));
        trainers.retain(|trainer| scope.role != Role::Trainer || trainer.id == scope.user_id);
    }
    Ok(Json(ScheduleOptions { branches, trainers }))
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = SlotId, Path)),
    responses((status = 200, description = "The slot", body = Slot))
)]
#[get("/slots/{id}")]
async fn get_slot(state: State, scope: AccessScope, id: Path<SlotId>) -> AppResult<Json<Slot>> {
    let connection = state.get_connection().await?;
    db::slot_lists::find_slot(&connection, &scope, *id, state.clock.now())
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = SlotId, Path)),
    request_body = SlotChangeRequest,
    responses((status = 200, description = "The slot with its capacity or substitute", body = Slot))
)]
#[patch("/slots/{id}")]
async fn update_slot(
    state: State,
    scope: DeskScope,
    id: Path<SlotId>,
    body: JsonBody<SlotChangeRequest>,
) -> AppResult<Json<Slot>> {
    services::slots::update_slot(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = SlotId, Path)),
    request_body = SlotCancellationRequest,
    responses((status = 200, description = "The cancelled slot", body = Slot))
)]
#[post("/slots/{id}/cancellation")]
async fn cancel_slot(
    state: State,
    scope: DeskScope,
    id: Path<SlotId>,
    body: JsonBody<SlotCancellationRequest>,
) -> AppResult<Json<Slot>> {
    services::slots::cancel_slot(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = SlotId, Path)),
    responses((status = 200, description = "The slot and its members", body = Roster))
)]
#[get("/slots/{id}/roster")]
async fn get_roster(state: State, scope: AccessScope, id: Path<SlotId>) -> AppResult<Json<Roster>> {
    scope.require_role(&Role::EMPLOYEES)?;
    let connection = state.get_connection().await?;
    db::rosters::load_roster(&connection, &scope, *id, state.clock.now())
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = SlotId, Path)),
    request_body = MarkRequest,
    responses((status = 200, description = "The roster with the new marks", body = Roster))
)]
#[post("/slots/{id}/marks")]
async fn mark_roster(
    state: State,
    scope: AccessScope,
    id: Path<SlotId>,
    body: JsonBody<MarkRequest>,
) -> AppResult<Json<Roster>> {
    scope.require_role(&Role::EMPLOYEES)?;
    services::rosters::mark_roster(&state, &scope, *id, &body)
        .await
        .map(Json)
}
