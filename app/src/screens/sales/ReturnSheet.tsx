import { returnable, type SaleLine } from '@repair-shop/core';
import type { ReactElement } from 'react';
import FormSheet from '../../components/FormSheet';
import Labelled from '../../components/Labelled';
import Stepper from '../../components/Stepper';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';

export default function ReturnSheet({ saleId, lines }: { saleId: string; lines: SaleLine[] }): ReactElement {
  const form = useWriteForm({
    initial: Object.fromEntries(lines.map((line) => [line.id, lines.length === 1 ? '1' : '0'])),
    writes(values, typed, id) {
      const returned = lines
        .map((line) => ({ saleLineId: line.id, qty: typed.count(values[line.id] || '0', line.id) }))
        .filter(({ qty }) => qty > 0);
      return [{ action: 'returnSale', input: { saleId, id: id(), lines: returned } }];
    },
  });
  return (
    <FormSheet title={t('action.returnSale')} form={form} submitLabel={t('confirmReturn')}>
      {lines.map((line) => (
        <Labelled
          key={line.id}
          label={line.name}
          error={form.errorAt(line.id)}
          hint={t('canReturn', { qty: returnable(line) })}
        >
          <Stepper label={line.name} least={0} {...form.field(line.id)} />
        </Labelled>
      ))}
    </FormSheet>
  );
}
