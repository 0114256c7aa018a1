import { lostValuesOf, type EditableType, type LostValue, type Records } from '@repair-shop/core';

export interface Loss {
  id: string;
  type: EditableType;
  record: Records[EditableType];
  value: LostValue;
}

/** Each value of these records that lost a conflict, and that this member has yet to use or dismiss. */
export function lossesIn<T extends EditableType>(type: T, records: Iterable<Records[T]>, memberId: string): Loss[] {
  const losses: Loss[] = [];
  for (const record of records)
    for (const value of lostValuesOf(record, memberId))
      losses.push({ id: `${record.id} ${value.field} ${String(value.lost)}`, type, record, value });
  return losses;
}
