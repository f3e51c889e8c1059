//! What reports count, and the periods that they cover.

use jiff::ToSpan;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::macros::define_text_enum;
use super::time::{add_days, count_days_between};
use crate::error::{AppError, AppResult};

const MAX_PERIOD_DAYS: i32 = 366;

define_text_enum!(
    /// A stored total. The SQL functions named `list_report_facts` define what each one counts.
    Metric {
        /// Keyed by payment method.
        Payments,
        /// Keyed by the method of the refunded payment. The amount is positive.
        Refunds,
        /// Keyed by user id.
        RevenueByCollector,
        /// Keyed by plan id, or `none`.
        RevenueByPlan,
        Tax,
        Sales,
        Discounts,
        CancellationCredits,
        /// Keyed by ISO weekday and local hour, separated by a space.
        CheckIns,
        CheckOuts,
        AttendanceMinutes,
        /// Keyed by the id of the user who added the member.
        Joins,
        /// Expiring members, dated on their end date.
        Expiries,
        /// Balances above 0, dated on the due date of the oldest charge that is not cleared.
        Dues,
        Renewals,
        /// Dated on the day after the membership's last, as is `Lapsed`.
        Retained,
        Lapsed,
        /// Its running sum is the count of members with a membership.
        CoverageChange,
        /// Keyed by trainer id, as are the other slot metrics.
        Slots,
        SlotCapacity,
        SlotBookings,
        SlotAttendance,
        SlotNoShows,
    }
);

/// Local dates, both included. Empty when `to` precedes `from`.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
pub struct ReportPeriod {
    pub from: Date,
    pub to: Date,
}

/// A period divided into the calendar months that it contains and the days around them.
#[derive(Debug, PartialEq, Eq)]
pub struct MonthSplit {
    pub leading_days: ReportPeriod,
    pub whole_months: ReportPeriod,
    pub trailing_days: ReportPeriod,
}

impl ReportPeriod {
    pub fn new(from: Date, to: Date) -> Self {
        Self { from, to }
    }

    /// Checks the range that a client asked for.
    pub fn parse(from: Date, to: Date) -> AppResult<Self> {
        let period = Self { from, to };
        if (1..=MAX_PERIOD_DAYS).contains(&period.count_days()) {
            return Ok(period);
        }
        let message = format!("from..=to must span 1 to {MAX_PERIOD_DAYS} days, got {from}..={to}");
        Err(AppError::invalid_field("to", message))
    }

    pub fn ending_on(to: Date, day_count: i32) -> Self {
        Self::new(add_days(to, 1 - day_count), to)
    }

    pub fn is_empty(self) -> bool {
        self.to < self.from
    }

    pub fn contains(self, date: Date) -> bool {
        (self.from..=self.to).contains(&date)
    }

    pub fn count_days(self) -> i32 {
        (count_days_between(self.from, self.to) + 1).max(0)
    }

    pub fn iter_dates(self) -> impl Iterator<Item = Date> {
        (0..self.count_days()).map(move |offset| add_days(self.from, offset))
    }

    pub fn truncate_to(self, last_date: Date) -> Self {
        Self::new(self.from, self.to.min(last_date))
    }

    /// Returns the period to compare with: as many calendar months, or else as many days, just
    /// before this one. A period still in progress is compared with the same part of that one.
    pub fn find_previous(self, today: Date) -> Self {
        let last_date = add_days(self.from, -1);
        if self.split_months().whole_months != self {
            let previous = Self::ending_on(last_date, self.count_days());
            return previous.truncate_if_running(self, today, add_days(today, -self.count_days()));
        }
        let month_count = 12 * i32::from(self.to.year() - self.from.year())
            + i32::from(self.to.month() - self.from.month() + 1);
        let shift = month_count.months();
        let previous = Self::new(self.from.saturating_sub(shift), last_date);
        previous.truncate_if_running(self, today, today.saturating_sub(shift))
    }

    pub fn split_months(self) -> MonthSplit {
        let first_month_start = add_days(add_days(self.from, -1).last_of_month(), 1);
        let last_month_end = add_days(add_days(self.to, 1).first_of_month(), -1);
        let trailing_start = first_month_start.max(add_days(last_month_end, 1));
        MonthSplit {
            leading_days: self.truncate_to(add_days(first_month_start, -1)),
            whole_months: Self::new(first_month_start, last_month_end),
            trailing_days: Self::new(trailing_start, self.to),
        }
    }

    fn truncate_if_running(self, current: Self, today: Date, matching_date: Date) -> Self {
        if current.contains(today) && today < current.to {
            self.truncate_to(matching_date)
        } else {
            self
        }
    }
}

/// Returns `part / whole` as a whole percentage, or `None` when `whole` is 0.
pub fn calculate_percentage(part: i64, whole: i64) -> Option<i64> {
    (whole > 0).then(|| (200 * part + whole) / (2 * whole))
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::domain::test_support::parse_date;

    fn build_period(from: &str, to: &str) -> ReportPeriod {
        ReportPeriod::new(parse_date(from), parse_date(to))
    }

    #[test]
    fn previous_period_of_a_month_is_the_whole_month_before() {
        let previous =
            build_period("2027-02-01", "2027-02-28").find_previous(parse_date("2027-06-01"));
        assert_eq!(previous, build_period("2027-01-01", "2027-01-31"));
    }

    #[test]
    fn previous_period_of_a_running_year_ends_on_the_same_date() {
        let previous =
            build_period("2029-01-01", "2029-12-31").find_previous(parse_date("2029-03-10"));
        assert_eq!(previous, build_period("2028-01-01", "2028-03-10"));
    }

    #[test]
    fn previous_period_of_a_range_has_the_same_length() {
        let previous =
            build_period("2027-01-04", "2027-01-10").find_previous(parse_date("2027-01-10"));
        assert_eq!(previous, build_period("2026-12-28", "2027-01-03"));
    }

    #[test]
    fn percentage_rounds_to_the_nearest_integer() {
        assert_eq!(calculate_percentage(2, 3), Some(67));
        assert_eq!(calculate_percentage(0, 0), None);
    }

    proptest! {
        #[test]
        fn split_months_lists_each_date_once(offset in 0..800, day_count in 0..120) {
            let period = ReportPeriod::ending_on(add_days(parse_date("2027-01-01"), offset), day_count);
            let split = period.split_months();
            let parts = [split.leading_days, split.whole_months, split.trailing_days];
            let dates: Vec<Date> = parts.into_iter().flat_map(ReportPeriod::iter_dates).collect();
            prop_assert_eq!(dates, period.iter_dates().collect::<Vec<_>>());
        }
    }
}
