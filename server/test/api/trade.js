import { randomUUID } from 'node:crypto';
import { beforeEach } from 'vitest';
import { openShop } from '../support/client';

/** An owner whose shop has a customer and three screens of cost 30 and price 50, with shortcuts for its trade. */
export async function openTrade(server, settings) {
  const owner = await openShop(server, settings);
  const customer = await owner.write('createCustomer', { name: 'أحمد علي', phone: '0501234567' });
  const categoryId = (await owner.list('/categories')).find(({ kind }) => kind === 'part').id;
  const addItem = (fields) =>
    owner.write('createItem', {
      categoryId,
      name: 'Screen A52',
      costCents: 30_00,
      priceCents: 50_00,
      qty: 3,
      ...fields,
    });
  const item = await addItem();
  const intake = { customerId: customer.id, brand: 'Samsung', model: 'A52', reportedFault: 'Cracked' };
  const cart = (qty, { id: itemId } = item) => ({ payType: 'cash', lines: [{ id: randomUUID(), itemId, qty }] });
  return Object.assign(owner, {
    customer,
    item,
    intake,
    cart,
    addItem,
    takeIn: (fields, options) => owner.write('createRepair', { ...intake, ...fields }, options),
    order: (repairId) => owner.get(`/repairs/${repairId}`),
    move: (repairId, status, fields) => owner.write('moveRepair', { repairId, status, ...fields }),
    fit: (repairId, fields) => owner.write('addPart', { repairId, itemId: item.id, qty: 1, ...fields }),
    refusal: async (...write) => (await owner.tryWrite(...write)).body.code,
    report: (period = '2027-03') => owner.get(`/reports?${period.length > 7 ? 'day' : 'month'}=${period}`),
    owed: async ({ id } = customer) => (await owner.get(`/customers/${id}`)).owedCents,
    alertsOf: async (type) =>
      (await owner.list('/alerts')).filter((alert) => alert.type === type).map(({ refId }) => refId),
    stock: async () => (await owner.get(`/items/${item.id}`)).qty,
    async deliver(repairId, total, paidCents = total) {
      await owner.write('moveRepair', { repairId, status: 'ready' });
      return owner.write('moveRepair', { repairId, status: 'delivered', expectedTotalCents: total, paidCents });
    },
    async travel(to) {
      server.travel(to);
      await owner.renew();
    },
  });
}

/** The owner of a fresh trade for each test of the file. */
export function tradeForEachTest(server) {
  let current;
  beforeEach(async () => void (current = await openTrade(server)));
  return new Proxy({}, { get: (_, name) => current[name] });
}

export const outcome = ({ status, body }) => [status, body.code];
export const idsOf = (records) => records.map(({ id }) => id);
