//! Reads for the booking rules, and writes. A booking changes only while its slot is locked.

use diesel::dsl::{exists, sql};
use diesel::sql_types::Bool;
use futures_util::try_join;
use jiff::Timestamp;
use jiff::civil::Date;

use super::memberships::load_history;
use super::prelude::*;
use super::schema::{attendance, bookings, slots};
use crate::domain::attendance::MAX_ATTENDANCE_DURATION;
use crate::domain::bookings::{BookingRecord, BookingState, MemberBookings, calculate_week_start};
use crate::domain::ids::{AttendanceId, BookingId, GymId, MemberId, MembershipId, SlotId, UserId};

impl_selectable!(
    BookingRecord,
    bookings {
        id,
        slot_id,
        member_id,
        local_date,
        state,
        is_late_cancellation,
        attendance_id,
        created_at,
        cancelled_at,
    }
);

#[derive(Insertable)]
#[diesel(table_name = bookings, treat_none_as_default_value = false)]
pub struct NewBooking {
    pub gym_id: GymId,
    pub id: BookingId,
    pub slot_id: SlotId,
    pub member_id: MemberId,
    pub local_date: Date,
    pub state: BookingState,
    pub created_by: UserId,
    pub created_at: Timestamp,
    pub booked_at: Option<Timestamp>,
}

/// The columns that change after the insert. `None` leaves a column as it is.
#[derive(Default, AsChangeset)]
#[diesel(table_name = bookings)]
pub struct BookingChanges {
    pub state: Option<BookingState>,
    pub is_late_cancellation: Option<bool>,
    pub attendance_id: Option<Option<AttendanceId>>,
    pub booked_at: Option<Timestamp>,
    pub cancelled_at: Option<Timestamp>,
}

impl BookingChanges {
    pub fn build_cancellation(now: Timestamp, is_late: bool) -> Self {
        Self {
            state: Some(BookingState::Cancelled),
            is_late_cancellation: Some(is_late),
            cancelled_at: Some(now),
            ..Self::default()
        }
    }
}

#[diesel::dsl::auto_type]
pub fn match_booking_slot() -> _ {
    slots::gym_id
        .eq(bookings::gym_id)
        .and(slots::id.eq(bookings::slot_id))
}

pub async fn insert_booking(mut connection: &AsyncPgConnection, row: &NewBooking) -> AppResult<()> {
    diesel::insert_into(bookings::table)
        .values(row)
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn update_bookings(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    booking_ids: &[BookingId],
    changes: &BookingChanges,
) -> AppResult<()> {
    diesel::update(bookings::table)
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::id.eq_any(booking_ids))
        .set(changes)
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Finds any booking of the gym. The caller checks access.
pub async fn find_booking_record(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    booking_id: BookingId,
) -> AppResult<BookingRecord> {
    bookings::table
        .find((gym_id, booking_id))
        .select(BookingRecord::as_select())
        .get_result(&mut connection)
        .await
        .optional()?
        .ok_or_else(|| AppError::not_found("booking", booking_id))
}

pub async fn list_bookings_by_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    booking_ids: &[BookingId],
) -> AppResult<Vec<BookingRecord>> {
    Ok(bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::id.eq_any(booking_ids))
        .select(BookingRecord::as_select())
        .load(&mut connection)
        .await?)
}

/// Lists the seats, waitlist entries and late cancellations of `slot_ids`, oldest first.
pub async fn list_slot_bookings(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<Vec<BookingRecord>> {
    Ok(bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::slot_id.eq_any(slot_ids))
        .filter((bookings::cancelled_at.is_null()).or(bookings::is_late_cancellation))
        .order(bookings::sequence_number)
        .select(BookingRecord::as_select())
        .load(&mut connection)
        .await?)
}

/// Lists the waitlist entries of `slot_ids` in the order of promotion.
pub async fn list_waitlist_entries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    slot_ids: &[SlotId],
) -> AppResult<Vec<BookingRecord>> {
    Ok(bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::slot_id.eq_any(slot_ids))
        .filter(bookings::state.eq(BookingState::Waitlisted))
        .order(bookings::sequence_number)
        .select(BookingRecord::as_select())
        .load(&mut connection)
        .await?)
}

