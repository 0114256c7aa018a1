import { refuse, runWrite, takesWrite, type Action, type WriteContext, type WriteReply } from '@repair-shop/core';
import type { Connection } from './connection';
import type { Database } from './database';
import { ShopWriter } from './writer';

export interface Write {
  action: Action;
  input: Record<string, unknown>;
  context: WriteContext;
  /** Tells a repeat of the write from another write under the same key. */
  fingerprint: string;
}

function earlierWrite(
  connection: Connection,
  { shopId, key }: WriteContext,
): Promise<{ fingerprint: string; reply: string } | undefined> {
  return connection.one('earlier write', { shopId, key }, (sql, $) =>
    sql
      .selectFrom('write')
      .select(['fingerprint', 'reply'])
      .where('shopId', '=', $('shopId'))
      .where('key', '=', $('key')),
  );
}

/** Carries out a write exactly once, and gives its reply as JSON. A repeat gets the first reply. */
export function applyWrite(
  database: Database,
  { action, input, context, fingerprint }: Write,
  now: string,
): Promise<string> {
  return database.write(async (connection) => {
    // They run in this order, so the key is looked for once the shop's earlier writes have ended.
    const [writer, earlier] = await Promise.all([
      ShopWriter.lock(database, connection, context.shopId),
      earlierWrite(connection, context),
    ]);
    if (earlier) return earlier.fingerprint === fingerprint ? earlier.reply : refuse('key_reused', 'Idempotency-Key');

    let timeZone = '';
    const { record, changes, attachments, conflict, lostValues } = await runWrite(writer, context, (draft) => {
      if (!takesWrite(draft.shop, context.at, now) && !action.worksExpired?.(input)) refuse('trial_expired');
      timeZone = draft.shop.timeZone;
      return action.run(draft, input);
    });
    await writer.store(changes, timeZone, attachments);
    const reply = JSON.stringify({ record, conflict, lostValues, cursor: writer.cursor } satisfies WriteReply);
    writer.log(context, { fingerprint, reply });
    return reply;
  });
}
