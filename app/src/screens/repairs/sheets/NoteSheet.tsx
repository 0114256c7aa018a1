import { refuse } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Checkbox from '../../../components/Checkbox';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';

export default function NoteSheet({ repairId }: { repairId: string }): ReactElement {
  const form = useWriteForm({
    initial: { note: '', spoke: false },
    writes: ({ note, spoke }, _typed, id) => [
      {
        action: 'addRepairEvent',
        input: {
          repairId,
          id: id(),
          kind: spoke ? 'contact' : 'note',
          note: note.trim() || refuse('required', 'note'),
        },
      },
    ],
  });
  return (
    <FormSheet title={t('addNote')} form={form} submitLabel={t('save')}>
      <Field label={t('field.note')} required autoFocus kind="notes" {...form.field('note')} />
      <Checkbox label={t('spokeToCustomer')} {...form.field('spoke')} />
    </FormSheet>
  );
}
