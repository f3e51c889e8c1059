use std::sync::{Mutex, PoisonError};

use frontrack_server::gateways::clock::Clock;
use jiff::{SignedDuration, Timestamp};

/// A clock that moves only when it is told to.
pub struct ManualClock(Mutex<Timestamp>);

impl ManualClock {
    pub fn new(time: Timestamp) -> Self {
        Self(Mutex::new(time))
    }

    pub fn set(&self, time: Timestamp) {
        *self.0.lock().unwrap_or_else(PoisonError::into_inner) = time;
    }

    pub fn advance(&self, duration: SignedDuration) {
        self.set(self.now() + duration);
    }
}

impl Clock for ManualClock {
    fn now(&self) -> Timestamp {
        *self.0.lock().unwrap_or_else(PoisonError::into_inner)
    }
}
