//! Who the caller is and which records they may reach.

use super::gyms::Gym;
use super::ids::{BranchId, MemberId, SessionId, UserId};
use super::macros::define_text_enum;
use crate::error::{AppError, AppResult, ErrorCode};

define_text_enum!(Role {
    Admin,
    Staff,
    Trainer,
    Member
});

impl Role {
    /// The roles that run the front desk.
    pub const DESK: [Self; 2] = [Self::Admin, Self::Staff];
    /// The roles that can teach a class.
    pub const EMPLOYEES: [Self; 3] = [Self::Admin, Self::Staff, Self::Trainer];

    pub fn is_desk(self) -> bool {
        Self::DESK.contains(&self)
    }
}

/// Loaded on every request, so a change of role or branches applies to the next one.
#[derive(Debug, Clone)]
pub struct AccessScope {
    pub gym: Gym,
    pub session_id: SessionId,
    pub user_id: UserId,
    pub user_name: String,
    pub role: Role,
    /// Every branch for an admin; the assigned branches for staff and trainers.
    pub branch_ids: Vec<BranchId>,
    /// The caller's own member profiles, whatever their role.
    pub member_ids: Vec<MemberId>,
}

impl AccessScope {
    pub fn is_admin(&self) -> bool {
        self.role == Role::Admin
    }

    pub fn require_role(&self, roles: &[Role]) -> AppResult<()> {
        if roles.contains(&self.role) {
            return Ok(());
        }
        let message = format!("role must be one of {roles:?}, got {:?}", self.role);
        Err(AppError::refused(ErrorCode::Forbidden, message))
    }

    pub fn require_desk(&self) -> AppResult<()> {
        self.require_role(&Role::DESK)
    }

    pub fn manages_branch(&self, branch_id: BranchId) -> bool {
        self.role.is_desk() && self.branch_ids.contains(&branch_id)
    }

    pub fn manages_any_branch(&self, branch_ids: impl IntoIterator<Item = BranchId>) -> bool {
        branch_ids.into_iter().any(|id| self.manages_branch(id))
    }

    pub fn require_branch(&self, branch_id: BranchId) -> AppResult<()> {
        if self.manages_branch(branch_id) {
            Ok(())
        } else {
            Err(AppError::not_found("branch", branch_id))
        }
    }

    /// Resolves an optional `branchId` filter to the branches that a desk query may read.
    pub fn select_branches(&self, branch_id: Option<BranchId>) -> AppResult<Vec<BranchId>> {
        match branch_id {
            Some(branch_id) => self.require_branch(branch_id).map(|()| vec![branch_id]),
            None if self.role.is_desk() => Ok(self.branch_ids.clone()),
            None => Ok(Vec::new()),
        }
    }

    pub fn can_read_member(&self, member_id: MemberId, home_branch_id: BranchId) -> bool {
        self.manages_branch(home_branch_id) || self.member_ids.contains(&member_id)
    }
}
