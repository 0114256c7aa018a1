import jsQR from 'jsqr';
import { PNG } from 'pngjs';
import { PASSWORD, signIn as signInToApi } from '../server/test/support/client.js';
import { startServer } from '../server/test/support/server.js';
import { openSqlite } from '../server/src/store/sqlite';
import { mkdirSync } from 'node:fs';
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
  signUpAndSetUp,
  takeIn,
  tap,
  test,
  text,
  usePart,
  webRoot,
} from './shop.js';

test('the main job, from sign-up to a delivered phone, outlasts a server restart', async ({ page }, info) => {
  mkdirSync(info.outputDir, { recursive: true });
  const start = () => startServer({ webRoot, database: openSqlite(info.outputPath('shop.sqlite')) });
  const first = await start();
  await signUpAndSetUp(page, first);
  await takeIn(page, { Deposit: '30', 'Passcode note': '2580' });
  await tap(page, 'Close');
  await tap(page, 'Show passcode');
  await expect(line(page, 'Passcode note')).toContainText('2580');
  await tap(page, 'Add finding');
  await tap(page, 'Screen', 'radio');
  await fill(page, { Note: 'Panel cracked' });
  await confirm(page);
  await tap(page, 'Add part');
  await tap(page, 'Bought for this job');
  await fill(page, { Name: 'A52 panel', Cost: '61', Price: '150' });
  await tap(page, 'Screen · Panel cracked', 'radio');
  await confirm(page, 'Add part');
  await expect(control(page, 'Findings', 'region')).toContainText('Cost 61.00 SAR');
  await tap(page, 'Other moves');
  await tap(page, 'Mark ready');
  await confirm(page, 'All fixed, mark ready');
  await tap(page, 'Deliver');
  await fill(page, { 'Paid now': '70' });
  await expect(text(page, '50.00 SAR becomes a debt')).toBeVisible();
  await tap(page, 'Deliver');
  await tap(page, 'Print');
  await expect(printed(page)).toContainText(/Fixed.*Panel cracked.*Still owed.*50\.00 SAR/s);
  await expect(printed(page)).not.toContainText('61.00');
  const owner = await signInToApi(first, 'owner@example.com', PASSWORD);
  await expect.poll(() => owner.list('/repairs?status=delivered')).toHaveLength(1);
  const path = new URL(page.url()).pathname;
  await page.goto('about:blank');
  await first.close();

  const second = await start();
  await signIn(page, second, { email: 'owner@example.com', password: PASSWORD }, path);
  await expect(page.getByRole('status')).toHaveText('Delivered');
  await expect(line(page, 'Still owed')).toContainText('50.00 SAR');
  await expect(control(page, 'Timeline', 'region')).toContainText(
    /Delivered.*Ready.*Part added.*Found.*Deposit taken.*Received/s,
  );
  await second.close();
});

test("a returning customer's repair takes six taps and one typed field", async ({ page, server, owner }) => {
  await addRepair(owner);
  await signIn(page, server, owner);
  await tap(page, 'New repair');
  await expect(control(page, 'Customer', 'textbox')).toBeFocused();
  await page.keyboard.type('ahm');
  await text(page, 'Ahmed Ali').click();
  await tap(page, 'Samsung', 'radio');
  await tap(page, 'A52', 'radio');
  await tap(page, 'Not charging', 'checkbox');
  await tap(page, 'Save repair');
  await expect(sheet(page)).toContainText('#2 Samsung A52');
});

test('on a short screen, intake marks bad input, knows an IMEI and asks before leaving', async ({
  page,
  server,
  owner,
}) => {
  const earlier = await addRepair(owner, { imei: '490154203237518' });
  await owner.write('addFinding', { repairId: earlier.id, area: 'water', note: 'Corroded' });
  await page.setViewportSize({ width: 360, height: 380 });
  await signIn(page, server, owner, '/new-repair');
  await fill(page, { 'IMEI or serial': '490154203237519', Estimate: '1.255' });
  await expect(text(page, 'The check digit is wrong')).toBeVisible();
  await fill(page, { 'IMEI or serial': '49-015420-323751-8' });
  await expect(control(page, 'Model', 'textbox')).toHaveValue('A52');
  await expect(control(page, 'This device’s history', 'region')).toContainText(
    /#1 for this device is still open.*Corroded/s,
  );
  await expect(control(page, 'Save repair')).toBeInViewport();
  await tap(page, 'Save repair');
  await expect(text(page, 'Choose a customer')).toBeInViewport();
  await expect(text(page, 'Use at most 2 decimal places')).toBeVisible();
  await tap(page, 'Back');
  await confirm(page, 'Keep editing');
  await expect(control(page, 'Estimate', 'textbox')).toHaveValue('1.255');
});

