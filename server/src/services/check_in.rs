//! The check-in rules, shared by every source of attendance.

use futures_util::{join, try_join};
use jiff::{SignedDuration, Timestamp};

use super::booking_release::release_uncovered_bookings;
use super::member_summary::refresh_member_summary;
use super::punches::attendance::replay_member_punches;
use super::transaction::Transaction;
use crate::db;
use crate::db::attendance::{Attendance, AttendanceChanges, NewAttendance};
use crate::db::members::Member;
use crate::domain::attendance::{
    AttendanceInterval, AttendanceSource, calculate_auto_close, find_duplicate,
};
use crate::domain::gyms::Gym;
use crate::domain::ids::{AttendanceId, BranchId, GymId, MemberId, MembershipId, UserId};
use crate::domain::live_events::Change;
use crate::domain::memberships::MembershipHistory;
use crate::error::{AppError, AppResult, ErrorCode};

/// What to do when no membership covers the check-in.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum NoPlanPolicy<'a> {
    Refuse,
    Override {
        reason: &'a str,
    },
    /// The member is already inside, so record the attendance for staff to resolve.
    Flag,
}

pub struct CheckIn<'a> {
    pub id: AttendanceId,
    pub branch_id: BranchId,
    pub time: Timestamp,
    pub source: AttendanceSource,
    pub recorded_by: Option<UserId>,
    pub no_plan_policy: NoPlanPolicy<'a>,
}

/// What the rules read about a member for a check-in at one time.
pub struct CheckInContext {
    intervals: Vec<AttendanceInterval>,
    history: MembershipHistory,
}

pub enum CheckInOutcome {
    Recorded(Box<Attendance>),
    Duplicate(AttendanceId),
}

/// The member must be locked.
pub async fn load_check_in_context(
    transaction: &Transaction,
    gym_id: GymId,
    member_id: MemberId,
    time: Timestamp,
) -> AppResult<CheckInContext> {
    let (intervals, history) = try_join!(
        db::attendance::list_intervals_near(transaction, gym_id, member_id, time),
        db::memberships::load_history(transaction, gym_id, member_id),
    )?;
    Ok(CheckInContext { intervals, history })
}

/// Checks in the locked `member`. Every rule is judged at `check_in.time`, not at arrival.
pub async fn check_in_member(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
    check_in: &CheckIn<'_>,
    CheckInContext { intervals, history }: CheckInContext,
) -> AppResult<CheckInOutcome> {
    let time = check_in.time;
    if let Some(duplicate) = find_duplicate(&intervals, check_in.branch_id, time) {
        return Ok(CheckInOutcome::Duplicate(duplicate.id));
    }

    let max_duration = get_max_duration(gym);
    let auto_close_at = calculate_auto_close(&intervals, time, max_duration);
    let now = transaction.now;
    let row = build_attendance(gym, member.id, &history, check_in, auto_close_at, now)?;

    // An attendance that contains `time` and is no duplicate was left open at another branch.
    if let Some(previous) = intervals.iter().find(|interval| interval.contains(time)) {
        let changes = AttendanceChanges {
            auto_close_at: Some(time),
            ..AttendanceChanges::default()
        };
        db::attendance::update_attendance(transaction, gym.id, previous.id, &changes).await?;
        publish_attendance_change(transaction, gym.id, previous.branch_id, member.id);
    }
    let (insertion, attendance) = join!(
        db::attendance::insert_attendance(transaction, &row),
        db::attendance::find_attendance(transaction, gym.id, row.id),
    );
    insertion?;
    let mut attendance = attendance?;
    publish_attendance_change(transaction, gym.id, check_in.branch_id, member.id);

    let membership = row.membership_id.and_then(|id| history.find_membership(id));
    if let Some(membership) = membership.filter(|membership| !membership.is_time_based()) {
        change_sessions(transaction, gym, member, membership.id, -1).await?;
    }
    // A punch that arrived before this late check-in may be its check-out.
    if check_in.source == AttendanceSource::Manual && auto_close_at < time + max_duration {
        let members = std::slice::from_ref(member);
        replay_member_punches(transaction, gym, members, &[(member.id, time)]).await?;
        attendance = db::attendance::find_attendance(transaction, gym.id, row.id).await?;
    }
    Ok(CheckInOutcome::Recorded(Box::new(attendance)))
}

/// Adds `change` to the sessions left on a membership of the locked `member`. An attendance may use
/// a session that an upcoming booking holds; the latest such booking is then released.
pub async fn change_sessions(
    transaction: &Transaction,
    gym: &Gym,
    member: &Member,
    membership_id: MembershipId,
    change: i32,
) -> AppResult<()> {
    let today = gym.to_local_date(transaction.now);
    let (has_more_bookings, refresh) = join!(
        db::memberships::add_sessions(transaction, gym.id, membership_id, change, today),
        refresh_member_summary(transaction, gym, member),
    );
    let has_more_bookings = has_more_bookings?;
    refresh?;
    if has_more_bookings && change < 0 {
        release_uncovered_bookings(transaction, gym, member).await?;
    }
    Ok(())
}

/// Returns how long attendance stays open with no check-out.
pub fn get_max_duration(gym: &Gym) -> SignedDuration {
    SignedDuration::from_hours(gym.auto_check_out_hours.into())
}

/// Builds the row of a check-in that is no duplicate, with the membership that covers it.
pub fn build_attendance<'a>(
    gym: &Gym,
    member_id: MemberId,
    history: &MembershipHistory,
    check_in: &CheckIn<'a>,
    auto_close_at: Timestamp,
    now: Timestamp,
) -> AppResult<NewAttendance<'a>> {
    let time = check_in.time;
    let local_time = gym.time_zone().to_datetime(time);
    let membership = history.find_usable_membership(local_time.date(), time);
    let (is_flagged, override_reason) = match (membership, check_in.no_plan_policy) {
        (Some(_), _) => (false, None),
        (None, NoPlanPolicy::Override { reason }) => (false, Some(reason)),
        (None, NoPlanPolicy::Flag) => (true, None),
        (None, NoPlanPolicy::Refuse) => {
            let message = format!("member {member_id} has no active plan at {time}");
            return Err(AppError::refused(ErrorCode::NoActivePlan, message));
        }
    };

    Ok(NewAttendance {
        gym_id: gym.id,
        id: check_in.id,
        member_id,
        branch_id: check_in.branch_id,
        membership_id: membership.map(|membership| membership.id),
        source: check_in.source,
        check_in: time,
        check_out: None,
        auto_close_at,
        local_date: local_time.date(),
        local_hour: local_time.hour().into(),
        is_flagged,
        override_reason,
        recorded_by: check_in.recorded_by,
        created_at: now,
    })
}

pub fn publish_attendance_change(
    transaction: &Transaction,
    gym_id: GymId,
    branch_id: BranchId,
    member_id: MemberId,
) {
    let change = Change::Attendance {
        branch_id,
        member_id,
    };
    transaction.publish(gym_id, change);
}
