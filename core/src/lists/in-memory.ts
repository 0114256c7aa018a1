import type { Customer, Records } from '../records/schemas';
import { findIn, type Table, type Tables } from '../records/tables';
import { testOf, type Condition } from './conditions';
import type { ListedType, SearchedType } from './lists';
import type { Query } from '../search/query';
import {
  customerSearchText,
  itemSearchText,
  rankerOf,
  RANKS,
  repairSearchText,
  saleSearchText,
  type Rank,
} from '../search/search-text';

/** What orders and sales are found by, beside their own fields. */
type SearchSources = Pick<Tables, 'customer' | 'saleLine'>;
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

export function recordsWhere<T extends ListedType>(table: Table<T>, where: readonly Condition[]): Records[T][] {
  // One of these may be indexed.
  const equalTexts = where.flatMap((each) =>
    'length' in each && each[1] === '=' && typeof each[2] === 'string' ? [[each[0], each[2]]] : [],
  );
  const candidates = equalTexts.length > 0 ? findIn(table, Object.fromEntries(equalTexts)) : table.values();
  return candidates.filter(testOf({ all: where }));
}

/** Gives the matches, best first. `knownRanks` are those that the server gave, which may know more of a record. */
type Search<Row> = (query: Query, knownRanks?: ReadonlyMap<string, Rank>) => Row[];

/** Readies records for many searches. Matches of one rank keep the order given. */
export function searchOver<Row extends Searched>(sources: SearchSources, records: readonly Row[]): Search<Row> {
  const searchTexts = records.map((record) => searchTextIn(sources, record));
  return (query, knownRanks) => {
    const rankOf = rankerOf(query);
    const number = query.orderNumber ?? NaN;
    const ranked: [Row[], Row[], Row[]] = [[], [], []];
    for (let index = 0; index < records.length; index++) {
      const record = records[index] as Row & { number?: number };
      const rank =
        record.number === number ? RANKS.numbered : (knownRanks?.get(record.id) ?? rankOf(searchTexts[index] ?? ''));
      if (rank !== null) ranked[rank].push(record);
    }
    return ranked[0].concat(ranked[1], ranked[2]);
  };
}
