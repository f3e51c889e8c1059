//! What each admin, desk user and trainer did over a period.

use std::cmp::Reverse;
use std::collections::BTreeSet;

use anyhow::Context;
use futures_util::try_join;
use serde::Serialize;
use utoipa::ToSchema;

use super::figures::{ReportScope, load_breakdown};
use super::slots::{SlotTotals, sum_slots_by_trainer};
use crate::db::prelude::*;
use crate::db::users::{User, find_user, list_employees};
use crate::domain::access::Role;
use crate::domain::ids::UserId;
use crate::domain::money::Money;
use crate::domain::reports::{Metric, ReportPeriod};

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffReport {
    /// The sum of `revenue`, which equals the revenue report's total.
    pub total: Money,
    /// By revenue, then by classes run, largest first.
    pub items: Vec<StaffPerformance>,
    pub previous_period: ReportPeriod,
    pub previous_total: Money,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct StaffPerformance {
    pub user_id: UserId,
    pub name: String,
    pub role: Role,
    pub active: bool,
    pub added_member_count: i64,
    /// The payments that the user collected, minus the refunds of any of their payments.
    pub revenue: Money,
    pub previous_revenue: Money,
    pub slots: SlotTotals,
}

/// Lists the active users of the branches, and anyone else who has a figure in `period`.
pub async fn load_staff_report(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    period: ReportPeriod,
) -> AppResult<StaffReport> {
    use Metric::{Joins, RevenueByCollector};
    let previous_period = period.find_previous(scope.today);
    let (mut users, figures, previous, slots) = try_join!(
        list_employees(connection, scope.gym_id),
        load_breakdown(connection, scope, &[RevenueByCollector, Joins], period),
        load_breakdown(connection, scope, &[RevenueByCollector], previous_period),
        sum_slots_by_trainer(connection, scope, period),
    )?;
    let figure_keys: BTreeSet<&String> = (figures.iter(RevenueByCollector))
        .chain(figures.iter(Joins))
        .map(|(key, _)| key)
        .chain(slots.keys())
        .collect();
    // A former employee who stayed a member is not in `list_employees`.
    for key in &figure_keys {
        let user_id = UserId(key.parse().context("figure key must be a user id")?);
        if !users.iter().any(|user| user.id == user_id) {
            users.push(find_user(connection, scope.gym_id, user_id).await?);
        }
    }
    let rows = users.into_iter().filter_map(|user| {
        let key = user.id.to_string();
        let (revenue, joins) = (
            figures.get(RevenueByCollector, &key),
            figures.get(Joins, &key),
        );
        (figure_keys.contains(&key) || works_in_scope(&user, scope)).then(|| StaffPerformance {
            user_id: user.id,
            name: user.name,
            role: user.role,
            active: user.active,
            added_member_count: joins.count,
            revenue: revenue.amount,
            previous_revenue: previous.get(RevenueByCollector, &key).amount,
            slots: slots.get(&key).copied().unwrap_or_default(),
        })
    });
    let mut items: Vec<StaffPerformance> = rows.collect();
    items.sort_by_key(|item| Reverse((item.revenue, item.slots.slot_count)));
    Ok(StaffReport {
        total: figures.sum(RevenueByCollector).amount,
        items,
        previous_period,
        previous_total: previous.sum(RevenueByCollector).amount,
    })
}

fn works_in_scope(user: &User, scope: &ReportScope) -> bool {
    let has_branch = (user.branch_ids.iter()).any(|id| scope.branch_ids.contains(id));
    user.active && (user.role == Role::Admin || has_branch)
}
