import { OPEN_STAGES, REPAIR_STATUSES, type OpenStage, type RepairStatus } from '../records/choices';
import type { Repair, RepairEvent } from '../records/schemas';
import { latest, wallClock } from '../time/days';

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

/** A Ready order on hold is not ready. */
export function isCollectable({ status, hold }: Repair): boolean {
  return status === 'ready' && !hold;
}

/** Since when the phone has been waiting for its owner, or null if it is not. */
export function uncollectedSince(repair: Repair): string | null {
  return isCollectable(repair) ? latest(repair.stageSince, repair.holdChangedAt) : null;
}

/** A promise without a time holds to the end of its day. */
export const END_OF_DAY = '24:00';

/** When the promise falls due on the shop's clock, as `YYYY-MM-DDTHH:mm`. It sorts as text. */
export function promisedFor({
  promisedDate,
  promisedTime,
}: Pick<Repair, 'promisedDate' | 'promisedTime'>): string | null {
  return promisedDate && `${promisedDate}T${promisedTime ?? END_OF_DAY}`;
}

export function isLate(repair: Repair, now: string, timeZone: string): boolean {
  const due = promisedFor(repair);
  return due !== null && isOpen(repair) && !isCollectable(repair) && due <= wallClock(now, timeZone);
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
