//! Settings, read from environment variables.

use std::env::{self, VarError};
use std::fmt::Display;
use std::net::SocketAddr;
use std::num::NonZeroUsize;
use std::str::FromStr;
use std::sync::Arc;

use anyhow::{Context, anyhow, ensure};
use lettre::message::Mailbox;
use secrecy::SecretString;

use crate::db::connection::DatabaseUrl;
use crate::domain::passkeys::RelyingParty;
use crate::domain::trusted_proxies::TrustedProxies;
use crate::services::backups::BackupSettings;

const MIN_JWT_SECRET_BYTES: usize = 32;
const DEFAULT_BIND_ADDRESS: &str = "127.0.0.1:8080";
pub const DEFAULT_POOL_SIZE: usize = 16;
pub const DEFAULT_BACKUP_HOUR: i32 = 2;
pub const DEFAULT_BACKUP_RETENTION_DAYS: i32 = 30;

pub struct Config {
    pub database_url: DatabaseUrl,
    pub database_pool_size: usize,
    pub bind_address: SocketAddr,
    pub jwt_secret: SecretString,
    pub smtp_url: SecretString,
    pub mail_from: Mailbox,
    pub trusted_proxies: TrustedProxies,
    /// `None` turns passkeys off.
    pub relying_party: Option<Arc<RelyingParty>>,
    pub backup_settings: Option<BackupSettings>,
}

impl Config {
    pub fn from_env() -> anyhow::Result<Self> {
        Ok(Self {
            database_url: read_required("DATABASE_URL")?,
            database_pool_size: read_optional("DATABASE_POOL_SIZE")?
                .map_or(DEFAULT_POOL_SIZE, NonZeroUsize::get),
            bind_address: read_bind_address()?,
            jwt_secret: validate_jwt_secret(read_required("JWT_SECRET")?)?,
            smtp_url: read_required::<String>("SMTP_URL")?.into(),
            mail_from: read_required("MAIL_FROM")?,
            trusted_proxies: read_optional("TRUSTED_PROXIES")?.unwrap_or_default(),
            relying_party: read_relying_party()?.map(Arc::new),
            backup_settings: read_backup_settings()?,
        })
    }
}

fn read_relying_party() -> anyhow::Result<Option<RelyingParty>> {
    let Some(domain) = read_optional::<String>("PASSKEY_DOMAIN")? else {
        return Ok(None);
    };
    let ios_app_id = read_optional("PASSKEY_IOS_APP_ID")?;
    let android_fingerprints = read_optional("PASSKEY_ANDROID_FINGERPRINTS")?;
    RelyingParty::new(&domain, ios_app_id, android_fingerprints).map(Some)
}

pub fn read_bind_address() -> anyhow::Result<SocketAddr> {
    match read_optional("BIND_ADDRESS")? {
        Some(address) => Ok(address),
        None => Ok(DEFAULT_BIND_ADDRESS.parse()?),
    }
}

/// Returns `None` when `BACKUP_URL` is not set.
pub fn read_backup_settings() -> anyhow::Result<Option<BackupSettings>> {
    let Some(store) = read_optional("BACKUP_URL")? else {
        return Ok(None);
    };
    Ok(Some(BackupSettings {
        database_url: read_required("DATABASE_URL")?,
        store,
        recipient: read_required("BACKUP_RECIPIENT")?,
        hour: read_integer("BACKUP_HOUR", DEFAULT_BACKUP_HOUR)?,
        retention_days: read_integer("BACKUP_RETENTION_DAYS", DEFAULT_BACKUP_RETENTION_DAYS)?,
    }))
}

fn read_integer<T: TryFrom<i32, Error = String>>(name: &str, default: i32) -> anyhow::Result<T> {
    let value = read_optional(name)?.unwrap_or(default);
    T::try_from(value).map_err(|message| anyhow!("{name} {message}"))
}

pub fn read_required<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<T> {
    read_optional(name)?.with_context(|| format!("{name} must be set"))
}

/// The error names the variable but not its value, which may be a secret.
pub fn read_optional<T: FromStr<Err: Display>>(name: &str) -> anyhow::Result<Option<T>> {
    match env::var(name) {
        Ok(value) => value
            .parse()
            .map(Some)
            .map_err(|error| anyhow!("{name} is invalid: {error}")),
        Err(VarError::NotPresent) => Ok(None),
        Err(VarError::NotUnicode(_)) => Err(anyhow!("{name} must be UTF-8")),
    }
}

fn validate_jwt_secret(secret: String) -> anyhow::Result<SecretString> {
    ensure!(
        secret.len() >= MIN_JWT_SECRET_BYTES,
        "JWT_SECRET must be at least {MIN_JWT_SECRET_BYTES} bytes, got {}",
        secret.len()
    );
    Ok(secret.into())
}
