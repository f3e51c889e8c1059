//! Changing an employee's name, role, branches and active flag.

use serde::Deserialize;
use utoipa::ToSchema;

use super::state::AppState;
use super::transaction::Transaction;
use super::users::validate_assignment;
use crate::db;
use crate::db::users::User;
use crate::domain::access::{AccessScope, Role};
use crate::domain::audit::{AuditAction, AuditChange};
use crate::domain::ids::{BranchId, UserId};
use crate::domain::live_events::Change;
use crate::domain::text::Name;
use crate::error::{AppError, AppResult, ErrorCode};

/// An absent field stays as it is.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct UpdateUserRequest {
    pub name: Option<Name>,
    /// `member` takes a user who has a member profile off the staff and keeps their sign-in.
    pub role: Option<Role>,
    pub branch_ids: Option<Vec<BranchId>>,
    pub active: Option<bool>,
}

pub async fn update_user(
    state: &AppState,
    scope: &AccessScope,
    user_id: UserId,
    request: &UpdateUserRequest,
) -> AppResult<User> {
    let gym_id = scope.gym.id;
    state
        .run_transaction(async |transaction| {
            // Without the lock, two admins could each deactivate the other.
            db::gyms::lock_gym(transaction, gym_id).await?;
            let old_user = db::users::find_employee(transaction, gym_id, user_id).await?;
            let user = apply_request(scope, &old_user, request)?;
            db::users::update_user(transaction, user_id, &user.name, user.role, user.active)
                .await?;
            db::users::replace_user_branches(transaction, gym_id, user_id, &user.branch_ids)
                .await?;
            if !db::users::has_active_admin(transaction, gym_id).await? {
                let message = format!("user {user_id} is the last active admin");
                return Err(AppError::refused(ErrorCode::LastAdmin, message));
            }
            if !user.active {
                // Reactivating the user must not revive the tokens on a lost phone.
                db::sessions::delete_user_sessions(transaction, user_id).await?;
            }
            record_user_changes(transaction, scope, &old_user, &user).await?;
            transaction.publish(gym_id, Change::Access { user_id });
            Ok(user)
        })
        .await
}

fn apply_request(scope: &AccessScope, user: &User, request: &UpdateUserRequest) -> AppResult<User> {
    let role = request.role.unwrap_or(user.role);
    let requested_branch_ids = request.branch_ids.as_ref().unwrap_or(&user.branch_ids);
    let (branch_ids, active) = if role == Role::Member && user.is_member {
        // A member's access is ended by deleting the profile, not by this flag.
        (Vec::new(), true)
    } else {
        let branch_ids = validate_assignment(scope, role, requested_branch_ids)?;
        (branch_ids, request.active.unwrap_or(user.active))
    };
    if request.active == Some(false) && active {
        return Err(AppError::invalid_field(
            "active",
            "must not be false for the role member",
        ));
    }
    Ok(User {
        name: request
            .name
            .as_ref()
            .map_or(user.name.as_str(), Name::as_str)
            .to_owned(),
        role,
        active,
        branch_ids,
        ..user.clone()
    })
}

async fn record_user_changes(
    transaction: &Transaction,
    scope: &AccessScope,
    old_user: &User,
    user: &User,
) -> AppResult<()> {
    let record_change = async |action, old_value: Option<&str>, new_value: Option<&str>| {
        let change = AuditChange {
            action,
            subject: &user.name,
            old_value,
            new_value,
        };
        db::audit::insert_change(transaction, scope, &change, transaction.now).await
    };
    if user.name != old_user.name {
        record_change(
            AuditAction::UserRenamed,
            Some(&old_user.name),
            Some(&user.name),
        )
        .await?;
    }
    if user.role != old_user.role {
        let (old_role, new_role) = (Some(old_user.role.into()), Some(user.role.into()));
        record_change(AuditAction::UserRoleChanged, old_role, new_role).await?;
    }
    if !user.branch_ids.is_empty() && user.branch_ids != old_user.branch_ids {
        let old_names = join_branch_names(transaction, scope, old_user).await?;
        let new_names = join_branch_names(transaction, scope, user).await?;
        let action = AuditAction::UserBranchesChanged;
        record_change(action, old_names.as_deref(), new_names.as_deref()).await?;
    }
    match (old_user.active, user.active) {
        (true, false) => record_change(AuditAction::UserDeactivated, None, None).await,
        (false, true) => record_change(AuditAction::UserReactivated, None, None).await,
        _ => Ok(()),
    }
}

/// Returns `None` for an admin, who has every branch.
async fn join_branch_names(
    transaction: &Transaction,
    scope: &AccessScope,
    user: &User,
) -> AppResult<Option<String>> {
    let branches = db::branches::list_branches(transaction, scope.gym.id, &user.branch_ids).await?;
    let names: Vec<_> = branches.into_iter().map(|branch| branch.name).collect();
    Ok((!names.is_empty()).then(|| names.join(", ")))
}
