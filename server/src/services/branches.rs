use serde::Deserialize;
use utoipa::ToSchema;

use super::state::AppState;
use crate::db;
use crate::db::branches::Branch;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditChange, AuditDetails};
use crate::domain::ids::BranchId;
use crate::domain::live_events::Change;
use crate::domain::text::Name;
use crate::error::AppResult;

#[derive(Debug, Deserialize, ToSchema)]
pub struct BranchRequest {
    pub name: Name,
}

pub async fn create_branch(
    state: &AppState,
    scope: &AccessScope,
    request: &BranchRequest,
) -> AppResult<Branch> {
    state
        .run_transaction(async |transaction| {
            transaction.publish(scope.gym.id, Change::Gym);
            let name = request.name.as_str();
            let details = AuditDetails {
                subject: Some(name),
                ..AuditDetails::default()
            };
            transaction
                .record_audit(scope, AuditAction::BranchAdded, details)
                .await?;
            db::branches::insert_branch(transaction, scope.gym.id, name, transaction.now).await
        })
        .await
}

pub async fn update_branch(
    state: &AppState,
    scope: &AccessScope,
    branch_id: BranchId,
    request: &BranchRequest,
) -> AppResult<Branch> {
    let (gym_id, name) = (scope.gym.id, request.name.as_str());
    state
        .run_transaction(async |transaction| {
            let old_branch = db::branches::find_branch(transaction, gym_id, branch_id).await?;
            if old_branch.name == name {
                return Ok(old_branch);
            }
            let change = AuditChange {
                action: AuditAction::BranchRenamed,
                subject: name,
                old_value: Some(&old_branch.name),
                new_value: Some(name),
            };
            db::audit::insert_change(transaction, scope, &change, transaction.now).await?;
            transaction.publish(gym_id, Change::Gym);
            db::branches::rename_branch(transaction, gym_id, branch_id, name).await
        })
        .await
}
