import { DAY_MS } from '@repair-shop/core';
import { Dice } from '../../src/demo/dice';
import { Ledger } from '../../src/demo/ledger';
import { ShopWriter } from '../../src/store/writer';

/** The most that a device is stated to hold. */
export const AT_THE_LIMITS = {
  customers: 20_000,
  items: 10_000,
  openOrders: 3000,
  plans: 2000,
  closedOrders: 2000,
  sales: 2000,
};

const FIRST_NAMES = ['Ahmed', 'Sara', 'Khalid', 'Noura', 'محمد', 'فاطمة', 'عبدالله', 'ريم'];
const FAMILY_NAMES = ['Al-Harbi', 'Al-Qahtani', 'Hassan', 'Saleh', 'الغامدي', 'العتيبي', 'الشهري'];
const PARTS = ['Screen', 'Battery', 'Charging port', 'Back glass', 'Camera'];

export const phoneOf = (index) => `050${1_000_000 + index}`;

/** Fills an owner's new shop through the real actions, the oldest records first. Counts that are left out are 0. */
export async function fillShop(database, { shop, member }, counts, now = Date.now()) {
  const { customers = 1, items = 1, openOrders = 0, plans = 0, closedOrders = 0, sales = 0 } = counts;
  const dice = new Dice(1);
  const ledger = new Ledger(shop, member.id, dice);
  const write = (action, input, daysAgo) => ledger.write(action, input, now - daysAgo * DAY_MS);
  async function make(action, input, daysAgo) {
    const id = dice.id();
    await write(action, { id, ...input }, daysAgo);
    return id;
  }
  async function times(count, work) {
    const results = [];
    while (results.length < count) results.push(await work(results.length));
    return results;
  }

  await database.write(async (connection) => {
    const writer = await ShopWriter.lock(database, connection, shop.id);
    const [category] = await writer.find('category', { kind: 'part' });
    ledger.put('category', category);
    ledger.put('member', member);
    await ledger.batch(writer, async () => {
      const customerIds = await times(customers, (index) =>
        make(
          'createCustomer',
          { name: `${dice.pick(FIRST_NAMES)} ${dice.pick(FAMILY_NAMES)}`, phone: phoneOf(index) },
          700,
        ),
      );
      const stocked = { categoryId: category.id, costCents: 30_00, priceCents: 50_00, qty: 5000 };
      const itemIds = await times(items, (index) =>
        make('createItem', { ...stocked, name: `${PARTS[index % PARTS.length]} M${index}`, sku: `SKU-${index}` }, 600),
      );
      const lines = () => [{ id: dice.id(), itemId: dice.pick(itemIds), qty: 2 }];
      async function readyOrder(daysAgo) {
        const device = { brand: 'Samsung', model: `A${dice.between(10, 73)}`, reportedFault: 'The screen is cracked' };
        const repairId = await make(
          'createRepair',
          { ...device, customerId: dice.pick(customerIds), laborCents: 100_00, depositCents: 20_00 },
          daysAgo,
        );
        await make('addFinding', { repairId, area: 'screen', note: 'Dead below the crack' }, daysAgo);
        await make('addPart', { repairId, itemId: dice.pick(itemIds), qty: 1 }, daysAgo);
        await write('moveRepair', { repairId, status: 'ready' }, daysAgo);
        return repairId;
      }
      await times(openOrders, (index) => readyOrder(200 * (1 - index / openOrders)));
      const plan = { downCents: 10_00, ratePct: 10, count: 6, period: 'month' };
      await times(plans, () =>
        make('createSale', { customerId: dice.pick(customerIds), payType: 'installment', plan, lines: lines() }, 25),
      );
      await times(closedOrders, async () =>
        write(
          'moveRepair',
          { repairId: await readyOrder(21), status: 'delivered', expectedTotalCents: 150_00, paidCents: 130_00 },
          20,
        ),
      );
      await times(sales, () => make('createSale', { payType: 'cash', lines: lines() }, 10));
    });
  });
}
