import { LIMITS, refuse } from '@repair-shop/core';
import { Semaphore } from 'async-mutex';
import { newId } from '../../device/ids';
import { redrawAsJpeg, releasePicture } from '../../device/jpeg';
import { photoFiles } from '../../device/photo-files';
import { StorageFull } from '../sync/ports';
import type { ShopSync } from '../sync/shop-sync';

const MOST_KEPT = 200;
/** Enough for the largest photo at 100 kbit/s. */
export const PHOTO_TIMEOUT_MS = 90_000;
/** Only a very grainy picture needs more than the first. */
const QUALITIES = [0.75, 0.4, 0.15];

export interface PhotoRef {
  id: string;
  repairId: string;
}

export function photoPath({ id, repairId }: PhotoRef): string {
  return `/repairs/${repairId}/photos/${id}`;
}

async function shrunk(uri: string): Promise<ArrayBuffer> {
  for (const quality of QUALITIES) {
    const bytes = await redrawAsJpeg(uri, LIMITS.photoPixels, quality);
    if (bytes.byteLength <= LIMITS.photoBytes) return bytes;
  }
  return refuse('too_large');
}

/** Stores a small copy of a picked picture, ready to be queued, and gives the new photo's id. */
export async function storePicture(uri: string): Promise<string> {
  const id = newId();
  await photoFiles.write('unsent', id, await shrunk(uri)).catch(() => Promise.reject(new StorageFull()));
  releasePicture(uri).catch(() => undefined);
  return id;
}

/** Lets go of all but the newest copies. */
export async function trimKept(most = MOST_KEPT): Promise<void> {
  const kept = (await photoFiles.list('kept')).sort((a, b) => b.savedAt - a.savedAt);
  for (const { id } of kept.slice(most)) await photoFiles.remove('kept', id);
}

export async function keepCopy(id: string, bytes: ArrayBuffer): Promise<void> {
  await trimKept(MOST_KEPT - 1);
  await photoFiles.write('kept', id, bytes);
}

/** Few at a time, so that connections stay free for writes. */
const downloadSlots = new Semaphore(2);
/** An order, its finding and its timeline may all ask for one photo at once. */
const downloads = new Map<string, Promise<ArrayBuffer>>();

function download(sync: ShopSync, photo: PhotoRef): Promise<ArrayBuffer> {
  const fetchAndKeep = async (): Promise<ArrayBuffer> => {
    const bytes = await sync.call<ArrayBuffer>({ url: photoPath(photo), expect: 'bytes', timeout: PHOTO_TIMEOUT_MS });
    await keepCopy(photo.id, bytes);
    return bytes;
  };
  const running =
    downloads.get(photo.id) ?? downloadSlots.runExclusive(fetchAndKeep).finally(() => downloads.delete(photo.id));
  downloads.set(photo.id, running);
  return running;
}

export async function pictureBytes(sync: ShopSync, photo: PhotoRef): Promise<ArrayBuffer> {
  const { id } = photo;
  return (await photoFiles.read('unsent', id)) ?? (await photoFiles.read('kept', id)) ?? download(sync, photo);
}

/** Where the picture is on this device, after fetching it if need be. */
export async function pictureAddress(sync: ShopSync, photo: PhotoRef): Promise<string | null> {
  const local = (await photoFiles.address('unsent', photo.id)) ?? (await photoFiles.address('kept', photo.id));
  if (local) return local;
  await download(sync, photo);
  return photoFiles.address('kept', photo.id);
}
