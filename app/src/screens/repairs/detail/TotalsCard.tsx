import {
  balanceOf,
  discountOf,
  isOpen,
  passedPrice,
  repairMargin,
  repairTotals,
  stillOwed,
  type Repair,
} from '@repair-shop/core';
import type { ReactElement } from 'react';
import Banner from '../../../components/Banner';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import Line from '../../../components/Line';
import Text from '../../../components/Text';
import { useIsOwner, useRecord, useRecords } from '../../../data/records';
import { useEditing } from '../../../hooks/useEditing';
import { useFormat } from '../../../hooks/useFormat';
import { joined } from '../../../i18n/format';
import { t } from '../../../i18n/index';
import PaymentSheet from '../../customers/PaymentSheet';
import ButtonGrid from '../ButtonGrid';
import AdjustmentSheet from '../money/AdjustmentSheet';
import BalanceLine from '../money/BalanceLine';
import PriceSheet from '../money/PriceSheet';
import QuoteSheet from '../money/QuoteSheet';
import RepairAmountSheet from '../money/RepairAmountSheet';
import { useDebt } from '../order-records';
import MoneyLines from './MoneyLines';

function Charges({ repair }: { repair: Repair }): ReactElement {
  const { money } = useFormat();
  const adjustments = useRecords('repairAdjustment', { repairId: repair.id });
  return (
    <Box className="gap-2 border-b border-line pb-2">
      <Line label={t('parts')} value={money(repair.partsPriceCents)} />
      <Line label={t(repair.unrepaired ? 'field.feeCents' : 'field.laborCents')} value={money(repair.laborCents)} />
      {discountOf(repair) > 0 && <Line label={t('field.discountCents')} value={money(-discountOf(repair))} />}
      {adjustments.map(({ id, reason, amountCents }) => (
        <Line key={id} label={joined(t('adjustment'), reason)} value={money(amountCents)} />
      ))}
      <Line strong label={t('total')} value={money(repairTotals(repair).totalCents)} />
    </Box>
  );
}

export default function TotalsCard({ repair }: { repair: Repair }): ReactElement {
  const { edit } = useEditing();
  const { money } = useFormat();
  const isOwner = useIsOwner();
  const debt = useDebt(repair.id);
  const customer = useRecord('customer', repair.customerId);
  const isCharged = isOpen(repair) && !repair.underWarranty;
  const passed = isCharged && passedPrice(repair);
  const margin = repairMargin(repair);
  const button = (label: string, sheet: ReactElement, look: 'outlined' | 'quiet' = 'outlined'): ReactElement => (
    <Button small look={look} label={label} onPress={() => edit(sheet)} />
  );
  const correction = isCharged
    ? button(t('action.settlePrice'), <PriceSheet repair={repair} />, 'quiet')
    : isOwner &&
      repair.status === 'delivered' &&
      button(t('action.adjustRepair'), <AdjustmentSheet repair={repair} />, 'quiet');
  return (
    <Card title={t('totals')} action={correction}>
      {passed && <Banner tone="warn" text={t(`passed.${passed.kind}`, { amount: money(passed.cents) })} />}
      {repair.estimateCents > 0 && (
        <Line label={t('field.estimateCents')} value={money(repair.estimateCents)} tone="muted" />
      )}
      {repair.agreedCents !== null && <Line label={t('agreedPrice')} value={money(repair.agreedCents)} tone="muted" />}
      {repair.status !== 'cancelled' && <Charges repair={repair} />}
      <MoneyLines repair={repair} />
      <BalanceLine {...balanceOf(repair, debt)} />
      {isCharged && (
        <ButtonGrid>
          {button(
            t(repair.unrepaired ? 'field.feeCents' : 'setLabor'),
            <RepairAmountSheet repair={repair} kind="laborCents" />,
          )}
          {button(t('addDeposit'), <RepairAmountSheet repair={repair} kind="deposit" />)}
          {!repair.unrepaired && button(t('giveQuote'), <QuoteSheet repair={repair} />)}
          {!repair.unrepaired && button(t('giveDiscount'), <RepairAmountSheet repair={repair} kind="discountCents" />)}
        </ButtonGrid>
      )}
      {customer &&
        debt &&
        stillOwed(repair, debt) > 0 &&
        button(t('action.recordPayment'), <PaymentSheet customer={customer} due={debt} />)}
      <Box className="mt-1 gap-1 rounded-tile bg-field p-3">
        <Text size="caption" weight="medium" tone="muted">
          {t('shopOnly')}
        </Text>
        <Line label={t('partsCostCents')} value={money(repair.partsCostCents)} />
        {isOwner && <Line label={t('marginCents')} value={money(margin)} tone={margin < 0 ? 'danger' : 'success'} />}
      </Box>
    </Card>
  );
}
