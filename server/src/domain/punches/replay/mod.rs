//! Derives a member's attendance from their punches in time order, whatever the order of arrival.

use std::ops::RangeInclusive;

use jiff::{SignedDuration, Timestamp};

use crate::domain::attendance::{AttendanceInterval, DUPLICATE_CHECK_IN_WINDOW, find_duplicate};
use crate::domain::devices::DeviceDirection;
use crate::domain::ids::{AttendanceId, BranchId};

#[derive(Debug, Clone, Copy, diesel::Queryable)]
pub struct MemberPunch {
    pub time: Timestamp,
    pub branch_id: BranchId,
    pub direction: DeviceDirection,
}

#[derive(Debug, Clone, Copy)]
pub struct StoredAttendance {
    pub interval: AttendanceInterval,
    /// A punch created it and staff have not overridden it, so a replay may replace it.
    pub is_derived: bool,
}

#[derive(Debug, Default, PartialEq)]
pub struct AttendanceDiff {
    /// Ordered by `check_in`.
    pub inserted: Vec<AttendanceInterval>,
    pub updated: Vec<AttendanceInterval>,
    /// Attendance whose first punch turned out to be a check-out or a duplicate.
    pub superseded_ids: Vec<AttendanceId>,
}

enum Event {
    ManualCheckIn(AttendanceInterval),
    Punch(MemberPunch),
    ManualCheckOut(BranchId),
}

/// Returns what must change in `stored` after punches or a check-in arrived for `changed_times`.
/// `stored` and `punches` must include everything that is not over by the start of `changed_times`.
pub fn replay_punches(
    stored: &[StoredAttendance],
    punches: &[MemberPunch],
    changed_times: &RangeInclusive<Timestamp>,
    max_duration: SignedDuration,
) -> AttendanceDiff {
    let mut replay = Replay {
        stored,
        punches,
        max_duration,
        start: *changed_times.start(),
        intervals: Vec::new(),
    };
    replay.rewind_intervals();

    // An event after `horizon` is too far from every replayed one to be affected.
    let reach = max_duration + DUPLICATE_CHECK_IN_WINDOW;
    let mut horizon = *changed_times.end() + reach;
    for (time, event) in replay.list_events() {
        if time > horizon {
            break;
        }
        horizon = horizon.max(time + reach);
        match event {
            Event::ManualCheckIn(interval) => replay.apply_manual_check_in(interval),
            Event::Punch(punch) => replay.apply_punch(punch),
            Event::ManualCheckOut(branch_id) => replay.close_interval(branch_id, time),
        }
    }
    replay.build_diff(horizon)
}

struct Replay<'a> {
    stored: &'a [StoredAttendance],
    punches: &'a [MemberPunch],
    max_duration: SignedDuration,
    start: Timestamp,
    intervals: Vec<AttendanceInterval>,
}

