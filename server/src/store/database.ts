import type { Query, SearchedType } from '@repair-shop/core';
import type { SelectQueryBuilder } from 'kysely';
import type { Bind, Connection, Row } from './connection';

export type Select = SelectQueryBuilder<Record<string, Row>, string, Row>;
export type Work<T> = (connection: Connection) => Promise<T>;
export type Hold = <T>(work: Work<T>) => Promise<T>;

/** A way to the records that may match a search. Its `name` differs wherever its SQL does. */
export interface Lookup {
  name: string;
  values: Row;
  /** Selects them from their table, as `r`, between the positions `after` and `before`, the last stored first. */
  select($: Bind): Select;
}

/** Finds records by any part of their `search` column. */
export interface SearchIndex {
  /** Within a write: follows the records that were added to the shop which holds this position. */
  added(connection: Connection, type: SearchedType, position: number): Promise<void>;
  /** Within a write: follows a record that was deleted, cancelled or given another text. */
  changed(connection: Connection, type: SearchedType, position: number): Promise<void>;
  /** It may leave out the matches that are not `exact`, or the orders that are not `cancelled`, if told so. */
  lookUp(
    connection: Connection,
    type: SearchedType,
    query: Query,
    only: { exact: boolean; cancelled: boolean },
  ): Lookup;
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
  /** Copies one moment of the database, if it is a SQLite file, a piece at a time. */
  copyFile?(to: string, afterPiece: () => void): Promise<void>;
  /** Within a write: tells other servers, on commit, that this shop has news. */
  announce(connection: Connection, shopId: string): void;
  /** Hears other servers' news. Null means that some may have been missed. */
  listen(onNews: (shopId: string | null) => void): void;
  /** Clears, soon, the copies of erased values that the database's own log still holds. */
  wipeErased(): void;
  close(): Promise<void>;
}

/** `hold` gives work a connection to itself. */
export function transactions(hold: Hold, begin: string): Hold {
  return (work) =>
    hold(async (connection) => {
      try {
        connection.follow(connection.execute(begin, []));
        const result = await work(connection);
        await connection.sent;
        await connection.execute('commit', []);
        return result;
      } catch (error) {
        try {
          await connection.execute('rollback', []);
        } catch {
          // A full disk or a lost connection has already ended the transaction.
        }
        throw error;
      }
    });
}
