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
  printed,
  sheet,
  signIn,
  takeIn,
  tap,
  test,
  text,
  usePart,
} from './shop.js';

async function secondDevice(browser, server, member, path) {
  const page = await (await browser.newContext()).newPage();
  await signIn(page, server, member, path);
  return page;
}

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

test('the last part used on both devices needs attention on the later, until it is resent', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const [item, first, second] = [await addItem(owner, { qty: 1 }), await addRepair(owner), await addRepair(owner)];
  await signIn(page, server, owner, `/repairs/${first.id}`);
  const reconnect = await cutOff(page, server);
  await usePart(page);
  await usePart(await secondDevice(browser, server, owner, `/repairs/${second.id}`));
  await expect.poll(async () => (await owner.get(`/items/${item.id}`)).qty).toBe(0);
  await reconnect();
  await expect(text(page, 'Needs attention: ')).toContainText('Samsung A52');
  await page.goto(server.url);
  await text(page, '1 needs attention').click();
  await expect(text(page, 'Only 0 in stock')).toBeVisible();
  await owner.write('adjustStock', { itemId: item.id, type: 'purchase', qtyDelta: 2 });
  await tap(page, 'Correct');
  await fill(page, { 'Quantity · A52 screen': '2' });
  await confirm(page, 'Send again');
  await expect.poll(async () => (await owner.get(`/repairs/${first.id}`)).parts).toMatchObject([{ qty: 2 }]);
});

test('an edit conflict keeps the later value and says which lost', async ({ page, server, owner }) => {
  const repair = await addRepair(owner);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  const reconnect = await cutOff(page, server);
  await tap(page, 'Edit order');
  await fill(page, { Model: 'A53' });
  await confirm(page);
  await owner.write('editRepair', { repairId: repair.id, model: 'A54' });
  await reconnect();
  await expect(text(page, 'Model: kept A54, not A53')).toBeVisible();
  await expect(control(page, '#1 Samsung A54', 'heading')).toBeVisible();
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
  await page.evaluate(() => {
    Storage.prototype.setItem = () => {
      throw new DOMException('full', 'QuotaExceededError');
    };
  });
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

test('500 queued writes drain in order with progress shown, while the app is in use', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner);
  const reconnect = await cutOff(page, server);
  await expect(text(page, /^As of /)).toBeVisible();
  await tap(page, 'New customer');
  await fill(page, { Name: '0' });
  await confirm(page);
  await page.evaluate(() => {
    const [row, stored] = Object.entries(localStorage).find(([key]) => key.includes('|write|'));
    const first = JSON.parse(stored);
    for (let index = 1; index < 500; index++) {
      const key = crypto.randomUUID();
      const write = {
        ...first,
        key,
        order: first.order + index,
        input: { id: key, name: String(index) },
        creates: [key],
      };
      localStorage.setItem(row.replace(first.key, key), JSON.stringify(write));
    }
  });
  await page.reload();
  await expect(text(page, 'Offline · 500 waiting')).toBeVisible();
  await reconnect();
  await expect(text(page, /Sent \d+ of 500/)).toBeVisible();
  await tap(page, 'Repairs', 'tab');
  await expect(text(page, 'No repairs yet')).toBeVisible();
  const names = async () => (await owner.get('/customers?limit=200')).items.map(({ name }) => Number(name));
  await expect.poll(names, { timeout: 60_000 }).toEqual(Array.from({ length: 200 }, (_, index) => 499 - index));
});
