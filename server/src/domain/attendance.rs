//! Which attendance a check-in or a check-out belongs to.

use diesel::Queryable;
use jiff::{SignedDuration, Timestamp};

use super::ids::{AttendanceId, BranchId};
use super::macros::define_text_enum;

pub const DUPLICATE_CHECK_IN_WINDOW: SignedDuration = SignedDuration::from_mins(5);
/// The upper limit of a gym's `auto_check_out_hours`.
pub const MAX_ATTENDANCE_DURATION: SignedDuration = SignedDuration::from_hours(24);

define_text_enum!(AttendanceSource {
    Manual,
    Biometric,
    Pass,
    Roster
});

/// The time that one attendance occupies.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Queryable)]
pub struct AttendanceInterval {
    pub id: AttendanceId,
    pub branch_id: BranchId,
    pub check_in: Timestamp,
    pub check_out: Option<Timestamp>,
    pub auto_close_at: Timestamp,
}

impl AttendanceInterval {
    pub fn end(&self) -> Timestamp {
        self.check_out.unwrap_or(self.auto_close_at)
    }

    pub fn contains(&self, time: Timestamp) -> bool {
        (self.check_in..self.end()).contains(&time)
    }

    pub fn starts_near(&self, time: Timestamp) -> bool {
        self.check_in.duration_since(time).abs() <= DUPLICATE_CHECK_IN_WINDOW
    }
}

/// Returns the attendance that a check-in at `time` repeats. A member who left another branch
/// without checking out has moved, so that attendance is no duplicate.
pub fn find_duplicate(
    intervals: &[AttendanceInterval],
    branch_id: BranchId,
    time: Timestamp,
) -> Option<&AttendanceInterval> {
    intervals.iter().find(|interval| {
        let has_moved = interval.branch_id != branch_id && interval.check_out.is_none();
        interval.starts_near(time) || (interval.contains(time) && !has_moved)
    })
}

/// Returns when an attendance that starts at `check_in` closes by itself: after `duration`, or at
/// the member's next check-in, so that a late record never puts a member inside twice.
pub fn calculate_auto_close(
    intervals: &[AttendanceInterval],
    check_in: Timestamp,
    duration: SignedDuration,
) -> Timestamp {
    intervals
        .iter()
        .map(|interval| interval.check_in)
        .filter(|next_check_in| *next_check_in > check_in)
        .fold(check_in + duration, Timestamp::min)
}

/// Returns the attendance that a check-out at `time` refers to: the last one begun by then, or one
/// that starts just after it, because the clocks of two phones differ.
pub fn find_check_out_target(
    intervals: &[AttendanceInterval],
    time: Timestamp,
) -> Option<&AttendanceInterval> {
    let containing = intervals.iter().find(|interval| interval.contains(time));
    containing.or_else(|| {
        intervals
            .iter()
            .filter(|interval| interval.check_in <= time || interval.starts_near(time))
            .max_by_key(|interval| interval.check_in)
    })
}
