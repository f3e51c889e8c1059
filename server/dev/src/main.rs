//! The development server. The production binary contains none of it.

mod accounts;
mod backups;
mod demo;
mod routes;

use std::net::TcpListener;
use std::sync::Arc;

use actix_cors::Cors;
use actix_web::HttpServer;
use actix_web::web::Data;
use anyhow::Context;
use clap::Parser;
use frontrack_server::config::{DEFAULT_POOL_SIZE, read_bind_address};
use frontrack_server::db::connection::{DatabaseUrl, build_pool};
use frontrack_server::db::migrations::run_migrations;
use frontrack_server::gateways::clock::SystemClock;
use frontrack_server::http::build_app;
use frontrack_server::http::openapi::build_openapi;
use frontrack_server::services::state::AppState;
use frontrack_server::startup::run_server;
use frontrack_test_support::database;
use frontrack_test_support::mailer::MemoryMailer;
use frontrack_test_support::passkeys::{SoftwareAuthenticator, build_relying_party};
use frontrack_test_support::push::MemoryPushGateway;
use tracing_subscriber::EnvFilter;

use crate::backups::build_memory_backups;

const JWT_SECRET: &str = "development-only-secret-of-at-least-32-bytes";
const DEFAULT_LOG_FILTER: &str = "warn,frontrack_test_support=info,tracing_actix_web=error";

/// The production routes with mail and push held in memory, on a development database.
#[derive(Parser)]
enum Command {
    /// Create, migrate and seed the database at DATABASE_URL, then serve.
    Serve {
        /// Drop the database first.
        #[arg(long)]
        reset: bool,
        /// Leave a new database empty.
        #[arg(long)]
        no_demo: bool,
    },
    /// Print the OpenAPI document.
    Openapi,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let log_filter = std::env::var("RUST_LOG").unwrap_or_else(|_| DEFAULT_LOG_FILTER.to_owned());
    tracing_subscriber::fmt()
        .with_env_filter(EnvFilter::try_new(log_filter)?)
        .without_time()
        .with_target(false)
        .init();

    match Command::parse() {
        Command::Serve { reset, no_demo } => serve(reset, !no_demo).await,
        Command::Openapi => {
            println!("{}", build_openapi().to_pretty_json()?);
            Ok(())
        }
    }
}

async fn serve(should_reset: bool, should_seed: bool) -> anyhow::Result<()> {
    let url = database::read_database_url()?;
    prepare_database(&url, should_reset, should_seed).await?;
    let mailer = Arc::new(MemoryMailer::default());
    let mut state = build_state(&url, mailer.clone())?;
    state.backup_settings = Some(Arc::new(build_memory_backups(&url)?));
    let push_gateway = MemoryPushGateway::install(&mut state);
    state.relying_party = Some(build_relying_party()?);
    let authenticator = Data::new(SoftwareAuthenticator::default());

    let address = read_bind_address()?;
    let listener =
        TcpListener::bind(address).with_context(|| format!("cannot listen on {address}"))?;
    let app_state = state.clone();
    let server = HttpServer::new(move || {
        build_app(app_state.clone())
            .app_data(Data::from(mailer.clone()))
            .app_data(Data::from(push_gateway.clone()))
            .app_data(authenticator.clone())
            .configure(routes::configure)
            .wrap(Cors::permissive())
    });
    run_server(server.shutdown_timeout(1).listen(listener)?.run(), &state).await
}

async fn prepare_database(
    url: &DatabaseUrl,
    should_reset: bool,
    should_seed: bool,
) -> anyhow::Result<()> {
    let name = database::get_database_name(url)?;
    let mut server = database::connect_to_server(url).await?;
    if should_reset {
        database::drop_database(&mut server, name).await?;
    }
    if database::has_database(&mut server, name).await? {
        return run_migrations(url).await;
    }

    // Seed under another name, so that an interrupted run leaves no half-filled database behind.
    let staging_name = format!("{name}_staging");
    let mut staging_url = url.with_database(&staging_name);
    staging_url.config.options("-c synchronous_commit=off");
    database::drop_database(&mut server, &staging_name).await?;
    database::create_database(&mut server, &staging_name, "template0").await?;
    run_migrations(&staging_url).await?;
    if should_seed {
        demo::seed_demo_data(&build_state(&staging_url, Arc::default())?).await?;
    }
    Ok(database::rename_database(&mut server, &staging_name, name).await?)
}

fn build_state(url: &DatabaseUrl, mailer: Arc<MemoryMailer>) -> anyhow::Result<AppState> {
    let pool = build_pool(url, DEFAULT_POOL_SIZE)?;
    AppState::new(pool, &JWT_SECRET.into(), Arc::new(SystemClock), mailer)
}
