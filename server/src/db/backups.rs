//! The record of successful backups, and the queries around a restore.

use diesel::dsl::{count_star, max, sql};
use diesel::sql_types::{BigInt, Bool};
use jiff::Timestamp;

use super::prelude::*;
use super::schema::{backups, payments};
use crate::domain::ids::GymId;

/// Returns `false` when another connection holds the lock, which lasts until `connection` closes.
pub async fn try_lock_backups(mut connection: &AsyncPgConnection) -> AppResult<bool> {
    let lock = sql::<Bool>("pg_try_advisory_lock(hashtext('frontrack backups'))");
    Ok(diesel::select(lock).get_result(&mut connection).await?)
}

pub async fn insert_backup(
    mut connection: &AsyncPgConnection,
    created_at: Timestamp,
) -> AppResult<()> {
    diesel::insert_into(backups::table)
        .values(backups::created_at.eq(created_at))
        .on_conflict_do_nothing()
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn find_last_success(mut connection: &AsyncPgConnection) -> AppResult<Option<Timestamp>> {
    Ok(backups::table
        .select(max(backups::created_at))
        .get_result(&mut connection)
        .await?)
}

/// Counts the tables outside PostgreSQL's own schemas.
pub async fn count_tables(mut connection: &AsyncPgConnection) -> AppResult<i64> {
    let count = sql::<BigInt>(
        "(SELECT count(*) FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema'))",
    );
    Ok(diesel::select(count).get_result(&mut connection).await?)
}

/// Returns the highest number of payments that the gym has taken on one day.
pub async fn count_busiest_day(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<i64> {
    let count = payments::table
        .filter(payments::gym_id.eq(gym_id))
        .group_by(payments::local_date)
        .select(count_star())
        .order(count_star().desc())
        .first(&mut connection)
        .await
        .optional()?;
    Ok(count.unwrap_or(0))
}

/// A dump holds no planner statistics.
pub async fn analyze_database(mut connection: &AsyncPgConnection) -> AppResult<()> {
    diesel::sql_query("ANALYZE")
        .execute(&mut connection)
        .await?;
    Ok(())
}
