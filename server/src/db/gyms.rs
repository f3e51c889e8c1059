use jiff::Timestamp;

use super::prelude::*;
use super::schema::{gyms, receipt_counters};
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
