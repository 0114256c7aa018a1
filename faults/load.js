import { strict as assert } from 'node:assert';
import { randomInt, randomUUID as newId } from 'node:crypto';
import { sum, tallied } from '@repair-shop/core';
import { fromRow } from '../server/src/store/rows';
import { openShop } from '../server/test/support/client';
import { everyRow, openFor } from '../server/test/support/databases';
import { send, writeRequest } from '../server/test/support/operations';
import { SampleShop } from '../server/test/support/samples';

const PLAN = { downCents: 1000, ratePct: 10, count: 3, period: 'month' };

/** Writes that each touch many tables, with a note of which of them the server acknowledged. */
export class Load {
  acknowledged = [];
  unanswered = [];

  static async open(server) {
    const shop = new SampleShop(await openShop(server));
    const [customerId, itemId] = [await shop.customerId(), await shop.itemId()];
    return Object.assign(new Load(), { owner: shop.client, customerId, itemId, repairId: await shop.repairId() });
  }

  #next() {
    const { owner, customerId, itemId, repairId } = this;
    const id = newId();
    const order = {
      brand: 'Samsung',
      model: 'A52',
      reportedFault: 'No sound',
      passcodeNote: '2580',
      depositCents: 500,
    };
    const lines = [1, 2].map((qty) => ({ id: newId(), itemId, qty }));
    const [table, action, input] = [
      ['repair', 'createRepair', { id, customerId, ...order }],
      ['repairPart', 'addPart', { id, repairId, itemId, qty: 1 }],
      ['sale', 'createSale', { id, customerId, payType: 'installment', plan: PLAN, lines }],
    ][randomInt(3)];
    return { table, id, request: writeRequest(owner, action, input) };
  }

  /** Gives the status, or null if the connection was lost. */
  async write(server, write = this.#next()) {
    const { status } = await send(server, write.request).catch(() => ({ status: null }));
    assert(status === null || status === 201 || status >= 500, `A valid write got ${status}`);
    (status === 201 ? this.acknowledged : this.unanswered).push(write);
    if (status === 201 && write.table === 'repair') this.repairId = write.id;
    return status;
  }

  /** Keeps several connections writing until each has had a write fail, and gives those statuses. */
  untilItFails(server, connections = 4) {
    return Promise.all(
      Array.from({ length: connections }, async () => {
        for (;;) {
          const status = await this.write(server);
          if (status !== 201) return status;
        }
      }),
    );
  }

  /** As a device would: each of them once more, under its first key. */
  async resend(server) {
    for (const write of this.unanswered.splice(0)) assert.equal(await this.write(server, write), 201);
  }

  /** Reads the database itself: every acknowledged write is there, and nothing is there in part. */
  async check(settings) {
    const database = openFor(settings);
    const rows = await everyRow(database).finally(() => database.close());
    const stored = new Set([...rows.repair, ...rows.repairPart, ...rows.sale].map(({ id }) => id));
    assert.deepEqual(
      this.acknowledged.filter(({ id }) => !stored.has(id)),
      [],
      'Acknowledged writes were lost',
    );
    const keys = new Set(rows.write.map(({ key }) => key));
    for (const { id, request } of [...this.acknowledged, ...this.unanswered])
      assert.equal(keys.has(request.headers['idempotency-key']), stored.has(id), 'A write and its key were parted');
    checkWhole(rows);
  }
}

function checkWhole(rows) {
  const { repair, repairPart, sale, item, counter } = rows;
  const withPasscode = repair.filter(({ hasPasscode }) => hasPasscode).length;
  const same = (what, actual, expected) => assert.deepEqual(actual, expected, `Half applied: ${what}`);
  same(
    'order numbers',
    repair.map(({ number }) => number),
    repair.map((_, index) => index + 1),
  );
  same('the counter', [counter[0].repairNumber, counter[0].position], [repair.length, rows.write.at(-1).position]);
  same('passcodes', rows.passcode.length, withPasscode);
  same('events', rows.repairEvent.length, repair.length + withPasscode + repairPart.length);
  same('payments', rows.payment.length, withPasscode + sale.length);
  same('sale lines', rows.saleLine.length, sale.length * 2);
  same('installments', [rows.installmentPlan.length, rows.installment.length], [sale.length, sale.length * PLAN.count]);
  same('movements', rows.stockMovement.length, 1 + repairPart.length + rows.saleLine.length);
  same(
    'stock',
    item[0].qty,
    sum(rows.stockMovement, ({ qtyDelta }) => qtyDelta),
  );
  same(
    'parts costs',
    sum(repair, (it) => it.partsCostCents),
    sum(repairPart, (it) => it.qty * it.unitCostCents),
  );
  same(
    'the balance',
    rows.customer[0].owedCents,
    sum(rows.installment, ({ amountCents }) => amountCents),
  );

  const everything = ['repair', 'item', 'sale', 'installment'].flatMap((type) =>
    rows[type].map((row) => ({ type, before: null, after: fromRow(type, row) })),
  );
  const running = {};
  for (const { bucket, measure, amount } of rows.tally) if (amount) (running[bucket] ??= {})[measure] = amount;
  same('running totals', running, tallied({}, everything, rows.shop[0].timeZone));
}
