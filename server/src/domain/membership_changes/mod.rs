//! Freezing, extending and cancelling, computed in memory. A preview and the saved change both
//! come from one `CoverageChange`.

mod closure;
mod credit;
mod diff;
mod reschedule;
mod write_offs;

use jiff::Timestamp;
use jiff::civil::Date;

pub use credit::{Credit, calculate_credit};
pub use write_offs::BalanceTimeline;

use super::ids::{FreezeId, MembershipId};
use super::macros::{define_integer, define_text_enum};
use super::memberships::{Freeze, Membership, MembershipHistory};
use super::money::Money;
use super::time::{add_days, count_days_between};
use crate::error::{AppError, AppResult, ErrorCode};

define_integer!(FreezeDayCount, 1..=365);

define_text_enum!(MembershipEventKind {
    Frozen,
    Unfrozen,
    FreezeRemoved,
    Extended,
    ExtensionRemoved,
    Rescheduled,
    Cancelled,
    PlanChanged
});

/// Calendar days, both ends included.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct DayRange {
    pub first: Date,
    pub last: Date,
}

impl DayRange {
    pub fn new(first: Date, last: Date) -> Self {
        Self { first, last }
    }

    /// Returns 0 when `last` precedes `first`.
    pub fn count_days(self) -> i32 {
        (count_days_between(self.first, self.last) + 1).max(0)
    }

    pub fn intersect(self, other: Self) -> Self {
        Self::new(self.first.max(other.first), self.last.min(other.last))
    }
}

impl From<&Freeze> for DayRange {
    fn from(freeze: &Freeze) -> Self {
        Self::new(freeze.start_date, freeze.end_date)
    }
}

impl From<&Membership> for DayRange {
    fn from(membership: &Membership) -> Self {
        Self::new(membership.start_date, membership.end_date)
    }
}

#[derive(Debug, Clone)]
pub struct NewMembershipEvent {
    pub membership_id: MembershipId,
    pub kind: MembershipEventKind,
    /// The days frozen, taken back or closed; for `Rescheduled`, the membership's new dates.
    pub days: Option<DayRange>,
    pub credit_amount: Option<Money>,
}

/// A member's history with changes applied, and the events that describe them.
#[derive(Debug)]
pub struct CoverageChange {
    pub history: MembershipHistory,
    pub events: Vec<NewMembershipEvent>,
    previous: MembershipHistory,
    today: Date,
}

impl CoverageChange {
    pub fn new(history: &MembershipHistory, today: Date) -> Self {
        Self {
            history: history.clone(),
            events: Vec::new(),
            previous: history.clone(),
            today,
        }
    }

    pub fn get_membership(&self, id: MembershipId) -> AppResult<&Membership> {
        let membership = self.history.find_membership(id);
        membership.ok_or_else(|| AppError::not_found("membership", id))
    }

    /// Adds a freeze of `days` and moves the end date by their count.
    pub fn add_freeze(
        &mut self,
        membership_id: MembershipId,
        freeze_id: FreezeId,
        days: DayRange,
    ) -> AppResult<()> {
        let membership = self.get_unfinished_membership(membership_id)?;
        if !membership.covers(days.first) {
            let (first, last) = (membership.start_date, membership.end_date);
            let message = format!("must be in {first}..={last}, got {}", days.first);
            return Err(AppError::invalid_field("startDate", message));
        }
        if self.count_frozen_days(membership, days) > 0 {
            let message = format!("{}..={} overlaps another freeze", days.first, days.last);
            return Err(AppError::refused(ErrorCode::FreezeOverlap, message));
        }
        let freeze = Freeze {
            id: freeze_id,
            member_id: membership.member_id,
            membership_id,
            start_date: days.first,
            end_date: days.last,
        };
        self.history.freezes.push(freeze);
        self.add_event(membership_id, MembershipEventKind::Frozen, days);
        self.move_end_date(membership_id, days.count_days())
    }