impl Replay<'_> {
    /// Restores `intervals` to what they were just before `start`.
    fn rewind_intervals(&mut self) {
        let intervals = self.stored.iter().map(|row| row.interval);
        self.intervals = intervals
            .filter(|interval| interval.check_in < self.start)
            .map(|interval| self.rewind_interval(interval))
            .collect();
    }

    fn rewind_interval(&self, mut interval: AttendanceInterval) -> AttendanceInterval {
        let close_time = interval.auto_close_at;
        let is_cut_short = close_time >= self.start
            && (self.stored.iter()).any(|row| row.interval.check_in == close_time);
        if is_cut_short {
            interval.auto_close_at = interval.check_in + self.max_duration;
        }
        interval.check_out = interval.check_out.filter(|time| *time < self.start);
        interval
    }

    /// The sort is stable: events at one instant keep the order in which they are added here.
    fn list_events(&self) -> Vec<(Timestamp, Event)> {
        let mut events = Vec::new();
        for row in self.stored.iter().filter(|row| !row.is_derived) {
            events.push((row.interval.check_in, Event::ManualCheckIn(row.interval)));
        }
        for punch in self.punches {
            events.push((punch.time, Event::Punch(*punch)));
        }
        for StoredAttendance { interval, .. } in self.stored {
            if let Some(time) = interval.check_out
                && (time == interval.check_in || !self.has_punch_at(time))
            {
                events.push((time, Event::ManualCheckOut(interval.branch_id)));
            }
        }
        events.retain(|(time, _)| *time >= self.start);
        events.sort_by_key(|(time, _)| *time);
        events
    }

    fn has_punch_at(&self, time: Timestamp) -> bool {
        self.punches.iter().any(|punch| punch.time == time)
    }

    /// Staff who check in a member while the device is offline record the same attendance as the
    /// punch that arrives later. Theirs is kept.
    fn apply_manual_check_in(&mut self, interval: AttendanceInterval) {
        if let Some(index) = self.find_open_index(interval.branch_id, interval.check_in) {
            let open_id = self.intervals[index].id;
            let is_stored = self.stored.iter().any(|row| row.interval.id == open_id);
            if !is_stored {
                self.intervals.remove(index);
            }
        }
        self.open_interval(self.rewind_interval(interval));
    }

    fn apply_punch(&mut self, punch: MemberPunch) {
        let (branch_id, time) = (punch.branch_id, punch.time);
        let is_check_out = match punch.direction {
            DeviceDirection::Entry => false,
            DeviceDirection::Exit => true,
            DeviceDirection::Both if self.is_repeated_punch(time) => return,
            DeviceDirection::Both => self.find_open_index(branch_id, time).is_some(),
        };
        if is_check_out {
            self.close_interval(branch_id, time);
        } else if find_duplicate(&self.intervals, branch_id, time).is_none() {
            let mut stored_intervals = self.stored.iter().map(|row| row.interval);
            let interval = stored_intervals
                .find(|interval| (interval.branch_id, interval.check_in) == (branch_id, time))
                .map(|interval| self.rewind_interval(interval));
            self.open_interval(interval.unwrap_or_else(|| AttendanceInterval {
                id: AttendanceId::generate(),
                branch_id,
                check_in: time,
                check_out: None,
                auto_close_at: time + self.max_duration,
            }));
        }
    }

    /// True just after a check-in or a check-out, and well inside attendance that is already
    /// complete, which a late punch must not split into two.
    fn is_repeated_punch(&self, time: Timestamp) -> bool {
        let follows_punch = self.intervals.iter().any(|interval| {
            let ends_near = |end| time.duration_since(end) <= DUPLICATE_CHECK_IN_WINDOW;
            interval.starts_near(time) || interval.check_out.is_some_and(ends_near)
        });
        let is_inside = self.stored.iter().any(|StoredAttendance { interval, .. }| {
            let ends_later = |end| time + DUPLICATE_CHECK_IN_WINDOW < end;
            interval.check_in < time && interval.check_out.is_some_and(ends_later)
        });
        follows_punch || is_inside
    }

    fn find_open_index(&self, branch_id: BranchId, time: Timestamp) -> Option<usize> {
        self.intervals.iter().position(|interval| {
            interval.branch_id == branch_id
                && interval.check_out.is_none()
                && (interval.check_in..=interval.auto_close_at).contains(&time)
        })
    }

    /// A member is inside only once, so an interval that is still open closes by itself here.
    fn open_interval(&mut self, interval: AttendanceInterval) {
        for previous in &mut self.intervals {
            if previous.contains(interval.check_in) {
                previous.auto_close_at = interval.check_in;
            }
        }
        self.intervals.push(interval);
    }

    fn close_interval(&mut self, branch_id: BranchId, time: Timestamp) {
        if let Some(index) = self.find_open_index(branch_id, time) {
            self.intervals[index].check_out = Some(time);
        }
    }

    fn build_diff(mut self, horizon: Timestamp) -> AttendanceDiff {
        let mut diff = AttendanceDiff::default();
        for StoredAttendance { interval, .. } in self.stored {
            let index = self.intervals.iter().position(|new| new.id == interval.id);
            match index.map(|index| self.intervals.remove(index)) {
                None if interval.check_in <= horizon => diff.superseded_ids.push(interval.id),
                // A check-out beyond `horizon` was not replayed, so it stands.
                Some(new) if new != *interval && interval.check_out <= Some(horizon) => {
                    diff.updated.push(new);
                }
                _ => {}
            }
        }
        diff.inserted = self.intervals;
        diff
    }
}

#[cfg(test)]
mod tests;
