use std::sync::atomic::{AtomicBool, Ordering};
use std::sync::{Arc, Mutex, PoisonError};

use anyhow::ensure;
use frontrack_server::gateways::push::{PushGateway, PushMessage};
use frontrack_server::services::state::AppState;

/// Records each push in memory, then passes it on, so that connected apps still get it.
pub struct MemoryPushGateway {
    next: Arc<dyn PushGateway>,
    sent: Mutex<Vec<PushMessage>>,
    is_failing: AtomicBool,
}

impl MemoryPushGateway {
    /// Puts a recording gateway in front of the gateway of `state`.
    pub fn install(state: &mut AppState) -> Arc<Self> {
        let gateway = Arc::new(Self {
            next: state.push_gateway.clone(),
            sent: Mutex::default(),
            is_failing: AtomicBool::default(),
        });
        state.push_gateway = gateway.clone();
        gateway
    }

    /// Returns the pushes sent so far, oldest first.
    pub fn list_pushes(&self) -> Vec<PushMessage> {
        let sent = self.sent.lock().unwrap_or_else(PoisonError::into_inner);
        sent.clone()
    }

    pub fn set_failing(&self, is_failing: bool) {
        self.is_failing.store(is_failing, Ordering::Relaxed);
    }
}

impl PushGateway for MemoryPushGateway {
    fn send(&self, message: &PushMessage) -> anyhow::Result<()> {
        let is_failing = self.is_failing.load(Ordering::Relaxed);
        ensure!(!is_failing, "simulated push failure");
        let mut sent = self.sent.lock().unwrap_or_else(PoisonError::into_inner);
        sent.push(message.clone());
        self.next.send(message)
    }
}
