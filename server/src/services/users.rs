//! Creating the users of a gym.

use std::collections::BTreeSet;

use diesel_async::AsyncPgConnection;
use jiff::Timestamp;
use serde::Deserialize;
use utoipa::ToSchema;

use super::notifications::queue_invitation;
use super::state::AppState;
use crate::db;
use crate::db::users::{NewUser, User};
use crate::domain::access::{AccessScope, Role};
use crate::domain::audit::{AuditAction, AuditChange};
use crate::domain::contact::Email;
use crate::domain::ids::{BranchId, GymId, UserId};
use crate::domain::live_events::Change;
use crate::domain::text::Name;
use crate::error::{AppError, AppResult, ErrorCode};

/// An owner's name until they give their own during gym setup.
const DEFAULT_OWNER_NAME: &str = "Owner";

#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CreateUserRequest {
    pub email: Email,
    pub name: Name,
    pub role: Role,
    pub branch_ids: Vec<BranchId>,
}

/// Adds an admin with no gym. Does nothing if `email` already has one.
pub async fn create_owner(
    connection: &AsyncPgConnection,
    email: &Email,
    now: Timestamp,
) -> AppResult<UserId> {
    let name = DEFAULT_OWNER_NAME;
    let (user_id, _) = find_or_create_user(connection, None, email, name, Role::Admin, now).await?;
    Ok(user_id)
}

/// Adds an admin, a staff user or a trainer. A member's address keeps its member profiles.
pub async fn create_user(
    state: &AppState,
    scope: &AccessScope,
    request: &CreateUserRequest,
) -> AppResult<User> {
    let branch_ids = validate_assignment(scope, request.role, &request.branch_ids)?;
    let (gym_id, name) = (scope.gym.id, request.name.as_str());
    state
        .run_transaction(async |transaction| {
            let (email, now) = (&request.email, transaction.now);
            let (user_id, role) =
                find_or_create_user(transaction, Some(gym_id), email, name, Role::Member, now)
                    .await?;
            if role != Role::Member {
                let message = format!("email already belongs to user {user_id}");
                return Err(AppError::refused(ErrorCode::UserAlreadyExists, message));
            }
            db::users::update_user(transaction, user_id, name, request.role, true).await?;
            db::users::replace_user_branches(transaction, gym_id, user_id, &branch_ids).await?;
            let change = AuditChange {
                action: AuditAction::UserInvited,
                subject: name,
                old_value: None,
                new_value: Some(request.role.into()),
            };
            db::audit::insert_change(transaction, scope, &change, now).await?;
            queue_invitation(transaction, gym_id, user_id).await?;
            transaction.publish(gym_id, Change::Access { user_id });
            db::users::find_employee(transaction, gym_id, user_id).await
        })
        .await
}

/// Returns the user of `email` in the gym and their role. `name` and `role` apply to a new user only.
pub async fn find_or_create_user(
    connection: &AsyncPgConnection,
    gym_id: Option<GymId>,
    email: &Email,
    name: &str,
    role: Role,
    now: Timestamp,
) -> AppResult<(UserId, Role)> {
    let user = NewUser {
        id: UserId::generate(),
        gym_id,
        account_id: db::accounts::find_or_insert_account(connection, email).await?,
        name,
        role,
        created_at: now,
    };
    db::users::find_or_insert_user(connection, &user).await
}

/// Returns the branches to store for `role`, sorted: none for an admin, who has them all.
pub fn validate_assignment(
    scope: &AccessScope,
    role: Role,
    branch_ids: &[BranchId],
) -> AppResult<Vec<BranchId>> {
    for branch_id in branch_ids {
        scope.require_branch(*branch_id)?;
    }
    match role {
        Role::Admin => Ok(Vec::new()),
        Role::Member => Err(AppError::invalid_field(
            "role",
            "must be admin, staff or trainer",
        )),
        _ if branch_ids.is_empty() => Err(AppError::invalid_field(
            "branchIds",
            "must not be empty for staff or a trainer",
        )),
        _ => Ok(BTreeSet::from_iter(branch_ids)
            .into_iter()
            .copied()
            .collect()),
    }
}
