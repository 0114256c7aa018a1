import type { Compilable, CompiledQuery, Kysely, QueryResult } from 'kysely';

export type Row = Record<string, unknown>;
export type Sql = Kysely<Record<string, Row>>;
export type DatabaseKind = 'sqlite' | 'postgres';

class Slot {
  constructor(readonly name: string) {}
}

/** Stands for a value that is given each time the statement runs. */
export type Bind = (name: string) => never;
export type Build = (sql: Sql, $: Bind) => Compilable;

const bind = ((name: string) => new Slot(name)) as Bind;
const compiled: Record<DatabaseKind, Map<string, CompiledQuery>> = { sqlite: new Map(), postgres: new Map() };

/** Runs Kysely queries, building each only once: building one costs more than running it. */
export class Connection {
  constructor(
    readonly kind: DatabaseKind,
    readonly sql: Sql,
  ) {}

  /** `name` must differ wherever the SQL does, and must not hold anything that a user typed. */
  run<T = Row>(name: string, values: Row, build: Build): Promise<QueryResult<T>> {
    let query = compiled[this.kind].get(name);
    if (!query) compiled[this.kind].set(name, (query = build(this.sql, bind).compile()));
    const parameters = query.parameters.map((value) => (value instanceof Slot ? values[value.name] : value));
    return this.sql.executeQuery<T>({ ...query, parameters } as CompiledQuery<T>);
  }

  async all<T = Row>(name: string, values: Row, build: Build): Promise<T[]> {
    return (await this.run<T>(name, values, build)).rows;
  }

  async one<T = Row>(name: string, values: Row, build: Build): Promise<T | undefined> {
    return (await this.run<T>(name, values, build)).rows[0];
  }

  async insert(table: string, row: Row): Promise<void> {
    await this.run(`insert ${table}`, row, (sql, $) => sql.insertInto(table).values(slots(Object.keys(row), $)));
  }
}

export function slots(columns: readonly string[], $: Bind): Row {
  return Object.fromEntries(columns.map((column) => [column, $(column)]));
}

/** Values for an `in (…)`, padded to a power of two so that few statements serve all lengths. */
export function valueList(list: readonly unknown[]): { size: number; values: Row; slots($: Bind): never[] } {
  const size = 2 ** Math.ceil(Math.log2(Math.max(1, list.length)));
  const names = Array.from({ length: size }, (_, index) => `in${index}`);
  return {
    size,
    values: Object.fromEntries(names.map((name, index) => [name, list[index] ?? list[0] ?? null])),
    slots: ($) => names.map($),
  };
}
