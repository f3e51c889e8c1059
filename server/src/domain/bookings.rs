//! Whether a member may book a slot, and which bookings their memberships cover.

use std::collections::HashMap;

use diesel::Queryable;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::ids::{AttendanceId, BookingId, MemberId, MembershipId, SlotId};
use super::macros::define_text_enum;
use super::memberships::{Membership, MembershipHistory, select_covering_membership};
use super::slots::SlotRecord;
use super::time::add_days;
use crate::error::{AppError, AppResult, ErrorCode};

define_text_enum!(BookingState {
    Waitlisted,
    Booked,
    Cancelled,
    Attended,
    NoShow
});

#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct BookingRecord {
    pub id: BookingId,
    pub slot_id: SlotId,
    pub member_id: MemberId,
    #[serde(skip)]
    pub local_date: Date,
    pub state: BookingState,
    /// Cancelled after the cut-off. It counts toward the weekly limit and becomes `no_show`.
    pub is_late_cancellation: bool,
    #[serde(skip)]
    pub attendance_id: Option<AttendanceId>,
    pub created_at: Timestamp,
    #[schema(required = true)]
    pub cancelled_at: Option<Timestamp>,
}

impl BookingRecord {
    pub fn uses_capacity(&self) -> bool {
        self.cancelled_at.is_none() && self.state != BookingState::Waitlisted
    }

    fn counts_toward_limit(&self) -> bool {
        self.uses_capacity() || self.is_late_cancellation
    }

    /// Returns the state once the slot has passed, whether or not the job has stored it yet.
    pub fn derive_settled_state(&self) -> BookingState {
        match self.state {
            BookingState::Waitlisted => BookingState::Cancelled,
            BookingState::Cancelled if self.is_late_cancellation => BookingState::NoShow,
            state => state,
        }
    }
}

/// Returns the Monday of the week that contains `date`.
pub fn calculate_week_start(date: Date) -> Date {
    add_days(date, -i32::from(date.weekday().to_monday_zero_offset()))
}

/// A member's memberships, and their bookings from the start of a week onwards.
pub struct MemberBookings {
    pub history: MembershipHistory,
    /// Each booking with the start of its slot, in that order.
    pub bookings: Vec<(BookingRecord, Timestamp)>,
    pub now: Timestamp,
}

impl MemberBookings {
    /// Checks every rule of a booking other than the slot's state and capacity.
    pub fn check_eligibility(&self, slot: &SlotRecord) -> AppResult<()> {
        let date = slot.local_date;
        if self
            .iter_for_slot(slot.id)
            .any(BookingRecord::uses_capacity)
        {
            let message = format!("member already has a booking for slot {}", slot.id);
            return Err(AppError::refused(ErrorCode::AlreadyBooked, message));
        }
        let Some(membership) = self.find_membership(date) else {
            let message = format!("no active membership covers {date}");
            return Err(AppError::refused(ErrorCode::NoActivePlan, message));
        };
        // A new booking replaces a late cancellation of the same slot.
        let others = self.iter_counted(date);
        let used_count = others.filter(|other| other.slot_id != slot.id).count();
        if let Some(limit) = membership.max_bookings_per_week
            && used_count >= limit as usize
        {
            let message =
                format!("member has {used_count} of {limit} bookings in the week of {date}");
            return Err(AppError::refused(ErrorCode::WeeklyLimitReached, message));
        }
        if !self.has_session_for(date) {
            let message = "every session left is held by an upcoming booking";
            return Err(AppError::refused(ErrorCode::NoSessionsLeft, message));
        }
        Ok(())
    }

    pub fn find_membership(&self, date: Date) -> Option<&Membership> {
        self.history.find_usable_membership(date, Timestamp::MAX)
    }

    pub fn iter_for_slot(&self, slot_id: SlotId) -> impl Iterator<Item = &BookingRecord> {
        let bookings = self.bookings.iter().map(|(booking, _)| booking);
        bookings.filter(move |booking| booking.slot_id == slot_id)
    }

    /// Yields the bookings that count toward the limit of the week that contains `date`.
    pub fn iter_counted(&self, date: Date) -> impl Iterator<Item = &BookingRecord> {
        let week_start = calculate_week_start(date);
        let bookings = self.bookings.iter().map(|(booking, _)| booking);
        bookings.filter(move |booking| {
            booking.counts_toward_limit() && calculate_week_start(booking.local_date) == week_start
        })
    }

    /// Yields the bookings in `state` whose slot has not started.
    pub fn iter_upcoming(&self, state: BookingState) -> impl Iterator<Item = &BookingRecord> {
        self.bookings
            .iter()
            .filter(move |(booking, starts_at)| booking.state == state && *starts_at > self.now)
            .map(|(booking, _)| booking)
    }

    /// Lists the upcoming bookings and waitlist entries that no membership covers.
    pub fn list_uncovered(&self) -> Vec<&BookingRecord> {
        let mut sessions = SessionAllocator::new(&self.history);
        let booked = self
            .iter_upcoming(BookingState::Booked)
            .filter(|booking| !sessions.allocate(booking.local_date));
        let waitlisted = self
            .iter_upcoming(BookingState::Waitlisted)
            .filter(|booking| self.find_membership(booking.local_date).is_none());
        booked.chain(waitlisted).collect()
    }

    /// Counts the sessions usable on `date` that no upcoming booking holds.
    pub fn count_free_sessions(&self, date: Date) -> i32 {
        let mut sessions = SessionAllocator::new(&self.history);
        for booking in self.iter_upcoming(BookingState::Booked) {
            sessions.allocate(booking.local_date);
        }
        self.history
            .iter_live()
            .filter(|membership| membership.covers(date))
            .filter_map(|membership| sessions.count_left(membership))
            .sum()
    }

    /// True when a booking on `date` is covered without uncovering another.
    fn has_session_for(&self, date: Date) -> bool {
        let count_covered = |dates: &[Date]| {
            let mut sessions = SessionAllocator::new(&self.history);
            dates
                .iter()
                .filter(|date| sessions.allocate(**date))
                .count()
        };
        let upcoming = self.iter_upcoming(BookingState::Booked);
        let mut dates: Vec<_> = upcoming.map(|booking| booking.local_date).collect();
        let covered_count = count_covered(&dates);
        dates.push(date);
        dates.sort_unstable();
        count_covered(&dates) > covered_count
    }
}

/// Predicts which membership each future check-in will use. Takes dates in ascending order.
struct SessionAllocator<'a> {
    history: &'a MembershipHistory,
    allocated_counts: HashMap<MembershipId, i32>,
}

impl<'a> SessionAllocator<'a> {
    fn new(history: &'a MembershipHistory) -> Self {
        Self {
            history,
            allocated_counts: HashMap::new(),
        }
    }

    /// Returns `None` for a time-based membership.
    fn count_left(&self, membership: &Membership) -> Option<i32> {
        let allocated_count = self.allocated_counts.get(&membership.id).unwrap_or(&0);
        Some(membership.sessions_left? - allocated_count)
    }

    /// Returns `false` when no membership is left to cover `date`.
    fn allocate(&mut self, date: Date) -> bool {
        if self.history.find_freeze(date).is_some() {
            return false;
        }
        let candidates = self.history.iter_live();
        let available = candidates.filter(|membership| self.count_left(membership) != Some(0));
        let Some(membership) = select_covering_membership(available, date) else {
            return false;
        };
        *self.allocated_counts.entry(membership.id).or_default() += 1;
        true
    }
}
