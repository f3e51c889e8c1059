//! A file's cells as text, and the limits on their number and size.

use crate::domain::csv_cells::unescape_text;
use crate::error::{AppError, AppResult, ErrorCode};

/// Limits both the upload and the text of a workbook's cells after decompression.
pub const MAX_FILE_BYTES: usize = 10 * 1024 * 1024;
pub const MAX_MEMBER_ROWS: usize = 50_000;
/// Counts the blank cells inside a sheet's range too.
pub const MAX_CELLS: usize = 4_000_000;
/// The header is among this many rows at the top of a sheet.
pub const HEADER_SEARCH_ROWS: usize = 50;

#[derive(Debug, Default)]
pub struct Sheet {
    /// `None` for delimited text.
    pub name: Option<String>,
    /// Excludes blank rows.
    pub rows: Vec<SheetRow>,
}

#[derive(Debug, Default)]
pub struct SheetRow {
    /// 1-based, as a spreadsheet program shows it.
    pub number: usize,
    pub cells: Vec<String>,
    pub has_unclosed_quote: bool,
}

impl SheetRow {
    pub fn get_cell(&self, column_index: usize) -> &str {
        self.cells.get(column_index).map_or("", String::as_str)
    }

    pub fn iter_filled_cells(&self) -> impl Iterator<Item = &str> {
        let cells = self.cells.iter().map(String::as_str);
        cells.filter(|cell| !cell.is_empty())
    }
}

impl Sheet {
    /// Stops a reader early. The exact limit applies once the title rows and footers are known.
    pub fn push_row(&mut self, row: SheetRow) -> AppResult<()> {
        if self.rows.len() >= MAX_MEMBER_ROWS + 2 * HEADER_SEARCH_ROWS {
            return Err(build_limit_error(MAX_MEMBER_ROWS, "member rows"));
        }
        self.rows.push(row);
        Ok(())
    }
}

/// Removes invisible characters, padding, and the two guards against formula evaluation that
/// exports use: `'=text` and `="text"`.
pub fn clean_cell(text: &str) -> String {
    let is_invisible = |character| {
        matches!(
            character,
            '\u{200b}' | '\u{200e}' | '\u{200f}' | '\u{202a}'..='\u{202e}' | '\u{feff}'
        )
    };
    let visible = text.replace(is_invisible, "");
    let trimmed = visible.trim();
    // The apostrophe of a name such as 't Hart is no guard.
    let unescaped =
        Some(unescape_text(trimmed)).filter(|rest| !rest.starts_with(char::is_alphabetic));
    let unwrapped = trimmed
        .strip_prefix("=\"")
        .and_then(|rest| rest.strip_suffix('"'));
    unwrapped.or(unescaped).unwrap_or(trimmed).trim().to_owned()
}

pub fn check_limit(count: usize, limit: usize, unit: &str) -> AppResult<()> {
    if count > limit {
        return Err(build_limit_error(limit, unit));
    }
    Ok(())
}

pub fn build_limit_error(limit: usize, unit: &str) -> AppError {
    let message = format!("file must have at most {limit} {unit}");
    AppError::refused(ErrorCode::PayloadTooLarge, message)
}

pub fn build_unreadable_error(cause: impl std::fmt::Display) -> AppError {
    let message = format!("file must be CSV, xlsx, xls or ods: {cause}");
    AppError::refused(ErrorCode::ImportFileUnreadable, message)
}
