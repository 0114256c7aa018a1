import { code as currencyByCode } from 'currency-codes';
import { readScaled } from '../input/typed-number';
import { plainText } from '../input/typed-text';

const FRACTION_UNUSED = new Set(['IQD', 'YER', 'SYP', 'LBP']);
// The currency as it is written beside an amount in Arabic, or as a sign.
const CURRENCY_WORDS = /(?:ريال|درهم|دينار|جنيه|ليرة|دولار|[ردجل]\.\s?[\u0621-\u064A]\.?|[$€£﷼])/;
const placesByCurrency = new Map<string, number>();

export function isCurrency(code: string): boolean {
  return currencyByCode(code)?.code === code;
}

/** From ISO 4217, because Intl gives several of the region's currencies no decimals. */
export function decimalsOf(currency: string): number {
  let places = placesByCurrency.get(currency);
  if (places === undefined) placesByCurrency.set(currency, (places = currencyByCode(currency)?.digits ?? 2));
  return places;
}

export function readAmount(typed: string, currency: string, field?: string): number {
  const digits = plainText(typed).toUpperCase().replace(currency, '').replace(CURRENCY_WORDS, '');
  return readScaled(digits, decimalsOf(currency), field);
}

/** An amount without grouping, which `readAmount` reads back exactly. */
export function amountText(cents: number, currency: string): string {
  const places = decimalsOf(currency);
  const digits = String(Math.abs(cents)).padStart(places + 1, '0');
  const [whole, fraction] = [digits.slice(0, digits.length - places), digits.slice(digits.length - places)];
  const showFraction = places > 0 && !(FRACTION_UNUSED.has(currency) && Number(fraction) === 0);
  return `${cents < 0 ? '-' : ''}${whole}${showFraction ? `.${fraction}` : ''}`;
}

export function formatAmount(cents: number, currency: string): string {
  return amountText(cents, currency).replace(/\d+/, (whole) => whole.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatMoney(cents: number, currency: string): string {
  return `${formatAmount(cents, currency)} ${currency}`;
}
