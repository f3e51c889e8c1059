use super::prelude::*;
use crate::db::branches::Branch;
use crate::domain::ids::BranchId;
use crate::services::branches::BranchRequest;

pub fn configure(config: &mut ServiceConfig) {
    config.service(create_branch).service(update_branch);
}

#[utoipa::path(
    tag = "gym",
    request_body = BranchRequest,
    responses((status = 200, description = "The new branch", body = Branch))
)]
#[post("/branches")]
async fn create_branch(
    state: State,
    scope: AdminScope,
    body: JsonBody<BranchRequest>,
) -> AppResult<Json<Branch>> {
    services::branches::create_branch(&state, &scope, &body)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "gym",
    params(("id" = BranchId, Path)),
    request_body = BranchRequest,
    responses((status = 200, description = "The updated branch", body = Branch))
)]
#[put("/branches/{id}")]
async fn update_branch(
    state: State,
    scope: AdminScope,
    id: Path<BranchId>,
    body: JsonBody<BranchRequest>,
) -> AppResult<Json<Branch>> {
    services::branches::update_branch(&state, &scope, *id, &body)
        .await
        .map(Json)
}
