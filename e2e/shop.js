import { fileURLToPath } from 'node:url';
import { test as base, expect } from '@playwright/test';
import { openShop, PASSWORD } from '../server/test/support/client.js';
import { startServer } from '../server/test/support/server.js';
import { waitForStoredShop } from './device-storage.js';

export { expect };
export const webRoot = fileURLToPath(new URL('../dist/web', import.meta.url));
const API = /\/(shops|auth|members)\//;

export const test = base.extend({
  server: async ({ browserName: _ }, use) => {
    const server = await startServer({ webRoot });
    await use(server);
    await server.close();
  },
  owner: async ({ server }, use) => use(await openShop(server)),
  /** Fails any test in which the app throws, or contacts anything but its own server. */
  page: async ({ page }, use) => {
    const faults = [];
    page.on('pageerror', (error) => faults.push(error.message));
    page.on('request', (request) => /^https?:\/\/(?!127\.0\.0\.1)/.test(request.url()) && faults.push(request.url()));
    await use(page);
    expect(faults).toEqual([]);
  },
});

const shown = (locator) => locator.filter({ visible: true });
export const text = (page, words) => shown(page.getByText(words)).last();
export const control = (page, name, role = 'button') => shown(page.getByRole(role, { name, exact: true })).last();
export const line = (page, name) => control(page, name, 'group');
export const sheet = (page) => shown(page.getByRole('dialog'));

/** Clicks as soon as the place of the last tap is free. A plain `click` waits too, but in steps of half a second. */
export async function press(locator) {
  await locator.evaluate(async (element) => {
    const { x, y, width, height } = element.getBoundingClientRect();
    while (document.elementFromPoint(x + width / 2, y + height / 2)?.id === 'tap-shield')
      await new Promise(requestAnimationFrame);
  });
  await locator.click();
}

export const tap = (page, name, role) => press(control(page, name, role));

export async function fill(page, values) {
  for (const [name, value] of Object.entries(values)) await control(page, name, 'textbox').fill(value);
}

/** Taps a sheet's button, and waits for the sheet to go. */
export async function confirm(page, name = 'Save') {
  await press(sheet(page).getByRole('button', { name, exact: true }));
  await expect(sheet(page)).toHaveCount(0);
}

export async function signIn(page, server, { email, password = PASSWORD }, path) {
  await page.goto(server.url);
  await fill(page, { 'E-mail': email, Password: password });
  await tap(page, 'Sign in');
  await waitForStoredShop(page);
  if (path) await page.goto(server.url + path);
}

export async function cutOff(page, server) {
  await page.route(API, (route) => route.abort());
  // A reload also ends the request that was already waiting for news.
  await page.goto(page.url() || server.url);
  return () => page.unroute(API);
}

export async function addItem(owner, fields = {}) {
  const category = (await owner.get('/categories')).items.find(({ kind }) => kind === 'part');
  return owner.write('createItem', {
    categoryId: category.id,
    name: 'A52 screen',
    costCents: 3000,
    priceCents: 5000,
    qty: 3,
    ...fields,
  });
}

export const addCustomer = (owner) => owner.write('createCustomer', { name: 'Ahmed Ali', phone: '0501234567' });

export async function addRepair(owner, fields = {}, status) {
  const customerId = fields.customerId ?? (await addCustomer(owner)).id;
  const repair = await owner.write('createRepair', {
    customerId,
    brand: 'Samsung',
    model: 'A52',
    reportedFault: 'Broken screen',
    ...fields,
  });
  return status ? owner.write('moveRepair', { repairId: repair.id, status }) : repair;
}

export async function usePart(page) {
  await tap(page, 'Add part');
  await sheet(page)
    .getByRole('button', { name: /A52 screen/ })
    .click();
  await confirm(page, 'Add part');
}

export async function takeIn(page, more = {}) {
  await tap(page, 'New repair');
  await fill(page, { Customer: 'Sara Hassan' });
  await text(page, 'New customer').click();
  await fill(page, { Phone: '٠٥٥١٢٣٤٥٦٧', Brand: 'Samsung', Model: 'A52', 'Reported fault': 'Broken screen', ...more });
  await tap(page, 'Save repair');
  await expect(control(page, 'Share as PDF')).toBeVisible();
}

export async function signUpAndSetUp(page, server) {
  await page.goto(server.url);
  await tap(page, 'New here? Sign up');
  await fill(page, { 'E-mail': ' Owner@Example.com ', Password: PASSWORD });
  await tap(page, 'Create account');
  await tap(page, 'Continue');
  await tap(page, 'Continue');
  await expect(text(page, 'This is required')).toBeVisible();
  await fill(page, { 'Shop name': 'Noor Mobile' });
  await tap(page, 'Continue');
  await tap(page, 'Finish');
}

/** The text of the slip that the app has sent to the print dialog. */
export const printed = (page) => page.frameLocator('#print-frame').locator('body');
