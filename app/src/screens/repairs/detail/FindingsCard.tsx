import { isOpen, partsTotals, type FindingOutcome, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Pill, { type PillTone } from '../../../components/Pill';
import Row from '../../../components/Row';
import Text from '../../../components/Text';
import { useEditing } from '../../../hooks/useEditing';
import { useFormat } from '../../../hooks/useFormat';
import { t } from '../../../i18n/index';
import { useWork } from '../order-records';
import PhotoStrip from '../photos/PhotoStrip';
import FindingSheet from '../sheets/FindingSheet';

const OUTCOME_TONES: Record<FindingOutcome, PillTone> = {
  open: 'warn',
  fixed: 'success',
  not_fixable: 'danger',
  declined: 'muted',
  withdrawn: 'muted',
};

export default function FindingsCard({ repair }: { repair: Repair }): ReactElement | null {
  const { findings, parts } = useWork(repair.id);
  const { edit } = useEditing();
  const { money } = useFormat();
  const open = isOpen(repair);
  const standing = findings.filter(({ outcome }) => outcome !== 'withdrawn');
  if (!open && standing.length === 0) return null;
  return (
    <Card
      title={t('findings')}
      action={
        open && (
          <Button
            small
            look="quiet"
            icon="add"
            label={t('action.addFinding')}
            onPress={() => edit(<FindingSheet repair={repair} />)}
          />
        )
      }
    >
      {standing.length === 0 && (
        <Text size="secondary" tone="muted">
          {t('noFindings')}
        </Text>
      )}
      {standing.map((finding) => {
        const tied = parts.filter(({ findingId }) => findingId === finding.id);
        const { partsCostCents, partsPriceCents } = partsTotals(tied);
        return (
          <Box key={finding.id}>
            <Row
              flush
              title={t(`area.${finding.area}`)}
              detail={finding.note}
              onPress={open ? () => edit(<FindingSheet repair={repair} finding={finding} />) : undefined}
              {...(tied.length > 0 && {
                value: money(partsPriceCents),
                valueNote: t('costOf', { amount: money(partsCostCents) }),
              })}
            >
              <Pill label={t(`outcome.${finding.outcome}`)} tone={OUTCOME_TONES[finding.outcome]} />
            </Row>
            <PhotoStrip repairId={repair.id} findingId={finding.id} />
          </Box>
        );
      })}
    </Card>
  );
}
