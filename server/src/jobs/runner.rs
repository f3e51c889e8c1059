//! One pass over every gym's due jobs.

use anyhow::ensure;
use diesel_async::AsyncPgConnection;

use super::{Job, JobContext, Trigger};
use crate::db;
use crate::db::connection::PooledConnection;
use crate::domain::ids::GymId;
use crate::error::AppResult;
use crate::services::state::AppState;

/// Runs the due `jobs` of every gym.
pub async fn run_jobs(state: &AppState, jobs: &[Job], trigger: Trigger) -> anyhow::Result<()> {
    let gym_ids = db::gyms::list_gym_ids(&*state.get_connection().await?).await?;
    run_jobs_for_gyms(state, &gym_ids, jobs, trigger).await
}

/// Runs the due `jobs` of each of `gym_ids`. A failure is logged, the remaining jobs and gyms still
/// run, and the result is an error.
///
/// While another instance runs a gym's jobs, the scheduler skips that gym and the command waits.
pub async fn run_jobs_for_gyms(
    state: &AppState,
    gym_ids: &[GymId],
    jobs: &[Job],
    trigger: Trigger,
) -> anyhow::Result<()> {
    // Detached from the pool: it takes no slot from the jobs, and dropping it releases its lock.
    let connection = PooledConnection::take(state.get_connection().await?);
    let mut failure_count = 0;
    for &gym_id in gym_ids {
        if trigger == Trigger::Command {
            db::jobs::lock_gym_jobs(&connection, gym_id).await?;
        } else if !db::jobs::try_lock_gym_jobs(&connection, gym_id).await? {
            continue;
        }
        match run_gym_jobs(state, &connection, gym_id, jobs, trigger).await {
            Ok(gym_failure_count) => failure_count += gym_failure_count,
            Err(error) => {
                tracing::error!(%gym_id, %error, "cannot run the gym's jobs");
                failure_count += 1;
            }
        }
        db::jobs::unlock_gym_jobs(&connection, gym_id).await?;
    }
    ensure!(failure_count == 0, "job failures: {failure_count}");
    Ok(())
}

/// Returns the number of jobs that failed.
async fn run_gym_jobs(
    state: &AppState,
    connection: &AsyncPgConnection,
    gym_id: GymId,
    jobs: &[Job],
    trigger: Trigger,
) -> AppResult<usize> {
    let gym = db::gyms::find_gym(connection, gym_id).await?;
    let today = gym.to_local_date(state.clock.now());
    let finished_names = db::jobs::list_finished_jobs(connection, gym_id, today).await?;
    let context = JobContext {
        state: state.clone(),
        gym,
        today,
        trigger,
    };

    let mut failure_count = 0;
    for job in jobs {
        if job.is_daily && finished_names.iter().any(|name| name == job.name) {
            continue;
        }
        if let Err(error) = job.run(&context).await {
            tracing::error!(%gym_id, job = job.name, %error, "job failed");
            failure_count += 1;
        } else if job.is_daily {
            db::jobs::record_finished_job(connection, gym_id, job.name, today).await?;
        }
    }
    Ok(failure_count)
}
