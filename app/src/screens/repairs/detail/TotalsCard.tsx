import {
  isOpen,
  passedPrice,
  QUOTE_ANSWERS,
  repairMargin,
  repairTotals,
  stillOwed,
  type Repair,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import Banner from '../../../components/Banner';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Line from '../../../components/Line';
import Text from '../../../components/Text';
import { useIsOwner, useRecord, useRecords } from '../../../data/records';
import { newId } from '../../../device/ids';
import { useFormat } from '../../../hooks/useFormat';
import { useWrite } from '../../../hooks/useWrite';
import { t } from '../../../i18n';
import PaymentSheet from '../../customers/PaymentSheet';
import { useEditing } from '../../../hooks/useEditing';
import RepairAmountSheet from '../sheets/RepairAmountSheet';

export default function TotalsCard({ repair }: { repair: Repair }): ReactElement {
  const [{ edit }, { money }, write, isOwner, [debt]] = [
    useEditing(),
    useFormat(),
    useWrite(),
    useIsOwner(),
    useRecords('debt', { sourceId: repair.id }),
  ];
  const { partsPriceCents, partsCostCents, totalCents } = repairTotals(repair);
  const [open, owed, passed] = [isOpen(repair), stillOwed(repair, debt), passedPrice(repair)];
  const customer = useRecord('customer', repair.customerId);
  const amountButton = (label: string, kind: 'labor' | 'deposit' | 'quote'): ReactElement => (
    <Button
      small
      look="outlined"
      label={label}
      onPress={() => edit(<RepairAmountSheet repair={repair} kind={kind} />)}
    />
  );
  return (
    <Card title={t('totals')}>
      {open && passed && <Banner tone="warn" text={t(`passed.${passed.kind}`, { amount: money(passed.cents) })} />}
      {repair.estimateCents > 0 && (
        <Line label={t('field.estimateCents')} value={money(repair.estimateCents)} tone="muted" />
      )}
      {repair.agreedCents !== null && <Line label={t('agreedPrice')} value={money(repair.agreedCents)} tone="muted" />}
      <Line label={t('parts')} value={money(partsPriceCents)} />
      <Line label={t('field.laborCents')} value={money(repair.laborCents)} />
      <Line strong label={t('total')} value={money(totalCents)} />
      <Line
        label={t(repair.status === 'cancelled' ? 'depositRefunded' : 'deposit')}
        value={money(repair.depositCents)}
      />
      <Line
        strong
        tone="primary"
        label={t(owed < 0 ? 'depositLeft' : open ? 'balance' : 'stillOwed')}
        value={money(Math.abs(owed))}
      />
      {open && (
        <View className="flex-row flex-wrap gap-2">
          {amountButton(t('setLabor'), 'labor')}
          {amountButton(t('addDeposit'), 'deposit')}
          {amountButton(t('giveQuote'), 'quote')}
        </View>
      )}
      {customer && debt && owed > 0 && (
        <Button
          small
          look="outlined"
          label={t('action.recordPayment')}
          onPress={() => edit(<PaymentSheet customer={customer} due={debt} />)}
        />
      )}
      {open && repair.openQuoteCents !== null && (
        <View className="gap-2 rounded-tile bg-tint p-3">
          <Text size="secondary">{t('quoteWaiting', { amount: money(repair.openQuoteCents) })}</Text>
          <View className="flex-row gap-2">
            {QUOTE_ANSWERS.map((answer) => (
              <Button
                key={answer}
                small
                look="outlined"
                label={t(`answer.${answer}`)}
                onPress={() =>
                  void write({
                    action: 'addRepairEvent',
                    input: { repairId: repair.id, id: newId(), kind: 'quote', answer },
                  })
                }
              />
            ))}
          </View>
        </View>
      )}
      <View className="mt-1 gap-1 rounded-tile bg-field p-3">
        <Text size="caption" weight="medium" tone="muted">
          {t('shopOnly')}
        </Text>
        <Line label={t('partsCostCents')} value={money(partsCostCents)} />
        {isOwner && (
          <Line
            label={t('marginCents')}
            value={money(repairMargin(repair))}
            tone={repairMargin(repair) < 0 ? 'danger' : 'success'}
          />
        )}
      </View>
    </Card>
  );
}
