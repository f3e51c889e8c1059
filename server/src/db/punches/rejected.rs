//! What a device sent that created no attendance: unreadable lines and punches with a wrong time.

use diesel::dsl::sql;
use diesel::sql_types::{self, Bool, Text, Timestamptz};
use jiff::Timestamp;
use jiff::civil::DateTime;
use serde::Serialize;
use utoipa::ToSchema;

use crate::db::prelude::*;
use crate::db::schema::{punches, unreadable_punches};
use crate::domain::adms::sanitize_line;
use crate::domain::devices::DeviceRecord;
use crate::domain::members::BiometricId;
use crate::domain::pagination::{Page, PageRequest};
use crate::domain::punches::PunchStatus;

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = punches)]
#[serde(rename_all = "camelCase")]
pub struct FlaggedPunch {
    pub biometric_id: String,
    #[serde(skip)]
    pub device_time: DateTime,
    pub punched_at: Timestamp,
    /// `before_registration` or `in_future`.
    pub status: PunchStatus,
    pub received_at: Timestamp,
}

#[derive(Debug, Queryable, Selectable, Serialize, ToSchema)]
#[diesel(table_name = unreadable_punches)]
#[serde(rename_all = "camelCase")]
pub struct UnreadablePunch {
    pub line: String,
    pub received_at: Timestamp,
}

pub async fn insert_unreadable_lines(
    mut connection: &AsyncPgConnection,
    device: &DeviceRecord,
    lines: &[String],
    now: Timestamp,
) -> AppResult<()> {
    if lines.is_empty() {
        return Ok(());
    }
    let rows: Vec<_> = lines
        .iter()
        .map(|line| {
            (
                unreadable_punches::gym_id.eq(device.gym_id),
                unreadable_punches::device_id.eq(device.id),
                unreadable_punches::line.eq(line),
                unreadable_punches::received_at.eq(now),
            )
        })
        .collect();
    diesel::insert_into(unreadable_punches::table)
        .values(rows)
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Lists the most recently received first.
pub async fn list_flagged_punches(
    mut connection: &AsyncPgConnection,
    device: &DeviceRecord,
    page: &PageRequest,
) -> AppResult<Page<FlaggedPunch>> {
    use punches::{biometric_id, device_time, received_at};
    let mut query = punches::table
        .filter(punches::gym_id.eq(device.gym_id))
        .filter(punches::device_id.eq(device.id))
        // A literal, because a partial index does not match a bind parameter.
        .filter(sql::<Bool>(
            "status IN ('before_registration', 'in_future')",
        ))
        .select(FlaggedPunch::as_select())
        .into_boxed();
    if let Some(key) = page.decode_cursor::<(Timestamp, DateTime, BiometricId)>()? {
        query = query.filter(
            sql::<Bool>("(received_at, device_time, biometric_id) < (")
                .bind::<Timestamptz, _>(key.0)
                .sql(", ")
                .bind::<sql_types::Timestamp, _>(key.1)
                .sql(", ")
                .bind::<Text, _>(key.2)
                .sql(")"),
        );
    }
    let rows = query
        .order((received_at.desc(), device_time.desc(), biometric_id.desc()))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| {
        (row.received_at, row.device_time, row.biometric_id.clone())
    })
}

/// Lists the most recently received first.
pub async fn list_unreadable_punches(
    mut connection: &AsyncPgConnection,
    device: &DeviceRecord,
    page: &PageRequest,
) -> AppResult<Page<UnreadablePunch>> {
    use unreadable_punches::{line, received_at};
    let mut query = unreadable_punches::table
        .filter(unreadable_punches::gym_id.eq(device.gym_id))
        .filter(unreadable_punches::device_id.eq(device.id))
        .select(UnreadablePunch::as_select())
        .into_boxed();
    if let Some((time, last_line)) = page.decode_cursor::<(Timestamp, String)>()? {
        query = query
            .filter(received_at.le(time))
            .filter(received_at.lt(time).or(line.lt(sanitize_line(&last_line))));
    }
    let rows = query
        .order((received_at.desc(), line.desc()))
        .limit(page.fetch_limit())
        .load(&mut connection)
        .await?;
    page.build_page(rows, |row| (row.received_at, row.line.clone()))
}
