use std::sync::Arc;

use tokio::sync::Notify;
use tokio_cron_scheduler::{Job as CronJob, JobScheduler};

use super::{Trigger, list_jobs, run_jobs};
use crate::services::state::AppState;

/// Every minute, in UTC. Local dates and hours are worked out per gym on each tick.
const TICK_SCHEDULE: &str = "0 * * * * *";

/// Runs the due jobs at once, which catches up after downtime, and then on every tick. Returns
/// only if the scheduler cannot start; drop the future to stop it.
pub async fn run_scheduler(state: &AppState) -> anyhow::Result<()> {
    // The cron job only signals. Runs therefore never overlap, and their futures need not be `Send`.
    let tick = Arc::new(Notify::new());
    let tick_sender = tick.clone();
    let scheduler = JobScheduler::new().await?;
    let cron_job = CronJob::new(TICK_SCHEDULE, move |_, _| tick_sender.notify_one())?;
    scheduler.add(cron_job).await?;
    scheduler.start().await?;

    let jobs = list_jobs();
    loop {
        if let Err(error) = run_jobs(state, &jobs, Trigger::Scheduler).await {
            tracing::error!(%error, "a scheduler tick failed; the next one retries");
        }
        tick.notified().await;
    }
}
