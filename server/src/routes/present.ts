import {
  dayOf,
  installmentStatusOn,
  planStatusAt,
  type Installment,
  type Records,
  type RecordType,
  type Shop,
} from '@repair-shop/core';

/** A record as it stands at this moment: a trial runs out and an installment falls overdue with no write. */
export function asOf<T extends RecordType>(type: T, record: Records[T], now: string, timeZone: string): Records[T] {
  if (type === 'shop') return { ...record, planStatus: planStatusAt(record as Shop, now) };
  if (type === 'installment')
    return { ...record, status: installmentStatusOn(record as Installment, dayOf(now, timeZone)) };
  return record;
}
