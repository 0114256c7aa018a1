import { OPEN_STAGES } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSync } from '../../../context/ShopContext';
import Box from '../../components/Box';
import Card from '../../components/Card';
import LoadState from '../../components/LoadState';
import Row from '../../components/Row';
import Text from '../../components/Text';
import Tile from '../../components/Tile';
import { useDashboard } from '../../data/figures';
import { useIsOwner, useRecords, useShopState } from '../../data/records';
import { useEditing } from '../../hooks/useEditing';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { go, goToTab } from '../../navigation/go';
import { fromRest } from '../fromRest';
import MoneyCard from './MoneyCard';
import TrialStrip from './TrialStrip';

const CustomerSheet = fromRest('CustomerSheet');
const DebtSheet = fromRest('DebtSheet');
const ItemSheet = fromRest('ItemSheet');

function ToOrderTile(): ReactElement | null {
  const count = useRecords('wantedPart', { endedAt: null, arrivedAt: null }).length;
  if (count === 0) return null;
  return <Tile icon="clipboard-outline" label={t('toOrder')} count={count} onPress={() => go('ToOrder')} />;
}

export default function Dashboard(): ReactElement {
  const { today, month, repairsByStatus, lowStockCount, installmentsDueToday } = useDashboard();
  const offline = useShopState(({ connection }) => connection === 'offline');
  const asOf = useShopState(({ figuresAt }) => (offline ? figuresAt : null));
  const hasFigures = useShopState(({ figuresAt }) => figuresAt !== null);
  const sync = useSync();
  const isOwner = useIsOwner();
  const { edit, start } = useEditing();
  const { moment } = useFormat();
  const ifKnown = (count: number): number | undefined => (hasFigures ? count : undefined);
  return (
    <ScrollView contentContainerClassName="gap-3 p-4 pt-2">
      <TrialStrip />
      {asOf && (
        <Text size="secondary" tone="muted">
          {t('asOf', { time: moment(asOf) })}
        </Text>
      )}
      {!hasFigures && <LoadState status={offline ? 'unreachable' : 'loading'} retry={() => sync.wake()} />}
      {hasFigures && today && month && <MoneyCard today={today} month={month} />}
      <Box className="flex-row flex-wrap">
        <Tile icon="construct-outline" label={t('newRepair')} onPress={() => start('NewRepair')} />
        <Tile icon="cart-outline" label={t('newSale')} onPress={() => start('NewSale')} />
        <Tile
          icon="trending-down-outline"
          label={t('lowStock')}
          count={ifKnown(lowStockCount)}
          onPress={() => goToTab('Inventory', { low: Date.now() })}
        />
        <Tile
          icon="calendar-outline"
          label={t('dueToday')}
          count={ifKnown(installmentsDueToday)}
          onPress={() => go('Alerts')}
        />
        <Tile icon="cube-outline" label={t('addItem')} onPress={() => edit(<ItemSheet />)} />
        <Tile icon="person-add-outline" label={t('newCustomer')} onPress={() => edit(<CustomerSheet />)} />
        <Tile icon="document-text-outline" label={t('addDebt')} onPress={() => edit(<DebtSheet />)} />
        {isOwner && <Tile icon="wallet-outline" label={t('expensesCents')} onPress={() => go('Expenses')} />}
        <ToOrderTile />
      </Box>
      <Card title={t('openRepairs')}>
        <Box>
          {OPEN_STAGES.map((stage) => (
            <Row
              key={stage}
              flush
              title={t(`status.${stage}`)}
              value={ifKnown(repairsByStatus[stage])?.toString()}
              onPress={() => goToTab('Repairs', { filter: stage })}
            />
          ))}
        </Box>
      </Card>
    </ScrollView>
  );
}
