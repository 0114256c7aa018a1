import {
  mustBeHeld,
  parentOf,
  partsOf,
  pointersTo,
  RECORD_TYPES,
  storedOrder,
  type AnyRecord,
  type BundleType,
  type RecordLists,
  type RecordType,
} from '@repair-shop/core';
import type { ShopReader } from './reader';

const PARTS = new Map(RECORD_TYPES.map((type) => [type, partsOf(type)]));
const POINTERS = new Map(RECORD_TYPES.map((type) => [type, pointersTo(type)]));

/** Gathers records for a device, each once. */
export class Gathering {
  private readonly found = new Map<RecordType, Map<string, AnyRecord>>();

  constructor(private readonly reader: ShopReader) {}

  /** Adds the records with all their parts. For one that is itself a part, it adds the whole. */
  async addWhole(type: RecordType, records: AnyRecord[]): Promise<void> {
    const parents = records.flatMap((record) => parentOf(type, record) ?? []);
    for (const kind of new Set(parents.map((parent) => parent.type))) {
      const ids = parents.filter((parent) => parent.type === kind).map(({ id }) => id);
      await this.addWhole(kind, await this.reader.findAny(kind, 'id', ids));
    }
    await this.addWithParts(type, records);
  }

  /** Adds the customers or items that the gathered records name, or those of them that `wanted` picks. */
  async addNamed(kind: 'customer' | 'item', wanted: (record: AnyRecord) => boolean = () => true): Promise<void> {
    const ids = (POINTERS.get(kind) ?? []).flatMap(({ type, field }) =>
      [...(this.found.get(type)?.values() ?? [])].flatMap((record) => record[field as 'id'] ?? []),
    );
    const named = (await this.reader.findAny(kind, 'id', ids)).filter(wanted);
    if (named.length > 0) this.add(kind, named);
  }

  /** A return puts stock back on an archived item, which a device has no other reason to hold. */
  addArchivedItems(): Promise<void> {
    return this.addNamed('item', (item) => !mustBeHeld('item', item));
  }

  get lists(): RecordLists {
    return Object.fromEntries(
      [...this.found].map(([type, records]) => [type, [...records.values()].sort(storedOrder)]),
    );
  }

  private async addWithParts(type: RecordType, records: AnyRecord[]): Promise<void> {
    const ids = this.add(type, records);
    if (ids.length === 0) return;
    for (const part of PARTS.get(type) ?? [])
      await this.addWithParts(part.type, await this.reader.findAny(part.type, part.field as 'id', ids));
  }

  /** Gives the ids of those that are new here. */
  private add(type: RecordType, records: AnyRecord[]): string[] {
    const ofType = this.found.get(type) ?? new Map<string, AnyRecord>();
    this.found.set(type, ofType);
    const added = records.filter(({ id }) => !ofType.has(id));
    for (const record of added) ofType.set(record.id, record);
    return added.map(({ id }) => id);
  }
}

export async function readBundle(reader: ShopReader, type: BundleType, id: string): Promise<RecordLists | undefined> {
  const record = await reader.get(type, id);
  if (!record) return undefined;
  const gathering = new Gathering(reader);
  await gathering.addWhole(type, [record]);
  await gathering.addNamed('customer');
  await gathering.addArchivedItems();
  return gathering.lists;
}
