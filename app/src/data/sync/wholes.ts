import {
  DESCRIPTIONS,
  mustBeHeld,
  parentOf,
  partsOf,
  RECORD_TYPES,
  type AnyRecord,
  type RecordRef,
  type RecordType,
  type Tables,
} from '@repair-shop/core';

interface Holding {
  tables: Tables;
  partial: ReadonlySet<string>;
}

/** The kinds that have parts and are part of nothing: orders and sales. */
export const WHOLE_TYPES = RECORD_TYPES.filter((type) => !DESCRIPTIONS[type].partOf && partsOf(type).length > 0);

export function holdsWhole({ tables, partial }: Holding, { type, id }: RecordRef): boolean {
  return tables[type].has(id) && !partial.has(id);
}

/** The whole that a record is a part of, as far as these tables can say, or else the record itself. */
export function wholeOf(tables: Tables, type: RecordType, record: AnyRecord): RecordRef {
  const parent = parentOf(type, record);
  const held = parent && tables[parent.type].get(parent.id);
  return held ? wholeOf(tables, parent.type, held) : (parent ?? { type, id: record.id });
}

/** The whole that is missing behind a record that must be held, as when an old order comes to be owed on again. */
export function lackingWhole(holding: Holding, type: RecordType, record: AnyRecord): RecordRef | undefined {
  const whole = mustBeHeld(type, record) ? wholeOf(holding.tables, type, record) : undefined;
  return whole && !holdsWhole(holding, whole) ? whole : undefined;
}
