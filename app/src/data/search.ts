import {
  customerSearchText,
  itemSearchText,
  repairSearchText,
  textMatches,
  type AnyRecord,
  type Customer,
  type Query,
  type Table,
} from '@repair-shop/core';

const texts = new WeakMap<AnyRecord, string>();

function remembered<T extends AnyRecord>(record: T, textOf: (record: T) => string): string {
  let text = texts.get(record);
  if (text === undefined) texts.set(record, (text = textOf(record)));
  return text;
}

/** Searches a cached record by the same text that the server indexes. */
export function isFound(record: AnyRecord, query: Query, customers: Table<'customer'>): boolean {
  const ofCustomer = (customer?: Customer): string => (customer ? remembered(customer, customerSearchText) : '');
  if ('owedCents' in record) return textMatches(ofCustomer(record), query);
  if ('sku' in record) return textMatches(remembered(record, itemSearchText), query);
  if (!('reference' in record)) return false;
  if (record.number !== null && record.number === query.orderNumber) return true;
  return (
    textMatches(ofCustomer(customers.get(record.customerId)), query) ||
    textMatches(
      remembered(record, (repair) => repairSearchText(repair, '')),
      query,
    )
  );
}
