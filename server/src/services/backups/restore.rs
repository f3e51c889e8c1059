use std::fs::File;
use std::io::{self, Seek};

use age::Identity;
use anyhow::{Context, ensure};
use diesel_async::AsyncPgConnection;
use jiff::Timestamp;

use crate::db;
use crate::db::connection::{DatabaseUrl, connect};
use crate::db::migrations::run_migrations;
use crate::domain::backups::{calculate_receipt_skip, format_file_name, parse_file_name};
use crate::gateways::backup_store::BackupStore;

pub type Identities = Vec<Box<dyn Identity + Send + Sync>>;

/// Loads the backup `file_name`, or the newest one, into an empty database. Returns its file name.
pub async fn restore_backup(
    url: &DatabaseUrl,
    store: &BackupStore,
    identities: Identities,
    file_name: Option<&str>,
    now: Timestamp,
) -> anyhow::Result<String> {
    let connection = connect(url).await?;
    let table_count = db::backups::count_tables(&connection).await?;
    ensure!(
        table_count == 0,
        "the database at DATABASE_URL must be empty, but has {table_count} tables"
    );
    let created_at = select_backup(store, file_name).await?;
    let file = store.download(created_at).await?;
    let restore_url = url.clone();
    tokio::task::spawn_blocking(move || restore_encrypted(&restore_url, file, &identities))
        .await??;

    finish_restore(url, &connection, created_at, now)
        .await
        .context("the restore is incomplete; drop the database and restore again")?;
    Ok(format_file_name(created_at))
}

async fn select_backup(store: &BackupStore, file_name: Option<&str>) -> anyhow::Result<Timestamp> {
    match file_name {
        Some(name) => {
            parse_file_name(name).with_context(|| format!("{name} is not a backup's name"))
        }
        None => {
            let newest = store.list_backups().await?.into_iter().max();
            newest.context("BACKUP_URL holds no backup")
        }
    }
}

/// Reads the whole file once before loading any of it, so that damage is reported as damage.
fn restore_encrypted(url: &DatabaseUrl, file: File, identities: &Identities) -> anyhow::Result<()> {
    let open_reader = || -> anyhow::Result<_> {
        (&file).rewind()?;
        let identities = identities.iter().map(|identity| identity.as_ref() as _);
        let reader = age::Decryptor::new(&file)?.decrypt(identities);
        reader.context("the identity file cannot decrypt the backup")
    };
    io::copy(&mut open_reader()?, &mut io::sink()).context("the backup is damaged")?;
    db::dump::restore_database(url, &mut open_reader()?)
}

async fn finish_restore(
    url: &DatabaseUrl,
    connection: &AsyncPgConnection,
    created_at: Timestamp,
    now: Timestamp,
) -> anyhow::Result<()> {
    run_migrations(url).await?;
    // Receipts issued after the backup are in members' hands but not in the database.
    for gym_id in db::gyms::list_gym_ids(connection).await? {
        let busiest_day_count = db::backups::count_busiest_day(connection, gym_id).await?;
        let skip = calculate_receipt_skip(busiest_day_count, now.duration_since(created_at));
        db::receipts::skip_receipt_numbers(connection, gym_id, skip).await?;
    }
    db::backups::insert_backup(connection, created_at).await?;
    Ok(db::backups::analyze_database(connection).await?)
}
