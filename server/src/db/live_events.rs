//! The LISTEN/NOTIFY channel that carries live events between instances.

use diesel::sql_types::Text;
use diesel_async::SimpleAsyncConnection;
use futures_util::StreamExt;

use super::prelude::*;

const CHANNEL: &str = "live_events";

define_sql_function! {
    /// The SQL result is `void`; it is never read.
    fn pg_notify(channel: Text, payload: Text) -> Text;
}

/// `payload` must be shorter than 8,000 bytes.
pub async fn send_payload(mut connection: &AsyncPgConnection, payload: &str) -> AppResult<()> {
    diesel::select(pg_notify(CHANNEL, payload))
        .execute(&mut connection)
        .await?;
    Ok(())
}

/// Repeating it on a connection that already listens changes nothing.
pub async fn start_listening(connection: &mut AsyncPgConnection) -> AppResult<()> {
    let statement = format!("LISTEN {CHANNEL}");
    Ok(connection.batch_execute(&statement).await?)
}

/// Waits for the next payload. Cancelling the future loses none.
pub async fn receive_payload(connection: &mut AsyncPgConnection) -> AppResult<String> {
    let mut notifications = std::pin::pin!(connection.notifications_stream());
    match notifications.next().await {
        Some(notification) => Ok(notification?.payload),
        None => Err(AppError::DatabaseUnavailable(
            "the LISTEN connection was closed".to_owned(),
        )),
    }
}
