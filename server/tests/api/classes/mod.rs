//! The clock starts on Sunday at 10:00, and the default slot is on Monday from 18:00 to 19:00.
//! Its cancel cut-off is 16:00.

mod batch_changes;
mod batches;
mod booking_cancellations;
mod booking_sessions;
mod bookings;
mod clashes;
mod closures;
mod held_sessions;
mod races;
mod release;
mod reopenings;
mod rosters;
mod slots;
mod trainers;
mod waitlist;
