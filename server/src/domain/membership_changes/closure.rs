//! Extending memberships for a branch closure, and taking the extension back.

use std::collections::HashSet;

use super::{CoverageChange, DayRange, MembershipEventKind};
use crate::domain::ids::MembershipId;
use crate::domain::memberships::Membership;
use crate::domain::time::add_days;
use crate::error::AppResult;

impl CoverageChange {
    /// Gives each membership that is not in `extended_ids` back the days that it loses to
    /// `closed_days`, frozen days excepted. Its `Extended` events name exactly those days.
    pub fn extend_for_closure(
        &mut self,
        closed_days: DayRange,
        extended_ids: &HashSet<MembershipId>,
    ) -> AppResult<()> {
        let mut ids: Vec<MembershipId> = self.history.iter_live().map(|other| other.id).collect();
        ids.retain(|id| !extended_ids.contains(id));
        for id in ids {
            // Read again: extending the previous membership may have moved this one.
            let membership = self.get_membership(id)?;
            if closed_days.intersect(membership.into()).count_days() == 0 {
                continue;
            }
            let first_date = closed_days.first.max(membership.start_date);
            let days = DayRange::new(first_date, closed_days.last);
            let mut day_count = 0;
            for range in self.list_unfrozen_ranges(membership, days) {
                self.add_event(id, MembershipEventKind::Extended, range);
                day_count += range.count_days();
            }
            self.move_end_date(id, day_count)?;
        }
        Ok(())
    }

    /// Takes back the extension for those of `closed_days` that are today or later and not frozen.
    pub fn remove_extension(&mut self, id: MembershipId, closed_days: DayRange) -> AppResult<()> {
        let membership = self.get_membership(id)?;
        if membership.is_cancelled() {
            return Ok(());
        }
        let days = DayRange::new(closed_days.first.max(self.today), closed_days.last);
        for range in self.list_unfrozen_ranges(membership, days) {
            self.add_event(id, MembershipEventKind::ExtensionRemoved, range);
            self.move_end_date(id, -range.count_days())?;
        }
        Ok(())
    }

    fn list_unfrozen_ranges(&self, membership: &Membership, days: DayRange) -> Vec<DayRange> {
        let mut ranges: Vec<DayRange> = Vec::new();
        for date in (0..days.count_days()).map(|offset| add_days(days.first, offset)) {
            let day = DayRange::new(date, date);
            if self.count_frozen_days(membership, day) > 0 {
                continue;
            }
            match ranges.last_mut() {
                Some(range) if add_days(range.last, 1) == date => range.last = date,
                _ => ranges.push(day),
            }
        }
        ranges
    }
}
