import { dayOf, installmentStatusOn, planStatusAt, type Records, type RecordType } from '@repair-shop/core';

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

export function jsonAsOf(type: RecordType, json: string, now: string, timeZone: string): string {
  return type in CHANGING_WITH_TIME ? JSON.stringify(asOf(type, JSON.parse(json), now, timeZone)) : json;
}
