//! This instance's subscribers, indexed by audience, so that an event costs only its recipients.

use std::collections::{BTreeSet, HashMap, HashSet};
use std::pin::Pin;
use std::sync::{Arc, Mutex, MutexGuard, PoisonError};
use std::task::{Context, Poll};

use futures_util::Stream;
use tokio::sync::{Notify, mpsc};
use uuid::Uuid;

use crate::domain::ids::GymId;
use crate::domain::live_events::{Audience, LiveEvent, LiveTopic};

/// A subscriber with this many unread batches is disconnected.
const SUBSCRIBER_QUEUE_CAPACITY: usize = 256;

type SubscriberId = Uuid;
type AudienceKey = (GymId, Audience);

pub struct LiveHub {
    /// Identifies this instance's own notifications when PostgreSQL returns them.
    pub(super) instance_id: Uuid,
    registry: Mutex<Registry>,
    opened: Notify,
}

#[derive(Default)]
struct Registry {
    /// False while events of other instances cannot be received.
    is_open: bool,
    subscribers: HashMap<SubscriberId, Subscriber>,
    ids_by_audience: HashMap<AudienceKey, HashSet<SubscriberId>>,
}

struct Subscriber {
    keys: Vec<AudienceKey>,
    sender: mpsc::Sender<BTreeSet<LiveTopic>>,
}

/// The topics that changed, one set per batch of events. The stream ends when the subscriber's
/// access changed or an event may have been missed; the client must then subscribe and refetch.
pub struct Subscription {
    id: SubscriberId,
    hub: Arc<LiveHub>,
    receiver: mpsc::Receiver<BTreeSet<LiveTopic>>,
}

impl Default for LiveHub {
    fn default() -> Self {
        Self {
            instance_id: Uuid::new_v4(),
            registry: Mutex::default(),
            opened: Notify::new(),
        }
    }
}

impl LiveHub {
    /// Waits until the hub is open, so that no subscription begins inside a gap.
    pub(super) async fn subscribe(
        self: &Arc<Self>,
        gym_id: GymId,
        audiences: &HashSet<Audience>,
    ) -> Subscription {
        let id = Uuid::new_v4();
        let (sender, receiver) = mpsc::channel(SUBSCRIBER_QUEUE_CAPACITY);
        let keys = audiences.iter().map(|audience| (gym_id, *audience));
        let keys = keys.collect();
        loop {
            let opened = self.opened.notified();
            {
                let mut registry = self.lock_registry();
                if registry.is_open {
                    registry.insert_subscriber(id, Subscriber { keys, sender });
                    let hub = self.clone();
                    return Subscription { id, hub, receiver };
                }
            }
            opened.await;
        }
    }

    pub(super) fn deliver_events(&self, events: &[LiveEvent]) {
        let mut registry = self.lock_registry();
        let mut topics_by_id: HashMap<SubscriberId, BTreeSet<LiveTopic>> = HashMap::new();
        for event in events {
            for id in registry.list_recipients(event) {
                if let Some(topic) = event.change.topic() {
                    topics_by_id.entry(id).or_default().insert(topic);
                } else {
                    registry.remove_subscriber(id);
                }
            }
        }
        for (id, topics) in topics_by_id {
            let subscriber = registry.subscribers.get(&id);
            if subscriber.is_some_and(|subscriber| subscriber.sender.try_send(topics).is_err()) {
                registry.remove_subscriber(id);
            }
        }
    }

    /// Ends every subscription. A missed event may have been a `Change::Access`, so telling the
    /// clients to refetch would not be enough.
    pub(super) fn disconnect_subscribers(&self) {
        let mut registry = self.lock_registry();
        registry.subscribers.clear();
        registry.ids_by_audience.clear();
    }

    pub(super) fn open(&self) {
        self.lock_registry().is_open = true;
        self.opened.notify_waiters();
    }

    /// Ends every subscription, and makes new ones wait until `open`.
    pub fn close(&self) {
        *self.lock_registry() = Registry::default();
    }

    pub fn count_subscribers(&self) -> usize {
        self.lock_registry().subscribers.len()
    }

    fn lock_registry(&self) -> MutexGuard<'_, Registry> {
        self.registry.lock().unwrap_or_else(PoisonError::into_inner)
    }
}

impl Registry {
    fn insert_subscriber(&mut self, id: SubscriberId, subscriber: Subscriber) {
        for key in &subscriber.keys {
            self.ids_by_audience.entry(*key).or_default().insert(id);
        }
        self.subscribers.insert(id, subscriber);
    }

    fn remove_subscriber(&mut self, id: SubscriberId) {
        let Some(subscriber) = self.subscribers.remove(&id) else {
            return;
        };
        for key in &subscriber.keys {
            if let Some(ids) = self.ids_by_audience.get_mut(key) {
                ids.remove(&id);
                if ids.is_empty() {
                    self.ids_by_audience.remove(key);
                }
            }
        }
    }

    fn list_recipients(&self, event: &LiveEvent) -> Vec<SubscriberId> {
        let audiences = event.change.list_audiences().into_iter();
        audiences
            .filter_map(|audience| self.ids_by_audience.get(&(event.gym_id, audience)))
            .flatten()
            .copied()
            .collect()
    }
}

impl Stream for Subscription {
    type Item = BTreeSet<LiveTopic>;

    fn poll_next(mut self: Pin<&mut Self>, context: &mut Context<'_>) -> Poll<Option<Self::Item>> {
        self.receiver.poll_recv(context)
    }
}

impl Drop for Subscription {
    fn drop(&mut self) {
        self.hub.lock_registry().remove_subscriber(self.id);
    }
}
