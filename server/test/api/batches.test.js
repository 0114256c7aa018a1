import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { call } from '../support/client';
import { stagedServer, START } from '../support/stage';
import { idsOf, openTrade, outcome } from './trade';

const server = stagedServer();
let owner;
const post = ({ shop, token }, path, body) => call(server.url, 'POST', `/shops/${shop.id}${path}`, { token, body });
const queued = (action, input, key = randomUUID()) => ({ key, action, input: { id: key, ...input }, updatedAt: START });
const answersTo = async (member, ...writes) => (await post(member, '/writes', { writes })).body.answers;

beforeEach(async () => void (owner = await openTrade(server)));

test('a batch is carried out in order as far as its first refusal, and a repeat changes nothing', async () => {
  const writes = [2, 2, 1].map((qty) => queued('createSale', owner.cart(qty)));
  const keys = writes.map(({ key }) => key);
  const answers = await answersTo(owner, ...writes);
  expect(answers).toMatchObject([
    { key: keys[0], reply: { record: { totalCents: 100_00 } } },
    { key: keys[1], problems: [{ code: 'out_of_stock' }] },
  ]);
  expect([await answersTo(owner, ...writes), await owner.stock()]).toEqual([answers, 1]);
  expect((await post(owner, '/writes/applied', { keys })).body).toEqual({
    cursors: { [keys[0]]: answers[0].reply.cursor },
  });
  expect((await post(await openTrade(server), '/writes/applied', { keys })).body).toEqual({ cursors: {} });
});

test.each([
  ['createExpense', { category: 'Rent', amountCents: 1 }, 'owner_only'],
  ['createCustomer', { name: 'Sara', owedCents: 5 }, 'unknown_field'],
  ['addPhoto', { repairId: randomUUID() }, 'invalid'],
  ['constructor', {}, 'invalid'],
])('a batch from staff is refused %s, as its own route would', async (action, input, code) => {
  expect(await answersTo(await owner.invite(), queued(action, input))).toMatchObject([{ problems: [{ code }] }]);
});

test('X-Currency refuses an amount typed in another currency, and nothing else', async () => {
  const inCurrency = async (code, ...write) =>
    outcome(await owner.tryWrite(...write, { headers: { 'x-currency': code } }));
  const sale = { payType: 'cash', lines: [{ ...owner.cart(1).lines[0], unitPriceCents: 50_00 }] };
  expect(await inCurrency('JOD', 'createSale', sale)).toEqual([422, 'currency_changed']);
  expect(await inCurrency('riyal', 'createSale', sale)).toEqual([422, 'bad_currency']);
  expect(await inCurrency('sar', 'createSale', sale)).toEqual([201, undefined]);
  expect(await inCurrency('JOD', 'createRepair', { ...owner.intake, laborCents: 0 })).toEqual([201, undefined]);
});

test('a download comes compressed, in pages that hold whole orders, and gives staff no expenses', async () => {
  const open = await owner.takeIn({ depositCents: 10_00 });
  const owed = await owner.deliver((await owner.takeIn({ laborCents: 100_00 })).id, 100_00, 0);
  const plan = { downCents: 0, ratePct: 0, count: 3, period: 'month' };
  await owner.write('createSale', { ...owner.cart(1), customerId: owner.customer.id, payType: 'installment', plan });
  await owner.write('createExpense', { category: 'Rent', amountCents: 900_00 });
  const { headers, body: whole } = await owner.tryGet('/download');
  expect([headers.get('content-encoding'), whole.next, whole.size, whole.slices.at(-1).expense.length]).toEqual([
    'gzip',
    null,
    whole.total,
    1,
  ]);

  const staff = await owner.invite();
  const pages = [await staff.get('/download?size=1')];
  while (pages.at(-1).next) pages.push(await staff.get(`/download?size=1&from=${pages.at(-1).next}`));
  const slices = pages.flatMap((page) => page.slices);
  const sent = (type) => [...new Set(slices.flatMap((records) => idsOf(records[type] ?? [])))];
  expect([sent('repair'), sent('installment').length, sent('expense')]).toEqual([[open.id, owed.id], 3, []]);
  expect((await staff.get(`/repairs/${open.id}/bundle`)).records).toMatchObject(slices.find(({ repair }) => repair));
});
