//! The demo gym, made through the real services with a clock set to the past.

mod cash_reconciliations;
mod classes;
mod corrections;
mod devices;
mod gym;
mod history;
mod people;
mod reminders;
mod staff;

use diesel_async::SimpleAsyncConnection;
use frontrack_server::db::reports::figures::merge_changes;
use frontrack_server::services::member_summary::refresh_expired_summaries;
use frontrack_server::services::state::AppState;
use frontrack_server::services::users::create_owner;

use crate::accounts::find_demo_account;

pub async fn seed_demo_data(state: &AppState) -> anyhow::Result<()> {
    // With no subscriber, every push would be logged as failed.
    let _events = state.committed_events.subscribe();
    let mut demo = gym::create_demo_gym(state).await?;
    staff::set_gym_address(&mut demo).await?;
    history::simulate_history(&demo).await?;
    reminders::create_demo_family(&demo).await?;
    staff::seed_staff_history(&demo).await?;
    refresh_expired_summaries(state, demo.gym()).await?;
    corrections::seed_corrections(&demo).await?;
    devices::seed_devices(&demo).await?;
    classes::seed_classes(&demo).await?;
    reminders::send_demo_reminders(&demo).await?;
    cash_reconciliations::seed_cash_reconciliations(&demo).await?;

    let mut connection = state.get_connection().await?;
    merge_changes(&connection, demo.gym().id).await?;
    let new_owner = find_demo_account("newOwner")?;
    create_owner(&connection, &new_owner.email, state.clock.now()).await?;
    Ok(connection.batch_execute("ANALYZE").await?)
}