/// Loads the member's memberships, and their bookings from the week that contains `date` onwards.
pub async fn load_member_bookings(
    connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    date: Date,
    now: Timestamp,
) -> AppResult<MemberBookings> {
    let load_bookings = async {
        Ok(bookings::table
            .inner_join(slots::table.on(match_booking_slot()))
            .filter(bookings::gym_id.eq(gym_id))
            .filter(bookings::member_id.eq(member_id))
            .filter(bookings::local_date.ge(calculate_week_start(date)))
            .filter((bookings::cancelled_at.is_null()).or(bookings::is_late_cancellation))
            .order(slots::starts_at)
            .select((BookingRecord::as_select(), slots::starts_at))
            .load(&mut &*connection)
            .await?)
    };
    let (history, bookings) =
        try_join!(load_history(connection, gym_id, member_id), load_bookings)?;
    let mut loaded = MemberBookings {
        history,
        bookings,
        now,
    };
    let upcoming = loaded.iter_upcoming(BookingState::Booked);
    let slot_ids: Vec<SlotId> = upcoming.map(|booking| booking.slot_id).collect();
    let has_sessions_membership = loaded
        .history
        .memberships
        .iter()
        .any(|other| !other.is_time_based());
    if has_sessions_membership && !slot_ids.is_empty() {
        // The check-in for a booked class and the booking itself stand for the same session.
        let membership_id =
            find_early_check_in_membership(connection, gym_id, member_id, &slot_ids, now).await?;
        loaded.history.add_sessions(membership_id, 1);
    }
    Ok(loaded)
}

/// Returns the membership of the member's open attendance, if one of `slot_ids` starts during it.
async fn find_early_check_in_membership(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    slot_ids: &[SlotId],
    now: Timestamp,
) -> AppResult<Option<MembershipId>> {
    let overlapped_slots = slots::table
        .filter(slots::gym_id.eq(gym_id))
        .filter(slots::id.eq_any(slot_ids))
        .filter(slots::branch_id.eq(attendance::branch_id))
        .filter(slots::starts_at.le(attendance::auto_close_at));
    let membership_id: Option<Option<MembershipId>> = attendance::table
        .filter(attendance::gym_id.eq(gym_id))
        .filter(attendance::member_id.eq(member_id))
        .filter(attendance::check_in.gt(now - MAX_ATTENDANCE_DURATION))
        .filter(attendance::check_out.is_null())
        .filter(attendance::undone_at.is_null())
        .filter(exists(overlapped_slots))
        .select(attendance::membership_id)
        .first(&mut connection)
        .await
        .optional()?;
    Ok(membership_id.flatten())
}

/// Whether a booking of `member_id` is marked attended on the strength of `attendance_id`.
pub async fn is_attendance_referenced(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    member_id: MemberId,
    attendance_id: AttendanceId,
) -> AppResult<bool> {
    let references = bookings::table
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::member_id.eq(member_id))
        .filter(bookings::attendance_id.eq(attendance_id));
    Ok(diesel::select(exists(references))
        .get_result(&mut connection)
        .await?)
}

/// Lists the ended slots that still have a waitlist entry or a late cancellation to settle.
pub async fn list_unsettled_slot_ids(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    today: Date,
    now: Timestamp,
) -> AppResult<Vec<SlotId>> {
    // Literal SQL, so that the planner can match the predicate of bookings_unsettled_index.
    let is_unsettled =
        sql::<Bool>("(state = 'waitlisted' OR (state = 'cancelled' AND is_late_cancellation))");
    Ok(bookings::table
        .inner_join(slots::table.on(match_booking_slot()))
        .filter(bookings::gym_id.eq(gym_id))
        .filter(bookings::local_date.le(today))
        .filter(is_unsettled)
        .filter(slots::ends_at.le(now))
        .select(bookings::slot_id)
        .distinct()
        .load(&mut connection)
        .await?)
}
