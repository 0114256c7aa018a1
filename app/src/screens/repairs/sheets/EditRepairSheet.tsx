import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../../components/FormSheet';
import { useFormat } from '../../../hooks/useFormat';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import RepairFields from '../intake/RepairFields';
import { repairDetails, type RepairValues } from '../intake/values';

export default function EditRepairSheet({ repair }: { repair: Repair }): ReactElement {
  const { brand, model, reportedFault, condition } = repair;
  const form = useWriteForm<RepairValues>({
    initial: {
      imei: repair.imei ?? '',
      brand,
      model,
      reportedFault,
      condition,
      estimateCents: useFormat().typed(repair.estimateCents),
      passcodeNote: '',
      erasesPasscode: false,
      promisedDate: repair.promisedDate ?? '',
      technicianId: repair.technicianId ?? '',
    },
    writes: (values, typed) => [
      {
        action: 'editRepair',
        input: {
          repairId: repair.id,
          baseVersion: repair.version,
          ...changedFields(repair, repairDetails(values, typed)),
          passcodeNote: values.passcodeNote.trim() || (values.erasesPasscode ? null : undefined),
        },
      },
    ],
  });
  return (
    <FormSheet title={t('action.editRepair')} form={form} submitLabel={t('save')}>
      <RepairFields form={form} repair={repair} />
    </FormSheet>
  );
}
