//! Raw punches, and the attendance that they amount to.

mod replay;

pub use replay::{AttendanceDiff, MemberPunch, StoredAttendance, replay_punches};

use jiff::civil::DateTime;
use jiff::tz::Offset;
use jiff::{SignedDuration, Timestamp};

use super::macros::define_text_enum;
use super::members::BiometricId;
use super::time::InputDate;

const MAX_CLOCK_LEAD: SignedDuration = SignedDuration::from_mins(10);
/// A punch before this year comes from a clock that was reset, not from a device's history.
const MIN_PLAUSIBLE_YEAR: i16 = 2010;

define_text_enum!(
    /// Only `matched` punches count towards attendance.
    PunchStatus {
        Matched,
        Undone,
        Unmatched,
        Ignored,
        BeforeRegistration,
        InFuture
    }
);

define_text_enum!(
    /// What a punch did. `no_active_plan` is a check-in that staff must resolve, and `not_inside`
    /// is an exit with no check-in before it.
    PunchOutcome {
        CheckedIn,
        CheckedOut,
        NoActivePlan,
        Duplicate,
        NotInside,
        Unmatched,
        BeforeRegistration,
        InFuture
    }
);

/// A punch as a device reports it.
#[derive(Debug, Clone)]
pub struct DevicePunch {
    pub biometric_id: BiometricId,
    pub device_time: DateTime,
    pub time: Timestamp,
}

impl DevicePunch {
    pub fn new(
        biometric_id: BiometricId,
        device_time: DateTime,
        offset: Offset,
    ) -> Result<Self, String> {
        InputDate::try_from(device_time.date())?;
        let time = offset.to_timestamp(device_time);
        Ok(Self {
            biometric_id,
            device_time,
            time: time.map_err(|error| error.to_string())?,
        })
    }

    /// Returns the status of a punch whose time cannot be trusted. Devices report whole seconds.
    pub fn find_time_flag(&self, registered_at: Timestamp, now: Timestamp) -> Option<PunchStatus> {
        if self.time.as_second() < registered_at.as_second() {
            Some(PunchStatus::BeforeRegistration)
        } else if self.time > now + MAX_CLOCK_LEAD {
            Some(PunchStatus::InFuture)
        } else {
            None
        }
    }
}

pub fn indicates_wrong_clock(status: PunchStatus, device_time: DateTime) -> bool {
    status == PunchStatus::InFuture || device_time.year() < MIN_PLAUSIBLE_YEAR
}
