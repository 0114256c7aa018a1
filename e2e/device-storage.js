import { expect } from '@playwright/test';

/** The rows that the app keeps in IndexedDB, of those whose key ends so, as `[key, value]`. */
export function storedRows(page, ending = '') {
  return page.evaluate(async (ending) => {
    const resultOf = (request) =>
      new Promise((resolve, reject) =>
        Object.assign(request, { onsuccess: () => resolve(request.result), onerror: () => reject(request.error) }),
      );
    // Opening it before the app has would make it, empty.
    if (!(await indexedDB.databases()).some(({ name }) => name === 'repair-shop')) return [];
    const database = await resultOf(indexedDB.open('repair-shop'));
    const rows = database.transaction('rows').objectStore('rows');
    const keys = (await resultOf(rows.getAllKeys())).filter((key) => key.endsWith(ending));
    return Promise.all(keys.map(async (key) => [key, await resultOf(rows.get(key))])).finally(() => database.close());
  }, ending);
}

/** All that the browser holds for the app, in IndexedDB and in localStorage, as one text. */
export async function storedText(page) {
  return [...(await storedRows(page)), ...(await page.evaluate(() => Object.entries(localStorage)))].flat().join('\n');
}

/** Waits until the browser has the whole working shop on disk, so that a reload with no network finds it. */
export async function waitForStoredShop(page, timeout = 60_000) {
  const isStored = async () =>
    (await storedRows(page, '|cache|head'))
      .map(([, head]) => JSON.parse(head))
      .some(({ cursor, download }) => cursor && !download);
  await expect.poll(isStored, { timeout, intervals: [100] }).toBe(true);
}
