import { useIsFocused } from '@react-navigation/native';
import { addDays, addMonths, monthOf, type Report } from '@repair-shop/core';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSync } from '../../../context/ShopContext';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import DayInput from '../../components/DayInput';
import deferred from '../../components/deferred';
import IconButton from '../../components/IconButton';
import Line from '../../components/Line';
import LoadState from '../../components/LoadState';
import Text from '../../components/Text';
import { useShop, useShopState, useToday } from '../../data/records';
import { useRemote } from '../../data/remote';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';

const DailyChart = deferred(() => import('./DailyChart'));
const SPANS = ['day', 'month'] as const;
const REPAIR_LINES = [
  'laborCents',
  'partsPriceCents',
  'partsCostCents',
  'damagedCostCents',
  'marginCents',
  'openPartsCostCents',
] as const;

export default function Reports(): ReactElement {
  const [sync, today, { currency }, { money }, focused] = [
    useSync(),
    useToday(),
    useShop(),
    useFormat(),
    useIsFocused(),
  ];
  const [span, setSpan] = useState<(typeof SPANS)[number]>('month');
  const [day, setDay] = useState(today);
  const month = monthOf(day);
  const load = useCallback(
    () => sync.call<Report>({ url: '/reports', params: { month }, expect: 'days' }),
    [sync, month],
  );
  const { data, ...remote } = useRemote(
    load,
    useShopState((state) => focused && state.cursor),
  );
  const figures = span === 'month' ? data : data?.days.find((entry) => entry.day === day);
  const move = (by: number): void => setDay(span === 'month' ? addMonths(day, by) : addDays(day, by));
  const repairs = span === 'month' ? data?.repairs : undefined;
  return (
    <ScrollView contentContainerClassName="gap-3 p-4 pt-2">
      <Choices options={SPANS} value={span} labelOf={(name) => t(`span.${name}`)} onChange={setSpan} />
      <View className="flex-row items-center gap-2">
        <IconButton look="tinted" icon="chevron-back" label={t('earlier')} onPress={() => move(-1)} />
        <View className="flex-1">
          {span === 'month' ? (
            <Text size="title" weight="medium" centered>
              {formatMonth(month)}
            </Text>
          ) : (
            <DayInput label={t('field.date')} value={day} onChange={(picked) => setDay(picked || today)} />
          )}
        </View>
        <IconButton look="tinted" icon="chevron-forward" label={t('later')} onPress={() => move(1)} />
      </View>
      <LoadState {...remote} />
      {figures && (
        <Card title={t('totals')}>
          {(['revenueCents', 'costCents', 'expensesCents'] as const).map((name) => (
            <Line key={name} label={t(name)} value={money(figures[name])} />
          ))}
          <Line
            strong
            label={t('profitCents')}
            value={money(figures.profitCents)}
            tone={figures.profitCents < 0 ? 'danger' : 'success'}
          />
          <Line label={t('interestApart')} value={money(figures.interestCents)} />
        </Card>
      )}
      {data && (
        <Card title={t('profitByDay')}>
          <DailyChart days={data.days} currency={currency} />
        </Card>
      )}
      {repairs && (
        <Card title={t('tab.Repairs')}>
          {REPAIR_LINES.map((name) => (
            <Line key={name} strong={name === 'marginCents'} label={t(name)} value={money(repairs[name])} />
          ))}
        </Card>
      )}
    </ScrollView>
  );
}
