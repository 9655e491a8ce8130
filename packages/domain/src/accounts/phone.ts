import { type CountryCode, parsePhoneNumberFromString } from 'libphonenumber-js';

/** Reads a number as people type it, and gives its E.164 form, or null if it can't be one. */
export function toE164(typed: string, country?: CountryCode): string | null {
  const number = parsePhoneNumberFromString(typed, country);
  return number?.isPossible() ? number.number : null;
}

/** "+44 7400 123456" */
export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}
