import type { Match } from './books';
import type { Records, RecordType } from './schemas';

/** A device stores each page as one row, so this is part of its stored format. */
const PAGE_SIZE = 50;
const SPARE_SLOTS = 1000;

export type TablePage<T extends RecordType> = readonly (Records[T] | undefined)[];

export function matches<T extends RecordType>(record: Records[T], match: Match<T>): boolean {
  for (const field in match) if (record[field] !== match[field]) return false;
  return true;
}

type Fields = Record<string, unknown>;

/** The slots that have held each value of one field. */
class Index {
  private readonly slotsByValue = new Map<unknown, number[]>();

  /** Stored pages are indexed only at the first lookup, so that a start does not wait for it. */
  constructor(
    readonly field: string,
    private unindexed: readonly Fields[][],
  ) {}

  add(record: Fields, slot: number, mayBeListed: boolean): void {
    const value = record[this.field];
    if (value === null) return;
    const slots = this.slotsByValue.get(value);
    if (!slots) this.slotsByValue.set(value, [slot]);
    else if (!mayBeListed || !slots.includes(slot)) slots.push(slot);
  }

  slotsOf(value: unknown): number[] {
    this.unindexed.forEach((page, number) =>
      page.forEach((record, place) => this.add(record, number * PAGE_SIZE + place, false)),
    );
    this.unindexed = [];
    return [...new Set(this.slotsByValue.get(value))].sort((a, b) => a - b);
  }
}

/**
 * Where records lie. Every version of a table shares one, and it only grows, so it may name a slot that is empty
 * in some version, or whose record has another value there.
 */
class Directory {
  readonly slots = new Map<unknown, number>();
  readonly indexes: Index[];
  end = 0;

  constructor(
    readonly fields: readonly string[],
    pages: readonly Fields[][],
  ) {
    this.indexes = fields.map((field) => new Index(field, pages));
    pages.forEach((page, number) => {
      this.end = number * PAGE_SIZE;
      for (const { id } of page) this.slots.set(id, this.end++);
    });
  }

  /** Gives the record's slot. */
  enter(record: Fields): number {
    const known = this.slots.get(record.id);
    const slot = known ?? this.end++;
    if (known === undefined) this.slots.set(record.id, slot);
    for (const index of this.indexes) index.add(record, slot, known !== undefined);
    return slot;
  }
}

/**
 * The records of one kind, in the order they came. A change gives a new table, which shares all pages
 * but the changed ones with the old, so it costs the same however many records there are.
 */
export class Table<T extends RecordType> {
  private listed: readonly Records[T][] | undefined;

  private constructor(
    private readonly directory: Directory,
    readonly pages: readonly TablePage<T>[],
    readonly size: number,
  ) {}

  static of<T extends RecordType>(records: readonly Records[T][], indexed: readonly string[] = []): Table<T> {
    return Table.ofPages<T>([], indexed).with(records);
  }

  /** Keeps each record on the page that it was stored on. */
  static ofPages<T extends RecordType>(pages: readonly Records[T][][], indexed: readonly string[]): Table<T> {
    const directory = new Directory(indexed, pages);
    return new Table(directory, pages, directory.slots.size);
  }

  get(id: string): Records[T] | undefined {
    const slot = this.directory.slots.get(id);
    return slot === undefined ? undefined : this.at(slot);
  }

  has(id: string): boolean {
    return this.get(id) !== undefined;
  }

  pageOf(id: string): number {
    return Math.floor((this.directory.slots.get(id) ?? 0) / PAGE_SIZE);
  }

  values(): readonly Records[T][] {
    return (this.listed ??= this.scan({}));
  }

  keys(): string[] {
    return this.values().map(({ id }) => id);
  }

  *[Symbol.iterator](): Iterator<[string, Records[T]]> {
    for (const record of this.values()) yield [record.id, record];
  }

  find(match: Match<T>): Records[T][] {
    const slots = this.slotsFor(match as Fields);
    if (!slots) return this.scan(match);
    return slots
      .map((slot) => this.at(slot))
      .filter((record): record is Records[T] => record !== undefined && matches(record, match));
  }

  /** The table with these records added or replaced, and then those ids removed. */
  with(records: readonly Records[T][], removedIds: readonly string[] = []): Table<T> {
    if (records.length === 0 && !removedIds.some((id) => this.has(id))) return this;
    const { directory } = this;
    const pages = this.pages.slice() as (Records[T] | undefined)[][];
    let { size } = this;
    const place = (slot: number, record?: Records[T]): void => {
      const number = Math.floor(slot / PAGE_SIZE);
      while (pages.length <= number) pages.push([]);
      const shared = pages[number] ?? [];
      const page = shared === this.pages[number] ? (pages[number] = shared.slice()) : shared;
      size += Number(record !== undefined) - Number(page[slot % PAGE_SIZE] !== undefined);
      page[slot % PAGE_SIZE] = record;
    };
    for (const record of records) place(directory.enter(record), record);
    for (const slot of removedIds.map((id) => directory.slots.get(id))) if (slot !== undefined) place(slot);
    const table = new Table(directory, pages, size);
    const mostlyEmpty = size < this.size && directory.end > 2 * size + SPARE_SLOTS;
    return mostlyEmpty ? Table.of(table.values(), directory.fields) : table;
  }

  private at(slot: number): Records[T] | undefined {
    return this.pages[Math.floor(slot / PAGE_SIZE)]?.[slot % PAGE_SIZE];
  }

  /** The slots that may match, or nothing if no index can say. */
  private slotsFor(match: Fields): number[] | undefined {
    const { slots, indexes } = this.directory;
    if (typeof match.id === 'string') return [slots.get(match.id) ?? -1];
    const index = indexes.find(({ field }) => field in match && match[field] !== null);
    return index?.slotsOf(match[index.field]);
  }

  private scan(match: Match<T>): Records[T][] {
    const found: Records[T][] = [];
    for (const page of this.pages) for (const record of page) if (record && matches(record, match)) found.push(record);
    return found;
  }
}