    /// Ends a freeze before today, or removes it if no day of it has passed. Returns the days
    /// taken back.
    pub fn end_freeze(
        &mut self,
        membership_id: MembershipId,
        freeze_id: FreezeId,
    ) -> AppResult<DayRange> {
        self.get_uncancelled_membership(membership_id)?;
        let today = self.today;
        let freezes = &mut self.history.freezes;
        let index = freezes
            .iter()
            .position(|freeze| (freeze.id, freeze.membership_id) == (freeze_id, membership_id))
            .ok_or_else(|| AppError::not_found("freeze", freeze_id))?;
        let freeze = &mut freezes[index];
        if freeze.end_date < today {
            let message = format!("freeze {freeze_id} has no day left on {today}");
            return Err(AppError::refused(ErrorCode::FreezeEnded, message));
        }
        let unused_days = DayRange::new(freeze.start_date.max(today), freeze.end_date);
        let kind = if freeze.start_date < today {
            freeze.end_date = add_days(today, -1);
            MembershipEventKind::Unfrozen
        } else {
            freezes.remove(index);
            MembershipEventKind::FreezeRemoved
        };
        self.add_event(membership_id, kind, unused_days);
        self.move_end_date(membership_id, -unused_days.count_days())?;
        Ok(unused_days)
    }

    /// Cancels a membership. Queued renewals follow `replacement_end_date` when a time-based
    /// membership replaces it, and otherwise move up to its first unused day.
    pub fn cancel(
        &mut self,
        membership_id: MembershipId,
        cancellation: Cancellation,
        replacement_end_date: Option<Date>,
    ) -> AppResult<()> {
        let membership = self.get_uncancelled_membership(membership_id)?.clone();
        self.get_membership_mut(membership_id)?.cancelled_at = Some(cancellation.time);
        self.events.push(NewMembershipEvent {
            membership_id,
            kind: cancellation.kind,
            days: None,
            credit_amount: Some(cancellation.credit_amount),
        });
        if membership.is_time_based() && membership.end_date >= self.today {
            let last_used_date = add_days(membership.start_date.max(self.today), -1);
            let end_date = replacement_end_date.unwrap_or(last_used_date);
            self.reschedule_renewals(&membership, end_date)?;
        }
        Ok(())
    }

    pub fn get_uncancelled_membership(&self, id: MembershipId) -> AppResult<&Membership> {
        let membership = self.get_membership(id)?;
        if membership.is_cancelled() {
            let message = format!("membership {id} is cancelled");
            return Err(AppError::refused(ErrorCode::MembershipCancelled, message));
        }
        Ok(membership)
    }

    pub fn get_unfinished_membership(&self, id: MembershipId) -> AppResult<&Membership> {
        let membership = self.get_uncancelled_membership(id)?;
        if membership.is_used_up() || membership.end_date < self.today {
            let message = format!("membership {id} has ended");
            return Err(AppError::refused(ErrorCode::MembershipEnded, message));
        }
        Ok(membership)
    }

    fn get_membership_mut(&mut self, id: MembershipId) -> AppResult<&mut Membership> {
        let mut memberships = self.history.memberships.iter_mut();
        let membership = memberships.find(|other| other.id == id);
        membership.ok_or_else(|| AppError::not_found("membership", id))
    }

    /// Counts the `days` that a freeze already gives back to `membership`. Time-based memberships
    /// run one after another, so a freeze of any of them counts for all of them.
    fn count_frozen_days(&self, membership: &Membership, days: DayRange) -> i32 {
        let shares_timeline = |other: &Membership| {
            other.id == membership.id
                || (other.is_live() && other.is_time_based() && membership.is_time_based())
        };
        let freezes = self.history.freezes.iter().filter(|freeze| {
            let owner = self.history.find_membership(freeze.membership_id);
            owner.is_some_and(shares_timeline)
        });
        freezes
            .map(|freeze| days.intersect(freeze.into()).count_days())
            .sum()
    }

    fn add_event(
        &mut self,
        membership_id: MembershipId,
        kind: MembershipEventKind,
        days: DayRange,
    ) {
        self.events.push(NewMembershipEvent {
            membership_id,
            kind,
            days: Some(days),
            credit_amount: None,
        });
    }
}

#[derive(Debug, Clone, Copy)]
pub struct Cancellation {
    /// `Cancelled` or `PlanChanged`.
    pub kind: MembershipEventKind,
    pub time: Timestamp,
    pub credit_amount: Money,
}
