//! CSV exports.
//!
//! Rows stream from one snapshot into a temporary file, and the reply streams from that file. So
//! a slow download holds no database connection, a failure is an error status rather than a short
//! file, and the reply has a length by which a client detects a cut connection.

mod csv_file;
mod rows;

use anyhow::Context;
use diesel_async::AsyncPgConnection;
use serde::{Deserialize, Serialize};
use tokio::sync::Semaphore;
use utoipa::{IntoParams, ToSchema};

pub use self::csv_file::FinishedFile;
use super::state::AppState;
use crate::db::member_totals::sum_member_totals;
use crate::db::reports::figures::{ReportScope, disable_parallel_queries, load_series};
use crate::db::reports::revenue::{REVENUE_METRICS, RevenueTotals};
use crate::db::reports::staff::load_staff_report;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::BranchId;
use crate::domain::macros::define_text_enum;
use crate::domain::money::Money;
use crate::domain::reports::{Metric, ReportPeriod};
use crate::domain::time::InputDate;
use crate::error::{AppError, AppResult, ErrorCode};

/// Limits the connections that exports take from the pool. Further exports wait without one.
static EXPORT_PERMITS: Semaphore = Semaphore::const_new(2);

define_text_enum!(ExportKind {
    Revenue,
    Accounting,
    Attendance,
    Members,
    Dues,
    Staff
});

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ExportFilter {
    /// Required, as is `to`, for every kind but `members` and `dues`, which ignore both.
    pub from: Option<InputDate>,
    pub to: Option<InputDate>,
    pub branch_id: Option<BranchId>,
}

/// The figures of an `ExportSummary` that the user was shown. A file that differs is refused.
#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct ExportExpectation {
    pub expected_row_count: Option<i64>,
    /// With two decimals. Text, because a total may have more digits than an input amount.
    pub expected_total: Option<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ExportSummary {
    pub file_name: String,
    /// Without the header.
    pub row_count: i64,
    /// The sum of the file's amounts. Null for `attendance` and `members`.
    #[schema(required = true)]
    pub total: Option<Money>,
}

pub struct Export {
    kind: ExportKind,
    scope: ReportScope,
    period: ReportPeriod,
}

impl Export {
    pub fn new(
        state: &AppState,
        access_scope: &AccessScope,
        kind: ExportKind,
        filter: &ExportFilter,
    ) -> AppResult<Self> {
        let scope = ReportScope::new(access_scope, filter.branch_id, state.clock.now())?;
        let require_date = |field: &str, date: Option<InputDate>| {
            let build_error = || AppError::invalid_field(field, format!("is required for {kind}"));
            date.map(InputDate::get).ok_or_else(build_error)
        };
        let period = match kind {
            ExportKind::Members | ExportKind::Dues => ReportPeriod::ending_on(scope.today, 1),
            _ => ReportPeriod::parse(
                require_date("from", filter.from)?,
                require_date("to", filter.to)?,
            )?,
        };
        Ok(Self {
            kind,
            scope,
            period,
        })
    }

    pub fn format_file_name(&self) -> String {
        let (kind, ReportPeriod { from, to }) = (self.kind, self.period);
        if from == to {
            format!("{kind}-{from}.csv")
        } else {
            format!("{kind}-{from}-to-{to}.csv")
        }
    }

    /// Describes the file from the stored totals, without reading its rows.
    pub async fn summarize(&self, connection: &AsyncPgConnection) -> AppResult<ExportSummary> {
        let (scope, period) = (&self.scope, self.period);
        let load_members =
            async || sum_member_totals(connection, scope.gym_id, &scope.branch_ids).await;
        let (row_count, total) = match self.kind {
            ExportKind::Revenue | ExportKind::Accounting => {
                let series = load_series(connection, scope, &REVENUE_METRICS, period).await?;
                let totals = RevenueTotals::from(&series);
                (
                    totals.payment_count + totals.refund_count,
                    Some(totals.total),
                )
            }
            ExportKind::Attendance => {
                let series = load_series(connection, scope, &[Metric::CheckIns], period).await?;
                (series.sum(Metric::CheckIns).count, None)
            }
            ExportKind::Members => (load_members().await?.total_count.into(), None),
            ExportKind::Dues => {
                let totals = load_members().await?;
                (totals.debtor_count.into(), Some(totals.due_amount))
            }
            ExportKind::Staff => {
                let report = load_staff_report(connection, scope, period).await?;
                (report.items.len() as i64, Some(report.total))
            }
        };
        Ok(ExportSummary {
            file_name: self.format_file_name(),
            row_count,
            total,
        })
    }

    /// Writes the whole file and records the export in the audit log.
    pub async fn create_file(
        &self,
        state: &AppState,
        access_scope: &AccessScope,
        expectation: &ExportExpectation,
    ) -> AppResult<FinishedFile> {
        let permit = EXPORT_PERMITS.acquire().await;
        let permit = permit.context("EXPORT_PERMITS is closed")?;
        let (file, summary) = state
            .read_snapshot(async |connection| {
                // A long export must leave the other cores to the desk.
                disable_parallel_queries(connection).await?;
                let summary = self.summarize(connection).await?;
                expectation.require_match(&summary)?;
                let file = rows::write_file(connection, &access_scope.gym, self).await?;
                Ok((file, summary))
            })
            .await?;
        drop(permit);
        state
            .run_transaction(async |transaction| {
                let details = AuditDetails {
                    subject: Some(&summary.file_name),
                    amount: summary.total,
                    ..AuditDetails::default()
                };
                let action = AuditAction::DataExported;
                transaction
                    .record_audit(access_scope, action, details)
                    .await
            })
            .await?;
        Ok(file)
    }
}

impl ExportExpectation {
    fn require_match(&self, summary: &ExportSummary) -> AppResult<()> {
        let (row_count, total) = (summary.row_count, summary.total.map(String::from));
        let has_count = self
            .expected_row_count
            .is_none_or(|count| count == row_count);
        if has_count && (self.expected_total.is_none() || self.expected_total == total) {
            return Ok(());
        }
        let message = format!("the file now has rowCount {row_count} and total {total:?}");
        Err(AppError::refused(ErrorCode::ExportChanged, message))
    }
}
