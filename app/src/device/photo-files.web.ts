import { openDB } from 'idb';
import type { PhotoFiles, PhotoFolder } from './photo-files';

type Stores = Record<PhotoFolder, { key: string; value: { id: string; savedAt: number; blob: Blob } }>;

const database = openDB<Stores>('photos', 1, {
  upgrade(created) {
    created.createObjectStore('unsent', { keyPath: 'id' });
    created.createObjectStore('kept', { keyPath: 'id' });
  },
});

/** One address for each stored blob, given up when the blob goes. */
const addresses = new Map<string, string>();

export const photoFiles: PhotoFiles = {
  async write(folder, id, bytes) {
    const { store, done } = (await database).transaction(folder, 'readwrite', { durability: 'strict' });
    await Promise.all([store.put({ id, savedAt: Date.now(), blob: new Blob([bytes], { type: 'image/jpeg' }) }), done]);
  },
  read: async (folder, id) => (await (await database).get(folder, id))?.blob.arrayBuffer() ?? null,
  async address(folder, id) {
    const stored = await (await database).get(folder, id);
    if (!stored) return null;
    const address = addresses.get(folder + id) ?? URL.createObjectURL(stored.blob);
    addresses.set(folder + id, address);
    return address;
  },
  async remove(folder, id) {
    await (await database).delete(folder, id);
    URL.revokeObjectURL(addresses.get(folder + id) ?? '');
    addresses.delete(folder + id);
  },
  list: async (folder) => (await database).getAll(folder),
};
