import {
  addCustomer,
  addRepair,
  confirm,
  control,
  expect,
  fill,
  line,
  printed,
  sheet,
  signIn,
  tap,
  test,
  text,
} from './shop.js';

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
