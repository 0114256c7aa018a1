import { randomUUID } from 'node:crypto';
import { DAY_MS, isoTime } from '@repair-shop/core';
import { storedText } from './device-storage.js';
import { addCustomer, addItem, cutOff, expect, signIn, test, text } from './shop.js';

const longAgo = { at: isoTime(Date.now() - 730 * DAY_MS) };
const search = (page, words) => page.getByRole('searchbox').filter({ visible: true }).fill(words);

test('orders from two years ago are found page by page, and offline the list does not say there are none', async ({
  page,
  server,
  owner,
}) => {
  for (const [name, count] of Object.entries({ Mohammed: 1, 'Mohammed Saleh': 55 })) {
    const { id: customerId } = await owner.write('createCustomer', { name }, longAgo);
    for (let made = 0; made < count; made++) {
      const order = { customerId, brand: 'Nokia', model: `G${count}-${made}`, reportedFault: 'Dead' };
      const { id: repairId } = await owner.write('createRepair', order, longAgo);
      await owner.write('moveRepair', { repairId, status: 'cancelled' }, longAgo);
    }
  }
  await signIn(page, server, owner, '/repairs');
  expect(await storedText(page)).not.toContain('Nokia');
  await search(page, 'mohammed');
  const rows = page.getByRole('button', { name: /Nokia/ });
  await expect(rows.first()).toContainText('G1-0');
  await expect(rows.nth(1)).toContainText('G55-54');
  await rows.first().hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(text(page, 'G55-0')).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [50] });

  const reconnect = await cutOff(page, server);
  await search(page, 'mohammed');
  await expect(text(page, 'This needs the server')).toBeVisible();
  await expect(text(page, 'Nothing found')).toHaveCount(0);
  await reconnect();
  await expect(rows.first()).toContainText('G1-0');
});

test('a sale that is not on the device is found by the last of its many items', async ({ page, server, owner }) => {
  const lines = [];
  for (const name of ['Cable', 'Case', 'Glass', 'Charger'])
    lines.push({ id: randomUUID(), itemId: (await addItem(owner, { name })).id, qty: 1 });
  await owner.write('createSale', { customerId: (await addCustomer(owner)).id, payType: 'cash', lines }, longAgo);
  await signIn(page, server, owner, '/sales');
  await search(page, 'battery ahmed');
  await expect(text(page, 'Nothing found')).toBeVisible();
  await search(page, 'charger ahmed');
  await expect(text(page, 'Ahmed Ali')).toBeVisible();
});
