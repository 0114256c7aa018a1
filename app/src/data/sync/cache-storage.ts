import {
  cursorCovers,
  indexedFields,
  RECORD_TYPES,
  Table,
  type AnyRecord,
  type RecordType,
  type Tables,
} from '@repair-shop/core';
import { emptyCache, HELD_TYPES, type Cache } from './cache';
import { COLUMNS, decoder, encodedPage } from './cache-rows';
import { firstPagesOf, type PageNumbers } from './first-pages';
import { parsedRow, type DeviceStorage, type Row } from './ports';

const CACHE_FORMAT = 2;
/** So that the screen is never held up for long. */
const ROWS_A_READ = 20;

interface Head extends Omit<Cache, 'tables' | 'unread' | 'partial' | 'withoutPhotos' | 'gone' | 'applied' | 'lineage'> {
  format: number;
  /** Counts the saves. */
  save: number;
  partial: string[];
  withoutPhotos?: string[];
  applied: string[];
  first: PageNumbers;
  kinds: Partial<Record<RecordType, { columns: string[]; pages: number }>>;
}

const hasOurColumns = ({ kinds }: Head, type: RecordType): boolean =>
  kinds[type]?.columns.join() === COLUMNS[type].join();

/**
 * The cache on disk: a head, and a row `KIND|PAGE|SAVE` for each page of each table. A save adds the pages that
 * changed, then the head, and only then removes the pages they replace, so one that is cut short spoils nothing.
 */
export class StoredCache {
  private headText: string | null = null;
  private head: Head | undefined;
  /** The row that holds each `KIND|PAGE`. */
  private rows = new Map<string, { key: string; save: number }>();
  /** Rows that the head does not use. */
  private strays: string[] = [];
  /** The tables as they are on disk, where that is known. */
  private stored: Partial<Tables> = {};
  private isOurs = true;
  /** Pages that were read ahead of their table, by row. */
  private readonly readAhead = new Map<string, AnyRecord[]>();

  constructor(
    private readonly storage: DeviceStorage,
    private readonly prefix: string,
    private readonly shopId: string,
  ) {}

  get pageCount(): number {
    return this.rows.size;
  }

  /** The cache without its records. If another release stored it, it is to be filled out by a download. */
  async open(): Promise<Cache | undefined> {
    await this.look();
    const { head } = this;
    if (!head) return undefined;
    const { format, save, first, kinds, partial, withoutPhotos, applied, ...rest } = head;
    const cache = {
      ...emptyCache(head.role),
      ...rest,
      unread: RECORD_TYPES,
      partial: new Set(partial),
      withoutPhotos: new Set(withoutPhotos),
      applied: new Set(applied),
    };
    if (RECORD_TYPES.every((type) => hasOurColumns(head, type))) return cache;
    const complete = (head.download?.complete ?? HELD_TYPES).filter((type) => type in kinds);
    return { ...cache, download: { done: 0, total: 0, complete }, trimmedOn: undefined };
  }

  /** It throws if a row is torn, or if another tab has replaced it since `open`. */
  async read(types: readonly RecordType[]): Promise<Partial<Tables>> {
    const tables = Object.fromEntries(await Promise.all(types.map(async (type) => [type, await this.readTable(type)])));
    for (const type of types)
      if (this.head && hasOurColumns(this.head, type)) this.stored = { ...this.stored, [type]: tables[type] };
    return tables;
  }

  /** Tables with the open orders and their customers, and little else. It throws as `read` does. */
  async readFirstPages(): Promise<Partial<Tables>> {
    const first = Object.entries(this.head?.first ?? {}) as [RecordType, number[]][];
    return Object.fromEntries(
      await Promise.all(first.map(async ([type, numbers]) => [type, await this.readTable(type, new Set(numbers))])),
    );
  }

  /**
   * What another tab has done about saving: stored all that this cache holds, or stored something since the last
   * look and so will again. Two tabs lay their pages out differently, so taking over from one means writing them all.
   */
  async otherTab(cache: Cache): Promise<'has saved' | 'is saving' | undefined> {
    const isActive = (await this.storage.get(this.headKey)) !== this.headText;
    if (isActive) {
      await this.look();
      this.isOurs = false;
    }
    if (this.isOurs || !this.head) return undefined;
    const { cursor, download, role } = this.head;
    if (cursor && cache.cursor && !download && role === cache.role && cursorCovers(cursor, cache.cursor))
      return 'has saved';
    return isActive ? 'is saving' : undefined;
  }

