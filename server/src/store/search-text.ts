import {
  customerSearchText,
  itemSearchText,
  repairSearchText,
  saleSearchText,
  storedOrder,
  type Customer,
  type Records,
  type SearchedType,
} from '@repair-shop/core';
import { slots, type Row } from './connection';
import type { SearchIndex } from './database';
import type { ShopReader } from './reader';

/** What a row keeps beside its record, to be found and listed by. */
interface SearchColumns {
  search: string;
  customerName?: string | null;
}

const SEARCHED_FIELDS: { [T in SearchedType]: (keyof Records[T])[] } = {
  customer: ['name', 'phone'],
  item: ['name', 'sku'],
  repair: ['customerId', 'brand', 'model', 'imei'],
  sale: ['customerId'],
};

export function changesSearchText(type: SearchedType, changed: Row): boolean {
  return SEARCHED_FIELDS[type].some((field) => field in changed);
}

/** A sale's lines, and the customer of an order or a sale, must be stored already. */
export async function searchColumnsOf(reader: ShopReader, record: Records[SearchedType]): Promise<SearchColumns> {
  if ('phone' in record) return { search: customerSearchText(record) };
  if ('sku' in record) return { search: itemSearchText(record) };
  const [customer] = record.customerId
    ? await reader.rows<{ name: string; search: string }>(
        'customer',
        'search columns',
        { id: record.customerId },
        (query, $) => query.select(['r.name', 'r.search']).where('r.id', '=', $('id')),
      )
    : [];
  const search =
    'reference' in record
      ? repairSearchText(record, customer?.search)
      : saleSearchText((await reader.find('saleLine', { saleId: record.id })).sort(storedOrder), customer?.search);
  return { search, customerName: customer?.name ?? null };
}

/** Orders and sales are found and listed by their customer's name and phone, so they follow a change to either. */
export async function refreshDealingsOf(reader: ShopReader, index: SearchIndex, customer: Customer): Promise<void> {
  for (const type of ['repair', 'sale'] as const) {
    for (const record of await reader.find(type, { customerId: customer.id })) {
      const columns = await searchColumnsOf(reader, record);
      reader.connection.send(`refresh ${type}`, { ...columns, position: record.position }, (sql, $) =>
        sql
          .updateTable(type)
          .set(slots(Object.keys(columns), $))
          .where('position', '=', $('position')),
      );
      await index.changed(reader.connection, type, record.position);
    }
  }
}
