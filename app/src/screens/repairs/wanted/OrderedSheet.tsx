import { wantState, type WantedItem } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../../components/FormSheet';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import ExpectedField from './ExpectedField';
import { countedName } from './want-text';

export default function OrderedSheet({ wanted: { name, wants, unorderedQty } }: { wanted: WantedItem }): ReactElement {
  const form = useWriteForm({
    initial: { expectedDate: '' },
    writes: ({ expectedDate }) =>
      wants
        .filter((want) => wantState(want) === 'wanted')
        .map(({ repairId, id }) => ({
          action: 'editWantedPart',
          input: { repairId, id, ordered: true, expectedDate: expectedDate || null },
        })),
  });
  return (
    <FormSheet title={countedName({ name, qty: unorderedQty })} form={form} submitLabel={t('markOrdered')}>
      <ExpectedField {...form.field('expectedDate')} />
    </FormSheet>
  );
}
