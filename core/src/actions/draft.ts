import { refuse } from '../input/refusal';
import { derivedId } from '../records/ids';
import {
  recordSchemas,
  type CommonFields,
  type FieldValue,
  type Records,
  type RecordType,
  type Shop,
} from '../records/schemas';
import { matches } from '../records/tables';
import { dayOf } from '../time/days';
import type { Books, Change, Match, WriteContext } from '../records/books';

export type NewFields<T extends RecordType> = Omit<Records[T], keyof CommonFields | 'edits'>;

export interface LostValue {
  field: string;
  lost: FieldValue;
  kept: FieldValue;
}

/** Things kept outside the records, so that they never travel with them. Null erases. */
export interface Attachments {
  passcode?: { repairId: string; note: string | null };
  logo?: { base64: string | null };
  photo?: { id: string; bytes: Uint8Array | null };
}

/** One write in the making. Reads see its earlier changes; nothing is stored until it is whole. */
export class Draft {
  readonly attachments: Attachments = {};
  readonly lostValues: LostValue[] = [];
  conflict = false;
  private readonly touched = new Map<string, Change>();
  private readonly labelCounts = new Map<string, number>();

  constructor(
    readonly books: Books,
    readonly context: WriteContext,
    readonly shop: Shop,
  ) {}

  get changes(): Change[] {
    return [...this.touched.values()];
  }

  get day(): string {
    return dayOf(this.context.at, this.shop.timeZone);
  }

  /** The fields that say who did something, and when. */
  get signature(): { byMemberId: string; at: string } {
    return { byMemberId: this.context.memberId, at: this.context.at };
  }

  /** For an action that only some inputs make the owner's. */
  async mustBeOwner(): Promise<void> {
    if ((await this.need('member', this.context.memberId)).role !== 'owner') refuse('owner_only');
  }

  /** The record, or a refusal if this shop has none with that id. */
  async need<T extends RecordType>(type: T, id: string, field?: string): Promise<Records[T]> {
    const change = this.touched.get(type + id);
    const record = change ? (change.after as Records[T] | null) : await this.books.get(type, id);
    return record ?? refuse('not_found', field);
  }

  async find<T extends RecordType>(type: T, match: Match<T>): Promise<Records[T][]> {
    const stored = (await this.books.find(type, match)).filter((record) => !this.touched.has(type + record.id));
    const changed = this.changes.flatMap((change) =>
      change.type === type && change.after ? [change.after as Records[T]] : [],
    );
    return [...stored, ...changed.filter((record) => matches(record, match))];
  }

  /** Without an id, the record gets one that follows from the write's key. */
  add<T extends RecordType>(type: T, fields: NewFields<T>, id: string = this.nextId(type)): Records[T] {
    if (this.touched.has(type + id)) refuse('id_taken', 'id');
    const { shopId, at } = this.context;
    const edits = 'edits' in recordSchemas[type].shape ? { edits: null } : null;
    const record = {
      id,
      shopId,
      version: 0,
      position: 0,
      createdAt: at,
      updatedAt: at,
      ...edits,
      ...fields,
    } as Records[T];
    this.touched.set(type + id, { type, id, before: null, after: record } as Change);
    return record;
  }

  /** Lays the fields over the record as this write has left it so far. */
  update<T extends RecordType>(type: T, record: Records[T], fields: Partial<Records[T]>): Records[T] {
    const earlier = this.touched.get(type + record.id);
    const current = earlier?.after ?? record;
    const updatedAt = current.updatedAt > this.context.at ? current.updatedAt : this.context.at;
    const after = { ...current, ...fields, updatedAt } as Records[T];
    this.touched.set(type + record.id, {
      type,
      id: record.id,
      before: earlier ? earlier.before : record,
      after,
    } as Change);
    return after;
  }

  remove<T extends RecordType>(type: T, record: Records[T]): Records[T] {
    this.touched.set(type + record.id, { type, id: record.id, before: record, after: null } as Change);
    return record;
  }

  private nextId(label: string): string {
    const index = this.labelCounts.get(label) ?? 0;
    this.labelCounts.set(label, index + 1);
    return derivedId(this.context.key, `${label}:${index}`);
  }
}
