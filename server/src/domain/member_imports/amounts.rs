//! Amounts with either decimal separator, digit grouping and a currency sign.

use rust_decimal::Decimal;

use super::rows::RejectionCause;
use super::values::build_comparison_key;
use crate::domain::gyms::Currency;
use crate::domain::money::Money;

const MINUS_SIGNS: [char; 3] = ['-', '−', '–'];
/// Differences beyond this many decimals are floating-point error.
const SIGNIFICANT_DECIMALS: u32 = 6;

/// Returns the decimal separator of a column, unless its cells show neither or both.
pub fn infer_decimal_separator<'a>(cells: impl Iterator<Item = &'a str>) -> Option<char> {
    let mut separators = cells.filter_map(|cell| find_decimal_separator(&split_amount(cell)?.1));
    let first = separators.next()?;
    separators.all(|other| other == first).then_some(first)
}

/// `column_separator` decides an amount such as `1.500`.
pub fn parse_amount(
    cell: &str,
    column_separator: Option<char>,
    currency: &Currency,
) -> Result<Money, RejectionCause> {
    let invalid = RejectionCause::InvalidAmount;
    if cell.eq_ignore_ascii_case("paid") {
        return Ok(Money::ZERO);
    }
    let Some((prefix, number, suffix)) = split_amount(cell) else {
        // The accounting format shows zero as a currency sign and a dash.
        let is_zero = cell.contains(MINUS_SIGNS) && is_currency_sign(cell, currency);
        return is_zero.then_some(Money::ZERO).ok_or(invalid);
    };
    // `/-`, `,-` and `.-` close a whole amount.
    let suffix = ["/-", ",-", ".-"]
        .iter()
        .fold(suffix.to_lowercase(), |text, end| text.replace(end, ""));
    let is_credit = build_comparison_key(&suffix) == "cr";
    if !is_currency_sign(prefix, currency) || !(is_credit || is_currency_sign(&suffix, currency)) {
        return Err(invalid);
    }
    let is_negative = is_credit
        || prefix.contains(MINUS_SIGNS)
        || suffix.contains(MINUS_SIGNS)
        || (prefix.contains('(') && suffix.contains(')'));

    let separator = match find_decimal_separator(&number).or(column_separator) {
        Some(separator) => separator,
        None if number.contains('.') => return Err(RejectionCause::AmbiguousAmount),
        None => '.',
    };
    let (integer, fraction) = number.split_once(separator).unwrap_or((&number, "0"));
    let digits = join_digit_groups(integer).ok_or(invalid)?;
    let value: Decimal = format!("0{digits}.{fraction}")
        .parse()
        .map_err(|_| invalid)?;
    let value = value.round_dp(SIGNIFICANT_DECIMALS).normalize();
    let amount: Money = value.to_string().parse().map_err(|_| invalid)?;
    Ok(if is_negative { -amount } else { amount })
}

/// Returns the text before the number, the number in ASCII, and the text after it.
fn split_amount(cell: &str) -> Option<(&str, String, &str)> {
    let mut prefix = &cell[..cell.find(char::is_numeric)?];
    // The point of `.50` is part of the number; that of `Rs.50` is not.
    if let Some(rest) = prefix.strip_suffix(['.', ','])
        && !rest.ends_with(char::is_alphabetic)
    {
        prefix = rest;
    }
    let end = cell
        .trim_end_matches(|character: char| !character.is_numeric())
        .len();
    let number = deunicode::deunicode(&cell[prefix.len()..end]);
    Some((prefix, number, &cell[end..]))
}

/// Returns `None` when `number` has no separator, or one that may be of either kind.
fn find_decimal_separator(number: &str) -> Option<char> {
    let index = number.rfind(['.', ','])?;
    let last = char::from(number.as_bytes()[index]);
    let (integer, fraction) = (&number[..index], &number[index + 1..]);
    if integer.contains(last) {
        return Some(if last == '.' { ',' } else { '.' });
    }
    let may_be_group =
        fraction.len() == 3 && (1..=3).contains(&integer.len()) && !integer.starts_with('0');
    (!may_be_group).then_some(last)
}

/// Accepts thousands and the Indian grouping, `12,34,567`.
fn join_digit_groups(integer: &str) -> Option<String> {
    let groups: Vec<&str> = integer.split(['.', ',', ' ', '\'']).collect();
    let is_grouped = match groups.as_slice() {
        [first, middle @ .., last] => {
            (1..=3).contains(&first.len())
                && middle.iter().all(|group| (2..=3).contains(&group.len()))
                && last.len() == 3
        }
        _ => true,
    };
    let digits = groups.concat();
    (is_grouped && digits.bytes().all(|byte| byte.is_ascii_digit())).then_some(digits)
}

/// Refuses any word that may change the value, such as `k` or `months`.
fn is_currency_sign(text: &str, currency: &Currency) -> bool {
    let letters = build_comparison_key(text);
    let gym_symbol = iso_currency::Currency::from_code(currency.as_str())
        .map(|currency| build_comparison_key(&currency.symbol().to_string()));
    !text.contains('%')
        && (matches!(letters.as_str(), "" | "rs" | "us" | "dr")
            || iso_currency::Currency::from_code(&letters.to_uppercase()).is_some()
            || gym_symbol == Some(letters))
}

#[cfg(test)]
mod tests {
    use super::*;
    use crate::domain::test_support::parse_money;

    fn parse_rupees(cell: &str, column_separator: Option<char>) -> Result<Money, RejectionCause> {
        parse_amount(cell, column_separator, &"INR".parse().unwrap())
    }

    #[test]
    fn amount_spellings_give_one_amount() {
        for cell in [
            "1500",
            "1,500",
            "1,500.00",
            "1.500,00",
            "1\u{a0}500,00",
            "1'500.00",
            "$1500",
            "Rs. 1,500/-",
            "Rs.1500",
            "₹ 1,500",
            "1500 INR",
            "1.500,00 €",
            "1500,-",
            "1500.0000000002",
        ] {
            assert_eq!(parse_rupees(cell, None), Ok(parse_money("1500")), "{cell}");
        }
    }

    #[test]
    fn credit_spellings_give_a_negative_amount() {
        for cell in [
            "-600",
            "−600.00",
            "(600.00)",
            "600-",
            "-$600",
            "$-600",
            "600 Cr",
        ] {
            assert_eq!(parse_rupees(cell, None), Ok(parse_money("-600")), "{cell}");
        }
    }

    #[test]
    fn indian_grouping_is_read() {
        assert_eq!(
            parse_rupees("12,34,567.50", None),
            Ok(parse_money("1234567.50"))
        );
    }

    #[test]
    fn point_before_three_digits_follows_the_column() {
        assert_eq!(parse_rupees("1.500", Some(',')), Ok(parse_money("1500")));
        assert_eq!(parse_rupees("1.500", Some('.')), Ok(parse_money("1.50")));
        assert_eq!(
            parse_rupees("1.500", None),
            Err(RejectionCause::AmbiguousAmount)
        );
    }

    #[test]
    fn text_that_is_no_plain_amount_is_invalid() {
        for cell in [
            "1.5k",
            "2 months",
            "10%",
            "500+200",
            "1,5,0",
            "10.0055",
            "31/03/2027",
            "yes",
        ] {
            assert_eq!(
                parse_rupees(cell, None),
                Err(RejectionCause::InvalidAmount),
                "{cell}"
            );
        }
    }
}
