import { mayRemovePhoto, type Repair } from '@repair-shop/core';
import type { ReactElement } from 'react';
import { useSync } from '../../../../context/ShopContext';
import Box from '../../../components/Box';
import Button from '../../../components/Button';
import ConfirmSheet from '../../../components/ConfirmSheet';
import { openSheet } from '../../../components/sheets';
import { showNotice } from '../../../components/Toasts';
import { usePhotoQueue, type Photo } from '../../../data/photos/hooks';
import { pictureBytes } from '../../../data/photos/pictures';
import { useMe, useRecord } from '../../../data/records';
import { handOverFile } from '../../../device/files';
import { useDelete } from '../../../hooks/useDelete';
import { t } from '../../../i18n';
import { failureText } from '../../../i18n/problems';

function reportFailure(work: Promise<void>): void {
  work.catch((error: unknown) => showNotice(failureText(error)));
}

export default function PhotoActions({ photo, repair }: { photo: Photo; repair?: Repair }): ReactElement {
  const { id, repairId, unsent } = photo;
  const sync = useSync();
  const queue = usePhotoQueue();
  const me = useMe();
  const askToDelete = useDelete();
  const stored = useRecord('repairPhoto', id);
  const mayRemove = unsent ?? (repair && stored && mayRemovePhoto(me, repair, stored));

  const share = async (): Promise<void> => {
    const name = `${repair?.number ?? repair?.reference ?? 'photo'}-${id.slice(0, 8)}.jpg`;
    await handOverFile(name, 'image/jpeg', await pictureBytes(sync, photo));
  };
  const remove = (): void => {
    const verb = t('action.removePhoto');
    if (stored) return askToDelete(verb, t('photo.removeDetail'), { action: 'removePhoto', input: { repairId, id } });
    const discard = (): void => reportFailure(queue.discard(id));
    openSheet(<ConfirmSheet title={verb} detail={t('photo.onlyCopy')} confirm={verb} onConfirm={discard} />);
  };
  return (
    <Box className="flex-row flex-wrap gap-2">
      {unsent?.problem && <Button small label={t('retry')} onPress={() => reportFailure(queue.retry(unsent))} />}
      <Button
        small
        look="outlined"
        icon="share-outline"
        label={t('photo.share')}
        onPress={() => reportFailure(share())}
      />
      {mayRemove && <Button small look="quietDanger" icon="trash-outline" label={t('remove')} onPress={remove} />}
    </Box>
  );
}
