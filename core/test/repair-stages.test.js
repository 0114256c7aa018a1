import {
  allowedMoves,
  commonest,
  DAY_MS,
  deviceFit,
  HOUR_MS,
  isLate,
  likelyNext,
  passedPrice,
  referenceOf,
  REPAIR_STATUSES,
  stageTimes,
} from '@repair-shop/core';
import { beforeEach, describe, expect, test } from 'vitest';
import { START, TestShop } from './support/shop';

let shop, repairId;
const order = () => shop.read('repair', repairId);
const events = (kind) => shop.all('repairEvent', { repairId, kind });

beforeEach(async () => {
  shop = new TestShop();
  ({ id: repairId } = await shop.takeIn({ laborCents: 100_00, promisedDate: '2027-03-12' }));
});

describe('stages', () => {
  test('an order starts as Received, numbered, with its first event and a reference from its id', async () => {
    expect(order()).toMatchObject({ number: 1, status: 'received', reference: referenceOf(repairId) });
    expect(order().reference).toMatch(/^[\dA-HJKMNP-TV-Z]{4}-[\dA-HJKMNP-TV-Z]{4}$/);
    expect(shop.all('repairEvent')).toMatchObject([
      { kind: 'status', status: 'received', byMemberId: shop.author.memberId, at: START },
    ]);
  });

  test('any forward move is allowed, but Delivered follows only Ready', () => {
    expect(Object.fromEntries(REPAIR_STATUSES.map((status) => [status, allowedMoves(status).join(' ')]))).toEqual({
      received: 'diagnosing waiting_parts repairing ready cancelled',
      diagnosing: 'waiting_parts repairing ready cancelled',
      waiting_parts: 'repairing ready cancelled',
      repairing: 'ready cancelled',
      ready: 'delivered cancelled',
      delivered: '',
      cancelled: '',
    });
    expect(REPAIR_STATUSES.map(likelyNext)).toEqual([
      'diagnosing',
      'repairing',
      'repairing',
      'ready',
      'delivered',
      null,
      null,
    ]);
  });

  test('a backward move and an early delivery are refused, and a repeat changes nothing', async () => {
    await shop.move(repairId, 'repairing');
    expect(await shop.refusal('moveRepair', { repairId, status: 'waiting_parts' })).toBe('backward_move');
    expect(await shop.refusal('moveRepair', { repairId, status: 'delivered' })).toBe('not_ready');
    expect((await shop.run('moveRepair', { repairId, status: 'repairing' })).changes).toEqual([]);
  });

  test('Waiting for parts names the part until the order moves on', async () => {
    expect((await shop.move(repairId, 'waiting_parts', { note: 'A52 screen' })).waitingFor).toBe('A52 screen');
    expect((await shop.move(repairId, 'repairing', { note: 'Arrived' })).waitingFor).toBeNull();
  });

  test('only a status event restarts the time in a stage', async () => {
    shop.now = '2027-03-10T11:00:00.000Z';
    await shop.move(repairId, 'diagnosing');
    shop.now = '2027-03-10T14:00:00.000Z';
    await shop.write('addFinding', { repairId, area: 'screen' });
    expect(stageTimes(order(), shop.all('repairEvent'), '2027-03-10T16:00:00.000Z')).toEqual({
      received: 2 * HOUR_MS,
      diagnosing: 5 * HOUR_MS,
    });
  });

  test('a move made offline before the last one gives no negative time', async () => {
    await shop.write('moveRepair', { repairId, status: 'diagnosing' }, { at: '2027-03-10T12:00:00.000Z' });
    await shop.write('moveRepair', { repairId, status: 'ready' }, { at: '2027-03-10T10:00:00.000Z' });
    expect(events('status').at(-1)).toMatchObject({ at: '2027-03-10T12:00:00.000Z', detail: { waitedMs: 0 } });
  });

  test('an order is late from the day after its promised date, until it is ready', async () => {
    expect(['2027-03-12T20:59:00Z', '2027-03-12T21:00:00Z'].map((now) => isLate(order(), now, 'Asia/Riyadh'))).toEqual([
      false,
      true,
    ]);
    expect(isLate(await shop.move(repairId, 'ready'), '2027-03-13T09:00:00Z', 'Asia/Riyadh')).toBe(false);
  });

  test("the month's pace is the median turnaround and the stage with the longest average wait", async () => {
    expect(shop.dashboard().repairPace).toEqual({ deliveredCount: 0, medianTurnaroundMs: null, slowestStage: null });
    const orders = [order(), await shop.takeIn(), await shop.takeIn()];
    for (const { id } of orders) await shop.move(id, 'repairing');
    for (const [index, at] of [
      '2027-03-10T11:00:00.000Z',
      '2027-03-10T19:00:00.000Z',
      '2027-03-15T09:00:00.000Z',
    ].entries()) {
      shop.now = at;
      await shop.deliver(orders[index].id, orders[index].laborCents, 0);
    }
    expect(shop.dashboard('staff').repairPace).toEqual({
      deliveredCount: 3,
      medianTurnaroundMs: 10 * HOUR_MS,
      slowestStage: { stage: 'repairing', averageMs: (12 * HOUR_MS + 5 * DAY_MS) / 3 },
    });
  });
});

