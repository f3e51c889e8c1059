//! Builders for the unit tests of `domain`.

use jiff::Timestamp;
use jiff::civil::Date;

use super::ids::{FreezeId, MemberId, MembershipId, PlanId};
use super::memberships::{Freeze, Membership, MembershipHistory};
use super::money::Money;
use super::plans::PlanType;
use super::time::add_days;

pub fn parse_date(text: &str) -> Date {
    text.parse().unwrap()
}

pub fn parse_money(text: &str) -> Money {
    text.parse().unwrap()
}

/// A time-based membership with a price of 1,000.
pub fn build_membership(start_date: &str, end_date: &str) -> Membership {
    Membership {
        id: MembershipId::generate(),
        member_id: MemberId::generate(),
        plan_id: PlanId::generate(),
        plan_name: "Monthly".to_owned(),
        plan_type: PlanType::CalendarMonth,
        duration_value: 1,
        max_bookings_per_week: None,
        start_date: parse_date(start_date),
        end_date: parse_date(end_date),
        sessions_left: None,
        price: parse_money("1000"),
        discount: Money::ZERO,
        created_at: Timestamp::UNIX_EPOCH,
        cancelled_at: None,
    }
}

/// A membership of 10 sessions with a price of 1,000.
pub fn build_sessions(end_date: &str, sessions_left: i32) -> Membership {
    Membership {
        plan_name: "10 sessions".to_owned(),
        plan_type: PlanType::Sessions,
        duration_value: 10,
        start_date: add_days(parse_date(end_date), -365),
        sessions_left: Some(sessions_left),
        ..build_membership(end_date, end_date)
    }
}

pub fn build_history(memberships: impl Into<Vec<Membership>>) -> MembershipHistory {
    MembershipHistory {
        memberships: memberships.into(),
        freezes: Vec::new(),
    }
}

/// Adds a freeze to the first membership without moving its end date.
pub fn add_freeze(history: &mut MembershipHistory, start_date: &str, end_date: &str) {
    let membership = &history.memberships[0];
    history.freezes.push(Freeze {
        id: FreezeId::generate(),
        member_id: membership.member_id,
        membership_id: membership.id,
        start_date: parse_date(start_date),
        end_date: parse_date(end_date),
    });
}
