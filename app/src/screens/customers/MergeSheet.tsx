import { refuse, type Customer } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Field from '../../components/Field';
import FormSheet from '../../components/FormSheet';
import Labelled from '../../components/Labelled';
import Line from '../../components/Line';
import { useFormat } from '../../hooks/useFormat';
import { useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import { isolated } from '../../i18n/format';
import CustomerMatches from './CustomerMatches';
import CustomerRow from './CustomerRow';

export default function MergeSheet({ customer }: { customer: Customer }): ReactElement {
  const { money } = useFormat();
  // A duplicate most often has the same phone, or else the same name.
  const [q, setQ] = useState(customer.phone ?? customer.name);
  const form = useWriteForm({
    initial: { kept: null as Customer | null },
    writes: ({ kept }) => [
      {
        action: 'mergeCustomer',
        input: { customerId: customer.id, intoId: kept?.id ?? refuse('customer_required', 'kept') },
      },
    ],
  });
  const { kept } = form.values;
  return (
    <FormSheet title={t('action.mergeCustomer')} form={form} submitLabel={t('action.mergeCustomer')} danger>
      <CustomerRow customer={customer} />
      {kept ? (
        <>
          <Labelled label={t('customerToKeep')}>
            <CustomerRow
              customer={kept}
              trailing={<Button small look="quiet" label={t('change')} onPress={() => form.set({ kept: null })} />}
            />
          </Labelled>
          <Line strong label={t('owedAfterMerge')} value={money(customer.owedCents + kept.owedCents)} />
          <Banner tone="warn" text={t('mergeDetail', { name: isolated(customer.name), kept: isolated(kept.name) })} />
        </>
      ) : (
        <Field
          label={t('customerToKeep')}
          required
          kind="exact"
          placeholder={t('nameOrPhone')}
          error={form.errorAt('kept')}
          value={q}
          onChange={setQ}
        >
          <CustomerMatches q={q} exceptId={customer.id} onPick={(picked) => form.set({ kept: picked })} />
        </Field>
      )}
    </FormSheet>
  );
}
