//! Reading members from a spreadsheet: bytes to sheets, sheets to columns, rows to values.

mod amounts;
mod archive;
pub mod columns;
pub mod dates;
mod delimited;
pub mod file;
pub mod rows;
mod shared_strings;
pub mod sheet;
mod values;
mod workbook;
