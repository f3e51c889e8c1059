//! The request counts of this instance, shared by its workers.

use std::hash::{BuildHasher, RandomState};
use std::net::IpAddr;

use actix_extensible_rate_limit::backend::memory::InMemoryBackend;

/// Clients share this many counters, which bounds the memory. The backend's own garbage collector
/// cannot: it stops when the first clone of the backend is dropped.
const COUNTER_COUNT: u64 = 1 << 18;

#[derive(Clone)]
pub struct RateCounters {
    pub backend: InMemoryBackend,
    /// Random, so that a client cannot choose whose counter it shares.
    hasher: RandomState,
}

impl Default for RateCounters {
    fn default() -> Self {
        Self {
            backend: InMemoryBackend::builder().with_gc_interval(None).build(),
            hasher: RandomState::new(),
        }
    }
}

impl RateCounters {
    /// An IPv6 client is its /64 network, within which it can choose any address.
    pub fn build_key(&self, group: &str, address: IpAddr) -> String {
        let hash = match address {
            IpAddr::V4(address) => self.hasher.hash_one(address),
            IpAddr::V6(address) => self.hasher.hash_one(address.to_bits() >> 64),
        };
        format!("{group} {}", hash % COUNTER_COUNT)
    }
}
