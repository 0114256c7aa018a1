import type { ReactElement } from 'react';
import Banner from '../../components/Banner';
import Box from '../../components/Box';
import Meter from '../../components/Meter';
import Text from '../../components/Text';
import { useUnsentPhotos } from '../../data/photos/hooks';
import { useShopState } from '../../data/records';
import { t } from '../../i18n';
import UnsentPhotos from '../repairs/photos/UnsentPhotos';
import Notice from './Notice';
import RestoreNotice from './RestoreNotice';
import { percentDownloaded } from './useSyncStatus';

/** What the strip says of the device as a whole, at length and with what to do. */
export default function DeviceNotices(): ReactElement | null {
  const paused = useShopState((state) => state.paused);
  const offline = useShopState((state) => state.connection === 'offline');
  const percent = useShopState(percentDownloaded);
  const storageTooSmall = useShopState((state) => state.storageTooSmall);
  const wasRestored = useShopState((state) => state.lost.length > 0);
  const hasPhotos = useUnsentPhotos().length > 0;
  if (!paused && !offline && percent === null && !storageTooSmall && !wasRestored && !hasPhotos) return null;
  return (
    <Box className="gap-3 px-4 pt-3">
      {paused && <Banner tone="warn" text={t(`refusal.${paused}`)} />}
      {offline && <Banner tone="muted" text={t('offlineDetail')} />}
      {percent !== null && (
        <Notice
          tone="primary"
          icon="cloud-download-outline"
          title={offline ? t('downloadStopped') : t('downloadProgress', { percent })}
        >
          <Meter label={t('downloadProgress', { percent })} filled={percent / 100} />
          <Text size="secondary">{t('downloadDetail')}</Text>
        </Notice>
      )}
      {storageTooSmall && (
        <Notice tone="warn" icon="warning-outline" title={t('storageTooSmall')}>
          <Text size="secondary">{t('storageTooSmallDetail')}</Text>
        </Notice>
      )}
      <UnsentPhotos />
      {wasRestored && <RestoreNotice />}
    </Box>
  );
}
