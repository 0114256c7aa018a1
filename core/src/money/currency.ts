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
/** In whole units, an amount some ten times the dearest phone or more. Currencies not listed take `USUAL_LARGE`. */
const LARGE_AMOUNTS: [units: number, codes: RegExp][] = [
  [10_000, /KWD|BHD|OMR|JOD/],
  [5_000_000, /EGP|DZD|YER|TRY|INR|PKR|BDT|JPY|KES|PHP|RUB|LKR|NPR|HUF|THB|UAH|MRU|DJF/],
  [50_000_000, /IQD|SDG|NGN|KRW|COP|CLP|ARS|TZS|UGX|XOF|XAF|SOS/],
  [1_000_000_000, /LBP|SYP|IRR|IDR|VND|UZS/],
];
const USUAL_LARGE = 100_000;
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

/** The smallest amount that people hand over, in minor units. */
export function cashUnitOf(currency: string): number {
  return FRACTION_UNUSED.has(currency) ? 10 ** decimalsOf(currency) : 1;
}

/** From here up, an amount is more likely a scanned barcode or a stuck key than a price. */
export function largeAmountOf(currency: string): number {
  return (LARGE_AMOUNTS.find(([, codes]) => codes.test(currency))?.[0] ?? USUAL_LARGE) * 10 ** decimalsOf(currency);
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
