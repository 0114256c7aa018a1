import { subscribe } from 'node:diagnostics_channel';
import { DAY_MS } from '@repair-shop/core';
import { afterAll, describe, expect, test } from 'vitest';
import { setPlan } from '../../src/auth/operator';
import { call, openShop } from '../support/client';
import { everyRow } from '../support/databases';
import { batched, batchRequest, operationsIn, sampleRequest, send } from '../support/operations';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

// These lists are written by hand, so that a route cannot vouch for itself.
const OPEN = /^GET \/(health|openapi\.json)$|^POST \/auth\/(signup|signin|refresh|signout)$/;
const OWNERS_ONLY = [
  /\/(reports|export|expenses|invites?|join|merge|adjustments)\b/,
  /^PATCH \/shops\/{shopId}(\/members\/{id})?$/,
  /^(PUT|DELETE) .*\/logo$/,
  /^DELETE .*\/(payments|debts)\//,
  // The sample is a photo that the owner took.
  /^DELETE .*\/photos\//,
];
const WRITES_AFTER_EXPIRY = /^POST \/auth\/|^DELETE \/members\/invites\/|\/writes\/applied$/;
const ID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/g;

const registered = [];
subscribe('fastify.initialization', ({ fastify }) =>
  fastify.addHook('onRoute', ({ method, url }) => void registered.push(`${method} ${url.replace(/:(\w+)/g, '{$1}')}`)),
);
const server = await startServer();
afterAll(() => server.close());
const operations = operationsIn((await call(server.url, 'GET', '/openapi.json')).body);

const filledShop = async () => new SampleShop(await openShop(server)).fill();
const [ours, theirs, lapsing] = [await filledShop(), await filledShop(), await filledShop()];
const [staff, formerOwner] = [await ours.client.invite('staff'), await ours.client.invite('owner')];
await ours.client.write('editMember', { id: formerOwner.member.id, active: false });

async function refused(requests, status, code) {
  const before = await everyRow(server.database);
  for (const request of [requests].flat()) {
    const { body, ...answer } = await send(server, request);
    const asked = JSON.stringify(request);
    // A batch that is let in answers 200, and refuses its writes one by one.
    if (body.answers) expect(body.answers, asked).toMatchObject([{ problems: [{ code }] }]);
    else expect([answer.status, body.code], asked).toEqual([status, code]);
  }
  expect(JSON.stringify(await everyRow(server.database)) === JSON.stringify(before), 'nothing changed').toBe(true);
}

const idsIn = ({ url, body }) => JSON.stringify([url, body]).match(ID);
function withId(request, id, otherId) {
  const swapped = JSON.parse(JSON.stringify(request).replaceAll(id, otherId));
  return Buffer.isBuffer(request.body) ? { ...swapped, body: request.body } : swapped;
}
const storedIds = async () =>
  new Set(Object.values(await everyRow(server.database)).flatMap((rows) => rows.map(({ id }) => id)));

test('every route that the server has is in the OpenAPI document', () => {
  expect(registered.toSorted()).toEqual(operations.map(({ name }) => name).sort());
});

test('the document marks as open only the routes that should be', () => {
  const open = operations.filter(({ security }) => security.length === 0).map(({ name }) => name);
  expect(open).toEqual(operations.map(({ name }) => name).filter((name) => OPEN.test(name)));
});

