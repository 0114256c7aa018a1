import type { ReactElement } from 'react';
import { usePhotos } from '../../../data/photos/hooks';
import type { PhotoTarget } from '../../../data/photos/photo-queue';
import PhotoGrid from './PhotoGrid';

interface Props extends PhotoTarget {
  photoId?: string;
}

/** The photos of an order, or of one of its findings, or just one. */
export default function PhotoStrip({ repairId, findingId, photoId }: Props): ReactElement | null {
  const photos = usePhotos(repairId).filter(
    (photo) => (!findingId || photo.findingId === findingId) && (!photoId || photo.id === photoId),
  );
  return photos.length > 0 ? <PhotoGrid photos={photos} /> : null;
}
