//! Events that say what changed, and who may hear of it. Clients refetch what they show.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::access::{AccessScope, Role};
use super::ids::{BranchId, GymId, MemberId, UserId};

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
pub struct LiveEvent {
    pub gym_id: GymId,
    pub change: Change,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize)]
#[serde(
    tag = "topic",
    rename_all = "snake_case",
    rename_all_fields = "camelCase"
)]
pub enum Change {
    /// A member's details, memberships or money.
    Member {
        branch_id: BranchId,
        member_id: MemberId,
    },
    /// Many members at once, by an import or a job.
    Members,
    Attendance {
        branch_id: BranchId,
        member_id: MemberId,
    },
    /// A device or its unmatched punches.
    Devices {
        branch_id: BranchId,
    },
    /// A batch, a slot or a booking.
    Schedule {
        branch_id: BranchId,
    },
    Notifications {
        user_id: UserId,
    },
    /// A user's role, branches, member profiles or sessions. Closes that user's WebSockets.
    Access {
        user_id: UserId,
    },
    /// The gym's settings, branches or plans.
    Gym,
}

/// All that a client learns of a change. It contains no id.
#[derive(Debug, Clone, Copy, PartialEq, Eq, PartialOrd, Ord, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum LiveTopic {
    Members,
    Attendance,
    Devices,
    Schedule,
    Notifications,
    Gym,
}

/// A group of one gym's users that a change is addressed to.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash)]
pub enum Audience {
    Everyone,
    /// Admins have every branch, including one created after they subscribed.
    Admins,
    /// Users who may read at least one member.
    MemberReaders,
    Staff(BranchId),
    /// The staff, trainers and members of a branch.
    Branch(BranchId),
    Member(MemberId),
    User(UserId),
}

impl Change {
    /// Returns `None` for a change that closes WebSockets instead of being sent on them.
    pub fn topic(self) -> Option<LiveTopic> {
        match self {
            Self::Member { .. } | Self::Members => Some(LiveTopic::Members),
            Self::Attendance { .. } => Some(LiveTopic::Attendance),
            Self::Devices { .. } => Some(LiveTopic::Devices),
            Self::Schedule { .. } => Some(LiveTopic::Schedule),
            Self::Notifications { .. } => Some(LiveTopic::Notifications),
            Self::Gym => Some(LiveTopic::Gym),
            Self::Access { .. } => None,
        }
    }

    pub fn list_audiences(self) -> Vec<Audience> {
        use Audience::{Admins, Branch, Everyone, Member, MemberReaders, Staff, User};
        match self {
            Self::Member {
                branch_id,
                member_id,
            }
            | Self::Attendance {
                branch_id,
                member_id,
            } => vec![Admins, Staff(branch_id), Member(member_id)],
            Self::Members => vec![MemberReaders],
            Self::Devices { branch_id } => {
                vec![Admins, Staff(branch_id)]
            }
            Self::Schedule { branch_id } => vec![Admins, Branch(branch_id)],
            Self::Notifications { user_id } | Self::Access { user_id } => vec![User(user_id)],
            Self::Gym => vec![Everyone],
        }
    }
}

/// Lists the audiences of the caller, whose member profiles are at `home_branch_ids`.
pub fn list_scope_audiences(scope: &AccessScope, home_branch_ids: &[BranchId]) -> Vec<Audience> {
    let branch_ids = scope.branch_ids.iter().copied();
    let mut audiences = vec![Audience::Everyone, Audience::User(scope.user_id)];
    match scope.role {
        Role::Admin => audiences.push(Audience::Admins),
        Role::Staff => {
            audiences.extend(branch_ids.flat_map(|id| [Audience::Staff(id), Audience::Branch(id)]));
        }
        Role::Trainer => audiences.extend(branch_ids.map(Audience::Branch)),
        Role::Member => {}
    }
    if scope.role.is_desk() || !scope.member_ids.is_empty() {
        audiences.push(Audience::MemberReaders);
    }
    audiences.extend(scope.member_ids.iter().copied().map(Audience::Member));
    audiences.extend(home_branch_ids.iter().copied().map(Audience::Branch));
    audiences
}
