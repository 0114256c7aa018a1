import {
  actions,
  alertsAt,
  checked,
  dashboardOf,
  dayOf,
  derivedId,
  findIn,
  foundShop,
  MemoryBooks,
  RECORD_TYPES,
  Refusal,
  reportOf,
  runWrite,
  storedOrder,
  tallied,
} from '@repair-shop/core';

export const START = '2027-03-10T09:00:00.000Z';

/** A Riyadh shop in memory that numbers and versions its records as the server does. Set `now` to move time. */
export class TestShop extends MemoryBooks {
  now = START;
  tallies = {};
  #ids = 0;
  #numbers = 0;
  #position = 0;

  constructor() {
    super();
    this.author = { shopId: this.newId(), memberId: this.newId() };
    this.#store(
      foundShop({ ...this.author, key: this.newId(), at: START }, { authUserId: this.newId(), name: 'Noura' }).changes,
    );
  }

  newId = () => derivedId('test', String(++this.#ids));

  takeRepairNumber() {
    return ++this.#numbers;
  }

  get settings() {
    return this.read('shop', this.author.shopId);
  }

  get records() {
    return Object.fromEntries(RECORD_TYPES.map((type) => [type, this.all(type)]));
  }

  read(type, id) {
    return this.tables[type].get(id);
  }

  all(type, match = {}) {
    return findIn(this.tables[type], match).sort(storedOrder);
  }

  report(period) {
    return reportOf(this.tallies, period);
  }

  dashboard(role = 'owner') {
    return dashboardOf(this.tallies, dayOf(this.now, this.settings.timeZone), role);
  }

  alerts() {
    const sources = {
      items: this.all('item'),
      installments: this.all('installment'),
      repairs: this.all('repair'),
      wantedParts: this.all('wantedPart'),
    };
    return alertsAt(sources, this.now, this.settings.timeZone);
  }

  /** Runs an action and gives its whole outcome. Creates get a fresh id. */
  async run(name, input = {}, context = {}) {
    const action = actions[name];
    const key = this.newId();
    const id = action.method === 'POST' && 'id' in action.input.shape ? { id: key } : {};
    const clean = checked(action.input, { ...id, ...input });
    const outcome = await runWrite(this, { ...this.author, key, at: this.now, ...context }, (draft) =>
      action.run(draft, clean),
    );
    this.#store(outcome.changes);
    return outcome;
  }

  async write(...write) {
    return (await this.run(...write)).record;
  }

  /** The first problem that the write is refused for, or null if it goes through. */
  problem(...write) {
    return this.run(...write).then(
      () => null,
      (error) => (error instanceof Refusal ? error.problems[0] : Promise.reject(error)),
    );
  }

  async refusal(...write) {
    return (await this.problem(...write))?.code;
  }

  addCustomer(fields) {
    return this.write('createCustomer', { name: 'Ahmed', ...fields });
  }

  /** Costs 30 and sells for 50, with 10 in stock, unless told otherwise. */
  addItem(fields) {
    const [{ id: categoryId }] = this.all('category', { kind: 'part' });
    return this.write('createItem', {
      categoryId,
      name: 'Screen',
      costCents: 30_00,
      priceCents: 50_00,
      qty: 10,
      ...fields,
    });
  }

  async takeIn(fields = {}) {
    const customerId = fields.customerId ?? (await this.addCustomer()).id;
    return this.write('createRepair', {
      brand: 'Samsung',
      model: 'A52',
      reportedFault: 'Cracked',
      ...fields,
      customerId,
    });
  }

  move(repairId, status, fields) {
    return this.write('moveRepair', { repairId, status, ...fields });
  }

  async deliver(repairId, expectedTotalCents, paidCents) {
    await this.move(repairId, 'ready');
    return this.move(repairId, 'delivered', { expectedTotalCents, paidCents });
  }

  sell(item, qty, fields) {
    return this.write('createSale', {
      payType: 'cash',
      lines: [{ id: this.newId(), itemId: item.id, qty }],
      ...fields,
    });
  }

  takeBack(sale, qty) {
    const [line] = this.all('saleLine', { saleId: sale.id });
    return this.write('returnSale', { saleId: sale.id, lines: [{ saleLineId: line.id, qty }] });
  }

  #store(changes) {
    for (const { before, after } of changes) {
      if (after)
        Object.assign(after, { version: (before?.version ?? 0) + 1, position: before?.position ?? ++this.#position });
    }
    this.apply(changes);
    this.tallies = tallied(this.tallies, changes, this.settings.timeZone);
  }
}

/** The code of the refusal that the function throws. */
export function refusalOf(work) {
  try {
    work();
  } catch (error) {
    if (error instanceof Refusal) return error.code;
    throw error;
  }
}
