//! Finding the header row and the member field that each column holds.

use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::sheet::{HEADER_SEARCH_ROWS, SheetRow};
use super::values::{build_comparison_key, has_phone_length, is_placeholder};

/// A member's row may contain one word that is also a header, such as `Member`.
pub const MIN_KNOWN_HEADERS: usize = 2;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Hash, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ImportField {
    Name,
    FirstName,
    LastName,
    Phone,
    Email,
    Gender,
    BirthDate,
    EmergencyContact,
    BiometricId,
    Branch,
    Plan,
    JoinedOn,
    StartDate,
    EndDate,
    SessionsLeft,
    Balance,
}

/// Comparison keys of whole headers. Of two columns for one field, the earlier header wins.
#[rustfmt::skip]
const KNOWN_HEADERS: &[(ImportField, &str)] = &[
    (ImportField::Name, "fullname membername membersname clientname customername name"),
    (ImportField::FirstName, "firstname givenname forename"),
    (ImportField::Name, "member customer client"),
    (ImportField::LastName, "lastname surname familyname"),
    (ImportField::Phone, "mobile mobileno mobilenumber mobilephone mob mobno cellphone cell phone \
        phoneno phonenumber telephone tel contactno contactnumber whatsapp whatsappno \
        whatsappnumber contact"),
    (ImportField::Email, "email emailaddress emailid emailname"),
    (ImportField::Gender, "gender sex"),
    (ImportField::BirthDate, "dateofbirth birthdate birthday dob"),
    (ImportField::EmergencyContact, "emergencycontact emergencycontactname emergcontact \
        emergencyphone emergencycontactphone emergencycontactnumber emergphone"),
    (ImportField::BiometricId, "biometricid machineid enrollno"),
    (ImportField::Branch, "branch branchname primarylocation locationname location"),
    (ImportField::Plan, "plan planname package packagename membershipname membershipplan \
        membershiplabel membership membershiptype"),
    (ImportField::JoinedOn, "joined joinedon joindate joiningdate dateofjoining datejoined doj \
        membersince signupdate"),
    (ImportField::StartDate, "membershipstartdate mbrbegindate startdate begindate activedate"),
    (ImportField::EndDate, "membershipexpirydate membershipenddate mbrenddate enddate expirydate \
        expirationdate expdate expiry expires validtill validuntil validupto"),
    (ImportField::SessionsLeft, "sessionsleft sessionsremaining creditsremaining remaining"),
    (ImportField::Balance, "balance balancedue amountunpaid amountdue dueamount pendingamount \
        outstanding due dues pending"),
];

/// Returns the field that `header` names and its rank, lower first.
/// A unit in brackets, as in `Balance (INR)`, is ignored.
fn look_up_header(header: &str) -> Option<(ImportField, usize)> {
    let is_unit = |rest: &str| !rest.contains(char::is_lowercase) || rest.contains("yy");
    let name = match header.split_once(['(', '[']) {
        Some((name, rest)) if is_unit(rest) => name,
        _ => header,
    };
    let key = build_comparison_key(name);
    (KNOWN_HEADERS.iter())
        .flat_map(|(field, keys)| keys.split(' ').map(move |known| (*field, known)))
        .enumerate()
        .find_map(|(rank, (field, known))| (known == key).then_some((field, rank)))
}

pub fn count_known_headers<'a>(cells: impl Iterator<Item = &'a str>) -> usize {
    cells.filter_map(look_up_header).count()
}

/// Returns the index of the header in `rows`, or `None` when the members have no header.
pub fn find_header_index(rows: &[SheetRow]) -> Option<usize> {
    let candidates = &rows[..rows.len().min(HEADER_SEARCH_ROWS)];
    if let Some(index) = candidates
        .iter()
        .position(|row| count_known_headers(row.iter_filled_cells()) >= MIN_KNOWN_HEADERS)
    {
        return Some(index);
    }
    // Unknown headers: the widest row above the first that may be a member.
    let is_member = |row: &SheetRow| {
        row.iter_filled_cells().count() >= 2 && row.iter_filled_cells().any(has_phone_length)
    };
    let first_member_index = candidates.iter().position(is_member).unwrap_or(1);
    (0..first_member_index.min(rows.len()))
        .max_by_key(|index| rows[*index].iter_filled_cells().count())
}

/// Returns the field of each of `headers`.
pub fn guess_fields(headers: &[String], has_several_branches: bool) -> Vec<Option<ImportField>> {
    let matches: Vec<_> = headers
        .iter()
        .map(|header| look_up_header(header))
        .collect();
    let is_outranked = |index: usize, field: ImportField, rank: usize| {
        matches.iter().enumerate().any(|(other_index, other)| {
            other.is_some_and(|(other_field, other_rank)| {
                let is_rival = other_field == field
                    || (field, other_field) == (ImportField::Name, ImportField::FirstName);
                is_rival && (other_rank, other_index) < (rank, index)
            })
        })
    };
    let select_field = |(index, found): (usize, &Option<(ImportField, usize)>)| match (*found)? {
        (field @ (ImportField::Phone | ImportField::EmergencyContact), _) => Some(field),
        (ImportField::Branch, _) if !has_several_branches => None,
        (field, rank) => (!is_outranked(index, field, rank)).then_some(field),
    };
    matches.iter().enumerate().map(select_field).collect()
}

/// The columns that hold a field, in order of preference.
pub struct ColumnMapping(Vec<(ImportField, usize)>);

impl ColumnMapping {
    pub fn new(headers: &[String], fields: &[Option<ImportField>]) -> Self {
        let mut columns: Vec<_> = (fields.iter().enumerate())
            .filter_map(|(index, field)| Some(((*field)?, index)))
            .collect();
        columns.sort_by_cached_key(|(_, index)| {
            look_up_header(&headers[*index]).map_or(0, |(_, rank)| rank)
        });
        Self(columns)
    }

    pub fn has_required_fields(&self) -> bool {
        let has_field = |expected| self.0.iter().any(|(field, _)| *field == expected);
        has_field(ImportField::Phone)
            && (has_field(ImportField::Name) || has_field(ImportField::FirstName))
    }

    /// Skips blank cells and placeholders such as `N/A`.
    pub fn iter_values<'a>(
        &self,
        row: &'a SheetRow,
        field: ImportField,
    ) -> impl Iterator<Item = &'a str> {
        (self.0.iter())
            .filter(move |(other, _)| *other == field)
            .map(|(_, index)| row.get_cell(*index))
            .filter(move |cell| !is_placeholder(cell, field))
    }

    pub fn find_value<'a>(&self, row: &'a SheetRow, field: ImportField) -> Option<&'a str> {
        self.iter_values(row, field).next()
    }
}
