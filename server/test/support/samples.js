import { randomInt, randomUUID as newId } from 'node:crypto';
import { PNG } from 'pngjs';

const USES_OF_AN_ORDER = 4;
const digits = (count) => Array.from({ length: count }, () => randomInt(10)).join('');

export const pngOf = (width, height = width) => PNG.sync.write(new PNG({ width, height }));

/** A valid input for every action, with every id that it can take. Each first makes the records that it needs. */
const INPUTS = {
  createRepair: async (shop) => ({
    id: newId(),
    customerId: await shop.customerId(),
    technicianId: shop.client.member.id,
    brand: 'Samsung',
    model: 'A52',
    imei: `35260911${digits(7)}`,
    reportedFault: 'The screen is cracked',
    laborCents: 10_000,
  }),
  editRepair: async (shop) => ({
    repairId: await shop.repairId(),
    technicianId: shop.client.member.id,
    laborCents: randomInt(1, 50_000),
  }),
  moveRepair: async (shop) => ({ repairId: await shop.idOf('createRepair'), status: 'diagnosing' }),
  addRepairEvent: async (shop) => ({ repairId: await shop.repairId(), id: newId(), kind: 'note', note: 'Called' }),
  addFinding: async (shop) => ({ repairId: await shop.repairId(), id: newId(), area: 'screen', note: 'No touch' }),
  async editFinding(shop) {
    const { repairId, id } = await shop.make('addFinding');
    return { repairId, id, outcome: 'fixed' };
  },
  async addPart(shop) {
    const { repairId, id: findingId } = await shop.make('addFinding');
    return { repairId, id: newId(), itemId: await shop.itemId(), qty: 1, findingId };
  },
  async editPart(shop) {
    const { repairId, id, findingId } = await shop.make('addPart');
    return { repairId, id, findingId, qty: 2 };
  },
  async removePart(shop) {
    const { repairId, id } = await shop.make('addPart');
    return { repairId, id };
  },
  wantPart: async (shop) => ({
    repairId: await shop.repairId(),
    id: newId(),
    itemId: await shop.idOf('createItem', { qty: 0 }),
    qty: 1,
  }),
  async editWantedPart(shop) {
    const { repairId, id } = await shop.make('wantPart');
    return { repairId, id, ordered: true };
  },
  async dropWantedPart(shop) {
    const { repairId, id } = await shop.make('wantPart');
    return { repairId, id };
  },
  holdRepair: async (shop) => ({ repairId: await shop.idOf('createRepair'), reason: 'outside', note: 'Board repair' }),
  liftHold: async (shop) => ({ repairId: await shop.idOf('holdRepair') }),
  settlePrice: async (shop) => ({ repairId: await shop.repairId(), totalCents: randomInt(1, 50_000) }),
  returnUnrepaired: async (shop) => ({ repairId: await shop.idOf('createRepair'), reason: 'declined', feeCents: 2000 }),
  resumeRepair: async (shop) => ({ repairId: await shop.idOf('returnUnrepaired') }),
  async adjustRepair(shop) {
    const repairId = await shop.idOf('moveRepair', { status: 'ready' });
    await shop.client.write('moveRepair', {
      repairId,
      status: 'delivered',
      expectedTotalCents: 10_000,
      paidCents: 9000,
    });
    return { repairId, id: newId(), amountCents: -2000, reason: 'Charged twice', method: 'card' };
  },
  addPhoto: async (shop) => {
    const { repairId, id: findingId } = await shop.make('addFinding');
    return { repairId, id: newId(), findingId };
  },
  async removePhoto(shop) {
    const { repairId, id } = await shop.make('addPhoto');
    return { repairId, id };
  },
  createCategory: () => ({ id: newId(), name: `Shelf ${digits(12)}`, kind: 'accessory' }),
  editCategory: async (shop) => ({ id: await shop.categoryId(), name: `Parts ${digits(12)}` }),
  deleteCategory: async (shop) => ({ id: await shop.idOf('createCategory') }),
  createItem: async (shop) => ({
    id: newId(),
    categoryId: await shop.categoryId(),
    name: `Screen ${digits(4)}`,
    costCents: 3000,
    priceCents: 5000,
    qty: 100_000,
  }),
  editItem: async (shop) => ({
    id: await shop.itemId(),
    categoryId: await shop.categoryId(),
    priceCents: randomInt(4000, 6000),
  }),
  deleteItem: async (shop) => ({ id: await shop.idOf('createItem', { qty: 0 }) }),
  async restoreItem(shop) {
    const itemId = await shop.idOf('createItem', { qty: 1 });
    await shop.make('adjustStock', { itemId, type: 'return', qtyDelta: -1 });
    await shop.client.write('deleteItem', { id: itemId });
    return { itemId };
  },
  adjustStock: async (shop) => ({ id: newId(), itemId: await shop.itemId(), type: 'purchase', qtyDelta: 5 }),
  createSale: async (shop) => ({
    id: newId(),
    customerId: await shop.customerId(),
    payType: 'cash',
    lines: [{ id: newId(), itemId: await shop.itemId(), qty: 2 }],
  }),
  async returnSale(shop) {
    const sale = await shop.input('createSale');
    await shop.client.write('createSale', sale);
    return { saleId: sale.id, id: newId(), lines: [{ saleLineId: sale.lines[0].id, qty: 1 }] };
  },
  createCustomer: () => ({ id: newId(), name: 'أحمد الغامدي', phone: `050${digits(7)}` }),
  editCustomer: async (shop) => ({ id: await shop.customerId(), notes: `Call after ${digits(2)}` }),
  deleteCustomer: async (shop) => ({ id: await shop.idOf('createCustomer') }),
  restoreCustomer: async (shop) => ({ customerId: await shop.idOf('deleteCustomer') }),
  mergeCustomer: async (shop) => ({
    customerId: await shop.idOf('createCustomer'),
    intoId: await shop.idOf('createCustomer'),
  }),
  voidDebt: async (shop) => ({ id: await shop.idOf('createDebt') }),
  createDebt: async (shop) => ({ id: newId(), customerId: await shop.customerId(), amountCents: 30_000 }),
  async recordPayment(shop) {
    const { customerId, id: targetId, amountCents } = await shop.make('createDebt');
    return { id: newId(), customerId, amountCents, method: 'cash', targetType: 'debt', targetId };
  },
  voidPayment: async (shop) => ({ id: await shop.idOf('recordPayment') }),
  createExpense: () => ({ id: newId(), category: 'Rent', amountCents: 90_000 }),
  editExpense: async (shop) => ({ id: await shop.idOf('createExpense'), amountCents: 95_000 }),
  deleteExpense: async (shop) => ({ id: await shop.idOf('createExpense') }),
  async markAlert(shop) {
    const id = await shop.once('alert', async () => {
      const item = await shop.make('createItem', { qty: 1, minQty: 2 });
      return (await shop.client.get('/alerts')).items.find(({ refId }) => refId === item.id).id;
    });
    return { id, readAt: new Date().toISOString() };
  },
  editShop: () => ({ name: `Noor Mobile ${digits(3)}` }),
  setLogo: () => ({ base64: pngOf(64).toString('base64') }),
  removeLogo: () => ({}),
  dismissLostValue: async (shop) => ({ id: await shop.customerId(), type: 'customer', field: 'name' }),
  editMember: async (shop) => ({
    id: await shop.once('member', async () => (await shop.client.invite()).member.id),
    active: true,
  }),
};

