import { nationalDigits } from '../input/phone';
import type { Customer, Item, Repair, SaleLine } from '../records/schemas';
import { searchSpelling } from './fold';
import type { Query } from './query';

// A record's search text is `|name|name||code|code|`. No spelling holds a bar, so no word spans two fields.
// The server stores these texts, so a change to them needs a migration.
export const FIELD_BREAK = '|';
export const CODES_BREAK = FIELD_BREAK + FIELD_BREAK;

/** Matches are listed in this order. */
export const RANKS = { numbered: 0, exact: 1, partial: 2 } as const;
export type Rank = (typeof RANKS)[keyof typeof RANKS];

const SAMPLE_ENDING = '2345678';
/** The plus, the longest country code and two digits. */
const SHORTEST_START = 6;
const dialledStarts = new Map<string, string | null>();

/** As `nationalDigits`, which would take a second over a large shop's customers. Numbers that start alike are dialled alike. */
function dialledAtHome(phone: string): string {
  const start = phone.slice(0, Math.max(SHORTEST_START, phone.length - SAMPLE_ENDING.length));
  let dialled = dialledStarts.get(start);
  if (dialled === undefined) {
    const ending = SAMPLE_ENDING.slice(0, phone.length - start.length);
    const sample = nationalDigits(start + ending);
    dialled = ending && sample.endsWith(ending) ? sample.slice(0, -ending.length) : null;
    dialledStarts.set(start, dialled);
  }
  return dialled === null ? nationalDigits(phone) : dialled + phone.slice(start.length);
}

const field = (text: string | null): string => {
  const spelled = text && searchSpelling(text);
  return spelled ? FIELD_BREAK + spelled : '';
};

function textOf(names: string, codes: string): string {
  return names + FIELD_BREAK + codes + FIELD_BREAK;
}

function withCustomer(customerText: string | undefined, names: string, codes: string): string {
  return customerText ? names + customerText.slice(0, -1) + codes + FIELD_BREAK : textOf(names, codes);
}

export function customerSearchText({ name, phone }: Pick<Customer, 'name' | 'phone'>): string {
  return textOf(field(name), phone ? FIELD_BREAK + phone.slice(1) + FIELD_BREAK + dialledAtHome(phone) : '');
}

const nameFields = new WeakMap<object, string>();

/** Kept, so that the part picker finds ten thousand names already spelled for search. */
export function itemNameField(item: Pick<Item, 'name'>): string {
  let spelled = nameFields.get(item);
  if (spelled === undefined) nameFields.set(item, (spelled = field(item.name)));
  return spelled;
}

export function itemSearchText(item: Pick<Item, 'name' | 'sku'>): string {
  return textOf(itemNameField(item) + field(item.sku), '');
}

export function repairSearchText(
  { brand, model, imei, reference }: Pick<Repair, 'brand' | 'model' | 'imei' | 'reference'>,
  customerText?: string,
): string {
  return withCustomer(customerText, field(`${brand} ${model}`), field(imei) + field(reference));
}

export function saleSearchText(lines: readonly Pick<SaleLine, 'name'>[], customerText?: string): string {
  return withCustomer(customerText, lines.map(({ name }) => field(name)).join(''), '');
}

export function exactField({ whole }: Query): string {
  return FIELD_BREAK + whole + FIELD_BREAK;
}

/** Says how well a search text matches, or null if it does not. A device runs it on every record for each key typed. */
export function rankerOf(query: Query): (text: string) => Rank | null {
  const [first, ...others] = query.words;
  const { nameWords } = query;
  const exact = exactField(query);
  if (first === undefined) return () => null;
  const hasOthers = (text: string): boolean => others.every((word) => text.includes(word));
  const isNamed = (text: string): boolean => nameWords.every((word) => text.indexOf(word) < text.indexOf(CODES_BREAK));
  return (text) => {
    if (!text.includes(first) || (others.length > 0 && !hasOthers(text))) return null;
    if (text.includes(exact)) return RANKS.exact;
    return nameWords.length === 0 || isNamed(text) ? RANKS.partial : null;
  };
}

export function textMatches(text: string, query: Query): boolean {
  return rankerOf(query)(text) !== null;
}
