//! The visible worksheets of an xlsx, xls or ods file.

use std::io::{Cursor, Read, Seek};

use calamine::{Data, Ods, OdsError, Reader, SheetType, SheetVisible, Xls, XlsError, XlsOptions};
use calamine::{Xlsx, XlsxError};

use super::archive::{Archive, ODS_CONTENT_PATH, check_inflated_size, check_ods_repetitions};
use super::shared_strings::check_shared_string_size;
use super::sheet::{MAX_CELLS, MAX_FILE_BYTES, Sheet, SheetRow, build_limit_error};
use super::sheet::{build_unreadable_error, check_limit, clean_cell};
use crate::error::{AppError, AppResult, ErrorCode};

pub const ZIP_SIGNATURE: &[u8] = b"PK\x03\x04";
pub const COMPOUND_FILE_SIGNATURE: &[u8] = b"\xD0\xCF\x11\xE0";

pub fn read_zipped_workbook(bytes: &[u8]) -> AppResult<Vec<Sheet>> {
    let mut archive = Archive::new(Cursor::new(bytes)).map_err(build_unreadable_error)?;
    check_inflated_size(&mut archive)?;
    if archive.index_for_name(ODS_CONTENT_PATH).is_none() {
        return read_xlsx(bytes);
    }
    check_ods_repetitions(&mut archive)?;
    match Ods::new(Cursor::new(bytes)) {
        Ok(workbook) => read_ranges(workbook),
        Err(OdsError::Password) => Err(build_password_error()),
        Err(error) => Err(build_unreadable_error(error)),
    }
}

/// A compound file is an xls workbook or an encrypted xlsx one.
pub fn read_compound_workbook(bytes: &[u8]) -> AppResult<Vec<Sheet>> {
    if let Err(XlsxError::Password) = Xlsx::new(Cursor::new(bytes)) {
        return Err(build_password_error());
    }
    check_shared_string_size(bytes)?;
    let mut options = XlsOptions::default();
    options.max_cells = MAX_CELLS;
    match Xls::new_with_options(Cursor::new(bytes), options) {
        Ok(workbook) => read_ranges(workbook),
        Err(XlsError::Password) => Err(build_password_error()),
        Err(XlsError::CellLimitExceeded { .. }) => Err(build_limit_error(MAX_CELLS, "cells")),
        Err(error) => Err(build_unreadable_error(error)),
    }
}

/// Streams the cells, because `worksheet_range` allocates a sheet's whole range first.
fn read_xlsx(bytes: &[u8]) -> AppResult<Vec<Sheet>> {
    let mut workbook = Xlsx::new(Cursor::new(bytes)).map_err(build_unreadable_error)?;
    let mut collector = CellCollector::default();
    for name in list_visible_sheets(&workbook) {
        let mut cells = workbook
            .worksheet_cells_reader(&name)
            .map_err(build_unreadable_error)?;
        while let Some(cell) = cells.next_cell().map_err(build_unreadable_error)? {
            let (row_index, column_index) = cell.get_position();
            let value = cell.get_value().clone().into();
            collector.add_cell(&name, row_index as usize, column_index as usize, &value)?;
        }
    }
    Ok(collector.sheets)
}

fn read_ranges<S: Read + Seek>(mut workbook: impl Reader<S>) -> AppResult<Vec<Sheet>> {
    let mut collector = CellCollector::default();
    for name in list_visible_sheets(&workbook) {
        let range = workbook.worksheet_range(&name);
        let range = range.map_err(|error| build_unreadable_error(format!("{error:?}")))?;
        let (top, left) = range.start().unwrap_or_default();
        for (row, column, value) in range.used_cells() {
            collector.add_cell(&name, top as usize + row, left as usize + column, value)?;
        }
    }
    Ok(collector.sheets)
}

fn list_visible_sheets<S: Read + Seek>(workbook: &impl Reader<S>) -> Vec<String> {
    (workbook.sheets_metadata().iter())
        .filter(|sheet| sheet.typ == SheetType::WorkSheet && sheet.visible == SheetVisible::Visible)
        .map(|sheet| sheet.name.clone())
        .collect()
}

/// Builds sheets from cells that arrive in reading order.
#[derive(Default)]
struct CellCollector {
    sheets: Vec<Sheet>,
    byte_count: usize,
    cell_count: usize,
}

impl CellCollector {
    fn add_cell(
        &mut self,
        sheet_name: &str,
        row_index: usize,
        column_index: usize,
        value: &Data,
    ) -> AppResult<()> {
        let text = format_cell(value);
        self.byte_count += text.len();
        check_limit(
            self.byte_count,
            MAX_FILE_BYTES,
            "bytes of text after decompression",
        )?;
        let text = clean_cell(&text);
        if text.is_empty() {
            return Ok(());
        }
        let (number, width) = (row_index + 1, column_index + 1);
        check_limit(number.saturating_mul(width), MAX_CELLS, "cells")?;

        if self.sheets.last().and_then(|sheet| sheet.name.as_deref()) != Some(sheet_name) {
            let name = Some(sheet_name.to_owned());
            self.sheets.push(Sheet {
                name,
                ..Sheet::default()
            });
        }
        let sheet = self.sheets.last_mut().expect("a sheet was pushed above");
        if sheet.rows.last().is_none_or(|row| row.number != number) {
            sheet.push_row(SheetRow {
                number,
                ..SheetRow::default()
            })?;
        }
        let cells = &mut sheet.rows.last_mut().expect("a row was pushed above").cells;
        self.cell_count += width.saturating_sub(cells.len());
        check_limit(self.cell_count, MAX_CELLS, "cells")?;
        cells.resize(width.max(cells.len()), String::new());
        cells[column_index] = text;
        Ok(())
    }
}

fn format_cell(value: &Data) -> String {
    match value {
        Data::DateTime(time) if time.is_datetime() => {
            let (year, month, day, ..) = time.to_ymd_hms_milli();
            format!("{year:04}-{month:02}-{day:02}")
        }
        // A fourth decimal keeps 1.234 from being read as a thousands group.
        Data::Float(number) if has_three_decimals(*number) => format!("{number:.4}"),
        _ => value.to_string(),
    }
}

fn has_three_decimals(number: f64) -> bool {
    let text = number.to_string();
    text.split_once('.')
        .is_some_and(|(_, fraction)| fraction.len() == 3)
}

fn build_password_error() -> AppError {
    let message = "file must not be password-protected";
    AppError::refused(ErrorCode::ImportFileProtected, message)
}
