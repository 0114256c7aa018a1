import type { SearchedType } from '@repair-shop/core';
import { sql, type RawBuilder } from 'kysely';
import type { Bind, Connection } from './connection';
import { rangeAround } from './counter';
import type { SearchIndex, Select } from './database';
import { wholeFieldQuery, windowsOf, wordsQuery } from './search-windows';

/**
 * Indexing one record dirties about as many pages as indexing this many, so a shop's newest records wait to be
 * indexed together. Until then a search reads them one by one.
 */
export const INDEXED_TOGETHER = 32;
/** Few orders are cancelled, so they are also in an index of their own, and no search reads others to find them. */
const CANCELLED_INDEX = 'cancelledRepairSearch';

interface Searched {
  position: number;
  search: string;
  status?: string;
}

const indexOf = (type: SearchedType): string => `${type}Search`;
const columnsOf = (type: SearchedType): string[] => ['position', 'search', ...(type === 'repair' ? ['status'] : [])];

/** The position up to which the shop's records are in the index. FTS5 lists its rows in that table. */
function indexedUpTo(type: SearchedType, $: Bind): RawBuilder<number> {
  return sql`coalesce((select max(id) from ${sql.id(`${indexOf(type)}_docsize`)}
    where id > ${$('after')} and id < ${$('before')}), ${$('after')})`;
}

function put(connection: Connection, type: SearchedType, { position, search, status }: Searched): void {
  const entry = { rowid: position, windows: windowsOf(search) };
  connection.insert(indexOf(type), entry);
  if (status === 'cancelled') connection.insert(CANCELLED_INDEX, entry);
}

export const sqliteSearch: SearchIndex = {
  async added(connection, type, position) {
    const waiting = (skipped: number, most: number): Promise<Searched[]> =>
      connection.all<Searched>(`unindexed ${type} ${skipped}`, rangeAround(position), (db, $) =>
        db
          .selectFrom(type)
          .select(columnsOf(type))
          .where('position', '>', indexedUpTo(type, $))
          .where('position', '<', $('before'))
          .orderBy('position')
          .limit(sql.lit(most))
          .offset(sql.lit(skipped)),
      );
    while ((await waiting(INDEXED_TOGETHER - 1, 1)).length > 0)
      for (const record of await waiting(0, INDEXED_TOGETHER)) put(connection, type, record);
  },

  async changed(connection, type, position) {
    const values = { ...rangeAround(position), position };
    const record = await connection.one<Searched>(`indexed ${type}`, values, (db, $) =>
      db
        .selectFrom(type)
        .select(columnsOf(type))
        .where('position', '=', $('position'))
        .where('position', '<=', indexedUpTo(type, $)),
    );
    for (const index of type === 'repair' ? [indexOf(type), CANCELLED_INDEX] : [indexOf(type)])
      connection.send(`delete ${index}`, values, (db, $) => db.deleteFrom(index).where('rowid', '=', $('position')));
    if (record) put(connection, type, record);
  },

  lookUp: (connection, type, { words, whole }, { exact, cancelled }) => ({
    name: `index ${cancelled}`,
    values: exact ? { sieve: whole, match: wholeFieldQuery(whole) } : { sieve: words[0], match: wordsQuery(words) },
    select($) {
      const index = sql.id(cancelled ? CANCELLED_INDEX : indexOf(type));
      // FTS5 ignores bounds that arrive as floats, which is how JavaScript numbers are bound.
      // Without a limit, SQLite drops the inner order and sorts every match.
      const candidates = sql`(
        select position from ${sql.id(type)}
        where position > ${indexedUpTo(type, $)} and position < ${$('before')} and instr(search, ${$('sieve')}) > 0
        union all
        select rowid from ${index} where ${index} match ${$('match')}
          and rowid > cast(${$('after')} as integer) and rowid < cast(${$('before')} as integer)
        order by 1 desc limit -1)`;
      return connection.sql
        .selectFrom(candidates.as('s'))
        .crossJoin(`${type} as r`)
        .whereRef('r.position', '=', 's.position')
        .orderBy('s.position', 'desc') as unknown as Select;
    },
  }),
};
