import { HOUR_MS, type Dashboard } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Text from '../../../components/Text';
import { useDashboard } from '../../../data/figures';
import { useRecord, useRecords } from '../../../data/records';
import { formatSpan, joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { go } from '../../../navigation/go';
import { SORT_LABELS, type ListView } from './view';

function paceText({ medianTurnaroundMs: median, slowestStage }: Dashboard['repairPace']): string {
  if (!slowestStage) return '';
  return joined(
    // Turnarounds are counted in whole hours.
    median !== null && t('medianTurnaround', { time: median < HOUR_MS ? t('underAnHour') : formatSpan(median) }),
    t('slowestStage', { stage: t(`status.${slowestStage.stage}`) }),
  );
}

/** Above the rows: how the list is narrowed or, if it is not, the shop's pace; and the way to the To order list. */
export default function ListCaption({ view, onClear }: { view: ListView; onClear: () => void }): ReactElement {
  const { repairPace } = useDashboard();
  const technician = useRecord('member', view.technicianId);
  const wanted = useRecords('wantedPart', { endedAt: null, arrivedAt: null }).length;
  const narrowed = joined(
    view.technicianId && (technician?.name ?? t('unassigned')),
    view.sort !== 'newest' && t(SORT_LABELS[view.sort]),
  );
  const caption = narrowed || paceText(repairPace);
  return (
    <Box className="flex-row items-center justify-end border-b border-line pe-1 ps-4">
      {caption ? (
        <Text size="caption" tone={narrowed ? 'warn' : 'muted'} className="flex-1 py-1">
          {caption}
        </Text>
      ) : null}
      {narrowed ? (
        <Button small look="quiet" label={t('showAllOrders')} onPress={onClear} />
      ) : (
        wanted > 0 && (
          <Button
            small
            look="quiet"
            icon="cart-outline"
            label={`${t('toOrder')} ${wanted}`}
            onPress={() => go('ToOrder')}
          />
        )
      )}
    </Box>
  );
}
