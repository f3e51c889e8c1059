//! What a notification says and how it reaches its recipient.

use diesel::Queryable;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::gyms::Gym;
use super::ids::SlotId;
use super::macros::define_text_enum;
use super::money::Money;
use super::reminders::ReminderKind;
use super::time::count_days_between;

define_text_enum!(NotificationKind {
    Due,
    Renewal,
    ClassCancelled,
    ClassChanged,
    ClassAssigned,
    WaitlistPromoted,
    BookingReleased,
    BranchClosed,
    CheckInFlagged
});

impl NotificationKind {
    pub fn get_reminder_kind(self) -> Option<ReminderKind> {
        match self {
            Self::Due => Some(ReminderKind::Due),
            Self::Renewal => Some(ReminderKind::Renewal),
            _ => None,
        }
    }
}

define_text_enum!(
    /// How a notification reached its recipient. `none` means that nothing has.
    DeliveryChannel {
        Pending,
        App,
        Email,
        None
    }
);

#[derive(Debug, Clone, Copy, PartialEq, Eq, Queryable, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct NotificationPreferences {
    pub due_emails: bool,
    pub renewal_emails: bool,
    pub class_emails: bool,
    /// Whether the app schedules local notifications before a plan ends.
    pub expiry_alerts: bool,
    /// Whether the app schedules local notifications before a booked class.
    pub class_alerts: bool,
}

impl Default for NotificationPreferences {
    fn default() -> Self {
        Self {
            due_emails: true,
            renewal_emails: true,
            class_emails: true,
            expiry_alerts: true,
            class_alerts: true,
        }
    }
}

impl NotificationPreferences {
    pub fn allows_email(self, kind: NotificationKind) -> bool {
        use NotificationKind::*;
        match kind {
            Due => self.due_emails,
            Renewal => self.renewal_emails,
            ClassCancelled | ClassChanged | ClassAssigned | WaitlistPromoted | BookingReleased
            | BranchClosed => self.class_emails,
            CheckInFlagged => false,
        }
    }
}

#[derive(Debug, Clone, Copy)]
pub struct SlotDetails<'a> {
    pub id: SlotId,
    /// The name of the slot's batch.
    pub name: &'a str,
    pub starts_at: Timestamp,
}

/// The facts of a notification. The text never names the member: readers join the current name.
#[derive(Debug, Clone, Copy)]
pub enum NotificationContent<'a> {
    Due {
        balance: Money,
    },
    Renewal {
        end_date: Date,
    },
    ClassCancelled {
        slot: SlotDetails<'a>,
        reason: Option<&'a str>,
    },
    /// `slot` has the new values.
    ClassChanged {
        slot: SlotDetails<'a>,
        trainer_name: &'a str,
        room: Option<&'a str>,
    },
    /// For the trainer who now runs `slot`.
    ClassAssigned {
        slot: SlotDetails<'a>,
    },
    WaitlistPromoted {
        slot: SlotDetails<'a>,
    },
    /// For a waiting member: a seat is free after the cut-off, and open to anyone.
    SeatOpened {
        slot: SlotDetails<'a>,
    },
    /// The member's plan no longer covers `slot`.
    BookingReleased {
        slot: SlotDetails<'a>,
    },
    BranchClosed {
        branch_name: &'a str,
        start_date: Date,
        end_date: Date,
        reason: Option<&'a str>,
    },
    /// The branch is open on days that a closure had closed.
    BranchReopened {
        branch_name: &'a str,
        start_date: Date,
        end_date: Date,
    },
    /// For the desk: a device admitted a member who has no active plan.
    CheckInFlagged {
        branch_name: &'a str,
    },
}

#[derive(Debug, Clone, PartialEq, Eq)]
pub struct NotificationText {
    pub kind: NotificationKind,
    pub title: String,
    pub body: String,
}

