import { RECORD_TYPES, recordSchemas, type Records, type RecordType } from '@repair-shop/core';
import { sql, type RawBuilder } from 'kysely';
import * as z from 'zod';
import type { DatabaseKind, Row } from './connection';

interface Layout {
  columns: string[];
  flags: string[];
  nested: string[];
}

function layoutOf(type: RecordType): Layout {
  const fields = Object.entries<z.ZodType>(recordSchemas[type].shape);
  const ofKinds = (...kinds: string[]): string[] =>
    fields
      .filter(([, schema]) =>
        kinds.includes((schema instanceof z.ZodNullable ? (schema.unwrap() as z.ZodType) : schema).type),
      )
      .map(([name]) => name);
  return {
    columns: fields.map(([name]) => name),
    flags: ofKinds('boolean'),
    nested: ofKinds('object', 'array', 'record'),
  };
}

const LAYOUTS = Object.fromEntries(RECORD_TYPES.map((type) => [type, layoutOf(type)])) as Record<RecordType, Layout>;

export function columnsOf(type: RecordType): string[] {
  return LAYOUTS[type].columns;
}

export function toColumn(value: unknown): unknown {
  if (typeof value === 'boolean') return Number(value);
  return typeof value === 'object' && value !== null ? JSON.stringify(value) : value;
}

/** The record that `fromRow` would give for `r`, as JSON. The database writes it in a third of the time, and SQLite's bytes go out as they are. */
export function jsonOfRow(kind: DatabaseKind, type: RecordType, otherColumns: string[]): RawBuilder<Buffer | string> {
  const { columns, flags, nested } = LAYOUTS[type];
  const parsed = (text: RawBuilder<unknown>): RawBuilder<unknown> =>
    kind === 'sqlite' ? sql`json(${text})` : sql`(${text})::json`;
  const valueOf = (column: string): RawBuilder<unknown> => {
    const stored = sql.ref(`r.${column}`);
    if (flags.includes(column)) return parsed(sql`case ${stored} when 1 then 'true' else 'false' end`);
    return nested.includes(column) ? parsed(stored) : stored;
  };
  const fields = [...columns, ...otherColumns].map((column) => [column, valueOf(column)] as const);
  if (kind === 'sqlite')
    return sql`cast(json_object(${sql.join(fields.flatMap(([name, value]) => [sql.lit(name), value]))}) as blob)`;
  // PostgreSQL leaves a subquery until after the sort and the limit. It would call a function on every match.
  const named = sql.join(fields.map(([name, value]) => sql`${value} as ${sql.id(name)}`));
  return sql`(select row_to_json(fields)::text from (select ${named} offset 0) fields)`;
}

/** Turns a row into its record, in place. */
export function fromRow<T extends RecordType>(type: T, row: Row): Records[T] {
  const { flags, nested } = LAYOUTS[type];
  for (const column of flags) row[column] = row[column] === 1;
  for (const column of nested) if (row[column] !== null) row[column] = JSON.parse(row[column] as string);
  return row as Records[T];
}
