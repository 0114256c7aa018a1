import { PASSWORD } from '../server/test/support/client.js';
import {
  confirm,
  control,
  expect,
  fill,
  line,
  sheet,
  signUpAndSetUp,
  takeIn,
  tap,
  test,
  text,
  usePart,
} from './shop.js';

async function stock(page, values, kind = 'Part') {
  await tap(page, 'Add item');
  await tap(page, kind, 'radio');
  await fill(page, values);
  await confirm(page);
}

async function move(page, button, confirmation = button) {
  await tap(page, button);
  await confirm(page, confirmation);
}

async function fillCart(page, name) {
  await tap(page, 'Sales', 'tab');
  await tap(page, 'New sale');
  await tap(page, 'Add to cart');
  await sheet(page).getByText(name).click();
}

async function joinAsStaff(owner, browser, server) {
  await tap(owner, 'Settings');
  await tap(owner, 'Invite');
  await fill(owner, { Name: 'Sami' });
  await tap(owner, 'Make a code');
  const code = await text(owner, /^\w{4}-\w{4}-\w{4}$/).textContent();
  await tap(owner, 'Close');
  await tap(owner, 'Back');
  const staff = await (await browser.newContext()).newPage();
  await staff.goto(server.url);
  await tap(staff, 'New here? Sign up');
  await fill(staff, { 'E-mail': 'sami@example.com', Password: PASSWORD, 'Invite code': code.toLowerCase() });
  await tap(staff, 'Create account');
  return staff;
}

test('a first day, worked by the owner and a new member of staff, adds up', async ({ page, browser, server }) => {
  test.slow();
  await signUpAndSetUp(page, server);
  await stock(page, { Name: 'A52 screen', Cost: '30', Price: '50', Quantity: '3', 'Minimum quantity': '2' });
  await stock(page, { Name: 'Used A14', Cost: '400', Price: '500', Quantity: '2' }, 'Device');
  await stock(page, { Name: 'Cable', Cost: '5', Price: '15', Quantity: '10' }, 'Accessory');
  const staff = await joinAsStaff(page, browser, server);

  await test.step('staff take in a phone and repair it', async () => {
    await takeIn(staff, { Estimate: '150', Deposit: '30', 'Passcode note': '2580' });
    await tap(staff, 'Close');
    await move(staff, 'Start diagnosis');
    await tap(staff, 'Add finding');
    await tap(staff, 'Screen', 'radio');
    await confirm(staff);
    await move(staff, 'Start repair');
    await usePart(staff);
    await tap(staff, 'Edit order');
    await tap(staff, 'Erase the passcode', 'checkbox');
    await confirm(staff);
    await expect(control(staff, 'Show passcode')).toHaveCount(0);
    await move(staff, 'Mark ready', 'All fixed, mark ready');
  });

  await test.step('the bill is the estimate, and delivery leaves a debt', async () => {
    await tap(staff, 'Deliver');
    await expect(line(staff, 'Total')).toContainText('150.00 SAR');
    await fill(staff, { 'Paid now': '70' });
    await tap(staff, 'Deliver');
    await expect(sheet(staff)).toContainText('Delivery slip');
    await tap(staff, 'Close');
    await expect(line(staff, 'Still owed')).toContainText('50.00 SAR');
    await tap(staff, 'Back');
  });

  await test.step('staff sell two cables, take one back and collect the debt', async () => {
    await fillCart(staff, 'Cable');
    await tap(staff, 'More: Cable');
    await tap(staff, 'Complete sale');
    await move(staff, 'Return items', 'Confirm return');
    await tap(staff, 'Back');
    await tap(staff, 'Customers', 'tab');
    await text(staff, 'Sara Hassan').click();
    await tap(staff, 'Record payment');
    await tap(staff, 'In full', 'radio');
    await confirm(staff);
    await expect(line(staff, 'Still owed')).toHaveText('Still owed0.00 SAR');
  });

  await test.step('the owner sells a phone by installments and pays for tea', async () => {
    await tap(page, 'Expenses');
    await tap(page, 'Add expense');
    await fill(page, { Category: 'Tea', Amount: '12,5' });
    await confirm(page);
    await tap(page, 'Back');
    await fillCart(page, 'Used A14');
    await tap(page, 'Installments', 'radio');
    await fill(page, { Customer: '0551234567', 'Down payment': '100', 'Interest rate': '10' });
    await text(page, 'Sara Hassan').click();
    await tap(page, 'Complete sale');
    await expect(line(page, 'Still owed')).toContainText('440.00 SAR');
    await tap(page, 'Back');
  });

  await tap(page, 'Reports', 'tab');
  await expect(line(page, 'Revenue')).toContainText('665.00 SAR');
  await expect(line(page, 'Cost of goods')).toContainText('435.00 SAR');
  await expect(line(page, 'Profit')).toContainText('217.50 SAR');
  await tap(page, 'Alerts 1');
  await expect(text(page, 'A52 screen · 2 in stock')).toBeVisible();
  await expect(line(staff, 'Still owed')).toContainText('440.00 SAR');
});
