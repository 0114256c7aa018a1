import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import {
  compareText,
  HOUR_MS,
  isLate,
  isOpen,
  isOpenStage,
  OPEN_STAGES,
  REPAIR_STATUSES,
  sum,
  type Repair,
  type RepairStatus,
} from '@repair-shop/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import ChipRow from '../../components/ChipRow';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useDashboard } from '../../data/figures';
import { useList, type Listed } from '../../data/lists';
import { useMe, useNow, useTable, useToday } from '../../data/records';
import { t } from '../../i18n';
import { formatSpan, joined } from '../../i18n/format';
import type { RepairFilter, TabRoutes } from '../../navigation/types';
import { useEditing } from '../../hooks/useEditing';
import RepairRow from './RepairRow';

const FILTERS: RepairFilter[] = ['open', 'late', 'mine', ...REPAIR_STATUSES, 'all'];
const isStatus = (filter: string): filter is RepairStatus => REPAIR_STATUSES.some((status) => status === filter);
const longestWaitingFirst = (a: Repair, b: Repair): number => compareText(a.stageSince, b.stageSince);

function PaceLine(): ReactElement | null {
  const { medianTurnaroundMs, slowestStage } = useDashboard().repairPace;
  if (!slowestStage) return null;
  // Turnarounds are counted in whole hours.
  const median =
    medianTurnaroundMs !== null &&
    t('medianTurnaround', { time: medianTurnaroundMs < HOUR_MS ? t('underAnHour') : formatSpan(medianTurnaroundMs) });
  return (
    <Text size="caption" tone="muted" className="border-b border-line px-4 pb-2">
      {joined(median, t('slowestStage', { stage: t(`status.${slowestStage.stage}`) }))}
    </Text>
  );
}

export default function Repairs({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Repairs'>): ReactElement {
  const [q, setQ] = useState('');
  const [byWait, setByWait] = useState(false);
  const [now, today, me, { edit, start }, { repairsByStatus }, cached] = [
    useNow(),
    useToday(),
    useMe(),
    useEditing(),
    useDashboard(),
    useTable('repair'),
  ];
  const chosen = FILTERS.find((name) => name === params?.filter) ?? 'open';
  // A search covers all history unless a filter was chosen for it.
  const filter = q.trim() && chosen === 'open' ? 'all' : chosen;
  const tests = useMemo(
    () => ({
      open: isOpen,
      late: (repair: Repair) => isLate(repair, today),
      mine: (repair: Repair) => isOpen(repair) && repair.technicianId === me.id,
    }),
    [today, me.id],
  );
  const onlyOpen = filter !== 'all' && (!isStatus(filter) || isOpenStage(filter));
  const list = useList('repair', {
    q,
    match: isStatus(filter) ? { status: filter } : {},
    keep: filter === 'all' || isStatus(filter) ? undefined : tests[filter],
    cachedOnly: onlyOpen,
    order: byWait && onlyOpen ? longestWaitingFirst : undefined,
  });
  const total = sum(REPAIR_STATUSES, (status) => repairsByStatus[status]);
  const countOf = (name: RepairFilter): number => {
    if (isStatus(name)) return repairsByStatus[name];
    if (name === 'open') return sum(OPEN_STAGES, (stage) => repairsByStatus[stage]);
    return name === 'all' ? total : [...cached.values()].filter(tests[name]).length;
  };
  const renderRow = useCallback(
    (repair: Listed<'repair'>) => <RepairRow repair={repair} now={now} edit={edit} />,
    [now, edit],
  );
  const empty =
    total === 0 && !q ? (
      <EmptyState icon="construct-outline" title={t('noRepairs')} detail={t('noRepairsDetail')}>
        <Button label={t('newRepair')} onPress={() => start('NewRepair')} />
      </EmptyState>
    ) : (
      <EmptyState icon="search" title={t('nothingFound')} detail={t('nothingFoundDetail')} />
    );
  return (
    <View className="flex-1">
      <ListBar addLabel={t('newRepair')} onAdd={() => start('NewRepair')}>
        <SearchBox label={t('searchRepairs')} value={q} onChange={setQ} focusSignal={params?.search} />
        <IconButton
          icon={byWait ? 'hourglass' : 'hourglass-outline'}
          look={byWait ? 'tinted' : 'plain'}
          disabled={!onlyOpen}
          label={t(byWait ? 'newestFirst' : 'longestFirst')}
          onPress={() => setByWait(!byWait)}
        />
      </ListBar>
      <ChipRow scrolls inset>
        {FILTERS.map((name) => (
          <Chip
            key={name}
            label={isStatus(name) ? t(`status.${name}`) : t(`filter.${name}`)}
            count={countOf(name)}
            chosen={name === filter}
            onPress={() => navigation.setParams({ filter: name })}
          />
        ))}
      </ChipRow>
      <RecordList {...list} renderRow={renderRow} empty={empty} header={<PaceLine />} />
    </View>
  );
}
