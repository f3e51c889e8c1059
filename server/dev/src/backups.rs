use age::pq::Identity;
use anyhow::Error;
use frontrack_server::config::{DEFAULT_BACKUP_HOUR, DEFAULT_BACKUP_RETENTION_DAYS};
use frontrack_server::db::connection::DatabaseUrl;
use frontrack_server::services::backups::BackupSettings;

/// Runs the real nightly backup into memory, under a key that is thrown away.
pub fn build_memory_backups(database_url: &DatabaseUrl) -> anyhow::Result<BackupSettings> {
    Ok(BackupSettings {
        database_url: database_url.clone(),
        store: "memory:///".parse()?,
        recipient: Identity::generate()
            .to_public()
            .to_string()
            .parse()
            .map_err(Error::msg)?,
        hour: DEFAULT_BACKUP_HOUR.try_into().map_err(Error::msg)?,
        retention_days: DEFAULT_BACKUP_RETENTION_DAYS
            .try_into()
            .map_err(Error::msg)?,
    })
}
