import { useCallback, useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useSync } from '../../../context/ShopContext';
import { useRecords, useShopState } from '../records';
import { useRemote, type Remote } from '../remote';
import { photoQueueOf, type PhotoQueue, type QueuedPhoto } from './photo-queue';
import { pictureAddress, type PhotoRef } from './pictures';

export interface Photo extends PhotoRef {
  findingId?: string | null;
  byMemberId: string;
  at: string;
  /** Its place in the queue, until the server has it. */
  unsent?: QueuedPhoto;
}

export function usePhotoQueue(): PhotoQueue {
  return photoQueueOf(useSync());
}

function useQueuedPhotos(): Photo[] {
  const { memberId } = useSync().replica.options.scope;
  const { photos } = useStore(usePhotoQueue().store);
  return photos.map((photo) => ({ ...photo, byMemberId: memberId, unsent: photo.sent ? undefined : photo }));
}

export function useUnsentPhotos(): Photo[] {
  return useQueuedPhotos().filter(({ unsent }) => unsent);
}

export function useUnsentPhotoCounts(): { waiting: number; refused: number } {
  const photos = useUnsentPhotos();
  const refused = photos.filter(({ unsent }) => unsent?.problem).length;
  return { waiting: photos.length - refused, refused };
}

/** An order's photos, oldest first, with those that are still on their way. */
export function usePhotos(repairId: string): Photo[] {
  const stored = useRecords('repairPhoto', { repairId });
  const queued = useQueuedPhotos().filter((photo) => photo.repairId === repairId);
  return [...new Map<string, Photo>([...stored, ...queued].map((photo) => [photo.id, photo])).values()];
}

/** Fetches the photos of a closed order that was downloaded without them. */
export function useLeftOutPhotos(repairId: string): Remote<void> {
  const sync = useSync();
  const isWithout = useShopState(({ withoutPhotos }) => withoutPhotos.has(repairId));
  const load = useCallback(() => sync.loadPhotos(repairId), [sync, repairId]);
  return useRemote(isWithout ? load : null);
}

/** A photo's picture. One that could not be fetched is tried again when the connection returns. */
export function usePicture({ id, repairId, unsent }: PhotoRef & Pick<Photo, 'unsent'>): {
  uri?: string;
  failed: boolean;
} {
  const sync = useSync();
  const offline = useShopState((state) => state.connection === 'offline');
  // Sending moves the file.
  const isSent = !unsent;
  const [found, setFound] = useState<{ id: string; uri: string | null }>();
  useEffect(() => {
    let wanted = true;
    void pictureAddress(sync, { id, repairId })
      .catch(() => null)
      .then((uri) => wanted && setFound({ id, uri }));
    return () => void (wanted = false);
  }, [sync, id, repairId, offline, isSent]);
  const uri = found?.id === id ? found.uri : undefined;
  return { uri: uri ?? undefined, failed: uri === null };
}
