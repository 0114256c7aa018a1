import { compareText, DAY_MS, Refusal, type Problem } from '@repair-shop/core';
import { createStore } from 'zustand/vanilla';
import { photoFiles } from '../../device/photo-files';
import { storage } from '../../device/storage';
import { backOff, Pause } from '../sync/pause';
import { scopePrefix, StorageFull } from '../sync/ports';
import { PASSING } from '../sync/shop-api';
import type { ShopSync } from '../sync/shop-sync';
import { keepCopy, PHOTO_TIMEOUT_MS, photoPath, type PhotoRef } from './pictures';

const BACK_OFF_MS = 30_000;
/** After this, a picture that was never queued belongs to a form that was given up. */
const STRAY_AFTER_MS = DAY_MS;

export interface PhotoTarget {
  repairId: string;
  findingId?: string;
}

export interface QueuedPhoto extends PhotoRef, PhotoTarget {
  /** The server, shop and member that it waits for. */
  scope: string;
  at: string;
  problem?: Problem;
  /** The server has it. It stays on show until the change feed brings its record. */
  sent?: boolean;
}

const keyOf = (id: string): string => `photo:${id}`;

/** Sends photos apart from the other writes, so that a slow upload holds none of them up. */
export class PhotoQueue {
  readonly store = createStore<{ photos: QueuedPhoto[] }>(() => ({ photos: [] }));
  private readonly scope: string;

  constructor(private readonly sync: ShopSync) {
    this.scope = scopePrefix(sync.replica.options.scope);
  }

  /** Queues pictures that `storePicture` has stored. */
  async add(ids: string[], target: PhotoTarget): Promise<void> {
    for (const id of ids) await this.save({ id, ...target, scope: this.scope, at: this.sync.replica.clock.now() });
  }

  /** A photo whose finding was never saved goes to the order instead. */
  retry({ problem, ...photo }: QueuedPhoto): Promise<void> {
    return this.save(problem?.field === 'findingId' ? { ...photo, findingId: undefined } : photo);
  }

  async discard(id: string): Promise<void> {
    await this.erase(id);
    this.drop((photo) => photo.id === id);
  }

  /** Sends what is queued, and whatever is added, until the signal says to stop. */
  async run(signal: AbortSignal): Promise<void> {
    const pause = new Pause();
    const stopWatching = [
      this.store.subscribe(() => pause.wake()),
      this.sync.replica.store.subscribe(({ connection, waiting, refused }, before) => {
        this.dropArrived();
        const isBack = connection === 'online' && before.connection !== 'online';
        if (isBack || waiting.length < before.waiting.length || refused.length < before.refused.length) pause.wake();
      }),
    ];
    signal.addEventListener('abort', () => pause.wake());
    for (let failures = 0, loaded = false; !signal.aborted;) {
      try {
        if (!loaded) await this.load();
        loaded = true;
        const next = this.photos.find((photo) => !photo.sent && !photo.problem && !this.awaitsWrite(photo));
        await (next ? this.send(next, signal) : pause.for());
        failures = 0;
      } catch {
        await pause.for(backOff(++failures, BACK_OFF_MS));
      }
    }
    for (const stop of stopWatching) stop();
  }

  private get photos(): QueuedPhoto[] {
    return this.store.getState().photos;
  }

  private async load(): Promise<void> {
    for (const { id, savedAt } of await photoFiles.list('unsent')) {
      const photo = JSON.parse((await storage.get(keyOf(id))) ?? 'null') as QueuedPhoto | null;
      if (photo?.scope === this.scope) this.show(photo);
      else if (!photo && Date.now() - savedAt > STRAY_AFTER_MS) await photoFiles.remove('unsent', id);
    }
  }

  /** Its order or finding has yet to reach the server. */
  private awaitsWrite({ repairId, findingId }: QueuedPhoto): boolean {
    const { waiting, refused } = this.sync.replica.store.getState();
    return [...waiting, ...refused].some(({ creates }) => creates.some((id) => id === repairId || id === findingId));
  }

  private async send(photo: QueuedPhoto, signal: AbortSignal): Promise<void> {
    const { id, at, findingId } = photo;
    const bytes = await photoFiles.read('unsent', id);
    // Another tab has sent or discarded it.
    if (!bytes) return this.discard(id);
    try {
      // Not through `sync.call`: an upload that times out must not mark the whole app as offline.
      await this.sync.api.call({
        method: 'PUT',
        url: `/shops/${this.sync.replica.options.scope.shopId}${photoPath(photo)}`,
        params: { updatedAt: at, findingId },
        headers: { 'Content-Type': 'image/jpeg', 'Idempotency-Key': id },
        data: bytes,
        expect: 'record',
        once: true,
        timeout: PHOTO_TIMEOUT_MS,
        signal,
      });
    } catch (error) {
      if (!(error instanceof Refusal) || PASSING.includes(error.code)) throw error;
      const wasDiscarded = !this.photos.some((queued) => queued.id === id);
      return wasDiscarded ? undefined : this.save({ ...photo, problem: error.problems[0] });
    }
    // Without room for a copy, it is fetched when it is next shown.
    await keepCopy(id, bytes).catch(() => undefined);
    await this.erase(id);
    this.show({ ...photo, sent: true });
    this.dropArrived();
  }

  private async save(photo: QueuedPhoto): Promise<void> {
    await storage.set([[keyOf(photo.id), JSON.stringify(photo)]]).catch(() => Promise.reject(new StorageFull()));
    this.show(photo);
  }

  private async erase(id: string): Promise<void> {
    await storage.remove([keyOf(id)]);
    await photoFiles.remove('unsent', id);
  }

  private show(photo: QueuedPhoto): void {
    const byId = new Map(this.photos.map((other) => [other.id, other])).set(photo.id, photo);
    this.store.setState({ photos: [...byId.values()].sort((a, b) => compareText(a.at, b.at)) });
  }

  private drop(isDone: (photo: QueuedPhoto) => boolean): void {
    if (this.photos.some(isDone)) this.store.setState({ photos: this.photos.filter((photo) => !isDone(photo)) });
  }

  private dropArrived(): void {
    this.drop(({ id, sent = false }) => sent && this.sync.replica.store.getState().tables.repairPhoto.has(id));
  }
}

const queues = new WeakMap<ShopSync, PhotoQueue>();

export function photoQueueOf(sync: ShopSync): PhotoQueue {
  const queue = queues.get(sync) ?? new PhotoQueue(sync);
  queues.set(sync, queue);
  return queue;
}
