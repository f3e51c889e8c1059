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
use crate::domain::ids::{AttendanceId, GymId, MemberId, MembershipId};
use crate::domain::memberships::MembershipHistory;
use crate::domain::punches::{AttendanceDiff, MemberPunch, StoredAttendance, replay_punches};
use crate::error::AppResult;
use crate::services::check_in::{
    CheckIn, NoPlanPolicy, build_attendance, change_sessions, get_max_duration,
    publish_attendance_change,
};
use crate::services::transaction::Transaction;

#[derive(Default)]
pub struct ReplayResult {
    pub inserted: Vec<NewAttendance<'static>>,
    pub updated: Vec<AttendanceInterval>,
    superseded_ids: Vec<AttendanceId>,
}

/// What a replay reads, by member.
#[derive(Default)]
pub struct ReplayContext {
    punches: HashMap<MemberId, Vec<MemberPunch>>,
    rows: HashMap<MemberId, Vec<AttendanceRow>>,
    histories: HashMap<MemberId, MembershipHistory>,
}

/// Loads what a replay around any of `times` needs. The members must be locked.
pub async fn load_replay_context(
    transaction: &Transaction,
    gym_id: GymId,
    times: &[(MemberId, Timestamp)],
) -> AppResult<ReplayContext> {
    let Some(earliest_time) = times.iter().map(|(_, time)| *time).min() else {
        return Ok(ReplayContext::default());
    };
    let member_ids: Vec<_> = group_by_member(times.iter().copied()).into_keys().collect();
    let earliest_check_in = earliest_time - MAX_ATTENDANCE_DURATION - DUPLICATE_CHECK_IN_WINDOW;
    let (punches, rows, histories) = try_join!(
        db::punches::list_matched_punches(transaction, gym_id, &member_ids, earliest_time),
        queries::list_attendance_since(transaction, gym_id, &member_ids, earliest_check_in),
        db::memberships::load_histories(transaction, gym_id, &member_ids),
    )?;
    Ok(ReplayContext {
        punches: group_by_member(punches),
        rows: group_by_member(rows.into_iter().map(|row| (row.member_id, row))),
        histories,
    })
}

/// Brings the attendance of the locked `members` in line with their punches around `changed_times`.
pub async fn replay_member_punches(
    transaction: &Transaction,
    gym: &Gym,
    members: &[Member],
    changed_times: &[(MemberId, Timestamp)],
) -> AppResult<ReplayResult> {
    let context = load_replay_context(transaction, gym.id, changed_times).await?;
    replay_with_context(transaction, gym, members, changed_times, context).await
}

/// Like `replay_member_punches`, with a `context` that was loaded for `changed_times` or more.
pub async fn replay_with_context(
    transaction: &Transaction,
    gym: &Gym,
    members: &[Member],
    changed_times: &[(MemberId, Timestamp)],
    mut context: ReplayContext,
) -> AppResult<ReplayResult> {
    let times_by_member = group_by_member(changed_times.iter().copied());
    let mut result = ReplayResult::default();
    let mut session_changes = Vec::new();
    for member in members {
        let times = times_by_member.get(&member.id).into_iter().flatten();
        let (Some(start), Some(end)) = (times.clone().min(), times.max()) else {
            continue;
        };
        let rows = context.rows.remove(&member.id).unwrap_or_default();
        let punches = context.punches.remove(&member.id).unwrap_or_default();
        let stored: Vec<_> = rows.iter().map(to_stored_attendance).collect();
        let diff = replay_punches(&stored, &punches, &(*start..=*end), get_max_duration(gym));
        let previous = context.histories.remove(&member.id).unwrap_or_default();

        let mut history = previous.clone();
        let inserted = charge_member(transaction, gym, member, &mut history, &rows, &diff).await?;
        let changes = list_session_changes(&previous, &history);
        session_changes.extend(changes.into_iter().map(|change| (member, change)));
        result.inserted.extend(inserted);
        result.updated.extend(diff.updated);
        result.superseded_ids.extend(diff.superseded_ids);
    }

    let now = transaction.now;
    queries::mark_attendance_undone(transaction, gym.id, &result.superseded_ids, now).await?;
    queries::update_intervals(transaction, gym.id, &result.updated).await?;
    queries::insert_attendance_rows(transaction, &result.inserted).await?;
    // After the rows: a trigger dates a used-up membership by its last attendance.
    for (member, (membership_id, change)) in session_changes {
        change_sessions(transaction, gym, member, membership_id, change).await?;
    }
    Ok(result)
}

/// In `history`, returns the sessions of the attendance that `diff` supersedes and uses one for
/// each that it inserts. Publishes the changes, and returns the rows to insert.
async fn charge_member(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
    history: &mut MembershipHistory,
    rows: &[AttendanceRow],
    diff: &AttendanceDiff,
) -> AppResult<Vec<NewAttendance<'static>>> {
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
        let row = build_row(gym, member.id, history, interval, transaction.now)?;
        history.add_sessions(row.membership_id, -1);
        if row.is_flagged && !was_flagged && interval.contains(transaction.now) {
            notify_desk(transaction, gym, row.branch_id, member.id).await?;
        }
        inserted.push(row);
    }
    for interval in diff.inserted.iter().chain(&diff.updated) {
        publish_attendance_change(transaction, gym.id, interval.branch_id, member.id);
    }
    Ok(inserted)
}

fn list_session_changes(
    previous: &MembershipHistory,
    current: &MembershipHistory,
) -> Vec<(MembershipId, i32)> {
    let pairs = previous.memberships.iter().zip(&current.memberships);
    pairs
        .filter_map(|(old, new)| Some((new.id, new.sessions_left? - old.sessions_left?)))
        .filter(|(_, change)| *change != 0)
        .collect()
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
