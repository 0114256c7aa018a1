import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { writeServiceWorker } from '../scripts/lib/offline-start.mjs';
import { openShop } from '../server/test/support/client.js';
import { startServer } from '../server/test/support/server.js';
import { addRepair, control, expect, fill, signIn, tap, test, text, webRoot } from './shop.js';

test.use({ serviceWorkers: 'allow' });

const filesAreKept = (page) => page.waitForFunction(() => navigator.serviceWorker.controller);

const keptPaths = (page) =>
  page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map(async (name) => (await caches.open(name)).keys()));
    return stores.flat().map(({ url }) => decodeURIComponent(new URL(url).pathname.slice(1)));
  });

test('with the server away, a reload opens the app where it was', async ({ page }) => {
  const server = await startServer({ webRoot });
  const owner = await openShop(server);
  const repair = await addRepair(owner);
  await signIn(page, server, owner);
  await filesAreKept(page);
  await page.goto(`${server.url}/repairs/${repair.id}`);
  await server.close();
  await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
  await page.reload();
  await expect(control(page, '#1 Samsung A52', 'heading')).toBeVisible();
  await expect(text(page, /^Offline/)).toBeVisible();
});

test('every file of the app is kept, those loaded on first use too, and no reply of the API', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(server.url);
  await filesAreKept(page);
  await signIn(page, server, owner);
  const built = readdirSync(webRoot, { recursive: true });
  const kept = await keptPaths(page);
  expect(built).toEqual(expect.arrayContaining(kept));
  expect(kept).toEqual(expect.arrayContaining(built.filter((path) => /\/.*\.(js|css|ttf|wasm)$/.test(path))));
  expect((await page.goto(`${server.url}/health`)).headers()['content-type']).toContain('json');
});

test('Chromium finds nothing in the way of installing it', async ({ playwright, launchOptions, server }, testInfo) => {
  // A private window, as the other tests have, can install nothing.
  const browser = await playwright.chromium.launchPersistentContext(testInfo.outputPath('profile'), launchOptions);
  const page = await browser.newPage();
  await page.goto(server.url);
  const devTools = await browser.newCDPSession(page);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({ url: `${server.url}/manifest.json`, errors: [] });
  expect(await devTools.send('Page.getInstallabilityErrors')).toEqual({ installabilityErrors: [] });
  await browser.close();
});

test('a new release takes over at the next start, and never under an open form', async ({ page }, testInfo) => {
  const folder = testInfo.outputPath('web');
  cpSync(webRoot, folder, { recursive: true, filter: (path) => !/\.(gz|br)$/.test(path) });
  const server = await startServer({ webRoot: folder });
  await signIn(page, server, await openShop(server));
  await filesAreKept(page);
  await tap(page, 'New customer');
  await fill(page, { Name: 'Layla' });

  const start = join(folder, 'index.html');
  writeFileSync(start, readFileSync(start, 'utf8').replace('<body', '<body data-release="next"'));
  await writeServiceWorker(folder);
  const nextRelease = (tab) => tab.locator('[data-release=next]');
  const isWaiting = () => page.evaluate(async () => Boolean((await navigator.serviceWorker.ready).waiting));
  await page.evaluate(() => dispatchEvent(new Event('focus')));
  await expect.poll(isWaiting).toBe(true);

  const otherTab = await page.context().newPage();
  await otherTab.goto(server.url);
  await expect(text(otherTab, 'Noor Mobile')).toBeVisible();
  await expect(nextRelease(otherTab)).toHaveCount(0);
  await otherTab.close();
  await expect
    .poll(() =>
      page.evaluate(async () => (await navigator.locks.query()).held.filter(({ name }) => name === 'open tabs').length),
    )
    .toBe(1);
  expect(await isWaiting()).toBe(true);
  await expect(control(page, 'Name', 'textbox')).toHaveValue('Layla');

  await page.reload({ waitUntil: 'commit' });
  await expect(nextRelease(page)).toHaveCount(1);
  await expect(text(page, 'Noor Mobile')).toBeVisible();
  await server.close();
});
