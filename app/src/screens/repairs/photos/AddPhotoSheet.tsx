import type { ReactElement } from 'react';
import Button from '../../../components/Button';
import Sheet from '../../../components/Sheet';
import { closeSheet } from '../../../components/sheets';
import { usePhotoQueue, usePhotos } from '../../../data/photos/hooks';
import type { PhotoTarget } from '../../../data/photos/photo-queue';
import { t } from '../../../i18n';
import PhotoSources from './PhotoSources';
import PhotoStrip from './PhotoStrip';

/** Stays open, since a phone has a front and a back. Each photo is saved as it is taken. */
export default function AddPhotoSheet({ repairId, findingId }: PhotoTarget): ReactElement {
  const queue = usePhotoQueue();
  const count = usePhotos(repairId).length;
  const target = { repairId, findingId };
  return (
    <Sheet title={t('action.addPhoto')} footer={<Button label={t('done')} onPress={closeSheet} />}>
      <PhotoStrip {...target} />
      <PhotoSources count={count} errand={{ target }} onPicked={(ids) => queue.add(ids, target)} />
    </Sheet>
  );
}
