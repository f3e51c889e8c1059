use diesel::dsl::exists;
use jiff::Timestamp;
use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::prelude::*;
use super::schema::{attendance, gyms, members, payments, receipt_counters};
use crate::domain::contact::CountryCode;
use crate::domain::gyms::{Currency, Gym, GymTimeZone};
use crate::domain::ids::GymId;

#[derive(Insertable)]
#[diesel(table_name = gyms)]
pub struct NewGym<'a> {
    pub id: GymId,
    pub name: &'a str,
    pub currency: &'a Currency,
    pub timezone: &'a GymTimeZone,
    pub country_code: &'a CountryCode,
    pub receipt_prefix: String,
    pub created_at: Timestamp,
}

/// Inserts the gym and its receipt counter.
pub async fn insert_gym(mut connection: &AsyncPgConnection, gym: &NewGym<'_>) -> AppResult<Gym> {
    let inserted = diesel::insert_into(gyms::table)
        .values(gym)
        .get_result(&mut connection)
        .await?;
    diesel::insert_into(receipt_counters::table)
        .values((
            receipt_counters::gym_id.eq(gym.id),
            receipt_counters::next_number.eq(1),
        ))
        .execute(&mut connection)
        .await?;
    Ok(inserted)
}

pub async fn find_gym(mut connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<Gym> {
    Ok(gyms::table.find(gym_id).get_result(&mut connection).await?)
}

pub async fn list_gym_ids(mut connection: &AsyncPgConnection) -> AppResult<Vec<GymId>> {
    Ok(gyms::table
        .select(gyms::id)
        .order(gyms::id)
        .load(&mut connection)
        .await?)
}

/// Serializes changes to the gym's settings and users. It does not block foreign key checks.
pub async fn lock_gym(mut connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<Gym> {
    Ok(gyms::table
        .find(gym_id)
        .for_no_key_update()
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

/// Makes the status job recompute the summary of every member who has a membership.
pub async fn expire_member_summaries(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    today: Date,
) -> AppResult<()> {
    diesel::update(members::table)
        .filter(members::gym_id.eq(gym_id))
        .filter(members::end_date.is_not_null())
        .set(members::summary_expires_on.eq(today))
        .execute(&mut connection)
        .await?;
    Ok(())
}
