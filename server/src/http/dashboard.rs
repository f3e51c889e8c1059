use super::prelude::*;
use crate::db::dashboard::Dashboard;
use crate::db::reports::figures::ReportScope;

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
    let scope = ReportScope::new(&scope, filter.branch_id, state.clock.now())?;
    let connection = state.get_connection().await?;
    db::dashboard::load_dashboard(&connection, &scope)
        .await
        .map(Json)
}
