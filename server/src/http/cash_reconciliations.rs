use jiff::civil::Date;

use super::prelude::*;
use crate::db::cash_reconciliations::{CashReconciliation, list_reconciliations};
use crate::domain::ids::BranchId;
use crate::domain::time::InputDate;
use crate::services::cash_reconciliations::{
    CashReconciliationRequest, DailyRevenue, create_reconciliation, load_daily_revenue,
};

pub fn configure(config: &mut ServiceConfig) {
    config
        .service(get_daily_revenue)
        .service(list_cash_reconciliations)
        .service(create_cash_reconciliation);
}

define_page!(CashReconciliationPage, CashReconciliation);

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
struct BranchDayFilter {
    branch_id: BranchId,
    /// Defaults to today.
    date: Option<InputDate>,
}

impl BranchDayFilter {
    fn resolve_date(&self, state: &State, scope: &AccessScope) -> Date {
        let today = scope.gym.to_local_date(state.clock.now());
        self.date.map_or(today, InputDate::get)
    }
}

#[utoipa::path(
    tag = "cash_reconciliations",
    params(BranchDayFilter),
    responses((status = 200, description = "One day of a branch, with its counts", body = DailyRevenue))
)]
#[get("/daily-revenue")]
async fn get_daily_revenue(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchDayFilter>,
) -> AppResult<Json<DailyRevenue>> {
    let date = filter.resolve_date(&state, &scope);
    load_daily_revenue(&state, &scope, filter.branch_id, date)
        .await
        .map(Json)
}

#[utoipa::path(
    tag = "cash_reconciliations",
    params(BranchDayFilter, PageRequest),
    responses((status = 200, description = "Counts up to date, latest first", body = CashReconciliationPage))
)]
#[get("/cash-reconciliations")]
async fn list_cash_reconciliations(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchDayFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<CashReconciliationPage>> {
    scope.require_branch(filter.branch_id)?;
    let last_date = filter.resolve_date(&state, &scope);
    let connection = state.get_connection().await?;
    list_reconciliations(
        &connection,
        scope.gym.id,
        filter.branch_id,
        last_date,
        &page,
    )
    .await
    .map(|page| Json(page.into()))
}

#[utoipa::path(
    tag = "cash_reconciliations",
    request_body = CashReconciliationRequest,
    responses((status = 200, description = "The saved count", body = CashReconciliation))
)]
#[post("/cash-reconciliations")]
async fn create_cash_reconciliation(
    state: State,
    scope: DeskScope,
    body: JsonBody<CashReconciliationRequest>,
) -> AppResult<Json<CashReconciliation>> {
    create_reconciliation(&state, &scope, &body).await.map(Json)
}
