import { readFileSync } from 'node:fs';
import { noteBackup } from '../server/src/backup/last-backup';
import { SMALL_JPEG } from '../server/test/support/pictures.js';
import {
  addCustomer,
  addItem,
  addRepair,
  confirm,
  control,
  expect,
  fill,
  line,
  printed,
  press,
  sheet,
  signIn,
  tap,
  test,
  text,
} from './shop.js';
import { card, daysAgo, sell } from './trade.js';

test('items, stock adjustments and categories', async ({ page, server, owner }) => {
  await signIn(page, server, owner, '/inventory');
  await tap(page, 'Add item');
  await fill(page, { Name: 'Cable', Price: '15', Quantity: '5' });
  await confirm(page);
  await text(page, 'Cable').click();
  await tap(page, 'Adjust stock');
  await tap(page, 'Return to supplier', 'radio');
  await fill(page, { Quantity: '2', Reason: 'Faulty' });
  await confirm(page);
  await expect(line(page, 'Quantity')).toHaveText('Quantity3');
  await tap(page, 'Back');
  await tap(page, 'Categories');
  await tap(page, 'Delete Parts');
  await confirm(page, 'Delete');
  await expect(text(page, 'This category still holds items')).toBeVisible();
});

test('a manual debt, and an expense that is corrected and reported', async ({ page, server, owner }) => {
  await addCustomer(owner);
  await signIn(page, server, owner);
  await tap(page, 'Add debt');
  await fill(page, { Customer: 'ahmed', Amount: '300' });
  await text(page, 'Ahmed Ali').click();
  await confirm(page);
  await tap(page, 'Expenses');
  await tap(page, 'Add expense');
  await fill(page, { Category: 'Rent', Amount: '500' });
  await confirm(page);
  await text(page, 'Rent').click();
  await fill(page, { Amount: '50' });
  await confirm(page);
  await tap(page, 'Back');
  await tap(page, 'Customers', 'tab');
  await expect(text(page, '300.00 SAR')).toBeVisible();
  await tap(page, 'Reports', 'tab');
  await expect(line(page, 'Profit')).toContainText('-50.00 SAR');
  await expect(control(page, 'Profit by day', 'region')).toContainText('-20');
});

test('settings: an invite, the export, and a logo that reaches the slip', async ({ page, server, owner }) => {
  const repair = await addRepair(owner);
  await signIn(page, server, owner, '/settings');
  await tap(page, 'Invite');
  await fill(page, { Name: 'Sami' });
  await tap(page, 'Make a code');
  await expect(sheet(page)).toContainText(/\w{4}-\w{4}-\w{4}/);
  await tap(page, 'Close');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export all records')]);
  expect(download.suggestedFilename()).toMatch(/\.xlsx$/);
  const [chooser] = await Promise.all([page.waitForEvent('filechooser'), tap(page, 'Choose a picture')]);
  await chooser.setFiles('app/assets/icon.png');
  await expect.poll(async () => (await owner.tryGet('/logo')).status).toBe(200);
  await page.goto(`${server.url}/repairs/${repair.id}`);
  await tap(page, 'Print intake receipt');
  await tap(page, 'Print');
  await expect(printed(page).locator('img')).toHaveJSProperty('naturalWidth', 256);
});

test('an expense in 2072 is asked about first', async ({ page, server, owner }) => {
  await signIn(page, server, owner, '/expenses');
  await tap(page, 'Add expense');
  await fill(page, { Category: 'Rent', Amount: '500' });
  await sheet(page).getByLabel('Date').fill('2072-01-05');
  await tap(page, 'Save');
  await expect(sheet(page)).toContainText('5 Jan 2072 is in the future.');
  expect(await owner.list('/expenses')).toEqual([]);
  await confirm(page, 'Yes, save it');
  await expect.poll(() => owner.list('/expenses')).toMatchObject([{ date: '2072-01-05' }]);
});

