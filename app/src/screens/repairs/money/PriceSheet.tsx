import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../../components/FormSheet';
import { useRecord } from '../../../data/records';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import { useWork } from '../order-records';
import FinalPriceField, { priceWrite } from './FinalPriceField';
import { partFates } from './part-fates';
import PartFateChoices from './PartFateChoices';

export default function PriceSheet({
  repair: opened,
  onSaved,
}: {
  repair: Repair;
  onSaved?: () => void;
}): ReactElement {
  const repair = useRecord('repair', opened.id) ?? opened;
  const { findings, parts } = useWork(repair.id);
  const form = useWriteForm({
    initial: { totalCents: null as string | null, keptIds: [] as string[] },
    writes({ totalCents, keptIds }, typed) {
      const { after, writes } = partFates(repair, parts, findings, keptIds);
      return [...writes, priceWrite(after, totalCents, typed)];
    },
    onSaved,
  });
  const { asked, after } = partFates(repair, parts, findings, form.values.keptIds);
  return (
    <FormSheet title={t('action.settlePrice')} form={form} submitLabel={t('save')}>
      <PartFateChoices parts={asked} {...form.field('keptIds')} />
      <FinalPriceField repair={after} {...form.field('totalCents')} />
    </FormSheet>
  );
}
