//! The limits of a gym's settings, and the differences between two versions of them.

use super::gyms::Gym;
use super::macros::{define_integer, define_parsed_text};
use super::money::Money;

define_integer!(ReminderLeadDays, 1..=30);
define_integer!(CancelCutoffHours, 0..=168);
define_integer!(AutoCheckOutHours, 1..=24);
define_integer!(ReceiptNumber, 1..=999_999_999);

define_parsed_text!(
    /// Letters and digits, stored in upper case.
    ReceiptPrefix,
    10,
    |text: &str| match text.chars().all(|character| character.is_ascii_alphanumeric()) {
        true => Ok(text.to_uppercase()),
        false => Err(format!("must have only ASCII letters and digits, got {text}")),
    }
);

/// Stored dates and printed amounts depend on these, so a payment or an attendance fixes them.
pub const LOCALE_SETTINGS: [&str; 3] = ["countryCode", "currency", "timezone"];

pub struct SettingChange {
    /// The setting's field name in the API.
    pub name: &'static str,
    pub old_value: Option<String>,
    pub new_value: Option<String>,
}

pub fn list_setting_changes(old_gym: &Gym, new_gym: &Gym) -> Vec<SettingChange> {
    std::iter::zip(format_settings(old_gym), format_settings(new_gym))
        .filter(|(old_setting, new_setting)| old_setting != new_setting)
        .map(|((name, old_value), (_, new_value))| SettingChange {
            name,
            old_value,
            new_value,
        })
        .collect()
}

fn format_settings(gym: &Gym) -> [(&'static str, Option<String>); 11] {
    [
        ("name", Some(gym.name.clone())),
        ("address", gym.address.clone()),
        ("countryCode", Some(gym.country_code.to_string())),
        ("currency", Some(gym.currency.to_string())),
        ("timezone", Some(gym.timezone.clone().into())),
        ("taxId", gym.tax_id.clone()),
        (
            "taxRate",
            gym.tax_rate.map(|rate| Money::from(rate).to_string()),
        ),
        ("receiptPrefix", Some(gym.receipt_prefix.clone())),
        ("reminderLeadDays", Some(gym.reminder_lead_days.to_string())),
        (
            "cancelCutoffHours",
            Some(gym.cancel_cutoff_hours.to_string()),
        ),
        (
            "autoCheckOutHours",
            Some(gym.auto_check_out_hours.to_string()),
        ),
    ]
}
