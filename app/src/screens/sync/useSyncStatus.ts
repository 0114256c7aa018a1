import { useEffect, useState } from 'react';
import type { IconName } from '../../components/Icon';
import type { PillTone } from '../../components/Pill';
import { useUnsentPhotoCounts } from '../../data/photos/hooks';
import { useShopState } from '../../data/records';
import type { ShopState } from '../../data/sync/state';
import { t } from '../../i18n';
import { joined } from '../../i18n/format';
import { useLossCount } from './useLosses';

/** Fewer writes than this, on a good connection, are gone before anyone could read of them. */
const WORTH_COUNTING = 20;
const PHOTO_UNSENT_AFTER_MS = 5000;

interface SyncStatus {
  /** Empty when all is well. */
  text: string;
  tone: PillTone;
  icon: IconName;
}

/** Null once the shop is on the device. It is short of 100 until then, as the shop may grow on the way. */
export function percentDownloaded({ download }: ShopState): number | null {
  return download && Math.min(99, Math.floor((100 * download.done) / Math.max(1, download.total)));
}

function useHasLasted(condition: boolean, ms: number): boolean {
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (!condition) return;
    const timer = setTimeout(() => setHasLasted(true), ms);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [condition, ms]);
  return hasLasted;
}

function queueText({ waiting, unsent, held, sent, connection, paused }: ShopState): string | false {
  const isStopped = connection === 'offline' || paused !== null;
  const total = sent + waiting.length - held.size;
  if (!isStopped && sent > 0 && total >= WORTH_COUNTING) return t('sendingProgress', { sent, total });
  const count = waiting.length;
  if (isStopped || held.size > 0) return count > 0 && t('waitingCount', { count });
  return unsent.length > 0 && t('unsentCount', { count });
}

/** In one line, all that this device and the server do not yet agree on. */
export function useSyncStatus(): SyncStatus {
  const offline = useShopState((state) => state.connection === 'offline');
  const queue = useShopState(queueText);
  const percent = useShopState(percentDownloaded);
  const storageTooSmall = useShopState((state) => state.storageTooSmall);
  const failedWrites = useShopState(({ refused, lost }) => refused.length + lost.length);
  const lossCount = useLossCount();
  const photos = useUnsentPhotoCounts();
  const photosAreSlow = useHasLasted(photos.waiting > 0, PHOTO_UNSENT_AFTER_MS);

  const failures = failedWrites + photos.refused;
  const text = joined(
    offline && t('offline'),
    percent !== null && (offline ? t('downloadStopped') : t('downloadProgress', { percent })),
    queue,
    photos.waiting > 0 && (offline || photosAreSlow) && t('photosWaiting', { count: photos.waiting }),
    failures + lossCount > 0 && t('attentionCount', { count: failures + lossCount }),
    storageTooSmall && t('storageTooSmall'),
  );
  if (failures > 0) return { text, tone: 'danger', icon: 'alert-circle-outline' };
  if (lossCount > 0 || storageTooSmall) return { text, tone: 'warn', icon: 'warning-outline' };
  if (offline) return { text, tone: 'muted', icon: 'cloud-offline-outline' };
  return { text, tone: 'muted', icon: percent === null ? 'cloud-upload-outline' : 'cloud-download-outline' };
}
