import { strict as assert } from 'node:assert';
import { randomInt, randomUUID as newId } from 'node:crypto';
import { sum, tallied } from '@repair-shop/core';
import { fromRow } from '../server/src/store/rows';
import { openShop } from '../server/test/support/client';
import { everyRow, openFor } from '../server/test/support/databases';
import { batched, batchRequest, send, writeRequest } from '../server/test/support/operations';
import { photoOfSize } from '../server/test/support/pictures';
import { SampleShop } from '../server/test/support/samples';

const PLAN = { downCents: 1000, ratePct: 10, count: 3, period: 'month' };
const PICTURE = photoOfSize(20_000);
const BATCH_SIZE = 5;

const isDone = (status) => status === 200 || status === 201;

/** Writes that each touch many tables, with a note of which of them the server acknowledged. */
export class Load {
  acknowledged = [];
  /** Requests, each with the writes that it carries. */
  unanswered = [];
  #unphotographed = [];

  static async open(server) {
    const shop = new SampleShop(await openShop(server));
    const [customerId, itemId] = [await shop.customerId(), await shop.itemId()];
    return Object.assign(new Load(), { owner: shop.client, customerId, itemId, repairId: await shop.repairId() });
  }

  #nextWrite() {
    const { customerId, itemId, repairId } = this;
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
    return { table, id, ...batched(action, input) };
  }

  /** A photo, a batch as a device sends it, or one write by its own route. */
  #nextRequest() {
    const kind = ['photo', 'batch', 'single'][randomInt(3)];
    if (kind === 'batch') {
      const writes = Array.from({ length: BATCH_SIZE }, () => this.#nextWrite());
      const sent = writes.map(({ table, id, ...write }) => write);
      return { writes, request: batchRequest(this.owner, sent) };
    }
    const [id, repairId] = [newId(), kind === 'photo' && this.#unphotographed.pop()];
    const write = repairId ? { table: 'repairPhoto', id, ...batched('addPhoto', { id, repairId }) } : this.#nextWrite();
    const { action, input, key } = write;
    return { writes: [write], request: writeRequest(this.owner, action, input, { key, bytes: PICTURE }) };
  }

  /** Gives the status, or null if the connection was lost. */
  async write(server, { writes, request } = this.#nextRequest()) {
    const { status, body } = await send(server, request).catch(() => ({ status: null }));
    if (!isDone(status)) {
      assert(status === null || status >= 500, `A valid write got ${status}`);
      this.unanswered.push({ writes, request });
      return status;
    }
    if (body.answers)
      assert.equal(body.answers.filter(({ reply }) => reply).length, writes.length, 'A valid write was refused');
    this.acknowledged.push(...writes);
    for (const { id } of writes.filter(({ table }) => table === 'repair')) {
      this.repairId = id;
      this.#unphotographed.push(id);
    }
    return status;
  }

  /** Keeps several connections writing until each has had a write fail, and gives those statuses. */
  untilItFails(server, connections = 4) {
    return Promise.all(
      Array.from({ length: connections }, async () => {
        for (;;) {
          const status = await this.write(server);
          if (!isDone(status)) return status;
        }
      }),
    );
  }

  /** As a device would: each of them once more, under its first key. */
  async resend(server) {
    for (const cutOff of this.unanswered.splice(0)) assert(isDone(await this.write(server, cutOff)));
  }

  /** Reads the database itself: every acknowledged write is there, and nothing is there in part. */
  async check(settings) {
    const database = openFor(settings);
    const rows = await everyRow(database).finally(() => database.close());
    const stored = new Set([...rows.repair, ...rows.repairPart, ...rows.repairPhoto, ...rows.sale].map(({ id }) => id));
    assert.deepEqual(
      this.acknowledged.filter(({ id }) => !stored.has(id)),
      [],
      'Acknowledged writes were lost',
    );
    const keys = new Set(rows.write.map(({ key }) => key));
    for (const { id, key } of [...this.acknowledged, ...this.unanswered.flatMap(({ writes }) => writes)])
      assert.equal(keys.has(key), stored.has(id), 'A write and its key were parted');
    checkWhole(rows);
  }
}

function checkWhole(rows) {
  const { repair, repairPart, repairPhoto, sale, item, counter } = rows;
  const withPasscode = repair.filter(({ hasPasscode }) => hasPasscode).length;
  const same = (what, actual, expected) => assert.deepEqual(actual, expected, `Half applied: ${what}`);
  same(
    'order numbers',
    repair.map(({ number }) => number),
    repair.map((_, index) => index + 1),
  );
  same('the counter', [counter[0].repairNumber, counter[0].position], [repair.length, rows.write.at(-1).position]);
  same('passcodes', rows.passcode.length, withPasscode);
  same('events', rows.repairEvent.length, repair.length + withPasscode + repairPart.length + repairPhoto.length);
  same(
    'pictures',
    rows.photo.map(({ bytes }) => bytes.equals(PICTURE)),
    repairPhoto.map(() => true),
  );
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

  const everything = ['repair', 'item', 'sale', 'installment', 'payment', 'stockMovement'].flatMap((type) =>
    rows[type].map((row) => ({ type, before: null, after: fromRow(type, row) })),
  );
  const running = {};
  for (const { bucket, measure, amount } of rows.tally) if (amount) (running[bucket] ??= {})[measure] = amount;
  same('running totals', running, tallied({}, everything, rows.shop[0].timeZone));
}
