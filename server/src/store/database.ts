import { CompiledQuery, type RawBuilder, type SelectQueryBuilder } from 'kysely';
import { Connection, type Bind, type Row } from './connection';

export type SearchedType = 'repair' | 'customer' | 'item';
export type Select = SelectQueryBuilder<Record<string, Row>, string, Row>;
export type Work<T> = (connection: Connection) => Promise<T>;

/** Finds records by any part of their `search` column. */
export interface SearchIndex {
  put(connection: Connection, type: SearchedType, position: number, text: string | null, isNew: boolean): Promise<void>;
  /** Selects from the type's table, as `r`, the matches between the positions `after` and `before`, newest first. */
  select(connection: Connection, type: SearchedType, $: Bind): Select;
  /** Whether `r` matches, without the index. */
  matches($: Bind): RawBuilder<boolean>;
  /** The values that `select` and `matches` need for this folded text. */
  valuesFor(text: string): Row;
}

export interface Database {
  /** For single statements. */
  direct: Connection;
  search: SearchIndex;
  /** Sees one moment of the database. Keep it short: on SQLite other requests wait for it. */
  read<T>(work: Work<T>): Promise<T>;
  /** As `read`, on a connection of its own, for work that streams. */
  longRead<T>(work: Work<T>): Promise<T>;
  /** Resolves once the commit is on disk. */
  write<T>(work: Work<T>): Promise<T>;
  /** Within a write: tells other servers, on commit, that this shop has news. */
  announce(connection: Connection, shopId: string): Promise<void>;
  /** Hears other servers' news. Null means that some may have been missed. */
  listen(onNews: (shopId: string | null) => void): void;
  /** Clears, soon, the copies of erased values that the database's own log still holds. */
  wipeErased(): void;
  close(): Promise<void>;
}

const COMMIT = CompiledQuery.raw('commit');
const ROLLBACK = CompiledQuery.raw('rollback');

export function transactions(pool: Connection, begin: string): <T>(work: Work<T>) => Promise<T> {
  const start = CompiledQuery.raw(begin);
  return (work) =>
    pool.sql.connection().execute(async (sql) => {
      await sql.executeQuery(start);
      try {
        const result = await work(new Connection(pool.kind, sql));
        await sql.executeQuery(COMMIT);
        return result;
      } catch (error) {
        // A full disk or a lost connection has already ended the transaction.
        await sql.executeQuery(ROLLBACK).catch(() => undefined);
        throw error;
      }
    });
}
