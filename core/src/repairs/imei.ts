import luhn from 'fast-luhn';
import { plainText } from '../input/typed-text';

/** An IMEI or serial as it is stored, so that the same device is found however it was typed. */
export function cleanImei(typed: string): string {
  const text = plainText(typed).toUpperCase();
  return /^[\d\s./-]+$/.test(text) ? text.replace(/\D/g, '') : text;
}

export function hasWrongCheckDigit(typed: string): boolean {
  const imei = cleanImei(typed);
  return /^\d{15}$/.test(imei) && !luhn(imei);
}
