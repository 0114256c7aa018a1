import { customerSearchText, itemSearchText, repairSearchText, type Customer, type Records } from '@repair-shop/core';
import type { SearchedType, SearchIndex } from './database';
import type { ShopReader } from './reader';

export function isSearched(type: string): type is SearchedType {
  return type === 'repair' || type === 'customer' || type === 'item';
}

export async function searchTextOf(reader: ShopReader, record: Records[SearchedType]): Promise<string> {
  if ('phone' in record) return customerSearchText(record);
  if ('sku' in record) return itemSearchText(record);
  const customer = await reader.connection.one<{ search: string }>(
    'customer search',
    { shopId: reader.shopId, id: record.customerId },
    (sql, $) => sql.selectFrom('customer').select('search').where('shopId', '=', $('shopId')).where('id', '=', $('id')),
  );
  return repairSearchText(record, customer?.search ?? '');
}

/** Orders are found by their customer's name and phone, so they follow a change to either. */
export async function refreshOrdersOf(reader: ShopReader, index: SearchIndex, customer: Customer): Promise<void> {
  const customerText = customerSearchText(customer);
  for (const repair of await reader.find('repair', { customerId: customer.id })) {
    const values = { position: repair.position, search: repairSearchText(repair, customerText) };
    await reader.connection.run('set repair search', values, (sql, $) =>
      sql
        .updateTable('repair')
        .set({ search: $('search') })
        .where('position', '=', $('position')),
    );
    await index.put(reader.connection, 'repair', repair.position, values.search, false);
  }
}
