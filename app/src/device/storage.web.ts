import { openDB, type IDBPDatabase, type IDBPTransaction } from 'idb';
import type { DeviceStorage, Row } from '../data/sync/ports';

const NAME = 'repair-shop';
const ROWS = 'rows';
/** What release 0.1 kept in localStorage. */
const EARLIER_KEY = /\|(write\||cache\||passcode\||clock$)/;

const otherTabs = new BroadcastChannel(NAME);
let opening: Promise<IDBPDatabase> | undefined;

async function change(
  transaction: IDBPTransaction<unknown, [typeof ROWS], 'readwrite'>,
  removed: readonly string[],
  rows: Row[],
): Promise<void> {
  const { store, done } = transaction;
  await Promise.all([
    done,
    ...removed.map((key) => store.delete(key)),
    ...rows.map(([key, value]) => store.put(value, key)),
  ]);
}

/** By default a browser says that a row is stored before it is on disk. */
const putOnDisk = (database: IDBPDatabase, rows: Row[]): Promise<void> =>
  change(database.transaction(ROWS, 'readwrite', { durability: 'strict' }), [], rows);

async function open(): Promise<IDBPDatabase> {
  const database = await openDB(NAME, 1, {
    upgrade: (created) => void created.createObjectStore(ROWS),
    terminated: () => (opening = undefined),
  });
  const earlier = Object.entries<string>(localStorage).filter(([key]) => EARLIER_KEY.test(key));
  if (earlier.length > 0) await putOnDisk(database, earlier);
  for (const [key] of earlier) localStorage.removeItem(key);
  return database;
}

const opened = (): Promise<IDBPDatabase> => (opening ??= open());
// The browser opens it while the rest of the script runs. A failure reaches whoever first uses it.
opened().catch(() => undefined);

export const storage: DeviceStorage = {
  get: async (key) => (await (await opened()).get(ROWS, key)) ?? null,
  async getMany(keys) {
    const { store } = (await opened()).transaction(ROWS);
    return Promise.all(keys.map(async (key) => (await store.get(key)) ?? null));
  },
  keys: async (prefix) =>
    (await (await opened()).getAllKeys(ROWS, IDBKeyRange.bound(prefix, `${prefix}\uffff`))) as string[],
  async set(rows) {
    await putOnDisk(await opened(), rows);
    otherTabs.postMessage(rows.map(([key]) => key));
  },
  async remove(keys) {
    if (keys.length === 0) return;
    await change((await opened()).transaction(ROWS, 'readwrite'), keys, []);
    otherTabs.postMessage(keys);
  },
  async commit({ removed, rows, head }) {
    const transaction = (await opened()).transaction(ROWS, 'readwrite');
    if (((await transaction.store.get(head.key)) ?? null) !== head.was) return false;
    await change(transaction, removed, [...rows, [head.key, head.value]]);
    return true;
  },
  watch(onChanged) {
    const listener = ({ data }: MessageEvent<string[]>): void => onChanged(data);
    otherTabs.addEventListener('message', listener);
    return () => otherTabs.removeEventListener('message', listener);
  },
};
