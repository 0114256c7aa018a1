import { sum } from '../money/sums';
import { OPEN_STAGES, REPAIR_STATUSES, type OpenStage, type RepairStatus, type Role } from '../records/choices';
import { daysOfMonth, HOUR_MS, monthOf } from '../time/days';
import { NOW, type Tallies } from './tallies';

export interface MoneyTotals {
  revenueCents: number;
  costCents: number;
  expensesCents: number;
  profitCents: number;
  /** Installment interest, which is outside profit. */
  interestCents: number;
}

export interface RepairMoney {
  laborCents: number;
  partsPriceCents: number;
  /** Includes the damaged cost. */
  partsCostCents: number;
  damagedCostCents: number;
  marginCents: number;
  openPartsCostCents: number;
}

export interface RepairPace {
  deliveredCount: number;
  medianTurnaroundMs: number | null;
  slowestStage: { stage: OpenStage; averageMs: number } | null;
}

export interface Report extends MoneyTotals {
  days: (MoneyTotals & { day: string })[];
  /** On a month's report only. */
  repairs?: RepairMoney;
}

export interface Dashboard {
  repairsByStatus: Record<RepairStatus, number>;
  lowStockCount: number;
  installmentsDueToday: number;
  repairPace: RepairPace;
  today?: MoneyTotals;
  month?: MoneyTotals;
}

export function moneyTotals(tallies: Tallies, bucket: string): MoneyTotals {
  const { revenueCents = 0, costCents = 0, expensesCents = 0, interestCents = 0 } = tallies[bucket] ?? {};
  return {
    revenueCents,
    costCents,
    expensesCents,
    profitCents: revenueCents - costCents - expensesCents,
    interestCents,
  };
}

export function repairMoney(tallies: Tallies, month: string): RepairMoney {
  const { laborCents = 0, partsPriceCents = 0, partsCostCents = 0, damagedCostCents = 0 } = tallies[month] ?? {};
  const marginCents = laborCents + partsPriceCents - partsCostCents;
  return {
    laborCents,
    partsPriceCents,
    partsCostCents,
    damagedCostCents,
    marginCents,
    openPartsCostCents: tallies[NOW]?.openPartsCostCents ?? 0,
  };
}

function repairPace(measures: Tallies[string]): RepairPace {
  const turnarounds = Object.entries(measures)
    .filter(([measure]) => measure.startsWith('turnaround:'))
    .map(([measure, orders]) => ({ ms: Number(measure.split(':')[1]) * HOUR_MS, orders }))
    .sort((a, b) => a.ms - b.ms);
  const deliveredCount = sum(turnarounds, ({ orders }) => orders);
  const nth = (rank: number): number => {
    let seen = 0;
    return turnarounds.find(({ orders }) => (seen += orders) >= rank)?.ms ?? 0;
  };
  const middle = (deliveredCount + 1) / 2;
  const waits = OPEN_STAGES.flatMap((stage) => {
    const left = measures[`left:${stage}`];
    return left ? [{ stage, averageMs: Math.round((measures[`waitedMs:${stage}`] ?? 0) / left) }] : [];
  });
  return {
    deliveredCount,
    medianTurnaroundMs: deliveredCount ? (nth(Math.floor(middle)) + nth(Math.ceil(middle))) / 2 : null,
    slowestStage: waits.sort((a, b) => b.averageMs - a.averageMs)[0] ?? null,
  };
}

/** Needs the buckets of now, today and this month. */
export function dashboardOf(tallies: Tallies, today: string, role: Role): Dashboard {
  const now = tallies[NOW] ?? {};
  const month = monthOf(today);
  return {
    repairsByStatus: Object.fromEntries(
      REPAIR_STATUSES.map((status) => [status, now[`status:${status}`] ?? 0]),
    ) as Dashboard['repairsByStatus'],
    lowStockCount: now.lowStock ?? 0,
    installmentsDueToday: tallies[today]?.installmentsDue ?? 0,
    repairPace: repairPace(tallies[month] ?? {}),
    ...(role === 'owner' && { today: moneyTotals(tallies, today), month: moneyTotals(tallies, month) }),
  };
}

/** The report of a day or a month. Needs the buckets of now, that period and its days. */
export function reportOf(tallies: Tallies, period: string): Report {
  const isMonth = period === monthOf(period);
  const days = (isMonth ? daysOfMonth(period) : [period]).map((day) => ({ day, ...moneyTotals(tallies, day) }));
  return { ...moneyTotals(tallies, period), days, ...(isMonth && { repairs: repairMoney(tallies, period) }) };
}
