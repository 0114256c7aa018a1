import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { isLow, type Category, type Item } from '@repair-shop/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyList from '../../components/EmptyList';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useCount, useList } from '../../data/lists';
import { useRecords } from '../../data/records';
import { useEditing } from '../../hooks/useEditing';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { TabRoutes } from '../../navigation/types';
import { byName } from './item-order';
import ItemSheet from './ItemSheet';

/** Each category followed by its items. An archived item may have outlived its category, and then goes first. */
function underCategories(items: Item[], categories: Category[]): (Category | Item)[] {
  const loose: Item[] = [];
  const groups = new Map(categories.map((category): [string, (Category | Item)[]] => [category.id, [category]]));
  for (const item of items) (groups.get(item.categoryId) ?? loose).push(item);
  return [loose, ...[...groups.values()].filter((group) => group.length > 1)].flat();
}

export default function Inventory({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Inventory'>): ReactElement {
  const [q, setQ] = useState('');
  const [archivedChosen, setArchivedChosen] = useState(false);
  const lowOnly = Boolean(params?.low);
  const archived = archivedChosen && !lowOnly;
  const categories = useRecords('category');
  const { edit } = useEditing();
  const { money } = useFormat();
  const list = useList('item', { q, filters: { lowStock: lowOnly || undefined, archived }, order: byName });
  const lowCount = useCount('item', { lowStock: true });
  const searching = q.trim() !== '';
  // Grouping a search would bury its exact match.
  const rows = useMemo(
    () => (searching ? list.rows : underCategories(list.rows, categories)),
    [searching, list.rows, categories],
  );
  const show = (filter?: 'low' | 'archived'): void => {
    setArchivedChosen(filter === 'archived');
    navigation.setParams({ low: filter === 'low' ? 1 : undefined });
  };
  const renderRow = useCallback(
    (row: Category | Item) =>
      'qty' in row ? (
        <Row
          title={row.name}
          detail={joined(money(row.priceCents), row.sku)}
          value={t('inStock', { qty: row.qty })}
          {...(isLow(row) && { tone: 'danger', valueNote: t('lowStock') })}
          onPress={() => go('ItemDetail', { id: row.id })}
        />
      ) : (
        <Text size="secondary" weight="bold" tone="muted" className="bg-field px-4 py-2">
          {row.name}
        </Text>
      ),
    [money],
  );
  return (
    <Box className="flex-1">
      <ListBar addLabel={t('addItem')} onAdd={() => edit(<ItemSheet />)}>
        <SearchBox label={t('searchItems')} value={q} onChange={setQ} />
      </ListBar>
      <Box className="flex-row flex-wrap items-center justify-between pe-1 ps-4">
        <Box className="flex-row gap-2">
          <Chip
            role="checkbox"
            label={t('lowStock')}
            count={lowCount ?? undefined}
            chosen={lowOnly}
            onPress={() => show(lowOnly ? undefined : 'low')}
          />
          <Chip
            role="checkbox"
            label={t('filter.archived')}
            chosen={archived}
            onPress={() => show(archived ? undefined : 'archived')}
          />
        </Box>
        <Button small look="quiet" label={t('categories')} onPress={() => go('Categories')} />
      </Box>
      <RecordList<Category | Item>
        {...list}
        rows={rows}
        renderRow={renderRow}
        empty={<EmptyList icon="cube-outline" narrowed={searching || lowOnly || archived} noneYet={t('noItems')} />}
      />
    </Box>
  );
}
