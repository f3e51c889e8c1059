//! Where backups are kept: a directory or an S3-compatible bucket.

use std::fs::File;
use std::io::{Seek, Write};
use std::str::FromStr;
use std::sync::Arc;

use anyhow::Context;
use futures_util::TryStreamExt;
use jiff::Timestamp;
use object_store::buffered::BufWriter;
use object_store::path::Path;
use object_store::prefix::PrefixStore;
use object_store::{ObjectStore, ObjectStoreExt};
use tokio::io::AsyncWriteExt;

use crate::domain::backups::{format_file_name, parse_file_name};

/// A backup is identified by its creation time. Other files in the store are never touched.
#[derive(Clone)]
pub struct BackupStore(Arc<dyn ObjectStore>);

/// Parses `file:///directory` or `s3://bucket/prefix`. S3 settings come from `AWS_*` variables.
impl FromStr for BackupStore {
    type Err = anyhow::Error;

    fn from_str(url: &str) -> anyhow::Result<Self> {
        let url = url
            .parse()
            .context("must be a URL such as file:///var/backups or s3://bucket/prefix")?;
        let options = std::env::vars().filter(|(name, _)| name.starts_with("AWS_"));
        let (store, prefix) = object_store::parse_url_opts(&url, options)?;
        Ok(Self(Arc::new(PrefixStore::new(store, prefix))))
    }
}

impl BackupStore {
    /// The backup becomes visible only when all of `file` is stored.
    pub async fn upload(&self, created_at: Timestamp, file: File) -> anyhow::Result<()> {
        let mut writer = BufWriter::new(self.0.clone(), build_path(created_at));
        tokio::io::copy(&mut tokio::fs::File::from_std(file), &mut writer).await?;
        Ok(writer.shutdown().await?)
    }

    /// Returns a temporary file, positioned at its start.
    pub async fn download(&self, created_at: Timestamp) -> anyhow::Result<File> {
        let mut chunks = self.0.get(&build_path(created_at)).await?.into_stream();
        let mut file = tempfile::tempfile()?;
        while let Some(chunk) = chunks.try_next().await? {
            file.write_all(&chunk)?;
        }
        file.rewind()?;
        Ok(file)
    }

    pub async fn list_backups(&self) -> anyhow::Result<Vec<Timestamp>> {
        let objects = self.0.list_with_delimiter(None).await?.objects;
        Ok(objects
            .iter()
            .filter_map(|object| parse_file_name(object.location.filename()?))
            .collect())
    }

    pub async fn delete(&self, created_at: Timestamp) -> anyhow::Result<()> {
        Ok(self.0.delete(&build_path(created_at)).await?)
    }
}

fn build_path(created_at: Timestamp) -> Path {
    format_file_name(created_at).into()
}
