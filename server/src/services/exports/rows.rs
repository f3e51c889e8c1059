//! The columns of each exported file.

use std::collections::HashMap;

use diesel_async::AsyncPgConnection;
use jiff::Timestamp;
use jiff::civil::Time;

use super::csv_file::{CsvFile, FinishedFile};
use super::{Export, ExportKind};
use crate::db::branches::list_branches;
use crate::db::reports::entries::{
    RevenueEntry, for_each_attendance_entry, for_each_debtor, for_each_member,
    for_each_revenue_entry,
};
use crate::db::reports::figures::ReportScope;
use crate::db::reports::staff::load_staff_report;
use crate::domain::csv_cells::build_cells;
use crate::domain::gyms::Gym;
use crate::domain::ids::BranchId;
use crate::domain::money::Money;
use crate::domain::reports::ReportPeriod;
use crate::domain::time::count_days_between;
use crate::error::AppResult;

struct FileWriter<'a> {
    connection: &'a AsyncPgConnection,
    gym: &'a Gym,
    scope: &'a ReportScope,
    period: ReportPeriod,
    branch_names: HashMap<BranchId, String>,
}

pub async fn write_file(
    connection: &AsyncPgConnection,
    gym: &Gym,
    export: &Export,
) -> AppResult<FinishedFile> {
    let branches = list_branches(connection, gym.id, &export.scope.branch_ids).await?;
    let writer = FileWriter {
        connection,
        gym,
        scope: &export.scope,
        period: export.period,
        branch_names: branches.into_iter().map(|row| (row.id, row.name)).collect(),
    };
    match export.kind {
        ExportKind::Revenue => writer.write_revenue().await,
        ExportKind::Accounting => writer.write_accounting().await,
        ExportKind::Attendance => writer.write_attendance().await,
        ExportKind::Members => writer.write_members().await,
        ExportKind::Dues => writer.write_dues().await,
        ExportKind::Staff => writer.write_staff().await,
    }
}

impl FileWriter<'_> {
    async fn write_revenue(&self) -> AppResult<FinishedFile> {
        #[rustfmt::skip]
        let mut file = CsvFile::create([
            "Date", "Time", "Type", "Receipt No", "Member", "Plan", "Branch", "Method",
            "Reference", "Collected By", "Amount", "Tax Rate", "Tax", "Currency", "Note",
        ]).await?;
        for_each_revenue_entry(self.connection, self.scope, self.period, async |entry| {
            let cells = build_cells![
                entry.local_date,
                self.to_local_time(entry.occurred_at),
                describe_entry_type(&entry),
                entry.receipt_no,
                entry.member_name,
                entry.plan_name,
                entry.branch_name,
                entry.method.to_string(),
                entry.external_ref,
                entry.collector_name,
                entry.amount,
                entry.tax_rate.map(Money::from),
                entry.tax_rate.map(|rate| rate.calculate_tax(entry.amount)),
                self.gym.currency.as_str(),
                entry.note,
            ];
            file.write_row(cells).await
        })
        .await?;
        Ok(file.finish().await?)
    }

    async fn write_accounting(&self) -> AppResult<FinishedFile> {
        let mut file = CsvFile::create(["Date", "Description", "Amount"]).await?;
        for_each_revenue_entry(self.connection, self.scope, self.period, async |entry| {
            let details = [
                Some(describe_entry_type(&entry)),
                entry.receipt_no.as_deref(),
                Some(&entry.member_name),
                entry.plan_name.as_deref(),
                Some(entry.method.into()),
            ];
            let description = details
                .into_iter()
                .flatten()
                .collect::<Vec<_>>()
                .join(" / ");
            let cells = build_cells![entry.local_date, description, entry.amount];
            file.write_row(cells).await
        })
        .await?;
        Ok(file.finish().await?)
    }

    async fn write_attendance(&self) -> AppResult<FinishedFile> {
        #[rustfmt::skip]
        let mut file = CsvFile::create([
            "Date", "Check-in", "Check-out", "Minutes", "Member", "Phone", "Branch", "Source",
            "Override Reason",
        ]).await?;
        for_each_attendance_entry(self.connection, self.scope, self.period, async |entry| {
            let cells = build_cells![
                entry.local_date,
                self.to_local_time(entry.check_in),
                entry.check_out.map(|time| self.to_local_time(time)),
                (entry.check_out).map(|time| time.duration_since(entry.check_in).as_mins()),
                entry.member_name,
                entry.phone,
                self.get_branch_name(entry.branch_id),
                entry.source.to_string(),
                entry.override_reason,
            ];
            file.write_row(cells).await
        })
        .await?;
        Ok(file.finish().await?)
    }

    /// The member import recognizes these headers.
    async fn write_members(&self) -> AppResult<FinishedFile> {
        #[rustfmt::skip]
        let mut file = CsvFile::create([
            "Name", "Phone", "Email", "Gender", "Birth Date", "Emergency Contact", "Biometric ID",
            "Branch", "Plan", "Joined", "Start Date", "End Date", "Sessions Left", "Balance",
            "Status",
        ]).await?;
        for_each_member(self.connection, self.scope, async |member| {
            let summary = member.summary;
            let cells = build_cells![
                member.name,
                member.phone,
                member.email,
                member.gender.map(|gender| gender.to_string()),
                member.birth_date,
                member.emergency_contact,
                member.biometric_id,
                self.get_branch_name(member.branch_id),
                summary.plan_name,
                member.joined_on,
                summary.start_date,
                summary.end_date,
                summary.sessions_left,
                summary.balance,
                summary.status.to_string(),
            ];
            file.write_row(cells).await
        })
        .await?;
        Ok(file.finish().await?)
    }

    async fn write_dues(&self) -> AppResult<FinishedFile> {
        #[rustfmt::skip]
        let mut file = CsvFile::create([
            "Name", "Phone", "Email", "Branch", "Plan", "Due Since", "Days Overdue", "Balance",
        ]).await?;
        for_each_debtor(self.connection, self.scope, async |member| {
            let summary = member.summary;
            let cells = build_cells![
                member.name,
                member.phone,
                member.email,
                self.get_branch_name(member.branch_id),
                summary.plan_name,
                summary.due_since,
                (summary.due_since).map(|date| count_days_between(date, self.scope.today).max(0)),
                summary.balance,
            ];
            file.write_row(cells).await
        })
        .await?;
        Ok(file.finish().await?)
    }

    async fn write_staff(&self) -> AppResult<FinishedFile> {
        #[rustfmt::skip]
        let mut file = CsvFile::create([
            "Name", "Role", "Members Added", "Fees Collected", "Classes Run", "Capacity", "Booked",
            "Attended", "No-shows", "Fill Rate %",
        ]).await?;
        let report = load_staff_report(self.connection, self.scope, self.period).await?;
        for item in report.items {
            let cells = build_cells![
                item.name,
                item.role.to_string(),
                item.added_member_count,
                item.revenue,
                item.slots.slot_count,
                item.slots.capacity,
                item.slots.booked_count,
                item.slots.attended_count,
                item.slots.no_show_count,
                item.slots.fill_percentage,
            ];
            file.write_row(cells).await?;
        }
        Ok(file.finish().await?)
    }

    fn to_local_time(&self, time: Timestamp) -> Time {
        self.gym.time_zone().to_datetime(time).time()
    }

    fn get_branch_name(&self, branch_id: BranchId) -> Option<&str> {
        self.branch_names.get(&branch_id).map(String::as_str)
    }
}

fn describe_entry_type(entry: &RevenueEntry) -> &'static str {
    if entry.amount.is_positive() {
        "Payment"
    } else {
        "Refund"
    }
}
