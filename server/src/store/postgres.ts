import { randomUUID } from 'node:crypto';
import { exactField } from '@repair-shop/core';
import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import { Connection, valueList, type Execute } from './connection';
import { transactions, type Database, type Hold, type SearchIndex, type Select } from './database';

const CHANNEL = 'shop_news';
const RELISTEN_MS = 500;
const CONNECT_TIMEOUT_MS = 5000;
const MOST_PREPARED = 400;

// A pg_trgm index on the column serves `like`, so there is nothing to keep up by hand.
const postgresSearch: SearchIndex = {
  added: async () => undefined,
  changed: async () => undefined,
  lookUp(connection, type, query, { exact }) {
    const texts = exact ? [exactField(query)] : query.words;
    const patterns = valueList(
      texts.map((text) => `%${text.replace(/[\\%_]/g, '\\$&')}%`),
      'pattern',
    );
    return {
      name: `patterns ${patterns.size}`,
      values: patterns.values,
      select: ($) =>
        connection.sql
          .selectFrom(`${type} as r`)
          .where((eb) => eb.and(patterns.slots($).map((pattern) => eb('r.search', 'like', pattern))))
          .where('r.position', '>', $('after'))
          .where('r.position', '<', $('before'))
          .orderBy('r.position', 'desc') as unknown as Select,
    };
  },
};

const statementNames = new Map<string, string>();

/** A named statement is parsed and planned once. The best plan for a `like` depends on its pattern, so it has none. */
function statementName(text: string): string | undefined {
  if (!statementNames.has(text) && statementNames.size < MOST_PREPARED && !text.includes(' like '))
    statementNames.set(text, `shop${statementNames.size}`);
  return statementNames.get(text);
}

function executeOn(client: pg.Pool | pg.PoolClient): Execute {
  return async (text, values) => {
    const { rows, rowCount } = await client.query({ name: statementName(text), text, values });
    return { rows, changed: rowCount ?? 0 };
  };
}

function connectionOn(client: pg.PoolClient): Connection {
  const kept = { query: client.query.bind(client), release: () => undefined };
  const pool = { connect: async () => kept, end: async () => undefined };
  return new Connection('postgres', new Kysely({ dialect: new PostgresDialect({ pool }) }), executeOn(client));
}

export function openPostgres(connectionString: string): Database {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const settings = { connectionString, types, connectionTimeoutMillis: CONNECT_TIMEOUT_MS };
  const pool = new pg.Pool({ ...settings, pipeline: true });
  // The query in flight reports a lost connection. Left unheard, the same event would end the process.
  const ignore = (): void => undefined;
  pool.on('error', ignore).on('connect', (client) => client.on('error', ignore));
  const direct = new Connection('postgres', new Kysely({ dialect: new PostgresDialect({ pool }) }), executeOn(pool));
  const hold: Hold = async (work) => {
    const client = await pool.connect();
    return work(connectionOn(client)).finally(() => client.release());
  };
  const read = transactions(hold, 'begin isolation level repeatable read read only');
  const serverId = randomUUID();
  let listener: pg.Client | undefined;
  let closed = false;

  function listen(onNews: (shopId: string | null) => void): void {
    if (closed) return;
    const client = (listener = new pg.Client(settings));
    client.on('error', ignore).once('end', () => setTimeout(listen, RELISTEN_MS, onNews).unref());
    client.on('notification', ({ payload = '' }) => {
      const [from, shopId = null] = payload.split(' ');
      if (from !== serverId) onNews(shopId);
    });
    client
      .connect()
      .then(() => client.query(`listen ${CHANNEL}`))
      .then(
        () => onNews(null),
        () => client.end(),
      );
  }

  return {
    direct,
    search: postgresSearch,
    read,
    longRead: read,
    write: transactions(hold, 'begin'),
    announce(connection, shopId) {
      connection.send('announce', { changeSignal: `${serverId} ${shopId}` }, (db, $) =>
        db.selectNoFrom((eb) => eb.fn('pg_notify', [eb.val(CHANNEL), eb.val($('changeSignal'))]).as('sent')),
      );
    },
    listen,
    // PostgreSQL reuses its log and its dead rows in its own time.
    wipeErased: () => undefined,
    async close() {
      closed = true;
      await Promise.all([listener?.end(), pool.end()]);
    },
  };
}
