import AsyncStorage from '@react-native-async-storage/async-storage';
import type { DeviceStorage } from '../data/sync/ports';

let listing: Promise<readonly string[]> | undefined;

/** AsyncStorage can only list every key, and a start asks for several prefixes at once. */
const allKeys = (): Promise<readonly string[]> =>
  (listing ??= AsyncStorage.getAllKeys().finally(() => (listing = undefined)));

export const storage: DeviceStorage = {
  get: (key) => AsyncStorage.getItem(key),
  async getMany(keys) {
    const found = new Map(keys.length > 0 ? await AsyncStorage.multiGet(keys) : []);
    return keys.map((key) => found.get(key) ?? null);
  },
  keys: async (prefix) => (await allKeys()).filter((key) => key.startsWith(prefix)),
  async set(rows) {
    if (rows.length > 0) await AsyncStorage.multiSet(rows);
  },
  async remove(keys) {
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  },
  // A phone has no other tabs, so nothing else changes a row.
  async commit({ removed, rows, head }) {
    await storage.remove(removed);
    await storage.set(rows);
    await storage.set([[head.key, head.value]]);
    return true;
  },
  watch: () => () => undefined,
};
