//! Names, phone numbers and other short values as people type them.

use deunicode::deunicode_char;

use super::columns::ImportField;
use super::rows::RejectionCause;
use crate::domain::contact::{CountryCode, normalize_phone};
use crate::domain::members::Gender;

const MIN_PHONE_DIGITS: usize = 7;
/// Fewer digits without a plus are more likely a mistyped national number than a foreign one.
const MIN_FOREIGN_PHONE_DIGITS: usize = 12;
const MAX_SESSIONS: i32 = 3650;

/// Ignores case, spacing, punctuation and Latin accents. Other scripts are not transliterated,
/// which would make different names equal.
pub fn build_comparison_key(text: &str) -> String {
    let mut key = String::with_capacity(text.len());
    for character in text.chars().flat_map(char::to_lowercase) {
        if character.is_ascii_alphanumeric() {
            key.push(character);
        } else if matches!(character, '\u{c0}'..='\u{36f}' | '\u{1e00}'..='\u{1eff}' | '\u{ff01}'..='\u{ff5e}')
        {
            let ascii = deunicode_char(character).unwrap_or_default();
            key.extend(ascii.chars().filter(char::is_ascii_alphanumeric));
        } else if character.is_alphanumeric() {
            key.push(character);
        }
    }
    key
}

pub fn is_placeholder(cell: &str, field: ImportField) -> bool {
    let is_any_of = |words: &[&str]| words.iter().any(|word| cell.eq_ignore_ascii_case(word));
    // Na and Nil are names.
    let is_name = matches!(
        field,
        ImportField::Name | ImportField::FirstName | ImportField::LastName
    );
    cell.chars()
        .all(|character| matches!(character, '-' | '–' | '—' | '.'))
        || is_any_of(&["n/a", "#n/a", "n.a.", "\\n"])
        || (!is_name && is_any_of(&["na", "nan", "nil", "none", "null", "0000-00-00"]))
}

pub fn has_phone_length(cell: &str) -> bool {
    cell.chars()
        .filter(|character| character.is_numeric())
        .count()
        >= MIN_PHONE_DIGITS
}

/// Removes the `.0` that a program adds when it treats digits as a number.
pub fn strip_zero_fraction(text: &str) -> &str {
    let integer = [".0", ".00", ",0", ",00"]
        .iter()
        .find_map(|suffix| text.strip_suffix(suffix));
    integer
        .filter(|digits| !digits.contains(['.', ',']))
        .unwrap_or(text)
}

pub fn parse_phone(cell: &str, country_code: &CountryCode) -> Result<String, RejectionCause> {
    let ascii = deunicode::deunicode(cell);
    let text = strip_zero_fraction(&ascii);
    if let Some((digits, exponent)) = split_scientific_notation(text) {
        if digits.len() <= exponent {
            return Err(RejectionCause::PhoneLostDigits);
        }
        return parse_phone(&digits, country_code);
    }
    // libphonenumber would read letters as keypad digits.
    if text.contains(char::is_alphabetic) {
        return Err(RejectionCause::InvalidPhone);
    }
    let digits: String = text.chars().filter(char::is_ascii_digit).collect();
    let parse_international = |digits: &str| normalize_phone(&format!("+{digits}"), country_code);
    let phone = match digits.strip_prefix("00") {
        Some(rest) => parse_international(rest).or_else(|_| normalize_phone(&digits, country_code)),
        None if text.contains('+') => parse_international(&digits),
        None => normalize_phone(&digits, country_code).or_else(|error| {
            let is_international =
                digits.len() >= MIN_FOREIGN_PHONE_DIGITS || has_calling_code(&digits, country_code);
            if is_international {
                parse_international(&digits)
            } else {
                Err(error)
            }
        }),
    };
    phone.map_err(|_| RejectionCause::InvalidPhone)
}

