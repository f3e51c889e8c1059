//! Assembles the production server from its configuration.

use std::io;
use std::net::TcpListener;
use std::sync::Arc;

use actix_web::HttpServer;
use actix_web::dev::Server;
use anyhow::Context;

use crate::config::Config;
use crate::db::connection::build_pool;
use crate::gateways::clock::SystemClock;
use crate::gateways::mailer::SmtpMailer;
use crate::http::build_app;
use crate::jobs;
use crate::services::backups::run_backup_worker;
use crate::services::live::run_event_relay;
use crate::services::mail_outbox::run_mail_worker;
use crate::services::state::AppState;

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 20;

pub fn build_state(config: &Config) -> anyhow::Result<AppState> {
    let pool = build_pool(&config.database_url, config.database_pool_size)?;
    let mailer = SmtpMailer::new(&config.smtp_url, config.mail_from.clone())
        .context("SMTP_URL is invalid")?;
    let mut state = AppState::new(
        pool,
        &config.jwt_secret,
        Arc::new(SystemClock),
        Arc::new(mailer),
    )?;
    state.trusted_proxies = config.trusted_proxies.clone();
    state.relying_party = config.relying_party.clone();
    state.backup_settings = config.backup_settings.clone().map(Arc::new);
    Ok(state)
}

/// On SIGTERM or SIGINT the returned server stops accepting and finishes the requests in progress.
pub fn build_server(listener: TcpListener, state: AppState) -> anyhow::Result<Server> {
    let stop_request = listen_for_stop_request()?;
    let live_hub = state.live_hub.clone();
    let shutdown_signal = async move {
        stop_request.await;
        // An open WebSocket would hold the shutdown until its timeout.
        live_hub.close();
    };
    Ok(HttpServer::new(move || build_app(state.clone()))
        .shutdown_signal(shutdown_signal)
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS)
        .listen(listener)?
        .run())
}

#[cfg(unix)]
fn listen_for_stop_request() -> io::Result<impl Future<Output = Option<()>>> {
    use tokio::signal::unix::{SignalKind, signal};

    let mut terminate = signal(SignalKind::terminate())?;
    let mut interrupt = signal(SignalKind::interrupt())?;
    Ok(async move {
        tokio::select! {
            received = terminate.recv() => received,
            received = interrupt.recv() => received,
        }
    })
}

#[cfg(windows)]
fn listen_for_stop_request() -> io::Result<impl Future<Output = Option<()>>> {
    let mut interrupt = tokio::signal::windows::ctrl_c()?;
    Ok(async move { interrupt.recv().await })
}

/// Runs `server` and the background tasks. The tasks are dropped when the server has shut down,
/// and a task that returns ends the process.
pub async fn run_server(server: Server, state: &AppState) -> anyhow::Result<()> {
    tokio::select! {
        result = server => Ok(result?),
        never = run_mail_worker(state) => match never {},
        never = run_backup_worker(state) => match never {},
        never = run_event_relay(state) => match never {},
        result = jobs::run_scheduler(state) => result.context("the scheduler stopped"),
    }
}
