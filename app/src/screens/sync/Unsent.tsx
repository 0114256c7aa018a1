import type { ReactElement } from 'react';
import { useSync } from '../../../context/ShopContext';
import Box from '../../components/Box';
import EmptyState from '../../components/EmptyState';
import IconButton from '../../components/IconButton';
import Page from '../../components/Page';
import Pill from '../../components/Pill';
import RecordList from '../../components/RecordList';
import Row from '../../components/Row';
import Text from '../../components/Text';
import { useUnsentPhotos } from '../../data/photos/hooks';
import { useShopState } from '../../data/records';
import type { QueuedWrite } from '../../data/sync/queue';
import { useFormat } from '../../hooks/useFormat';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import DeviceNotices from './DeviceNotices';
import type { Loss } from './losses';
import LossNotice from './LossNotice';
import RefusalNotice from './RefusalNotice';
import { useLosses } from './useLosses';
import { useWriteFigures } from './useWriteFigures';
import { writeTitle } from './write-text';

interface Listed {
  id: string;
  write: QueuedWrite;
  lostByRestore: boolean;
}

function listed(writes: QueuedWrite[], lostByRestore = false): Listed[] {
  return writes.map((write) => ({ id: write.key, write, lostByRestore }));
}

function WriteRow({ write, lostByRestore }: Listed): ReactElement {
  const { moment } = useFormat();
  const figures = useWriteFigures(write);
  const isHeld = useShopState(({ held }) => held.has(write.key));
  return (
    <Row title={writeTitle(write)} detail={joined(write.subject, moment(write.at))}>
      {figures ? <Text size="secondary">{figures}</Text> : null}
      <Box className="mt-1">
        {lostByRestore ? (
          <Pill tone="danger" label={t('lostByRestore')} />
        ) : (
          <Pill tone={isHeld ? 'warn' : 'muted'} label={t(isHeld ? 'heldBack' : 'waitingToSend')} />
        )}
      </Box>
    </Row>
  );
}

function renderRow(row: Listed | Loss): ReactElement {
  if ('write' in row && !row.write.problems) return <WriteRow {...row} />;
  return (
    <Box className="px-4 pb-1 pt-3">
      {'write' in row ? <RefusalNotice named write={row.write} /> : <LossNotice named loss={row} />}
    </Box>
  );
}

export default function Unsent(): ReactElement {
  const sync = useSync();
  const lost = useShopState((state) => state.lost);
  const refused = useShopState((state) => state.refused);
  const waiting = useShopState((state) => state.waiting);
  const loading = useShopState((state) => state.loading);
  const losses = useLosses();
  const hasPhotos = useUnsentPhotos().length > 0;
  return (
    <Page
      title={t('unsent')}
      body="list"
      actions={<IconButton icon="refresh" label={t('sendNow')} onPress={() => sync.wake()} />}
    >
      <RecordList
        rows={[...listed(lost, true), ...listed(refused), ...losses, ...listed(waiting)]}
        renderRow={renderRow}
        header={<DeviceNotices />}
        status={loading ? 'loading' : 'ready'}
        whole={!hasPhotos}
        empty={<EmptyState icon="cloud-done-outline" title={t('allSent')} />}
      />
    </Page>
  );
}