  /** False if another tab came first. */
  async save({ tables, unread, partial, withoutPhotos, applied, gone, lineage, ...rest }: Cache): Promise<boolean> {
    const save = (this.head?.save ?? 0) + 1;
    const head: Head = {
      ...rest,
      format: CACHE_FORMAT,
      save,
      partial: [...partial],
      withoutPhotos: [...withoutPhotos],
      applied: [...applied],
      first: firstPagesOf(tables),
      kinds: {},
    };
    const changed = new Map<string, Row>();
    for (const type of RECORD_TYPES) {
      const [{ pages }, before] = [tables[type], this.stored[type]?.pages];
      head.kinds[type] = { columns: COLUMNS[type], pages: pages.length };
      if (pages === before) continue;
      pages.forEach((page, number) => {
        if (page !== before?.[number])
          changed.set(`${type}|${number}`, [`${this.prefix}${type}|${number}|${save}`, encodedPage(type, page)]);
      });
    }
    const value = JSON.stringify(head);
    // Without a head of ours, the strays may be an earlier release's cache, which must last until this one stands.
    const removed = this.head ? this.strays : [];
    const replaced = this.head ? [] : [...this.strays];
    const rows = [...changed.values()];
    if (!(await this.storage.commit({ removed, rows, head: { key: this.headKey, was: this.headText, value } })))
      return false;

    const written = new Set(rows.map(([key]) => key));
    for (const page of [...changed.keys(), ...this.pagesBeyond(head)]) {
      replaced.push(this.rows.get(page)?.key ?? '');
      this.rows.delete(page);
    }
    for (const [page, [key]] of changed) this.rows.set(page, { key, save });
    [this.head, this.headText, this.stored, this.strays, this.isOurs] = [head, value, tables, [], true];
    await this.storage.remove(replaced.filter((key) => key && !written.has(key)));
    return true;
  }

  async clear(): Promise<void> {
    await this.storage.remove([this.headKey]);
    await this.storage.remove(await this.storage.keys(this.prefix));
    await this.look();
  }

  private get headKey(): string {
    return `${this.prefix}head`;
  }

  private pagesBeyond(next: Head): string[] {
    return RECORD_TYPES.flatMap((type) => {
      const [kept = 0, had = 0] = [next.kinds[type]?.pages, this.head?.kinds[type]?.pages];
      return Array.from({ length: had - kept }, (_, index) => `${type}|${kept + index}`);
    });
  }

  /** Finds the head, and for each page the newest row that is no newer than it. */
  private async look(): Promise<void> {
    const { storage, headKey } = this;
    const [text, keys, textAfter] = await Promise.all([
      storage.get(headKey),
      storage.keys(this.prefix),
      storage.get(headKey),
    ]);
    if (text !== textAfter) return this.look();
    const found = parsedRow<Head>(text);
    const head = found?.format === CACHE_FORMAT ? found : undefined;
    [this.headText, this.head, this.rows, this.stored] = [text, head, new Map(), {}];
    for (const key of keys) {
      const [type = '', number, saved] = key.slice(this.prefix.length).split('|');
      const [page, save] = [`${type}|${number}`, Number(saved)];
      const isUsed =
        head && type in COLUMNS && save <= head.save && Number(number) < (head.kinds[type as RecordType]?.pages ?? 0);
      if (isUsed && save > (this.rows.get(page)?.save ?? 0)) this.rows.set(page, { key, save });
    }
    const used = new Set([this.headKey, ...[...this.rows.values()].map(({ key }) => key)]);
    this.strays = keys.filter((key) => !used.has(key));
  }

  private async readTable(type: RecordType, only?: ReadonlySet<number>): Promise<Table<RecordType>> {
    const { readAhead } = this;
    const { columns = [], pages: count = 0 } = this.head?.kinds[type] ?? {};
    const decode = decoder(type, columns, this.shopId);
    const keys = Array.from({ length: count }, (_, number) => this.rows.get(`${type}|${number}`)?.key ?? this.prefix);
    const unread = keys.filter((key, number) => !readAhead.has(key) && (only?.has(number) ?? true));
    while (unread.length > 0) {
      const some = unread.splice(0, ROWS_A_READ);
      const rows = await this.storage.getMany(some);
      some.forEach((key, index) => readAhead.set(key, (JSON.parse(rows[index] ?? '') as unknown[][]).map(decode)));
    }
    const pages = keys.map((key) => readAhead.get(key) ?? []);
    if (!only) for (const key of keys) readAhead.delete(key);
    return Table.ofPages(pages, indexedFields(type));
  }
}