test('the list fits six rows, filters, searches and advances an order in two taps', async ({ page, server, owner }) => {
  const customerId = (await addCustomer(owner)).id;
  await addRepair(owner, { customerId, model: 'S9', promisedDate: '2020-01-01', imei: '490154203237518' });
  await addRepair(owner, { customerId, technicianId: owner.member.id, shelf: 'B2', laborCents: 12000 });
  for (let more = 0; more < 5; more++) await addRepair(owner, { customerId });
  await signIn(page, server, owner, '/repairs');
  const rows = page.getByRole('button', { name: /^#\d/ });
  await expect(rows.filter({ hasText: '#2 ' })).toBeInViewport({ ratio: 1 });
  await tap(page, 'Start diagnosis #7');
  await confirm(page, 'Start diagnosis');
  await expect(text(page, /Longest wait: Received/)).toBeVisible();
  await owner.write('moveRepair', {
    repairId: (await addRepair(owner, { customerId }, 'ready')).id,
    status: 'delivered',
    expectedTotalCents: 0,
    paidCents: 0,
  });
  await expect(text(page, 'Month’s median: under an hour')).toBeVisible();
  await expect(control(page, 'Ready 0', 'radio')).toBeInViewport({ ratio: 1 });
  await tap(page, 'Sort and filter');
  await tap(page, 'Noura', 'radio');
  await confirm(page, 'Done');
  await expect(rows).toHaveText([/#2.*120\.00 SAR.*Ahmed Ali · Broken screen.*Shelf B2 · Noura/]);
  await tap(page, 'Sort and filter');
  await tap(page, 'Unassigned', 'radio');
  await tap(page, 'Soonest promise first', 'radio');
  await confirm(page, 'Done');
  await expect(control(page, 'Open 6', 'radio')).toBeVisible();
  await expect
    .poll(async () => (await text(page, '#1 ').boundingBox()).y < (await text(page, '#7 ').boundingBox()).y)
    .toBe(true);
  await tap(page, 'Reset');
  await tap(page, 'Sort and filter');
  await tap(page, 'Longest waiting first', 'radio');
  await confirm(page, 'Done');
  await expect
    .poll(async () => (await text(page, '#1 ').boundingBox()).y < (await text(page, '#2 ').boundingBox()).y)
    .toBe(true);
  for (const [filter, row] of [
    ['Diagnosing 1', /#7/],
    ['Late 1', /#1.*Late/],
    ['Mine 1', /#2/],
  ]) {
    await tap(page, filter, 'radio');
    await expect(rows).toHaveText([row]);
  }
  await tap(page, 'Open 7', 'radio');
  await page.getByRole('searchbox').fill('٧٥١٨');
  await expect(rows).toHaveText([/#1 Samsung S9/]);
  await page.getByRole('searchbox').fill('5');
  await page.keyboard.press('Enter');
  await expect(control(page, '#5 Samsung A52', 'heading')).toBeVisible();
});

test('a hand scanner’s reference and Enter in the search open that order, also offline', async ({
  page,
  server,
  owner,
}) => {
  const { reference } = await addRepair(owner, { model: 'S9' });
  await addRepair(owner);
  await signIn(page, server, owner, '/repairs');
  await cutOff(page, server);
  await expect(text(page, '#1 Samsung S9')).toBeVisible();
  for (const typed of [reference, reference.replace('-', '').toLowerCase()]) {
    await page.getByRole('searchbox').pressSequentially(`${typed}\n`);
    await expect(control(page, '#1 Samsung S9', 'heading')).toBeVisible();
    await tap(page, 'Back');
  }
});

test('quotes warn, damaged parts cost without being charged, and cancelling refunds', async ({
  page,
  server,
  owner,
}) => {
  await addItem(owner);
  await signIn(
    page,
    server,
    owner,
    `/repairs/${(await addRepair(owner, { laborCents: 10000, depositCents: 3000 })).id}`,
  );
  await tap(page, 'Give quote');
  await confirm(page);
  await tap(page, 'Accepted');
  await usePart(page);
  await expect(text(page, 'above the agreed 100.00 SAR')).toBeVisible();
  await control(page, 'Parts', 'region').getByText('A52 screen').click();
  await fill(page, { Quantity: '9' });
  await tap(page, 'Save');
  await expect(text(page, 'Only 2 in stock')).toBeVisible();
  await fill(page, { Quantity: '1' });
  await tap(page, 'Damaged', 'checkbox');
  await confirm(page);
  await usePart(page);
  for (const [name, amount] of [
    ['Parts cost', '60.00'],
    ['Total', '150.00'],
    ['Margin', '90.00'],
  ])
    await expect(line(page, name)).toContainText(amount);
  await tap(page, 'Other moves');
  await tap(page, 'Wait for parts');
  await fill(page, { 'Which part?': 'Back glass' });
  await confirm(page, 'Wait for parts');
  await expect(text(page, /For \d+ minutes? · Back glass/)).toBeVisible();
  await tap(page, 'Other moves');
  await tap(page, 'Cancel order');
  await confirm(page, 'Cancel order');
  await expect(line(page, 'Deposit refunded')).toContainText('30.00');
  await tap(page, 'Back');
  await tap(page, 'Reports', 'tab');
  await expect(line(page, 'Of that, damaged')).toContainText('30.00');
});

test('findings are corrected and withdrawn, parts removed, and the timeline keeps it all', async ({
  page,
  server,
  owner,
}) => {
  await addItem(owner, { name: 'A14 battery' });
  await addItem(owner);
  const { customerId } = await addRepair(owner, { imei: '490154203237518' }, 'cancelled');
  const repair = await addRepair(owner, { customerId, imei: '490154203237518', estimateCents: 4000 });
  await owner.write('addFinding', { repairId: repair.id, area: 'board', note: 'Dead chip' });
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await control(page, 'Findings', 'region').getByText('Dead chip').click();
  await fill(page, { Note: 'Loose cable' });
  await tap(page, 'Withdrawn', 'radio');
  await confirm(page);
  await expect(control(page, 'Findings', 'region')).toContainText('Nothing found yet');

  await tap(page, 'Add part');
  await expect(sheet(page).getByRole('button', { name: /in stock/ })).toHaveText([
    /A52 screen.*Fits this device.*50\.00 SAR.*3 in stock/,
    /A14 battery/,
  ]);
  await tap(page, 'Close');
  await usePart(page);
  await expect(text(page, 'above the estimate of 40.00 SAR')).toBeVisible();
  await control(page, 'Parts', 'region').getByText('A52 screen').click();
  await tap(page, 'Remove part');
  await confirm(page, 'Remove');
  for (const [button, values] of [
    ['Add deposit', { Amount: '20' }],
    ['Add note', { Note: 'Called twice' }],
    ['Edit order', { Model: 'A53' }],
  ]) {
    await tap(page, button);
    await fill(page, values);
    await confirm(page);
  }
  await expect(control(page, 'Timeline', 'region')).toContainText(
    /from A52 to A53.*Noura.*Called twice.*Deposit taken.*back in stock.*Withdrawn.*Loose cable.*Dead chip/s,
  );

  await tap(page, 'Send WhatsApp update');
  await tap(page, 'Copy');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toContain('Estimate: 40.00 SAR. Deposit paid: 20.00 SAR.');
  await tap(page, 'Close');
  const picture = PNG.sync.read(await control(page, 'The order’s QR code', 'img').screenshot());
  expect(jsQR(new Uint8ClampedArray(picture.data), picture.width, picture.height)?.data).toBe('2');
  await control(page, 'This device’s history', 'region').getByText('#1 Samsung A52').click();
  await expect(page.getByRole('status')).toHaveText('Cancelled');
});
