//! A whole file: its sheet, its columns, the conventions of its values, and its rows.

use std::sync::Arc;

use serde::Serialize;
use utoipa::ToSchema;

use super::amounts::infer_decimal_separator;
use super::columns::{
    ColumnMapping, ImportField, count_known_headers, find_header_index, guess_fields,
};
use super::dates::{DateOrder, DateOrderEvidence};
use super::delimited::read_delimited;
use super::rows::{ImportContext, MemberValues, Rejection, RowParser};
use super::sheet::{MAX_MEMBER_ROWS, Sheet, SheetRow, check_limit};
use super::values::{build_comparison_key, has_phone_length};
use super::workbook::{
    COMPOUND_FILE_SIGNATURE, ZIP_SIGNATURE, read_compound_workbook, read_zipped_workbook,
};
use crate::error::{AppError, AppResult, ErrorCode};

const MAX_COLUMNS: usize = 500;
const DATE_FIELDS: [ImportField; 4] = [
    ImportField::EndDate,
    ImportField::StartDate,
    ImportField::JoinedOn,
    ImportField::BirthDate,
];

/// The user's corrections to what is otherwise inferred from the file.
#[derive(Debug, Default)]
pub struct ReadOptions {
    pub sheet_name: Option<String>,
    pub mapping: Option<Vec<Option<ImportField>>>,
    pub date_order: Option<DateOrder>,
}

#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportColumn {
    /// Empty when the column has no header.
    pub header: String,
    /// The column's first value, or empty.
    pub sample: String,
    /// `null` when the column is not imported.
    #[schema(required = true)]
    pub field: Option<ImportField>,
}

/// How the file was read.
#[derive(Debug, Clone, Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct ImportLayout {
    /// The visible sheets of a workbook that are not empty.
    pub sheet_names: Vec<String>,
    #[schema(required = true)]
    pub sheet_name: Option<String>,
    pub columns: Vec<ImportColumn>,
    /// Whether `columns` include a name and a phone number.
    pub has_required_fields: bool,
    /// The requested order, otherwise the one that the file's dates show.
    #[schema(required = true)]
    pub date_order: Option<DateOrder>,
    /// A date that differs between the two orders. With a null `dateOrder`, the user must choose.
    #[schema(required = true)]
    pub ambiguous_date: Option<String>,
}

pub struct ParsedRow {
    pub source: SheetRow,
    pub values: Result<Arc<MemberValues>, Rejection>,
}

pub struct ParsedFile {
    pub layout: ImportLayout,
    pub mapping: ColumnMapping,
    pub rows: Vec<ParsedRow>,
}

pub fn parse_file(
    bytes: &[u8],
    options: ReadOptions,
    context: &ImportContext,
) -> AppResult<ParsedFile> {
    let sheets = read_sheets(bytes, context)?;
    let sheet_names = sheets
        .iter()
        .filter_map(|sheet| sheet.name.clone())
        .collect();
    let Sheet {
        name: sheet_name,
        mut rows,
    } = select_sheet(sheets, options.sheet_name)?;

    let header = find_header_index(&rows).and_then(|index| rows.drain(..=index).next_back());
    let mut headers = header.map(|row| row.cells).unwrap_or_default();
    let max_cell_count = (sheet_name.is_none() && !headers.is_empty()).then_some(headers.len());
    rows.retain(|row| row.cells != headers && !is_decoration(row));
    let column_count = rows
        .iter()
        .map(|row| row.cells.len())
        .fold(headers.len(), usize::max);
    check_limit(column_count, MAX_COLUMNS, "columns")?;
    headers.resize(column_count, String::new());

    let fields = match options.mapping {
        Some(fields) if fields.len() == column_count => fields,
        Some(fields) => {
            let message = format!("must have {column_count} entries, got {}", fields.len());
            return Err(AppError::invalid_field("mapping", message));
        }
        None => guess_fields(&headers, context.branch_ids.len() > 1),
    };
    let mapping = ColumnMapping::new(&headers, &fields);
    rows.retain(|row| !is_footer(row, &mapping));
    check_limit(rows.len(), MAX_MEMBER_ROWS, "member rows")?;
    if rows.is_empty() {
        return Err(build_empty_error());
    }

    let mut evidence = DateOrderEvidence::default();
    for field in DATE_FIELDS {
        let cells = rows.iter().filter_map(|row| mapping.find_value(row, field));
        cells.for_each(|cell| evidence.add_cell(cell));
    }
    let amounts = rows
        .iter()
        .filter_map(|row| mapping.find_value(row, ImportField::Balance));
    let parser = RowParser {
        context,
        mapping: &mapping,
        date_order: options.date_order.or(evidence.infer_order()),
        decimal_separator: infer_decimal_separator(amounts),
        max_cell_count,
    };
    let layout = ImportLayout {
        sheet_names,
        sheet_name,
        columns: describe_columns(headers, &fields, &rows),
        has_required_fields: mapping.has_required_fields(),
        date_order: parser.date_order,
        ambiguous_date: evidence.ambiguous_date,
    };
    let rows = (rows.into_iter())
        .map(|source| ParsedRow {
            values: parser.parse_row(&source).map(Arc::new),
            source,
        })
        .collect();
    Ok(ParsedFile {
        layout,
        mapping,
        rows,
    })
}

