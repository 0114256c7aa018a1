import {
  actions,
  DESCRIPTIONS,
  parentOf,
  pointersOf,
  type ActionName,
  type AnyRecord,
  type Outcome,
  type Tables,
} from '@repair-shop/core';
import { idsNamedBy, type QueuedWrite } from './queue';
import { wholeOf } from './wholes';

/** What a write makes and leans on, from the description of its record. If it was not predicted, its input stands in for that. */
export function linksOf(
  action: ActionName,
  input: Record<string, unknown>,
  outcome: Outcome | null,
  tables: Tables,
): Required<Pick<QueuedWrite, 'repairId' | 'creates' | 'touches'>> {
  const { returns: type, method } = actions[action];
  const ownIds = typeof input.id === 'string' ? [input.id] : [];
  const creates =
    outcome?.changes.filter(({ before }) => !before).map(({ id }) => id) ?? (method === 'POST' ? ownIds : []);
  if (type === 'alert') return { repairId: null, creates, touches: [] };

  const record = (outcome?.record ?? input) as AnyRecord;
  const parent = type === 'repair' ? { type, id: (input.repairId ?? input.id) as string } : parentOf(type, record);
  const pointers = [...pointersOf(type, record), ...((outcome && DESCRIPTIONS[type].nestedPointers?.(record)) ?? [])];
  const pointedAt = pointers
    .filter((pointer) => pointer.type !== 'member')
    .flatMap(({ type: kind, id }) => {
      const held = tables[kind].get(id);
      return held ? [id, wholeOf(tables, kind, held).id] : id;
    });
  return {
    repairId: parent?.type === 'repair' ? parent.id : null,
    creates,
    touches: [...new Set([...(outcome ? [record.id] : []), ...pointedAt])],
  };
}

/**
 * The writes that must wait: those that name the order of an earlier refused write, or a record that it would make,
 * or one that a restored server has lost.
 */
export function heldWrites(writes: readonly QueuedWrite[], lost: readonly QueuedWrite[]): string[] {
  const held: string[] = [];
  const blocked = new Set(lost.flatMap(({ creates }) => creates));
  for (const write of writes) {
    const { key, repairId, creates, problems } = write;
    const waits = blocked.size > 0 && idsNamedBy(write).some((id) => blocked.has(id));
    if (!waits && !problems) continue;
    if (!problems) held.push(key);
    if (repairId) blocked.add(repairId);
    for (const id of creates) blocked.add(id);
  }
  return held;
}
