use super::prelude::*;
use crate::db::batches::{Batch, BatchFilter};
use crate::domain::access::Role;
use crate::domain::ids::BatchId;
use crate::services::batches::{BatchEndingRequest, BatchRequest};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(list_batches)
        .service(get_batch)
        .service(create_batch)
        .service(update_batch)
        .service(end_batch);
}

define_page!(BatchPage, Batch);

#[utoipa::path(
    tag = "schedule",
    params(BatchFilter, PageRequest),
    responses((status = 200, description = "Batches by name; a trainer's own only", body = BatchPage))
)]
#[get("/batches")]
async fn list_batches(
    state: State,
    scope: AccessScope,
    filter: QueryParams<BatchFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<BatchPage>> {
    scope.require_role(&Role::EMPLOYEES)?;
    let today = scope.gym.to_local_date(state.clock.now());
    let connection = state.get_connection().await?;
    let batches = db::batches::list_batches(&connection, &scope, &filter, today, &page).await?;
    Ok(Json(batches.into()))
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = BatchId, Path)),
    responses((status = 200, description = "The batch", body = Batch))
)]
#[get("/batches/{id}")]
async fn get_batch(state: State, scope: AccessScope, id: Path<BatchId>) -> AppResult<Json<Batch>> {
    scope.require_role(&Role::EMPLOYEES)?;
    let connection = state.get_connection().await?;
    db::batches::find_batch(&connection, &scope, *id)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    request_body = BatchRequest,
    responses((status = 200, description = "The batch, with slots 4 weeks ahead", body = Batch))
)]
#[post("/batches")]
async fn create_batch(
    state: State,
    scope: DeskScope,
    body: JsonBody<BatchRequest>,
) -> AppResult<Json<Batch>> {
    services::batches::create_batch(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = BatchId, Path)),
    request_body = BatchRequest,
    responses((status = 200, description = "The batch; only future slots change", body = Batch))
)]
#[put("/batches/{id}")]
async fn update_batch(
    state: State,
    scope: DeskScope,
    id: Path<BatchId>,
    body: JsonBody<BatchRequest>,
) -> AppResult<Json<Batch>> {
    services::batches::update_batch(&state, &scope, *id, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "schedule",
    params(("id" = BatchId, Path)),
    request_body = BatchEndingRequest,
    responses((status = 200, description = "The batch with its end date", body = Batch))
)]
#[post("/batches/{id}/ending")]
async fn end_batch(
    state: State,
    scope: DeskScope,
    id: Path<BatchId>,
    body: JsonBody<BatchEndingRequest>,
) -> AppResult<Json<Batch>> {
    services::batches::end_batch(&state, &scope, *id, &body)
        .await
        .map(Json)
}
