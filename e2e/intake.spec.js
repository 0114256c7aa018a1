import { addRepair, confirm, control, expect, fill, press, printed, sheet, signIn, tap, test, text } from './shop.js';

const IMEI = '490154203237518';
const OTHER_IMEI = '356938035643809';
const newest = async (owner) => (await owner.list('/repairs'))[0];

async function deliveredRepair(owner, fields) {
  const { id: repairId } = await addRepair(owner, { imei: IMEI, ...fields }, 'ready');
  await owner.write('addFinding', { repairId, area: 'screen', note: 'Dead touch', outcome: 'fixed' });
  return owner.write('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 0, paidCents: 0 });
}

test('what was left, the shelf and a timed promise are chips, and another phone keeps the customer', async ({
  page,
  server,
  owner,
}) => {
  const { customerId } = await addRepair(owner, { shelf: 'B2' });
  await owner.write('editShop', { terms: 'Collect within 90 days.' });
  await signIn(page, server, owner, `/new-repair?customerId=${customerId}`);
  for (const chip of ['Samsung', 'A52', 'In an hour', 'B2']) await tap(page, chip, 'radio');
  for (const chip of ['No power', 'SIM', 'Charger']) await tap(page, chip, 'checkbox');
  const promisedTime = await page.getByLabel('Promised time').inputValue();
  expect(promisedTime).toMatch(/^\d\d:\d[05]$/);
  await tap(page, 'Save repair');
  await tap(page, 'Print');
  await expect(printed(page)).toContainText(/SIM, Charger.*Collect within 90 days.*Customer’s signature/s);
  await expect
    .poll(() => newest(owner))
    .toMatchObject({ number: 2, shelf: 'B2', leftWith: 'SIM, Charger', promisedTime });

  await tap(page, 'Another phone for this customer');
  await fill(page, { Brand: 'Apple', Model: 'iPhone 13', 'Reported fault': 'No sound' });
  await tap(page, 'Save repair');
  await expect.poll(() => newest(owner)).toMatchObject({ number: 3, customerId, leftWith: null });
});

test('“Came back” starts a covered intake, and the two orders link to each other', async ({ page, server, owner }) => {
  const first = await deliveredRepair(owner, { warrantyDays: 30 });
  await signIn(page, server, owner, `/repairs/${first.id}`);
  await expect(control(page, 'Warranty', 'region')).toContainText('Under warranty through');
  await tap(page, 'Came back');
  await tap(page, 'Broken screen', 'checkbox');
  await tap(page, 'Save repair');
  await confirm(page, 'Close');
  const { customerId, imei, model, warrantyUntil } = first;
  await expect
    .poll(() => newest(owner))
    .toMatchObject({ comebackOf: first.id, underWarranty: true, customerId, imei, model, warrantyUntil });
  await expect(control(page, 'Warranty', 'region')).toContainText('Dead touch');
  await tap(page, /^Comeback of #1/);
  await tap(page, /^Came back as #2/);
  await expect(control(page, '#2 Samsung A52', 'heading')).toBeVisible();
});

test('a known IMEI says that it is covered, and the user can say that this fault is not', async ({
  page,
  server,
  owner,
}) => {
  const { id, customerId } = await deliveredRepair(owner, { warrantyDays: 30 });
  await signIn(page, server, owner, '/new-repair');
  await fill(page, { 'IMEI or serial': IMEI, 'Reported fault': 'Dropped in water' });
  await expect(text(page, /Under warranty through/)).toBeVisible();
  await tap(page, 'Came back');
  await tap(page, 'Not covered', 'radio');
  await tap(page, 'Save repair');
  await expect.poll(() => newest(owner)).toMatchObject({ comebackOf: id, customerId, underWarranty: false });
});

test('a filled-in model follows the IMEI, a typed one stays, and the whole history is reachable', async ({
  page,
  server,
  owner,
}) => {
  const { customerId } = await addRepair(owner, { imei: OTHER_IMEI, brand: 'Apple', model: 'iPhone 13' });
  for (let count = 0; count < 7; count++) await addRepair(owner, { customerId, imei: IMEI }, 'cancelled');
  await signIn(page, server, owner, '/new-repair');
  const model = control(page, 'Model', 'textbox');
  for (const [imei, filled] of [
    [OTHER_IMEI, 'iPhone 13'],
    ['356938035643817', ''],
    [IMEI, 'A52'],
  ]) {
    await fill(page, { 'IMEI or serial': imei });
    await expect(model).toHaveValue(filled);
  }
  await tap(page, 'Show more');
  await expect(control(page, 'This device’s history', 'region').getByRole('button', { name: /^#\d/ })).toHaveCount(7);

  await fill(page, { Model: 'A53', 'IMEI or serial': OTHER_IMEI });
  await expect(text(page, 'Last time this was entered as Apple iPhone 13.')).toBeVisible();
  await expect(model).toHaveValue('A53');
  await tap(page, 'Use that');
  await expect(model).toHaveValue('iPhone 13');
});

test('an open order moves to another customer with its deposit, and loses its passcode', async ({
  page,
  server,
  owner,
}) => {
  const repair = await addRepair(owner, { depositCents: 50_00, passcodeNote: '1234' });
  const { id: customerId } = await owner.write('createCustomer', { name: 'Sara Hassan' });
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await tap(page, /^Edit/);
  await tap(page, 'Change');
  await fill(page, { Customer: 'sara' });
  await press(text(page, 'Sara Hassan'));
  await expect(sheet(page)).toContainText('The deposit of 50.00 SAR moves with the order.');
  await tap(page, 'Erase the passcode', 'checkbox');
  await fill(page, { 'Warranty in days': '٩٠' });
  await confirm(page);
  await expect.poll(() => newest(owner)).toMatchObject({ customerId, hasPasscode: false, warrantyDays: 90 });
  expect(await owner.list(`/payments?customerId=${customerId}`)).toMatchObject([{ amountCents: 50_00 }]);
});
