//! One row of a sheet as a member's values, or the cause of its rejection.

use std::collections::HashMap;

use jiff::civil::Date;
use serde::Serialize;
use utoipa::ToSchema;

use super::amounts::parse_amount;
use super::columns::{ColumnMapping, ImportField};
use super::dates::{DateOrder, parse_date};
use super::sheet::SheetRow;
use super::values::{parse_gender, parse_phone, parse_sessions_left, strip_zero_fraction};
use crate::domain::contact::Email;
use crate::domain::gyms::Gym;
use crate::domain::ids::BranchId;
use crate::domain::members::{BiometricId, Gender};
use crate::domain::money::Money;
use crate::domain::text::{Name, ShortText, collapse_whitespace};

pub use super::values::build_comparison_key;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum RejectionCause {
    UnclosedQuote,
    ExtraCells,
    MissingName,
    MissingPhone,
    InvalidText,
    InvalidPhone,
    PhoneLostDigits,
    InvalidEmail,
    InvalidGender,
    InvalidDate,
    AmbiguousDate,
    EndBeforeStart,
    InvalidSessions,
    MissingSessions,
    InvalidAmount,
    AmbiguousAmount,
    ConflictingBalance,
    UnknownBranch,
    DuplicateBiometricId,
}

#[derive(Debug, Clone, Copy)]
pub struct Rejection {
    pub cause: RejectionCause,
    /// `None` when the whole row is at fault.
    pub field: Option<ImportField>,
}

impl RejectionCause {
    pub fn attribute_to(self, field: ImportField) -> Rejection {
        Rejection {
            cause: self,
            field: Some(field),
        }
    }
}

#[derive(Debug)]
pub struct MemberValues {
    pub name: Name,
    /// E.164.
    pub phone: String,
    pub email: Option<Email>,
    pub gender: Option<Gender>,
    pub birth_date: Option<Date>,
    pub emergency_contact: Option<ShortText>,
    pub biometric_id: Option<BiometricId>,
    pub branch_id: BranchId,
    pub plan_name: Option<Name>,
    pub joined_on: Option<Date>,
    pub start_date: Option<Date>,
    pub end_date: Option<Date>,
    pub sessions_left: Option<i32>,
    pub balance: Money,
}

/// What reading a file needs to know of the gym.
pub struct ImportContext {
    pub gym: Gym,
    pub today: Date,
    /// The branch of a row that names none.
    pub default_branch_id: BranchId,
    /// By the comparison key of the branch's name.
    pub branch_ids: HashMap<String, BranchId>,
}

pub struct RowParser<'a> {
    pub context: &'a ImportContext,
    pub mapping: &'a ColumnMapping,
    pub date_order: Option<DateOrder>,
    pub decimal_separator: Option<char>,
    /// The header's width in delimited text, where a longer row has shifted columns.
    pub max_cell_count: Option<usize>,
}

impl RowParser<'_> {
    pub fn parse_row(&self, row: &SheetRow) -> Result<MemberValues, Rejection> {
        use {ImportField as Field, RejectionCause as Cause};
        self.check_structure(row)
            .map_err(|cause| Rejection { cause, field: None })?;
        let ImportContext { gym, today, .. } = self.context;
        let read_date = |field| {
            self.parse_field(row, field, |cell| {
                parse_date(cell, field, self.date_order, *today)
            })
        };
        let values = MemberValues {
            name: self.parse_name(row)?,
            phone: self
                .parse_field(row, Field::Phone, |cell| {
                    parse_phone(cell, &gym.country_code)
                })?
                .ok_or(Cause::MissingPhone.attribute_to(Field::Phone))?,
            email: self.parse_field(row, Field::Email, |cell| {
                let address = cell.trim_start_matches("mailto:");
                address.parse().map_err(|_| Cause::InvalidEmail)
            })?,
            gender: self
                .parse_field(row, Field::Gender, parse_gender)?
                .flatten(),
            birth_date: read_date(Field::BirthDate)?,
            emergency_contact: self.parse_emergency_contact(row)?,
            biometric_id: self.parse_field(row, Field::BiometricId, |cell| {
                parse_text(strip_zero_fraction(cell))
            })?,
            branch_id: self
                .parse_field(row, Field::Branch, |cell| {
                    let branch_id = self.context.branch_ids.get(&build_comparison_key(cell));
                    branch_id.copied().ok_or(Cause::UnknownBranch)
                })?
                .unwrap_or(self.context.default_branch_id),
            plan_name: self.parse_field(row, Field::Plan, parse_text)?,
            joined_on: read_date(Field::JoinedOn)?,
            start_date: read_date(Field::StartDate)?,
            end_date: read_date(Field::EndDate)?,
            sessions_left: self
                .parse_field(row, Field::SessionsLeft, parse_sessions_left)?
                .flatten(),
            balance: self
                .parse_field(row, Field::Balance, |cell| {
                    parse_amount(cell, self.decimal_separator, &gym.currency)
                })?
                .unwrap_or_default(),
        };
        if values.end_date.is_some() && values.end_date < values.start_date {
            return Err(Cause::EndBeforeStart.attribute_to(Field::EndDate));
        }
        Ok(values)
    }

    fn check_structure(&self, row: &SheetRow) -> Result<(), RejectionCause> {
        let mut extra_cells = row
            .cells
            .iter()
            .skip(self.max_cell_count.unwrap_or(usize::MAX));
        if row.has_unclosed_quote {
            Err(RejectionCause::UnclosedQuote)
        } else if extra_cells.any(|cell| !cell.is_empty()) {
            Err(RejectionCause::ExtraCells)
        } else {
            Ok(())
        }
    }

    fn parse_field<T>(
        &self,
        row: &SheetRow,
        field: ImportField,
        parse: impl FnOnce(&str) -> Result<T, RejectionCause>,
    ) -> Result<Option<T>, Rejection> {
        let value = self.mapping.find_value(row, field).map(parse);
        value.transpose().map_err(|cause| cause.attribute_to(field))
    }

    fn parse_name(&self, row: &SheetRow) -> Result<Name, Rejection> {
        let find_value = |field| self.mapping.find_value(row, field);
        let last_name = find_value(ImportField::LastName).unwrap_or_default();
        let name = match find_value(ImportField::Name) {
            Some(name) if name.to_lowercase().contains(&last_name.to_lowercase()) => {
                name.to_owned()
            }
            name => {
                let first_name = name.or(find_value(ImportField::FirstName));
                format!("{} {last_name}", first_name.unwrap_or_default())
            }
        };
        let name = match name.trim() {
            "" => Err(RejectionCause::MissingName),
            name => parse_text(name),
        };
        name.map_err(|cause| cause.attribute_to(ImportField::Name))
    }

    /// Joins the contact's name and number when they have a column each.
    fn parse_emergency_contact(&self, row: &SheetRow) -> Result<Option<ShortText>, Rejection> {
        let field = ImportField::EmergencyContact;
        self.parse_field(row, field, |_| {
            parse_text(
                &self
                    .mapping
                    .iter_values(row, field)
                    .collect::<Vec<_>>()
                    .join(" "),
            )
        })
    }
}

/// U+FFFD stands for bytes that the file's encoding does not define.
fn parse_text<T: std::str::FromStr>(cell: &str) -> Result<T, RejectionCause> {
    let text = collapse_whitespace(cell).parse().ok();
    text.filter(|_| !cell.contains(char::REPLACEMENT_CHARACTER))
        .ok_or(RejectionCause::InvalidText)
}
