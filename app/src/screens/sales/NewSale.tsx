import { PAY_TYPES } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Box from '../../components/Box';
import ChoiceCard from '../../components/ChoiceCard';
import FormPage from '../../components/FormPage';
import Line from '../../components/Line';
import LoadingPage from '../../components/LoadingPage';
import { useShop, useShopState } from '../../data/records';
import MethodChoice from '../../fields/MethodChoice';
import { useFormat } from '../../hooks/useFormat';
import { madeId, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { chosenCustomer } from '../customers/choice';
import CustomerPicker from '../customers/CustomerPicker';
import { cartTotal } from './cart';
import CartField from './CartField';
import { PLAN_ERROR_FIELDS, readPlan } from './plan-values';
import PlanFields from './PlanFields';
import { EMPTY_SALE, valuesOfRefusedSale } from './sale-values';

const PAY_ICONS = { cash: 'cash-outline', debt: 'document-text-outline', installment: 'calendar-outline' } as const;

function SaleForm({ route: { params }, navigation }: ScreenProps<'NewSale'>): ReactElement {
  const { money } = useFormat();
  const { currency } = useShop();
  // As it was on opening: saving takes the write off the refused list.
  const [{ refused, tables }] = useState(useSync().replica.store.getState);
  const correcting = refused.find(({ key }) => key === params?.correcting);
  const refusedId = correcting?.input.id as string | undefined;
  const form = useWriteForm({
    initial: correcting ? valuesOfRefusedSale(correcting, tables.item, currency) : EMPTY_SALE,
    correcting,
    errorField: PLAN_ERROR_FIELDS,
    writes(values, typed, id) {
      const { payType, method } = values;
      const { customerId, create } = chosenCustomer(values, typed, id('customer'), payType !== 'cash');
      const lines = values.lines.map((line, index) => ({
        id: line.id ?? id(line.itemId),
        itemId: line.itemId,
        qty: typed.count(line.qty, `lines.${index}.qty`),
        unitPriceCents: line.unitPriceCents,
      }));
      const plan = payType === 'installment' ? readPlan(values, typed) : undefined;
      return [
        create,
        {
          action: 'createSale',
          input: { id: id(), customerId: customerId || null, payType, method, lines, plan },
        },
      ];
    },
    onSaved: (key) => navigation.replace('SaleDetail', { id: refusedId ?? madeId(key) }),
  });
  const { lines, payType } = form.values;
  const totalCents = cartTotal(lines);
  return (
    <FormPage title={t(correcting ? 'correctSale' : 'newSale')} form={form} submitLabel={t('completeSale')}>
      <CartField form={form} />
      <Line strong label={t('total')} value={money(totalCents)} />
      <Box className="gap-2">
        {PAY_TYPES.map((type) => (
          <ChoiceCard
            key={type}
            icon={PAY_ICONS[type]}
            title={t(`payType.${type}`)}
            detail={t(`payTypeDetail.${type}`)}
            chosen={type === payType}
            onPress={() => form.set({ payType: type })}
          />
        ))}
      </Box>
      <CustomerPicker form={form} required={payType !== 'cash'} existingOnly={correcting !== undefined} />
      {payType === 'installment' && <PlanFields form={form} totalCents={totalCents} />}
      {payType !== 'debt' && <MethodChoice {...form.field('method')} />}
    </FormPage>
  );
}

export default function NewSale(props: ScreenProps<'NewSale'>): ReactElement {
  const sync = useSync();
  // A refused sale's lines take their names from the cache.
  const waits = useShopState(({ loading }) => loading && props.route.params?.correcting !== undefined);
  return waits ? (
    <LoadingPage title={t('correctSale')} status="loading" retry={() => sync.wake()} />
  ) : (
    <SaleForm {...props} />
  );
}
