import { isOpenStage, REPAIR_STATUSES, type ListFilters, type Member, type RepairStatus } from '@repair-shop/core';
import type { RepairFilter } from '../../../navigation/types';

export const SORT_LABELS = { newest: 'newestFirst', waiting: 'longestFirst', promised: 'soonestFirst' } as const;

/** What the Sort and filter sheet sets. */
export interface ListView {
  sort: keyof typeof SORT_LABELS;
  /** A member's id, `NO_TECHNICIAN`, or '' for anyone. */
  technicianId: string;
}

export const PLAIN_VIEW: ListView = { sort: 'newest', technicianId: '' };

export function isStatusFilter(filter: RepairFilter): filter is RepairStatus {
  return REPAIR_STATUSES.some((status) => status === filter);
}

export function listsOnlyOpen(filter: RepairFilter): boolean {
  return filter !== 'all' && (!isStatusFilter(filter) || isOpenStage(filter));
}

export function repairFilters(filter: RepairFilter, view: ListView, me: Member): ListFilters<'repair'> {
  const technicianId = view.technicianId || undefined;
  if (filter === 'mine') return { open: true, technicianId: me.id };
  if (filter === 'all') return { technicianId };
  return isStatusFilter(filter) ? { status: filter, technicianId } : { [filter]: true, technicianId };
}
