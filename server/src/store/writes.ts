import {
  mustBeInCurrency,
  refuse,
  runWrite,
  takesWrite,
  type Action,
  type Books,
  type WriteContext,
  type WriteReply,
} from '@repair-shop/core';
import { valueList, type Connection } from './connection';
import { cursorAt, readCounter } from './counter';
import type { Database } from './database';
import type { ShopReader } from './reader';
import { ShopWriter } from './writer';

/** A claimed order number may be this far past the last one given, and no further. */
const MOST_NUMBERS_SKIPPED = 1000;

export interface Write {
  action: Action;
  input: Record<string, unknown>;
  context: WriteContext;
  /** Tells a repeat of the write from another write under the same key. */
  fingerprint: string;
  /** What its amounts were typed in. */
  currency?: string;
  /** The number that its order had before the server was restored. */
  number?: number;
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

/** Books that give an order its old number back, if that is free. */
async function numberingAs(number: number, writer: ShopWriter): Promise<Books> {
  const { repairNumber: last } = await readCounter(writer.connection, writer.shopId);
  if (number > last + MOST_NUMBERS_SKIPPED || (await writer.find('repair', { number })).length > 0) return writer;
  return {
    get: (type, id) => writer.get(type, id),
    find: (type, match) => writer.find(type, match),
    takeRepairNumber() {
      for (let taken = last; taken < number;) taken = writer.takeRepairNumber();
      return number;
    },
  };
}

/** Carries out a write exactly once, and gives its reply as JSON. A repeat gets the first reply. */
export function applyWrite(
  database: Database,
  { action, input, context, fingerprint, currency, number }: Write,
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
    const books = number ? await numberingAs(number, writer) : writer;
    const { record, changes, attachments, conflict, lostValues } = await runWrite(books, context, (draft) => {
      if (!takesWrite(draft.shop, context.at, now) && !action.worksExpired?.(input)) refuse('trial_expired');
      mustBeInCurrency(draft.shop, input, currency);
      timeZone = draft.shop.timeZone;
      return action.run(draft, input);
    });
    await writer.store(changes, timeZone, attachments);
    const reply = JSON.stringify({ record, conflict, lostValues, cursor: writer.cursor } satisfies WriteReply);
    writer.log(context, { fingerprint, reply });
    return reply;
  });
}

/** For each of these keys that has been applied, where the feed stood after it. */
export async function cursorsOfApplied(
  { connection, shopId }: ShopReader,
  keys: string[],
): Promise<Record<string, string>> {
  const list = valueList(keys);
  const counter = await readCounter(connection, shopId);
  const rows = await connection.all<{ key: string; position: number }>(
    `applied ${list.size}`,
    { ...list.values, shopId },
    (sql, $) =>
      sql
        .selectFrom('write')
        .select(['key', 'position'])
        .where('shopId', '=', $('shopId'))
        .where('key', 'in', list.slots($)),
  );
  return Object.fromEntries(rows.map(({ key, position }) => [key, cursorAt(counter, position)]));
}
