use frontrack_server::domain::contact::normalize_phone;

fn normalize_in(country_code: &str, text: &str) -> String {
    normalize_phone(text, &country_code.parse().unwrap()).unwrap()
}

#[test]
fn national_number_may_start_with_the_calling_code() {
    assert_eq!(normalize_in("IN", "91234 56780"), "+919123456780");
    assert_eq!(normalize_in("IT", "393 123 4567"), "+393931234567");
}

#[test]
fn calling_code_is_recognized_without_a_plus() {
    assert_eq!(normalize_in("IN", "91 98765 43210"), "+919876543210");
    assert_eq!(normalize_in("US", "1 415 555 0132"), "+14155550132");
}

#[test]
fn foreign_number_keeps_a_first_digit_that_is_the_local_trunk_prefix() {
    assert_eq!(normalize_in("US", "+49 1512 3456789"), "+4915123456789");
}
