import { isOpen, partCharge, partCost, partsTotals, type FindingOutcome, type Repair } from '@repair-shop/core';
import type { ReactElement, ReactNode } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Pill, { type PillTone } from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useRecords } from '../../../data/records';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n';
import { latin } from '../../../i18n/format';
import { useEditing } from '../../../hooks/useEditing';
import AddPartSheet from '../sheets/AddPartSheet';
import FindingSheet from '../sheets/FindingSheet';
import PartSheet from '../sheets/PartSheet';

const OUTCOME_TONES: Record<FindingOutcome, PillTone> = {
  open: 'warn',
  fixed: 'success',
  not_fixable: 'danger',
  declined: 'muted',
  withdrawn: 'muted',
};

/** What was found, and the parts that went into it. */
export default function WorkCards({ repair }: { repair: Repair }): ReactElement {
  const repairId = repair.id;
  const findings = useRecords('repairFinding', { repairId }).filter(({ outcome }) => outcome !== 'withdrawn');
  const parts = useRecords('repairPart', { repairId, removedAt: null });
  const [{ edit }, { money }, open] = [useEditing(), useFormat(), isOpen(repair)];
  const opening = (sheet: ReactElement): (() => void) | undefined => (open ? () => edit(sheet) : undefined);
  const addButton = (label: string, sheet: ReactElement): ReactNode =>
    open && <Button small look="quiet" icon="add" label={label} onPress={() => edit(sheet)} />;
  return (
    <>
      <Card title={t('findings')} action={addButton(t('action.addFinding'), <FindingSheet repairId={repairId} />)}>
        {findings.length === 0 && (
          <Text size="secondary" tone="muted">
            {t('noFindings')}
          </Text>
        )}
        {findings.map((finding) => {
          const tied = parts.filter(({ findingId }) => findingId === finding.id);
          const { partsCostCents, partsPriceCents } = partsTotals(tied);
          return (
            <Row
              key={finding.id}
              flush
              title={t(`area.${finding.area}`)}
              detail={finding.note}
              onPress={opening(<FindingSheet repairId={repairId} finding={finding} />)}
              {...(tied.length > 0 && {
                value: money(partsPriceCents),
                valueNote: t('costOf', { amount: money(partsCostCents) }),
              })}
            >
              <Pill label={t(`outcome.${finding.outcome}`)} tone={OUTCOME_TONES[finding.outcome]} />
            </Row>
          );
        })}
      </Card>
      <Card title={t('parts')} action={addButton(t('action.addPart'), <AddPartSheet repair={repair} />)}>
        {parts.length === 0 && (
          <Text size="secondary" tone="muted">
            {t('noParts')}
          </Text>
        )}
        {parts.map((part) => (
          <Row
            key={part.id}
            flush
            title={part.name}
            detail={latin(`${part.qty} × ${money(part.unitPriceCents)}`)}
            value={money(partCharge(part))}
            valueNote={t('costOf', { amount: money(partCost(part)) })}
            onPress={opening(<PartSheet part={part} />)}
          >
            {part.damaged && <Pill label={t('damaged')} tone="danger" />}
          </Row>
        ))}
      </Card>
    </>
  );
}
