import { findIn, FITS_MODEL, skuKeyOf, type Item } from '@repair-shop/core';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { useSync } from '../../../context/ShopContext';
import Box from '../../components/Box';
import EmptyState from '../../components/EmptyState';
import LoadState from '../../components/LoadState';
import Pill from '../../components/Pill';
import Row from '../../components/Row';
import SearchBox from '../../components/SearchBox';
import Sheet from '../../components/Sheet';
import ShortList from '../../components/ShortList';
import { useList } from '../../data/lists';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import ScanButton from '../scan/ScanButton';
import { byName } from './item-order';

/** About a phone's screenful. */
const AT_FIRST = 8;

type Fit = (item: Item) => number;

interface Props {
  title: string;
  onPick: (item: Item) => void;
  /** In place of `onPick`, for an item chosen by its SKU. */
  onScanned?: (item: Item) => void;
  /** Puts the parts that fit a device first. Keep its identity stable. */
  fit?: Fit;
  /** A pill on each item that is out of stock, saying what picking it will do. */
  outOfStockLabel?: string;
  /** Offers to make an item that the shop does not have yet, named as typed. */
  onNew?: (name: string) => void;
  onDismiss?: () => void;
  header?: ReactNode;
  footer?: ReactNode | ((typed: string) => ReactNode);
}

export default function ItemPicker({
  onPick,
  onScanned,
  fit,
  outOfStockLabel,
  onNew,
  header,
  footer,
  ...sheet
}: Props): ReactElement {
  const { store } = useSync().replica;
  const [q, setQ] = useState('');
  const { money } = useFormat();
  const score = useMemo(() => fit && ((item: Item) => (item.kind === 'part' ? fit(item) : -1)), [fit]);
  const list = useList('item', { q, order: byName, score });
  const typed = q.trim();
  // A scanner is done before the list has caught up, so the cache is asked directly.
  const chooseBySku = (code: string): void => {
    const skuKey = skuKeyOf(code);
    if (!skuKey) return;
    const cached = findIn(store.getState().tables.item, { skuKey, archived: false });
    const [item, twin] = cached.length > 0 ? cached : list.rows.filter((row) => row.skuKey === skuKey);
    if (!item || twin) return setQ(code);
    setQ('');
    (onScanned ?? onPick)(item);
  };
  const renderRow = (item: Item): ReactElement => (
    <Row
      flush
      title={item.name}
      value={money(item.priceCents)}
      valueNote={t('inStock', { qty: item.qty })}
      onPress={() => onPick(item)}
    >
      {score && score(item) >= FITS_MODEL && <Pill label={t('fitsDevice')} tone="success" />}
      {outOfStockLabel && item.qty === 0 && <Pill label={outOfStockLabel} tone="warn" />}
    </Row>
  );
  return (
    <Sheet {...sheet} footer={typeof footer === 'function' ? footer(typed) : footer}>
      {header}
      <SearchBox
        label={t('searchItems')}
        value={q}
        onChange={setQ}
        onSubmit={chooseBySku}
        trailing={<ScanButton onScan={chooseBySku} />}
      />
      <Box className="min-h-64">
        {onNew && <Row flush icon="add" title={t('newItem')} detail={typed} onPress={() => onNew(typed)} />}
        <ShortList {...list} atFirst={AT_FIRST} renderRow={renderRow} />
        <LoadState {...list} partial />
        {list.whole && list.rows.length === 0 && (
          <EmptyState icon="cube-outline" title={t(typed ? 'nothingFound' : 'noItems')} />
        )}
      </Box>
    </Sheet>
  );
}
