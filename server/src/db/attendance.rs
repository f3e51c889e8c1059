//! Single attendance records and their changes.

use diesel::dsl::auto_type;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{attendance, members};
use crate::domain::attendance::{AttendanceInterval, AttendanceSource, MAX_ATTENDANCE_DURATION};
use crate::domain::ids::{AttendanceId, BranchId, GymId, MemberId, MembershipId, PhotoId, UserId};

impl_selectable!(
    AttendanceInterval,
    attendance {
        id,
        branch_id,
        check_in,
        check_out,
        auto_close_at
    }
);

#[derive(Debug, Clone, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = attendance)]
#[serde(rename_all = "camelCase")]
pub struct Attendance {
    pub id: AttendanceId,
    pub member_id: MemberId,
    #[diesel(select_expression = members::name)]
    pub member_name: String,
    #[diesel(select_expression = members::photo_id)]
    #[schema(required = true)]
    pub photo_id: Option<PhotoId>,
    /// The member's own branch; differs from `branchId` for a visitor.
    #[diesel(select_expression = members::branch_id)]
    pub member_branch_id: BranchId,
    pub branch_id: BranchId,
    #[serde(skip)]
    pub membership_id: Option<MembershipId>,
    pub source: AttendanceSource,
    pub check_in: Timestamp,
    #[schema(required = true)]
    pub check_out: Option<Timestamp>,
    /// With no `checkOut`, the member counts as inside until this instant.
    pub auto_close_at: Timestamp,
    /// A device admitted the member with no active plan, and staff have not resolved it.
    pub is_flagged: bool,
    #[schema(required = true)]
    pub override_reason: Option<String>,
    #[schema(required = true)]
    pub undone_at: Option<Timestamp>,
}

#[derive(Insertable)]
#[diesel(table_name = attendance, treat_none_as_default_value = false)]
pub struct NewAttendance<'a> {
    pub gym_id: GymId,
    pub id: AttendanceId,
    pub member_id: MemberId,
    pub branch_id: BranchId,
    pub membership_id: Option<MembershipId>,
    pub source: AttendanceSource,
    pub check_in: Timestamp,
    pub check_out: Option<Timestamp>,
    pub auto_close_at: Timestamp,
    pub local_date: Date,
    pub local_hour: i16,
    pub is_flagged: bool,
    pub override_reason: Option<&'a str>,
    pub recorded_by: Option<UserId>,
    pub created_at: Timestamp,
}

/// The columns that change after a check-in. `None` leaves a column as it is.
#[derive(Default, AsChangeset)]
#[diesel(table_name = attendance)]
pub struct AttendanceChanges {
    pub check_out: Option<Timestamp>,
    pub auto_close_at: Option<Timestamp>,
    pub undone_at: Option<Timestamp>,
}

/// The tables that an `Attendance` is selected from.
#[auto_type]
pub fn join_attendance_tables() -> _ {
    attendance::table.inner_join(
        members::table.on(members::gym_id
            .eq(attendance::gym_id)
            .and(members::id.eq(attendance::member_id))),
    )
}

pub async fn insert_attendance(
    mut connection: &AsyncPgConnection,
    row: &NewAttendance<'_>,
) -> AppResult<()> {
    diesel::insert_into(attendance::table)
        .values(row)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn update_attendance(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    attendance_id: AttendanceId,
    changes: &AttendanceChanges,
) -> AppResult<()> {
    diesel::update(attendance::table.find((gym_id, attendance_id)))
        .set(changes)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds any attendance of the gym, undone or not. The caller checks access.
pub async fn find_attendance(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    attendance_id: AttendanceId,
) -> AppResult<Attendance> {
    join_attendance_tables()
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::id.eq(attendance_id))
        .select(Attendance::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("attendance", attendance_id))
}

/// Lists the member's attendance that can contain `time` or overlap one that starts at `time`.
pub async fn list_intervals_near(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    time: Timestamp,
) -> AppResult<Vec<AttendanceInterval>> {
    let (earliest, latest) = (
        time - MAX_ATTENDANCE_DURATION,
        time + MAX_ATTENDANCE_DURATION,
    );
    Ok(attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::member_id.eq(member_id))
        .filter(attendance::check_in.between(earliest, latest))
        .filter(attendance::undone_at.is_null())
        .order(attendance::check_in)
        .select(AttendanceInterval::as_select())
        .load(&mut connection)
        .await?)
}
