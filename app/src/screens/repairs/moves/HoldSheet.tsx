import { HOLD_REASONS, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import ChoiceCard from '../../../components/ChoiceCard';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import WantedList from '../wanted/WantedList';

const ICONS = {
  parts: 'cube-outline',
  customer: 'chatbubble-outline',
  outside: 'business-outline',
  rework: 'build-outline',
} as const;

export default function HoldSheet({ repair }: { repair: Repair }): ReactElement {
  const form = useWriteForm({
    initial: { reason: repair.hold ?? (repair.status === 'ready' ? 'rework' : 'parts'), note: '' },
    writes: (values) => [{ action: 'holdRepair', input: { repairId: repair.id, ...values } }],
  });
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('action.holdRepair')}>
      <Box role="radiogroup" aria-label={t('field.reason')} className="gap-2">
        {HOLD_REASONS.map((reason) => (
          <ChoiceCard
            key={reason}
            icon={ICONS[reason]}
            title={t(`hold.${reason}`)}
            detail={t(`holdDetail.${reason}`)}
            chosen={reason === form.values.reason}
            onPress={() => form.set({ reason })}
          />
        ))}
      </Box>
      {form.values.reason === 'parts' && <WantedList repair={repair} />}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}
