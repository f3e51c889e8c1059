//! When a member can be reminded, and of what.

use std::ops::Range;

use jiff::civil::Date;

use super::macros::define_text_enum;
use super::member_summary::{MemberStatus, MemberSummary};
use super::notifications::NotificationContent;

pub const DUE_REMINDER_INTERVAL_DAYS: i32 = 7;
/// The local hours in which the scheduler sends reminders.
pub const REMINDER_HOURS: Range<i8> = 9..20;

define_text_enum!(ReminderKind { Due, Renewal });

impl ReminderKind {
    /// Returns `None` when the member has nothing of this kind to be reminded of.
    pub fn build_content(
        self,
        summary: &MemberSummary,
        today: Date,
    ) -> Option<NotificationContent<'static>> {
        match self {
            Self::Due => {
                let balance = summary.balance;
                balance
                    .is_positive()
                    .then_some(NotificationContent::Due { balance })
            }
            Self::Renewal => summary
                .end_date
                .filter(|end_date| *end_date >= today && summary.status != MemberStatus::Frozen)
                .map(|end_date| NotificationContent::Renewal { end_date }),
        }
    }
}
