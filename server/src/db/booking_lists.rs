//! Bookings as the API returns them, each with its slot.

use diesel::dsl::auto_type;
use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::{IntoParams, ToSchema};

use super::bookings::{list_waitlist_entries, load_member_bookings, match_booking_slot};
use super::members::find_member;
use super::prelude::*;
use super::schema::{bookings, slots};
use super::slot_lists::{Slot, SlotRow, join_slot_tables};
use crate::domain::access::AccessScope;
use crate::domain::bookings::{BookingRecord, BookingState, calculate_week_start};
use crate::domain::gyms::Gym;
use crate::domain::ids::{BookingId, MemberId};
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::time::{InputDate, add_days};

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Booking {
    #[serde(flatten)]
    pub record: BookingRecord,
    pub slot: Slot,
    /// 1 for the next member to be promoted; `null` unless the state is `waitlisted`.
    #[schema(required = true)]
    pub waitlist_position: Option<usize>,
}

/// What a member has booked in one week, and what their plan still allows.
#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingWeek {
    pub week_start: Date,
    /// Seats and late cancellations.
    pub used_count: usize,
    /// One entry per day, from Monday, because the plan can change within the week.
    pub days: Vec<DayAllowance>,
    /// Seats, waitlist entries and late cancellations.
    pub bookings: Vec<Booking>,
}

#[derive(Debug, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct DayAllowance {
    pub date: Date,
    pub has_plan: bool,
    #[schema(required = true)]
    pub weekly_limit: Option<i32>,
    /// Sessions that no upcoming booking holds; `null` unless a sessions plan covers the day.
    #[schema(required = true)]
    pub free_session_count: Option<i32>,
}

#[derive(Debug, Clone, Copy, PartialEq, Eq, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum BookingPeriod {
    All,
    Upcoming,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct BookingFilter {
    pub member_id: MemberId,
    /// `upcoming` lists the seats and waitlist entries of slots that have not ended, soonest
    /// first. `all`, the default, adds past and cancelled bookings, latest first.
    #[param(inline)]
    pub period: Option<BookingPeriod>,
}

#[derive(Debug, Deserialize, IntoParams)]
#[into_params(parameter_in = Query)]
#[serde(rename_all = "camelCase")]
pub struct BookingWeekFilter {
    pub member_id: MemberId,
    /// Any date of the week.
    pub date: InputDate,
}

#[auto_type]
fn join_booking_tables() -> _ {
    let tables: join_slot_tables = join_slot_tables();
    let condition: match_booking_slot = match_booking_slot();
    tables.inner_join(bookings::table.on(condition))
}

/// Finds any booking of the gym. The caller checks access.
pub async fn find_booking(
    mut connection: &AsyncPgConnection,
    gym: &Gym,
    booking_id: BookingId,
    now: Timestamp,
) -> AppResult<Booking> {
    let rows = join_booking_tables()
        .filter(bookings::gym_id.eq(gym.id))
        .filter(bookings::id.eq(booking_id))
        .select((BookingRecord::as_select(), SlotRow::as_select()))
        .load(&mut connection)
        .await?;
    let mut bookings = build_bookings(connection, gym, rows, now).await?;
    bookings
        .pop()
        .ok_or_else(|| AppError::not_found("booking", booking_id))
}

