//! Lists and counts of attendance. Undone records are left out.

use diesel::pg::Pg;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Deserialize;
use utoipa::IntoParams;

use super::attendance::{Attendance, join_attendance_tables};
use super::members::find_member;
use super::prelude::*;
use super::schema::attendance;
use crate::domain::access::AccessScope;
use crate::domain::ids::{AttendanceId, BranchId, GymId, MemberId};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::time::InputDate;

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct AttendanceFilter {
    /// Required for a caller who is not an admin or staff.
    pub member_id: Option<MemberId>,
    pub branch_id: Option<BranchId>,
    /// Defaults to every date with `memberId`, and to today without it.
    pub date: Option<InputDate>,
}

/// Lists attendance, newest first. A member gets no `override_reason`: it is the desk's note.
pub async fn list_attendance(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &AttendanceFilter,
    today: Date,
    page: &PageRequest,
) -> AppResult<Page<Attendance>> {
    let mut query = join_attendance_tables()
        .filter(attendance::gym_id.eq(scope.gym.id))
        .filter(attendance::undone_at.is_null())
        .select(Attendance::as_select())
        .into_boxed();
    if let Some(member_id) = filter.member_id {
        find_member(connection, scope, member_id).await?;
        query = query.filter(attendance::member_id.eq(member_id));
    }
    if filter.member_id.is_none() || filter.branch_id.is_some() {
        query = match scope.select_branches(filter.branch_id)?[..] {
            [branch_id] => query.filter(attendance::branch_id.eq(branch_id)),
            ref branch_ids => query.filter(attendance::branch_id.eq_any(branch_ids.to_vec())),
        };
    }
    if filter.member_id.is_none() || filter.date.is_some() {
        query = query.filter(attendance::local_date.eq(filter.date.map_or(today, InputDate::get)));
    }
    if let Some((time, id)) = page.decode_cursor::<(Timestamp, AttendanceId)>()? {
        query = query
            .filter(attendance::check_in.le(time))
            .filter(attendance::check_in.lt(time).or(attendance::id.lt(id)));
    }
    let mut rows: Vec<Attendance> = query
        .order((attendance::check_in.desc(), attendance::id.desc()))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    for row in &mut rows {
        if !scope.manages_any_branch([row.branch_id, row.member_branch_id]) {
            row.override_reason = None;
        }
    }
    page.build_page(rows, |row| (row.check_in, row.id))
}

/// Lists who is inside at `now`: flagged records first, then newest first.
pub async fn list_open_attendance(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    now: Timestamp,
    page: &PageRequest,
) -> AppResult<Page<Attendance>> {
    use attendance::{check_in, id, is_flagged};
    let mut query = select_open_attendance(gym_id, branch_ids, now);
    if let Some((last_flag, last_time, last_id)) =
        page.decode_cursor::<(bool, Timestamp, AttendanceId)>()?
    {
        let is_earlier = check_in
            .lt(last_time)
            .or(check_in.eq(last_time).and(id.lt(last_id)));
        query = query.filter(
            is_flagged
                .lt(last_flag)
                .or(is_flagged.eq(last_flag).and(is_earlier)),
        );
    }
    // The page is chosen before the join, which would otherwise read every member who is inside.
    let order = (is_flagged.desc(), check_in.desc(), id.desc());
    let page_ids = query.order(order).limit(page.fetch_limit()).select(id);
    let rows = join_attendance_tables()
        .filter(attendance::gym_id.eq(gym_id))
        .filter(id.eq_any(page_ids))
        .order(order)
        .select(Attendance::as_select())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.is_flagged, row.check_in, row.id))
}

pub async fn count_open_attendance(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    branch_ids: &[BranchId],
    now: Timestamp,
) -> AppResult<i64> {
    let query = select_open_attendance(gym_id, branch_ids, now);
    Ok(query.count().get_result(&mut connection).await?)
}

fn select_open_attendance(
    gym_id: GymId,
    branch_ids: &[BranchId],
    now: Timestamp,
) -> attendance::BoxedQuery<'_, Pg> {
    attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::branch_id.eq_any(branch_ids))
        .filter(attendance::check_out.is_null())
        .filter(attendance::undone_at.is_null())
        .filter(attendance::auto_close_at.gt(now))
        .into_boxed()
}
