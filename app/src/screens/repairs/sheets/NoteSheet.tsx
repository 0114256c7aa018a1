import type { ReactElement } from 'react';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';

export default function NoteSheet({ repairId }: { repairId: string }): ReactElement {
  const form = useWriteForm({
    initial: { note: '' },
    writes: ({ note }, _typed, id) => [{ action: 'addRepairEvent', input: { repairId, id: id(), kind: 'note', note } }],
  });
  return (
    <FormSheet title={t('addNote')} form={form} submitLabel={t('save')}>
      <Field label={t('field.note')} required autoFocus kind="notes" {...form.field('note')} />
    </FormSheet>
  );
}
