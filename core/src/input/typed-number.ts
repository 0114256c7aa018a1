import { refuse } from './refusal';
import { plainText } from './typed-text';

const ARABIC_POINT = /٫/g;
const GROUP_SPACES = /[\s٬'’]/g;
const GROUPED = (separator: string): RegExp => new RegExp(`^[1-9]\\d{0,2}([${separator}]\\d{3})+$`);
const BY_COMMAS = GROUPED(', ');
const BY_POINTS = GROUPED('. ');

/** Splits a number into whole and fraction, working out which separator is the decimal one. */
function splitNumber(digits: string, decimals: number, field?: string): [string, string] {
  const last = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (last < 0) return [digits, ''];
  const [whole, fraction] = [digits.slice(0, last), digits.slice(last + 1)];
  const separator = digits.charAt(last);
  if (whole.includes(separator)) return [digits, ''];
  if (separator === ',' && BY_COMMAS.test(digits)) {
    if (decimals < 3) return [digits, ''];
    refuse('ambiguous_amount', field, { whole: whole + fraction, fraction: `${whole}.${fraction}` });
  }
  return [whole, fraction];
}

/** A typed number as an integer count of its last decimal place: `125,5` with two decimals is 12550. */
export function readScaled(typed: string, decimals: number, field?: string): number {
  const digits = plainText(typed).replace(ARABIC_POINT, '.').replace(/،/g, ',').replace(GROUP_SPACES, ' ');
  if (!digits) refuse('required', field);
  if (/^[-−]|[-−]$/.test(digits)) refuse('negative', field);
  if (!/^[\d., ]+$/.test(digits) || !/\d/.test(digits)) refuse('not_a_number', field);
  const [whole, fraction] = splitNumber(digits, decimals, field);
  const wellFormed = /^\d*$/.test(whole) || BY_COMMAS.test(whole) || BY_POINTS.test(whole);
  if (!wellFormed || !/^\d*$/.test(fraction)) refuse('not_a_number', field);
  // Even 1.000 is refused: with fewer decimals than that, it may be a thousand.
  if (fraction.length > decimals) {
    refuse(decimals ? 'too_many_decimals' : 'not_whole', field, { max: decimals });
  }
  const scaled = Number(whole.replace(/\D/g, '') + fraction.padEnd(decimals, '0'));
  if (!Number.isSafeInteger(scaled)) refuse('amount_too_big', field);
  return scaled;
}

export function readWhole(typed: string, field?: string): number {
  return readScaled(typed, 0, field);
}

export function readSignedWhole(typed: string, field?: string): number {
  const digits = plainText(typed);
  return (/^[-−]/.test(digits) ? -1 : 1) * readWhole(digits.replace(/^[-−+]/, ''), field);
}

export function readPercent(typed: string, field?: string): number {
  return readScaled(typed.replace(/[%٪]/, ''), 2, field) / 100;
}
