import { isLow, type StockMovement } from '@repair-shop/core';
import type { ReactElement } from 'react';
import ArchivedBanner from '../../components/ArchivedBanner';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import Line from '../../components/Line';
import Page from '../../components/Page';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useList } from '../../data/lists';
import { useRecord } from '../../data/records';
import { useBundle } from '../../data/remote';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined, latin } from '../../i18n/format';
import { go, goBack } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/types';
import { useEditing } from '../../hooks/useEditing';
import LoadingPage from '../../components/LoadingPage';
import { useDelete } from '../../hooks/useDelete';
import { useWrite } from '../../hooks/useWrite';
import RecordNotices from '../sync/RecordNotices';
import AdjustSheet from './AdjustSheet';
import ItemSheet from './ItemSheet';

export default function ItemDetail({
  route: {
    params: { id },
  },
}: ScreenProps<'ItemDetail'>): ReactElement {
  const bundle = useBundle('item', id);
  const item = useRecord('item', id);
  const { edit } = useEditing();
  const { money, moment } = useFormat();
  const remove = useDelete();
  const write = useWrite();
  const movements = useList('stockMovement', { filters: { itemId: id } });
  if (!item) return <LoadingPage title={t('tab.Inventory')} {...bundle} />;
  const header = (
    <Box className="gap-3 p-4 pb-1">
      <RecordNotices type="item" id={id} />
      {item.archived && (
        <ArchivedBanner onRestore={() => void write({ action: 'restoreItem', input: { itemId: id } })} />
      )}
      <Card>
        <Line strong label={t('field.qty')} value={String(item.qty)} tone={isLow(item) ? 'danger' : undefined} />
        <Line label={t('field.minQty')} value={String(item.minQty)} />
        <Line label={t('field.priceCents')} value={money(item.priceCents)} />
        <Line label={t('field.costCents')} value={money(item.costCents)} />
        {item.sku && <Line label={t('field.sku')} value={latin(item.sku)} />}
      </Card>
      <Text weight="bold">{t('movements')}</Text>
    </Box>
  );
  const renderRow = ({ type, refId, reason, at, qtyDelta }: StockMovement): ReactElement => (
    <Row
      title={t(type === 'return' && !refId ? 'supplierReturn' : `movement.${type}`)}
      detail={joined(moment(at), reason)}
      value={latin(`${qtyDelta > 0 ? '+' : ''}${qtyDelta}`)}
      tone={qtyDelta > 0 ? 'success' : 'danger'}
      onPress={refId ? () => go(type === 'repair_use' ? 'RepairDetail' : 'SaleDetail', { id: refId }) : undefined}
    />
  );
  const buttons = (
    <>
      <IconButton icon="create-outline" label={t('action.editItem')} onPress={() => edit(<ItemSheet item={item} />)} />
      <IconButton
        icon="trash-outline"
        label={t('action.deleteItem')}
        onPress={() => remove(t('delete'), t('archiveDetail'), { action: 'deleteItem', input: { id } }, goBack)}
      />
    </>
  );
  return (
    <Page
      title={item.name}
      body="list"
      actions={!item.archived && buttons}
      footer={
        !item.archived && <Button label={t('action.adjustStock')} onPress={() => edit(<AdjustSheet item={item} />)} />
      }
    >
      <RecordList
        {...movements}
        header={header}
        renderRow={renderRow}
        empty={
          <Text tone="muted" className="px-4">
            {t('none')}
          </Text>
        }
      />
    </Page>
  );
}
