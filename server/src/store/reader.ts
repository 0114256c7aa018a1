import type { Match, Records, RecordType } from '@repair-shop/core';
import { sql } from 'kysely';
import { valueList, type Bind, type Connection, type Row } from './connection';
import type { Select } from './database';
import { columnsOf, fromRow, toColumn } from './rows';

const MOST_IN_LIST = 64;

export type Narrow = (query: Select, $: Bind) => Select;

interface Source {
  /** What to select from, in place of the type's table. */
  from?: ($: Bind) => Select;
  /** The query walks a range of positions. */
  byPosition?: boolean;
}

/** Reads one shop's records. Every query it makes is limited to that shop. */
export class ShopReader {
  constructor(
    readonly connection: Connection,
    readonly shopId: string,
  ) {}

  /** Runs a query on the type's table, which is named `r`. The query chooses the columns. */
  rows<Selected = Row>(
    type: RecordType,
    name: string,
    values: Row,
    narrow: Narrow,
    { from, byPosition }: Source = {},
  ): Promise<Selected[]> {
    return this.connection.all<Selected>(
      `${type} ${name}`,
      Object.assign({}, values, { shopId: this.shopId }),
      (db, $) => {
        const source = from?.($) ?? (db.selectFrom(`${type} as r`) as unknown as Select);
        // The plus keeps SQLite from reading the whole shop through one of its indexes, and sorting that.
        const shopId = byPosition && this.connection.kind === 'sqlite' ? sql`+r."shopId"` : sql.ref('r.shopId');
        return narrow(source.where(shopId, '=', $('shopId')), $);
      },
    );
  }

  /** As `rows`, for whole records. */
  async select<T extends RecordType>(
    type: T,
    name: string,
    values: Row,
    narrow: Narrow,
    source?: Source,
  ): Promise<Records[T][]> {
    const whole: Narrow = (query, $) =>
      narrow(query.select(columnsOf(type).map((column) => `r.${column}`)) as Select, $);
    return (await this.rows(type, name, values, whole, source)).map((row) => fromRow(type, row));
  }

  async get<T extends RecordType>(type: T, id: string): Promise<Records[T] | undefined> {
    return (await this.select(type, 'by id', { id }, (query, $) => query.where('r.id', '=', $('id'))))[0];
  }

  find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]> {
    const columns = Object.keys(match);
    const values = Object.fromEntries(Object.entries(match).map(([column, value]) => [column, toColumn(value)]));
    const name = columns.map((column) => (values[column] === null ? `no ${column}` : column)).join();
    return this.select(type, `where ${name}`, values, (query, $) =>
      columns.reduce(
        (narrowed, column) =>
          values[column] === null
            ? narrowed.where(`r.${column}`, 'is', null)
            : narrowed.where(`r.${column}`, '=', $(column)),
        query,
      ),
    );
  }

  async findAny<T extends RecordType>(
    type: T,
    column: keyof Records[T] & string,
    wanted: Iterable<string>,
  ): Promise<Records[T][]> {
    const all = [...new Set(wanted)];
    const found: Records[T][] = [];
    for (let start = 0; start < all.length; start += MOST_IN_LIST) {
      const list = valueList(all.slice(start, start + MOST_IN_LIST));
      found.push(
        ...(await this.select(type, `${column} in ${list.size}`, list.values, (query, $) =>
          query.where(`r.${column}`, 'in', list.slots($)),
        )),
      );
    }
    return found;
  }
}
