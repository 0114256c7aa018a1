import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Checkbox from '../../../components/Checkbox';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm, type Write } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { useWork } from '../order-records';

/** Takes back a return unrepaired. The stage cannot go back, so a hold says that the phone is not ready. */
export default function ResumeSheet({ repair }: { repair: Repair }): ReactElement {
  const { id: repairId, declinedCents } = repair;
  const { money } = useFormat();
  const givenUp = useWork(repairId).findings.filter(
    ({ outcome }) => outcome === 'declined' || outcome === 'not_fixable',
  );
  const form = useWriteForm({
    initial: { accepts: true, note: '' },
    writes: ({ accepts, note }, _typed, id) => [
      { action: 'resumeRepair', input: { repairId } },
      ...givenUp.map((finding): Write => ({
        action: 'editFinding',
        input: { repairId, id: finding.id, outcome: 'open', baseVersion: finding.version },
      })),
      accepts &&
        declinedCents !== null && {
          action: 'addRepairEvent',
          input: { repairId, id: id(), kind: 'quote', amountCents: declinedCents, answer: 'accepted' },
        },
      { action: 'holdRepair', input: { repairId, reason: 'rework', note } },
    ],
  });
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('action.resumeRepair')}>
      <Text tone="muted">{t('resumeDetail')}</Text>
      {declinedCents !== null && (
        <Checkbox label={t('nowAccepts', { amount: money(declinedCents) })} {...form.field('accepts')} />
      )}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}
