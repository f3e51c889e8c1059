import {
  isSupportedCountry,
  parsePhoneNumberFromString,
} from 'libphonenumber-js';

/** Returns `text` in E.164, reading a national number as one of `countryCode`; null when invalid. */
export function parsePhoneInput(
  text: string,
  countryCode: string,
): string | null {
  const phoneNumber = parsePhoneNumberFromString(text.trim(), {
    defaultCountry: isSupportedCountry(countryCode) ? countryCode : undefined,
    extract: false,
  });
  return phoneNumber?.isValid() ? phoneNumber.number : null;
}

/** Formats an E.164 `phone` as `+1 415 555 0132`. Returns other text unchanged. */
export function formatPhone(phone: string): string {
  return parsePhoneNumberFromString(phone)?.formatInternational() ?? phone;
}
