//! Reads that take several queries and must agree with each other.

use diesel_async::AsyncPgConnection;

use super::state::AppState;
use crate::db;
use crate::error::AppResult;

impl AppState {
    /// Runs `read` on one snapshot of the database.
    pub async fn read_snapshot<T>(
        &self,
        read: impl AsyncFn(&AsyncPgConnection) -> AppResult<T>,
    ) -> AppResult<T> {
        self.run_transaction(async |transaction| {
            db::reports::figures::begin_snapshot(transaction).await?;
            read(transaction).await
        })
        .await
    }
}