/** Makes valid writes in the shop of this owner. */
export class SampleShop {
  #kept = new Map();
  #orderUses = 0;

  constructor(client) {
    this.client = client;
  }

  async input(action) {
    if (!INPUTS[action]) throw new Error(`Add a sample input for ${action}.`);
    return INPUTS[action](this);
  }

  async make(action, changes) {
    return this.client.write(action, { ...(await this.input(action)), ...changes });
  }

  async idOf(action, changes) {
    return (await this.make(action, changes)).id;
  }

  once(name, make) {
    if (!this.#kept.has(name)) this.#kept.set(name, make());
    return this.#kept.get(name);
  }

  customerId() {
    return this.once('customer', () => this.idOf('createCustomer'));
  }

  categoryId() {
    return this.once('category', () => this.idOf('createCategory'));
  }

  itemId() {
    return this.once('item', () => this.idOf('createItem'));
  }

  /** An open order, changed for a new one before it grows longer than real ones do. */
  repairId() {
    return this.once(`repair ${Math.floor(this.#orderUses++ / USES_OF_AN_ORDER)}`, () => this.idOf('createRepair'));
  }

  /** The id of one of the records under this path. */
  async anyId(resource) {
    return (await this.client.get(`/${resource}?limit=1`)).items[0].id;
  }

  /** Gives the shop at least one record of every type, a logo and a passcode. */
  async fill() {
    await this.make('createRepair', { passcodeNote: '2580', depositCents: 3000 });
    const plan = { downCents: 2000, ratePct: 10, count: 4, period: 'month' };
    await this.make('createSale', { payType: 'installment', plan });
    for (const action of [
      'addPart',
      'wantPart',
      'adjustRepair',
      'returnSale',
      'recordPayment',
      'createExpense',
      'setLogo',
    ])
      await this.make(action);
    return this;
  }
}
