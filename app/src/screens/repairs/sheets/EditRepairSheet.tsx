import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { useFormat } from '../../../hooks/useFormat';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n';
import { chosenCustomer } from '../../customers/choice';
import CustomerPicker from '../../customers/CustomerPicker';
import CoverChoice from '../intake/CoverChoice';
import ImeiField from '../intake/ImeiField';
import RepairFields from '../intake/RepairFields';
import { BLANK_REPAIR, repairDetails } from '../intake/values';

export default function EditRepairSheet({ repair }: { repair: Repair }): ReactElement {
  const format = useFormat();
  const form = useWriteForm({
    initial: {
      ...BLANK_REPAIR,
      customerId: repair.customerId,
      imei: repair.imei ?? '',
      underWarranty: repair.underWarranty,
      brand: repair.brand,
      model: repair.model,
      reportedFault: repair.reportedFault,
      condition: repair.condition,
      leftWith: repair.leftWith ?? '',
      estimateCents: format.typed(repair.estimateCents),
      promisedDate: repair.promisedDate ?? '',
      promisedTime: repair.promisedTime ?? '',
      shelf: repair.shelf ?? '',
      technicianId: repair.technicianId ?? '',
      warrantyDays: String(repair.warrantyDays),
    },
    writes(values, typed, id) {
      const { customerId, create } = chosenCustomer(values, typed, id('customer'), true);
      const changes = changedFields(repair, {
        ...repairDetails(values, typed),
        customerId,
        underWarranty: values.underWarranty,
        warrantyDays: typed.count(values.warrantyDays.trim() || '0', 'warrantyDays'),
      });
      const passcodeNote = values.passcodeNote.trim() || (values.erasesPasscode ? null : undefined);
      return [
        create,
        { action: 'editRepair', input: { repairId: repair.id, baseVersion: repair.version, ...changes, passcodeNote } },
      ];
    },
  });
  const movesDeposit = repair.depositCents > 0 && form.values.customerId !== repair.customerId;
  return (
    <FormSheet title={t('action.editRepair')} form={form} submitLabel={t('save')}>
      <CustomerPicker form={form} required autoFocus />
      {movesDeposit && (
        <Banner tone="primary" text={t('intake.depositMoves', { amount: format.money(repair.depositCents) })} />
      )}
      <ImeiField form={form} repair={repair} />
      <RepairFields form={form} repair={repair} />
      {repair.comeback?.coveredUntil && <CoverChoice {...form.field('underWarranty')} />}
      {!form.values.underWarranty && (
        <Field label={t('field.warrantyDays')} kind="count" {...form.field('warrantyDays')} />
      )}
    </FormSheet>
  );
}
