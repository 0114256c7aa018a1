import { oldestFirst, wantsByItem, type WantedItem } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { Share } from 'react-native';
import Button from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import { closeSheet, openSheet } from '../../components/sheets';
import { showNotice } from '../../components/Toasts';
import { useList } from '../../data/lists';
import { useShop, useTable } from '../../data/records';
import { isolated, joined } from '../../i18n/format';
import { t } from '../../i18n/index';
import MessageSheet from './sheets/MessageSheet';
import WantedItemCard from './wanted/WantedItemCard';

const renderCard = (wanted: WantedItem): ReactElement => <WantedItemCard wanted={wanted} />;

function share(message: string): void {
  Share.share({ message }).then(closeSheet, () => showNotice(t('notShared')));
}

export default function ToOrder(): ReactElement {
  const shop = useShop();
  const items = useTable('item');
  const list = useList('wantedPart', { order: oldestFirst });
  const rows = wantsByItem(list.rows, items);
  const lines = rows
    .filter(({ unorderedQty }) => unorderedQty > 0)
    .map(({ id, name, unorderedQty }) => `${unorderedQty} × ${joined(name, items.get(id)?.sku)}`);
  const draft = [t('orderListHeading', { shop: isolated(shop.name) }), ...lines].join('\n');
  const openList = (): void =>
    openSheet(
      <MessageSheet
        title={t('toOrder')}
        draft={draft}
        sendLabel={t('shareList')}
        sendIcon="share-outline"
        onSend={share}
      />,
    );
  return (
    <Page
      title={t('toOrder')}
      body="list"
      footer={lines.length > 0 && <Button icon="share-outline" label={t('shareList')} onPress={openList} />}
    >
      <RecordList
        {...list}
        rows={rows}
        renderRow={renderCard}
        empty={<EmptyState icon="cart-outline" title={t('nothingToOrder')} detail={t('nothingToOrderDetail')} />}
      />
    </Page>
  );
}
