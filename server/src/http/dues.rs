use futures_util::try_join;

use super::prelude::*;
use crate::db::dues::Due;
use crate::domain::money::Money;

pub fn configure(config: &mut ServiceConfig) {
    config.service(list_dues);
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DuePage {
    items: Vec<Due>,
    #[schema(required = true)]
    next_cursor: Option<String>,
    /// The count over all pages.
    total_count: i32,
    /// The sum over all pages.
    total_amount: Money,
}

#[utoipa::path(
    tag = "dues",
    params(BranchFilter, PageRequest),
    responses((status = 200, description = "Balances above 0, longest overdue first", body = DuePage))
)]
#[get("/dues")]
async fn list_dues(
    state: State,
    scope: DeskScope,
    filter: QueryParams<BranchFilter>,
    page: QueryParams<PageRequest>,
) -> AppResult<Json<DuePage>> {
    let branch_ids = scope.select_branches(filter.branch_id)?;
    let today = scope.gym.to_local_date(state.clock.now());
    let connection = state.get_connection().await?;
    let (dues, totals) = try_join!(
        db::dues::list_dues(&connection, scope.gym.id, &branch_ids, today, &page),
        db::member_totals::sum_member_totals(&connection, scope.gym.id, &branch_ids),
    )?;
    Ok(Json(DuePage {
        items: dues.items,
        next_cursor: dues.next_cursor,
        total_count: totals.debtor_count,
        total_amount: totals.due_amount,
    }))
}
