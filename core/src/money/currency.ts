import { code as currencyByCode } from 'currency-codes';
import { refuse } from '../input/refusal';
import { readScaled } from '../input/typed-number';
import { plainText } from '../input/typed-text';

const FRACTION_UNUSED = new Set(['IQD', 'YER', 'SYP', 'LBP']);
/** How currencies are written beside an amount. Another currency's word is not dropped, so it is refused. */
const CURRENCY_WORDS: [written: RegExp, codes: RegExp][] = [
  [/ريال(?:ات)?|﷼|ر\.\s?[سقعي]\.?|RIYALS?|[SQ]R/, /SAR|QAR|OMR|YER|IRR/],
  [/درهم|دراهم|د\.\s?[إام]\.?|DHS?/, /AED|MAD/],
  [/دينار|دنانير|د\.\s?[كبأاعلتج]\.?|[KBJ]D/, /KWD|BHD|JOD|IQD|LYD|TND|DZD/],
  [/جنيه|ليرة|[جل]\.\s?[مسل]\.?|£/, /EGP|SDG|SYP|LBP|TRY|GBP/],
  [/دولار|\$/, /USD|CAD|AUD|NZD|SGD/],
  [/يورو|€/, /EUR/],
];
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
  const word = CURRENCY_WORDS.find(([, codes]) => codes.test(currency))?.[0] ?? currency;
  // A space takes the word's place, so that digits on both sides of it are not joined.
  const digits = plainText(typed).toUpperCase().replace(currency, ' ').replace(word, ' ').trim();
  if (FRACTION_UNUSED.has(currency)) {
    // Here 25,000 is plainly thousands, and 25.000 probably is.
    if (/^[1-9]\d{0,2},\d{3}$/.test(digits)) return readAmount(digits.replace(',', ''), currency, field);
    const [, whole] = /^([1-9]\d{0,2})\.000$/.exec(digits) ?? [];
    if (whole) refuse('ambiguous_amount', field, { whole: `${whole}000`, fraction: whole });
  }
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
