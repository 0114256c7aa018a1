import { ITEM_KINDS, RECORD_TYPES, refuse, type RecordType } from '@repair-shop/core';
import type { Connection } from './connection';

const FOUNDED_WITH: Partial<Record<RecordType, number>> = { shop: 1, member: 1, category: ITEM_KINDS.length };
const TABLES_OF_AN_UNUSED_SHOP = [...Object.keys(FOUNDED_WITH), 'counter', 'write', 'tally', 'logo', 'token', 'invite'];

/** Within a write. Refuses a shop that holds more records than it was founded with. */
export async function eraseUnusedShop({ sql }: Connection, shopId: string): Promise<void> {
  for (const type of RECORD_TYPES) {
    const ofTheShop = sql.selectFrom(type).select('id').where('shopId', '=', shopId);
    const extra = ofTheShop.limit(1).offset(FOUNDED_WITH[type] ?? 0);
    if (await extra.executeTakeFirst()) refuse('shop_in_use', 'inviteCode');
  }
  for (const table of TABLES_OF_AN_UNUSED_SHOP) await sql.deleteFrom(table).where('shopId', '=', shopId).execute();
}
