//! The attendance of many members at once, as a batch of punches reads and changes it.

use diesel::sql_types::{Array, Nullable, Timestamptz, Uuid};
use jiff::Timestamp;

use crate::db::MAX_ROWS_PER_INSERT;
use crate::db::attendance::NewAttendance;
use crate::db::prelude::*;
use crate::db::schema::attendance;
use crate::domain::attendance::{AttendanceInterval, AttendanceSource};
use crate::domain::ids::{AttendanceId, GymId, MemberId, MembershipId, UserId};

#[derive(Queryable, Selectable)]
#[diesel(table_name = attendance)]
pub struct AttendanceRow {
    #[diesel(embed)]
    pub interval: AttendanceInterval,
    pub member_id: MemberId,
    pub membership_id: Option<MembershipId>,
    pub source: AttendanceSource,
    pub is_flagged: bool,
    pub override_reason: Option<String>,
}

/// How a flag is resolved: by a membership that covers the attendance, or by an override.
#[derive(Default, AsChangeset)]
#[diesel(table_name = attendance)]
pub struct FlagResolution<'a> {
    pub membership_id: Option<MembershipId>,
    pub override_reason: Option<&'a str>,
    pub recorded_by: Option<UserId>,
}

pub async fn list_attendance_since(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_ids: &[MemberId],
    since: Timestamp,
) -> AppResult<Vec<AttendanceRow>> {
    Ok(attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::member_id.eq_any(member_ids))
        .filter(attendance::check_in.ge(since))
        .filter(attendance::undone_at.is_null())
        .order(attendance::check_in)
        .select(AttendanceRow::as_select())
        .load(&mut connection)
        .await?)
}

pub async fn insert_attendance_rows(
    mut connection: &AsyncPgConnection,
    rows: &[NewAttendance<'_>],
) -> AppResult<()> {
    for batch in rows.chunks(MAX_ROWS_PER_INSERT) {
        diesel::insert_into(attendance::table)
            .values(batch)
            .cache_statement_if(batch.len() == 1)
            .execute(&mut connection)
            .await?;
    }
    Ok(())
}

/// Writes the `check_out` and `auto_close_at` of each of `intervals`.
pub async fn update_intervals(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    intervals: &[AttendanceInterval],
) -> AppResult<()> {
    if intervals.is_empty() {
        return Ok(());
    }
    let ids: Vec<_> = intervals.iter().map(|row| row.id).collect();
    let check_outs: Vec<_> = intervals.iter().map(|row| row.check_out).collect();
    let close_times: Vec<_> = intervals.iter().map(|row| row.auto_close_at).collect();
    diesel::sql_query(
        "UPDATE attendance SET check_out = changes.check_out, auto_close_at = changes.auto_close_at
         FROM unnest($2, $3, $4) AS changes (id, check_out, auto_close_at)
         WHERE attendance.gym_id = $1 AND attendance.id = changes.id AND attendance.id = ANY($2)",
    )
    .bind::<Uuid, _>(gym_id)
    .bind::<Array<Uuid>, _>(ids)
    .bind::<Array<Nullable<Timestamptz>>, _>(check_outs)
    .bind::<Array<Timestamptz>, _>(close_times)
    .cache_statement()
    .execute(&mut connection)
    .await?;
    Ok(())
}

pub async fn mark_attendance_undone(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    attendance_ids: &[AttendanceId],
    now: Timestamp,
) -> AppResult<()> {
    if attendance_ids.is_empty() {
        return Ok(());
    }
    diesel::update(attendance::table)
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::id.eq_any(attendance_ids))
        .set(attendance::undone_at.eq(now))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn list_flagged_intervals(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
) -> AppResult<Vec<AttendanceInterval>> {
    Ok(attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::member_id.eq(member_id))
        .filter(attendance::is_flagged)
        .filter(attendance::undone_at.is_null())
        .order(attendance::check_in)
        .select(AttendanceInterval::as_select())
        .load(&mut connection)
        .await?)
}

pub async fn clear_flag(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    attendance_id: AttendanceId,
    resolution: &FlagResolution<'_>,
) -> AppResult<()> {
    diesel::update(attendance::table.find((gym_id, attendance_id)))
        .set((attendance::is_flagged.eq(false), resolution))
        .execute(&mut connection)
        .await?;
    Ok(())
}
