import type { WantedPart } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Checkbox from '../../../components/Checkbox';
import FormSheet from '../../../components/FormSheet';
import { closeSheet } from '../../../components/sheets';
import { useDelete } from '../../../hooks/useDelete';
import { changedFields, useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import QuantityField from '../sheets/QuantityField';
import ExpectedField from './ExpectedField';

export default function WantSheet({ want }: { want: WantedPart }): ReactElement {
  const remove = useDelete();
  const target = { repairId: want.repairId, id: want.id };
  const form = useWriteForm({
    initial: { qty: String(want.qty), ordered: want.ordered, expectedDate: want.expectedDate ?? '' },
    writes({ qty, ordered, expectedDate }, typed) {
      const fields = { qty: typed.count(qty, 'qty'), ordered, expectedDate: (ordered && expectedDate) || null };
      return [{ action: 'editWantedPart', input: { ...target, ...changedFields(want, fields) } }];
    },
  });
  const drop = (): void =>
    remove(t('remove'), t('dropWantDetail'), { action: 'dropWantedPart', input: target }, () => closeSheet());
  return (
    <FormSheet
      title={want.name}
      form={form}
      submitLabel={t('save')}
      secondary={<Button look="quietDanger" label={t('action.dropWantedPart')} onPress={drop} />}
    >
      <QuantityField {...form.field('qty')} />
      <Checkbox label={t('want.ordered')} {...form.field('ordered')} />
      {form.values.ordered && <ExpectedField {...form.field('expectedDate')} />}
    </FormSheet>
  );
}
