//! Turns punches into attendance, with a fixed number of statements for a whole batch.

use std::collections::HashMap;

use futures_util::try_join;
use jiff::Timestamp;

use super::flags::notify_desk;
use crate::db;
use crate::db::attendance::NewAttendance;
use crate::db::members::Member;
use crate::db::punches::attendance::{self as queries, AttendanceRow};
use crate::domain::attendance::{
    AttendanceInterval, AttendanceSource, DUPLICATE_CHECK_IN_WINDOW, MAX_ATTENDANCE_DURATION,
};
use crate::domain::gyms::Gym;
use crate::domain::ids::{AttendanceId, MemberId};
use crate::domain::memberships::MembershipHistory;
use crate::domain::punches::{AttendanceDiff, StoredAttendance, replay_punches};
use crate::error::AppResult;
use crate::services::check_in::{
    CheckIn, NoPlanPolicy, build_attendance, get_max_duration, publish_attendance_change,
};
use crate::services::member_summary::refresh_member_summary;
use crate::services::transaction::Transaction;

#[derive(Default)]
pub struct ReplayResult {
    pub inserted: Vec<NewAttendance<'static>>,
    pub updated: Vec<AttendanceInterval>,
    superseded_ids: Vec<AttendanceId>,
}

/// Brings the attendance of the locked `members` in line with their punches around `changed_times`.
pub async fn replay_member_punches(
    transaction: &Transaction,
    gym: &Gym,
    members: &[Member],
    changed_times: &[(MemberId, Timestamp)],
) -> AppResult<ReplayResult> {
    let mut result = ReplayResult::default();
    let Some(earliest_time) = changed_times.iter().map(|(_, time)| *time).min() else {
        return Ok(result);
    };
    let times_by_member = group_by_member(changed_times.iter().copied());
    let member_ids: Vec<_> = times_by_member.keys().copied().collect();
    let earliest_check_in = earliest_time - MAX_ATTENDANCE_DURATION - DUPLICATE_CHECK_IN_WINDOW;
    let (punches, rows, mut histories) = try_join!(
        db::punches::list_matched_punches(transaction, gym.id, &member_ids, earliest_time),
        queries::list_attendance_since(transaction, gym.id, &member_ids, earliest_check_in),
        queries::load_histories(transaction, gym.id, &member_ids),
    )?;
    let mut punches_by_member = group_by_member(punches);
    let mut rows_by_member = group_by_member(rows.into_iter().map(|row| (row.member_id, row)));

    for member in members {
        let times = times_by_member.get(&member.id).into_iter().flatten();
        let (Some(start), Some(end)) = (times.clone().min(), times.max()) else {
            continue;
        };
        let rows = rows_by_member.remove(&member.id).unwrap_or_default();
        let punches = punches_by_member.remove(&member.id).unwrap_or_default();
        let stored: Vec<_> = rows.iter().map(to_stored_attendance).collect();
        let diff = replay_punches(&stored, &punches, &(*start..=*end), get_max_duration(gym));
        let history = histories.remove(&member.id).unwrap_or_default();

        let inserted = charge_member(transaction, gym, member, history, &rows, &diff).await?;
        result.inserted.extend(inserted);
        result.updated.extend(diff.updated);
        result.superseded_ids.extend(diff.superseded_ids);
    }

    let now = transaction.now;
    queries::mark_attendance_undone(transaction, gym.id, &result.superseded_ids, now).await?;
    queries::update_intervals(transaction, gym.id, &result.updated).await?;
    queries::insert_attendance_rows(transaction, &result.inserted).await?;
    Ok(result)
}

/// Returns the sessions of the attendance that `diff` supersedes, uses one for each that it
/// inserts, and publishes the changes. Returns the rows to insert.
async fn charge_member(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
    mut history: MembershipHistory,
    rows: &[AttendanceRow],
    diff: &AttendanceDiff,
) -> AppResult<Vec<NewAttendance<'static>>> {
    let previous_history = history.clone();
    let mut was_flagged = false;
    for row in rows {
        if diff.superseded_ids.contains(&row.interval.id) {
            history.add_sessions(row.membership_id, 1);
            was_flagged |= row.is_flagged;
            publish_attendance_change(transaction, gym.id, row.interval.branch_id, member.id);
        }
    }
    let mut inserted = Vec::new();
    for interval in &diff.inserted {
        let row = build_row(gym, member.id, &history, interval, transaction.now)?;
        history.add_sessions(row.membership_id, -1);
        if row.is_flagged && !was_flagged && interval.contains(transaction.now) {
            notify_desk(transaction, gym, row.branch_id, member.id).await?;
        }
        inserted.push(row);
    }
    for interval in diff.inserted.iter().chain(&diff.updated) {
        publish_attendance_change(transaction, gym.id, interval.branch_id, member.id);
    }

    for (previous, current) in previous_history
        .memberships
        .iter()
        .zip(&history.memberships)
    {
        let change = current.sessions_left.unwrap_or(0) - previous.sessions_left.unwrap_or(0);
        if change != 0 {
            db::memberships::add_sessions(transaction, gym.id, current.id, change).await?;
            refresh_member_summary(transaction, gym, member).await?;
        }
    }
    Ok(inserted)
}

fn build_row(
    gym: &Gym,
    member_id: MemberId,
    history: &MembershipHistory,
    interval: &AttendanceInterval,
    now: Timestamp,
) -> AppResult<NewAttendance<'static>> {
    let check_in = CheckIn {
        id: interval.id,
        branch_id: interval.branch_id,
        time: interval.check_in,
        source: AttendanceSource::Biometric,
        recorded_by: None,
        no_plan_policy: NoPlanPolicy::Flag,
    };
    Ok(NewAttendance {
        check_out: interval.check_out,
        ..build_attendance(
            gym,
            member_id,
            history,
            &check_in,
            interval.auto_close_at,
            now,
        )?
    })
}

fn to_stored_attendance(row: &AttendanceRow) -> StoredAttendance {
    StoredAttendance {
        interval: row.interval,
        is_derived: row.source == AttendanceSource::Biometric && row.override_reason.is_none(),
    }
}

fn group_by_member<T>(rows: impl IntoIterator<Item = (MemberId, T)>) -> HashMap<MemberId, Vec<T>> {
    let mut groups: HashMap<_, Vec<T>> = HashMap::new();
    for (member_id, row) in rows {
        groups.entry(member_id).or_default().push(row);
    }
    groups
}
