import { refuse, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Text from '../../../components/Text';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { useWants } from '../order-records';
import WantedList from '../wanted/WantedList';

export default function WaitSheet({ repair }: { repair: Repair }): ReactElement {
  const named = useWants(repair.id)
    .map(({ name }) => name)
    .join(t('comma'));
  const form = useWriteForm({
    initial: { note: '' },
    writes(values) {
      const note = values.note.trim() || named || refuse('required', 'note');
      return [{ action: 'moveRepair', input: { repairId: repair.id, status: 'waiting_parts', note } }];
    },
  });
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('move.waiting_parts')}>
      <Text tone="muted">{t('moveDetail', { stage: t('status.waiting_parts') })}</Text>
      <WantedList repair={repair} />
      <Field label={t(named ? 'field.note' : 'whichPart')} required={!named} {...form.field('note')} />
    </FormSheet>
  );
}
