use anyhow::anyhow;
use diesel_async::{AsyncMigrationHarness, SimpleAsyncConnection};
use diesel_migrations::{EmbeddedMigrations, MigrationHarness, embed_migrations};

use super::connection::{DatabaseUrl, connect};

pub const MIGRATIONS: EmbeddedMigrations = embed_migrations!();

/// Applies the pending migrations. Needs a multi-thread Tokio runtime.
pub async fn run_migrations(url: &DatabaseUrl) -> anyhow::Result<()> {
    let mut connection = connect(url).await?;
    // Serializes instances that start together. Closing the connection releases the lock.
    connection
        .batch_execute("SELECT pg_advisory_lock(hashtext('frontrack migrations'))")
        .await?;
    let mut harness = AsyncMigrationHarness::new(connection);
    let versions = harness
        .run_pending_migrations(MIGRATIONS)
        .map_err(|error| anyhow!("migration failed: {error}"))?;
    for version in versions {
        tracing::info!(%version, "applied migration");
    }
    Ok(())
}
