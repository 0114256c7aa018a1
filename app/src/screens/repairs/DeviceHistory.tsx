import { isOpen, type Repair } from '@repair-shop/core';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { View } from 'react-native';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { useList, type Listed } from '../../data/lists';
import { useNow } from '../../data/records';
import { orderCode } from '../../data/sync/subject';
import { t } from '../../i18n';
import { joined, latin } from '../../i18n/format';
import RepairRow from './RepairRow';

const SHORTEST_SERIAL = 6;

function EarlierOrder({ repair, now }: { repair: Listed<'repair'>; now: string }): ReactElement {
  const found = useList('repairFinding', { match: { repairId: repair.id } }).rows.filter(
    ({ outcome }) => outcome !== 'withdrawn',
  );
  return (
    <View>
      <RepairRow flush repair={repair} now={now} />
      {found.map(({ id, area, note, outcome }) => (
        <Text key={id} size="secondary" tone="muted">
          {joined(t(`area.${area}`), note, t(`outcome.${outcome}`))}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  imei: string;
  /** The order that is being looked at. */
  except?: string;
  onKnown?: (latest: Repair) => void;
}

export default function DeviceHistory({ imei, except, onKnown }: Props): ReactElement | null {
  const now = useNow();
  const orders = useList('repair', { match: { imei }, cachedOnly: imei.length < SHORTEST_SERIAL }).rows.filter(
    ({ id }) => id !== except,
  );
  const [latest] = orders;
  const report = useEffectEvent(() => latest && onKnown?.(latest));
  useEffect(() => void report(), [latest?.id]);
  if (!latest) return null;
  const open = orders.find(isOpen);
  return (
    <Card title={t('deviceHistory')}>
      {open && <Banner tone="warn" text={t('deviceStillOpen', { order: latin(orderCode(open)) })} />}
      {orders.slice(0, 5).map((repair) => (
        <EarlierOrder key={repair.id} repair={repair} now={now} />
      ))}
    </Card>
  );
}
