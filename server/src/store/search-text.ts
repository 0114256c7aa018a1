import {
  customerSearchText,
  itemSearchText,
  repairSearchText,
  type Customer,
  type Records,
  type Repair,
} from '@repair-shop/core';
import { slots } from './connection';
import { SEARCHED_TYPES, type SearchedType, type SearchIndex } from './database';
import type { ShopReader } from './reader';

/** What a row keeps beside its record, to be found and listed by. */
interface SearchColumns {
  search: string;
  customerName?: string;
}

export function isSearched(type: string): type is SearchedType {
  return SEARCHED_TYPES.includes(type as SearchedType);
}

function orderColumns(repair: Repair, customer = { name: '', search: '' }): SearchColumns {
  return { search: repairSearchText(repair, customer.search), customerName: customer.name };
}

export async function searchColumnsOf(reader: ShopReader, record: Records[SearchedType]): Promise<SearchColumns> {
  if ('phone' in record) return { search: customerSearchText(record) };
  if ('sku' in record) return { search: itemSearchText(record) };
  const [customer] = await reader.rows<{ name: string; search: string }>(
    'customer',
    'search columns',
    { id: record.customerId },
    (query, $) => query.select(['r.name', 'r.search']).where('r.id', '=', $('id')),
  );
  return orderColumns(record, customer);
}

/** Orders are found and listed by their customer's name and phone, so they follow a change to either. */
export async function refreshOrdersOf(reader: ShopReader, index: SearchIndex, customer: Customer): Promise<void> {
  const search = customerSearchText(customer);
  for (const repair of await reader.find('repair', { customerId: customer.id })) {
    const columns = orderColumns(repair, { name: customer.name, search });
    reader.connection.send('refresh order', { ...columns, position: repair.position }, (sql, $) =>
      sql
        .updateTable('repair')
        .set(slots(Object.keys(columns), $))
        .where('position', '=', $('position')),
    );
    await index.changed(reader.connection, 'repair', repair.position);
  }
}
