use anyhow::Context;
use serde::Serialize;
use tokio::sync::broadcast;

use crate::domain::ids::{GymId, UserId};
use crate::domain::live_events::{Change, LiveEvent};

#[derive(Debug, Clone, Serialize)]
#[serde(rename_all = "camelCase")]
pub struct PushMessage {
    pub gym_id: GymId,
    pub user_id: UserId,
    pub title: String,
    pub body: String,
}

pub trait PushGateway: Send + Sync {
    /// Hands `message` over without blocking. Only an app's acknowledgement proves its arrival.
    fn send(&self, message: &PushMessage) -> anyhow::Result<()>;
}

/// Signals the user's open WebSockets. Live events carry ids only, so the app fetches the text.
pub struct WebSocketPushGateway {
    events: broadcast::Sender<LiveEvent>,
}

impl WebSocketPushGateway {
    pub fn new(events: broadcast::Sender<LiveEvent>) -> Self {
        Self { events }
    }
}

impl PushGateway for WebSocketPushGateway {
    fn send(&self, message: &PushMessage) -> anyhow::Result<()> {
        let event = LiveEvent {
            gym_id: message.gym_id,
            change: Change::Notifications {
                user_id: message.user_id,
            },
        };
        self.events
            .send(event)
            .context("this process relays no live events")?;
        Ok(())
    }
}
