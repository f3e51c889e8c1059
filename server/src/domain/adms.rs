//! The text formats of ADMS, the push protocol of ZKTeco and eSSL terminals.

use jiff::civil::DateTime;
use jiff::tz::Offset;

use super::punches::DevicePunch;

const TIME_FORMAT: &str = "%Y-%m-%d %H:%M:%S";
const MAX_STORED_LINE_LENGTH: usize = 200;

/// The reply to `GET /iclock/cdata`.
pub fn format_handshake(serial_number: &str, offset: Offset) -> String {
    let time_zone = format_time_zone(offset);
    format!(
        "GET OPTION FROM: {serial_number}\n\
         ATTLOGStamp=None\n\
         OPERLOGStamp=9999\n\
         ATTPHOTOStamp=None\n\
         ErrorDelay=30\n\
         Delay=10\n\
         TransTimes=00:00;14:05\n\
         TransInterval=1\n\
         TransFlag=TransData AttLog\tOpLog\n\
         TimeZone={time_zone}\n\
         Realtime=1\n\
         Encrypt=None\n"
    )
}

/// A terminal reads -12 to 12 as hours, and any other number as minutes.
fn format_time_zone(offset: Offset) -> i32 {
    let minutes = offset.seconds() / 60;
    if minutes % 60 == 0 && minutes.abs() <= 12 * 60 {
        minutes / 60
    } else {
        minutes
    }
}

pub fn split_lines(body: &str) -> impl Iterator<Item = &str> {
    body.lines().filter(|line| !line.trim().is_empty())
}

/// Reads the first two fields of an ATTLOG line. The status field is unreliable.
pub fn parse_punch_line(line: &str, offset: Offset) -> Option<DevicePunch> {
    let mut fields = line.split('\t');
    let biometric_id = fields.next()?.parse().ok()?;
    let device_time = DateTime::strptime(TIME_FORMAT, fields.next()?.trim()).ok()?;
    DevicePunch::new(biometric_id, device_time, offset).ok()
}

/// Shortens an unreadable line and replaces what PostgreSQL or a screen cannot take.
pub fn sanitize_line(line: &str) -> String {
    let characters = line.chars().take(MAX_STORED_LINE_LENGTH);
    characters
        .map(|character| match character {
            '\t' => ' ',
            _ if character.is_control() => char::REPLACEMENT_CHARACTER,
            _ => character,
        })
        .collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    fn format_minutes(minutes: i32) -> i32 {
        format_time_zone(Offset::from_seconds(minutes * 60).unwrap())
    }

    #[test]
    fn whole_hours_up_to_12_are_sent_as_hours() {
        assert_eq!([-720, -300, 0, 720].map(format_minutes), [-12, -5, 0, 12]);
    }

    #[test]
    fn other_offsets_are_sent_as_minutes() {
        assert_eq!([-210, 330, 780].map(format_minutes), [-210, 330, 780]);
    }

    #[test]
    fn line_with_an_invalid_id_or_time_is_unreadable() {
        for line in [
            "18",
            "18\t2027-03",
            "\t2027-03-01 06:00:00",
            "1\0\t2027-03-01 06:00:00",
            "18\t0000-00-00 00:00:00",
            "18\t9999-12-31 23:59:59",
        ] {
            assert!(parse_punch_line(line, Offset::UTC).is_none(), "{line:?}");
        }
    }
}
