import { FAULT_AREAS, FINDING_OUTCOMES, type FaultArea, type RepairFinding } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';

export default function FindingSheet({
  repairId,
  finding,
}: {
  repairId: string;
  finding?: RepairFinding;
}): ReactElement {
  const form = useWriteForm({
    initial: { area: finding?.area as FaultArea, note: finding?.note ?? '', outcome: finding?.outcome ?? 'open' },
    writes: (values, _typed, id) => [
      finding
        ? {
            action: 'editFinding',
            input: { repairId, id: finding.id, baseVersion: finding.version, ...changedFields(finding, values) },
          }
        : { action: 'addFinding', input: { repairId, id: id(), ...values } },
    ],
  });
  return (
    <FormSheet title={t(finding ? 'action.editFinding' : 'action.addFinding')} form={form} submitLabel={t('save')}>
      <Choices
        label={t('field.area')}
        required
        options={FAULT_AREAS}
        labelOf={(area) => t(`area.${area}`)}
        {...form.field('area')}
      />
      <Field label={t('field.note')} {...form.field('note')} />
      <Choices
        label={t('field.outcome')}
        options={FINDING_OUTCOMES.filter((outcome) => finding || outcome !== 'withdrawn')}
        labelOf={(outcome) => t(`outcome.${outcome}`)}
        {...form.field('outcome')}
      />
    </FormSheet>
  );
}
