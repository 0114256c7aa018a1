import type { Change } from '../records/books';
import type { Role } from '../records/choices';
import type { Records, RecordType } from '../records/schemas';
import { isOpen } from '../repairs/stages';
import { repairTotals } from '../repairs/totals';
import { isLow } from '../stock/movements';
import { dayOf, HOUR_MS, monthOf } from '../time/days';

/**
 * Running sums, by bucket and measure. A bucket is a day, a month or `NOW`. Each record counts towards
 * some of them, so a write moves them by what its records count now less what they counted before.
 */
export type Tallies = Record<string, Record<string, number>>;
export const NOW = 'now';

type Count = (bucket: string, measure: string, amount: number) => void;

/** Turnaround is counted as finely as it is shown: in hours up to two days, then in days. */
function turnaroundHours(ms: number): number {
  const hours = Math.max(0, Math.floor(ms / HOUR_MS));
  return hours < 48 ? hours : hours - (hours % 24);
}

function book(count: Count, day: string, amounts: Record<string, number>): void {
  for (const [measure, cents] of Object.entries(amounts)) {
    count(day, measure, cents);
    count(monthOf(day), measure, cents);
  }
}

const COUNTERS: { [T in RecordType]?: (record: Records[T], count: Count, timeZone: string) => void } = {
  repair(repair, count) {
    count(NOW, `status:${repair.status}`, 1);
    if (isOpen(repair)) count(NOW, 'openPartsCostCents', repair.partsCostCents);
    if (!repair.closedDay) return;
    const month = monthOf(repair.closedDay);
    book(count, repair.closedDay, {
      costCents: repair.partsCostCents,
      revenueCents: repair.deliveredAt ? repairTotals(repair).totalCents : 0,
    });
    count(month, 'partsCostCents', repair.partsCostCents);
    count(month, 'damagedCostCents', repair.damagedCostCents);
    if (!repair.deliveredAt) return;
    count(month, 'laborCents', repair.laborCents);
    count(month, 'partsPriceCents', repair.partsPriceCents);
    count(month, `turnaround:${turnaroundHours(Date.parse(repair.deliveredAt) - Date.parse(repair.createdAt))}`, 1);
  },
  repairEvent({ detail, at }, count, timeZone) {
    if (!detail?.from) return;
    const month = monthOf(dayOf(at, timeZone));
    count(month, `left:${detail.from}`, 1);
    count(month, `waitedMs:${detail.from}`, detail.waitedMs ?? 0);
  },
  item: (item, count) => count(NOW, 'lowStock', Number(isLow(item))),
  sale: ({ day, totalCents, costCents, interestCents }, count) =>
    book(count, day, { revenueCents: totalCents, costCents, interestCents }),
  saleReturn: ({ day, valueCents, costCents, interestCents }, count) =>
    book(count, day, { revenueCents: -valueCents, costCents: -costCents, interestCents: -interestCents }),
  installment: ({ dueDate, status }, count) => count(dueDate, 'installmentsDue', Number(status !== 'paid')),
  expense: ({ date, amountCents }, count) => book(count, date, { expensesCents: amountCents }),
};

/** The tallies after these changes. Those given are left as they were. */
export function tallied(tallies: Tallies, changes: readonly Change[], timeZone: string): Tallies {
  const result = { ...tallies };
  const counting =
    (sign: number): Count =>
    (bucket, measure, amount) => {
      if (amount === 0) return;
      const measures =
        result[bucket] === tallies[bucket] ? (result[bucket] = { ...tallies[bucket] }) : (result[bucket] ??= {});
      measures[measure] = (measures[measure] ?? 0) + sign * amount;
      if (measures[measure] === 0) delete measures[measure];
    };
  for (const { type, before, after } of changes) {
    const counter = COUNTERS[type] as ((record: unknown, count: Count, timeZone: string) => void) | undefined;
    if (before) counter?.(before, counting(-1), timeZone);
    if (after) counter?.(after, counting(1), timeZone);
  }
  return result;
}

/** Sums of money are the owner's. */
export function maySeeMeasure(role: Role, measure: string): boolean {
  return role === 'owner' || !measure.endsWith('Cents');
}
