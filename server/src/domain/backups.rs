//! When a backup is due, how it is named and kept, and what a restore skips.

use jiff::civil::DateTime;
use jiff::tz::TimeZone;
use jiff::{SignedDuration, Timestamp};

use super::macros::define_integer;

const FILE_NAME_FORMAT: &str = "frontrack-%Y%m%dT%H%M%SZ.dump.age";
const OVERDUE_AGE: SignedDuration = SignedDuration::from_hours(48);
const SECONDS_PER_HOUR: i64 = 3600;
const SECONDS_PER_DAY: i64 = 24 * SECONDS_PER_HOUR;
const BASE_RECEIPT_SKIP: i64 = 10_000;
const MIN_RECEIPTS_PER_MINUTE: i64 = 20;
/// The skip allows for the busiest day's receipts being issued in this many minutes, continuously.
const BUSIEST_DAY_MINUTES: i64 = 20;

define_integer!(UtcHour, 0..=23);
define_integer!(RetentionDays, 1..=3650);

pub fn format_file_name(created_at: Timestamp) -> String {
    created_at.strftime(FILE_NAME_FORMAT).to_string()
}

/// Returns `None` for a file that is not a backup.
pub fn parse_file_name(file_name: &str) -> Option<Timestamp> {
    let time = DateTime::strptime(FILE_NAME_FORMAT, file_name).ok()?;
    TimeZone::UTC.to_timestamp(time).ok()
}

/// A backup is due when none has succeeded since the clock last passed `hour`.
pub fn is_backup_due(last_success: Option<Timestamp>, hour: UtcHour, now: Timestamp) -> bool {
    let get_day_index = |time: Timestamp| {
        (time.as_second() - i64::from(hour.get()) * SECONDS_PER_HOUR).div_euclid(SECONDS_PER_DAY)
    };
    last_success.is_none_or(|time| get_day_index(time) < get_day_index(now))
}

/// `unprotected_since` is the last success or, with none, when the data began.
pub fn is_backup_overdue(unprotected_since: Timestamp, now: Timestamp) -> bool {
    now.duration_since(unprotected_since) > OVERDUE_AGE
}

pub fn is_backup_expired(created_at: Timestamp, retention: RetentionDays, now: Timestamp) -> bool {
    now.duration_since(created_at).as_secs() > i64::from(retention.get()) * SECONDS_PER_DAY
}

/// Returns how many receipt numbers to skip after restoring a backup of `backup_age`. It grows with
/// the age, so a second restore of one backup also passes the numbers issued after the first.
pub fn calculate_receipt_skip(busiest_day_count: i64, backup_age: SignedDuration) -> i64 {
    let receipts_per_minute = MIN_RECEIPTS_PER_MINUTE.max(busiest_day_count / BUSIEST_DAY_MINUTES);
    BASE_RECEIPT_SKIP + receipts_per_minute * backup_age.as_mins().max(0)
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_time(text: &str) -> Timestamp {
        text.parse().unwrap()
    }

    #[test]
    fn file_name_holds_the_creation_time() {
        let created_at = parse_time("2027-01-10T02:00:07Z");
        let file_name = format_file_name(created_at);
        assert_eq!(file_name, "frontrack-20270110T020007Z.dump.age");
        assert_eq!(parse_file_name(&file_name), Some(created_at));
    }

    #[test]
    fn backup_is_due_once_the_hour_has_passed() {
        let (last_success, hour) = (Some(parse_time("2027-01-09T02:00:30Z")), UtcHour(2));
        assert!(!is_backup_due(
            last_success,
            hour,
            parse_time("2027-01-10T01:59:00Z")
        ));
        assert!(is_backup_due(
            last_success,
            hour,
            parse_time("2027-01-10T02:00:00Z")
        ));
    }

    #[test]
    fn receipt_skip_scales_with_the_busiest_day() {
        let one_day = SignedDuration::from_hours(24);
        assert_eq!(calculate_receipt_skip(30, one_day), 38_800);
        assert_eq!(calculate_receipt_skip(2000, one_day), 154_000);
    }
}
