import { OPEN_STAGES, REPAIR_STATUSES, type OpenStage, type RepairStatus } from '../records/choices';
import type { Repair, RepairEvent } from '../records/schemas';

const LIKELY_NEXT: Record<OpenStage, RepairStatus> = {
  received: 'diagnosing',
  diagnosing: 'repairing',
  waiting_parts: 'repairing',
  repairing: 'ready',
  ready: 'delivered',
};

export function isOpenStage(status: RepairStatus): status is OpenStage {
  return status !== 'delivered' && status !== 'cancelled';
}

export function isOpen(repair: Pick<Repair, 'status'>): boolean {
  return isOpenStage(repair.status);
}

export function stageRank(status: RepairStatus): number {
  return REPAIR_STATUSES.indexOf(status);
}

/** Why an order cannot make this move, or null if it can. */
export function moveProblem(
  from: RepairStatus,
  to: RepairStatus,
): 'order_closed' | 'backward_move' | 'not_ready' | null {
  if (!isOpenStage(from)) return 'order_closed';
  if (stageRank(to) <= stageRank(from)) return 'backward_move';
  return to === 'delivered' && from !== 'ready' ? 'not_ready' : null;
}

export function allowedMoves(from: RepairStatus): RepairStatus[] {
  return REPAIR_STATUSES.filter((to) => !moveProblem(from, to));
}

export function likelyNext(from: RepairStatus): RepairStatus | null {
  return isOpenStage(from) ? LIKELY_NEXT[from] : null;
}

/** The stages in which a promise can still be missed: a phone that is ready waits on its owner. */
export const WORKING_STAGES = OPEN_STAGES.filter((stage) => stage !== 'ready');

export function isLate(repair: Repair, today: string): boolean {
  return (
    repair.promisedDate !== null &&
    repair.promisedDate < today &&
    WORKING_STAGES.some((stage) => stage === repair.status)
  );
}

export function msInStage(repair: Repair, now: string): number {
  return Math.max(0, Date.parse(now) - Date.parse(repair.stageSince));
}

/** The time spent in each stage that the order has been in. */
export function stageTimes(
  repair: Repair,
  events: readonly RepairEvent[],
  now: string,
): Partial<Record<OpenStage, number>> {
  const times: Partial<Record<OpenStage, number>> = {};
  for (const { detail } of events) if (detail?.from) times[detail.from] = detail.waitedMs;
  if (isOpenStage(repair.status)) times[repair.status] = msInStage(repair, now);
  return times;
}
