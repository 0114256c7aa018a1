import { linesTotal, PAY_TYPES, type Item, type PaymentMethod, type PayType, type Period } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import ChoiceCard from '../../components/ChoiceCard';
import FormPage from '../../components/FormPage';
import Labelled from '../../components/Labelled';
import Line from '../../components/Line';
import Row from '../../components/Row';
import { closeSheet, openSheet } from '../../components/sheets';
import Stepper from '../../components/Stepper';
import Text from '../../components/Text';
import { useShop } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { madeId, TypedAmounts, useWriteForm } from '../../hooks/useWriteForm';
import { t } from '../../i18n';
import type { ScreenProps } from '../../navigation/types';
import { chosenCustomer, NO_CUSTOMER } from '../customers/choice';
import CustomerPicker from '../customers/CustomerPicker';
import ItemPicker from '../inventory/ItemPicker';
import MethodChoice from '../../fields/MethodChoice';
import { PLAN_BLAME, readPlan } from './plan-values';
import PlanFields from './PlanFields';

const PAY_ICONS = { cash: 'cash-outline', debt: 'document-text-outline', installment: 'calendar-outline' } as const;

export default function NewSale({ navigation }: ScreenProps<'NewSale'>): ReactElement {
  const [{ money }, { currency }] = [useFormat(), useShop()];
  const form = useWriteForm({
    initial: {
      lines: [] as { item: Item; qty: string }[],
      ...NO_CUSTOMER,
      payType: 'cash' as PayType,
      method: 'cash' as PaymentMethod,
      downCents: '',
      ratePct: '',
      count: '3',
      period: 'month' as Period,
    },
    errorField: PLAN_BLAME,
    writes(values, typed, id) {
      const { payType, method } = values;
      const { customerId, create } = chosenCustomer(values, typed, id('customer'), payType !== 'cash');
      const lines = values.lines.map(({ item, qty }, index) => ({
        id: id(item.id),
        itemId: item.id,
        qty: typed.count(qty, `lines.${index}.qty`),
        unitPriceCents: item.priceCents,
      }));
      return [
        create,
        {
          action: 'createSale',
          input: {
            id: id(),
            customerId: customerId || null,
            payType,
            method,
            lines,
            plan: payType === 'installment' ? readPlan(values, typed) : undefined,
          },
        },
      ];
    },
    onSaved: (key) => navigation.replace('SaleDetail', { id: madeId(key) }),
  });
  const { lines, payType } = form.values;
  const preview = new TypedAmounts(currency);
  const totalCents = linesTotal(
    lines.map(({ item, qty }) => ({ qty: preview.count(qty, 'qty'), unitPriceCents: item.priceCents })),
  );
  const setQty = (index: number, qty: string): void =>
    form.set({ lines: lines.flatMap((line, at) => (at !== index ? line : qty === '0' ? [] : { ...line, qty })) });
  const add = (item: Item): void => {
    closeSheet();
    const index = lines.findIndex((line) => line.item.id === item.id);
    if (index < 0) form.set({ lines: [...lines, { item, qty: '1' }] });
    else setQty(index, String(preview.count(lines[index]?.qty ?? '', 'qty') + 1));
  };
  return (
    <FormPage title={t('newSale')} form={form} submitLabel={t('completeSale')}>
      <Labelled label={t('cart')} required error={form.errorAt('lines')}>
        {lines.map(({ item, qty }, index) => (
          <Row
            key={item.id}
            flush
            title={item.name}
            detail={money(item.priceCents)}
            trailing={<Stepper label={item.name} least={0} value={qty} onChange={(text) => setQty(index, text)} />}
          >
            {form.errorAt(`lines.${index}.qty`) && (
              <Text role="alert" size="secondary" tone="danger">
                {form.errorAt(`lines.${index}.qty`)}
              </Text>
            )}
          </Row>
        ))}
        <Button
          look="outlined"
          icon="add"
          label={t('addToCart')}
          onPress={() => openSheet(<ItemPicker title={t('addToCart')} onPick={add} />)}
        />
      </Labelled>
      <Line strong label={t('total')} value={money(totalCents)} />
      <View className="gap-2">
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
      </View>
      <CustomerPicker form={form} required={payType !== 'cash'} />
      {payType === 'installment' && <PlanFields form={form} totalCents={totalCents} />}
      {payType !== 'debt' && <MethodChoice {...form.field('method')} />}
    </FormPage>
  );
}
