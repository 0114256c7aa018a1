import type { Customer, Records } from '../records/schemas';
import { findIn, type Table, type Tables } from '../records/tables';
import { testOf, type Condition } from './conditions';
import type { ListedType, SearchedType } from './lists';
import type { Query } from './query';
import {
  customerSearchText,
  itemSearchText,
  rankOfText,
  RANKS,
  repairSearchText,
  saleSearchText,
  type Rank,
} from './search-text';

/** What orders and sales are found by, beside their own fields. */
export type SearchSources = Pick<Tables, 'customer' | 'saleLine'>;
type Searched = Records[SearchedType];

const texts = new WeakMap<Searched, { text: string; customer?: Customer }>();

/** The text that the server indexes for this record. It is worked out once for each version of it. */
export function searchTextIn(sources: SearchSources, record: Searched): string {
  const customer = 'customerId' in record ? sources.customer.get(record.customerId ?? '') : undefined;
  const known = texts.get(record);
  if (known && known.customer === customer) return known.text;
  const remember = (text: string): string => {
    texts.set(record, { text, customer });
    return text;
  };
  if ('phone' in record) return remember(customerSearchText(record));
  if ('sku' in record) return remember(itemSearchText(record));
  const customerText = customer && searchTextIn(sources, customer);
  if ('reference' in record) return remember(repairSearchText(record, customerText));
  const lines = findIn<'saleLine'>(sources.saleLine, { saleId: record.id });
  const text = saleSearchText(lines, customerText);
  // Every sale has lines, so these have yet to be loaded.
  return lines.length > 0 ? remember(text) : text;
}

export function rankIn(sources: SearchSources, record: Searched, query: Query): Rank | null {
  if (query.orderNumber !== null && 'number' in record && record.number === query.orderNumber) return RANKS.numbered;
  return query.words.length > 0 ? rankOfText(searchTextIn(sources, record), query) : null;
}

export function recordsWhere<T extends ListedType>(table: Table<T>, where: readonly Condition[]): Records[T][] {
  // One of these may be indexed.
  const equalTexts = where.flatMap((each) =>
    'length' in each && each[1] === '=' && typeof each[2] === 'string' ? [[each[0], each[2]]] : [],
  );
  return findIn(table, Object.fromEntries(equalTexts)).filter(testOf({ all: where }));
}

/** The records that have a rank, best first, and otherwise in the order given. */
export function bestFirst<Row>(records: readonly Row[], rankOf: (record: Row) => Rank | null): Row[] {
  const ranked: [Row[], Row[], Row[]] = [[], [], []];
  for (const record of records) {
    const rank = rankOf(record);
    if (rank !== null) ranked[rank].push(record);
  }
  return ranked[0].concat(ranked[1], ranked[2]);
}