fn has_calling_code(digits: &str, country_code: &CountryCode) -> bool {
    let metadata = phonenumber::metadata::DATABASE.by_id(country_code.as_str());
    metadata.is_some_and(|metadata| digits.starts_with(&metadata.country_code().to_string()))
}

/// `9.87654E+09` gives `("987654", 9)`. Trailing zeros of the mantissa may be padding.
fn split_scientific_notation(text: &str) -> Option<(String, usize)> {
    let (mantissa, exponent) = text.split_once(['e', 'E'])?;
    mantissa.replace(',', ".").parse::<f64>().ok()?;
    let digits = mantissa.replace(['.', ','], "");
    Some((
        digits.trim_end_matches('0').to_owned(),
        exponent.parse().ok()?,
    ))
}

pub fn parse_gender(cell: &str) -> Result<Option<Gender>, RejectionCause> {
    match build_comparison_key(cell).as_str() {
        "f" | "female" | "woman" => Ok(Some(Gender::Female)),
        "m" | "male" | "man" => Ok(Some(Gender::Male)),
        "o" | "x" | "other" | "others" | "nonbinary" => Ok(Some(Gender::Other)),
        "u" | "unknown" | "unspecified" | "notspecified" | "undisclosed" | "prefernottosay" => {
            Ok(None)
        }
        _ => Err(RejectionCause::InvalidGender),
    }
}

/// `Unlimited` is the value of a plan that has no sessions.
pub fn parse_sessions_left(cell: &str) -> Result<Option<i32>, RejectionCause> {
    if cell.eq_ignore_ascii_case("unlimited") {
        return Ok(None);
    }
    match strip_zero_fraction(&deunicode::deunicode(cell)).parse() {
        Ok(count @ 0..=MAX_SESSIONS) => Ok(Some(count)),
        _ => Err(RejectionCause::InvalidSessions),
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn parse_indian_phone(cell: &str) -> Result<String, RejectionCause> {
        parse_phone(cell, &"IN".parse().unwrap())
    }

    #[test]
    fn phone_spellings_give_one_number() {
        for cell in [
            "98765 43210",
            "098765-43210",
            "(98765) 43210",
            "+91 98765 43210",
            "(+91) 9876543210",
            "0091 98765 43210",
            "919876543210",
            "9876543210.0",
            "'9876543210",
            "९८७६५४३२१०",
        ] {
            assert_eq!(
                parse_indian_phone(cell).as_deref(),
                Ok("+919876543210"),
                "{cell}"
            );
        }
    }

    #[test]
    fn foreign_phone_needs_no_plus() {
        assert_eq!(parse_indian_phone("447400123456").unwrap(), "+447400123456");
    }

    #[test]
    fn phone_in_scientific_notation_has_lost_digits() {
        for cell in ["9.87654E+09", "9,19877E+11", "9.876540000e9"] {
            assert_eq!(
                parse_indian_phone(cell),
                Err(RejectionCause::PhoneLostDigits),
                "{cell}"
            );
        }
    }

    #[test]
    fn mistyped_phone_is_invalid() {
        for cell in [
            "12345",
            "79876543210",
            "98765 4321O",
            "98765 43210 / 98123 45678",
        ] {
            assert_eq!(
                parse_indian_phone(cell),
                Err(RejectionCause::InvalidPhone),
                "{cell}"
            );
        }
    }

    #[test]
    fn comparison_key_ignores_case_accents_and_punctuation() {
        assert_eq!(
            build_comparison_key("ZOE\u{308}  D’Souza"),
            build_comparison_key("Zoë D'Souza")
        );
    }

    #[test]
    fn comparison_key_folds_full_width_letters() {
        assert_eq!(build_comparison_key("Ｍｏｎｔｈｌｙ"), "monthly");
    }

    #[test]
    fn comparison_key_distinguishes_homophones() {
        assert_ne!(build_comparison_key("李伟"), build_comparison_key("李薇"));
    }
}
