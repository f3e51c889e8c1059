//! Raw punches.

pub mod attendance;
pub mod rejected;
pub mod unmatched;

use diesel::sql_types::BigInt;
use futures_util::join;
use jiff::civil::DateTime;
use jiff::{SignedDuration, Timestamp};

use super::attendance::Attendance;
use super::derive_lock_key;
use super::members::Member;
use super::prelude::*;
use super::schema::{members, punches};
use crate::domain::attendance::DUPLICATE_CHECK_IN_WINDOW;
use crate::domain::devices::DeviceDirection;
use crate::domain::ids::{BranchId, DeviceId, GymId, MemberId};
use crate::domain::punches::{MemberPunch, PunchStatus};

#[diesel::declare_sql_function]
extern "SQL" {
    /// The SQL result is `void`; it is never read.
    fn pg_advisory_xact_lock(key: BigInt) -> Text;
    /// The SQL result is `void`; it is never read.
    fn pg_advisory_xact_lock_shared(key: BigInt) -> Text;
}

#[derive(Debug, Insertable, Queryable, Selectable)]
#[diesel(table_name = punches, treat_none_as_default_value = false)]
pub struct Punch {
    pub gym_id: GymId,
    pub device_id: DeviceId,
    pub biometric_id: String,
    pub device_time: DateTime,
    pub punched_at: Timestamp,
    pub branch_id: BranchId,
    pub direction: DeviceDirection,
    pub status: PunchStatus,
    pub member_id: Option<MemberId>,
    pub received_at: Timestamp,
}

/// Waits for the branch's punches in progress and holds back new ones until the transaction ends.
/// Without it, a punch could be stored as unmatched just after its ID was linked.
pub async fn lock_branch_punches(
    mut connection: &AsyncPgConnection,
    branch_id: BranchId,
) -> AppResult<()> {
    diesel::select(pg_advisory_xact_lock(derive_lock_key(branch_id.0)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Locks the members of the branch who have `biometric_ids`, and shares `lock_branch_punches`.
pub async fn lock_members_by_biometric_ids(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_id: BranchId,
    biometric_ids: &[&str],
) -> AppResult<Vec<Member>> {
    let branch_lock = diesel::select(pg_advisory_xact_lock_shared(derive_lock_key(branch_id.0)))
        .execute(&mut &*connection);
    let members = members::table
        .filter(members::gym_id.eq(gym_id))
        .filter(members::branch_id.eq(branch_id))
        .filter(members::biometric_id.eq_any(biometric_ids))
        .filter(members::deleted_at.is_null())
        .order(members::id)
        .select(Member::as_select())
        .for_no_key_update()
        .load(&mut &*connection);
    let (branch_lock, members) = join!(branch_lock, members);
    Ok(branch_lock.and(members)?)
}

/// Returns the `rows` that were not stored before.
pub async fn insert_punches(
    mut connection: &AsyncPgConnection,
    rows: &[Punch],
) -> AppResult<Vec<Punch>> {
    Ok(diesel::insert_into(punches::table)
        .values(rows)
        .on_conflict_do_nothing()
        .returning(Punch::as_returning())
        .cache_statement_if(rows.len() == 1)
        .get_results(&mut connection)
        .await?)
}

pub async fn list_matched_punches(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
    since: Timestamp,
) -> AppResult<Vec<(MemberId, MemberPunch)>> {
    Ok(punches::table
        .filter(punches::gym_id.eq(gym_id))
        .filter(punches::member_id.eq_any(member_ids))
        .filter(punches::punched_at.ge(since))
        .filter(punches::status.eq(PunchStatus::Matched))
        .order((punches::punched_at, punches::direction))
        .select((
            punches::member_id.assume_not_null(),
            (punches::punched_at, punches::branch_id, punches::direction),
        ))
        .load(&mut connection)
        .await?)
}

/// Keeps the punches of undone attendance from creating it again in a later replay.
pub async fn mark_punches_undone(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    attendance: &Attendance,
) -> AppResult<()> {
    // A punch at `auto_close_at` may be the next check-in.
    let last_instant = attendance.auto_close_at - SignedDuration::from_micros(1);
    let end = attendance.check_out.unwrap_or(last_instant);
    let repeat_end = (attendance.check_out).map_or(end, |time| time + DUPLICATE_CHECK_IN_WINDOW);
    let is_repeated_check_out = punches::direction
        .eq(DeviceDirection::Both)
        .and(punches::punched_at.le(repeat_end));
    diesel::update(punches::table)
        .filter(punches::gym_id.eq(gym_id))
        .filter(punches::member_id.eq(attendance.member_id))
        .filter(punches::branch_id.eq(attendance.branch_id))
        .filter(punches::punched_at.ge(attendance.check_in))
        .filter(punches::punched_at.le(end).or(is_repeated_check_out))
        .set(punches::status.eq(PunchStatus::Undone))
        .execute(&mut connection)
        .await?;
    Ok(())
}
