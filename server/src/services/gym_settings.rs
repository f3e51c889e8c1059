//! Changing a gym's settings.

use serde::{Deserialize, Deserializer};
use utoipa::ToSchema;

use super::slot_generation::reapply_batches;
use super::state::AppState;
use super::transaction::Transaction;
use crate::db;
use crate::db::gym_settings::GymSettings;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditChange};
use crate::domain::contact::CountryCode;
use crate::domain::gym_settings::{
    AutoCheckOutHours, CancelCutoffHours, LOCALE_SETTINGS, ReceiptNumber, ReceiptPrefix,
    ReminderLeadDays, SettingChange, list_setting_changes,
};
use crate::domain::gyms::{Currency, Gym, GymTimeZone};
use crate::domain::ids::GymId;
use crate::domain::live_events::Change;
use crate::domain::money::TaxRate;
use crate::domain::text::{Name, Note, ShortText};
use crate::error::{AppError, AppResult, ErrorCode};

/// An absent field stays as it is. `null` clears `address`, `taxId` or `taxRate`.
#[derive(Debug, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GymSettingsRequest {
    pub name: Option<Name>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<Note>)]
    pub address: Option<Option<Note>>,
    pub country_code: Option<CountryCode>,
    pub currency: Option<Currency>,
    pub timezone: Option<GymTimeZone>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<ShortText>)]
    pub tax_id: Option<Option<ShortText>>,
    #[serde(default, deserialize_with = "deserialize_present")]
    #[schema(value_type = Option<TaxRate>)]
    pub tax_rate: Option<Option<TaxRate>>,
    pub receipt_prefix: Option<ReceiptPrefix>,
    /// Can only be raised.
    pub next_receipt_number: Option<ReceiptNumber>,
    pub reminder_lead_days: Option<ReminderLeadDays>,
    pub cancel_cutoff_hours: Option<CancelCutoffHours>,
    pub auto_check_out_hours: Option<AutoCheckOutHours>,
}

/// Tells `null`, which becomes `Some(None)`, from an absent field.
fn deserialize_present<'de, T: Deserialize<'de>, D: Deserializer<'de>>(
    deserializer: D,
) -> Result<Option<T>, D::Error> {
    T::deserialize(deserializer).map(Some)
}

impl GymSettingsRequest {
    fn apply_to(&self, gym: Gym) -> Gym {
        Gym {
            name: self.name.as_ref().map_or(gym.name, Name::to_string),
            address: replace_optional_text(gym.address, &self.address),
            country_code: self.country_code.clone().unwrap_or(gym.country_code),
            currency: self.currency.clone().unwrap_or(gym.currency),
            timezone: self.timezone.clone().unwrap_or(gym.timezone),
            tax_id: replace_optional_text(gym.tax_id, &self.tax_id),
            tax_rate: self.tax_rate.unwrap_or(gym.tax_rate),
            receipt_prefix: self
                .receipt_prefix
                .as_ref()
                .map_or(gym.receipt_prefix, ReceiptPrefix::to_string),
            reminder_lead_days: self
                .reminder_lead_days
                .map_or(gym.reminder_lead_days, ReminderLeadDays::get),
            cancel_cutoff_hours: self
                .cancel_cutoff_hours
                .map_or(gym.cancel_cutoff_hours, CancelCutoffHours::get),
            auto_check_out_hours: self
                .auto_check_out_hours
                .map_or(gym.auto_check_out_hours, AutoCheckOutHours::get),
            ..gym
        }
    }
}

fn replace_optional_text(
    current: Option<String>,
    requested: &Option<Option<impl ToString>>,
) -> Option<String> {
    match requested {
        Some(text) => text.as_ref().map(ToString::to_string),
        None => current,
    }
}

pub async fn update_gym_settings(
    state: &AppState,
    scope: &AccessScope,
    request: &GymSettingsRequest,
) -> AppResult<GymSettings> {
    state
        .run_transaction(async |transaction| {
            let old_gym = db::gyms::lock_gym(transaction, scope.gym.id).await?;
            let gym = request.apply_to(old_gym.clone());
            let mut changes = list_setting_changes(&old_gym, &gym);
            db::gym_settings::update_gym(transaction, &gym).await?;
            if gym.timezone != old_gym.timezone {
                apply_time_zone(transaction, &gym).await?;
            }
            if let Some(number) = request.next_receipt_number {
                changes.extend(raise_receipt_number(transaction, gym.id, number).await?);
            }

            let settings = db::gym_settings::find_gym_settings(transaction, gym.id).await?;
            for change in &changes {
                if settings.is_locale_fixed && LOCALE_SETTINGS.contains(&change.name) {
                    let message = format!("{} is fixed by a payment or an attendance", change.name);
                    return Err(AppError::refused(ErrorCode::LocaleFixed, message));
                }
                let audit_change = AuditChange {
                    action: AuditAction::SettingChanged,
                    subject: change.name,
                    old_value: change.old_value.as_deref(),
                    new_value: change.new_value.as_deref(),
                };
                db::audit::insert_change(transaction, scope, &audit_change, transaction.now)
                    .await?;
            }
            transaction.publish(gym.id, Change::Gym);
            Ok(settings)
        })
        .await
}

/// Brings what was derived in the old time zone in line with that of `gym`.
async fn apply_time_zone(transaction: &Transaction, gym: &Gym) -> AppResult<()> {
    let today = gym.to_local_date(transaction.now);
    db::members::expire_member_summaries(transaction, gym.id, today).await?;
    reapply_batches(transaction, gym).await
}

async fn raise_receipt_number(
    transaction: &Transaction,
    gym_id: GymId,
    number: ReceiptNumber,
) -> AppResult<Option<SettingChange>> {
    const FIELD: &str = "nextReceiptNumber";
    let old_number = db::receipts::lock_receipt_counter(transaction, gym_id).await?;
    let new_number = i64::from(number.get());
    if new_number < old_number {
        let message = format!("must be at least {old_number}, got {new_number}");
        return Err(AppError::invalid_field(FIELD, message));
    }
    db::receipts::update_receipt_counter(transaction, gym_id, new_number).await?;
    Ok((new_number > old_number).then(|| SettingChange {
        name: FIELD,
        old_value: Some(old_number.to_string()),
        new_value: Some(new_number.to_string()),
    }))
}
