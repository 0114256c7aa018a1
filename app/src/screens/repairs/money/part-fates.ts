import { partsToAskAbout, partsTotals, type Repair, type RepairFinding, type RepairPart } from '@repair-shop/core';
import type { Write } from '../../../hooks/useWriteForm';

/** What is to become of the parts of declined or withdrawn findings. */
export interface PartFates {
  asked: RepairPart[];
  /** The order as it will be once those that are not kept are back in stock. */
  after: Repair;
  writes: Write[];
}

export function partFates(
  repair: Repair,
  parts: readonly RepairPart[],
  findings: readonly Pick<RepairFinding, 'id' | 'outcome'>[],
  keptIds: readonly string[],
): PartFates {
  const asked = partsToAskAbout(parts, findings);
  const staying = parts.filter((part) => !asked.includes(part) || keptIds.includes(part.id));
  return {
    asked,
    after: { ...repair, ...partsTotals(staying) },
    writes: asked.map(({ repairId, id }) =>
      keptIds.includes(id)
        ? { action: 'editPart', input: { repairId, id, kept: true } }
        : { action: 'removePart', input: { repairId, id } },
    ),
  };
}
