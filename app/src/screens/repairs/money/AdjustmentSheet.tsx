import { adjustmentOutcome, repairTotals, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Box from '../../../components/Box';
import Choices from '../../../components/Choices';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import { useShop } from '../../../data/records';
import AmountField from '../../../fields/AmountField';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { t } from '../../../i18n/index';
import { useDebt } from '../order-records';
import { amountSoFar } from './amount-so-far';
import RefundChoice, { useRefundMethods } from './RefundChoice';

const SIGNS = { down: -1, up: 1 };
const WAYS = ['down', 'up'] as const;

export default function AdjustmentSheet({ repair }: { repair: Repair }): ReactElement {
  const { currency } = useShop();
  const { money } = useFormat();
  const debt = useDebt(repair.id);
  const methods = useRefundMethods(repair);
  const form = useWriteForm({
    initial: { way: 'down' as keyof typeof SIGNS, amountCents: '', reason: '', method: methods[0] },
    writes({ way, reason, method, ...values }, typed, id) {
      const amountCents = SIGNS[way] * typed.amount(values.amountCents, 'amountCents');
      return [{ action: 'adjustRepair', input: { repairId: repair.id, id: id(), amountCents, reason, method } }];
    },
  });
  const change = SIGNS[form.values.way] * (amountSoFar(form.values.amountCents, currency) ?? 0);
  const { totalCents, owedCents, refundCents } = adjustmentOutcome(repair, debt, change);
  const isPossible = change !== 0 && totalCents >= 0;
  return (
    <FormSheet title={t('action.adjustRepair')} form={form} submitLabel={t('save')}>
      <Choices options={WAYS} labelOf={(way) => t(`adjust.${way}`)} {...form.field('way')} />
      <AmountField label={t('field.amountCents')} required hint={t('adjustHint')} {...form.field('amountCents')} />
      <Field label={t('field.reason')} required {...form.field('reason')} />
      <Box className="gap-1 rounded-tile bg-field p-3">
        <Line label={t('total')} value={money(repairTotals(repair).totalCents)} />
        {isPossible && <Line label={t('newTotal')} value={money(totalCents)} />}
        {isPossible && (
          <Line strong label={t(refundCents ? 'toRefund' : 'willBeOwed')} value={money(refundCents || owedCents)} />
        )}
      </Box>
      {isPossible && refundCents > 0 && <RefundChoice methods={methods} {...form.field('method')} />}
    </FormSheet>
  );
}
