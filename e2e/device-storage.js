/** Waits until the browser has the whole working shop on disk, so that a reload with no network finds it. */
export async function waitForStoredShop(page) {
  await page.waitForFunction(() =>
    Object.entries(localStorage).some(([key, value]) => key.endsWith('cache|0') && !value.startsWith('1 null')),
  );
}
