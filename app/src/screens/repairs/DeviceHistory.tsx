import { isCovered, isOpen, type Repair } from '@repair-shop/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import Banner from '../../components/Banner';
import Box from '../../components/Box';
import Button from '../../components/Button';
import Card from '../../components/Card';
import LoadState from '../../components/LoadState';
import { useList } from '../../data/lists';
import { useNow, useToday } from '../../data/records';
import { orderCode } from '../../data/sync/subject';
import { t } from '../../i18n';
import { latin } from '../../i18n/format';
import CoverBanner from './CoverBanner';
import RepairRow from './RepairRow';
import WorkDone from './WorkDone';

const SHORTEST_SERIAL = 6;
const ORDERS_AT_A_TIME = 5;

interface Props {
  imei: string;
  /** The order that is being looked at. */
  except?: string;
  /** Told the device's latest order whenever that changes, also to none. */
  onKnown?: (latest: Repair | undefined) => void;
  /** With it, the card says whether the device is still covered and offers a comeback. */
  onComeback?: (first: Repair) => void;
}

export default function DeviceHistory({ imei, except, onKnown, onComeback }: Props): ReactElement | null {
  const now = useNow();
  const today = useToday();
  const list = useList('repair', {
    filters: { imei },
    pageSize: ORDERS_AT_A_TIME,
    enabled: imei.length >= SHORTEST_SERIAL,
  });
  const orders = list.rows.filter(({ id }) => id !== except);
  const [latest] = orders;
  const report = useEffectEvent(() => onKnown?.(latest));
  useEffect(() => void report(), [latest?.id]);
  if (!latest) return null;
  const open = orders.find(isOpen);
  const delivered =
    orders.find((order) => isCovered(order, today)) ?? orders.find(({ status }) => status === 'delivered');
  return (
    <Card title={t('deviceHistory')}>
      {open && <Banner tone="warn" text={t('deviceStillOpen', { order: latin(orderCode(open)) })} />}
      {delivered && onComeback && <CoverBanner repair={delivered} onComeback={() => onComeback(delivered)} />}
      {orders.map((repair) => (
        <Box key={repair.id}>
          <RepairRow flush repair={repair} now={now} />
          <WorkDone repairId={repair.id} />
        </Box>
      ))}
      <LoadState partial status={list.status} retry={list.retry} />
      {list.hasMore && <Button small look="quiet" label={t('showMore')} onPress={list.loadMore} />}
    </Card>
  );
}
