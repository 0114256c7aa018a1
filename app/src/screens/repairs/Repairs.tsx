import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { REPAIR_STATUSES } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import SearchBox from '../../components/SearchBox';
import { openSheet } from '../../components/sheets';
import { useDashboard } from '../../data/figures';
import { useList } from '../../data/lists';
import { useMe, useNow } from '../../data/records';
import type { Listed } from '../../data/server-pages';
import { useEditing } from '../../hooks/useEditing';
import { t } from '../../i18n/index';
import type { TabRoutes } from '../../navigation/types';
import ScanOrderButton from '../scan/ScanOrderButton';
import { useOpenOrder } from '../scan/useOpenOrder';
import FilterChips, { FILTERS } from './list/FilterChips';
import ListCaption from './list/ListCaption';
import ListViewSheet from './list/ListViewSheet';
import { listsOnlyOpen, PLAIN_VIEW, repairFilters, type ListView } from './list/view';
import RepairRow from './RepairRow';

export default function Repairs({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Repairs'>): ReactElement {
  const [q, setQ] = useState('');
  const [chosenView, setView] = useState(PLAIN_VIEW);
  const now = useNow();
  const me = useMe();
  const { edit, start } = useEditing();
  const { repairsByStatus } = useDashboard();
  const openOrder = useOpenOrder();
  const chosen = FILTERS.find((name) => name === params?.filter) ?? 'open';
  // A search covers all history unless a filter was chosen for it.
  const filter = q.trim() && chosen === 'open' ? 'all' : chosen;
  const view: ListView = {
    sort: listsOnlyOpen(filter) ? chosenView.sort : 'newest',
    technicianId: filter === 'mine' ? '' : chosenView.technicianId,
  };
  const list = useList('repair', { q, filters: repairFilters(filter, view, me), sort: view.sort });
  const showsPromise = view.sort === 'promised' || filter === 'late';
  const renderRow = (repair: Listed<'repair'>): ReactElement => (
    <RepairRow repair={repair} now={now} edit={edit} showsPromise={showsPromise} />
  );
  const empty =
    !q && REPAIR_STATUSES.every((status) => repairsByStatus[status] === 0) ? (
      <EmptyState icon="construct-outline" title={t('noRepairs')} detail={t('noRepairsDetail')}>
        <Button label={t('newRepair')} onPress={() => start('NewRepair')} />
      </EmptyState>
    ) : (
      <EmptyState icon="search" title={t('nothingFound')} detail={t('nothingFoundDetail')} />
    );
  return (
    <Box className="flex-1">
      <ListBar addLabel={t('newRepair')} onAdd={() => start('NewRepair')}>
        <SearchBox
          label={t('searchRepairs')}
          value={q}
          onChange={setQ}
          onSubmit={(typed) => void openOrder(typed).then((opened) => opened && setQ(''))}
          focusSignal={params?.search}
          trailing={<ScanOrderButton />}
        />
        <IconButton
          icon="options-outline"
          label={t('sortAndFilter')}
          onPress={() => openSheet(<ListViewSheet initial={chosenView} onChange={setView} />)}
        />
      </ListBar>
      <FilterChips chosen={filter} view={chosenView} onChoose={(name) => navigation.setParams({ filter: name })} />
      <RecordList
        {...list}
        renderRow={renderRow}
        empty={empty}
        header={<ListCaption view={view} onClear={() => setView(PLAIN_VIEW)} />}
      />
    </Box>
  );
}
