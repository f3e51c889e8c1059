use std::sync::Arc;
use std::time::Duration;

use secrecy::SecretString;
use tokio::sync::broadcast;

use super::backups::BackupSettings;
use super::live::LiveHub;
use super::rate_counters::RateCounters;
use super::tokens::TokenKeys;
use crate::db::connection::{Pool, PooledConnection};
use crate::domain::live_events::LiveEvent;
use crate::domain::passkeys::RelyingParty;
use crate::domain::trusted_proxies::TrustedProxies;
use crate::error::{AppError, AppResult};
use crate::gateways::clock::Clock;
use crate::gateways::mailer::Mailer;
use crate::gateways::push::{PushGateway, WebSocketPushGateway};

/// Shorter than the app's request timeout, so that the app gets a 503 it can retry.
const POOL_TIMEOUT: Duration = Duration::from_secs(8);
const COMMITTED_EVENT_CAPACITY: usize = 4096;

/// What every use case depends on. Cheap to clone.
#[derive(Clone)]
pub struct AppState {
    pub pool: Pool,
    pub token_keys: Arc<TokenKeys>,
    pub clock: Arc<dyn Clock>,
    pub mailer: Arc<dyn Mailer>,
    pub push_gateway: Arc<dyn PushGateway>,
    /// The events of the transactions that this instance has committed.
    pub committed_events: broadcast::Sender<LiveEvent>,
    pub live_hub: Arc<LiveHub>,
    pub trusted_proxies: TrustedProxies,
    /// `None` turns passkeys off.
    pub relying_party: Option<Arc<RelyingParty>>,
    pub rate_counters: RateCounters,
    pub backup_settings: Option<Arc<BackupSettings>>,
}

impl AppState {
    pub fn new(
        pool: Pool,
        jwt_secret: &SecretString,
        clock: Arc<dyn Clock>,
        mailer: Arc<dyn Mailer>,
    ) -> anyhow::Result<Self> {
        let committed_events = broadcast::Sender::new(COMMITTED_EVENT_CAPACITY);
        Ok(Self {
            pool,
            token_keys: Arc::new(TokenKeys::new(jwt_secret)?),
            clock,
            mailer,
            push_gateway: Arc::new(WebSocketPushGateway::new(committed_events.clone())),
            committed_events,
            live_hub: Arc::default(),
            trusted_proxies: TrustedProxies::default(),
            relying_party: None,
            rate_counters: RateCounters::default(),
            backup_settings: None,
        })
    }

    /// Never call this while holding another connection: a full pool would deadlock.
    pub async fn get_connection(&self) -> AppResult<PooledConnection> {
        match tokio::time::timeout(POOL_TIMEOUT, self.pool.get()).await {
            Ok(Ok(connection)) => Ok(connection),
            Ok(Err(error)) => Err(AppError::DatabaseUnavailable(error.to_string())),
            Err(_) => Err(AppError::DatabaseUnavailable(format!(
                "no connection was free within {POOL_TIMEOUT:?}"
            ))),
        }
    }
}
