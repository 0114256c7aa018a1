import { create } from 'zustand';
import type { PhotoTarget } from '../../../data/photos/photo-queue';
import { storage } from '../../../device/storage';
import type { IntakeValues } from '../intake/values';

/** What the camera was opened for: an order, or an intake that is not saved yet. */
export type CameraErrand = { target: PhotoTarget } | { intake: IntakeValues };

/** An intake that was cut short behind the camera, until its form takes it up again. */
export const useInterruptedIntake = create<{ values?: IntakeValues }>(() => ({}));

const keyOf = (memberId: string): string => `camera-errand:${memberId}`;

/** Android may end the app while the camera is in front, so the errand is on disk for that long. */
export async function onErrand<T>(memberId: string, errand: CameraErrand, pick: () => Promise<T>): Promise<T> {
  // A passcode may only lie in the secure store.
  const stored = JSON.stringify(errand, (name, value: unknown) => (name === 'passcodeNote' ? '' : value));
  // Full storage is reported when the picture is stored.
  await storage.set([[keyOf(memberId), stored]]).catch(() => undefined);
  return pick().finally(() => storage.remove([keyOf(memberId)]));
}

export async function takeUnfinishedErrand(memberId: string): Promise<CameraErrand | null> {
  const stored = await storage.get(keyOf(memberId));
  if (!stored) return null;
  await storage.remove([keyOf(memberId)]);
  return JSON.parse(stored) as CameraErrand;
}
