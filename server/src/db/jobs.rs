//! What keeps scheduled work from running twice: a lock per gym and each daily job's last date.

use diesel::sql_types::BigInt;
use jiff::civil::Date;

use super::derive_lock_key;
use super::prelude::*;
use super::schema::job_runs;
use crate::domain::ids::GymId;

#[diesel::declare_sql_function]
extern "SQL" {
    fn pg_try_advisory_lock(key: BigInt) -> Bool;
    fn pg_advisory_unlock(key: BigInt) -> Bool;
}

/// Returns `false` when another connection holds the lock. The lock lasts until `unlock_gym_jobs`
/// or until `connection` closes.
pub async fn try_lock_gym_jobs(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
) -> AppResult<bool> {
    Ok(
        diesel::select(pg_try_advisory_lock(derive_lock_key(gym_id.0)))
            .get_result(&mut connection)
            .await?,
    )
}

/// Waits until the lock is free, then takes it.
pub async fn lock_gym_jobs(mut connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<()> {
    diesel::sql_query("SELECT pg_advisory_lock($1)")
        .bind::<BigInt, _>(derive_lock_key(gym_id.0))
        .execute(&mut connection)
        .await?;
    Ok(())
}

pub async fn unlock_gym_jobs(mut connection: &AsyncPgConnection, gym_id: GymId) -> AppResult<()> {
    diesel::select(pg_advisory_unlock(derive_lock_key(gym_id.0)))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Lists the names of the daily jobs that have finished on `local_date`.
pub async fn list_finished_jobs(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    local_date: Date,
) -> AppResult<Vec<String>> {
    Ok(job_runs::table
        .filter(job_runs::gym_id.eq(gym_id))
        .filter(job_runs::local_date.eq(local_date))
        .select(job_runs::job_name)
        .load(&mut connection)
        .await?)
}

pub async fn record_finished_job(
    mut connection: &AsyncPgConnection,
    gym_id: GymId,
    job_name: &str,
    local_date: Date,
) -> AppResult<()> {
    diesel::insert_into(job_runs::table)
        .values((
            job_runs::gym_id.eq(gym_id),
            job_runs::job_name.eq(job_name),
            job_runs::local_date.eq(local_date),
        ))
        .on_conflict((job_runs::gym_id, job_runs::job_name))
        .do_update()
        .set(job_runs::local_date.eq(local_date))
        .execute(&mut connection)
        .await?;
    Ok(())
}
