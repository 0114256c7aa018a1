import { isDeepStrictEqual } from 'node:util';
import type { Compilable, CompiledQuery, Kysely } from 'kysely';

export type Row = Record<string, unknown>;
export type Sql = Kysely<Record<string, Row>>;
export type DatabaseKind = 'sqlite' | 'postgres';

class Slot {
  constructor(readonly name: string) {}
}

/** Stands for a value that is given each time the statement runs. */
export type Bind = (name: string) => never;
export type Build = (sql: Sql, $: Bind) => Compilable;

export interface Result<T = Row> {
  rows: T[];
  changed: number;
}

/** The driver's way to run SQL that will come again, and so is worth keeping prepared. SQLite answers at once. */
export type Execute = (text: string, parameters: unknown[]) => Result | Promise<Result>;

type Statement = Pick<CompiledQuery, 'sql' | 'parameters'>;

/** Filters, sorts and words combine in more ways than are worth keeping. */
export const MOST_STATEMENTS = 1000;
/** Tests build a query each time that it runs, and so catch two under one name. */
const CHECKS_NAMES = process.env.NODE_ENV === 'test';

const bind = ((name: string) => new Slot(name)) as Bind;
const compiled: Record<DatabaseKind, Map<string, Statement>> = { sqlite: new Map(), postgres: new Map() };

/**
 * Builds each Kysely query once and hands it straight to the driver, since building and dispatching it cost more
 * than running it. A query's `name` must differ wherever its SQL does, and must not hold anything that a user typed.
 */
export class Connection {
  /** Settles once all that was sent has been carried out. */
  sent: Promise<unknown> | undefined;

  constructor(
    readonly kind: DatabaseKind,
    readonly sql: Sql,
    readonly execute: Execute,
  ) {}

  async all<T = Row>(name: string, values: Row, build: Build): Promise<T[]> {
    const result = this.start(name, values, build);
    return (result instanceof Promise ? (await Promise.all([result, this.sent]))[0] : result).rows as T[];
  }

  async one<T = Row>(name: string, values: Row, build: Build): Promise<T | undefined> {
    return (await this.all<T>(name, values, build))[0];
  }

  /** Within a transaction: changes rows without waiting for the answer. A failure stops the next read or the commit. */
  send(name: string, values: Row, build: Build, check?: (result: Result) => void): void {
    this.follow(this.start(name, values, build), check);
  }

  insert(table: string, row: Row): void {
    this.send(`insert ${table}`, row, (sql, $) => sql.insertInto(table).values(slots(Object.keys(row).sort(), $)));
  }

  follow(result: Result | Promise<Result>, check?: (result: Result) => void): void {
    if (!(result instanceof Promise)) return check?.(result);
    this.sent = Promise.all([this.sent, result.then(check)]);
    // It may fail before anything waits for it.
    this.sent.catch(() => undefined);
  }

  private start(name: string, values: Row, build: Build): Result | Promise<Result> {
    const known = compiled[this.kind];
    let query = known.get(name);
    if (!query || CHECKS_NAMES) {
      const { sql, parameters } = build(this.sql, bind).compile();
      if (query && !isDeepStrictEqual(query, { sql, parameters }))
        throw new Error(`Two queries are named "${name}":\n${query.sql}\n${sql}`);
      if (known.size >= MOST_STATEMENTS) known.clear();
      known.set(name, (query = { sql, parameters }));
    }
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return this.execute(query.sql, parameters);
  }
}

export function slots(columns: readonly string[], $: Bind): Row {
  return Object.fromEntries(columns.map((column) => [column, $(column)]));
}

/** Values for an `in (…)`, padded to a power of two so that few statements serve all lengths. */
export function valueList(
  list: readonly unknown[],
  prefix = 'in',
): { size: number; values: Row; slots($: Bind): never[] } {
  const size = 2 ** Math.ceil(Math.log2(Math.max(1, list.length)));
  const names = Array.from({ length: size }, (_, index) => prefix + index);
  return {
    size,
    values: Object.fromEntries(names.map((name, index) => [name, list[index] ?? list[0] ?? null])),
    slots: ($) => names.map($),
  };
}
