import {
  addCustomer,
  addRepair,
  confirm,
  control,
  cutOff,
  expect,
  fill,
  line,
  printed,
  sheet,
  signIn,
  takeIn,
  tap,
  test,
  text,
} from './shop.js';
import { copyQueuedWrite, fillStorage, secondDevice } from './devices.js';

test("two devices see each other's changes, deletions included", async ({ page, browser, server, owner }) => {
  await signIn(page, server, owner);
  const other = await secondDevice(browser, server, await owner.invite(), '/repairs');
  await takeIn(page);
  await expect(text(other, '#1 Samsung A52')).toBeVisible();
  await tap(page, 'Close');
  await tap(other, 'Start diagnosis #1');
  await confirm(other, 'Start diagnosis');
  await expect(page.getByRole('status')).toHaveText('Diagnosing');
  await tap(other, 'Customers', 'tab');
  const { id } = await addCustomer(owner);
  await expect(text(other, 'Ahmed Ali')).toBeVisible();
  await owner.write('deleteCustomer', { id });
  await expect(text(other, 'Ahmed Ali')).toHaveCount(0);
});

test('an offline intake prints its reference, survives a reload and is found by it', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner);
  const reconnect = await cutOff(page, server);
  await takeIn(page);
  await tap(page, 'Print');
  const reference = await printed(page).locator('.order').textContent();
  expect(reference).toMatch(/^\w{4}-\w{4}$/);
  await page.goto(`${server.url}/repairs`);
  await expect(text(page, 'Offline · 2 waiting')).toBeVisible();
  await expect(text(page, reference)).toBeVisible();
  await reconnect();
  await page.getByRole('searchbox').fill(reference);
  await expect(text(page, '#1 Samsung A52')).toBeVisible();
});

test('a delivery on debt is paid while still offline', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner, { laborCents: 12000 }, 'ready')).id}`);
  const reconnect = await cutOff(page, server);
  await tap(page, 'Deliver');
  await tap(page, 'Pay later', 'radio');
  await tap(page, 'Deliver');
  await expect(sheet(page)).toContainText('Delivery slip');
  await tap(page, 'Close');
  await tap(page, 'Record payment');
  await confirm(page);
  await expect(line(page, 'Still owed')).toHaveText('Still owed0.00 SAR');
  await reconnect();
  await expect
    .poll(async () => (await owner.get('/debts')).items)
    .toMatchObject([{ amountCents: 12000, paidCents: 12000 }]);
});

test('two tabs of one browser lose nothing', async ({ page, context, server, owner }) => {
  await signIn(page, server, owner, '/customers');
  const other = await context.newPage();
  await other.goto(`${server.url}/customers`);
  const [reconnect] = [await cutOff(page, server), await cutOff(other, server)];
  for (const [tab, Name] of [
    [page, 'One'],
    [other, 'Two'],
    [page, 'Three'],
    [other, 'Four'],
  ]) {
    await tap(tab, 'New customer');
    await fill(tab, { Name });
    await confirm(tab);
  }
  await other.close();
  await reconnect();
  await expect
    .poll(async () => (await owner.get('/customers')).items.map(({ name }) => name))
    .toEqual(['Four', 'Three', 'Two', 'One']);
});

test('with storage full the save fails visibly and the form stays filled', async ({ page, server, owner }) => {
  await signIn(page, server, owner);
  await tap(page, 'New customer');
  await fill(page, { Name: 'Layla' });
  await page.evaluate(fillStorage, '');
  await tap(page, 'Save');
  await expect(text(page, 'storage is full')).toBeVisible();
  await expect(control(page, 'Name', 'textbox')).toHaveValue('Layla');
});

test('a server that never answers gives a retry notice, and the form keeps what was typed', async ({
  page,
  server,
  owner,
}) => {
  await page.goto(server.url);
  server.failWith = 'never';
  await fill(page, { 'E-mail': owner.email, Password: 'wrong password' });
  await tap(page, 'Sign in');
  await expect(text(page, 'The server did not answer')).toBeVisible({ timeout: 40_000 });
  server.failWith = null;
  await tap(page, 'Sign in');
  await expect(text(page, 'Wrong e-mail or password')).toBeVisible();
});

test('20,000 queued writes are listed, and drain in order with progress shown while the app is in use', async ({
  page,
  server,
  owner,
}) => {
  test.slow();
  await signIn(page, server, owner);
  const reconnect = await cutOff(page, server);
  await expect(text(page, /^As of /)).toBeVisible();
  await tap(page, 'New customer');
  await fill(page, { Name: '0' });
  await confirm(page);
  await copyQueuedWrite(page, 20_000);
  await page.reload();
  await expect(text(page, 'Offline · 20000 waiting')).toBeVisible({ timeout: 60_000 });
  await tap(page, 'Offline · 20000 waiting');
  await expect(text(page, 'Waiting to be sent')).toBeVisible();
  expect(await page.getByText('Waiting to be sent').count()).toBeLessThan(100);
  await tap(page, 'Back');
  await reconnect();
  await expect(text(page, /Sent \d+ of 20000/)).toBeVisible({ timeout: 60_000 });
  await tap(page, 'Repairs', 'tab');
  await expect(text(page, 'No repairs yet')).toBeVisible();
  const names = async () => (await owner.list('/customers?limit=200')).map(({ name }) => Number(name));
  await expect.poll(names, { timeout: 200_000 }).toEqual(Array.from({ length: 200 }, (_, index) => 19_999 - index));
});
