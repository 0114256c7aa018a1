import {
  isOpen,
  moneyLines,
  type Debt,
  type MoneyLine,
  type Repair,
  type RepairFinding,
  type RepairPart,
  type WantedPart,
} from '@repair-shop/core';
import { useRecords, useShopState } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { isDelivery } from '../sync/concerns';

/** An order's findings, withdrawn ones too, and the parts that are on it. */
export function useWork(repairId: string): { findings: RepairFinding[]; parts: RepairPart[] } {
  const findings = useRecords('repairFinding', { repairId });
  const parts = useRecords('repairPart', { repairId, removedAt: null });
  return { findings, parts };
}

export function useWants(repairId: string): WantedPart[] {
  return useRecords('wantedPart', { repairId, endedAt: null });
}

export function useDebt(repairId: string): Debt | undefined {
  return useRecords('debt', { sourceId: repairId })[0];
}

export function useMoneyLines(repair: Repair): MoneyLine[] {
  const payments = useRecords('payment', { targetId: repair.id });
  const events = useRecords('repairEvent', { repairId: repair.id });
  return moneyLines(repair, payments, events);
}

/** A delivery made on this device that the server refused, or that waits behind a refused write. */
export function useStuckDelivery(repair: Repair): QueuedWrite | undefined {
  return useShopState(({ refused, waiting, held }) => {
    if (refused.length === 0 || !isOpen(repair)) return undefined;
    const delivers = (write: QueuedWrite): boolean => write.repairId === repair.id && isDelivery(write);
    return refused.find(delivers) ?? waiting.find((write) => held.has(write.key) && delivers(write));
  });
}
