import { afterAll, expect, test } from 'vitest';
import { call, openShop } from '../support/client';
import { operationsIn } from '../support/operations';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

const server = await startServer();
afterAll(() => server.close());
const shop = await new SampleShop(await openShop(server)).fill();
const plan = { downCents: 0, ratePct: 2.3, count: 2, period: 'week' };
await shop.make('createSale', { payType: 'installment', plan });
await shop.make('editCustomer', { notes: 'a "quote", a \\ and a\nline \x07 😀 {"a":1}' });
await shop.make('createExpense', { amountCents: 999_999_999_999 });

const paths = operationsIn((await call(server.url, 'GET', '/openapi.json')).body)
  .filter(({ parameters, path }) => parameters.some(({ name }) => name === 'cursor') && !path.endsWith('/alerts'))
  .map(({ path }) => path.replace('/shops/{shopId}', ''));

// The database writes the JSON of lists, and JavaScript that of single records.
test.each(paths)('%s lists each record just as it reads alone', async (path) => {
  const { items } = await shop.client.get(path);
  expect(items).not.toEqual([]);
  for (const { customerName, ...listed } of items) {
    const { events, findings, parts, wantedParts, photos, totals, lines, plan, installments, ...alone } =
      await shop.client.get(`${path}/${listed.id}`);
    expect(listed).toEqual(alone);
  }
});
