//! The closed days of each demo branch.

use frontrack_server::domain::ids::CashReconciliationId;
use frontrack_server::domain::money::Money;
use frontrack_server::domain::time::add_days;
use frontrack_server::services::cash_reconciliations::{create_reconciliation, load_daily_revenue};
use serde_json::json;

use super::gym::{DemoGym, parse_request};

const CLOSED_DAY_COUNT: i32 = 10;
const CLOSING_MINUTE: i64 = 22 * 60 + 15;

pub async fn seed_cash_reconciliations(demo: &DemoGym) -> anyhow::Result<()> {
    let opening_cash = Money::from_cents(10_000);
    for days_ago in (1..=CLOSED_DAY_COUNT).rev() {
        let date = add_days(demo.today(), -days_ago);
        let state = demo.build_state_at(demo.to_timestamp(date, CLOSING_MINUTE)?);
        let (difference_cents, note) = match days_ago {
            2 => (-500, Some("Bought milk for the staff room")),
            6 => (200, None),
            _ => (0, None),
        };
        for (desk, branch_id) in demo.desks.iter().zip(demo.branch_ids) {
            let day = load_daily_revenue(&state, desk, branch_id, date).await?;
            let counted_cash = opening_cash + day.cash_total + Money::from_cents(difference_cents);
            let request = parse_request(json!({
                "id": CashReconciliationId::generate(), "branchId": branch_id, "date": date,
                "openingCash": opening_cash, "countedCash": counted_cash.max(Money::ZERO),
                "note": note,
            }))?;
            create_reconciliation(&state, desk, &request).await?;
        }
    }
    Ok(())
}
