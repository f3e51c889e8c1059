//! Dates in the spellings that spreadsheets and people use.

use jiff::civil::{Date, date};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

use super::columns::ImportField;
use super::rows::RejectionCause;
use super::values::strip_zero_fraction;
use crate::domain::time::{InputDate, add_days};

/// Day 0 of the serial numbers that a workbook shows for a date without a date format.
const SERIAL_EPOCH: Date = date(1899, 12, 30);
const MONTH_NAMES: &str =
    "january february march april may june july august september october november december";
const FILLER_WORDS: &str =
    "st nd rd th of t at monday tuesday wednesday thursday friday saturday sunday";

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum DateOrder {
    DayFirst,
    MonthFirst,
}

enum DateParts {
    Known {
        year: i32,
        month: i32,
        day: i32,
    },
    /// The day and the month, in the file's order.
    Unordered {
        year: i32,
        first: i32,
        second: i32,
    },
}

/// What the dates of one file say about their order.
#[derive(Debug, Default)]
pub struct DateOrderEvidence {
    has_day_first: bool,
    has_month_first: bool,
    /// The first date that is valid in both orders and differs between them.
    pub ambiguous_date: Option<String>,
}

impl DateOrderEvidence {
    pub fn add_cell(&mut self, cell: &str) {
        if let Some(DateParts::Unordered { first, second, .. }) = split_date(cell) {
            match (first, second) {
                (13..=31, 1..=12) => self.has_day_first = true,
                (1..=12, 13..=31) => self.has_month_first = true,
                (1..=12, 1..=12) if first != second && self.ambiguous_date.is_none() => {
                    self.ambiguous_date = Some(cell.to_owned());
                }
                _ => {}
            }
        }
    }

    /// Returns `None` when the file shows neither order, or both.
    pub fn infer_order(&self) -> Option<DateOrder> {
        match (self.has_day_first, self.has_month_first) {
            (true, false) => Some(DateOrder::DayFirst),
            (false, true) => Some(DateOrder::MonthFirst),
            _ => None,
        }
    }
}

pub fn parse_date(
    cell: &str,
    field: ImportField,
    order: Option<DateOrder>,
    today: Date,
) -> Result<Date, RejectionCause> {
    let (year, month, day) = match split_date(cell).ok_or(RejectionCause::InvalidDate)? {
        DateParts::Known { year, month, day } => (year, month, day),
        DateParts::Unordered {
            year,
            first,
            second,
        } => match order {
            Some(DateOrder::DayFirst) => (year, second, first),
            Some(DateOrder::MonthFirst) => (year, first, second),
            None if first == second || first.max(second) > 12 => {
                (year, first.min(second), first.max(second))
            }
            None => return Err(RejectionCause::AmbiguousDate),
        },
    };
    let build_date = |year: i32| {
        let date = Date::new(
            year.try_into().ok()?,
            month.try_into().ok()?,
            day.try_into().ok()?,
        );
        InputDate::try_from(date.ok()?).ok().map(InputDate::get)
    };
    let latest_date = match field {
        ImportField::BirthDate => today,
        ImportField::EndDate => Date::MAX,
        _ => add_days(today, 3650),
    };
    let date = match year {
        0..100 => build_date(2000 + year)
            .filter(|date| *date <= latest_date)
            .or_else(|| build_date(1900 + year)),
        _ => build_date(year).filter(|date| *date <= latest_date),
    };
    date.ok_or(RejectionCause::InvalidDate)
}

