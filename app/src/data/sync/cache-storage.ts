import {
  indexedFields,
  Table,
  RECORD_TYPES,
  recordSchemas,
  type AnyRecord,
  type RecordType,
  type Tables,
} from '@repair-shop/core';
import type { Cache } from './cache';
import { trimmed, type Kept } from './cache-trim';
import { keysUnder, type KeyValueStorage } from './ports';

export const CACHE_FORMAT = 1;
export const CACHE_BYTES = 3_000_000;
/** Left for column names, figures and the list of whole records. */
const HEADROOM_BYTES = 250_000;
/** Android cannot read back a row of over 2 MB, and a character takes up to three bytes. */
const CHUNK_LENGTH = 600_000;

type Row = Record<string, unknown>;

/** Rows of values under one list of column names take half the room of objects. */
interface Stored extends Pick<Cache, 'role' | 'cursor' | 'tallies' | 'figuresAt'> {
  format: number;
  whole: string[];
  applied: string[];
  tables: Record<RecordType, { columns: string[]; rows: unknown[][] }>;
}

const COLUMNS = Object.fromEntries(
  RECORD_TYPES.map((type) => [type, Object.keys(recordSchemas[type].shape)]),
) as Record<RecordType, string[]>;
const encodedRecords = new WeakMap<AnyRecord, { json: string; bytes: number }>();

function encoded([type, record]: Kept): { json: string; bytes: number } {
  let entry = encodedRecords.get(record);
  if (!entry) {
    const json = JSON.stringify(COLUMNS[type].map((column) => (record as Row)[column]));
    encodedRecords.set(
      record,
      (entry = { json, bytes: json.length + 1 + (json.match(/[^\0-\x7F]/g)?.length ?? 0) * 2 }),
    );
  }
  return entry;
}

function encode(cache: Cache, needed: ReadonlySet<unknown>): string {
  const kept = trimmed(cache, needed, CACHE_BYTES - HEADROOM_BYTES, (entry) => encoded(entry).bytes);
  const tables = RECORD_TYPES.map((type) => {
    const rows = kept.filter((entry) => entry[0] === type).map((entry) => encoded(entry).json);
    return `"${type}":{"columns":${JSON.stringify(COLUMNS[type])},"rows":[${rows.join()}]}`;
  });
  const { role, cursor, tallies, figuresAt } = cache;
  const whole = kept.map(([, { id }]) => id).filter((id) => cache.whole.has(id));
  const head: Omit<Stored, 'tables'> = {
    format: CACHE_FORMAT,
    role,
    cursor,
    tallies,
    figuresAt,
    whole,
    applied: [...cache.applied],
  };
  return `${JSON.stringify(head).slice(0, -1)},"tables":{${tables.join()}}}`;
}

function decode(text: string): Cache | undefined {
  const { format, whole, applied, tables: stored, ...rest } = JSON.parse(text) as Stored;
  if (format !== CACHE_FORMAT) return undefined;
  const tables: Record<string, unknown> = {};
  for (const type of RECORD_TYPES) {
    const { columns, rows } = stored[type];
    const blank: Row = Object.fromEntries(columns.map((column) => [column, null]));
    const table = new Map<unknown, Row>();
    for (const values of rows) {
      const record = { ...blank };
      columns.forEach((column, index) => (record[column] = values[index]));
      table.set(record.id, record);
    }
    tables[type] = Table.of([...table.values()] as AnyRecord[], indexedFields(type));
  }
  return { ...rest, tables: tables as Tables, whole: new Set(whole), applied: new Set(applied), gone: new Set() };
}

/** The cache on disk. It is only a copy: when it is torn or from another format, it is downloaded again. */
export class StoredCache {
  constructor(
    private readonly storage: KeyValueStorage,
    private readonly prefix: string,
  ) {}

  async load(): Promise<Cache | undefined> {
    try {
      const first = (await this.storage.getItem(`${this.prefix}0`)) ?? '';
      const stamp = first.slice(0, first.indexOf('\n') + 1);
      const keys = Array.from({ length: parseInt(stamp) - 1 }, (_, index) => `${this.prefix}${index + 1}`);
      const chunks = [first, ...(await this.storage.multiGet(keys)).map(([, chunk]) => chunk ?? '')];
      return chunks.every((chunk) => chunk.startsWith(stamp))
        ? decode(chunks.map((chunk) => chunk.slice(stamp.length)).join(''))
        : undefined;
    } catch {
      return undefined;
    }
  }

  /** `needed` holds the ids that queued writes name, which are kept however old. */
  async save(cache: Cache, needed: ReadonlySet<unknown>): Promise<void> {
    const text = encode(cache, needed);
    // Cut between rows, never inside a character.
    const chunks: string[] = [];
    for (let start = 0; start < text.length;) {
      const end = start + CHUNK_LENGTH >= text.length ? text.length : text.lastIndexOf(',', start + CHUNK_LENGTH);
      chunks.push(text.slice(start, end));
      start = end;
    }
    const stamp = `${chunks.length} ${cache.cursor} ${text.length}\n`;
    const pairs = chunks.map((chunk, index): [string, string] => [`${this.prefix}${index}`, stamp + chunk]);
    await this.storage.multiSet(pairs);
    await this.clear(pairs.map(([key]) => key));
  }

  async clear(except: string[] = []): Promise<void> {
    const keys = (await keysUnder(this.storage, this.prefix)).filter((key) => !except.includes(key));
    if (keys.length > 0) await this.storage.multiRemove(keys);
  }
}
