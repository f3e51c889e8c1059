//! Scheduled work. Every job is idempotent and acts on one gym at a time.

mod job;
mod runner;
mod scheduler;

pub use job::{Job, JobContext, Trigger};
pub use runner::{run_jobs, run_jobs_for_gyms};
pub use scheduler::run_scheduler;

use crate::domain::reminders::REMINDER_HOURS;
use crate::error::AppResult;
use crate::{db, services};

/// Lists the jobs in the order in which they run for each gym.
pub fn list_jobs() -> Vec<Job> {
    vec![
        Job::daily("extend_for_closures", extend_for_closures),
        Job::on_every_tick("refresh_member_statuses", refresh_member_statuses),
        Job::on_every_tick("send_reminders", send_reminders),
        Job::daily("top_up_slots", top_up_slots),
        Job::on_every_tick("settle_past_slots", settle_past_slots),
        Job::on_every_tick("merge_report_changes", merge_report_changes),
        Job::daily("purge_expired_sessions", purge_expired_sessions),
    ]
}

async fn extend_for_closures(context: &JobContext) -> AppResult<()> {
    services::closures::extension::extend_for_running_closures(&context.state, &context.gym).await
}

/// Finds work on the first tick after local midnight. Running on every tick also covers a change
/// that began before midnight and committed after that tick.
async fn refresh_member_statuses(context: &JobContext) -> AppResult<()> {
    services::member_summary::refresh_expired_summaries(&context.state, &context.gym).await?;
    Ok(())
}

async fn send_reminders(context: &JobContext) -> AppResult<()> {
    let (state, gym) = (&context.state, &context.gym);
    let local_hour = gym.time_zone().to_datetime(state.clock.now()).hour();
    if context.trigger == Trigger::Scheduler && !REMINDER_HOURS.contains(&local_hour) {
        return Ok(());
    }
    services::reminders::send_scheduled_reminders(state, gym, context.today).await
}

async fn top_up_slots(context: &JobContext) -> AppResult<()> {
    services::slot_generation::top_up_slots(&context.state, &context.gym).await
}

async fn settle_past_slots(context: &JobContext) -> AppResult<()> {
    services::slots::settle_past_slots(&context.state, &context.gym).await
}

async fn merge_report_changes(context: &JobContext) -> AppResult<()> {
    let connection = context.state.get_connection().await?;
    db::reports::figures::merge_changes(&connection, context.gym.id).await
}

async fn purge_expired_sessions(context: &JobContext) -> AppResult<()> {
    let connection = context.state.get_connection().await?;
    let now = context.state.clock.now();
    db::sessions::delete_expired_sessions(&connection, context.gym.id, now).await
}