fn split_date(cell: &str) -> Option<DateParts> {
    let text = deunicode::deunicode(strip_zero_fraction(cell)).to_lowercase();
    // Drop the time of day, from the hour before the first colon.
    let text = match text.split_once(':') {
        Some((head, _)) => head.trim_end_matches(|character: char| character.is_ascii_digit()),
        None => &text,
    };
    let numbers: Vec<&str> = split_runs(text, char::is_ascii_digit).collect();
    let mut named_month = None;
    for word in split_runs(text, char::is_ascii_alphabetic) {
        let is_abbreviation_of =
            |name: &str| name == word || (word.len() >= 3 && name.starts_with(word));
        match (1..)
            .zip(MONTH_NAMES.split(' '))
            .find(|(_, name)| is_abbreviation_of(name))
        {
            Some((month, _)) if named_month.is_none() => named_month = Some(month),
            None if FILLER_WORDS.split(' ').any(is_abbreviation_of) => {}
            _ => return None,
        }
    }

    let build_known = |year: &str, month: i32, day: &str| {
        Some(DateParts::Known {
            year: parse_year(year)?,
            month,
            day: day.parse().ok()?,
        })
    };
    match (numbers.as_slice(), named_month) {
        ([year, day], Some(month)) if year.len() == 4 => build_known(year, month, day),
        ([day, year], Some(month)) => build_known(year, month, day),
        ([year, month, day], None) if year.len() == 4 => {
            build_known(year, month.parse().ok()?, day)
        }
        ([first, second, year], None) => Some(DateParts::Unordered {
            year: parse_year(year)?,
            first: first.parse().ok()?,
            second: second.parse().ok()?,
        }),
        ([digits], None) if digits.len() == 8 => {
            build_known(&digits[..4], digits[4..6].parse().ok()?, &digits[6..])
        }
        ([serial], None) if serial.len() == 5 => {
            let date = add_days(SERIAL_EPOCH, serial.parse().ok()?);
            let (year, month, day) = (date.year().into(), date.month().into(), date.day().into());
            Some(DateParts::Known { year, month, day })
        }
        _ => None,
    }
}

fn parse_year(digits: &str) -> Option<i32> {
    let is_complete = digits.len() == 2 || (digits.len() == 4 && !digits.starts_with('0'));
    digits.parse().ok().filter(|_| is_complete)
}

fn split_runs(text: &str, is_included: fn(&char) -> bool) -> impl Iterator<Item = &str> {
    text.split(move |character| !is_included(&character))
        .filter(|run| !run.is_empty())
}

#[cfg(test)]
mod tests {
    use super::*;

    const TODAY: Date = date(2027, 1, 10);

    fn parse_end_date(cell: &str) -> Result<Date, RejectionCause> {
        parse_date(cell, ImportField::EndDate, None, TODAY)
    }

    #[test]
    fn date_spellings_give_one_date() {
        for cell in [
            "2027-01-31",
            "2027/1/31",
            "31/01/2027",
            "01/31/2027",
            "31.01.27",
            "31-Jan-27",
            "Jan 31, 2027",
            "Sunday, 31st January 2027",
            "31JAN2027",
            "20270131",
            "46418",
            "2027-01-31T00:00:00Z",
            "1/31/2027 12:00 AM",
        ] {
            assert_eq!(parse_end_date(cell), Ok(date(2027, 1, 31)), "{cell}");
        }
    }

    #[test]
    fn incomplete_or_impossible_date_is_invalid() {
        for cell in [
            "31/02/2027",
            "Jan 2027",
            "31-Jan",
            "31/01/202",
            "2027",
            "soon",
            "#####",
        ] {
            assert_eq!(
                parse_end_date(cell),
                Err(RejectionCause::InvalidDate),
                "{cell}"
            );
        }
    }

    #[test]
    fn date_valid_in_both_orders_is_ambiguous() {
        assert_eq!(
            parse_end_date("05/04/2027"),
            Err(RejectionCause::AmbiguousDate)
        );
    }

    #[test]
    fn two_digit_birth_year_is_in_the_past() {
        let parse = |cell| parse_date(cell, ImportField::BirthDate, None, TODAY);
        assert_eq!(parse("31-Jan-27"), Ok(date(1927, 1, 31)));
        assert_eq!(parse("31-Jan-05"), Ok(date(2005, 1, 31)));
    }

    #[test]
    fn file_with_both_orders_has_no_inferred_order() {
        let mut evidence = DateOrderEvidence::default();
        evidence.add_cell("31/01/2027");
        evidence.add_cell("01/31/2027");
        assert_eq!(evidence.infer_order(), None);
    }
}
