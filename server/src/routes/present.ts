import {
  dayOf,
  installmentStatusOn,
  planStatusAt,
  RANKS,
  type Page,
  type Records,
  type RecordType,
} from '@repair-shop/core';
import type { Listed } from '../store/lists';

type Present<T extends RecordType> = (record: Records[T], now: string, timeZone: string) => Records[T];

/** A trial runs out and an installment falls overdue with no write. */
const CHANGING_WITH_TIME: { [T in RecordType]?: Present<T> } = {
  shop: (shop, now) => ({ ...shop, planStatus: planStatusAt(shop, now) }),
  installment: (due, now, timeZone) => ({ ...due, status: installmentStatusOn(due, dayOf(now, timeZone)) }),
};

/** A record as it stands at this moment. */
export function asOf<T extends RecordType>(type: T, record: Records[T], now: string, timeZone: string): Records[T] {
  return CHANGING_WITH_TIME[type]?.(record, now, timeZone) ?? record;
}

const [OPENING, COMMA] = [Buffer.from('{"items":['), Buffer.from(',')];

/** A page of records as they stand at this moment, as JSON. */
export function pageJson(type: RecordType, { items, nextCursor }: Page<Listed>, now: string, timeZone: string): Buffer {
  const parts: Buffer[] = [OPENING];
  for (const { json } of items) {
    const current =
      type in CHANGING_WITH_TIME ? JSON.stringify(asOf(type, JSON.parse(String(json)), now, timeZone)) : json;
    if (parts.length > 1) parts.push(COMMA);
    parts.push(typeof current === 'string' ? Buffer.from(current) : current);
  }
  const exactCount = items.filter(({ rank }) => rank < RANKS.partial).length || undefined;
  return Buffer.concat([...parts, Buffer.from(`],${JSON.stringify({ nextCursor, exactCount }).slice(1)}`)]);
}
