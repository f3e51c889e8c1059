//! Dates and instants as clients send them, and date arithmetic.

use std::ops::RangeInclusive;

use jiff::civil::Date;
use jiff::{SignedDuration, Timestamp, ToSpan};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use crate::error::{AppError, AppResult};

const INPUT_YEARS: RangeInclusive<i16> = 1900..=2199;
const MAX_CLIENT_TIME_AGE_DAYS: i64 = 30;

/// A calendar date between the years 1900 and 2199.
#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(try_from = "Date")]
#[schema(value_type = String, format = Date)]
pub struct InputDate(Date);

impl InputDate {
    pub fn get(self) -> Date {
        self.0
    }
}

impl TryFrom<Date> for InputDate {
    type Error = String;

    fn try_from(date: Date) -> Result<Self, String> {
        if INPUT_YEARS.contains(&date.year()) {
            Ok(Self(date))
        } else {
            Err(format!("year must be in {INPUT_YEARS:?}, got {date}"))
        }
    }
}

pub fn add_days(date: Date, day_count: i32) -> Date {
    date.saturating_add(day_count.days())
}

/// Returns `end - start` in days: 0 for the same date, negative when `end` is earlier.
pub fn count_days_between(start: Date, end: Date) -> i32 {
    (end - start).get_days()
}

/// PostgreSQL stores microseconds; truncating first keeps a stored instant equal to its source.
pub fn truncate_to_microseconds(time: Timestamp) -> Timestamp {
    time - SignedDuration::from_nanos(i64::from(time.subsec_nanosecond() % 1000))
}

/// Returns when an action took place. A `client_time` that is absent or in the future means `now`.
pub fn resolve_client_time(
    field: &str,
    client_time: Option<Timestamp>,
    now: Timestamp,
) -> AppResult<Timestamp> {
    let time = client_time.map_or(now, |time| time.min(now));
    if now.duration_since(time) > SignedDuration::from_hours(MAX_CLIENT_TIME_AGE_DAYS * 24) {
        let message = format!("must be at most {MAX_CLIENT_TIME_AGE_DAYS} days old, got {time}");
        return Err(AppError::invalid_field(field, message));
    }
    Ok(truncate_to_microseconds(time))
}