describe('findings', () => {
  test('a correction and a withdrawal keep the earlier words in the timeline', async () => {
    const { id } = await shop.write('addFinding', { repairId, area: 'screen', note: 'Dead pixels' });
    await shop.write('editFinding', { repairId, id, area: 'board', note: 'Loose connector' });
    await shop.write('editFinding', { repairId, id, outcome: 'withdrawn' });
    expect(events('finding').map(({ note, detail }) => [note, detail.area, detail.outcome])).toEqual([
      ['Dead pixels', 'screen', 'open'],
      ['Loose connector', 'board', 'open'],
      ['Loose connector', 'board', 'withdrawn'],
    ]);
    expect(order().reportedFault).toBe('Cracked');
  });

  test("a part can be tied only to its own order's finding", async () => {
    const part = { repairId, itemId: (await shop.addItem()).id, qty: 1 };
    const ours = await shop.write('addFinding', { repairId, area: 'screen' });
    const theirs = await shop.write('addFinding', { repairId: (await shop.takeIn()).id, area: 'screen' });
    expect((await shop.write('addPart', { ...part, findingId: ours.id })).findingId).toBe(ours.id);
    expect(await shop.problem('addPart', { ...part, findingId: theirs.id })).toMatchObject({
      code: 'not_found',
      field: 'findingId',
    });
  });
});

describe('quotes', () => {
  const quote = (fields) => shop.write('addRepairEvent', { repairId, kind: 'quote', ...fields });

  test('the latest accepted quote is the agreed price, which warns and changes no total', async () => {
    await shop.write('editRepair', { repairId, estimateCents: 90_00 });
    expect(passedPrice(order())).toEqual({ kind: 'estimate', cents: 90_00 });
    await quote({ amountCents: 150_00, answer: 'accepted' });
    expect(passedPrice(order())).toBeNull();
    await quote({ amountCents: 80_00 });
    await quote({ answer: 'accepted' });
    await quote({ amountCents: 200_00 });
    await quote({ answer: 'declined' });
    expect(passedPrice(order())).toEqual({ kind: 'quote', cents: 80_00 });
    expect((await shop.deliver(repairId, 100_00, 100_00)).status).toBe('delivered');
  });

  test('an answer needs a quote, a quote an amount, and a note its text', async () => {
    const problem = (fields) => shop.problem('addRepairEvent', { repairId, ...fields });
    expect(await problem({ kind: 'quote', answer: 'accepted' })).toMatchObject({ code: 'no_quote' });
    expect(await problem({ kind: 'quote' })).toMatchObject({ code: 'required', field: 'amountCents' });
    expect(await problem({ kind: 'note', note: ' ' })).toMatchObject({ code: 'required', field: 'note' });
  });
});

test('edits and labour changes are logged with what changed', async () => {
  await shop.write('editRepair', { repairId, model: 'A53', laborCents: 120_00 });
  expect(events('edit')).toMatchObject([{ detail: { changes: [{ field: 'model', from: 'A52', to: 'A53' }] } }]);
  expect(events('amount')).toMatchObject([{ amountCents: 120_00, detail: { verb: 'labor' } }]);
});

test("suggestions put the shop's commonest first, and parts that name the model first", () => {
  expect(commonest(['Oppo', 'Samsung', 'samsung '], ['Apple', 'OPPO', 'Honor'], 3)).toEqual([
    'Samsung',
    'Oppo',
    'Apple',
  ]);
  const fit = deviceFit({ brand: 'Apple', model: 'iPhone 13' });
  const names = ['Screen A52', 'Apple cable', 'Screen iPhone 11', 'Screen iphone13'];
  expect(names.toSorted((a, b) => fit({ name: b }) - fit({ name: a }))).toEqual(names.toReversed());
});
