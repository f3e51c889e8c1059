//! A member's memberships and freezes, and which of them applies on a given day.

use diesel::Queryable;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::ids::{FreezeId, MemberId, MembershipId, PlanId};
use super::macros::define_text_enum;
use super::money::Money;
use super::plans::PlanType;
use super::time::add_days;

define_text_enum!(MembershipState {
    Upcoming,
    Active,
    Expired,
    Cancelled
});

/// One sale of a plan, with the plan's terms at that time.
#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Membership {
    pub id: MembershipId,
    pub member_id: MemberId,
    pub plan_id: PlanId,
    pub plan_name: String,
    pub plan_type: PlanType,
    pub duration_value: i32,
    #[schema(required = true)]
    pub max_bookings_per_week: Option<i32>,
    pub start_date: Date,
    /// The last day covered, frozen days included.
    pub end_date: Date,
    #[schema(required = true)]
    pub sessions_left: Option<i32>,
    pub price: Money,
    pub discount: Money,
    pub created_at: Timestamp,
    #[schema(required = true)]
    pub cancelled_at: Option<Timestamp>,
}

impl Membership {
    pub fn is_time_based(&self) -> bool {
        self.plan_type != PlanType::Sessions
    }

    pub fn is_cancelled(&self) -> bool {
        self.cancelled_at.is_some()
    }

    pub fn is_used_up(&self) -> bool {
        self.sessions_left == Some(0)
    }

    /// Neither cancelled nor used up. Says nothing of its dates.
    pub fn is_live(&self) -> bool {
        !self.is_cancelled() && !self.is_used_up()
    }

    pub fn covers(&self, date: Date) -> bool {
        (self.start_date..=self.end_date).contains(&date)
    }

    pub fn net_price(&self) -> Money {
        self.price - self.discount
    }

    pub fn derive_state(&self, today: Date) -> MembershipState {
        if self.is_cancelled() {
            MembershipState::Cancelled
        } else if self.is_used_up() || self.end_date < today {
            MembershipState::Expired
        } else if self.start_date > today {
            MembershipState::Upcoming
        } else {
            MembershipState::Active
        }
    }
}

#[derive(Debug, Clone, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Freeze {
    pub id: FreezeId,
    pub member_id: MemberId,
    pub membership_id: MembershipId,
    pub start_date: Date,
    /// The last frozen day.
    pub end_date: Date,
}

impl Freeze {
    pub fn covers(&self, date: Date) -> bool {
        (self.start_date..=self.end_date).contains(&date)
    }
}

/// Every membership and freeze of one member.
#[derive(Debug, Clone, Default)]
pub struct MembershipHistory {
    pub memberships: Vec<Membership>,
    pub freezes: Vec<Freeze>,
}

impl MembershipHistory {
    pub fn find_membership(&self, id: MembershipId) -> Option<&Membership> {
        self.memberships.iter().find(|other| other.id == id)
    }

    pub fn iter_live(&self) -> impl Iterator<Item = &Membership> {
        self.memberships.iter().filter(|other| other.is_live())
    }

    /// Changes `sessions_left` in memory. A time-based membership stays without a count.
    pub fn add_sessions(&mut self, id: Option<MembershipId>, change: i32) {
        for membership in &mut self.memberships {
            if Some(membership.id) == id {
                membership.sessions_left = membership.sessions_left.map(|count| count + change);
            }
        }
    }

    /// Returns the freeze of a live membership that includes `date`.
    pub fn find_freeze(&self, date: Date) -> Option<&Freeze> {
        self.freezes.iter().find(|freeze| {
            freeze.covers(date)
                && self
                    .find_membership(freeze.membership_id)
                    .is_some_and(Membership::is_live)
        })
    }

    /// Returns the membership that admits the member at `time`, whose local date is `date`.
    /// A membership cancelled after `time` still counts outside its own freezes, since a check-in
    /// may arrive late.
    pub fn find_usable_membership(&self, date: Date, time: Timestamp) -> Option<&Membership> {
        if self.find_freeze(date).is_some() {
            return None;
        }
        let candidates = self.memberships.iter().filter(|membership| {
            let mut freezes = self.freezes.iter();
            !membership.is_used_up()
                && membership.cancelled_at.is_none_or(|end| time < end)
                && !freezes
                    .any(|freeze| freeze.membership_id == membership.id && freeze.covers(date))
        });
        select_covering_membership(candidates, date)
    }

