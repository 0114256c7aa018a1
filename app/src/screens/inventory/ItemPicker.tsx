import { compareText, FITS_MODEL, type Item } from '@repair-shop/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Later from '../../components/Later';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Sheet from '../../components/Sheet';
import { useList } from '../../data/lists';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';

const SHOWN = 30;
const IN_VIEW = 8;

interface Props {
  title: string;
  onPick: (item: Item) => void;
  /** Puts the items that fit a device first. */
  fit?: (item: Item) => number;
  /** A pill on each item that is out of stock, saying what picking it will do. */
  outOfStockLabel?: string;
  /** Offers to make an item that the shop does not have yet, named as typed. */
  onNew?: (name: string) => void;
  onDismiss?: () => void;
  footer?: ReactNode;
}

export default function ItemPicker({
  title,
  onPick,
  fit,
  outOfStockLabel,
  onNew,
  onDismiss,
  footer,
}: Props): ReactElement {
  const [q, setQ] = useState('');
  const { money } = useFormat();
  const { rows } = useList('item', { q, match: { archived: false }, cachedOnly: true });
  const ranked = useMemo(
    () =>
      rows
        .map((item) => ({ item, score: fit && item.kind === 'part' ? fit(item) : -1 }))
        .sort((a, b) => b.score - a.score || compareText(a.item.name, b.item.name))
        .slice(0, SHOWN),
    [rows, fit],
  );
  const rowOf = ({ item, score }: (typeof ranked)[number]): ReactElement => (
    <Row
      key={item.id}
      flush
      title={item.name}
      value={money(item.priceCents)}
      valueNote={t('inStock', { qty: item.qty })}
      onPress={() => onPick(item)}
    >
      {score >= FITS_MODEL && <Pill label={t('fitsDevice')} tone="success" />}
      {outOfStockLabel && item.qty === 0 && <Pill label={outOfStockLabel} tone="warn" />}
    </Row>
  );
  return (
    <Sheet title={title} footer={footer} onDismiss={onDismiss}>
      <SearchBox label={t('searchItems')} value={q} onChange={setQ} />
      <View className="min-h-64">
        {onNew && <Row flush icon="add" title={t('newItem')} detail={q.trim()} onPress={() => onNew(q.trim())} />}
        {ranked.slice(0, IN_VIEW).map(rowOf)}
        <Later>{ranked.slice(IN_VIEW).map(rowOf)}</Later>
        {ranked.length === 0 && <EmptyState icon="cube-outline" title={t(q ? 'nothingFound' : 'noItems')} />}
      </View>
    </Sheet>
  );
}
