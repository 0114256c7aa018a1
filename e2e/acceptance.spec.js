import { randomUUID } from 'node:crypto';
import { setPlan } from '../server/src/auth/operator';
import {
  addCustomer,
  addItem,
  addRepair,
  confirm,
  control,
  expect,
  fill,
  line,
  sheet,
  signIn,
  signUpAndSetUp,
  takeIn,
  tap,
  test,
  text,
  usePart,
} from './shop.js';

test('check 1: a new account finishes setup and sees zeros and 14 days left', async ({ page, server }) => {
  await signUpAndSetUp(page, server);
  await expect(text(page, '14 days left')).toBeVisible();
  await expect(control(page, 'Revenue', 'region')).toContainText('0.00 SAR');
  await expect(line(page, 'Profit')).toHaveText('0.00Profit');
});

test('check 2: the first repair, for a new customer, is listed as Received with #1', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner, '/repairs');
  await expect(text(page, 'No repairs yet')).toBeVisible();
  await takeIn(page);
  await tap(page, 'Close');
  await tap(page, 'Back');
  await expect(page.getByRole('button', { name: /#1 Samsung A52.*Sara Hassan.*Received/ })).toBeVisible();
});

test('check 3: using a part lowers stock to its minimum and raises an alert', async ({ page, server, owner }) => {
  await addItem(owner, { minQty: 2 });
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner)).id}`);
  await usePart(page);
  await tap(page, 'Back');
  await tap(page, 'Alerts 1');
  await text(page, 'A52 screen · 2 in stock').click();
  await expect(line(page, 'Quantity')).toHaveText('Quantity2');
  await expect.poll(async () => (await owner.get('/alerts')).items.map(({ type }) => type)).toEqual(['low_stock']);
});

test('check 4: labour 100, a part of 50 and a deposit of 30 leave a balance of 120', async ({
  page,
  server,
  owner,
}) => {
  await addItem(owner);
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner, { depositCents: 3000 })).id}`);
  await tap(page, 'Set labour');
  await fill(page, { Amount: '١٠٠' });
  await confirm(page);
  await usePart(page);
  await expect(line(page, 'Balance')).toContainText('120.00 SAR');
});

test("check 5: WhatsApp opens with the customer's number and a prefilled message", async ({ page, server, owner }) => {
  await page.addInitScript(() => (window.open = (url) => (window.opened = String(url))));
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner, { laborCents: 15000 }, 'ready')).id}`);
  await tap(page, 'Send WhatsApp update');
  await confirm(page, 'Open WhatsApp');
  const link = new URL(await page.evaluate(() => window.opened));
  expect(link.origin + link.pathname).toBe('https://wa.me/966501234567');
  expect(link.searchParams.get('text')).toBe('Your Samsung A52 (order #1) is ready. Balance due: 150.00 SAR.');
  await expect(text(page, 'WhatsApp opened')).toBeVisible();
});

test('check 6: 1,000 with 200 down at 10% over 4 months is 220 four times', async ({ page, server, owner }) => {
  await Promise.all([addItem(owner, { priceCents: 100_000 }), addCustomer(owner)]);
  await signIn(page, server, owner, '/new-sale');
  await tap(page, 'Add to cart');
  await text(page, 'A52 screen').click();
  await tap(page, 'Installments', 'radio');
  await fill(page, { Customer: '0501', 'Down payment': '200', 'Interest rate': '10', 'Number of payments': '4' });
  await text(page, 'Ahmed Ali').click();
  await expect(control(page, 'Schedule', 'region').getByText('220.00 SAR')).toHaveCount(4);
  await tap(page, 'Complete sale');
  await expect(line(page, 'Still owed')).toContainText('880.00 SAR');
});

test('check 7: an installment due yesterday shows as overdue in the alerts centre', async ({ page, server, owner }) => {
  const [item, customer] = [await addItem(owner), await addCustomer(owner)];
  const plan = { downCents: 0, ratePct: 0, count: 2, period: 'week' };
  const at = new Date(Date.now() - 8 * 86_400_000).toISOString();
  await owner.write(
    'createSale',
    { customerId: customer.id, payType: 'installment', plan, lines: [{ id: randomUUID(), itemId: item.id, qty: 1 }] },
    { at },
  );
  await signIn(page, server, owner);
  await tap(page, 'Alerts 1');
  await expect(text(page, 'Installment overdue')).toBeVisible();
  await tap(page, 'Mark read');
  await expect.poll(async () => (await owner.get('/alerts')).items[0].readAt).not.toBeNull();
});

test('check 8: paying 350 on a debt of 300 shows an error and saves nothing', async ({ page, server, owner }) => {
  const { id } = await addCustomer(owner);
  await owner.write('createDebt', { customerId: id, amountCents: 30000 });
  await signIn(page, server, owner, `/customers/${id}`);
  await tap(page, 'Record payment');
  await fill(page, { Amount: '350' });
  await tap(page, 'Save');
  await expect(text(page, 'This is more than is owed')).toBeVisible();
  await expect(control(page, 'Amount', 'textbox')).toHaveValue('350');
  await fill(page, { Amount: '100' });
  await confirm(page);
  await expect
    .poll(async () => (await owner.get('/payments')).items.map(({ amountCents }) => amountCents))
    .toEqual([10000]);
});

test("check 9: returning one of two adds it to stock and takes its price off the day's revenue", async ({
  page,
  server,
  owner,
}) => {
  const item = await addItem(owner);
  const sale = await owner.write('createSale', {
    payType: 'cash',
    lines: [{ id: randomUUID(), itemId: item.id, qty: 2 }],
  });
  await signIn(page, server, owner, `/sales/${sale.id}`);
  await tap(page, 'Return items');
  await confirm(page, 'Confirm return');
  await tap(page, 'Back');
  await expect(control(page, 'Revenue', 'region')).toContainText('50.00 SAR');
  await tap(page, 'Inventory', 'tab');
  await expect(text(page, '2 in stock')).toBeVisible();
});

test('check 10: after the trial, adding an item is blocked with the upgrade prompt', async ({
  page,
  server,
  owner,
}) => {
  await setPlan(server.database, owner.email, 'expired', new Date().toISOString());
  await signIn(page, server, owner, '/inventory');
  await tap(page, 'Add item');
  await expect(sheet(page)).toContainText('The trial has ended');
  await expect(sheet(page)).toContainText('Store purchase is not connected');
});

test('check 11: in Arabic the tabs and forms run right to left', async ({ page, server, owner }) => {
  await signIn(page, server, owner, '/settings');
  await tap(page, 'العربية', 'radio');
  await tap(page, 'رجوع');
  const left = async (locator) => (await locator.boundingBox()).x;
  expect(await left(control(page, 'الرئيسية', 'tab'))).toBeGreaterThan(await left(control(page, 'العملاء', 'tab')));
  await tap(page, 'صيانة جديدة');
  await expect(control(page, 'الشركة', 'textbox')).toHaveCSS('text-align', 'right');
  expect(await left(control(page, 'رجوع'))).toBeGreaterThan(300);
});

test('check 12: staff see neither Reports nor Settings', async ({ page, server, owner }) => {
  await signIn(page, server, await owner.invite(), '/settings');
  await expect(page.getByRole('tab')).toHaveText([/Dashboard/, /Repairs/, /Inventory/, /Sales/, /Customers/]);
  await expect(page.getByText(/Settings|Revenue/).or(control(page, 'Settings'))).toHaveCount(0);
  await tap(page, 'Account');
  await tap(page, 'Sign out');
  await expect(control(page, 'Sign in')).toBeVisible();
});