    /// A time-based membership follows the last one; a sessions membership never queues.
    pub fn calculate_default_start_date(&self, plan_type: PlanType, today: Date) -> Date {
        if plan_type == PlanType::Sessions {
            return today;
        }
        self.iter_live()
            .filter(|membership| membership.is_time_based())
            .map(|membership| add_days(membership.end_date, 1))
            .fold(today, Date::max)
    }

    /// Returns a time-based membership that shares a day with `start_date..=end_date`.
    pub fn find_overlap(&self, start_date: Date, end_date: Date) -> Option<&Membership> {
        self.iter_live().find(|other| {
            other.is_time_based() && other.start_date <= end_date && start_date <= other.end_date
        })
    }
}

/// Prefers a time-based membership, then the sessions membership that ends first.
pub fn select_covering_membership<'a>(
    candidates: impl Iterator<Item = &'a Membership>,
    date: Date,
) -> Option<&'a Membership> {
    candidates
        .filter(|membership| membership.covers(date))
        .min_by_key(|membership| (!membership.is_time_based(), membership.end_date))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::*;

    fn find_usable_id(history: &MembershipHistory, day: &str) -> Option<MembershipId> {
        let noon = format!("{day}T12:00:00Z").parse().unwrap();
        let membership = history.find_usable_membership(parse_date(day), noon);
        membership.map(|membership| membership.id)
    }

    #[test]
    fn time_based_membership_is_used_before_sessions() {
        let monthly = build_membership("2027-01-01", "2027-01-31");
        let history = build_history([build_sessions("2027-01-20", 5), monthly.clone()]);
        assert_eq!(find_usable_id(&history, "2027-01-15"), Some(monthly.id));
    }

    #[test]
    fn sessions_membership_that_ends_first_is_used_first() {
        let earlier = build_sessions("2027-03-01", 5);
        let history = build_history([build_sessions("2027-06-01", 5), earlier.clone()]);
        assert_eq!(find_usable_id(&history, "2027-01-15"), Some(earlier.id));
    }

    #[test]
    fn used_up_membership_is_not_usable() {
        let history = build_history([build_sessions("2027-06-01", 0)]);
        assert_eq!(find_usable_id(&history, "2027-01-15"), None);
    }

    #[test]
    fn frozen_membership_is_not_usable() {
        let mut history = build_history([build_membership("2027-01-01", "2027-01-31")]);
        add_freeze(&mut history, "2027-01-10", "2027-01-15");
        assert_eq!(find_usable_id(&history, "2027-01-15"), None);
    }

    #[test]
    fn cancelled_membership_is_usable_only_before_its_cancellation() {
        let mut membership = build_membership("2027-01-01", "2027-01-31");
        membership.cancelled_at = Some("2027-01-15T18:00:00Z".parse().unwrap());
        let history = build_history([membership.clone()]);
        assert_eq!(find_usable_id(&history, "2027-01-15"), Some(membership.id));
        assert_eq!(find_usable_id(&history, "2027-01-16"), None);
    }

    #[test]
    fn renewal_starts_today_after_expiry() {
        let history = build_history([build_membership("2026-12-01", "2026-12-31")]);
        let start_date =
            history.calculate_default_start_date(PlanType::Days, parse_date("2027-01-10"));
        assert_eq!(start_date, parse_date("2027-01-10"));
    }

    #[test]
    fn sessions_membership_does_not_queue() {
        let history = build_history([build_membership("2027-01-01", "2027-01-31")]);
        let today = parse_date("2027-01-10");
        let start_date = history.calculate_default_start_date(PlanType::Sessions, today);
        assert_eq!(start_date, today);
    }

    #[test]
    fn time_based_membership_does_not_queue_behind_sessions() {
        let history = build_history([build_sessions("2027-06-01", 5)]);
        let today = parse_date("2027-01-10");
        let start_date = history.calculate_default_start_date(PlanType::Days, today);
        assert_eq!(start_date, today);
    }
}
