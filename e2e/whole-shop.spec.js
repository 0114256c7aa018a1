import { join } from 'node:path';
import { AT_THE_LIMITS, fillShop } from '../server/test/support/large-shop.js';
import { freePort } from '../scripts/lib/ports.mjs';
import { openShop, PASSWORD, signIn as signInOverHttp } from '../server/test/support/client.js';
import { outputOf, spawnServer, tempFolder } from '../server/test/support/command.js';
import { storedByRelease } from '../server/test/support/released-device.js';
import { startReleasedServer } from '../server/test/support/released-server.js';
import { storedText, waitForStoredShop } from './device-storage.js';
import { fillStorage } from './devices.js';
import {
  addCustomer,
  addItem,
  addRepair,
  confirm,
  control,
  cutOff,
  expect,
  fill,
  line,
  press,
  sheet,
  signIn,
  takeIn,
  tap,
  test,
  text,
  webRoot,
} from './shop.js';

/** Signs in without waiting for the download. */
async function startSignIn(page, server, { email }) {
  await page.goto(server.url);
  await fill(page, { 'E-mail': email, Password: PASSWORD });
  await tap(page, 'Sign in');
}

test('at the stated limits, offline after a restart, an old customer’s phone goes from intake to delivery', async ({
  page,
  server,
  owner,
}) => {
  test.setTimeout(600_000);
  const screen = await addItem(owner);
  const { id: oldestId } = await addCustomer(owner);
  await fillShop(server.database, owner, AT_THE_LIMITS);
  await startSignIn(page, server, owner);
  await waitForStoredShop(page, 240_000);
  const reconnect = await cutOff(page, server);

  await tap(page, 'New repair');
  await fill(page, { Customer: '0501234567' });
  await expect(text(page, 'Ahmed Ali')).toBeVisible({ timeout: 60_000 });
  await press(text(page, 'Ahmed Ali'));
  await fill(page, { Brand: 'Samsung', Model: 'A52', 'Reported fault': 'Broken screen', Estimate: '150' });
  await tap(page, 'Save repair');
  await tap(page, 'Close');
  await tap(page, 'Start diagnosis');
  await confirm(page, 'Start diagnosis');
  await tap(page, 'Add finding');
  await tap(page, 'Screen', 'radio');
  await confirm(page);
  await tap(page, 'Start repair');
  await confirm(page, 'Start repair');
  await tap(page, 'Add part');
  await sheet(page).getByRole('searchbox').fill('a52 screen');
  await press(sheet(page).getByRole('button', { name: /^A52 screen/ }));
  await confirm(page, 'Add part');
  await tap(page, 'Mark ready');
  await confirm(page, 'All fixed, mark ready');
  await tap(page, 'Deliver');
  await tap(page, 'Deliver');
  await expect(sheet(page)).toContainText('Delivery slip');
  await tap(page, 'Close');

  await press(text(page, /^Offline · \d+ waiting$/));
  await reconnect();
  await tap(page, 'Send now');
  await expect(text(page, 'Everything is sent')).toBeVisible();
  const orders = await owner.list(`/repairs?customerId=${oldestId}`);
  expect(orders).toMatchObject([
    { number: AT_THE_LIMITS.openOrders + AT_THE_LIMITS.closedOrders + 1, status: 'delivered' },
  ]);
  expect(await owner.get(`/repairs/${orders[0].id}`)).toMatchObject({
    findings: [{ outcome: 'fixed' }],
    parts: [{ qty: 1 }],
  });
  expect(await owner.list(`/payments?customerId=${oldestId}`)).toMatchObject([{ amountCents: 150_00 }]);
  expect(await owner.list('/customers?q=0501234567')).toHaveLength(1);
  expect(await owner.get(`/items/${screen.id}`)).toMatchObject({ qty: screen.qty - 1 });
});

