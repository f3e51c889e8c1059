use super::prelude::*;
use crate::db::adjustments::Adjustment;
use crate::db::statement::Statement;
use crate::domain::ids::MemberId;
use crate::services::adjustments::AdjustmentRequest;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_statement).service(add_adjustment);
}

#[utoipa::path(
    tag = "payments",
    params(("id" = MemberId, Path)),
    responses((status = 200, description = "The balance, line by line", body = Statement))
)]
#[get("/members/{id}/statement")]
async fn get_statement(
    state: State,
    scope: AccessScope,
    id: Path<MemberId>,
) -> AppResult<Json<Statement>> {
    let connection = state.get_connection().await?;
    let member = db::members::find_member(&connection, &scope, *id).await?;
    let mut statement = db::statement::load_statement(&connection, &scope.gym, member.id).await?;
    if !scope.manages_branch(member.branch_id) {
        for line in &mut statement.lines {
            line.source.reason = None;
        }
    }
    Ok(Json(statement))
}

#[utoipa::path(
    tag = "payments",
    request_body = AdjustmentRequest,
    responses((status = 200, description = "The adjustment, saved once per id", body = Adjustment))
)]
#[post("/adjustments")]
async fn add_adjustment(
    state: State,
    scope: DeskScope,
    body: JsonBody<AdjustmentRequest>,
) -> AppResult<Json<Adjustment>> {
    services::adjustments::add_adjustment(&state, &scope, &body)
        .await
        .map(Json)
}
