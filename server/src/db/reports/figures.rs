//! Reads the totals that triggers maintain per branch, and for the whole gym, by local date.

use std::collections::BTreeMap;

use anyhow::Context;
use diesel::dsl::sum;
use diesel_async::SimpleAsyncConnection;
use futures_util::future::try_join_all;
use jiff::Timestamp;
use jiff::civil::Date;
use rust_decimal::Decimal;
use uuid::Uuid;

use super::views::report_figures::dsl::*;
use crate::db::prelude::*;
use crate::domain::access::AccessScope;
use crate::domain::ids::{BranchId, GymId};
use crate::domain::money::Money;
use crate::domain::reports::{Metric, ReportPeriod};

/// Whose figures to read, and at what time.
#[derive(Debug)]
pub struct ReportScope {
    pub gym_id: GymId,
    pub branch_ids: Vec<BranchId>,
    pub now: Timestamp,
    pub today: Date,
    scope_ids: Vec<Uuid>,
}

#[derive(Debug, Clone, Copy, Default, PartialEq, Eq)]
pub struct Figure {
    pub count: i64,
    pub amount: Money,
}

/// Figures by metric and by `K`: a date, or the metric's key. An absent figure is zero.
#[derive(Debug)]
pub struct Figures<K>(BTreeMap<Metric, BTreeMap<K, Figure>>);

type FigureRow<K> = (Metric, K, Option<Decimal>, Option<Money>);

impl ReportScope {
    pub fn new(
        scope: &AccessScope,
        branch_id: Option<BranchId>,
        now: Timestamp,
    ) -> AppResult<Self> {
        let branch_ids = scope.select_branches(branch_id)?;
        let scope_ids = if scope.is_admin() && branch_id.is_none() {
            vec![scope.gym.id.0]
        } else {
            branch_ids.iter().map(|id| id.0).collect()
        };
        Ok(Self {
            gym_id: scope.gym.id,
            branch_ids,
            now,
            today: scope.gym.to_local_date(now),
            scope_ids,
        })
    }
}

impl<K: Ord> Figures<K> {
    pub fn get(&self, selected_metric: Metric, selected_key: &K) -> Figure {
        let figures = self.0.get(&selected_metric);
        let figure = figures.and_then(|figures| figures.get(selected_key));
        figure.copied().unwrap_or_default()
    }

    pub fn iter(&self, selected_metric: Metric) -> impl Iterator<Item = (&K, &Figure)> {
        let figures = self.0.get(&selected_metric).into_iter().flatten();
        figures.filter(|(_, figure)| **figure != Figure::default())
    }

    pub fn sum(&self, selected_metric: Metric) -> Figure {
        let figures = || self.iter(selected_metric).map(|(_, figure)| figure);
        Figure {
            count: figures().map(|figure| figure.count).sum(),
            amount: figures().map(|figure| figure.amount).sum(),
        }
    }

    fn collect_rows(rows: impl IntoIterator<Item = FigureRow<K>>) -> AppResult<Self> {
        let mut figures: BTreeMap<Metric, BTreeMap<K, Figure>> = BTreeMap::new();
        for (row_metric, row_key, row_count, row_amount) in rows {
            let figure = figures.entry(row_metric).or_default().entry(row_key);
            let figure = figure.or_default();
            figure.count +=
                i64::try_from(row_count.unwrap_or_default()).context("count exceeds i64")?;
            figure.amount += row_amount.unwrap_or_default();
        }
        Ok(Self(figures))
    }
}

/// Loads each metric's figure for each date of `period`, summed over the metric's keys.
pub async fn load_series(
    mut connection: &AsyncPgConnection,
    scope: &ReportScope,
    metrics: &[Metric],
    period: ReportPeriod,
) -> AppResult<Figures<Date>> {
    let rows: Vec<FigureRow<Date>> = report_figures
        .filter(gym_id.eq(scope.gym_id))
        .filter(scope_id.eq_any(&scope.scope_ids))
        .filter(metric.eq_any(metrics))
        .filter(grain.eq("day"))
        .filter(local_date.between(period.from, period.to))
        .group_by((metric, local_date))
        .select((metric, local_date, sum(count), sum(amount)))
        .load(&mut connection)
        .await?;
    Figures::collect_rows(rows)
}

/// Loads each metric's figure for each of its keys, summed over `period`.
pub async fn load_breakdown(
    connection: &AsyncPgConnection,
    scope: &ReportScope,
    metrics: &[Metric],
    period: ReportPeriod,
) -> AppResult<Figures<String>> {
    let split = period.split_months();
    let parts = [
        ("day_key", split.leading_days),
        ("month_key", split.whole_months),
        ("day_key", split.trailing_days),
    ];
    let parts = parts.into_iter().filter(|(_, part)| !part.is_empty());
    let queries = parts.map(async |(part_grain, part)| {
        report_figures
            .filter(gym_id.eq(scope.gym_id))
            .filter(scope_id.eq_any(&scope.scope_ids))
            .filter(metric.eq_any(metrics))
            .filter(grain.eq(part_grain))
            .filter(local_date.between(part.from, part.to))
            .group_by((metric, key))
            .select((metric, key, sum(count), sum(amount)))
            .load::<FigureRow<String>>(&mut &*connection)
            .await
    });
    Figures::collect_rows(try_join_all(queries).await?.into_iter().flatten())
}

/// Moves the gym's recent changes into its totals. Figures are the same before and after.
pub async fn merge_changes(mut connection: &AsyncPgConnection, target_id: GymId) -> AppResult<()> {
    diesel::sql_query("SELECT merge_report_changes($1)")
        .bind::<diesel::sql_types::Uuid, _>(target_id)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Makes every query of the open transaction see the same data. It must be the first statement.
pub async fn begin_snapshot(mut connection: &AsyncPgConnection) -> AppResult<()> {
    let statement = "SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY";
    Ok(connection.batch_execute(statement).await?)
}

/// Keeps each query of the open transaction on one core of the database server.
pub async fn disable_parallel_queries(mut connection: &AsyncPgConnection) -> AppResult<()> {
    let statement = "SET LOCAL max_parallel_workers_per_gather = 0";
    Ok(connection.batch_execute(statement).await?)
}