describe.each(operations.filter(({ name }) => !OPEN.test(name)).map((it) => [it.name, it]))('%s', (name, operation) => {
  const sample = (shop = ours) => sampleRequest(server, shop, operation);

  test('serves the owner, and no stranger or deactivated member', async () => {
    const request = await sample();
    const byStrangers = [undefined, 'made-up', ours.client.refreshToken].map((token) => ({ ...request, token }));
    await refused(byStrangers, 401, 'signed_out');
    await refused({ ...request, token: formerOwner.token }, 401, 'deactivated');
    expect((await send(server, request)).status).toBeLessThan(300);
  });

  if (OWNERS_ONLY.some((pattern) => pattern.test(name))) {
    test('refuses staff', async () => refused({ ...(await sample()), token: staff.token }, 403, 'owner_only'));
    if (operation.action)
      test('refuses staff in a batch too', async () => {
        const write = batched(operation.action, await ours.input(operation.action));
        await refused(batchRequest(staff, [write]), 403, 'owner_only');
      });
  } else {
    test('serves staff', async () => {
      const { token } = name.includes('password') ? await ours.client.invite('staff') : staff;
      expect((await send(server, { ...(await sample()), token })).status).toBeLessThan(300);
    });
  }

  test('lets an expired shop read, and not write', async () => {
    const setTo = (status, time) =>
      setPlan(server.database, lapsing.client.email, status, new Date(time).toISOString());
    await setTo('active', server.now());
    const request = await sample(lapsing);
    await setTo('expired', server.now() - DAY_MS);
    if (operation.method === 'GET' || WRITES_AFTER_EXPIRY.test(name))
      expect((await send(server, request)).status).toBeLessThan(300);
    else await refused(request, 402, 'trial_expired');
  });

  if (!name.includes('{shopId}')) return;

  test("gives another shop's owner nothing, whichever of our ids they use", async () => {
    const [ourRequest, theirRequest] = [await sample(ours), await sample(theirs)];
    const [ourIds, stored] = [idsIn(ourRequest), await storedIds()];
    const withOurIds = idsIn(theirRequest).flatMap((theirId, index) => {
      const namesNewRecord =
        !stored.has(theirId) && (operation.method === 'PUT' || !theirRequest.url.includes(theirId));
      return namesNewRecord ? [] : withId(theirRequest, theirId, ourIds[index]);
    });
    await refused([{ ...ourRequest, token: theirs.client.token }, ...withOurIds], 404, 'not_found');
  });

  if (operation.method !== 'GET') return;

  test("shows another shop's owner none of our records, whatever they filter by", async () => {
    const rows = await everyRow(server.database);
    const ourRows = Object.values(rows).flatMap((all) => all.filter(({ shopId }) => shopId === ours.client.shop.id));
    const filters = operation.parameters
      .filter((parameter) => parameter.in === 'query' && parameter.name.endsWith('Id'))
      .map((parameter) => `${parameter.name}=${ourRows.find((row) => row[parameter.name])[parameter.name]}`);
    const request = await sample(theirs);
    for (const query of ['', 'q=sams', 'q=احمد', 'q=screen', 'cursor=_999999999999999', ...filters]) {
      const { body } = await send(server, {
        ...request,
        url: request.url + (request.url.includes('?') ? '&' : '?') + query,
      });
      expect(JSON.stringify(body)).not.toContain(ours.client.shop.id);
      if (filters.includes(query)) expect(body.items).toEqual([]);
    }
  });
});

test('a batch cannot list a photo that has no picture', async () => {
  await refused(batchRequest(ours.client, [batched('addPhoto', await ours.input('addPhoto'))]), 422, 'invalid');
});

test('a new record may take an id that another shop uses, and touches nothing there', async () => {
  const customer = await ours.make('createCustomer');
  await theirs.make('createCustomer', { id: customer.id, name: 'Intruder' });
  await theirs.client.write('deleteCustomer', { id: customer.id });
  expect(await ours.client.get(`/customers/${customer.id}`)).toEqual(customer);
});

test("another shop's idempotency key does not fetch its answer", async () => {
  const [key, at] = [crypto.randomUUID(), new Date().toISOString()];
  await ours.client.write('createCustomer', { name: 'Huda' }, { key, at });
  const asking = { token: theirs.client.token, body: { keys: [key] } };
  const { body } = await call(server.url, 'POST', `/shops/${theirs.client.shop.id}/writes/applied`, asking);
  expect(body.cursors).toEqual({});
  const record = await theirs.client.write('createCustomer', { name: 'Huda' }, { key, at });
  expect(record.shopId).toBe(theirs.client.shop.id);
});
