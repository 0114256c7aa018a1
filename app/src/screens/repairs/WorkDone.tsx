import { oldestFirst } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Text from '../../components/Text';
import { useList } from '../../data/lists';
import { t } from '../../i18n';
import { isolated, joined } from '../../i18n/format';

/** What an earlier order found and which parts it fitted, a line each. */
export default function WorkDone({ repairId }: { repairId: string }): ReactElement[] {
  const findings = useList('repairFinding', { filters: { repairId }, order: oldestFirst }).rows;
  const parts = useList('repairPart', { filters: { repairId }, order: oldestFirst }).rows;
  const lines = [
    ...findings
      .filter(({ outcome }) => outcome !== 'withdrawn')
      .map(({ id, area, note, outcome }) => ({ id, text: joined(t(`area.${area}`), note, t(`outcome.${outcome}`)) })),
    ...parts
      .filter(({ removedAt, damaged }) => !removedAt && !damaged)
      .map(({ id, name, qty }) => ({ id, text: `${isolated(name)} × ${qty}` })),
  ];
  return lines.map(({ id, text }) => (
    <Text key={id} size="secondary" tone="muted">
      {text}
    </Text>
  ));
}
