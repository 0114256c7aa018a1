import { DESCRIPTIONS } from '../records/descriptions';
import type { AnyRecord, RecordType, RepairEvent } from '../records/schemas';
import { matches } from '../records/table';
import { addDays } from '../time/days';

/** How much history a device holds: the last days, up to so many of each kind, and what was opened on it lately. */
export const HISTORY = { days: 90, most: 2000, openedDays: 30 };

/** The kinds that a device can fetch one at a time, each with its parts. */
export const BUNDLE_TYPES = ['repair', 'sale', 'customer', 'item'] as const;
export type BundleType = (typeof BUNDLE_TYPES)[number];

/** Whether every device holds this record, however old it is. */
export function mustBeHeld(type: RecordType, record: AnyRecord): boolean {
  const { heldWhile } = DESCRIPTIONS[type];
  return heldWhile !== undefined && matches(record, heldWhile);
}

/** A photo's record, or its entry in the timeline. A closed order can be downloaded without these. */
export function isAboutPhoto(type: RecordType, record: AnyRecord): boolean {
  return type === 'repairPhoto' || (type === 'repairEvent' && (record as RepairEvent).kind === 'photo');
}

/** The first day of recent history. One more is taken, so that no time zone is left short. */
export function historyStart(now: string): string {
  return addDays(now.slice(0, 10), -HISTORY.days - 1);
}
