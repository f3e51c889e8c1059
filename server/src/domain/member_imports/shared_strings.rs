//! Measures the text of an xls workbook before calamine copies a shared string into each cell that
//! refers to it. The record layouts are those of [MS-XLS].

use std::io::{self, Cursor, Read};

use super::sheet::{MAX_FILE_BYTES, build_unreadable_error, check_limit};
use crate::error::AppResult;

const PASSWORD_RECORD: u16 = 0x002F;
const CONTINUE_RECORD: u16 = 0x003C;
const STRING_TABLE_RECORD: u16 = 0x00FC;
const STRING_CELL_RECORD: u16 = 0x00FD;
const WIDE_FLAG: u8 = 0x01;
const PHONETIC_FLAG: u8 = 0x04;
const RICH_TEXT_FLAG: u8 = 0x08;

pub fn check_shared_string_size(bytes: &[u8]) -> AppResult<()> {
    let stream = read_workbook_stream(bytes).map_err(build_unreadable_error)?;
    let mut records = split_records(&stream).peekable();
    let mut lengths = Vec::new();
    let mut character_count = 0;
    while let Some((kind, data)) = records.next() {
        match (kind, data) {
            // The other records are encrypted, and calamine reports the password.
            (PASSWORD_RECORD, _) => break,
            (STRING_TABLE_RECORD, [_, _, _, _, _, _, _, _, current @ ..]) => {
                let continuations = std::iter::from_fn(|| {
                    let record = records.next_if(|(kind, _)| *kind == CONTINUE_RECORD);
                    record.map(|(_, data)| data)
                });
                let mut table = StringTable {
                    current,
                    continuations,
                };
                lengths = std::iter::from_fn(|| table.skip_string()).collect();
            }
            (STRING_CELL_RECORD, &[_, _, _, _, _, _, a, b, c, d, ..]) => {
                let index = u32::from_le_bytes([a, b, c, d]) as usize;
                character_count += lengths.get(index).unwrap_or(&0);
            }
            _ => {}
        }
    }
    let unit = "bytes of text after decompression";
    check_limit(character_count, MAX_FILE_BYTES, unit)
}

fn read_workbook_stream(bytes: &[u8]) -> io::Result<Vec<u8>> {
    let mut file = cfb::CompoundFile::open(Cursor::new(bytes))?;
    let name = if file.exists("Workbook") {
        "Workbook"
    } else {
        "Book"
    };
    let mut stream = Vec::new();
    file.open_stream(name)?.read_to_end(&mut stream)?;
    Ok(stream)
}

/// Yields the type and data of each whole record.
fn split_records(mut stream: &[u8]) -> impl Iterator<Item = (u16, &[u8])> {
    std::iter::from_fn(move || {
        let (&[a, b, c, d], rest) = stream.split_first_chunk()?;
        let (data, rest) = rest.split_at_checked(u16::from_le_bytes([c, d]).into())?;
        stream = rest;
        Some((u16::from_le_bytes([a, b]), data))
    })
}

struct StringTable<'a, I> {
    current: &'a [u8],
    continuations: I,
}

impl<'a, I: Iterator<Item = &'a [u8]>> StringTable<'a, I> {
    /// Returns the length in characters of the next string, or `None` at the end of the table.
    fn skip_string(&mut self) -> Option<usize> {
        let length = usize::from(u16::from_le_bytes(self.read_bytes()?));
        let [mut flags] = self.read_bytes()?;
        let mut trailer_size = 0;
        if flags & RICH_TEXT_FLAG != 0 {
            trailer_size += 4 * usize::from(u16::from_le_bytes(self.read_bytes()?));
        }
        if flags & PHONETIC_FLAG != 0 {
            trailer_size += u32::from_le_bytes(self.read_bytes()?) as usize;
        }
        let mut remaining = length;
        loop {
            let width = if flags & WIDE_FLAG == 0 { 1 } else { 2 };
            let count = remaining.min(self.current.len() / width);
            self.current = &self.current[count * width..];
            remaining -= count;
            if remaining == 0 {
                break;
            }
            // Characters that continue in the next record start with their own flags.
            self.current = self.continuations.next()?;
            [flags] = self.read_bytes()?;
        }
        for _ in 0..trailer_size {
            self.read_bytes::<1>()?;
        }
        Some(length)
    }

    fn read_bytes<const COUNT: usize>(&mut self) -> Option<[u8; COUNT]> {
        while self.current.is_empty() {
            self.current = self.continuations.next()?;
        }
        let (bytes, rest) = self.current.split_first_chunk()?;
        self.current = rest;
        Some(*bytes)
    }
}
