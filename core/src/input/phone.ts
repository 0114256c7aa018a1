import { isSupportedCountry, parsePhoneNumberFromString, type CountryCode } from 'libphonenumber-js/min';
import { refuse } from './refusal';
import { plainText } from './typed-text';

export function isCountry(code: string): boolean {
  return isSupportedCountry(code);
}

/** A phone number in E.164, if it is one. Without a country, only the international form is understood. */
export function validPhone(typed: string, country?: string): string | undefined {
  const phone = parsePhoneNumberFromString(plainText(typed).replace(/^[(\s]*(00|\+)/, '+'), {
    defaultCountry: country as CountryCode,
    extract: false,
  });
  return phone?.isValid() ? phone.number : undefined;
}

/** A phone number as typed in the shop's country, in E.164. */
export function readPhone(typed: string, country: string): string {
  return validPhone(typed, country) ?? refuse('bad_phone', 'phone');
}

export function formatPhone(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatInternational() ?? e164;
}

/** The digits as people dial them at home, with the leading zero where the country has one. */
export function nationalDigits(e164: string): string {
  return parsePhoneNumberFromString(e164)?.formatNational().replace(/\D/g, '') ?? '';
}
