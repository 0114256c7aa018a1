import type { Attachments } from '@repair-shop/core';
import { slots, type Row } from './connection';
import type { Database } from './database';
import type { ShopReader } from './reader';

function replace({ connection, shopId }: ShopReader, table: string, owner: Row, column: string, value: unknown): void {
  const key = { ...owner, shopId };
  connection.send(`clear ${table}`, key, (sql, $) =>
    sql.deleteFrom(table).where((eb) => eb.and(slots(Object.keys(key), $))),
  );
  if (value !== null) connection.insert(table, { ...key, [column]: value });
}

export async function storeAttachments(
  database: Database,
  shop: ShopReader,
  { passcode, logo, photo }: Attachments,
): Promise<void> {
  if (passcode) replace(shop, 'passcode', { repairId: passcode.repairId }, 'note', passcode.note);
  if (passcode) database.wipeErased();
  if (logo) replace(shop, 'logo', {}, 'base64', logo.base64);
  if (photo) replace(shop, 'photo', { id: photo.id }, 'bytes', photo.bytes);
}

export async function readPasscode({ connection, shopId }: ShopReader, repairId: string): Promise<string | null> {
  const row = await connection.one<{ note: string }>('passcode', { shopId, repairId }, (sql, $) =>
    sql.selectFrom('passcode').select('note').where('shopId', '=', $('shopId')).where('repairId', '=', $('repairId')),
  );
  return row?.note ?? null;
}

export async function readLogo({ connection, shopId }: ShopReader): Promise<Buffer | undefined> {
  const row = await connection.one<{ base64: string }>('logo', { shopId }, (sql, $) =>
    sql.selectFrom('logo').select('base64').where('shopId', '=', $('shopId')),
  );
  return row && Buffer.from(row.base64, 'base64');
}
