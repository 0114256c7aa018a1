import { REPAIR_STATUSES, sum, WORKING_STAGES } from '@repair-shop/core';
import type { ReactElement } from 'react';
import Chip from '../../../components/Chip';
import ChipRow from '../../../components/ChipRow';
import { useDashboard } from '../../../data/figures';
import { useCount } from '../../../data/lists';
import { useMe, useShopState } from '../../../data/records';
import { t } from '../../../i18n/index';
import type { RepairFilter } from '../../../navigation/types';
import { isStatusFilter, listsOnlyOpen, repairFilters, type ListView } from './view';

export const FILTERS: RepairFilter[] = [
  'open',
  'ready',
  'late',
  'held',
  'mine',
  ...WORKING_STAGES,
  'delivered',
  'cancelled',
  'all',
];

interface Props {
  chosen: RepairFilter;
  view: ListView;
  onChoose: (filter: RepairFilter) => void;
}

function FilterChip({
  filter,
  tallied,
  chosen,
  view,
  onChoose,
}: Props & { filter: RepairFilter; tallied?: number }): ReactElement {
  const count = useCount('repair', repairFilters(filter, view, useMe())) ?? tallied;
  const label = t(isStatusFilter(filter) ? `status.${filter}` : `filter.${filter}`);
  return <Chip label={label} count={count} chosen={filter === chosen} onPress={() => onChoose(filter)} />;
}

/** A chip has no count while the device cannot know the right one. */
export default function FilterChips(props: Props): ReactElement {
  const { repairsByStatus } = useDashboard();
  const hasFigures = useShopState(({ figuresAt }) => figuresAt !== null);
  // A device holds only some of the closed orders, so their count is the server's.
  const tallied = (filter: RepairFilter): number | undefined =>
    hasFigures && !props.view.technicianId && !listsOnlyOpen(filter)
      ? sum(isStatusFilter(filter) ? [filter] : REPAIR_STATUSES, (status) => repairsByStatus[status])
      : undefined;
  return (
    <ChipRow scrolls inset>
      {FILTERS.map((filter) => (
        <FilterChip key={filter} filter={filter} tallied={tallied(filter)} {...props} />
      ))}
    </ChipRow>
  );
}
