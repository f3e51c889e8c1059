//! Size checks on a zipped workbook, made before calamine allocates memory for it.

use std::io::{self, BufReader, Cursor, Read};

use quick_xml::events::{BytesStart, Event};
use zip::ZipArchive;

use super::sheet::{MAX_CELLS, build_unreadable_error, check_limit};
use crate::error::AppResult;

/// XML markup makes a workbook several times as large as the text of its cells.
const MAX_XML_BYTES: usize = 100 * 1024 * 1024;
const XML_UNIT: &str = "bytes of XML after decompression";
pub const ODS_CONTENT_PATH: &str = "content.xml";

pub type Archive<'a> = ZipArchive<Cursor<&'a [u8]>>;

pub fn check_inflated_size(archive: &mut Archive) -> AppResult<()> {
    let mut byte_count: usize = 0;
    for index in 0..archive.len() {
        let entry = archive.by_index(index).map_err(build_unreadable_error)?;
        let declared_size = entry.size();
        byte_count = byte_count.saturating_add(declared_size as usize);
        check_limit(byte_count, MAX_XML_BYTES, XML_UNIT)?;
        let actual_size = io::copy(&mut entry.take(declared_size + 1), &mut io::sink());
        if actual_size.map_err(build_unreadable_error)? > declared_size {
            return Err(build_unreadable_error("an entry exceeds its declared size"));
        }
    }
    Ok(())
}

/// An ods file repeats rows, cells and spaces by a count, which calamine expands on opening it.
pub fn check_ods_repetitions(archive: &mut Archive) -> AppResult<()> {
    let content = archive
        .by_name(ODS_CONTENT_PATH)
        .map_err(build_unreadable_error)?;
    let mut reader = quick_xml::Reader::from_reader(BufReader::new(content));
    let (mut extent, mut buffer) = (OdsExtent::default(), Vec::new());
    loop {
        buffer.clear();
        match reader
            .read_event_into(&mut buffer)
            .map_err(build_unreadable_error)?
        {
            Event::Eof => return Ok(()),
            Event::Start(element) | Event::Empty(element) => extent.add_element(&element)?,
            Event::Text(text) => extent.add_bytes(text.len())?,
            _ => {}
        }
    }
}

#[derive(Default)]
struct OdsExtent {
    previous_sheets_cell_count: usize,
    /// The range of this sheet's cells that have a value.
    row_count: usize,
    column_count: usize,
    /// The position after the current cell.
    row_end: usize,
    column_end: usize,
    row_repetitions: usize,
    cell_repetitions: usize,
    byte_count: usize,
}

impl OdsExtent {
    fn add_element(&mut self, element: &BytesStart) -> AppResult<()> {
        match element.name().as_ref() {
            "table:table" => {
                *self = Self {
                    previous_sheets_cell_count: self.count_cells(),
                    byte_count: self.byte_count,
                    ..Self::default()
                };
            }
            "table:table-row" => {
                self.row_repetitions = read_count(element, "table:number-rows-repeated")?;
                self.row_end += self.row_repetitions;
                self.column_end = 0;
            }
            "table:table-cell" | "table:covered-table-cell" => self.add_cell(element)?,
            "text:s" => self.add_bytes(read_count(element, "text:c")?)?,
            _ => {}
        }
        Ok(())
    }

    fn add_cell(&mut self, element: &BytesStart) -> AppResult<()> {
        let column_repetitions = read_count(element, "table:number-columns-repeated")?;
        self.column_end += column_repetitions;
        self.cell_repetitions = 0;
        let attributes = element.attributes_raw();
        if attributes.contains("office:") || attributes.contains("table:formula") {
            self.cell_repetitions = column_repetitions.saturating_mul(self.row_repetitions);
            self.row_count = self.row_end;
            self.column_count = self.column_count.max(self.column_end);
            check_limit(self.count_cells(), MAX_CELLS, "cells")?;
        }
        self.add_bytes(attributes.len())
    }

    fn add_bytes(&mut self, byte_count: usize) -> AppResult<()> {
        let repeated = byte_count.saturating_mul(self.cell_repetitions);
        self.byte_count = self.byte_count.saturating_add(repeated);
        check_limit(self.byte_count, MAX_XML_BYTES, XML_UNIT)
    }

    fn count_cells(&self) -> usize {
        let cell_count = self.row_count.saturating_mul(self.column_count);
        cell_count.saturating_add(self.previous_sheets_cell_count)
    }
}

fn read_count(element: &BytesStart, name: &str) -> AppResult<usize> {
    match element
        .try_get_attribute(name)
        .map_err(build_unreadable_error)?
    {
        Some(attribute) => {
            let count: u32 = attribute.value.parse().map_err(build_unreadable_error)?;
            Ok(count as usize)
        }
        None => Ok(1),
    }
}
