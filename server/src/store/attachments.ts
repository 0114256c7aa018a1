import type { ShopReader } from './reader';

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