impl NotificationContent<'_> {
    pub fn get_slot(&self) -> Option<SlotDetails<'_>> {
        match *self {
            Self::ClassCancelled { slot, .. }
            | Self::ClassChanged { slot, .. }
            | Self::ClassAssigned { slot }
            | Self::WaitlistPromoted { slot }
            | Self::SeatOpened { slot }
            | Self::BookingReleased { slot } => Some(slot),
            _ => None,
        }
    }

    pub fn build_text(&self, gym: &Gym, today: Date) -> NotificationText {
        let format_start = |slot: SlotDetails<'_>| {
            let start = gym.time_zone().to_datetime(slot.starts_at);
            start.strftime("%a %-d %b at %-H:%M").to_string()
        };
        let (kind, title, body) = match *self {
            Self::Due { balance } => (
                NotificationKind::Due,
                format!("{} is due", format_money(balance, gym.currency.as_str())),
                "You can pay at the front desk on your next visit.".to_owned(),
            ),
            Self::Renewal { end_date } => (
                NotificationKind::Renewal,
                format!("Your plan ends {}", describe_days_left(today, end_date)),
                format!(
                    "The last day is {}. Renew at the front desk to train without a break.",
                    format_date(end_date)
                ),
            ),
            Self::ClassCancelled { slot, reason } => (
                NotificationKind::ClassCancelled,
                format!("{} is cancelled", slot.name),
                append_reason(
                    format!("The class on {} will not take place.", format_start(slot)),
                    reason,
                ),
            ),
            Self::ClassChanged {
                slot,
                trainer_name,
                room,
            } => (
                NotificationKind::ClassChanged,
                format!("{} has changed", slot.name),
                format!(
                    "It is now on {} with {trainer_name}{}. You keep your spot.",
                    format_start(slot),
                    room.map(|room| format!(" in {room}")).unwrap_or_default()
                ),
            ),
            Self::ClassAssigned { slot } => (
                NotificationKind::ClassAssigned,
                format!("You are teaching {}", slot.name),
                format!("The class on {} is now yours.", format_start(slot)),
            ),
            Self::WaitlistPromoted { slot } => (
                NotificationKind::WaitlistPromoted,
                format!("You have a spot in {}", slot.name),
                format!(
                    "A spot opened up, and you are booked for {}. Cancel in the app if you can't come.",
                    format_start(slot)
                ),
            ),
            Self::SeatOpened { slot } => (
                NotificationKind::ClassChanged,
                format!("A spot opened up in {}", slot.name),
                format!(
                    "The class is on {}. The spot goes to whoever books it first.",
                    format_start(slot)
                ),
            ),
            Self::BookingReleased { slot } => (
                NotificationKind::BookingReleased,
                format!("Your {} booking was cancelled", slot.name),
                format!(
                    "Your plan no longer covers the class on {}.",
                    format_start(slot)
                ),
            ),
            Self::BranchClosed {
                branch_name,
                start_date,
                end_date,
                reason,
            } => (
                NotificationKind::BranchClosed,
                format!(
                    "{branch_name} is closed {}",
                    describe_date_range(start_date, end_date)
                ),
                append_reason(
                    "Your classes during the closure are cancelled.".to_owned(),
                    reason,
                ),
            ),
            Self::BranchReopened {
                branch_name,
                start_date,
                end_date,
            } => (
                NotificationKind::BranchClosed,
                format!(
                    "{branch_name} is open {} after all",
                    describe_date_range(start_date, end_date)
                ),
                "Classes are back on the schedule. Book again to get your spot.".to_owned(),
            ),
            Self::CheckInFlagged { branch_name } => (
                NotificationKind::CheckInFlagged,
                "Came in with no active plan".to_owned(),
                format!("Let in at {branch_name}. Renew the plan, allow the visit or remove it."),
            ),
        };
        NotificationText { kind, title, body }
    }
}

fn format_date(date: Date) -> String {
    date.strftime("%a %-d %b").to_string()
}

fn describe_days_left(today: Date, end_date: Date) -> String {
    match count_days_between(today, end_date) {
        0 => "today".to_owned(),
        1 => "tomorrow".to_owned(),
        day_count => format!("in {day_count} days"),
    }
}

fn describe_date_range(start_date: Date, end_date: Date) -> String {
    if start_date == end_date {
        return format!("on {}", format_date(start_date));
    }
    let (start, end) = (format_date(start_date), format_date(end_date));
    format!("from {start} to {end}")
}

fn append_reason(body: String, reason: Option<&str>) -> String {
    match reason {
        Some(reason) => format!("{body} Reason: {reason}"),
        None => body,
    }
}

/// Formats a positive `amount` with its currency symbol and digit groups: ₹12,34,567.00.
fn format_money(amount: Money, currency_code: &str) -> String {
    let upper_group_size = if currency_code == "INR" { 2 } else { 3 };
    let mut text = amount.to_string();
    let mut group_end = text.len().saturating_sub("000.00".len());
    while group_end > 0 {
        text.insert(group_end, ',');
        group_end = group_end.saturating_sub(upper_group_size);
    }
    let symbol = iso_currency::Currency::from_code(currency_code)
        .map(|currency| currency.symbol().to_string())
        .filter(|symbol| {
            symbol.chars().all(|character| !character.is_alphabetic()) && symbol != "¤"
        });
    match symbol {
        Some(symbol) => format!("{symbol}{text}"),
        None => format!("{currency_code} {text}"),
    }
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::parse_money;

    #[test]
    fn money_is_grouped_in_thousands() {
        assert_eq!(format_money(parse_money("1234567"), "USD"), "$1,234,567.00");
        assert_eq!(format_money(parse_money("999.5"), "USD"), "$999.50");
    }

    #[test]
    fn rupees_use_indian_digit_groups() {
        assert_eq!(format_money(parse_money("1234567"), "INR"), "₹12,34,567.00");
    }

    #[test]
    fn currency_with_no_sign_uses_its_code() {
        assert_eq!(format_money(parse_money("1500"), "AED"), "AED 1,500.00");
    }
}
