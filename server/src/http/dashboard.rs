use super::prelude::*;
use crate::db::dashboard::Dashboard;

pub fn configure(config: &mut ServiceConfig) {
    config.service(get_dashboard);
}

#[utoipa::path(
    tag = "dashboard",
    params(BranchFilter),
    responses((status = 200, description = "Today's figures", body = Dashboard))
)]
#[get("/dashboard")]
async fn get_dashboard(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchFilter>,
) -> AppResult<Json<Dashboard>> {
    let branch_ids = scope.select_branches(filter.branch_id)?;
    let connection = state.get_connection().await?;
    db::dashboard::load_dashboard(&connection, &scope.gym, &branch_ids, state.clock.now())
        .await
        .map(Json)
}
