import {
  actions,
  checked,
  derivedId,
  doubtsAbout,
  readAmount,
  readPercent,
  readSignedWhole,
  readWhole,
  Refusal,
  type Problem,
} from '@repair-shop/core';
import { useSync } from '../../context/ShopContext';
import { closeSheet } from '../components/sheets';
import { showDone } from '../components/Toasts';
import { useShop } from '../data/records';
import type { QueuedWrite } from '../data/sync/queue';
import type { NewWrite } from '../data/sync/replica';
import { t } from '../i18n';
import { doubtText } from '../i18n/problems';
import { Doubted, useForm, type Form, type FormOptions } from './useForm';

type Keyless<W> = W extends unknown ? Omit<W, 'key'> : never;
export type Write = Keyless<NewWrite>;

/** Reads typed numbers. A bad one is noted against its field and read as a harmless 1, so that every problem shows at once. */
export class TypedAmounts {
  readonly problems: Problem[] = [];

  constructor(private readonly currency: string) {}

  amount(text: string, field: string): number {
    return this.attempt(() => readAmount(text, this.currency, field));
  }

  amountOrZero(text: string, field: string): number {
    return text.trim() ? this.amount(text, field) : 0;
  }

  count(text: string, field: string): number {
    return this.attempt(() => readWhole(text, field));
  }

  change(text: string, field: string): number {
    return this.attempt(() => readSignedWhole(text, field));
  }

  percent(text: string, field: string): number {
    return this.attempt(() => readPercent(text, field));
  }

  attempt<T>(read: () => T): T | 1 {
    try {
      return read();
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      this.problems.push(...error.problems);
      return 1;
    }
  }
}

/** The id of a record that a form's save makes. */
export function madeId(key: string, label = 'record'): string {
  return derivedId(key, `form:${label}`);
}

/** An edit sends only what changed. */
export function changedFields<T extends object>(record: NoInfer<{ [K in keyof T]?: unknown }>, fields: T): Partial<T> {
  const same = (a: unknown, b: unknown): boolean => (a ?? '') === (typeof b === 'string' ? b.trim() : (b ?? ''));
  return Object.fromEntries(
    Object.entries(fields).filter(([name, value]) => !same(record[name as keyof T], value)),
  ) as Partial<T>;
}

interface Options<V> extends Omit<FormOptions<V>, 'save'> {
  /** The writes that the form stands for. They are saved together or not at all. */
  writes: (values: V, typed: TypedAmounts, id: (label?: string) => string) => (Write | false)[];
  /** A refused write that this form puts right. Its write of the same action takes that one's key and place. */
  correcting?: QueuedWrite;
}

/** A form that saves through the queue. Unless told otherwise, it is in a sheet that closes on saving. */
export function useWriteForm<V extends object>({
  writes,
  correcting,
  onSaved = closeSheet,
  ...options
}: Options<V>): Form<V> {
  const { replica } = useSync();
  const shop = useShop();
  const writesOf = (values: V, key: string): NewWrite[] => {
    const typed = new TypedAmounts(shop.currency);
    const wanted = writes(values, typed, (label) => madeId(key, label)).filter((write) => write !== false);
    for (const { action, input } of wanted) typed.attempt(() => checked(actions[action].input, input));
    if (typed.problems[0]) throw new Refusal(typed.problems as [Problem]);
    return wanted.map((write, index) => ({ ...write, key: derivedId(key, `write:${index}`) }) as NewWrite);
  };
  return useForm<V>({
    ...options,
    onSaved(key) {
      showDone(t('saved'));
      onSaved(key);
    },
    async save(values, key, isSure) {
      const wanted = writesOf(values, key);
      const view = { shop, tables: replica.store.getState().tables, now: replica.clock.now() };
      const doubts = wanted
        .flatMap((write) => doubtsAbout(write, view))
        .map((doubt) => doubtText(doubt, shop.currency));
      if (doubts.length > 0 && !isSure) throw new Doubted([...new Set(doubts)].join('\n'));
      const correction = wanted.find(({ action }) => action === correcting?.action);
      if (correcting && correction) await replica.retry(correcting.key, correction.input);
      await replica.submit(...wanted.filter((write) => write !== correction));
    },
  });
}
