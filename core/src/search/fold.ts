import { nationalDigits, validPhone } from '../input/phone';
import { plainText } from '../input/typed-text';
import type { Customer, Item, Repair } from '../records/schemas';

// Decomposing leaves accents, Arabic vowel marks and the hamza of alef, waw and ya as separate marks.
const MARKS = /[\u0300-\u036F\u0610-\u061A\u064B-\u065F\u0670\u0640]/g;
// Made from strings, which the build escapes. One raw letter beyond Latin-1 doubles the memory of the server's source.
const SEPARATORS = new RegExp("[\\s'’‘`´ʼ\\-‐–+()./|]", 'g');
const SAME_LETTER: Record<string, string> = { ٱ: 'ا', ى: 'ي', ی: 'ي', ة: 'ه', ک: 'ك' };
const VARIANT_LETTERS = new RegExp(`[${Object.keys(SAME_LETTER).join('')}]`, 'g');
/** Only these can be read as a phone number without a country, and trying costs as much as a search. */
const INTERNATIONAL = /^00|[+\uFF0B]/;
const SHORTEST_QUERY = 2;
/** Parts the fields of a record's search text. Folding removes it, so no query spans two fields. */
export const FIELD_BREAK = '|';

/** The one spelling in which text is stored for search and looked up. */
export function fold(text: string): string {
  return plainText(text)
    .replace(SEPARATORS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SEPARATORS, '')
    .replace(VARIANT_LETTERS, (letter) => SAME_LETTER[letter] ?? letter);
}

export interface Query {
  /** Null when too little was typed to match text by. */
  text: string | null;
  orderNumber: number | null;
}

export function readQuery(typed: string): Query {
  const folded = fold((INTERNATIONAL.test(plainText(typed)) && validPhone(typed)) || typed);
  const number = /^#?(\d{1,9})$/.exec(folded)?.[1];
  // 00 before a whole number is the international prefix, which is not stored.
  const text = folded.replace(/^#(?=\d)/, '').replace(/^00(?=[1-9]\d{7})/, '');
  return {
    text: [...text].length >= SHORTEST_QUERY ? text : null,
    orderNumber: number && !number.startsWith('0') ? Number(number) : null,
  };
}

const joined = (...fields: (string | null)[]): string =>
  fields
    .filter(Boolean)
    .map((field) => fold(field ?? ''))
    .join(FIELD_BREAK);

export function customerSearchText({ name, phone }: Customer): string {
  return joined(name, phone, phone && nationalDigits(phone));
}

export function repairSearchText(repair: Repair, customerText: string): string {
  return customerText + FIELD_BREAK + joined(repair.imei, repair.brand + repair.model, repair.reference);
}

export function itemSearchText(item: Item): string {
  return joined(item.name, item.sku);
}

export function textMatches(searchText: string, query: Query): boolean {
  return query.text !== null && searchText.includes(query.text);
}
