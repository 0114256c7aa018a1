import 'fake-indexeddb/auto';
import { IDBFactory } from 'fake-indexeddb';
import { onTestFinished, vi } from 'vitest';

/** The browser's real storage module, once for each tab of a fresh browser whose localStorage holds these rows. */
export async function browserTabs(count, localRows = []) {
  const local = Object.create({ removeItem: (key) => delete local[key] });
  vi.stubGlobal('localStorage', Object.assign(local, Object.fromEntries(localRows)));
  vi.stubGlobal('indexedDB', new IDBFactory());
  onTestFinished(() => void vi.unstubAllGlobals());
  const tabs = [];
  while (tabs.length < count) {
    vi.resetModules();
    tabs.push((await import('../../../src/device/storage.web')).storage);
  }
  return tabs;
}
