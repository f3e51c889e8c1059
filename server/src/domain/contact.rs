//! E-mail addresses and phone numbers.

use phonenumber::{Mode, ParseError, PhoneNumber, country};

use super::macros::define_parsed_text;

define_parsed_text!(
    /// An address in lower case.
    Email,
    254,
    |text: &str| match text.parse::<lettre::Address>() {
        Ok(address) if address.domain().contains('.') => Ok(text.to_lowercase()),
        _ => Err("must be an e-mail address".to_owned()),
    }
);

define_parsed_text!(
    /// An ISO 3166-1 alpha-2 code.
    CountryCode,
    2,
    |text: &str| {
        let code = text.to_uppercase();
        match code.parse::<country::Id>() {
            Ok(_) => Ok(code),
            Err(_) => Err(format!("must be an ISO 3166-1 alpha-2 code, got {text}")),
        }
    }
);

/// Converts a number as people type it to E.164. `country_code` applies to the national form.
pub fn normalize_phone(text: &str, country_code: &CountryCode) -> Result<String, String> {
    match parse_phone(text, country_code) {
        Ok(number) if number.is_valid() => Ok(number.format().mode(Mode::E164).to_string()),
        _ => Err(format!(
            "must be a valid phone number in {country_code}, or start with + and a country code"
        )),
    }
}

fn parse_phone(text: &str, country_code: &CountryCode) -> Result<PhoneNumber, ParseError> {
    // Given a country, the parser strips that country's trunk prefix from a foreign number too.
    if text.trim_start().starts_with('+') {
        return phonenumber::parse(None, text);
    }
    let number = phonenumber::parse(country_code.as_str().parse().ok(), text)?;
    if number.code().source() != country::Source::Number {
        return Ok(number);
    }
    // The parser took the first digits for the calling code, but a national number may start so.
    let whole = phonenumber::parse(None, format!("+{} {text}", number.code().value()));
    Ok(whole.ok().filter(PhoneNumber::is_valid).unwrap_or(number))
}

#[cfg(test)]
mod tests {
    use super::*;

    fn normalize_in(country_code: &str, text: &str) -> Result<String, String> {
        normalize_phone(text, &country_code.parse().unwrap())
    }

    #[test]
    fn national_phone_takes_the_gym_country() {
        assert_eq!(normalize_in("IN", "98765 43210").unwrap(), "+919876543210");
    }

    #[test]
    fn international_phone_keeps_its_country() {
        let phone = normalize_in("IN", "+1 (415) 555-0132");
        assert_eq!(phone.unwrap(), "+14155550132");
    }

    #[test]
    fn national_number_may_start_with_the_calling_code() {
        assert_eq!(normalize_in("IN", "91234 56780").unwrap(), "+919123456780");
        assert_eq!(normalize_in("IT", "393 123 4567").unwrap(), "+393931234567");
    }

    #[test]
    fn calling_code_is_recognized_without_a_plus() {
        assert_eq!(
            normalize_in("IN", "91 98765 43210").unwrap(),
            "+919876543210"
        );
        assert_eq!(
            normalize_in("US", "1 415 555 0132").unwrap(),
            "+14155550132"
        );
    }

    #[test]
    fn foreign_number_keeps_a_first_digit_that_is_the_local_trunk_prefix() {
        assert_eq!(
            normalize_in("US", "+49 1512 3456789").unwrap(),
            "+4915123456789"
        );
    }

    #[test]
    fn phone_rejects_too_few_digits() {
        assert!(normalize_in("IN", "12345").is_err());
    }

    #[test]
    fn email_is_trimmed_and_lower_cased() {
        let email: Email = " Desk@Example.COM ".parse().unwrap();
        assert_eq!(email.as_str(), "desk@example.com");
    }

    #[test]
    fn email_rejects_a_second_header_line() {
        assert!(
            "a@example.com\nBcc: b@example.com"
                .parse::<Email>()
                .is_err()
        );
    }
}
