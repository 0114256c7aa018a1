import { outstanding } from '../customers/dues';
import { sum } from '../money/sums';
import type { Debt, Repair, RepairPart } from '../records/schemas';

export type PartsTotals = Pick<Repair, 'partsCostCents' | 'partsPriceCents' | 'damagedCostCents'>;

export interface RepairTotals {
  partsCostCents: number;
  partsPriceCents: number;
  totalCents: number;
  balanceCents: number;
}

export function partCost(part: RepairPart): number {
  return part.qty * part.unitCostCents;
}

/** A damaged part is a cost to the shop and is not charged. */
export function partCharge(part: RepairPart): number {
  return part.damaged ? 0 : part.qty * part.unitPriceCents;
}

export function partsTotals(parts: readonly RepairPart[]): PartsTotals {
  const used = parts.filter((part) => !part.removedAt);
  return {
    partsCostCents: sum(used, partCost),
    partsPriceCents: sum(used, partCharge),
    damagedCostCents: sum(
      used.filter((part) => part.damaged),
      partCost,
    ),
  };
}

type Priced = Pick<Repair, 'laborCents' | 'partsPriceCents' | 'discountCents'>;

/** The discount that counts. Parts may have come off since it was given, and a total is never below 0. */
export function discountOf({ laborCents, partsPriceCents, discountCents }: Priced): number {
  return Math.min(discountCents, laborCents + partsPriceCents);
}

/** The total before any adjustment after delivery. */
export function billOf(repair: Priced): number {
  return repair.laborCents + repair.partsPriceCents - discountOf(repair);
}

export function repairTotals(repair: Repair): RepairTotals {
  const { depositCents, partsCostCents, partsPriceCents, adjustedCents } = repair;
  const totalCents = billOf(repair) + adjustedCents;
  return { partsCostCents, partsPriceCents, totalCents, balanceCents: totalCents - depositCents };
}

export function keptDeposit({ abandoned, depositCents }: Repair): number {
  return abandoned ? depositCents : 0;
}

export function repairMargin(repair: Repair): number {
  return (
    (repair.status === 'cancelled' ? keptDeposit(repair) : repairTotals(repair).totalCents) - repair.partsCostCents
  );
}

/** What the customer has yet to pay; negative when the shop owes them. After delivery it is what is left of the debt. */
export function stillOwed(repair: Repair, debt: Debt | null | undefined): number {
  if (repair.status === 'cancelled') return 0;
  if (repair.status === 'delivered') return debt ? outstanding(debt) : 0;
  return repairTotals(repair).balanceCents;
}
