import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { openTrade } from '../../../server/test/api/trade';
import { stagedServer } from '../../../server/test/support/stage';
import { browserTabs } from './support/browser';
import { Device } from './support/device';

const server = stagedServer();
let owner, tabs;
const namesIn = (tab) =>
  tab
    .all('customer')
    .map(({ name }) => name)
    .sort();

beforeEach(async () => {
  owner = await openTrade(server);
  tabs = [];
  for (const storage of await browserTabs(2)) {
    const tab = await Device.of(server, owner, { storage, isBrowser: true });
    onTestFinished(storage.watch((rows) => tab.replica.reloadQueue(rows)));
    tabs.push(tab);
  }
});

test('a write made offline in one tab shows in the other, and so does discarding it', async () => {
  const key = await tabs[0].write('createSale', owner.cart(1));
  await vi.waitFor(() => expect(tabs[1].all('item')[0].qty).toBe(2), { timeout: 30_000 });
  await tabs[1].replica.discard(key);
  await vi.waitFor(() => expect(tabs[0].all('item')[0].qty).toBe(3), { timeout: 30_000 });
});

test('tabs that send and save at the same moment leave one whole cache', async () => {
  for (let round = 0; round < 4; round++) {
    for (const [index, tab] of tabs.entries())
      for (let count = 0; count < 15; count++)
        await tab.write('createCustomer', { name: `${round} ${index} ${count}` });
    await Promise.all(tabs.map((tab) => tab.settle()));
  }
  await tabs[0].settle();
  await tabs[1].restart();
  const names = (await owner.list('/customers?limit=200')).map(({ name }) => name).sort();
  expect([names.length, namesIn(tabs[1]), tabs[1].replica.writes]).toEqual([121, names, []]);
});

test('a tab leaves the saving to one that is doing it, and takes over once that has stopped', async () => {
  const [saver, other] = [tabs[0], tabs[1]];
  await owner.write('createCustomer', { name: 'First' });
  await saver.settle();
  await owner.write('createCustomer', { name: 'Second' });
  await other.sync.pull();
  expect([await other.replica.save(true), await other.replica.save(true)]).toEqual([false, true]);
  await saver.restart();
  expect(namesIn(saver)).toContain('Second');
});
