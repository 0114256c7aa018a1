import { amountText, plainText, type Repair, type RepairPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import FormSheet from '../../../components/FormSheet';
import { closeSheet } from '../../../components/sheets';
import Text from '../../../components/Text';
import { useShop } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import { useDelete } from '../../../hooks/useDelete';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import QuantityField from '../sheets/QuantityField';
import FindingChoice from './FindingChoice';

export default function PartSheet({ repair, part }: { repair: Repair; part: RepairPart }): ReactElement {
  const { currency } = useShop();
  const remove = useDelete();
  const target = { repairId: repair.id, id: part.id };
  const form = useWriteForm({
    initial: {
      unitPriceCents: amountText(part.unitPriceCents, currency),
      qty: String(part.qty),
      findingId: part.findingId ?? '',
      damaged: part.damaged,
      damagedQty: String(part.damaged ? part.qty : 1),
    },
    writes({ findingId, damaged, ...values }, typed) {
      const qty = typed.count(values.qty, 'qty');
      const unitPriceCents = typed.amount(values.unitPriceCents, 'unitPriceCents');
      const changed = changedFields(part, { qty, unitPriceCents, findingId: findingId || null, damaged });
      const some = damaged && qty > 1 && { damagedQty: typed.count(values.damagedQty, 'damagedQty') };
      return [{ action: 'editPart', input: { ...target, ...changed, ...some } }];
    },
  });
  const takeOff = (): void =>
    remove(t('remove'), t('removePartDetail'), { action: 'removePart', input: target }, () => closeSheet());
  return (
    <FormSheet
      title={part.name}
      form={form}
      submitLabel={t('save')}
      secondary={!part.damaged && <Button look="quietDanger" label={t('action.removePart')} onPress={takeOff} />}
    >
      {!repair.underWarranty && (
        <AmountField label={t('field.unitPriceCents')} required {...form.field('unitPriceCents')} />
      )}
      <QuantityField {...form.field('qty')} />
      <FindingChoice repairId={repair.id} {...form.field('findingId')} />
      <Box>
        <Checkbox label={t('damaged')} {...form.field('damaged')} />
        <Text size="secondary" tone="muted">
          {t('damagedHint')}
        </Text>
      </Box>
      {form.values.damaged && Number(plainText(form.values.qty)) > 1 && (
        <QuantityField label={t('field.damagedQty')} {...form.field('damagedQty')} />
      )}
    </FormSheet>
  );
}
