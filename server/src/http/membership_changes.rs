use super::prelude::*;
use crate::domain::ids::MembershipId;
use crate::domain::memberships::Membership;
use crate::services::membership_changes::cancellation::{
    self, CancellationPreview, CancellationPreviewRequest, MembershipCancellationRequest,
};
use crate::services::membership_changes::freeze::{
    self, FreezePreview, FreezePreviewRequest, FreezeRequest, UnfreezePreviewRequest,
    UnfreezeRequest,
};
use crate::services::membership_changes::plan_change::{
    self, PlanChangePreview, PlanChangePreviewRequest, PlanChangeRequest,
};
use crate::services::memberships::Sale;

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(preview_freeze)
        .service(freeze_membership)
        .service(preview_unfreeze)
        .service(unfreeze_membership)
        .service(preview_cancellation)
        .service(cancel_membership)
        .service(preview_plan_change)
        .service(change_plan);
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = FreezePreviewRequest,
    responses((status = 200, description = "The new dates; nothing is saved", body = FreezePreview))
)]
#[post("/memberships/{id}/freezes/preview")]
async fn preview_freeze(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<FreezePreviewRequest>,
) -> AppResult<Json<FreezePreview>> {
    freeze::preview_freeze(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = FreezeRequest,
    responses((status = 200, description = "The membership with its new end date", body = Membership))
)]
#[post("/memberships/{id}/freezes")]
async fn freeze_membership(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<FreezeRequest>,
) -> AppResult<Json<Membership>> {
    freeze::freeze_membership(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = UnfreezePreviewRequest,
    responses((status = 200, description = "The new dates; nothing is saved", body = FreezePreview))
)]
#[post("/memberships/{id}/unfreeze/preview")]
async fn preview_unfreeze(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<UnfreezePreviewRequest>,
) -> AppResult<Json<FreezePreview>> {
    freeze::preview_unfreeze(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = UnfreezeRequest,
    responses((status = 200, description = "The membership with its new end date", body = Membership))
)]
#[post("/memberships/{id}/unfreeze")]
async fn unfreeze_membership(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<UnfreezeRequest>,
) -> AppResult<Json<Membership>> {
    freeze::unfreeze_membership(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = CancellationPreviewRequest,
    responses((status = 200, description = "The credit; nothing is saved", body = CancellationPreview))
)]
#[post("/memberships/{id}/cancellation/preview")]
async fn preview_cancellation(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<CancellationPreviewRequest>,
) -> AppResult<Json<CancellationPreview>> {
    cancellation::preview_cancellation(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = MembershipCancellationRequest,
    responses((status = 200, description = "The cancelled membership", body = Membership))
)]
#[post("/memberships/{id}/cancellation")]
async fn cancel_membership(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<MembershipCancellationRequest>,
) -> AppResult<Json<Membership>> {
    cancellation::cancel_membership(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = PlanChangePreviewRequest,
    responses((status = 200, description = "The credit and the quote; nothing is saved", body = PlanChangePreview))
)]
#[post("/memberships/{id}/plan-change/preview")]
async fn preview_plan_change(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<PlanChangePreviewRequest>,
) -> AppResult<Json<PlanChangePreview>> {
    plan_change::preview_plan_change(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "memberships",
    params(("id" = MembershipId, Path)),
    request_body = PlanChangeRequest,
    responses((status = 200, description = "The new membership and its payment", body = Sale))
)]
#[post("/memberships/{id}/plan-change")]
async fn change_plan(
    state: State,
    scope: DeskScope,
    id: Path<MembershipId>,
    body: JsonBody<PlanChangeRequest>,
) -> AppResult<Json<Sale>> {
    plan_change::change_plan(&state, &scope, *id, &body)
        .await
        .map(Json)
}
