import { useIsFocused } from '@react-navigation/native';
import { addDays, addMonths, monthOf, type Report } from '@repair-shop/core';
import { useCallback, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { useSync } from '../../../context/ShopContext';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Choices from '../../components/Choices';
import DayInput from '../../components/DayInput';
import deferred from '../../components/deferred';
import LoadState from '../../components/LoadState';
import PeriodStepper from '../../components/PeriodStepper';
import { useShop, useShopState, useToday } from '../../data/records';
import { useRemote, type Remote } from '../../data/remote';
import { t } from '../../i18n';
import { formatMonth } from '../../i18n/format';
import MoneyCards from './MoneyCards';
import RepairCards from './RepairCards';

const DailyChart = deferred(() => import('./DailyChart'));
const SPANS = ['day', 'month'] as const;
type Span = (typeof SPANS)[number];

/** Follows the shop's changes while the tab is in view. Null asks for nothing. */
function useReport(span: Span, period: string | null): Remote<Report> {
  const sync = useSync();
  const focused = useIsFocused();
  const lastChange = useShopState((state) => focused && state.cursor);
  const load = useCallback(
    () => sync.call<Report>({ url: '/reports', params: { [span]: period }, expect: 'days' }),
    [sync, span, period],
  );
  return useRemote(period ? load : null, lastChange);
}

export default function Reports(): ReactElement {
  const today = useToday();
  const { currency } = useShop();
  const hasUnsent = useShopState(({ unsent, refused }) => unsent.length + refused.length > 0);
  const [span, setSpan] = useState<Span>('month');
  const [day, setDay] = useState(today);
  const month = monthOf(day);
  const ofMonth = useReport('month', month);
  const ofDay = useReport('day', span === 'day' ? day : null);
  const { data: report, ...remote } = span === 'month' ? ofMonth : ofDay;
  const move = (by: number): void => setDay(span === 'month' ? addMonths(day, by) : addDays(day, by));
  return (
    <ScrollView contentContainerClassName="gap-3 p-4 pt-2">
      <Choices options={SPANS} value={span} labelOf={(name) => t(`span.${name}`)} onChange={setSpan} />
      <PeriodStepper onStep={move}>
        {span === 'month' ? (
          formatMonth(month)
        ) : (
          <DayInput label={t('field.date')} value={day} onChange={(picked) => setDay(picked || today)} />
        )}
      </PeriodStepper>
      <LoadState {...remote} />
      {report && hasUnsent && <Banner tone="warn" text={t('report.lacksUnsent')} />}
      {report && <MoneyCards report={report} />}
      {ofMonth.data && (
        <Card title={t('profitByDay')}>
          <DailyChart days={ofMonth.data.days} currency={currency} />
        </Card>
      )}
      {report?.repairs && <RepairCards repairs={report.repairs} />}
    </ScrollView>
  );
}
