import type { Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Field from '../../../components/Field';
import FormSheet from '../../../components/FormSheet';
import Line from '../../../components/Line';
import Text from '../../../components/Text';
import { useFormat } from '../../../hooks/useFormat';
import { useWriteForm } from '../../../hooks/useWriteForm';
import { orderTitle } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import RefundChoice, { useRefundMethods } from '../money/RefundChoice';

export default function CancelSheet({ repair, abandoned }: { repair: Repair; abandoned?: true }): ReactElement {
  const { money } = useFormat();
  const methods = useRefundMethods(repair);
  const hasDeposit = repair.depositCents > 0;
  const form = useWriteForm({
    initial: { method: methods[0], note: '' },
    writes: ({ method, note }) => [
      {
        action: 'moveRepair',
        input: { repairId: repair.id, status: 'cancelled', note, ...(abandoned ? { abandoned } : { method }) },
      },
    ],
  });
  return (
    <FormSheet
      title={orderTitle(repair)}
      form={form}
      danger
      submitLabel={t(abandoned ? 'closeAbandoned' : 'move.cancelled')}
    >
      <Text tone="muted">{t(abandoned ? 'abandonDetail' : 'cancelDetail')}</Text>
      {hasDeposit && (
        <Line strong label={t(abandoned ? 'depositKept' : 'toRefund')} value={money(repair.depositCents)} />
      )}
      {hasDeposit && !abandoned && <RefundChoice methods={methods} {...form.field('method')} />}
      <Field label={t('field.note')} {...form.field('note')} />
    </FormSheet>
  );
}
