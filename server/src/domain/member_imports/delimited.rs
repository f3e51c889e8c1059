//! CSV, whatever its encoding and delimiter.

use chardetng::{EncodingDetector, Iso2022JpDetection, Utf8Detection};
use csv_nose::{Quote, Sniffer};
use encoding_rs::Encoding;

use super::columns::{MIN_KNOWN_HEADERS, count_known_headers};
use super::sheet::{MAX_CELLS, Sheet, SheetRow, build_unreadable_error, check_limit, clean_cell};
use crate::domain::contact::CountryCode;
use crate::error::AppResult;

const SAMPLE_BYTES: usize = 32 * 1024;
const DELIMITERS: [char; 4] = [',', ';', '\t', '|'];
/// Binary formats have a NUL byte this early.
const SIGNATURE_BYTES: usize = 32;

pub fn read_delimited(bytes: &[u8], country_code: &CountryCode) -> AppResult<Sheet> {
    let text = decode_text(bytes, country_code);
    let text = text.replace("\r\n", "\n").replace('\r', "\n");
    let is_binary = text.bytes().take(SIGNATURE_BYTES).any(|byte| byte == 0);
    if is_binary || text.starts_with("%PDF") || text.trim_start().starts_with('<') {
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
    if let Some(delimiter) = sample.lines().find_map(find_header_delimiter) {
        return Ok(delimiter as u8);
    }
    // The sniffer also tries these characters, which are common inside cells.
    let sample = select_table_lines(sample).replace([' ', '^', '~', '#', '&', '/'], "_");
    let metadata = Sniffer::new()
        .quote(Quote::Some(b'"'))
        .sniff_bytes(sample.as_bytes());
    Ok(metadata.map_err(build_unreadable_error)?.dialect.delimiter)
}

/// Returns the delimiter that splits `line` into the most known headers, if `line` is a header.
fn find_header_delimiter(line: &str) -> Option<char> {
    let count_headers = |delimiter: &char| count_known_headers(line.split(*delimiter));
    let delimiter = DELIMITERS.into_iter().max_by_key(count_headers);
    delimiter.filter(|delimiter| count_headers(delimiter) >= MIN_KNOWN_HEADERS)
}

/// The sniffer expects a uniform table, so title rows and footers mislead it.
fn select_table_lines(text: &str) -> String {
    let mut lines: Vec<&str> = text.trim_start().lines().collect();
    let mut counts: Vec<usize> = lines
        .iter()
        .map(|line| line.matches(DELIMITERS).count())
        .collect();
    counts.sort_unstable();
    let median_count = counts.get(counts.len() / 2).copied().unwrap_or_default();
    lines.retain(|line| median_count == 0 || 2 * line.matches(DELIMITERS).count() > median_count);
    lines.join("\n")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn delimiter_is_found_among_lines_that_are_not_part_of_the_table() {
        for header in [
            "Member Name;Mobile No;Due",
            "Voller Name;Handy Nr.;Offener Betrag",
        ] {
            for (title, separator) in [("sep=;\n", ""), ("Stand 10/01/2027, Seite 1\n", "   \n")] {
                let rows =
                    format!("Meera Nair;98765 43210;0,00\n{separator}Zoe Lee;99001 12233;1,50\n");
                for delimiter in [";", "\t"] {
                    let text = format!("{title}{header}\n{rows}Ende\n").replace(';', delimiter);
                    assert_eq!(
                        sniff_delimiter(&text).unwrap(),
                        delimiter.as_bytes()[0],
                        "{text}"
                    );
                }
            }
        }
    }

    #[test]
    fn delimiter_is_found_when_rows_omit_their_last_cells() {
        let text = "Name;Phone;Due\nNair, Meera;98765 43210\nLee, Zoe;99001 12233;5\n";
        assert_eq!(sniff_delimiter(text).unwrap(), b';');
    }
}
