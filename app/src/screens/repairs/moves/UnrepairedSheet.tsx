import { UNREPAIRED_REASONS, type Repair, type UnrepairedReason } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import Text from '../../../components/Text';
import { useShop } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import { amountSoFar } from '../money/amount-so-far';

export default function UnrepairedSheet({ repair }: { repair: Repair }): ReactElement {
  const { currency } = useShop();
  const { money } = useFormat();
  const form = useWriteForm({
    initial: {
      reason: (repair.declinedCents === null ? 'not_fixable' : 'declined') as UnrepairedReason,
      feeCents: '',
      note: '',
    },
    writes: ({ feeCents, ...values }, typed) => [
      {
        action: 'returnUnrepaired',
        input: { repairId: repair.id, feeCents: typed.amountOrZero(feeCents, 'feeCents'), ...values },
      },
    ],
  });
  const fee = amountSoFar(form.values.feeCents, currency);
  return (
    <FormSheet title={orderTitle(repair)} form={form} submitLabel={t('action.returnUnrepaired')}>
      <Text tone="muted">{t('unrepairedDetail')}</Text>
      <Choices
        label={t('field.reason')}
        options={UNREPAIRED_REASONS}
        labelOf={(reason) => t(`unrepaired.${reason}`)}
        {...form.field('reason')}
      />
      <AmountField label={t('field.feeCents')} hint={t('feeHint')} {...form.field('feeCents')} />
      {repair.depositCents > 0 && fee !== null && (
        <Box className="gap-1 rounded-tile bg-field p-3">
          <Line label={t('deposit')} value={money(repair.depositCents)} />
          <Line
            strong
            label={t(fee < repair.depositCents ? 'toRefund' : 'balance')}
            value={money(Math.abs(fee - repair.depositCents))}
          />
        </Box>
      )}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}
