//! The cells of an exported CSV file. Users' text stays text in a spreadsheet.

use jiff::civil::{Date, Time};

use super::money::Money;

const TEXT_MARKER: char = '\'';
/// The characters that start a formula, with their full-width forms.
const FORMULA_STARTS: [char; 10] = ['=', '+', '-', '@', '\t', '\r', '＝', '＋', '－', '＠'];
/// Excel shows a longer number in scientific notation, and keeps only 15 of its digits.
const MAX_PLAIN_DIGITS: usize = 11;
/// The other characters of a number, a date or a time: `12E3`, `3-4`, `1/2`, `10:30`, `5%`.
const NUMBER_SYMBOLS: [char; 8] = ['E', 'e', '.', ',', '-', '/', ':', '%'];

/// A field as it is written. Converting from text escapes it; other values are left as they are.
#[derive(Debug, Default, PartialEq, Eq)]
pub struct Cell(String);

/// Builds an array of cells from values of different types.
macro_rules! build_cells {
    ($($value:expr),+ $(,)?) => {
        [$($crate::domain::csv_cells::Cell::from($value)),+]
    };
}

pub(crate) use build_cells;

/// Prefixes an apostrophe to text that a spreadsheet would run as a formula or alter as a number.
pub fn escape_text(text: &str) -> String {
    if is_altered_number(text) || text.starts_with(FORMULA_STARTS) || text.starts_with(TEXT_MARKER)
    {
        format!("{TEXT_MARKER}{text}")
    } else {
        text.to_owned()
    }
}

fn is_altered_number(text: &str) -> bool {
    let is_digit = |character: char| character.is_ascii_digit();
    let is_numeric = |character: char| is_digit(character) || NUMBER_SYMBOLS.contains(&character);
    let has_leading_zero = text.len() > 1 && text.starts_with('0');
    text.starts_with(is_digit)
        && text.chars().all(is_numeric)
        && (text.contains(NUMBER_SYMBOLS) || has_leading_zero || text.len() > MAX_PLAIN_DIGITS)
}

/// Reverses `escape_text`.
pub fn unescape_text(field: &str) -> &str {
    field.strip_prefix(TEXT_MARKER).unwrap_or(field)
}

impl AsRef<[u8]> for Cell {
    fn as_ref(&self) -> &[u8] {
        self.0.as_bytes()
    }
}

impl From<&str> for Cell {
    fn from(text: &str) -> Self {
        Self(escape_text(text))
    }
}

impl From<String> for Cell {
    fn from(text: String) -> Self {
        text.as_str().into()
    }
}

impl From<Time> for Cell {
    fn from(time: Time) -> Self {
        Self(time.strftime("%H:%M").to_string())
    }
}

impl<T: Into<Cell>> From<Option<T>> for Cell {
    fn from(value: Option<T>) -> Self {
        value.map(Into::into).unwrap_or_default()
    }
}

macro_rules! impl_plain_cell {
    ($($value_type:ty),+) => {$(
        impl From<$value_type> for Cell {
            fn from(value: $value_type) -> Self {
                Self(value.to_string())
            }
        }
    )+};
}

impl_plain_cell!(Money, Date, i32, i64);

#[cfg(test)]
mod tests {
    use proptest::prelude::*;

    use super::*;
    use crate::domain::test_support::parse_money;

    #[test]
    fn formulas_are_escaped() {
        for text in ["=SUM(A1)", "+919876543210", "-2+3", "@cmd", "\t=1", "＝1"] {
            assert_eq!(escape_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn digits_are_escaped_only_when_a_spreadsheet_would_alter_them() {
        let escaped = ["42", "0042", "123456789012"].map(escape_text);
        assert_eq!(escaped, ["42", "'0042", "'123456789012"]);
    }

    #[test]
    fn text_that_reads_as_a_number_a_date_or_a_time_is_escaped() {
        for text in ["12E3", "3-4", "1/2", "10:30", "1.50", "5%"] {
            assert_eq!(escape_text(text), format!("'{text}"));
        }
    }

    #[test]
    fn negative_amount_is_not_escaped() {
        assert_eq!(Cell::from(parse_money("-600")).as_ref(), b"-600.00");
    }

    proptest! {
        #[test]
        fn unescape_reverses_escape(text in "['=+0-9a-z -]{0,14}") {
            let escaped = escape_text(&text);
            prop_assert_eq!(unescape_text(&escaped), text);
        }
    }
}
