//! Carries committed events to this instance's hub and, by LISTEN/NOTIFY, to every other one.

use std::collections::HashSet;
use std::convert::Infallible;
use std::time::Duration;

use anyhow::Context;
use serde::{Deserialize, Serialize};
use tokio::sync::broadcast;
use tokio::sync::broadcast::error::RecvError;
use tokio::time::{sleep, timeout};
use uuid::Uuid;

use crate::db;
use crate::db::connection::PooledConnection;
use crate::domain::live_events::LiveEvent;
use crate::error::AppResult;
use crate::services::state::AppState;

/// The pause after each batch. NOTIFY takes a cluster-wide lock, so a busy instance sends few.
const BATCH_INTERVAL: Duration = Duration::from_millis(50);
const RETRY_INTERVAL: Duration = Duration::from_secs(1);
/// A LISTEN connection that is silent for this long is probed, since a cut may not close it.
const PROBE_INTERVAL: Duration = Duration::from_secs(15);
const STATEMENT_TIMEOUT: Duration = Duration::from_secs(10);
/// Keeps a payload under PostgreSQL's limit of 8,000 bytes.
const MAX_EVENTS_PER_PAYLOAD: usize = 32;

#[derive(Serialize, Deserialize)]
struct Payload {
    instance_id: Uuid,
    /// `None` when the sender has lost events.
    events: Option<Vec<LiveEvent>>,
}

/// Runs until it is dropped.
pub async fn run_event_relay(state: &AppState) -> Infallible {
    let mut publisher = Publisher::new(state);
    tokio::select! {
        never = publisher.run() => never,
        never = run_listener(state) => never,
    }
}

/// Runs the `work` of a one-off command, and sends its events to the instances that are serving.
pub async fn publish_events_during<T>(state: &AppState, work: impl Future<Output = T>) -> T {
    let mut publisher = Publisher::new(state);
    let output = tokio::select! {
        output = work => output,
        never = publisher.run() => match never {},
    };
    publisher.publish_batch().await;
    output
}

struct Publisher<'a> {
    state: &'a AppState,
    receiver: broadcast::Receiver<LiveEvent>,
    pending_events: HashSet<LiveEvent>,
    /// The other instances have missed events and have not yet been told.
    has_unreported_gap: bool,
}

impl<'a> Publisher<'a> {
    fn new(state: &'a AppState) -> Self {
        Self {
            state,
            receiver: state.committed_events.subscribe(),
            pending_events: HashSet::new(),
            has_unreported_gap: false,
        }
    }

    async fn run(&mut self) -> Infallible {
        loop {
            if self.has_unreported_gap {
                sleep(RETRY_INTERVAL).await;
            } else {
                self.receive_event().await;
            }
            self.publish_batch().await;
            sleep(BATCH_INTERVAL).await;
        }
    }

    async fn receive_event(&mut self) {
        match self.receiver.recv().await {
            Ok(event) => {
                self.pending_events.insert(event);
            }
            Err(RecvError::Lagged(event_count)) => {
                tracing::warn!(event_count, "live events overflowed their queue");
                self.state.live_hub.disconnect_subscribers();
                self.has_unreported_gap = true;
            }
            Err(RecvError::Closed) => unreachable!("self.state holds the sender"),
        }
    }

    async fn publish_batch(&mut self) {
        while !self.receiver.is_empty() {
            self.receive_event().await;
        }
        let events: Vec<_> = self.pending_events.iter().copied().collect();
        self.state.live_hub.deliver_events(&events);
        let result = self.notify_instances(&events).await;
        if let Err(error) = &result {
            tracing::warn!(%error, "cannot send live events to other instances");
        }
        self.has_unreported_gap = result.is_err();
        self.pending_events.clear();
    }

    async fn notify_instances(&self, events: &[LiveEvent]) -> AppResult<()> {
        let chunks = if self.has_unreported_gap {
            vec![None]
        } else {
            let chunks = events.chunks(MAX_EVENTS_PER_PAYLOAD);
            chunks.map(|chunk| Some(chunk.to_vec())).collect()
        };
        let connection = self.state.get_connection().await?;
        for events in chunks {
            let payload = Payload {
                instance_id: self.state.live_hub.instance_id,
                events,
            };
            let json = serde_json::to_string(&payload).context("cannot serialize live events")?;
            let sending = db::live_events::send_payload(&connection, &json);
            let result = timeout(STATEMENT_TIMEOUT, sending).await;
            result.context("NOTIFY timed out")??;
        }
        Ok(())
    }
}

async fn run_listener(state: &AppState) -> Infallible {
    loop {
        let Err(error) = listen_until_failure(state).await;
        tracing::warn!(%error, "cannot receive live events of other instances");
        state.live_hub.close();
        sleep(RETRY_INTERVAL).await;
    }
}

async fn listen_until_failure(state: &AppState) -> AppResult<Infallible> {
    // Detached from the pool, which opens another connection in its place.
    let mut connection = PooledConnection::take(state.get_connection().await?);
    loop {
        // LISTEN is idempotent, so it is also the probe.
        let listening = db::live_events::start_listening(&mut connection);
        let result = timeout(STATEMENT_TIMEOUT, listening).await;
        result.context("LISTEN timed out")??;
        state.live_hub.open();
        while let Ok(json) = timeout(
            PROBE_INTERVAL,
            db::live_events::receive_payload(&mut connection),
        )
        .await
        {
            deliver_payload(state, &json?)?;
        }
    }
}

fn deliver_payload(state: &AppState, json: &str) -> AppResult<()> {
    let hub = &state.live_hub;
    let payload: Payload = serde_json::from_str(json).context("NOTIFY payload is invalid")?;
    if payload.instance_id == hub.instance_id {
        return Ok(());
    }
    match payload.events {
        Some(events) => hub.deliver_events(&events),
        None => hub.disconnect_subscribers(),
    }
    Ok(())
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::ids::{BranchId, GymId, MemberId};
    use crate::domain::live_events::Change;

    #[test]
    fn full_payload_fits_the_notify_limit() {
        let event = LiveEvent {
            gym_id: GymId::generate(),
            change: Change::Attendance {
                branch_id: BranchId::generate(),
                member_id: MemberId::generate(),
            },
        };
        let payload = Payload {
            instance_id: Uuid::new_v4(),
            events: Some(vec![event; MAX_EVENTS_PER_PAYLOAD]),
        };
        assert!(serde_json::to_string(&payload).unwrap().len() < 8000);
    }
}
