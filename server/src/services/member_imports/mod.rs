//! Importing members from a spreadsheet.

mod memberships;
mod outcome;
mod report;

use std::sync::Arc;

pub use report::MemberImport;
use tokio::task::spawn_blocking;

use super::punches::unmatched::link_unmatched_punches;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::member_imports::{ImportOrigin, ImportedMember};
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::BranchId;
use crate::domain::live_events::Change;
use crate::domain::member_imports::file::{ImportLayout, ParsedFile, ReadOptions, parse_file};
use crate::domain::member_imports::rows::{ImportContext, build_comparison_key};
use crate::error::{AppError, AppResult, ErrorCode};

pub struct MemberImportRequest {
    pub file: Vec<u8>,
    pub branch_id: BranchId,
    pub is_dry_run: bool,
    pub options: ReadOptions,
}

/// Saves every accepted row in one transaction. A repeated request matches its own members.
pub async fn import_members(
    state: &AppState,
    scope: &AccessScope,
    request: MemberImportRequest,
) -> AppResult<MemberImport> {
    let MemberImportRequest {
        file,
        branch_id,
        is_dry_run,
        options,
    } = request;
    let context = load_context(state, scope, branch_id).await?;
    let file = Arc::new(spawn_blocking(move || parse_file(&file, options, &context)).await??);
    if !is_dry_run {
        require_complete_layout(&file.layout)?;
    }
    state
        .run_transaction(async |transaction| {
            import_rows(transaction, scope, file.clone(), is_dry_run).await
        })
        .await
}

async fn load_context(
    state: &AppState,
    scope: &AccessScope,
    branch_id: BranchId,
) -> AppResult<ImportContext> {
    scope.require_branch(branch_id)?;
    let connection = state.get_connection().await?;
    let branches =
        db::branches::list_branches(&connection, scope.gym.id, &scope.branch_ids).await?;
    Ok(ImportContext {
        gym: scope.gym.clone(),
        today: scope.gym.to_local_date(state.clock.now()),
        default_branch_id: branch_id,
        branch_ids: (branches.iter())
            .map(|branch| (build_comparison_key(&branch.name), branch.id))
            .collect(),
    })
}

fn require_complete_layout(layout: &ImportLayout) -> AppResult<()> {
    if !layout.has_required_fields {
        let message = "mapping must include a name column and a phone column";
        return Err(AppError::refused(ErrorCode::ImportColumnsMissing, message));
    }
    if let (Some(date), None) = (&layout.ambiguous_date, layout.date_order) {
        let message =
            format!("dateOrder is required: {date} is valid both day first and month first");
        return Err(AppError::refused(
            ErrorCode::ImportDateOrderRequired,
            message,
        ));
    }
    Ok(())
}

async fn import_rows(
    transaction: &Transaction,
    scope: &AccessScope,
    file: Arc<ParsedFile>,
    is_dry_run: bool,
) -> AppResult<MemberImport> {
    let origin = ImportOrigin {
        gym_id: scope.gym.id,
        user_id: scope.user_id,
        now: transaction.now,
        today: scope.gym.to_local_date(transaction.now),
    };
    if !is_dry_run {
        db::member_imports::lock_gym_imports(transaction, origin.gym_id).await?;
    }
    let existing =
        db::member_imports::load_existing_members(transaction, origin.gym_id, &file).await?;
    let plans = db::plans::list_plans(transaction, origin.gym_id).await?;
    let (outcome, report) = spawn_blocking(move || {
        let outcome = outcome::resolve_rows(&file, &existing, plans, origin);
        let report = report::build_report(&file, &outcome);
        (outcome, report)
    })
    .await?;

    if !is_dry_run && !outcome.members.is_empty() {
        for plan in &outcome.new_plans {
            db::plans::insert_plan(transaction, plan).await?;
        }
        db::member_imports::insert_members(transaction, origin, &outcome.members).await?;
        link_earlier_punches(transaction, scope, &outcome.members).await?;
        record_import(transaction, scope, &outcome.members).await?;
        transaction.publish(origin.gym_id, Change::Members);
        if !outcome.new_plans.is_empty() {
            transaction.publish(origin.gym_id, Change::Gym);
        }
    }
    Ok(report)
}

async fn link_earlier_punches(
    transaction: &Transaction,
    scope: &AccessScope,
    imported: &[ImportedMember],
) -> AppResult<()> {
    let member_ids: Vec<_> = (imported.iter())
        .filter(|member| member.values.biometric_id.is_some())
        .map(|member| member.id)
        .collect();
    let members = db::members::list_members_by_ids(transaction, scope.gym.id, &member_ids).await?;
    link_unmatched_punches(transaction, &scope.gym, &members).await?;
    Ok(())
}

async fn record_import(
    transaction: &Transaction,
    scope: &AccessScope,
    members: &[ImportedMember],
) -> AppResult<()> {
    let subject = match members.len() {
        1 => "1 member".to_owned(),
        member_count => format!("{member_count} members"),
    };
    let details = AuditDetails {
        subject: Some(&subject),
        ..AuditDetails::default()
    };
    transaction
        .record_audit(scope, AuditAction::MembersImported, details)
        .await
}