test('a first download shows its progress, is usable early, and goes on from where it was cut', async ({
  page,
  server,
  owner,
}) => {
  await fillShop(server.database, owner, { customers: 5000, openOrders: 1 });
  const pagesAsked = [];
  page.on('request', (request) => request.url().includes('/download') && pagesAsked.push(request.url()));
  await page.route(/\/download/, (route) => pagesAsked.length <= 2 && route.continue());
  await startSignIn(page, server, owner);
  await expect(text(page, /^Downloading the shop: [1-9]\d?%$/)).toBeVisible();
  await tap(page, 'Repairs', 'tab');
  await expect(text(page, '#1 Samsung')).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Samsung');

  await cutOff(page, server);
  await expect(text(page, 'Offline · Part of the shop is not here yet')).toBeVisible();
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await waitForStoredShop(page);
  await expect(text(page, /the shop/)).toHaveCount(0);
  expect(pagesAsked.filter((url) => !url.includes('from='))).toHaveLength(1);
});

test('a device with no room for the shop says so, and reads from the server', async ({ page, server, owner }) => {
  await addRepair(owner);
  await page.addInitScript(fillStorage, '|cache|repair');
  await startSignIn(page, server, owner);
  await tap(page, 'The shop does not fit on this device');
  await expect(text(page, 'Free some space to work offline')).toBeVisible();
  await page.goto(`${server.url}/repairs`);
  await expect(text(page, '#1 Samsung A52')).toBeVisible();
});

test('after a restore, Send again puts a printed order back under its own number', async ({ page }) => {
  const first = { PORT: String(await freePort()), DATA_DIR: tempFolder() };
  const restored = { ...first, DATA_DIR: tempFolder() };
  const backup = join(tempFolder(), 'backup.sqlite');
  const server = await spawnServer(first);
  const owner = await openShop(server);
  await addRepair(owner, { model: 'A14' });
  await outputOf(['backup', backup], first);
  await signIn(page, server, owner);
  await takeIn(page, { Deposit: '30' });
  await tap(page, 'Close');
  await expect(control(page, '#2 Samsung A52', 'heading')).toBeVisible();
  await expect.poll(() => storedText(page)).not.toContain('|write|');

  await server.stop();
  await outputOf(['restore', backup], restored);
  const { stop } = await spawnServer(restored);
  const next = await addRepair(owner, { model: 'S23' });
  expect(next.number).toBeGreaterThan(1000);
  // The backup is older than this device's sign-in, too.
  await expect(text(page, 'Please sign in')).toBeVisible({ timeout: 40_000 });
  await fill(page, { 'E-mail': owner.email, Password: PASSWORD });
  await tap(page, 'Sign in');
  await tap(page, '2 need attention');
  await expect(line(page, 'The server went back to an older copy')).toContainText('no longer has 2 changes');
  await expect(text(page, 'Deposit 30.00 SAR')).toBeVisible();
  await tap(page, 'Send again');
  await expect(text(page, 'Everything is sent')).toBeVisible();
  await tap(page, 'Back');
  await expect(control(page, '#2 Samsung A52', 'heading')).toBeVisible();
  expect(await owner.list('/payments')).toMatchObject([{ amountCents: 30_00 }]);
  await stop();
});

test('what release 0.1.1 stored in a browser opens offline, still signed in, and drains', async ({ page }) => {
  const server = await startReleasedServer('0.1.1', { webRoot });
  const owner = await signInOverHttp(server, server.device.email);
  await page.goto(`${server.url}/health`);
  await page.evaluate(
    ({ rows, secrets }) => {
      for (const [key, value] of rows) localStorage.setItem(key, value);
      for (const [key, value] of secrets) localStorage.setItem(`secret.${key}`, value);
    },
    storedByRelease(server.device, server.url, owner),
  );
  const reconnect = await cutOff(page, server);
  await page.goto(`${server.url}/customers`);
  await expect(text(page, 'Offline · Part of the shop is not here yet · 4 waiting · 1 needs attention')).toBeVisible();
  await page.reload();
  await expect(text(page, '60.00 SAR')).toBeVisible();

  await reconnect();
  await tap(page, '1 needs attention');
  await expect(line(page, 'Needs attention')).toContainText(/New sale.*in stock/);
  await expect(text(page, 'Waiting to be sent')).toHaveCount(0);
  const [taken, delivered] = await owner.list('/repairs');
  expect([taken, delivered]).toMatchObject([{ number: 2 }, { number: 1, status: 'delivered' }]);
  expect(await owner.get(`/repairs/${taken.id}/passcode`)).toEqual({ passcodeNote: '2580' });
  expect(await owner.list('/debts')).toMatchObject([{ amountCents: 100_00, paidCents: 40_00 }]);
  await server.close();
});
