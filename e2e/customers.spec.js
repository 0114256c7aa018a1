import {
  addCustomer,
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
import { card, daysAgo, rows } from './trade.js';

test('offline, the customer named just Mohammed comes first and all 61 can be reached', async ({
  page,
  server,
  owner,
}) => {
  await owner.write('createCustomer', { name: 'Khalid Saad Al-Harbi', phone: '0557654321' });
  await owner.write('createCustomer', { name: 'Mohammed' });
  for (let count = 1; count <= 60; count++) await owner.write('createCustomer', { name: `Mohammed ${count}` });
  await signIn(page, server, owner);
  await cutOff(page, server);
  await tap(page, 'Add debt');
  await fill(page, { Customer: 'Mohammed' });
  const matches = rows(sheet(page), /^Mohammed/);
  await expect(matches.first()).toHaveAccessibleName('Mohammed');
  for (const count of [24, 44, 61]) {
    await tap(page, 'Show more');
    await expect(matches).toHaveCount(count);
  }
  for (const typed of ['Khalid Alharbi', '055 765 4321']) {
    await fill(page, { Customer: typed });
    await expect(rows(sheet(page), /Khalid Saad Al-Harbi/)).toBeVisible();
  }
});

test('a known phone offers its customer, and a relative can still share it', async ({ page, server, owner }) => {
  const known = await owner.write('createCustomer', { name: 'Ahmed Ali', phone: '0501234583' });
  await signIn(page, server, owner);
  await tap(page, 'Add debt');
  await fill(page, { Customer: 'Abu Omar', Amount: '40' });
  await press(rows(sheet(page), 'New customer'));
  await fill(page, { Phone: '(+966) 501234583' });
  await press(rows(sheet(page), /Ahmed Ali/));
  await confirm(page);
  await expect.poll(() => owner.list('/customers')).toMatchObject([{ id: known.id, owedCents: 4000 }]);

  await tap(page, 'New customer');
  await fill(page, { Name: 'Omar Ahmed', Phone: '(+966) 501234583' });
  await expect(sheet(page)).toContainText(/This number is already on file.*Ahmed Ali/);
  await confirm(page);
  await expect
    .poll(() => owner.list('/customers'))
    .toMatchObject([{ name: 'Omar Ahmed', phone: '+966501234583' }, { id: known.id }]);
});

test('the owner merges two customers, and lands on the one who was kept', async ({ page, server, owner }) => {
  const kept = await addCustomer(owner);
  const twin = await owner.write('createCustomer', { name: 'Ahmad', phone: '0501234567' });
  await owner.write('createDebt', { customerId: kept.id, amountCents: 10000 });
  await owner.write('createDebt', { customerId: twin.id, amountCents: 5000 });
  await addRepair(owner, { customerId: twin.id });
  await signIn(page, server, owner, `/customers/${twin.id}`);
  await tap(page, 'Merge into another customer');
  await press(rows(sheet(page), /Ahmed Ali/));
  await expect(line(page, 'Owed together')).toContainText('150.00 SAR');
  await confirm(page, 'Merge customers');
  await expect(control(page, 'Ahmed Ali', 'heading')).toBeVisible();
  await expect(line(page, 'Still owed')).toContainText('150.00 SAR');
  await expect(card(page, 'Repairs')).toContainText('Samsung A52');
  await expect.poll(() => owner.list('/customers')).toMatchObject([{ id: kept.id, owedCents: 15000 }]);
});

test('a customer with an open order stays; an archived one is listed and brought back', async ({
  page,
  server,
  owner,
}) => {
  const repair = await addRepair(owner);
  await signIn(page, server, owner, '/customers');
  await press(rows(page, /Ahmed Ali/));
  await tap(page, 'Delete customer');
  await confirm(page, 'Delete');
  await expect(text(page, /has an open/)).toBeVisible();
  await owner.write('moveRepair', { repairId: repair.id, status: 'cancelled' });
  await expect(card(page, 'Repairs')).toContainText('Cancelled');
  await tap(page, 'Delete customer');
  await confirm(page, 'Delete');
  await expect(text(page, 'No customers yet')).toBeVisible();
  await tap(page, 'Archived', 'checkbox');
  await press(rows(page, /Ahmed Ali/));
  await tap(page, 'Bring back');
  await expect(control(page, 'Delete customer')).toBeVisible();
  await expect.poll(() => owner.list('/customers')).toMatchObject([{ archived: false }]);
});

test('the Owes filter finds a mistyped debt, which the owner voids', async ({ page, server, owner }) => {
  const { id } = await addCustomer(owner);
  await owner.write('createCustomer', { name: 'Sara Hassan' });
  await owner.write('createDebt', { customerId: id, amountCents: 500_000 });
  await signIn(page, server, owner, '/customers');
  await tap(page, 'Owes 1', 'checkbox');
  await expect(rows(page, /Sara Hassan/)).toHaveCount(0);
  await press(rows(page, /Ahmed Ali/));
  await press(rows(card(page, 'Debts'), /5,000.00/));
  await tap(page, 'Void debt');
  await expect(sheet(page)).toContainText('5,000.00 SAR is no longer owed');
  await confirm(page, 'Void debt');
  await expect(card(page, 'Debts')).toContainText('Cancelled');
  await expect(line(page, 'Still owed')).toHaveText('Still owed0.00 SAR');
  await expect.poll(() => owner.get(`/customers/${id}`)).toMatchObject({ owedCents: 0 });
});

test('staff can neither merge nor void, and a payment before its debt is asked about', async ({
  page,
  server,
  owner,
}) => {
  const { id } = await addCustomer(owner);
  await owner.write('createDebt', { customerId: id, amountCents: 30000 });
  await signIn(page, server, await owner.invite(), `/customers/${id}`);
  await press(rows(card(page, 'Debts'), /300.00/));
  await sheet(page).getByLabel('Date').fill(daysAgo(5).slice(0, 10));
  await expect(page.getByText(/Void debt|Merge into/)).toHaveCount(0);
  await tap(page, 'Save');
  await expect(sheet(page)).toContainText('is before this was owed');
  expect(await owner.list('/payments')).toEqual([]);
});

test('a long list of debts is drawn a screenful at a time', async ({ page, server, owner }) => {
  const { id } = await addCustomer(owner);
  for (let count = 1; count <= 200; count++)
    await owner.write('createDebt', { customerId: id, amountCents: 100, note: `Slate ${count}` });
  await signIn(page, server, owner, `/customers/${id}`);
  const debts = rows(page, /^Slate/);
  await expect(debts).toHaveCount(5);
  await expect(debts.first()).toHaveAccessibleName(/^Slate 1 /);
  await tap(page, 'See all');
  await expect(rows(page, /^Slate 8 /)).toBeVisible();
  expect(await debts.count()).toBeLessThan(100);
});
