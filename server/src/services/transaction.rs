//! The one way to run a transaction.
//!
//! Take locks in this order: members by id, slots by id, the receipt counter.
//!
//! `futures_util::join!` sends the first statement of each argument in one round trip, and
//! PostgreSQL runs them in the order written, so a read that is joined after a lock runs under that
//! lock. Check the results in the same order: after one failure, every later statement fails too.

use std::ops::Deref;
use std::sync::{Mutex, PoisonError};

use diesel_async::{AnsiTransactionManager, AsyncPgConnection, TransactionManager};
use jiff::Timestamp;

use super::state::AppState;
use crate::db;
use crate::db::connection::PooledConnection;
use crate::domain::access::AccessScope;
use crate::domain::audit::{AuditAction, AuditDetails};
use crate::domain::ids::GymId;
use crate::domain::live_events::{Change, LiveEvent};
use crate::error::AppResult;
use crate::gateways::push::PushMessage;

const MAX_ATTEMPTS: u32 = 5;

/// An open transaction. It dereferences to the connection that `db` functions take.
pub struct Transaction {
    connection: PooledConnection,
    events: Mutex<Vec<LiveEvent>>,
    pushes: Mutex<Vec<PushMessage>>,
    /// The clock's time when the transaction began.
    pub now: Timestamp,
}

impl Deref for Transaction {
    type Target = AsyncPgConnection;

    fn deref(&self) -> &AsyncPgConnection {
        &self.connection
    }
}

impl Transaction {
    /// Queues a live event, which is sent only if the transaction commits.
    pub fn publish(&self, gym_id: GymId, change: Change) {
        let mut events = self.events.lock().unwrap_or_else(PoisonError::into_inner);
        events.push(LiveEvent { gym_id, change });
    }

    /// Queues a push, which is sent only if the transaction commits.
    pub fn queue_push(&self, message: PushMessage) {
        let mut pushes = self.pushes.lock().unwrap_or_else(PoisonError::into_inner);
        pushes.push(message);
    }

    pub async fn record_audit(
        &self,
        scope: &AccessScope,
        action: AuditAction,
        details: AuditDetails<'_>,
    ) -> AppResult<()> {
        db::audit::insert_audit_entry(self, scope, action, &details, self.now).await
    }
}

impl AppState {
    /// Commits if `work` returns `Ok` and rolls back otherwise. `work` runs again after a
    /// deadlock, so it must have no effect outside the database.
    pub async fn run_transaction<T>(
        &self,
        work: impl AsyncFn(&Transaction) -> AppResult<T>,
    ) -> AppResult<T> {
        let mut attempt = 1;
        loop {
            match self.run_transaction_once(&work).await {
                Err(error) if error.is_deadlock() && attempt < MAX_ATTEMPTS => {
                    tracing::warn!(attempt, "retrying a transaction after a deadlock");
                    attempt += 1;
                }
                result => return result,
            }
        }
    }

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

    async fn run_transaction_once<T>(
        &self,
        work: &impl AsyncFn(&Transaction) -> AppResult<T>,
    ) -> AppResult<T> {
        let mut connection = self.get_connection().await?;
        // If this future is dropped from here on, the pool discards the connection, which rolls back.
        AnsiTransactionManager::begin_transaction(&mut *connection).await?;
        let transaction = Transaction {
            connection,
            events: Mutex::default(),
            pushes: Mutex::default(),
            now: self.clock.now(),
        };
        let result = work(&transaction).await;

        let Transaction {
            mut connection,
            events,
            pushes,
            ..
        } = transaction;
        if result.is_err() {
            AnsiTransactionManager::rollback_transaction(&mut *connection).await?;
            return result;
        }
        AnsiTransactionManager::commit_transaction(&mut *connection).await?;
        for event in events.into_inner().unwrap_or_else(PoisonError::into_inner) {
            // `send` fails only when nothing subscribes, as in a one-off command.
            self.committed_events.send(event).ok();
        }
        for message in pushes.into_inner().unwrap_or_else(PoisonError::into_inner) {
            // The notification is already stored and its e-mail is queued.
            if let Err(error) = self.push_gateway.send(&message) {
                tracing::warn!(user_id = %message.user_id, %error, "cannot send a push");
            }
        }
        result
    }
}
