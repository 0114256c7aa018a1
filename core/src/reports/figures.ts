import { sum } from '../money/sums';
import {
  OPEN_STAGES,
  PAYMENT_METHODS,
  REPAIR_STATUSES,
  type OpenStage,
  type PaymentMethod,
  type RepairStatus,
  type Role,
} from '../records/choices';
import { compareText } from '../records/sorting';
import { daysOfMonth, HOUR_MS, monthOf } from '../time/days';
import { NOW, TECHNICIAN, type Tallies } from './tallies';

export interface MoneyTotals {
  revenueCents: number;
  costCents: number;
  expensesCents: number;
  profitCents: number;
  /** Installment interest, which is outside profit. */
  interestCents: number;
}

export interface TechnicianMonth {
  memberId: string;
  delivered: number;
  revenueCents: number;
  partsCostCents: number;
  /** Their earlier repairs that came back in this month. */
  comebacks: number;
}

export interface RepairMoney {
  laborCents: number;
  partsPriceCents: number;
  discountCents: number;
  adjustmentsCents: number;
  /** Of abandoned phones. */
  keptDepositsCents: number;
  /** The five above, with the discount taken off. */
  revenueCents: number;
  /** Includes the damaged cost and the comebacks' cost. */
  partsCostCents: number;
  damagedCostCents: number;
  marginCents: number;
  openPartsCostCents: number;
  comebacks: number;
  comebackCostCents: number;
  technicians: TechnicianMonth[];
}

export interface RepairPace {
  deliveredCount: number;
  medianTurnaroundMs: number | null;
  slowestStage: { stage: OpenStage; averageMs: number } | null;
}

export interface Report extends MoneyTotals {
  /** The net cost of stock corrections, which is outside profit. */
  writtenOffCents: number;
  /** Payments less refunds: what the drawer and the card machine should show. */
  takenCents: Record<PaymentMethod, number>;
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

function moneyTotals(tallies: Tallies, bucket: string): MoneyTotals {
  const { revenueCents = 0, costCents = 0, expensesCents = 0, interestCents = 0 } = tallies[bucket] ?? {};
  return {
    revenueCents,
    costCents,
    expensesCents,
    profitCents: revenueCents - costCents - expensesCents,
    interestCents,
  };
}

function technicianMonths(measures: Tallies[string]): TechnicianMonth[] {
  const byMember = new Map<string, TechnicianMonth>();
  for (const [measure, amount] of Object.entries(measures)) {
    if (!measure.startsWith(TECHNICIAN)) continue;
    const [, memberId = '', name = ''] = measure.split(':');
    const soFar = byMember.get(memberId) ?? {
      memberId,
      delivered: 0,
      revenueCents: 0,
      partsCostCents: 0,
      comebacks: 0,
    };
    byMember.set(memberId, { ...soFar, [name]: amount });
  }
  return [...byMember.values()].sort((a, b) => b.revenueCents - a.revenueCents || compareText(a.memberId, b.memberId));
}

function repairMoney(tallies: Tallies, month: string): RepairMoney {
  const measures = tallies[month] ?? {};
  const {
    laborCents = 0,
    partsPriceCents = 0,
    discountCents = 0,
    adjustmentsCents = 0,
    keptDepositsCents = 0,
  } = measures;
  const { partsCostCents = 0, damagedCostCents = 0, comebacks = 0, comebackCostCents = 0 } = measures;
  const revenueCents = laborCents + partsPriceCents - discountCents + adjustmentsCents + keptDepositsCents;
  return {
    laborCents,
    partsPriceCents,
    discountCents,
    adjustmentsCents,
    keptDepositsCents,
    revenueCents,
    partsCostCents,
    damagedCostCents,
    marginCents: revenueCents - partsCostCents,
    openPartsCostCents: tallies[NOW]?.openPartsCostCents ?? 0,
    comebacks,
    comebackCostCents,
    technicians: technicianMonths(measures),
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
  const measures = tallies[period] ?? {};
  const takenCents = Object.fromEntries(
    PAYMENT_METHODS.map((method) => [method, measures[`taken:${method}Cents`] ?? 0]),
  ) as Report['takenCents'];
  return {
    ...moneyTotals(tallies, period),
    writtenOffCents: measures.writtenOffCents ?? 0,
    takenCents,
    days,
    ...(isMonth && { repairs: repairMoney(tallies, period) }),
  };
}
