import { quoteState, type Repair, type RepairStatus } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Checkbox from '../../../components/Checkbox';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import { useMe } from '../../../data/records';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';

/** Starts the diagnosis or the repair. */
export default function StageSheet({ repair, to }: { repair: Repair; to: RepairStatus }): ReactElement {
  const repairId = repair.id;
  const me = useMe();
  const form = useWriteForm({
    initial: { note: '', takesIt: false },
    writes: ({ note, takesIt }) => [
      takesIt &&
        !repair.technicianId && {
          action: 'editRepair',
          input: { repairId, technicianId: me.id, baseVersion: repair.version },
        },
      { action: 'moveRepair', input: { repairId, status: to, note } },
    ],
  });
  const quote = quoteState(repair);
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t(`move.${to}`)}>
      <Text tone="muted">{t('moveDetail', { stage: t(`status.${to}`) })}</Text>
      {to === 'repairing' && quote && quote.state !== 'agreed' && (
        <Banner tone="warn" text={t(`notAgreed.${quote.state}`)} />
      )}
      <Field label={t('field.note')} {...form.field('note')} />
      {!repair.technicianId && <Checkbox label={t('assignToMe')} {...form.field('takesIt')} />}
    </FormSheet>
  );
}
