//! How a changed history differs from the stored one.

use super::{CoverageChange, DayRange};
use crate::domain::memberships::{Freeze, Membership};

impl CoverageChange {
    pub fn iter_changed_memberships(&self) -> impl Iterator<Item = &Membership> {
        let pairs = (self.previous.memberships.iter()).zip(&self.history.memberships);
        pairs.filter_map(|(old, new)| {
            let has_moved = DayRange::from(old) != DayRange::from(new);
            (has_moved || old.cancelled_at != new.cancelled_at).then_some(new)
        })
    }

    /// Yields the freezes that were added or shortened.
    pub fn iter_changed_freezes(&self) -> impl Iterator<Item = &Freeze> {
        self.history.freezes.iter().filter(|new| {
            let mut stored = self.previous.freezes.iter();
            !stored.any(|old| (old.id, old.end_date) == (new.id, new.end_date))
        })
    }

    pub fn iter_removed_freezes(&self) -> impl Iterator<Item = &Freeze> {
        let stored = self.previous.freezes.iter();
        stored.filter(|old| !self.history.freezes.iter().any(|new| new.id == old.id))
    }
}
