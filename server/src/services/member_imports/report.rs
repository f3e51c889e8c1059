//! The reply to an import or its dry run.

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::outcome::ImportOutcome;
use crate::db::member_imports::ImportedMember;
use crate::domain::member_imports::columns::ImportField;
use crate::domain::member_imports::file::{ImportLayout, ParsedFile};
use crate::domain::member_imports::rows::RejectionCause;
use crate::domain::member_summary::MemberSummary;
use crate::domain::money::Money;

const PREVIEW_ROW_COUNT: usize = 20;

/// Each member row counts once: in `createdCount`, `matchedCount` or `rejectedRows`.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberImport {
    /// In a dry run, the members that would be created.
    pub created_count: usize,
    /// Rows of people who are already in the gym or in another row.
    pub matched_count: usize,
    pub rejected_rows: Vec<RejectedRow>,
    /// The first 20 created members.
    pub preview_rows: Vec<PreviewRow>,
    /// The sum of the opening balances above 0.
    pub due_amount: Money,
    /// Plans that are created inactive.
    pub new_plan_names: Vec<String>,
    #[serde(flatten)]
    pub layout: ImportLayout,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct RejectedRow {
    /// 1-based, as a spreadsheet program shows it.
    pub row_number: usize,
    pub cause: RejectionCause,
    /// `null` when the whole row is at fault.
    #[schema(required = true)]
    pub field: Option<ImportField>,
    /// The cell at fault, or empty.
    pub value: String,
    /// The row's cells, in the order of `columns`.
    pub cells: Vec<String>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PreviewRow {
    pub row_number: usize,
    pub name: String,
    pub phone: String,
    #[schema(required = true)]
    pub email: Option<String>,
    #[schema(required = true)]
    pub birth_date: Option<Date>,
    pub joined_on: Date,
    #[serde(flatten)]
    pub summary: MemberSummary,
}

pub fn build_report(file: &ParsedFile, outcome: &ImportOutcome) -> MemberImport {
    let rejected_rows = outcome.rejections.iter().map(|(index, rejection)| {
        let row = &file.rows[*index].source;
        let value = rejection
            .field
            .and_then(|field| file.mapping.find_value(row, field));
        RejectedRow {
            row_number: row.number,
            cause: rejection.cause,
            field: rejection.field,
            value: value.unwrap_or_default().to_owned(),
            cells: row.cells.clone(),
        }
    });
    let balances = outcome.members.iter().map(|member| member.summary.balance);
    MemberImport {
        created_count: outcome.members.len(),
        matched_count: outcome.matched_count,
        rejected_rows: rejected_rows.collect(),
        preview_rows: outcome
            .members
            .iter()
            .take(PREVIEW_ROW_COUNT)
            .map(build_preview_row)
            .collect(),
        due_amount: balances.filter(|balance| balance.is_positive()).sum(),
        new_plan_names: outcome
            .new_plans
            .iter()
            .map(|plan| plan.name.clone())
            .collect(),
        layout: file.layout.clone(),
    }
}

fn build_preview_row(member: &ImportedMember) -> PreviewRow {
    PreviewRow {
        row_number: member.row_number,
        name: member.values.name.to_string(),
        phone: member.values.phone.clone(),
        email: member.values.email.as_ref().map(ToString::to_string),
        birth_date: member.values.birth_date,
        joined_on: member.joined_on,
        summary: member.summary.clone(),
    }
}
