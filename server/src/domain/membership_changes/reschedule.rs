//! Moving an end date and the renewals queued behind it.

use jiff::civil::Date;

use super::{CoverageChange, DayRange, MembershipEventKind};
use crate::domain::ids::MembershipId;
use crate::domain::memberships::Membership;
use crate::domain::plans::calculate_end_date;
use crate::domain::time::{add_days, count_days_between};
use crate::error::AppResult;

impl CoverageChange {
    pub(super) fn move_end_date(&mut self, id: MembershipId, day_count: i32) -> AppResult<()> {
        let previous = self.get_membership(id)?.clone();
        let days = DayRange::new(previous.start_date, add_days(previous.end_date, day_count));
        let end_date = self.set_dates(id, days)?;
        if previous.is_time_based() {
            self.reschedule_renewals(&previous, end_date)?;
        }
        Ok(())
    }

    /// Moves the renewals queued behind `previous`, whose coverage now ends on `end_date`, so that
    /// they neither overlap it nor leave a gap that was not there. A renewal that was sold with a
    /// gap keeps its dates until it would overlap.
    pub(super) fn reschedule_renewals(
        &mut self,
        previous: &Membership,
        end_date: Date,
    ) -> AppResult<()> {
        let mut renewals: Vec<Membership> = self.history.iter_live().cloned().collect();
        renewals.retain(|other| other.is_time_based() && other.start_date > previous.end_date);
        renewals.sort_by_key(|renewal| renewal.start_date);

        let (mut old_end_date, mut new_end_date) = (previous.end_date, end_date);
        for renewal in renewals {
            let is_contiguous = renewal.start_date == add_days(old_end_date, 1);
            let start_date = add_days(new_end_date, 1);
            if start_date == renewal.start_date
                || (!is_contiguous && start_date < renewal.start_date)
            {
                break;
            }
            old_end_date = renewal.end_date;
            new_end_date =
                self.set_dates(renewal.id, calculate_moved_days(&renewal, start_date))?;
            let days = DayRange::new(start_date, new_end_date);
            self.add_event(renewal.id, MembershipEventKind::Rescheduled, days);
        }
        Ok(())
    }

    /// Returns the end date. It precedes `days.last` when the membership now runs out before one
    /// of its future freezes starts: that freeze is removed and its days are taken back.
    fn set_dates(&mut self, id: MembershipId, days: DayRange) -> AppResult<Date> {
        let mut freezes = self.history.freezes.clone();
        freezes.retain(|freeze| freeze.membership_id == id && freeze.start_date >= self.today);
        freezes.sort_by_key(|freeze| freeze.start_date);

        let mut end_date = days.last;
        for freeze in freezes.iter().rev() {
            let frozen_days = DayRange::from(freeze);
            let unfrozen_end_date = add_days(end_date, -frozen_days.count_days());
            if freeze.start_date <= unfrozen_end_date {
                break;
            }
            end_date = unfrozen_end_date;
            self.history.freezes.retain(|other| other.id != freeze.id);
            self.add_event(id, MembershipEventKind::FreezeRemoved, frozen_days);
        }
        let membership = self.get_membership_mut(id)?;
        membership.start_date = days.first;
        membership.end_date = end_date.max(days.first);
        Ok(membership.end_date)
    }
}

/// Recomputes the plan's term from `start_date` and keeps the days added to it since the sale.
fn calculate_moved_days(membership: &Membership, start_date: Date) -> DayRange {
    let calculate_term_end = |start_date| {
        calculate_end_date(membership.plan_type, membership.duration_value, start_date)
    };
    let term_end_date = calculate_term_end(membership.start_date);
    let added_day_count = count_days_between(term_end_date, membership.end_date);
    let end_date = add_days(calculate_term_end(start_date), added_day_count);
    DayRange::new(start_date, end_date)
}
