import type { Item } from '@repair-shop/core';
import { useState, type ReactElement } from 'react';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import { closeSheet } from '../../components/sheets';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import ItemPicker from '../inventory/ItemPicker';
import { withOneMore, type CartLine } from './cart';

interface Props {
  initial: CartLine[];
  onChange: (lines: CartLine[]) => void;
}

/** A tap adds an item and closes the sheet. A scan leaves it open for the next. */
export default function CartPicker({ initial, onChange }: Props): ReactElement {
  const [{ lines, lastId }, setCart] = useState({ lines: initial, lastId: '' });
  const add = (item: Item): void => {
    const more = withOneMore(lines, item);
    setCart({ lines: more, lastId: item.id });
    onChange(more);
  };
  const last = lines.find(({ itemId }) => itemId === lastId);
  return (
    <ItemPicker
      title={t('addToCart')}
      onScanned={add}
      onPick={(item) => {
        closeSheet();
        add(item);
      }}
      footer={
        last && (
          <>
            <Banner tone="success" text={joined(last.name, t('inCart', { qty: last.qty }))} />
            <Button label={t('done')} onPress={closeSheet} />
          </>
        )
      }
    />
  );
}
