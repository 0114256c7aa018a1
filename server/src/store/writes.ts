import { refuse, runWrite, takesWrite, type Action, type WriteContext, type WriteReply } from '@repair-shop/core';
import type { Database } from './database';
import { ShopWriter } from './writer';

export interface Write {
  action: Action;
  input: Record<string, unknown>;
  context: WriteContext;
  /** Tells a repeat of the write from another write under the same key. */
  fingerprint: string;
}

/** Carries out a write exactly once, and gives its reply as JSON. A repeat gets the first reply. */
export function applyWrite(
  database: Database,
  { action, input, context, fingerprint }: Write,
  now: string,
): Promise<string> {
  return database.write(async (connection) => {
    const { shopId, key } = context;
    const writer = await ShopWriter.lock(database, connection, shopId);
    const earlier = await connection.one<{ fingerprint: string; reply: string }>(
      'earlier write',
      { shopId, key },
      (sql, $) =>
        sql
          .selectFrom('write')
          .select(['fingerprint', 'reply'])
          .where('shopId', '=', $('shopId'))
          .where('key', '=', $('key')),
    );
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
