//! A CSV file as Excel expects it, written to disk in chunks.

use std::io;

use anyhow::Context;
use csv::{Terminator, Writer, WriterBuilder};
use futures_util::{Stream, stream};
use tokio::fs::File;
use tokio::io::{AsyncReadExt, AsyncSeekExt, AsyncWriteExt};

use crate::domain::csv_cells::Cell;
use crate::error::AppResult;

const CHUNK_BYTES: usize = 64 * 1024;
/// Without it, Excel decodes the file in the system's legacy code page.
const BYTE_ORDER_MARK: &str = "\u{feff}";

/// A file of `N` columns. It has no name, so the system deletes it when it is dropped.
pub struct CsvFile<const N: usize> {
    file: File,
    chunk: Writer<Vec<u8>>,
}

pub struct FinishedFile {
    file: File,
    pub byte_count: u64,
}

impl<const N: usize> CsvFile<N> {
    pub async fn create(header: [&str; N]) -> AppResult<Self> {
        let file = tempfile::tempfile().context("cannot create a temporary file")?;
        let mut csv_file = Self {
            file: File::from_std(file),
            chunk: build_writer(BYTE_ORDER_MARK.into()),
        };
        csv_file.write_row(header.map(Cell::from)).await?;
        Ok(csv_file)
    }

    pub async fn write_row(&mut self, cells: [Cell; N]) -> AppResult<()> {
        (self.chunk.write_record(cells)).context("cannot encode a CSV row")?;
        if self.chunk.get_ref().len() >= CHUNK_BYTES {
            self.write_chunk().await?;
        }
        Ok(())
    }

    pub async fn finish(mut self) -> anyhow::Result<FinishedFile> {
        self.write_chunk().await?;
        // A failed write is reported only by the next write or flush.
        self.file.flush().await?;
        let byte_count = self.file.stream_position().await?;
        self.file.rewind().await?;
        let file = self.file;
        Ok(FinishedFile { file, byte_count })
    }

    async fn write_chunk(&mut self) -> anyhow::Result<()> {
        let chunk = std::mem::replace(&mut self.chunk, build_writer(Vec::new()));
        let result = self.file.write_all(&chunk.into_inner()?).await;
        result.context("cannot write to a temporary file")
    }
}

impl FinishedFile {
    pub fn into_chunks(self) -> impl Stream<Item = io::Result<Vec<u8>>> {
        stream::try_unfold(self.file, async |mut file| {
            let mut chunk = Vec::with_capacity(CHUNK_BYTES);
            let byte_count = file.read_buf(&mut chunk).await?;
            Ok((byte_count > 0).then_some((chunk, file)))
        })
    }
}

fn build_writer(buffer: Vec<u8>) -> Writer<Vec<u8>> {
    WriterBuilder::new()
        .terminator(Terminator::CRLF)
        .from_writer(buffer)
}
