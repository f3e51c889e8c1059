//! CSV, whatever its encoding and delimiter.

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv_nose::{Quote, Sniffer};
use encoding_rs::Encoding;

use super::sheet::{MAX_CELLS, Sheet, SheetRow, build_unreadable_error, check_limit, clean_cell};
use crate::domain::contact::CountryCode;
use crate::error::AppResult;

const SAMPLE_BYTES: usize = 32 * 1024;

pub fn read_delimited(bytes: &[u8], country_code: &CountryCode) -> AppResult<Sheet> {
    let text = decode_text(bytes, country_code);
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    if text.contains('\0') || text.starts_with("%PDF") || text.trim_start().starts_with('<') {
        return Err(build_unreadable_error("found binary data or markup"));
    }
    let mut sheet = Sheet::default();
    if text.trim().is_empty() {
        return Ok(sheet);
    }

    let mut reader = csv::ReaderBuilder::new()
        .delimiter(sniff_delimiter(&text)?)
        .has_headers(false)
        .flexible(true)
        .from_reader(text.as_bytes());
    let mut record = csv::StringRecord::new();
    let (mut number, mut cell_count, mut start) = (0, 0, 0);
    while reader
        .read_record(&mut record)
        .map_err(build_unreadable_error)?
    {
        let end = reader.position().byte() as usize;
        let source = &text[start..end];
        start = end;
        // The reader skips empty lines, which a spreadsheet program numbers.
        number += 1 + source.bytes().take_while(|byte| *byte == b'\n').count();
        cell_count += record.len();
        check_limit(cell_count, MAX_CELLS, "cells")?;
        let row = SheetRow {
            number,
            cells: record.iter().map(clean_cell).collect(),
            has_unclosed_quote: record.as_slice().contains('\n')
                && source.matches('"').count() % 2 == 1,
        };
        if row.iter_filled_cells().next().is_some() {
            sheet.push_row(row)?;
        }
    }
    Ok(sheet)
}

fn decode_text(bytes: &[u8], country_code: &CountryCode) -> String {
    let sample_end = Encoding::ascii_valid_up_to(bytes) + SAMPLE_BYTES;
    let mut detector = EncodingDetector::new(Iso2022JpDetection::Deny);
    detector.feed(
        &bytes[..sample_end.min(bytes.len())],
        sample_end >= bytes.len(),
    );
    let top_level_domain = country_code.as_str().to_lowercase();
    let encoding = detector.guess(Some(top_level_domain.as_bytes()), Utf8Detection::Allow);
    // A byte order mark overrides `encoding`.
    encoding.decode(bytes).0.into_owned()
}

fn sniff_delimiter(text: &str) -> AppResult<u8> {
    let sample = &text[..text.floor_char_boundary(SAMPLE_BYTES)];
    let metadata = Sniffer::new()
        .quote(Quote::Some(b'"'))
        .sniff_bytes(sample.as_bytes());
    Ok(metadata.map_err(build_unreadable_error)?.dialect.delimiter)
}
