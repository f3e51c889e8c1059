//! Encrypted backups of the whole database.

pub mod restore;

use std::convert::Infallible;
use std::fs::File;
use std::io::Seek;
use std::str::FromStr;
use std::sync::Arc;
use std::time::Duration;

use anyhow::ensure;
use diesel_async::AsyncPgConnection;
use jiff::Timestamp;

use super::state::AppState;
use crate::db;
use crate::db::connection::{DatabaseUrl, connect};
use crate::domain::backups::{
    RetentionDays, UtcHour, format_file_name, is_backup_due, is_backup_expired, is_backup_overdue,
};
use crate::gateways::backup_store::BackupStore;

/// Also the delay before a failed backup is tried again.
const CHECK_INTERVAL: Duration = Duration::from_mins(15);

/// An age public key. The server never holds the key that decrypts.
#[derive(Clone)]
pub struct Recipient(Arc<dyn age::Recipient + Send + Sync>);

impl FromStr for Recipient {
    type Err = String;

    #[expect(
        deprecated,
        reason = "age-keygen makes X25519 keys unless it is given -pq"
    )]
    fn from_str(text: &str) -> Result<Self, String> {
        let key: Arc<dyn age::Recipient + Send + Sync> = if text.starts_with("age1pq1") {
            Arc::new(age::pq::Recipient::from_str(text).map_err(|error| error.to_string())?)
        } else {
            Arc::new(age::x25519::Recipient::from_str(text)?)
        };
        Ok(Self(key))
    }
}

#[derive(Clone)]
pub struct BackupSettings {
    pub database_url: DatabaseUrl,
    pub store: BackupStore,
    pub recipient: Recipient,
    pub hour: UtcHour,
    pub retention_days: RetentionDays,
}

/// Makes a backup now and returns its file name.
pub async fn create_backup(settings: &BackupSettings, now: Timestamp) -> anyhow::Result<String> {
    let connection = connect(&settings.database_url).await?;
    let is_locked = db::backups::try_lock_backups(&connection).await?;
    ensure!(is_locked, "another backup is in progress");
    store_backup(&connection, settings, now).await
}

/// Makes the nightly backup, unless it is made already or another instance is making it.
pub async fn create_due_backup(settings: &BackupSettings, now: Timestamp) -> anyhow::Result<()> {
    let connection = connect(&settings.database_url).await?;
    if db::backups::try_lock_backups(&connection).await? {
        let last_success = db::backups::find_last_success(&connection).await?;
        if is_backup_due(last_success, settings.hour, now) {
            store_backup(&connection, settings, now).await?;
        }
    }
    Ok(())
}

/// Makes the nightly backups, and logs a warning while none has succeeded for two days.
pub async fn run_backup_worker(state: &AppState) -> Infallible {
    loop {
        if let Some(settings) = &state.backup_settings
            && let Err(error) = create_due_backup(settings, state.clock.now()).await
        {
            tracing::error!(error = format!("{error:#}"), "backup failed");
        }
        if let Err(error) = warn_if_overdue(state).await {
            tracing::error!(%error, "cannot read the time of the last backup");
        }
        tokio::time::sleep(CHECK_INTERVAL).await;
    }
}

async fn warn_if_overdue(state: &AppState) -> anyhow::Result<()> {
    let connection = state.get_connection().await?;
    let last_success = db::backups::find_last_success(&connection).await?;
    if last_success.is_none_or(|time| is_backup_overdue(time, state.clock.now())) {
        let is_configured = state.backup_settings.is_some();
        tracing::warn!(
            ?last_success,
            is_configured,
            "no backup in the last two days"
        );
    }
    Ok(())
}

/// `connection` holds the backup lock. Old backups are deleted only after the new one is stored.
async fn store_backup(
    connection: &AsyncPgConnection,
    settings: &BackupSettings,
    now: Timestamp,
) -> anyhow::Result<String> {
    let created_at = Timestamp::from_second(now.as_second())?;
    let (url, recipient) = (settings.database_url.clone(), settings.recipient.clone());
    let file = tokio::task::spawn_blocking(move || dump_encrypted(&url, &recipient)).await??;
    settings.store.upload(created_at, file).await?;
    db::backups::insert_backup(connection, created_at).await?;

    for other in settings.store.list_backups().await? {
        if is_backup_expired(other, settings.retention_days, now) {
            settings.store.delete(other).await?;
        }
    }
    let file_name = format_file_name(created_at);
    tracing::info!(file_name, "stored a backup");
    Ok(file_name)
}

/// Returns a temporary file, positioned at its start. No plain text reaches the disk.
fn dump_encrypted(url: &DatabaseUrl, recipient: &Recipient) -> anyhow::Result<File> {
    let encryptor = age::Encryptor::with_recipients([recipient.0.as_ref() as _].into_iter())?;
    let mut writer = encryptor.wrap_output(tempfile::tempfile()?)?;
    db::dump::dump_database(url, &mut writer)?;
    let mut file = writer.finish()?;
    file.rewind()?;
    Ok(file)
}
