import { useEffect } from 'react';
import { useSync } from '../../../../context/ShopContext';
import { showNotice } from '../../../components/Toasts';
import { photoQueueOf } from '../../../data/photos/photo-queue';
import { storePicture, trimKept } from '../../../data/photos/pictures';
import { useSession } from '../../../data/session';
import type { ShopSync } from '../../../data/sync/shop-sync';
import { pendingPictures } from '../../../device/picture-picker';
import { t } from '../../../i18n';
import { failureText } from '../../../i18n/problems';
import { go, navigator } from '../../../navigation/go';
import { takeUnfinishedErrand, useInterruptedIntake } from './camera-errand';

/** Goes back to where the user was, with the picture, if the app was ended behind the camera. */
async function resumeErrand(sync: ShopSync): Promise<void> {
  const errand = await takeUnfinishedErrand(sync.replica.options.scope.memberId);
  if (!errand) return;
  // What was typed comes back even if the picture does not.
  const ids = await pendingPictures()
    .then((uris) => Promise.all(uris.map(storePicture)))
    .catch(() => []);
  if ('target' in errand) {
    await photoQueueOf(sync).add(ids, errand.target);
    if (ids.length > 0) go('RepairDetail', { id: errand.target.repairId });
    return;
  }
  useInterruptedIntake.setState({ values: { ...errand.intake, photoIds: [...errand.intake.photoIds, ...ids] } });
  if (navigator.getCurrentRoute()?.name !== 'NewRepair') go('NewRepair');
  showNotice(t('intake.resumed'), t('intake.resumedDetail'));
}

/** Sends photos while a shop is open, and leaves none of the server's on the device after signing out. */
export function usePhotoWork(): void {
  const sync = useSync();
  useEffect(() => {
    const stop = new AbortController();
    void photoQueueOf(sync).run(stop.signal);
    resumeErrand(sync).catch((error: unknown) => showNotice(failureText(error)));
    return () => {
      stop.abort();
      if (!useSession.getState().sync) trimKept(0).catch(() => undefined);
    };
  }, [sync]);
}
