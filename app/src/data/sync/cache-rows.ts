import { RECORD_TYPES, recordSchemas, type AnyRecord, type RecordType, type TablePage } from '@repair-shop/core';

type Fields = Record<string, unknown>;

const DEFAULTS: Fields = { number: 0, boolean: false, string: '', array: [] };

/** Each kind with every field at its default. */
const BLANKS = Object.fromEntries(
  RECORD_TYPES.map((type) => {
    const fields = Object.entries<{ type: string }>(recordSchemas[type].shape);
    return [type, Object.fromEntries(fields.map(([name, schema]) => [name, DEFAULTS[schema.type] ?? null]))];
  }),
) as Record<RecordType, Fields>;

/** Values under one list of column names take half the room of objects. The shop's id is in the row's key. */
export const COLUMNS = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, Object.keys(BLANKS[type]).filter((name) => name !== 'shopId')]),
) as Record<RecordType, string[]>;

/** The record with exactly the fields that this release knows. */
export function conformed(type: RecordType, sent: AnyRecord): AnyRecord {
  const record = { ...BLANKS[type] };
  for (const name in record) record[name] = (sent as Fields)[name] ?? record[name];
  return record as AnyRecord;
}

export function encodedPage(type: RecordType, page: TablePage<RecordType>): string {
  const records = page.filter((record) => record !== undefined) as Fields[];
  return JSON.stringify(records.map((record) => COLUMNS[type].map((name) => record[name])));
}

/** Reads values that were stored under these columns, perhaps by another release. */
export function decoder(
  type: RecordType,
  columns: readonly string[],
  shopId: string,
): (values: unknown[]) => AnyRecord {
  const blank: Fields = { ...BLANKS[type], shopId };
  const known = columns.map((name, index) => ({ name, index })).filter(({ name }) => name in blank);
  return (values) => {
    const record = { ...blank };
    for (const { name, index } of known) record[name] = values[index];
    return record as AnyRecord;
  };
}
