import type { Change } from '../records/books';
import type { Role } from '../records/choices';
import type { Records, RecordType, Repair } from '../records/schemas';
import { isOpen } from '../repairs/stages';
import { billOf, discountOf, keptDeposit } from '../repairs/totals';
import { isLow } from '../stock/movements';
import { dayOf, HOUR_MS, monthOf } from '../time/days';

/**
 * Running sums, by bucket and measure. A bucket is a day, a month or `NOW`. Each record counts towards
 * some of them, so a write moves them by what its records count now less what they counted before.
 */
export type Tallies = Record<string, Record<string, number>>;
export const NOW = 'now';
/** Starts the measures `technician:MEMBER:NAME`. */
export const TECHNICIAN = 'technician:';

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

function credit(count: Count, day: string, technicianId: string | null, amounts: Record<string, number>): void {
  if (!technicianId) return;
  for (const [name, amount] of Object.entries(amounts))
    count(monthOf(day), `${TECHNICIAN}${technicianId}:${name}`, amount);
}

function countRepair(repair: Repair, count: Count): void {
  const { closedDay, comeback, deliveredAt, partsCostCents } = repair;
  count(NOW, `status:${repair.status}`, 1);
  if (isOpen(repair)) count(NOW, 'openPartsCostCents', partsCostCents);
  if (comeback) {
    count(monthOf(comeback.day), 'comebacks', 1);
    credit(count, comeback.day, comeback.technicianId, { comebacks: 1 });
  }
  if (!closedDay) return;
  const month = monthOf(closedDay);
  const revenueCents = deliveredAt ? billOf(repair) : keptDeposit(repair);
  book(count, closedDay, { costCents: partsCostCents, revenueCents });
  credit(count, closedDay, repair.technicianId, { delivered: deliveredAt ? 1 : 0, revenueCents, partsCostCents });
  count(month, 'partsCostCents', partsCostCents);
  count(month, 'damagedCostCents', repair.damagedCostCents);
  count(month, 'keptDepositsCents', keptDeposit(repair));
  if (comeback) count(month, 'comebackCostCents', partsCostCents);
  if (!deliveredAt) return;
  count(month, 'laborCents', repair.laborCents);
  count(month, 'partsPriceCents', repair.partsPriceCents);
  count(month, 'discountCents', discountOf(repair));
  count(month, `turnaround:${turnaroundHours(Date.parse(deliveredAt) - Date.parse(repair.createdAt))}`, 1);
}

const COUNTERS: { [T in RecordType]?: (record: Records[T], count: Count, timeZone: string) => void } = {
  repair: countRepair,
  repairAdjustment({ day, amountCents, technicianId }, count) {
    book(count, day, { revenueCents: amountCents });
    count(monthOf(day), 'adjustmentsCents', amountCents);
    credit(count, day, technicianId, { revenueCents: amountCents });
  },
  payment({ day, at, method, amountCents, voidedAt }, count, timeZone) {
    if (!voidedAt) book(count, day ?? dayOf(at, timeZone), { [`taken:${method}Cents`]: amountCents });
  },
  stockMovement({ type, at, qtyDelta, unitCostCents }, count, timeZone) {
    if (type === 'adjust' && unitCostCents)
      book(count, dayOf(at, timeZone), { writtenOffCents: -qtyDelta * unitCostCents });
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

/** Sums of money and each technician's record are the owner's. */
export function maySeeMeasure(role: Role, measure: string): boolean {
  return role === 'owner' || !(measure.endsWith('Cents') || measure.startsWith(TECHNICIAN));
}
