import {
  formatAmount,
  OPEN_STAGES,
  planStatusAt,
  TRIAL_DAYS,
  trialDaysLeft,
  type MoneyTotals,
} from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import { Pressable, ScrollView, View } from 'react-native';
import { useSync } from '../../../context/ShopContext';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import LoadState from '../../components/LoadState';
import Meter from '../../components/Meter';
import Row from '../../components/Row';
import { openSheet } from '../../components/sheets';
import Text from '../../components/Text';
import Tile from '../../components/Tile';
import { useDashboard } from '../../data/figures';
import { useIsOwner, useNow, useShop, useShopState } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { formatPrice, latin } from '../../i18n/format';
import { go, goToTab } from '../../navigation/go';
import CustomerSheet from '../customers/CustomerSheet';
import DebtSheet from '../customers/DebtSheet';
import ItemSheet from '../inventory/ItemSheet';
import UpgradeSheet from '../settings/UpgradeSheet';
import { useEditing } from '../../hooks/useEditing';

const PERIOD_NAMES = ['today', 'month'] as const;
const URGENT_DAYS = 3;

function TrialStrip(): ReactElement | null {
  const [shop, now] = [useShop(), useNow()];
  const plan = planStatusAt(shop, now);
  if (plan === 'active') return null;
  const days = plan === 'trial' ? trialDaysLeft(shop, now) : 0;
  return (
    <Pressable
      role="button"
      onPress={() => openSheet(<UpgradeSheet />)}
      className="min-h-11 justify-center gap-2 active:opacity-60"
    >
      <View className="flex-row justify-between gap-2">
        <Text size="secondary">{t(`plan.${plan}`)}</Text>
        <Text size="secondary" weight="medium" tone={days > URGENT_DAYS ? 'primary' : 'danger'}>
          {days ? t('daysLeft', { count: days }) : t('upgrade')}
        </Text>
      </View>
      <Meter label={t('plan.trial')} filled={days / TRIAL_DAYS} urgent={days <= URGENT_DAYS} />
    </Pressable>
  );
}

function MoneyCard(totals: { today: MoneyTotals; month: MoneyTotals }): ReactElement {
  const { currency } = useShop();
  const [period, setPeriod] = useState<(typeof PERIOD_NAMES)[number]>('today');
  const figures = totals[period];
  const revenue = formatAmount(figures.revenueCents, currency);
  return (
    <Card title={t('revenueCents')}>
      <View className="items-center">
        <Choices
          options={PERIOD_NAMES}
          value={period}
          labelOf={(name) => t(`period.${name}Now`)}
          onChange={setPeriod}
        />
      </View>
      <Text size={revenue.length > 9 ? 'heading' : 'figure'} weight="bold" centered>
        {formatPrice(figures.revenueCents, currency)}
      </Text>
      <View className="flex-row flex-wrap justify-around gap-2">
        {(['costCents', 'expensesCents', 'profitCents'] as const).map((name) => (
          <View key={name} role="group" aria-label={t(name)}>
            <Text weight="bold" centered tone={figures[name] < 0 ? 'danger' : 'ink'}>
              {latin(formatAmount(figures[name], currency))}
            </Text>
            <Text size="caption" tone="muted" centered>
              {t(name)}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}

export default function Dashboard(): ReactElement {
  const { today, month, repairsByStatus, lowStockCount, installmentsDueToday } = useDashboard();
  const asOf = useShopState(({ connection, figuresAt }) => (connection === 'offline' ? figuresAt : null));
  const downloaded = useShopState(({ cursor }) => cursor !== null);
  const [sync, isOwner, { edit, start }, { moment }] = [useSync(), useIsOwner(), useEditing(), useFormat()];
  return (
    <ScrollView contentContainerClassName="gap-3 p-4 pt-2">
      <TrialStrip />
      {asOf && (
        <Text size="secondary" tone="muted">
          {t('asOf', { time: moment(asOf) })}
        </Text>
      )}
      {!downloaded && <LoadState status="loading" retry={() => sync.wake()} />}
      {downloaded && today && month && <MoneyCard today={today} month={month} />}
      <View className="flex-row flex-wrap">
        <Tile icon="construct-outline" label={t('newRepair')} onPress={() => start('NewRepair')} />
        <Tile icon="cart-outline" label={t('newSale')} onPress={() => start('NewSale')} />
        <Tile
          icon="trending-down-outline"
          label={t('lowStock')}
          count={lowStockCount}
          onPress={() => goToTab('Inventory', { low: Date.now() })}
        />
        <Tile icon="calendar-outline" label={t('dueToday')} count={installmentsDueToday} onPress={() => go('Alerts')} />
        <Tile icon="cube-outline" label={t('addItem')} onPress={() => edit(<ItemSheet />)} />
        <Tile icon="person-add-outline" label={t('newCustomer')} onPress={() => edit(<CustomerSheet />)} />
        <Tile icon="document-text-outline" label={t('addDebt')} onPress={() => edit(<DebtSheet />)} />
        {isOwner && <Tile icon="wallet-outline" label={t('expensesCents')} onPress={() => go('Expenses')} />}
      </View>
      <Card title={t('openRepairs')}>
        <View>
          {OPEN_STAGES.map((stage) => (
            <Row
              key={stage}
              flush
              title={t(`status.${stage}`)}
              value={String(repairsByStatus[stage])}
              onPress={() => goToTab('Repairs', { filter: stage })}
            />
          ))}
        </View>
      </Card>
    </ScrollView>
  );
}
