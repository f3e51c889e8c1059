use diesel::dsl::exists;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{attendance, gyms, payments, receipt_counters};
use crate::domain::gyms::Gym;
use crate::domain::ids::GymId;

#[derive(Debug, Queryable, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct GymSettings {
    pub gym: Gym,
    pub next_receipt_number: i64,
    /// Whether a payment or an attendance has fixed the country, currency and time zone.
    pub is_locale_fixed: bool,
}

pub async fn find_gym_settings(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<GymSettings> {
    let has_payment = exists(payments::table.filter(payments::gym_id.eq(gym_id)));
    let has_attendance = exists(attendance::table.filter(attendance::gym_id.eq(gym_id)));
    Ok(gyms::table
        .inner_join(receipt_counters::table)
        .filter(gyms::id.eq(gym_id))
        .select((
            gyms::all_columns,
            receipt_counters::next_number,
            has_payment.or(has_attendance),
        ))
        .get_result(&mut connection)
        .await?)
}

pub async fn update_gym(mut connection: &AsyncPgConnection, gym: &Gym) -> AppResult<()> {
    diesel::update(gyms::table.find(gym.id))
        .set((
            gyms::name.eq(&gym.name),
            gyms::currency.eq(&gym.currency),
            gyms::timezone.eq(&gym.timezone),
            gyms::country_code.eq(&gym.country_code),
            gyms::address.eq(&gym.address),
            gyms::tax_id.eq(&gym.tax_id),
            gyms::tax_rate.eq(gym.tax_rate),
            gyms::receipt_prefix.eq(&gym.receipt_prefix),
            gyms::reminder_lead_days.eq(gym.reminder_lead_days),
            gyms::cancel_cutoff_hours.eq(gym.cancel_cutoff_hours),
            gyms::auto_check_out_hours.eq(gym.auto_check_out_hours),
        ))
        .execute(&mut connection)
        .await?;
    Ok(())
}