pub async fn list_bookings(
    mut connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &BookingFilter,
    now: Timestamp,
    page: &PageRequest,
) -> AppResult<Page<Booking>> {
    use bookings::{id, local_date};
    use slots::starts_at;
    let gym = &scope.gym;
    find_member(connection, scope, filter.member_id).await?;
    let is_upcoming = bookings::cancelled_at.is_null().and(slots::ends_at.gt(now));
    let cursor = page.decode_cursor::<(Date, Timestamp, BookingId)>()?;
    let mut query = join_booking_tables()
        .filter(bookings::gym_id.eq(gym.id))
        .filter(bookings::member_id.eq(filter.member_id))
        .select((BookingRecord::as_select(), SlotRow::as_select()))
        .limit(page.fetch_limit())
        .into_boxed();
    if filter.period == Some(BookingPeriod::Upcoming) {
        // A slot that began yesterday can still be running.
        let yesterday = add_days(gym.to_local_date(now), -1);
        query = query
            .filter(local_date.ge(yesterday).and(is_upcoming))
            .order((local_date, starts_at, id));
        if let Some((_, time, last_id)) = cursor {
            query = query.filter(
                starts_at
                    .gt(time)
                    .or(starts_at.eq(time).and(id.gt(last_id))),
            );
        }
    } else {
        query = query
            .filter(bookings::booked_at.is_not_null().or(is_upcoming))
            .order((local_date.desc(), starts_at.desc(), id.desc()));
        if let Some((date, time, last_id)) = cursor {
            query = query.filter(local_date.le(date)).filter(
                starts_at
                    .lt(time)
                    .or(starts_at.eq(time).and(id.lt(last_id))),
            );
        }
    }
    let rows = query.load(&mut connection).await?;
    let bookings = build_bookings(connection, gym, rows, now).await?;
    page.build_page(bookings, |Booking { record, slot, .. }| {
        (record.local_date, slot.record.starts_at, record.id)
    })
}

pub async fn load_booking_week(
    connection: &AsyncPgConnection,
    scope: &AccessScope,
    filter: &BookingWeekFilter,
    now: Timestamp,
) -> AppResult<BookingWeek> {
    let (gym, member_id) = (&scope.gym, filter.member_id);
    let week_start = calculate_week_start(filter.date.get());
    let first_date = week_start.min(gym.to_local_date(now));
    let load_rows = async {
        Ok(join_booking_tables()
            .filter(bookings::gym_id.eq(gym.id))
            .filter(bookings::member_id.eq(member_id))
            .filter(bookings::local_date.between(week_start, add_days(week_start, 6)))
            .filter((bookings::cancelled_at.is_null()).or(bookings::is_late_cancellation))
            .order(slots::starts_at)
            .select((BookingRecord::as_select(), SlotRow::as_select()))
            .load(&mut &*connection)
            .await?)
    };
    let (_, member_bookings, rows) = try_join!(
        find_member(connection, scope, member_id),
        load_member_bookings(connection, gym.id, member_id, first_date, now),
        load_rows,
    )?;
    let days = (0..7).map(|offset| {
        let date = add_days(week_start, offset);
        let membership = member_bookings.find_membership(date);
        DayAllowance {
            date,
            has_plan: membership.is_some(),
            weekly_limit: membership.and_then(|membership| membership.max_bookings_per_week),
            free_session_count: membership
                .filter(|membership| !membership.is_time_based())
                .map(|_| member_bookings.count_free_sessions(date)),
        }
    });
    Ok(BookingWeek {
        week_start,
        used_count: member_bookings.iter_counted(week_start).count(),
        days: days.collect(),
        bookings: build_bookings(connection, gym, rows, now).await?,
    })
}

async fn build_bookings(
    connection: &AsyncPgConnection,
    gym: &Gym,
    rows: Vec<(BookingRecord, SlotRow)>,
    now: Timestamp,
) -> AppResult<Vec<Booking>> {
    let waitlisted_slot_ids: Vec<_> = rows
        .iter()
        .filter(|(record, _)| record.state == BookingState::Waitlisted)
        .map(|(record, _)| record.slot_id)
        .collect();
    let mut entries = Vec::new();
    if !waitlisted_slot_ids.is_empty() {
        entries = list_waitlist_entries(connection, gym.id, &waitlisted_slot_ids).await?;
    }
    let bookings = rows.into_iter().map(|(mut record, slot_row)| {
        let slot = slot_row.into_slot(gym, now);
        if slot.record.ends_at <= now {
            record.state = record.derive_settled_state();
        }
        let waitlist_position = entries
            .iter()
            .filter(|entry| entry.slot_id == record.slot_id)
            .position(|entry| entry.id == record.id)
            .filter(|_| record.state == BookingState::Waitlisted)
            .map(|index| index + 1);
        Booking {
            record,
            slot,
            waitlist_position,
        }
    });
    Ok(bookings.collect())
}
