import {
  linesTotal,
  refundMethods,
  returnable,
  returnOutcome,
  type Payment,
  type PaymentMethod,
  type Sale,
  type SaleLine,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../components/FormSheet';
import Labelled from '../../components/Labelled';
import Line from '../../components/Line';
import Stepper from '../../components/Stepper';
import { useRecord, useRecords, useShop } from '../../data/records';
import MethodChoice from '../../fields/MethodChoice';
import { useFormat } from '../../hooks/useFormat';
import { TypedAmounts, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { useSaleCredit } from './useSaleCredit';

interface Props {
  sale: Sale;
  /** Those with something left to return. */
  lines: SaleLine[];
}

/** The lines with the quantities typed for them, less those left at 0. */
function returnedLines(lines: SaleLine[], quantities: Record<string, string>, typed: TypedAmounts): SaleLine[] {
  return lines.flatMap((line) => {
    const field = `quantities.${line.id}`;
    const qty = typed.count(quantities[line.id] || '0', field);
    const left = returnable(line);
    if (qty > left) typed.problems.push({ code: 'return_too_many', field, params: { left } });
    return qty > 0 ? { ...line, qty } : [];
  });
}

export default function ReturnSheet({ sale: opened, lines }: Props): ReactElement {
  const { currency } = useShop();
  const { money } = useFormat();
  const sale = useRecord('sale', opened.id) ?? opened;
  const { plan, dues } = useSaleCredit(sale.id);
  const paidForIt = ({ targetId, allocations }: Payment): boolean =>
    targetId === sale.id || allocations.some(({ id }) => dues.some((due) => due.id === id));
  const payments = useRecords('payment', dues.length > 0 ? { customerId: sale.customerId } : { targetId: sale.id });
  const methods = refundMethods(payments.filter(paidForIt));
  const form = useWriteForm({
    initial: {
      quantities: Object.fromEntries(lines.map((line) => [line.id, lines.length === 1 ? '1' : '0'])),
      method: methods[0] as PaymentMethod,
    },
    writes({ quantities, method }, typed, id) {
      const returned = returnedLines(lines, quantities, typed).map((line) => ({ saleLineId: line.id, qty: line.qty }));
      return [{ action: 'returnSale', input: { saleId: sale.id, id: id(), lines: returned, method } }];
    },
  });
  const { quantities } = form.values;
  const preview = new TypedAmounts(currency);
  const valueCents = linesTotal(returnedLines(lines, quantities, preview));
  const outcome = preview.problems.length === 0 ? returnOutcome({ sale, plan, dues }, valueCents, currency) : null;
  return (
    <FormSheet title={t('action.returnSale')} form={form} submitLabel={t('confirmReturn')}>
      {lines.map((line) => (
        <Labelled
          key={line.id}
          label={line.name}
          error={form.errorAt(`quantities.${line.id}`)}
          hint={t('canReturn', { qty: returnable(line) })}
        >
          <Stepper
            label={line.name}
            least={0}
            value={quantities[line.id] ?? ''}
            onChange={(qty) => form.set({ quantities: { ...quantities, [line.id]: qty } })}
          />
        </Labelled>
      ))}
      {outcome && outcome.cutCents > 0 && <Line label={t('return.offDebt')} value={money(outcome.cutCents)} />}
      {outcome && <Line strong label={t('return.refund')} value={money(outcome.refundCents)} />}
      {outcome && outcome.refundCents > 0 && (
        <MethodChoice label={t('return.method')} methods={methods} {...form.field('method')} />
      )}
    </FormSheet>
  );
}
