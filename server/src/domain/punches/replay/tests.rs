use proptest::prelude::*;
use uuid::Uuid;

use super::*;
use DeviceDirection::{Both, Entry, Exit};

const BRANCH_ID: BranchId = BranchId(Uuid::nil());
const MAX_DURATION: SignedDuration = SignedDuration::from_hours(4);

/// One member's rows, changed as the service changes them.
#[derive(Default)]
struct Timeline {
    stored: Vec<StoredAttendance>,
    punches: Vec<MemberPunch>,
}

fn parse_time(time: &str) -> Timestamp {
    format!("2027-03-01T{time}:00Z").parse().unwrap()
}

impl Timeline {
    fn add_punch(&mut self, direction: DeviceDirection, time: Timestamp) {
        self.punches.push(MemberPunch {
            time,
            branch_id: BRANCH_ID,
            direction,
        });
        let diff = replay_punches(&self.stored, &self.punches, &(time..=time), MAX_DURATION);
        self.stored
            .retain(|row| !diff.superseded_ids.contains(&row.interval.id));
        for row in &mut self.stored {
            let update = diff.updated.iter().find(|new| new.id == row.interval.id);
            row.interval = update.copied().unwrap_or(row.interval);
        }
        for interval in diff.inserted {
            let is_derived = true;
            self.stored.push(StoredAttendance {
                interval,
                is_derived,
            });
        }
        self.stored.sort_by_key(|row| row.interval.check_in);
    }

    fn add_punches(&mut self, direction: DeviceDirection, times: &[&str]) {
        for time in times {
            self.add_punch(direction, parse_time(time));
        }
    }

    fn add_manual_attendance(&mut self, check_in: &str, check_out: Option<&str>) {
        let interval = AttendanceInterval {
            id: AttendanceId::generate(),
            branch_id: BRANCH_ID,
            check_in: parse_time(check_in),
            check_out: check_out.map(parse_time),
            auto_close_at: parse_time(check_in) + MAX_DURATION,
        };
        self.stored.push(StoredAttendance {
            interval,
            is_derived: false,
        });
    }

    fn format_intervals(&self) -> Vec<String> {
        let format_time = |time: Timestamp| time.strftime("%H:%M").to_string();
        let intervals = self.stored.iter().map(|row| row.interval);
        intervals
            .map(|interval| {
                let check_out = interval.check_out.map(format_time).unwrap_or_default();
                format!("{}-{check_out}", format_time(interval.check_in))
            })
            .collect()
    }
}

#[test]
fn punch_after_the_automatic_check_out_is_a_new_check_in() {
    let mut timeline = Timeline::default();
    timeline.add_punches(Both, &["06:00", "18:00"]);
    assert_eq!(timeline.format_intervals(), ["06:00-", "18:00-"]);
}

#[test]
fn late_punch_inside_complete_attendance_is_a_duplicate() {
    let mut timeline = Timeline::default();
    timeline.add_punches(Both, &["06:00", "07:15", "06:30"]);
    assert_eq!(timeline.format_intervals(), ["06:00-07:15"]);
}

#[test]
fn late_first_punch_shifts_the_pairs_after_it() {
    let mut timeline = Timeline::default();
    timeline.add_punches(Both, &["07:00", "08:00", "06:00"]);
    assert_eq!(timeline.format_intervals(), ["06:00-07:00", "08:00-"]);
}

#[test]
fn late_punch_leaves_distant_attendance_unchanged() {
    let mut timeline = Timeline::default();
    timeline.add_punches(Both, &["18:00", "19:00", "06:00"]);
    assert_eq!(timeline.format_intervals(), ["06:00-", "18:00-19:00"]);
}

#[test]
fn late_punch_merges_with_the_manual_check_in_that_replaced_it() {
    let mut timeline = Timeline::default();
    timeline.add_manual_attendance("06:20", None);
    timeline.add_punches(Both, &["06:00", "07:15"]);
    assert_eq!(timeline.format_intervals(), ["06:20-07:15"]);
}

#[test]
fn replay_keeps_a_manual_check_out() {
    let mut timeline = Timeline::default();
    timeline.add_manual_attendance("06:00", Some("07:00"));
    timeline.add_punches(Entry, &["06:01"]);
    assert_eq!(timeline.format_intervals(), ["06:00-07:00"]);
}

proptest! {
    #[test]
    fn repeated_punches_give_one_attendance_in_any_order(
        times in Just(vec!["06:00", "06:02", "07:15", "07:17"]).prop_shuffle()
    ) {
        let mut timeline = Timeline::default();
        timeline.add_punches(Both, &times);
        prop_assert_eq!(timeline.format_intervals(), ["06:00-07:15"]);
    }

    #[test]
    fn entries_and_exits_give_the_same_attendance_in_any_order(
        punches in prop::collection::btree_map(0..1400i64, any::<bool>(), 0..12)
            .prop_flat_map(|punches| Just(Vec::from_iter(punches)).prop_shuffle())
    ) {
        let build_timeline = |punches: &[(i64, bool)]| {
            let mut timeline = Timeline::default();
            for (minute, is_entry) in punches {
                let time = parse_time("00:00") + SignedDuration::from_mins(*minute);
                timeline.add_punch(if *is_entry { Entry } else { Exit }, time);
            }
            timeline.format_intervals()
        };
        let mut sorted_punches = punches.clone();
        sorted_punches.sort();
        prop_assert_eq!(build_timeline(&punches), build_timeline(&sorted_punches));
    }
}
