//! Plan types and the end date that each gives.

use jiff::ToSpan;
use jiff::civil::Date;

use super::macros::{define_integer, define_text_enum};
use super::time::add_days;

pub const MAX_CALENDAR_MONTHS: i32 = 120;
const SESSIONS_VALIDITY_DAYS: i32 = 365;

define_text_enum!(PlanType {
    Days,
    CalendarMonth,
    Sessions
});

define_integer!(
    /// Days, calendar months or sessions, by plan type.
    DurationValue,
    1..=3650
);
define_integer!(WeeklyBookingLimit, 0..=100);

/// Returns the last day that a membership starting on `start_date` covers.
pub fn calculate_end_date(plan_type: PlanType, duration_value: i32, start_date: Date) -> Date {
    match plan_type {
        PlanType::Days => add_days(start_date, duration_value - 1),
        PlanType::Sessions => add_days(start_date, SESSIONS_VALIDITY_DAYS),
        PlanType::CalendarMonth => {
            // Subtract the day before clamping: 31 January gives 28 February, not 27 February.
            let target_month = start_date
                .first_of_month()
                .saturating_add(duration_value.months());
            add_days(target_month, i32::from(start_date.day()) - 2)
                .min(target_month.last_of_month())
        }
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::parse_date;

    #[test]
    fn calendar_month_ends_the_day_before_the_same_day_clamped_to_the_month() {
        for (start_date, month_count, expected) in [
            ("2027-01-31", 1, "2027-02-28"),
            ("2027-01-29", 1, "2027-02-28"),
            ("2027-01-28", 1, "2027-02-27"),
            ("2028-01-31", 1, "2028-02-29"),
            ("2027-03-01", 1, "2027-03-31"),
            ("2027-03-31", 1, "2027-04-30"),
            ("2027-01-31", 2, "2027-03-30"),
            ("2028-02-29", 12, "2029-02-28"),
        ] {
            let actual =
                calculate_end_date(PlanType::CalendarMonth, month_count, parse_date(start_date));
            assert_eq!(actual, parse_date(expected), "{start_date} + {month_count}");
        }
    }

    #[test]
    fn days_plan_counts_the_start_date() {
        let end_date = calculate_end_date(PlanType::Days, 30, parse_date("2027-01-01"));
        assert_eq!(end_date, parse_date("2027-01-30"));
    }

    #[test]
    fn sessions_plan_ends_365_days_after_the_start() {
        let end_date = calculate_end_date(PlanType::Sessions, 10, parse_date("2027-01-10"));
        assert_eq!(end_date, parse_date("2028-01-10"));
    }
}