/// The content decides the format, since exports often have the wrong extension.
fn read_sheets(bytes: &[u8], context: &ImportContext) -> AppResult<Vec<Sheet>> {
    if bytes.starts_with(ZIP_SIGNATURE) {
        read_zipped_workbook(bytes)
    } else if bytes.starts_with(COMPOUND_FILE_SIGNATURE) {
        read_compound_workbook(bytes)
    } else {
        Ok(vec![read_delimited(bytes, &context.gym.country_code)?])
    }
}

/// Defaults to the first of the sheets with the most known headers.
fn select_sheet(sheets: Vec<Sheet>, name: Option<String>) -> AppResult<Sheet> {
    if name.is_some() {
        let sheet = sheets.into_iter().find(|sheet| sheet.name == name);
        return sheet
            .ok_or_else(|| AppError::invalid_field("sheetName", "must be one of sheetNames"));
    }
    let count_headers = |sheet: &Sheet| {
        find_header_index(&sheet.rows).map_or(0, |index| {
            count_known_headers(sheet.rows[index].iter_filled_cells())
        })
    };
    sheets
        .into_iter()
        .rev()
        .max_by_key(count_headers)
        .ok_or_else(build_empty_error)
}

/// A rule such as `-----`, or a code fence.
fn is_decoration(row: &SheetRow) -> bool {
    !row.iter_filled_cells()
        .any(|cell| cell.contains(char::is_alphanumeric))
}

/// A total has no phone number, unlike a customer called Total Fitness.
fn is_footer(row: &SheetRow, mapping: &ColumnMapping) -> bool {
    let Some(first_cell) = row.iter_filled_cells().next() else {
        return false;
    };
    let first_word = first_cell.split([' ', ':']).next().unwrap_or_default();
    let is_total = matches!(
        build_comparison_key(first_word).as_str(),
        "total" | "totals" | "subtotal"
    ) || build_comparison_key(first_cell).starts_with("grandtotal");
    is_total
        && !mapping
            .iter_values(row, ImportField::Phone)
            .any(has_phone_length)
}

fn describe_columns(
    headers: Vec<String>,
    fields: &[Option<ImportField>],
    rows: &[SheetRow],
) -> Vec<ImportColumn> {
    let find_sample = |index| {
        rows.iter()
            .map(|row| row.get_cell(index))
            .find(|cell| !cell.is_empty())
    };
    (headers.into_iter().enumerate())
        .map(|(index, header)| ImportColumn {
            header,
            sample: find_sample(index).unwrap_or_default().to_owned(),
            field: fields[index],
        })
        .collect()
}

fn build_empty_error() -> AppError {
    AppError::refused(
        ErrorCode::ImportFileEmpty,
        "file must have at least 1 member row",
    )
}
