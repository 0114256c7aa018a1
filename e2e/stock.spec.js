import {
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
  tap,
  test,
  text,
} from './shop.js';
import { rows, searchBox, sell } from './trade.js';

async function correctStock(page, change) {
  await tap(page, 'Adjust stock');
  await tap(page, 'Correction', 'radio');
  await fill(page, { Quantity: change });
  await confirm(page);
}

test('items are found by their words in any order, and S8+ is not S8', async ({ page, server, owner }) => {
  for (const name of ['Screen iPhone 13', 'S8 battery', 'S8+ battery', 'S8 Plus screen'])
    await addItem(owner, { name });
  await signIn(page, server, owner, '/inventory');
  const items = rows(page, /in stock/);
  await searchBox(page).fill('iphone 13 screen');
  await expect(items).toHaveText([/^Screen iPhone 13/]);
  await searchBox(page).fill('S8+');
  await expect(items).toHaveText([/^S8 Plus screen/, /^S8\+ battery/]);
});

test('a known SKU is refused by name, and an item made below its minimum raises an alert', async ({
  page,
  server,
  owner,
}) => {
  await addItem(owner, { sku: 'AB-100' });
  await signIn(page, server, owner, '/inventory');
  await tap(page, 'Add item');
  await fill(page, { Name: 'Cable', 'Minimum quantity': '2', SKU: 'ab-100 ' });
  await tap(page, 'Save');
  await expect(sheet(page).getByRole('alert')).toContainText('A52 screen');
  await fill(page, { SKU: 'AB-101' });
  await confirm(page);
  await expect(control(page, 'Alerts 1')).toBeVisible();
});

test('5 at 30 and 5 bought at 40, all sold at 50, make a profit of 150', async ({ page, server, owner }) => {
  const item = await addItem(owner, { qty: 5 });
  await signIn(page, server, owner, `/inventory/${item.id}`);
  await tap(page, 'Adjust stock');
  await expect(control(page, 'Cost of each', 'textbox')).toHaveValue('30.00');
  await fill(page, { Quantity: '5', 'Cost of each': '40' });
  await expect(sheet(page)).toContainText('the average, 35.00 SAR');
  await confirm(page);
  await expect.poll(() => owner.get(`/items/${item.id}`)).toMatchObject({ qty: 10, costCents: 3500 });
  await sell(owner, item, { qty: 10 });
  await tap(page, 'Back');
  await expect(line(page, 'Profit')).toHaveText('150.00Profit');
});

test('an item with stock stays; written off and archived, it is listed and brought back', async ({
  page,
  server,
  owner,
}) => {
  const item = await addItem(owner, { qty: 2 });
  await signIn(page, server, owner, `/inventory/${item.id}`);
  await tap(page, 'Delete item');
  await confirm(page, 'Delete');
  await expect(text(page, /still.*in stock/)).toBeVisible();
  await correctStock(page, '-2');
  await tap(page, 'Delete item');
  await confirm(page, 'Delete');
  await tap(page, 'Reports', 'tab');
  await expect(line(page, 'Stock written off')).toContainText('60.00 SAR');
  await expect(line(page, 'Profit')).toHaveText('Profit0.00 SAR');
  await expect.poll(() => owner.list('/items')).toEqual([]);
  await page.goto(`${server.url}/inventory`);
  await tap(page, 'Archived', 'checkbox');
  await press(rows(page, /A52 screen/));
  await tap(page, 'Bring back');
  await expect(control(page, 'Adjust stock')).toBeVisible();
  await expect.poll(() => owner.list('/items')).toMatchObject([{ id: item.id }]);
});

test('two counts that each correct 10 to 7 leave 7', async ({ page, server, owner }) => {
  const { id, version } = await addItem(owner, { qty: 10 });
  await signIn(page, server, await owner.invite(), `/inventory/${id}`);
  const reconnect = await cutOff(page, server);
  await owner.write('adjustStock', { itemId: id, type: 'adjust', qtyDelta: -3, baseVersion: version });
  await correctStock(page, '-3');
  await reconnect();
  await page.reload();
  await expect.poll(() => owner.list(`/stock-movements?itemId=${id}`)).toHaveLength(3);
  expect(await owner.get(`/items/${id}`)).toMatchObject({ qty: 7 });
  await expect(line(page, 'Quantity')).toHaveText('Quantity7');
});

test('the Dashboard has a To order tile only while a part is wanted', async ({ page, server, owner }) => {
  const item = await addItem(owner, { qty: 0 });
  const repair = await addRepair(owner);
  await signIn(page, server, owner);
  await expect(control(page, 'New sale')).toBeVisible();
  await expect(rows(page, /To order/)).toHaveCount(0);
  await owner.write('wantPart', { repairId: repair.id, itemId: item.id, qty: 1 });
  await tap(page, '1 To order');
  await expect(text(page, 'A52 screen')).toBeVisible();
});

test('a part bought for one job raises no alert', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner)).id}`);
  await tap(page, 'Add part');
  await tap(page, 'Bought for this job');
  await fill(page, { Name: 'Flex cable', Cost: '10', Price: '25' });
  await confirm(page, 'Add part');
  await expect.poll(() => owner.list('/items')).toMatchObject([{ name: 'Flex cable', qty: 0 }]);
  expect(await owner.list('/alerts')).toEqual([]);
  await tap(page, 'Back');
  await expect(control(page, 'Low stock')).toBeVisible();
});
