use jiff::Timestamp;

use crate::domain::time::truncate_to_microseconds;

/// The only source of the current time; SQL never calls `now()`.
pub trait Clock: Send + Sync {
    fn now(&self) -> Timestamp;
}

pub struct SystemClock;

impl Clock for SystemClock {
    fn now(&self) -> Timestamp {
        truncate_to_microseconds(Timestamp::now())
    }
}
