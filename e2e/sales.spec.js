import {
  addCustomer,
  addItem,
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
import { card, daysAgo, rows, searchBox, sell } from './trade.js';

async function addToCart(page, name) {
  await tap(page, 'Add to cart');
  await press(rows(sheet(page), name));
}

async function chooseAhmed(page) {
  await fill(page, { Customer: 'Ahmed' });
  await press(rows(page, /Ahmed Ali/));
}

test('an old sale is found by its item or its customer', async ({ page, server, owner }) => {
  const customer = await addCustomer(owner);
  await sell(owner, await addItem(owner), { customerId: customer.id, at: daysAgo(120) });
  await sell(owner, await addItem(owner, { name: 'Cable' }));
  await signIn(page, server, owner, '/sales');
  for (const [typed, found] of [
    ['screen a52', /^A52 screen/],
    ['cable', /^Cable/],
    ['ali ahmed', /^A52 screen/],
  ]) {
    await searchBox(page).fill(typed);
    await expect(rows(page, /50.00 SAR/)).toHaveText([found]);
  }
});

test('a sale by card says so, is returned to the card, and leaves the takings as they were', async ({
  page,
  server,
  owner,
}) => {
  await addItem(owner, { priceCents: 10000 });
  await sell(owner, await addItem(owner, { name: 'Cable', priceCents: 1500 }), { method: 'transfer' });
  await signIn(page, server, owner, '/new-sale');
  await addToCart(page, /A52 screen/);
  await tap(page, 'Card', 'radio');
  await tap(page, 'Complete sale');
  await expect(text(page, /^Card · /)).toBeVisible();
  await tap(page, 'Return items');
  await expect(line(page, 'To refund')).toContainText('100.00 SAR');
  await expect(sheet(page).getByRole('radio')).toHaveText(['Card', 'Cash']);
  await confirm(page, 'Confirm return');
  await expect(card(page, 'Returned')).toContainText('100.00 SAR · Card');
  await expect.poll(() => owner.list('/payments')).toHaveLength(3);
  await tap(page, 'Back');
  await tap(page, 'Reports', 'tab');
  await tap(page, 'Day', 'radio');
  await expect(card(page, 'Takings').getByRole('group')).toHaveText([
    'Cash0.00 SAR',
    'Card0.00 SAR',
    'Transfer15.00 SAR',
    'Total15.00 SAR',
  ]);
});

test('a plan in dinars has whole payments, and returning it all cancels them', async ({ page, server, owner }) => {
  await owner.write('editShop', { currency: 'IQD' });
  await addItem(owner, { priceCents: 1_750_000_000 });
  await addCustomer(owner);
  await signIn(page, server, owner, '/new-sale');
  await addToCart(page, /A52 screen/);
  await tap(page, 'Installments', 'radio');
  await chooseAhmed(page);
  await fill(page, { 'Down payment': '250,000', 'Interest rate': '10', 'Number of payments': '7' });
  const schedule = card(page, 'Schedule');
  await expect(schedule.getByText('235,714 IQD')).toHaveCount(6);
  await expect(schedule.getByText('235,716 IQD')).toHaveCount(1);
  await tap(page, 'Complete sale');
  await tap(page, 'Return items');
  await fill(page, { 'A52 screen': '2' });
  await tap(page, 'Confirm return');
  await expect(sheet(page).getByRole('alert')).toContainText('Only 1');
  await fill(page, { 'A52 screen': '1' });
  await expect(line(page, 'Off what is owed')).toContainText('1,650,000 IQD');
  await expect(line(page, 'To refund')).toContainText('250,000 IQD');
  await confirm(page, 'Confirm return');
  await expect(schedule.getByText('Cancelled')).toHaveCount(7);
  await expect(schedule).not.toContainText('Paid');
});

test('a scanner’s SKU and Enter adds that item and leaves the box ready', async ({ page, server, owner }) => {
  await addItem(owner, { sku: 'AB-100' });
  await addItem(owner, { name: 'Cable', sku: 'AB-1000', priceCents: 1500 });
  await signIn(page, server, owner, '/new-sale');
  await tap(page, 'Add to cart');
  await searchBox(page).click();
  await page.keyboard.type('AB-100\nab-1000\nAB-100\n');
  await expect(sheet(page)).toContainText('A52 screen · 2 in the cart');
  await expect(searchBox(page)).toHaveValue('');
  await page.keyboard.type('AB-10\n');
  await expect(searchBox(page)).toHaveValue('AB-10');
  await confirm(page, 'Done');
  await expect(line(page, 'Total')).toContainText('115.00 SAR');
});

test('selling an item priced 0 is asked about first', async ({ page, server, owner }) => {
  await addItem(owner, { priceCents: 0 });
  await signIn(page, server, owner, '/new-sale');
  await addToCart(page, /A52 screen/);
  await tap(page, 'Complete sale');
  await expect(sheet(page)).toContainText('A52 screen is priced at 0.');
  expect(await owner.list('/sales')).toEqual([]);
  await confirm(page, 'Yes, save it');
  await expect.poll(() => owner.list('/sales')).toMatchObject([{ totalCents: 0 }]);
});

test('a refused sale loses a line in its own form, and its payment follows it', async ({ page, server, owner }) => {
  const customer = await addCustomer(owner);
  const last = await addItem(owner, { qty: 1 });
  await addItem(owner, { name: 'Cable', priceCents: 1500 });
  await signIn(page, server, owner, '/new-sale');
  const reconnect = await cutOff(page, server);
  await addToCart(page, /A52 screen/);
  await addToCart(page, /Cable/);
  await tap(page, 'Debt', 'radio');
  await chooseAhmed(page);
  await tap(page, 'Complete sale');
  await press(rows(page, /Sale on debt/));
  await fill(page, { Amount: '20' });
  await confirm(page);
  await sell(owner, last);
  await reconnect();

  await page.goto(`${server.url}/unsent`);
  await tap(page, 'Correct');
  await expect(control(page, 'Correct sale', 'heading')).toBeVisible();
  await expect(text(page, 'Only 0 in stock')).toBeVisible();
  await tap(page, 'Remove');
  await tap(page, 'Complete sale');
  await expect.poll(() => owner.get(`/customers/${customer.id}`)).toMatchObject({ owedCents: 1500 });

  await page.goto(`${server.url}/unsent`);
  await tap(page, 'Correct');
  await expect(control(page, 'Amount', 'textbox')).toHaveValue('20.00');
  await expect(line(page, 'Still owed')).toContainText('15.00 SAR');
  await fill(page, { Amount: '15' });
  await confirm(page);
  await expect.poll(() => owner.list(`/payments?customerId=${customer.id}`)).toMatchObject([{ amountCents: 1500 }]);
});
