//! A slot is one class of a batch, on one date.

use diesel::Queryable;
use jiff::civil::Date;
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp};
use serde::Serialize;
use utoipa::ToSchema;

use super::access::AccessScope;
use super::attendance::AttendanceInterval;
use super::batches::BatchRecord;
use super::gyms::Gym;
use super::ids::{BatchId, BranchId, SlotId, UserId};
use super::macros::define_text_enum;
use super::notifications::SlotDetails;
use crate::error::{AppError, AppResult, ErrorCode};

const MARKING_LEAD_TIME: SignedDuration = SignedDuration::from_hours(1);
const MARKING_PERIOD: SignedDuration = SignedDuration::from_hours(30 * 24);

define_text_enum!(SlotState {
    Open,
    Full,
    Cancelled,
    Done
});

#[derive(Debug, Clone, PartialEq, Eq, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct SlotRecord {
    pub id: SlotId,
    pub batch_id: BatchId,
    pub branch_id: BranchId,
    pub name: String,
    pub trainer_id: UserId,
    #[schema(required = true)]
    pub room: Option<String>,
    pub local_date: Date,
    pub starts_at: Timestamp,
    pub ends_at: Timestamp,
    pub capacity: i32,
    pub has_substitute: bool,
    #[serde(skip)]
    pub has_own_capacity: bool,
    pub booked_count: i32,
    pub waitlist_count: i32,
    pub attended_count: i32,
    /// Members marked absent, and late cancellations once the slot has passed.
    pub no_show_count: i32,
    #[serde(skip)]
    pub cancelled_at: Option<Timestamp>,
    #[schema(required = true)]
    pub cancellation_reason: Option<String>,
}

impl SlotRecord {
    pub fn derive_state(&self, now: Timestamp) -> SlotState {
        if self.cancelled_at.is_some() {
            SlotState::Cancelled
        } else if self.ends_at <= now {
            SlotState::Done
        } else if self.booked_count >= self.capacity {
            SlotState::Full
        } else {
            SlotState::Open
        }
    }

    /// Neither cancelled nor marked with anyone present, so a change to many slots includes it.
    pub fn is_pending(&self) -> bool {
        self.cancelled_at.is_none() && self.attended_count == 0
    }

    /// Returns this slot with the terms of `batch`. It keeps a substitute and a capacity of its
    /// own, and keeps its time when the new start has already passed.
    pub fn apply_batch(
        &self,
        batch: &BatchRecord,
        time_zone: &TimeZone,
        now: Timestamp,
    ) -> Result<Self, jiff::Error> {
        let mut slot = self.clone();
        slot.name.clone_from(&batch.name);
        slot.room.clone_from(&batch.room);
        slot.has_substitute &= slot.trainer_id != batch.trainer_id;
        if !slot.has_substitute {
            slot.trainer_id = batch.trainer_id;
        }
        if !slot.has_own_capacity {
            slot.capacity = batch.capacity;
        }
        let (starts_at, ends_at) = batch.calculate_interval(slot.local_date, time_zone)?;
        if starts_at > now {
            (slot.starts_at, slot.ends_at) = (starts_at, ends_at);
        }
        Ok(slot)
    }

    /// After this instant a cancellation is late and the waitlist is no longer promoted.
    pub fn calculate_cutoff(&self, gym: &Gym) -> Timestamp {
        self.starts_at - SignedDuration::from_hours(gym.cancel_cutoff_hours.into())
    }

    /// Returns the first and last instants at which the roster can be marked.
    pub fn calculate_marking_period(&self) -> (Timestamp, Timestamp) {
        (
            self.starts_at - MARKING_LEAD_TIME,
            self.starts_at + MARKING_PERIOD,
        )
    }

    /// The desk of the slot's branch and the slot's own trainer read and mark its roster.
    pub fn is_run_by(&self, scope: &AccessScope) -> bool {
        scope.manages_branch(self.branch_id) || self.trainer_id == scope.user_id
    }

    /// An attendance left open at another branch does not count: the member has moved.
    pub fn is_overlapped_by(&self, attendance: &AttendanceInterval) -> bool {
        attendance.branch_id == self.branch_id
            && attendance.check_in < self.ends_at
            && attendance.end() > self.starts_at
    }

    fn require_not_cancelled(&self) -> AppResult<()> {
        if self.cancelled_at.is_some() {
            let message = format!("slot {} is cancelled", self.id);
            return Err(AppError::refused(ErrorCode::SlotCancelled, message));
        }
        Ok(())
    }

    pub fn require_upcoming(&self, now: Timestamp) -> AppResult<()> {
        self.require_not_cancelled()?;
        if self.starts_at <= now {
            let message = format!("slot {} started at {}", self.id, self.starts_at);
            return Err(AppError::refused(ErrorCode::SlotStarted, message));
        }
        Ok(())
    }

    pub fn require_not_ended(&self, now: Timestamp) -> AppResult<()> {
        self.require_not_cancelled()?;
        if self.ends_at <= now {
            let message = format!("slot {} ended at {}", self.id, self.ends_at);
            return Err(AppError::refused(ErrorCode::SlotEnded, message));
        }
        Ok(())
    }

    pub fn require_markable(&self, now: Timestamp) -> AppResult<()> {
        self.require_not_cancelled()?;
        let (start, end) = self.calculate_marking_period();
        if !(start..=end).contains(&now) {
            let message = format!("slot {} can be marked from {start} to {end}", self.id);
            return Err(AppError::refused(ErrorCode::MarkingClosed, message));
        }
        Ok(())
    }

    /// Whether a booked member needs to be told of the difference from `other`.
    pub fn differs_for_members(&self, other: &Self) -> bool {
        self.name != other.name
            || self.trainer_id != other.trainer_id
            || self.room != other.room
            || (self.starts_at, self.ends_at) != (other.starts_at, other.ends_at)
    }

    pub fn to_details(&self) -> SlotDetails<'_> {
        SlotDetails {
            id: self.id,
            name: &self.name,
            starts_at: self.starts_at,
        }
    }
}

pub fn collect_slot_ids(slots: &[SlotRecord]) -> Vec<SlotId> {
    slots.iter().map(|slot| slot.id).collect()
}
