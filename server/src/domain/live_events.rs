//! Notices that something changed. They carry ids only; clients refetch what they show.

use serde::{Deserialize, Serialize};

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
