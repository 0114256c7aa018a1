import type { Connection } from './connection';

export interface PhotoKey {
  shopId: string;
  id: string;
}

/** Pictures have a table of their own, which no list, feed or download reads. */
export async function readPhoto(connection: Connection, { shopId, id }: PhotoKey): Promise<Buffer | undefined> {
  const row = await connection.one<{ bytes: Buffer }>('photo', { shopId, id }, (sql, $) =>
    sql.selectFrom('photo').select('bytes').where('shopId', '=', $('shopId')).where('id', '=', $('id')),
  );
  return row?.bytes;
}
