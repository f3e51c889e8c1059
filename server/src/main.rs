use std::net::TcpListener;

use anyhow::Context;
use clap::Parser;
use frontrack_server::config::{self, Config};
use frontrack_server::db::connection::connect;
use frontrack_server::db::migrations::run_migrations;
use frontrack_server::domain::contact::Email;
use frontrack_server::gateways::clock::{Clock, SystemClock};
use frontrack_server::jobs::{self, Trigger};
use frontrack_server::{services, startup};
use tracing_subscriber::EnvFilter;

/// The Frontrack server. Settings come from environment variables.
#[derive(Parser)]
#[command(version)]
enum Command {
    /// Migrate the database, then serve the API.
    Serve,
    /// Migrate the database, then add the first admin of a new gym.
    CreateOwner { email: Email },
    /// Migrate the database, then run the jobs that are due once.
    RunJobs,
}

#[tokio::main]
async fn main() -> anyhow::Result<()> {
    let command = Command::parse();
    let log_filter = EnvFilter::builder()
        .with_default_directive(tracing::Level::INFO.into())
        .from_env()
        .context("RUST_LOG is invalid")?;
    tracing_subscriber::fmt()
        .json()
        .with_env_filter(log_filter)
        .init();

    match command {
        Command::Serve => serve().await,
        Command::CreateOwner { email } => create_owner(&email).await,
        Command::RunJobs => run_jobs().await,
    }
}

async fn serve() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    let state = startup::build_state(&config)?;
    run_migrations(&config.database_url).await?;
    let listener = TcpListener::bind(config.bind_address)
        .with_context(|| format!("cannot listen on BIND_ADDRESS {}", config.bind_address))?;
    let server = startup::build_server(listener, state.clone())?;
    startup::run_server(server, &state).await
}

async fn run_jobs() -> anyhow::Result<()> {
    let config = Config::from_env()?;
    let state = startup::build_state(&config)?;
    run_migrations(&config.database_url).await?;
    let job_list = jobs::list_jobs();
    let work = jobs::run_jobs(&state, &job_list, Trigger::Command);
    services::live::publish_events_during(&state, work).await
}

async fn create_owner(email: &Email) -> anyhow::Result<()> {
    let database_url = config::read_required("DATABASE_URL")?;
    run_migrations(&database_url).await?;
    let connection = connect(&database_url).await?;
    services::users::create_owner(&connection, email, SystemClock.now()).await?;
    println!("{email} can now sign in and set up a gym.");
    Ok(())
}
