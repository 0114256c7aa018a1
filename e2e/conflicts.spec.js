import { PASSWORD } from '../server/test/support/client.js';
import { secondDevice } from './devices.js';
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
  sheet,
  signIn,
  tap,
  test,
  text,
  usePart,
} from './shop.js';

const lossNotice = (page) => line(page, 'Edited on two devices at once');
const refusalNotice = (page) => line(page, 'Needs attention');
const unsentNotice = (page) => line(page, 'Not sent yet');

async function editModel(page, Model) {
  await tap(page, 'Edit order');
  await fill(page, { Model });
  await confirm(page);
}

/** The owner's device and a member of staff's, both on this screen and offline. */
async function twoOffline({ page, browser, server, owner }, path) {
  await signIn(page, server, owner, path);
  const other = await secondDevice(browser, server, await owner.invite(), path);
  return { other, reconnect: await cutOff(page, server), reconnectOther: await cutOff(other, server) };
}

async function signInHere(page, { email }) {
  await fill(page, { 'E-mail': email, Password: PASSWORD });
  await tap(page, 'Sign in');
}

test('a value lost in a conflict stays on show to both members until each has dealt with it', async ({
  page,
  browser,
  server,
  owner,
}) => {
  const path = `/repairs/${(await addRepair(owner)).id}`;
  const { other, reconnect, reconnectOther } = await twoOffline({ page, browser, server, owner }, path);
  await editModel(page, 'A53');
  await editModel(other, 'A54');
  await reconnect();
  await expect.poll(() => owner.get(path)).toMatchObject({ model: 'A53' });
  await reconnectOther();
  for (const device of [page, other]) {
    await expect(lossNotice(device)).toContainText(/Model.*KeptA54.*Not keptA53/);
    await device.reload();
    await tap(device, '1 needs attention');
    await expect(lossNotice(device)).toContainText(/#1 Samsung A54 · Model.*Not keptA53/);
  }

  await tap(other, 'Dismiss');
  await expect(text(other, 'Everything is sent')).toBeVisible();
  await tap(page, 'Use it instead');
  await expect(text(page, 'Everything is sent')).toBeVisible();
  await tap(other, 'Back');
  await expect(control(other, '#1 Samsung A53', 'heading')).toBeVisible();
  await expect(lossNotice(other)).toHaveCount(0);
});

test('of two members who share a phone, the later edit wins though it is sent first', async ({
  page,
  server,
  owner,
}) => {
  const path = `/repairs/${(await addRepair(owner)).id}`;
  const partner = await owner.invite('owner');
  const handOverTo = async (member) => {
    await page.goto(`${server.url}/settings`);
    await tap(page, 'Sign out');
    if (member === partner) await confirm(page, 'Sign out');
    await expect(text(page, 'Welcome back')).toBeVisible();
    await page.unrouteAll();
    await signIn(page, server, member, path);
  };
  await signIn(page, server, owner, path);
  await cutOff(page, server);
  await editModel(page, 'A53');
  await handOverTo(partner);
  await editModel(page, 'A54');
  await expect.poll(() => owner.get(path)).toMatchObject({ model: 'A54' });
  await handOverTo(owner);
  await expect(lossNotice(page)).toContainText(/KeptA54.*Not keptA53/);
  expect(await owner.get(path)).toMatchObject({ model: 'A54' });
});

test('two devices that each correct the stock from 10 to 7 leave 7', async ({ page, browser, server, owner }) => {
  const { id } = await addItem(owner, { qty: 10 });
  const { other, reconnect, reconnectOther } = await twoOffline({ page, browser, server, owner }, `/inventory/${id}`);
  for (const device of [page, other]) {
    await tap(device, 'Edit item');
    await fill(device, { Quantity: '7' });
    await confirm(device);
    await expect(unsentNotice(device)).toContainText('Change in quantity -3');
  }
  await Promise.all([reconnect(), reconnectOther()]);
  for (const device of [page, other]) {
    await device.goto(`${server.url}/unsent`);
    await expect(text(device, 'Everything is sent')).toBeVisible();
  }
  expect(await owner.get(`/items/${id}`)).toMatchObject({ qty: 7 });
});

test('150.00 SAR queued before a change to JOD needs attention, and is corrected as it was typed', async ({
  page,
  server,
  owner,
}) => {
  await signIn(page, server, owner, '/expenses');
  const reconnect = await cutOff(page, server);
  await tap(page, 'Add expense');
  await fill(page, { Category: 'Rent', Amount: '150' });
  await confirm(page);
  await owner.write('editShop', { currency: 'JOD' });
  await reconnect();
  await tap(page, '1 needs attention');
  await expect(refusalNotice(page)).toContainText(/Amount 150\.00\sSAR.*typed in SAR, but the shop now uses JOD/);
  expect(await owner.list('/expenses')).toEqual([]);
  await tap(page, 'Correct');
  await expect(control(page, 'Amount', 'textbox')).toHaveValue(/^150(\.00)?$/);
  await fill(page, { Amount: '28.35' });
  await confirm(page, 'Send again');
  await expect.poll(() => owner.list('/expenses')).toMatchObject([{ amountCents: 28_350 }]);
});

test('an offline intake is saved though its customer was deleted meanwhile', async ({ page, server, owner }) => {
  const { id } = await addCustomer(owner);
  await signIn(page, server, owner, `/new-repair?customerId=${id}`);
  const reconnect = await cutOff(page, server);
  await fill(page, { Brand: 'Samsung', Model: 'A52', 'Reported fault': 'Broken screen' });
  await tap(page, 'Save repair');
  await tap(page, 'Close');
  await owner.write('deleteCustomer', { id });
  await reconnect();
  await expect(control(page, '#1 Samsung A52', 'heading')).toBeVisible();
  expect(await owner.list('/customers')).toMatchObject([{ id, name: 'Ahmed Ali' }]);
});

test('a queued move that the order has passed is done with, and its part goes on', async ({ page, server, owner }) => {
  const { id } = await addRepair(owner);
  await addItem(owner);
  await signIn(page, server, owner, `/repairs/${id}`);
  const reconnect = await cutOff(page, server);
  await tap(page, 'Start diagnosis');
  await confirm(page, 'Start diagnosis');
  await usePart(page);
  await owner.write('moveRepair', { repairId: id, status: 'repairing' });
  await tap(page, 'Offline · 2 waiting');
  await reconnect();
  await expect(text(page, 'Everything is sent')).toBeVisible();
  expect(await owner.get(`/repairs/${id}`)).toMatchObject({ status: 'repairing', parts: [{ qty: 1 }] });
});

test('the last part, used on both devices, needs attention on the later until it is corrected', async ({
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
  await expect.poll(() => owner.get(`/items/${item.id}`)).toMatchObject({ qty: 0 });
  await reconnect();
  await expect(refusalNotice(page)).toContainText(/1 × A52 screen.*Only 0 in stock/);
  await tap(page, 'Correct');
  await owner.write('adjustStock', { itemId: item.id, type: 'purchase', qtyDelta: 2 });
  await expect(sheet(page)).toContainText('2 in stock');
  await confirm(page, 'Add part');
  await expect.poll(() => owner.get(`/repairs/${first.id}`)).toMatchObject({ parts: [{ qty: 1 }] });
  await expect(refusalNotice(page)).toHaveCount(0);
});

test('a phone handed over after a part that is then refused says so, and Correct shows what will be owed', async ({
  page,
  server,
  owner,
}) => {
  const [item, { id }] = [await addItem(owner, { qty: 1 }), await addRepair(owner, { laborCents: 100_00 }, 'ready')];
  await signIn(page, server, owner, `/repairs/${id}`);
  const reconnect = await cutOff(page, server);
  await usePart(page);
  await tap(page, 'Deliver');
  await tap(page, 'Deliver');
  await expect(sheet(page)).toContainText('Delivery slip');
  await tap(page, 'Close');
  await owner.write('adjustStock', { itemId: item.id, type: 'return', qtyDelta: -1 });
  await owner.write('editRepair', { repairId: id, laborCents: 180_00 });
  await reconnect();
  await expect(refusalNotice(page)).toContainText('Only 0 in stock');
  await expect(text(page, /150\.00 SAR was taken/)).toBeVisible();

  await tap(page, 'Discard');
  await confirm(page, 'Discard');
  await expect(refusalNotice(page)).toContainText(/Paid now 150\.00\sSAR.*The total has changed/);
  await tap(page, 'Correct');
  await expect(line(page, 'Will be owed')).toContainText('30.00 SAR');
  await tap(page, 'Deliver');
  await expect.poll(() => owner.list('/debts')).toMatchObject([{ amountCents: 30_00 }]);
  expect(await owner.list('/payments')).toMatchObject([{ amountCents: 150_00 }]);
});

const STALLS = {
  hangs: () => undefined,
  'answers 429': (route) =>
    route.fulfill({ status: 429, json: { code: 'too_fast', problems: [{ code: 'too_fast' }] } }),
};

for (const [fault, stall] of Object.entries(STALLS)) {
  test(`a payment shows as unsent, with its amount, while the network ${fault}`, async ({ page, server, owner }) => {
    const { id } = await addCustomer(owner);
    await owner.write('createDebt', { customerId: id, amountCents: 300_00 });
    await signIn(page, server, owner, `/customers/${id}`);
    await page.route(/\/writes$/, stall);
    await tap(page, 'Record payment');
    await fill(page, { Amount: '120' });
    await confirm(page);
    await expect(unsentNotice(page)).toContainText('Record payment · Amount 120.00 SAR · Cash', { timeout: 20_000 });
    await expect(text(page, /1 (not sent yet|waiting)/)).toBeVisible();
    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await page.goto(`${server.url}/unsent`);
    await expect(text(page, 'Everything is sent')).toBeVisible();
    expect(await owner.list('/payments')).toMatchObject([{ amountCents: 120_00 }]);
  });
}

test('a half-filled form is still there after a sign-in that expired over it', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `/new-repair?customerId=${(await addCustomer(owner)).id}`);
  await fill(page, { Brand: 'Samsung', Model: 'A52' });
  await page.route(/\/(shops\/|auth\/refresh)/, (route) =>
    route.fulfill({ status: 401, json: { code: 'signed_out', problems: [{ code: 'signed_out' }] } }),
  );
  // News ends the request that was already waiting, so the next one meets the refusal.
  await addItem(owner);
  await expect(text(page, 'Please sign in')).toBeVisible();
  await page.unrouteAll();
  await signInHere(page, owner);
  await expect(control(page, 'Model', 'textbox')).toHaveValue('A52');
  await fill(page, { 'Reported fault': 'Broken screen' });
  await tap(page, 'Save repair');
  await expect.poll(() => owner.list('/repairs')).toMatchObject([{ brand: 'Samsung', model: 'A52' }]);
});
