import type { EditableType } from '@repair-shop/core';
import { useSync } from '../../../context/ShopContext';
import { useRecord, useRecords, useShopState, useTable } from '../../data/records';
import { allLosses, lossesIn, type Loss } from './losses';

function useMemberId(): string {
  return useSync().replica.options.scope.memberId;
}

export function useLosses(): Loss[] {
  const memberId = useMemberId();
  return useShopState(({ tables }) => allLosses(tables, memberId));
}

export function useLossCount(): number {
  const memberId = useMemberId();
  return useShopState(({ tables }) => allLosses(tables, memberId).length);
}

/** An order answers for its findings too, and Settings for the team. */
export function useLossesOf(type: EditableType | 'sale', id: string): Loss[] {
  const memberId = useMemberId();
  const record = useRecord(type, id);
  const findings = useRecords('repairFinding', { repairId: id });
  const members = useTable('member');
  return [
    ...(type !== 'sale' && record && 'edits' in record ? lossesIn(type, [record], memberId) : []),
    ...lossesIn('repairFinding', findings, memberId),
    ...(type === 'shop' ? lossesIn('member', members.values(), memberId) : []),
  ];
}
