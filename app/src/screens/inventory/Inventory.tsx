import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { compareText, isLow, type Category, type Item } from '@repair-shop/core';
import { useCallback, useMemo, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Button from '../../components/Button';
import Chip from '../../components/Chip';
import EmptyState from '../../components/EmptyState';
import ListBar from '../../components/ListBar';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Text from '../../components/Text';
import { useDashboard } from '../../data/figures';
import { useList } from '../../data/lists';
import { useRecords } from '../../data/records';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { go } from '../../navigation/go';
import type { TabRoutes } from '../../navigation/types';
import { useEditing } from '../../hooks/useEditing';
import ItemSheet from './ItemSheet';

export default function Inventory({
  route: { params },
  navigation,
}: BottomTabScreenProps<TabRoutes, 'Inventory'>): ReactElement {
  const [q, setQ] = useState('');
  const lowOnly = Boolean(params?.low);
  const [categories, { edit }, { money }, { lowStockCount }] = [
    useRecords('category'),
    useEditing(),
    useFormat(),
    useDashboard(),
  ];
  const list = useList('item', { q, match: { archived: false }, keep: lowOnly ? isLow : undefined, cachedOnly: true });
  const rows = useMemo(
    () =>
      categories.flatMap((category): (Category | Item)[] => {
        const items = list.rows
          .filter(({ categoryId }) => categoryId === category.id)
          .sort((a, b) => compareText(a.name, b.name));
        return items.length > 0 ? [category, ...items] : [];
      }),
    [categories, list.rows],
  );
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
    <View className="flex-1">
      <ListBar addLabel={t('addItem')} onAdd={() => edit(<ItemSheet />)}>
        <SearchBox label={t('searchItems')} value={q} onChange={setQ} />
      </ListBar>
      <View className="flex-row items-center justify-between pe-1 ps-4">
        <Chip
          role="checkbox"
          label={t('lowStock')}
          count={lowStockCount}
          chosen={lowOnly}
          onPress={() => navigation.setParams({ low: lowOnly ? undefined : 1 })}
        />
        <Button small look="quiet" label={t('categories')} onPress={() => go('Categories')} />
      </View>
      <RecordList
        {...list}
        rows={rows}
        renderRow={renderRow}
        empty={
          <EmptyState
            icon="cube-outline"
            title={t(q || lowOnly ? 'nothingFound' : 'noItems')}
            detail={t('addWithPlus')}
          />
        }
      />
    </View>
  );
}
