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

export function repairTotals({ laborCents, depositCents, partsCostCents, partsPriceCents }: Repair): RepairTotals {
  const totalCents = laborCents + partsPriceCents;
  return { partsCostCents, partsPriceCents, totalCents, balanceCents: totalCents - depositCents };
}

export function repairMargin(repair: Repair): number {
  return (repair.status === 'cancelled' ? 0 : repairTotals(repair).totalCents) - repair.partsCostCents;
}

/** What the customer has yet to pay; negative when the shop owes them. After delivery it is what is left of the debt. */
export function stillOwed(repair: Repair, debt: Debt | null | undefined): number {
  if (repair.status === 'cancelled') return 0;
  if (repair.status === 'delivered') return debt ? outstanding(debt) : 0;
  return repairTotals(repair).balanceCents;
}

export interface ToldPrice {
  kind: 'quote' | 'estimate';
  cents: number;
}

/** The price that the customer expects. An agreed quote takes the estimate's place. */
export function toldPrice({ agreedCents, estimateCents }: Repair): ToldPrice {
  return agreedCents === null ? { kind: 'estimate', cents: estimateCents } : { kind: 'quote', cents: agreedCents };
}

/** The figure that the total has passed. An estimate of 0 means that none was given. */
export function passedPrice(repair: Repair): ToldPrice | null {
  const told = toldPrice(repair);
  return (told.kind === 'quote' || told.cents > 0) && repairTotals(repair).totalCents > told.cents ? told : null;
}

/** Whether the labour seems to have been forgotten, which cannot be put right once the order is delivered. */
export function lacksLabor(repair: Repair): boolean {
  return repair.laborCents === 0 && repairTotals(repair).totalCents < toldPrice(repair).cents;
}
