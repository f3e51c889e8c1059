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
    /// Store an encrypted backup of the database at BACKUP_URL.
    Backup,
    /// Load a backup from BACKUP_URL into the empty database at DATABASE_URL.
    Restore {
        /// The file that holds the age secret key.
        #[arg(long)]
        identity_file: String,
        /// The backup's file name. Defaults to the newest.
        file_name: Option<String>,
    },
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
        Command::Backup => create_backup().await,
        Command::Restore {
            identity_file,
            file_name,
        } => restore_backup(identity_file, file_name.as_deref()).await,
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

async fn create_backup() -> anyhow::Result<()> {
    let settings = config::read_backup_settings()?.context("BACKUP_URL must be set")?;
    let file_name = services::backups::create_backup(&settings, SystemClock.now()).await?;
    println!("Stored {file_name}.");
    Ok(())
}

async fn restore_backup(identity_file: String, file_name: Option<&str>) -> anyhow::Result<()> {
    let database_url = config::read_required("DATABASE_URL")?;
    let store = config::read_required("BACKUP_URL")?;
    let identities = age::IdentityFile::from_file(identity_file)
        .context("cannot read --identity-file")?
        .into_identities()?;
    let now = SystemClock.now();
    let file_name = services::backups::restore::restore_backup(
        &database_url,
        &store,
        identities,
        file_name,
        now,
    )
    .await?;
    println!("Restored {file_name}.");
    Ok(())
}
