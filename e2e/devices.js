import { storedRows } from './device-storage.js';
import { signIn } from './shop.js';

export async function secondDevice(browser, server, member, path) {
  const page = await (await browser.newContext()).newPage();
  await signIn(page, server, member, path);
  return page;
}

/** Run in a page, it leaves no room for rows whose key has this in it. */
export function fillStorage(inKey) {
  const { put } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.put = function (value, key) {
    if (key.includes(inKey)) throw new DOMException('full', 'QuotaExceededError');
    return put.call(this, value, key);
  };
}

/** Grows a queue of one new customer to this many, each named by their place in it. */
export async function copyQueuedWrite(page, count) {
  const [row, stored] = (await storedRows(page)).find(([key]) => key.includes('|write|'));
  await page.evaluate(
    async ({ row, first, count }) => {
      const opening = indexedDB.open('repair-shop');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction('rows', 'readwrite');
      for (let place = 1; place < count; place++) {
        const [key, name] = [crypto.randomUUID(), String(place)];
        const own = { key, order: first.order + place, input: { id: key, name }, creates: [key], touches: [key] };
        transaction
          .objectStore('rows')
          .put(JSON.stringify({ ...first, ...own, subject: name }), row.replace(first.key, key));
      }
      await new Promise((resolve) => (transaction.oncomplete = resolve));
    },
    { row, first: JSON.parse(stored), count },
  );
}
