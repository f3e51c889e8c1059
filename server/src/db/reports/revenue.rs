//! Revenue: payments minus refunds, each on its own local date.

use std::cmp::Reverse;

use futures_util::try_join;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::figures::{Figures, ReportScope, load_breakdown, load_series};
use crate::db::member_totals::sum_member_totals;
use crate::db::prelude::*;
use crate::db::schema::plans;
use crate::domain::ids::{GymId, PlanId};
use crate::domain::money::Money;
use crate::domain::payments::PaymentMethod;
use crate::domain::reports::{Metric, ReportPeriod};

pub const REVENUE_METRICS: [Metric; 2] = [Metric::Payments, Metric::Refunds];
const BREAKDOWN_METRICS: [Metric; 7] = [
    Metric::Payments,
    Metric::Refunds,
    Metric::RevenueByPlan,
    Metric::Tax,
    Metric::Sales,
    Metric::Discounts,
    Metric::CancellationCredits,
];

#[derive(Debug, Default, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevenueTotals {
    /// `collected` minus `refunded`.
    pub total: Money,
    pub collected: Money,
    pub refunded: Money,
    pub payment_count: i64,
    pub refund_count: i64,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RevenueReport {
    #[serde(flatten)]
    pub totals: RevenueTotals,
    /// The tax that `total` includes.
    pub tax: Money,
    /// One point for each date of the period.
    pub series: Vec<RevenuePoint>,
    /// Largest first, as is `byPlan`.
    pub by_method: Vec<MethodRevenue>,
    pub by_plan: Vec<PlanRevenue>,
    /// Price minus discount of the memberships sold, paid for or not.
    pub sold: Money,
    pub sale_count: i64,
    pub discounts: Money,
    pub cancellation_credits: Money,
    /// What members owe now, whatever the period.
    pub outstanding: Money,
    pub debtor_count: i32,
    pub previous_period: ReportPeriod,
    pub previous: RevenueTotals,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct RevenuePoint {
    pub date: Date,
    pub total: Money,
}

#[derive(Debug, Serialize, ToSchema)]
pub struct MethodRevenue {
    pub method: PaymentMethod,
    pub total: Money,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PlanRevenue {
    /// Null, as is `planName`, for payments that belong to no membership.
    #[schema(required = true)]
    pub plan_id: Option<PlanId>,
    #[schema(required = true)]
    pub plan_name: Option<String>,
    pub total: Money,
}

impl<K: Ord> From<&Figures<K>> for RevenueTotals {
    fn from(figures: &Figures<K>) -> Self {
        let (payments, refunds) = (figures.sum(Metric::Payments), figures.sum(Metric::Refunds));
        Self {
            total: payments.amount - refunds.amount,
            collected: payments.amount,
            refunded: refunds.amount,
            payment_count: payments.count,
            refund_count: refunds.count,
        }
    }
}

/// Returns payments minus refunds for one date or method.
pub fn calculate_revenue<K: Ord>(figures: &Figures<K>, key: &K) -> Money {
    figures.get(Metric::Payments, key).amount - figures.get(Metric::Refunds, key).amount
}

pub async fn load_revenue_report(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<RevenueReport> {
    let previous_period = period.find_previous(scope.today);
    let (series, breakdown, previous, member_totals, plan_names) = try_join!(
        load_series(connection, scope, &REVENUE_METRICS, period),
        load_breakdown(connection, scope, &BREAKDOWN_METRICS, period),
        load_breakdown(connection, scope, &REVENUE_METRICS, previous_period),
        sum_member_totals(connection, scope.gym_id, &scope.branch_ids),
        list_plan_names(connection, scope.gym_id),
    )?;
    let points = period.iter_dates().map(|date| RevenuePoint {
        date,
        total: calculate_revenue(&series, &date),
    });
    let sales = breakdown.sum(Metric::Sales);
    Ok(RevenueReport {
        totals: (&breakdown).into(),
        tax: breakdown.sum(Metric::Tax).amount,
        series: points.collect(),
        by_method: list_method_revenue(|method| calculate_revenue(&breakdown, &method.to_string())),
        by_plan: list_plan_revenue(&breakdown, &plan_names),
        sold: sales.amount,
        sale_count: sales.count,
        discounts: breakdown.sum(Metric::Discounts).amount,
        cancellation_credits: breakdown.sum(Metric::CancellationCredits).amount,
        outstanding: member_totals.due_amount,
        debtor_count: member_totals.debtor_count,
        previous_period,
        previous: (&previous).into(),
    })
}

/// Lists every method, largest total first.
pub fn list_method_revenue(get_total: impl Fn(PaymentMethod) -> Money) -> Vec<MethodRevenue> {
    use PaymentMethod::{Bank, Card, Cash, Online};
    let mut rows = [Cash, Card, Bank, Online].map(|method| MethodRevenue {
        method,
        total: get_total(method),
    });
    rows.sort_by_key(|row| Reverse(row.total));
    rows.into()
}

fn list_plan_revenue(figures: &Figures<String>, names: &[(PlanId, String)]) -> Vec<PlanRevenue> {
    let rows = figures.iter(Metric::RevenueByPlan).map(|(key, figure)| {
        let plan = names.iter().find(|(id, _)| id.to_string() == *key);
        let (plan_id, plan_name) = plan.cloned().unzip();
        PlanRevenue {
            plan_id,
            plan_name,
            total: figure.amount,
        }
    });
    let mut rows: Vec<PlanRevenue> = rows.collect();
    rows.sort_by_key(|row| Reverse(row.total));
    rows
}

async fn list_plan_names(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<Vec<(PlanId, String)>> {
    Ok(plans::table
        .filter(plans::gym_id.eq(gym_id))
        .select((plans::id, plans::name))
        .load(&mut connection)
        .await?)
}
