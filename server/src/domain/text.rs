//! Free text typed by users, with its length limits.

use super::macros::define_text;

define_text!(
    /// The name of a gym, branch, person, plan, batch or room.
    Name,
    100
);
define_text!(
    /// A note, a reason or an address.
    Note,
    500
);
define_text!(
    /// A search term, a reference or another single line.
    ShortText,
    100
);

pub fn collapse_whitespace(text: &str) -> String {
    text.split_whitespace().collect::<Vec<_>>().join(" ")
}

/// Trims `text` and checks that 1 to `max_length` printable characters remain.
pub fn trim_text(text: &str, max_length: usize) -> Result<&str, String> {
    let trimmed = text.trim();
    let length = trimmed.chars().count();
    if !(1..=max_length).contains(&length) {
        return Err(format!(
            "must have 1 to {max_length} characters, got {length}"
        ));
    }
    if trimmed.contains(|character: char| character.is_control() && !character.is_whitespace()) {
        return Err("must not contain control characters".to_owned());
    }
    Ok(trimmed)
}

/// Returns the key by which names are searched and sorted: lower-case ASCII with single spaces.
pub fn build_search_key(text: &str) -> String {
    let ascii = deunicode::deunicode(text).to_lowercase();
    ascii.split_whitespace().collect::<Vec<_>>().join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn name_is_trimmed() {
        assert_eq!(" Zoë \n".parse::<Name>().unwrap().as_str(), "Zoë");
    }

    #[test]
    fn name_length_counts_characters_not_bytes() {
        assert!("ë".repeat(100).parse::<Name>().is_ok());
        assert!("ë".repeat(101).parse::<Name>().is_err());
    }

    #[test]
    fn name_rejects_blank_text() {
        assert!("  ".parse::<Name>().is_err());
    }

    #[test]
    fn name_rejects_nul() {
        assert!("a\0b".parse::<Name>().is_err());
    }

    #[test]
    fn search_key_ignores_case_accents_and_spacing() {
        assert_eq!(build_search_key("JOSÉ  D’Souza"), "jose d'souza");
    }
}
