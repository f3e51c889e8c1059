//! The status and balance that are stored on a member, derived from the ledger.

use diesel::Queryable;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::ledger::Ledger;
use super::macros::define_text_enum;
use super::memberships::{Membership, MembershipHistory, select_covering_membership};
use super::money::Money;
use super::time::{add_days, count_days_between};

/// A member is expiring from this many days before the end date.
pub const EXPIRING_DAYS: i32 = 6;

define_text_enum!(MemberStatus {
    Active,
    Expiring,
    Expired,
    Frozen
});

define_text_enum!(
    /// How the plan named by `planName` relates to today.
    PlanPhase {
        None,
        Upcoming,
        Current,
        UsedUp,
        Ended
    }
);

#[derive(Debug, Clone, PartialEq, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct MemberSummary {
    pub status: MemberStatus,
    pub plan_phase: PlanPhase,
    #[schema(required = true)]
    pub plan_name: Option<String>,
    #[schema(required = true)]
    pub start_date: Option<Date>,
    /// The latest end date of the memberships that are neither cancelled nor used up.
    #[schema(required = true)]
    pub end_date: Option<Date>,
    /// The sessions left in total, when the plan named by `planName` is measured in sessions.
    #[schema(required = true)]
    pub sessions_left: Option<i32>,
    /// The last frozen day, while the status is `frozen`.
    #[schema(required = true)]
    pub frozen_until: Option<Date>,
    /// Positive when the member owes money, negative when they are in credit.
    pub balance: Money,
    /// The due date of the oldest charge that is not cleared.
    #[schema(required = true)]
    pub due_since: Option<Date>,
    /// The first date on which this summary may change with no change to the ledger.
    #[serde(skip)]
    pub summary_expires_on: Option<Date>,
}

pub fn derive_member_summary(ledger: &Ledger, today: Date) -> MemberSummary {
    let history = &ledger.history;
    let end_date = history.iter_live().map(|other| other.end_date).max();
    let frozen_until = history.find_freeze(today).map(|freeze| freeze.end_date);
    let (plan_phase, membership) = select_shown_membership(history, today);
    let oldest_charge = ledger.list_uncleared_charges().first().copied();
    MemberSummary {
        status: derive_status(end_date, frozen_until.is_some(), today),
        plan_phase,
        plan_name: membership.map(|membership| membership.plan_name.clone()),
        start_date: membership.map(|membership| membership.start_date),
        end_date,
        sessions_left: membership
            .filter(|membership| !membership.is_time_based())
            .map(|_| count_sessions_left(history, today)),
        frozen_until,
        balance: ledger.calculate_balance(),
        due_since: oldest_charge.map(|charge| charge.due_date),
        summary_expires_on: find_next_change(history, today),
    }
}

fn derive_status(end_date: Option<Date>, is_frozen: bool, today: Date) -> MemberStatus {
    match end_date.map(|end_date| count_days_between(today, end_date)) {
        _ if is_frozen => MemberStatus::Frozen,
        Some(0..=EXPIRING_DAYS) => MemberStatus::Expiring,
        Some(days_left) if days_left > EXPIRING_DAYS => MemberStatus::Active,
        _ => MemberStatus::Expired,
    }
}

/// Selects the membership in force, otherwise the next one, otherwise the last one.
fn select_shown_membership(
    history: &MembershipHistory,
    today: Date,
) -> (PlanPhase, Option<&Membership>) {
    if let Some(current) = select_covering_membership(history.iter_live(), today) {
        return (PlanPhase::Current, Some(current));
    }
    let upcoming = history.iter_live().filter(|other| other.start_date > today);
    if let Some(next) = upcoming.min_by_key(|other| other.start_date) {
        return (PlanPhase::Upcoming, Some(next));
    }
    let past = history
        .memberships
        .iter()
        .filter(|other| !other.is_cancelled());
    match past.max_by_key(|other| other.start_date) {
        Some(last) if last.is_used_up() => (PlanPhase::UsedUp, Some(last)),
        Some(last) => (PlanPhase::Ended, Some(last)),
        None => (PlanPhase::None, None),
    }
}

fn count_sessions_left(history: &MembershipHistory, today: Date) -> i32 {
    history
        .iter_live()
        .filter(|membership| membership.end_date >= today)
        .filter_map(|membership| membership.sessions_left)
        .sum()
}

fn find_next_change(history: &MembershipHistory, today: Date) -> Option<Date> {
    let membership_dates = history.iter_live().flat_map(|membership| {
        [
            membership.start_date,
            add_days(membership.end_date, -EXPIRING_DAYS),
            add_days(membership.end_date, 1),
        ]
    });
    let freeze_dates = history
        .freezes
        .iter()
        .flat_map(|freeze| [freeze.start_date, add_days(freeze.end_date, 1)]);
    membership_dates
        .chain(freeze_dates)
        .filter(|date| *date > today)
        .min()
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::*;

    fn summarize(history: &MembershipHistory, today: Date) -> MemberSummary {
        let ledger = Ledger {
            history: history.clone(),
            ..Ledger::default()
        };
        derive_member_summary(&ledger, today)
    }

    #[test]
    fn status_follows_the_days_left() {
        let history = build_history([build_membership("2027-01-01", "2027-01-31")]);
        for (today, expected) in [
            ("2027-01-24", MemberStatus::Active),
            ("2027-01-25", MemberStatus::Expiring),
            ("2027-01-31", MemberStatus::Expiring),
            ("2027-02-01", MemberStatus::Expired),
        ] {
            assert_eq!(
                summarize(&history, parse_date(today)).status,
                expected,
                "{today}"
            );
        }
    }

    #[test]
    fn renewed_member_is_not_expiring() {
        let history = build_history([
            build_membership("2027-01-01", "2027-01-31"),
            build_membership("2027-02-01", "2027-02-28"),
        ]);
        let summary = summarize(&history, parse_date("2027-01-30"));
        assert_eq!(summary.status, MemberStatus::Active);
    }

    #[test]
    fn member_with_no_sessions_left_is_expired_and_used_up() {
        let history = build_history([build_sessions("2027-12-31", 0)]);
        let summary = summarize(&history, parse_date("2027-01-10"));
        assert_eq!(summary.status, MemberStatus::Expired);
        assert_eq!(summary.plan_phase, PlanPhase::UsedUp);
    }

    #[test]
    fn future_membership_is_upcoming() {
        let history = build_history([build_membership("2027-02-05", "2027-03-04")]);
        let summary = summarize(&history, parse_date("2027-01-10"));
        assert_eq!(summary.plan_phase, PlanPhase::Upcoming);
    }

    #[test]
    fn summary_is_unchanged_until_it_expires() {
        let mut history = build_history([
            build_membership("2027-01-05", "2027-02-10"),
            build_membership("2027-03-01", "2027-03-31"),
            build_sessions("2027-02-20", 3),
        ]);
        add_freeze(&mut history, "2027-01-10", "2027-01-15");

        let mut stored = summarize(&history, parse_date("2027-01-01"));
        for today in (1..120).map(|offset| add_days(parse_date("2027-01-01"), offset)) {
            if stored.summary_expires_on == Some(today) {
                stored = summarize(&history, today);
            }
            assert_eq!(stored, summarize(&history, today), "{today}");
        }
    }
}