test('the month’s repair lines add up to their revenue, with comebacks and technicians', async ({
  page,
  server,
  owner,
}) => {
  const { id: itemId } = await addItem(owner);
  const first = await addRepair(owner, { laborCents: 10000, warrantyDays: 30, technicianId: owner.member.id });
  const { id: repairId, customerId } = first;
  await owner.write('addPart', { repairId, itemId, qty: 1 });
  await owner.write('editRepair', { repairId, discountCents: 1500 });
  await owner.write('moveRepair', { repairId, status: 'ready' });
  await owner.write('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 13500, paidCents: 13500 });
  await owner.write('adjustRepair', { repairId, amountCents: -500, reason: 'Overcharged' });
  const left = await addRepair(owner, { customerId, depositCents: 2000 }, 'ready');
  await owner.write('moveRepair', { repairId: left.id, status: 'cancelled', abandoned: true });
  const back = await addRepair(owner, { customerId, comebackOf: repairId });
  await owner.write('addPart', { repairId: back.id, itemId, qty: 1 });
  await owner.write('moveRepair', { repairId: back.id, status: 'ready' });
  await owner.write('moveRepair', { repairId: back.id, status: 'delivered', expectedTotalCents: 0, paidCents: 0 });
  await signIn(page, server, owner, '/reports');
  await expect(card(page, 'Repairs').getByRole('group')).toHaveText([
    'Labour100.00 SAR',
    'Parts charged50.00 SAR',
    'Discounts-15.00 SAR',
    'Adjustments-5.00 SAR',
    'Deposits kept20.00 SAR',
    'Repair revenue150.00 SAR',
    'Parts cost60.00 SAR',
    'Of that, in comebacks30.00 SAR',
    'Margin90.00 SAR',
    'Comebacks1',
    'Parts cost in open orders0.00 SAR',
  ]);
  await expect(card(page, 'Totals')).toContainText('Revenue150.00 SAR');
  await expect(line(page, 'Noura').getByRole('group')).toHaveText([
    'Orders delivered1',
    'Revenue130.00 SAR',
    'Parts cost30.00 SAR',
    'Comebacks1',
  ]);
});

test('the eye hides the Dashboard’s figures, and the device remembers', async ({ page, server, owner }) => {
  await sell(owner, await addItem(owner));
  await signIn(page, server, owner);
  await tap(page, 'Hide the figures');
  await expect(control(page, 'Show the figures')).toBeVisible();
  await page.reload();
  await expect(card(page, 'Revenue')).not.toContainText(/\d/);
  await tap(page, 'Show the figures');
  await expect(line(page, 'Profit')).toHaveText('20.00Profit');
});

test('at the largest font, a long customer, item or shop name can be read whole', async ({ page, server, owner }) => {
  const name =
    'Abdulrahman bin Mohammed bin Abdulaziz Al-Qahtani Trading and Mobile Phone Maintenance Establishment, Olaya Branch';
  await owner.write('editShop', { name, fontScale: 1.3 });
  const customer = await owner.write('createCustomer', { name });
  const item = await addItem(owner, { name });
  const anyWhole = (copies) =>
    copies.some((copy) => copy.scrollHeight <= copy.clientHeight + 1 && copy.scrollWidth <= copy.clientWidth + 1);
  await signIn(page, server, owner);
  for (const path of [`/customers/${customer.id}`, `/inventory/${item.id}`, '/settings']) {
    await page.goto(server.url + path);
    await expect
      .poll(() => page.getByText(name).filter({ visible: true }).evaluateAll(anyWhole), { message: path })
      .toBe(true);
  }
  await page.goto(`${server.url}/new-sale`);
  await tap(page, 'Add to cart');
  await press(sheet(page).getByText(name));
  await expect(sheet(page)).toHaveCount(0);
  expect(await page.getByText(name).last().evaluateAll(anyWhole)).toBe(true);
});

test('Settings gives the last good backup, and warns after two days', async ({ page, server, owner }) => {
  await noteBackup(server.database, '2020-03-01T09:00:00.000Z');
  await signIn(page, server, owner, '/settings');
  const warning = text(page, 'No backup has been made for over two days');
  await expect(line(page, 'Last good backup')).toContainText('1 Mar 2020, 12:00');
  await expect(warning).toBeInViewport();
  await noteBackup(server.database, daysAgo(1));
  await page.reload();
  await expect(line(page, 'Last good backup')).not.toContainText('2020');
  await expect(warning).toHaveCount(0);
});

test('the owner exports a month’s photos', async ({ page, server, owner }) => {
  await owner.write('addPhoto', { repairId: (await addRepair(owner)).id });
  await signIn(page, server, owner, '/settings');
  await tap(page, 'Export photos');
  await expect(sheet(page)).toContainText('ZIP');
  const [download] = await Promise.all([page.waitForEvent('download'), tap(page, 'Export photos')]);
  expect(download.suggestedFilename()).toMatch(/^repair-shop-photos-\d{4}-\d\d\.zip$/);
  expect(readFileSync(await download.path()).includes(SMALL_JPEG)).toBe(true);
});

test('a barcode in Deposit and a promise in the past are asked about first', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `/new-repair?customerId=${(await addCustomer(owner)).id}`);
  await fill(page, { Brand: 'Samsung', Model: 'A52', 'Reported fault': 'Dead', Deposit: '96385074' });
  await page.getByLabel('Promised date', { exact: true }).fill('2020-03-01');
  await tap(page, 'Save repair');
  await expect(sheet(page)).toContainText('96,385,074.00 SAR is a very large amount.');
  await expect(sheet(page)).toContainText('The promise for 1 Mar 2020 has already passed.');
  await confirm(page, 'Keep editing');
  await expect(control(page, 'Deposit', 'textbox')).toHaveValue('96385074');
  expect(await owner.list('/repairs')).toEqual([]);
});
