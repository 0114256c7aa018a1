import {
  DESCRIPTIONS,
  parentOf,
  pointersOf,
  wallClock,
  type AnyRecord,
  type RecordRef,
  type Records,
  type RecordType,
  type Shop,
} from '@repair-shop/core';
import type { ShopReader } from '../store/reader';
import { inLanguage, WORDS, type Word } from './wording';

const [LEFT_TO_RIGHT, RIGHT_TO_LEFT] = ['\u200E', '\u200F'];

export const joined = (parts: unknown[]): string => parts.filter(Boolean).join(' · ');

type Namer<T extends RecordType> = (record: Records[T], names: Names) => string;

/** For the kinds that have no `name`. */
const NAMERS: { [T in RecordType]?: Namer<T> } = {
  repair: ({ number }, names) => `${names.word('order')} ${number}`,
  repairFinding: ({ area, note }, names) => joined([names.word(area), note]),
  sale: ({ at, summary }, { shop }) => joined([wallClock(at, shop.timeZone).replace('T', ' '), summary]),
  installment: (due, names) =>
    joined([`${names.word('installment')} ${due.seq}`, names.quoted(names.of(parentOf('installment', due)))]),
  debt: (debt, names) => names.of(parentOf('debt', debt)) || joined([names.word('debt'), debt.note]),
};

export function recordsNamedBy(type: RecordType, record: AnyRecord): RecordRef[] {
  return [...pointersOf(type, record), ...(DESCRIPTIONS[type].nestedPointers?.(record) ?? [])];
}

/** What people call the records that one page of a sheet points at, in the shop's language. */
export class Names {
  private readonly records = new Map<string, AnyRecord>();

  private constructor(readonly shop: Shop) {}

  /** Reads these records and the wholes that they are parts of. */
  static async read(reader: ShopReader, shop: Shop, refs: RecordRef[]): Promise<Names> {
    const names = new Names(shop);
    for (let wanted = refs; wanted.length > 0;) {
      const wholes: RecordRef[] = [];
      for (const type of new Set(wanted.map((ref) => ref.type))) {
        const ids = wanted.filter((ref) => ref.type === type && !names.records.has(type + ref.id)).map(({ id }) => id);
        for (const record of await reader.findAny(type, 'id', ids)) {
          names.records.set(type + record.id, record);
          const whole = parentOf(type, record);
          if (whole) wholes.push(whole);
        }
      }
      wanted = wholes;
    }
    return names;
  }

  word(word: Word): string {
    return inLanguage(WORDS[word], this.shop.locale);
  }

  /** Marks off text that runs against the shop's direction, so that neither it nor its neighbours are reordered. */
  quoted(text: string): string {
    const isArabic = /^\p{Script=Arabic}/u.test(text);
    if (this.shop.locale === 'ar') return isArabic ? text : LEFT_TO_RIGHT + text + RIGHT_TO_LEFT;
    return isArabic ? text + LEFT_TO_RIGHT : text;
  }

  orderNumber(id: string): number | null {
    return (this.records.get(`repair${id}`) as Records['repair'] | undefined)?.number ?? null;
  }

  /** Empty for a record that has been deleted. */
  of(ref: RecordRef | undefined): string {
    const record = ref && this.records.get(ref.type + ref.id);
    if (!record) return '';
    return 'name' in record ? record.name : ((NAMERS[ref.type] as Namer<RecordType> | undefined)?.(record, this) ?? '');
  }
}
