//! Closing a branch's day: its revenue, and the cash counted against it.

use std::cmp::Reverse;
use std::collections::BTreeMap;

use diesel_async::AsyncPgConnection;
use futures_util::try_join;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::idempotency::claim_request;
use super::state::AppState;
use crate::db::cash_reconciliations::{
    CashReconciliation, NewCashReconciliation, count_late_check_ins, find_reconciliation,
    insert_reconciliation, list_reconciliations,
};
use crate::db::reports::entries::{RevenueEntry, for_each_revenue_entry};
use crate::db::reports::figures::ReportScope;
use crate::db::reports::revenue::{MethodRevenue, RevenueTotals, list_method_revenue};
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, CashReconciliationId, UserId};
use crate::domain::money::{Money, NonNegativeAmount};
use crate::domain::pagination::PageRequest;
use crate::domain::payments::PaymentMethod;
use crate::domain::reports::ReportPeriod;
use crate::domain::text::Note;
use crate::domain::time::InputDate;
use crate::error::{AppError, AppResult};

#[derive(Debug, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CashReconciliationRequest {
    pub id: CashReconciliationId,
    pub branch_id: BranchId,
    /// Today or earlier.
    pub date: InputDate,
    /// Defaults to 0.
    pub opening_cash: Option<NonNegativeAmount>,
    pub counted_cash: NonNegativeAmount,
    pub note: Option<Note>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DailyRevenue {
    pub date: Date,
    #[serde(flatten)]
    pub totals: RevenueTotals,
    /// Cash payments minus cash refunds.
    pub cash_total: Money,
    pub by_method: Vec<MethodRevenue>,
    pub by_collector: Vec<CollectorRevenue>,
    /// The opening cash of the branch's latest count up to this date, or 0.
    pub last_opening_cash: Money,
    /// The counts of this date, latest first.
    pub reconciliations: Vec<CashReconciliation>,
    /// The payments and refunds of this date that the latest count did not include.
    pub late_entries: Vec<RevenueEntry>,
    /// Check-ins from before the latest count that reached the server after it.
    pub late_check_in_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CollectorRevenue {
    pub user_id: UserId,
    pub name: String,
    pub total: Money,
    pub cash_total: Money,
    pub payment_count: i64,
}

pub async fn load_daily_revenue(
    state: &AppState,
    scope: &AccessScope,
    branch_id: BranchId,
    date: Date,
) -> AppResult<DailyRevenue> {
    let report_scope = ReportScope::new(scope, Some(branch_id), state.clock.now())?;
    let (gym_id, first_page) = (scope.gym.id, PageRequest::default());
    let connection = state.get_connection().await?;
    let (entries, recent_counts) = try_join!(
        list_entries(&connection, &report_scope, date),
        list_reconciliations(&connection, gym_id, branch_id, date, &first_page),
    )?;
    let mut reconciliations = recent_counts.items;
    let last_opening_cash = reconciliations.first().map(|row| row.opening_cash);
    reconciliations.retain(|row| row.local_date == date);

    let mut revenue = DailyRevenue {
        date,
        totals: sum_entries(&entries),
        cash_total: sum_method(&entries, PaymentMethod::Cash),
        by_method: list_method_revenue(|method| sum_method(&entries, method)),
        by_collector: list_collector_revenue(&entries),
        last_opening_cash: last_opening_cash.unwrap_or_default(),
        reconciliations,
        late_entries: Vec::new(),
        late_check_in_count: 0,
    };
    if let Some(latest) = revenue.reconciliations.first() {
        let is_late = |entry: &RevenueEntry| !latest.entry_ids.contains(&Some(entry.id));
        revenue.late_entries = entries.into_iter().filter(is_late).collect();
        revenue.late_check_in_count = count_late_check_ins(&connection, gym_id, latest).await?;
    }
    Ok(revenue)
}

/// Saves a count. It locks nothing: later payments are still taken, and are listed as late.
pub async fn create_reconciliation(
    state: &AppState,
    scope: &AccessScope,
    request: &CashReconciliationRequest,
) -> AppResult<CashReconciliation> {
    let (gym_id, date) = (scope.gym.id, request.date.get());
    let report_scope = ReportScope::new(scope, Some(request.branch_id), state.clock.now())?;
    if date > report_scope.today {
        let message = format!("must be {} or earlier, got {date}", report_scope.today);
        return Err(AppError::invalid_field("date", message));
    }
    let opening_cash = request
        .opening_cash
        .map_or(Money::ZERO, NonNegativeAmount::get);
    state
        .run_transaction(async |transaction| {
            let claim = claim_request(transaction, gym_id, request.id.0, "cash_count", request);
            if claim.await?.is_none() {
                let entries = list_entries(transaction, &report_scope, date).await?;
                let row = NewCashReconciliation {
                    gym_id,
                    id: request.id,
                    branch_id: request.branch_id,
                    local_date: date,
                    opening_cash,
                    expected_cash: opening_cash + sum_method(&entries, PaymentMethod::Cash),
                    counted_cash: request.counted_cash.get(),
                    revenue: sum_entries(&entries).total,
                    entry_ids: entries.iter().map(|entry| entry.id).collect(),
                    note: request.note.as_ref().map(Note::as_str),
                    counted_by: scope.user_id,
                    counted_at: transaction.now,
                };
                insert_reconciliation(transaction, &row).await?;
            }
            find_reconciliation(transaction, gym_id, request.id).await
        })
        .await
}

async fn list_entries(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    date: Date,
) -> AppResult<Vec<RevenueEntry>> {
    let mut entries = Vec::new();
    for_each_revenue_entry(
        connection,
        scope,
        ReportPeriod::new(date, date),
        async |entry| {
            entries.push(entry);
            Ok(())
        },
    )
    .await?;
    Ok(entries)
}

fn sum_entries<'a>(entries: impl IntoIterator<Item = &'a RevenueEntry>) -> RevenueTotals {
    let mut totals = RevenueTotals::default();
    for entry in entries {
        totals.total += entry.amount;
        if entry.amount.is_positive() {
            totals.collected += entry.amount;
            totals.payment_count += 1;
        } else {
            totals.refunded -= entry.amount;
            totals.refund_count += 1;
        }
    }
    totals
}

fn sum_method<'a>(
    entries: impl IntoIterator<Item = &'a RevenueEntry>,
    method: PaymentMethod,
) -> Money {
    sum_entries(entries.into_iter().filter(|entry| entry.method == method)).total
}

fn list_collector_revenue(entries: &[RevenueEntry]) -> Vec<CollectorRevenue> {
    let mut groups: BTreeMap<(&str, UserId), Vec<&RevenueEntry>> = BTreeMap::new();
    for entry in entries {
        let collector = (entry.collector_name.as_str(), entry.collected_by);
        groups.entry(collector).or_default().push(entry);
    }
    let rows = groups.into_iter().map(|((name, user_id), own_entries)| {
        let totals = sum_entries(own_entries.iter().copied());
        CollectorRevenue {
            user_id,
            name: name.to_owned(),
            total: totals.total,
            cash_total: sum_method(own_entries, PaymentMethod::Cash),
            payment_count: totals.payment_count,
        }
    });
    let mut rows: Vec<CollectorRevenue> = rows.collect();
    rows.sort_by_key(|row| Reverse(row.total));
    rows
}
