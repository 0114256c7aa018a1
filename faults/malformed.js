import { strict as assert } from 'node:assert';
import { Client } from 'undici';
import { Dice } from '../server/src/demo/dice';
import { call, openShop } from '../server/test/support/client';
import { spawnServer } from '../server/test/support/command';
import { everyRow, openFor } from '../server/test/support/databases';
import { batched, batchRequest, operationsIn, sampleRequest } from '../server/test/support/operations';
import { SampleShop } from '../server/test/support/samples';
import { spoiledBatches, spoiledRequests } from './spoil';

/** Each pass spoils a fresh valid request for every operation, until there are enough. */
async function malformedRequests(server, count, seed) {
  const shop = await new SampleShop(await openShop(server)).fill();
  const operations = operationsIn((await call(server.url, 'GET', '/openapi.json')).body);
  const dice = new Dice(seed);
  const requests = [];
  while (requests.length < count) {
    const pass = [];
    for (const operation of operations) {
      const { action, requestBody } = operation;
      pass.push(...spoiledRequests(operation, await sampleRequest(server, shop, operation)));
      if (action && requestBody?.content['application/json'])
        pass.push(...spoiledBatches(operation, batchRequest(shop.client, [batched(action, await shop.input(action))])));
    }
    while (pass.length > 0 && requests.length < count)
      requests.push(...pass.splice(dice.between(0, pass.length - 1), 1));
  }
  return requests;
}

export async function sendMalformed(settings, count, seed) {
  const server = await spawnServer(settings);
  const requests = await malformedRequests(server, count, seed);
  const database = openFor(settings);
  const before = await everyRow(database);
  const client = new Client(server.url);
  const statuses = {};
  const notRefused = new Set();
  for (const { method, url, token, body, headers } of requests) {
    const sent = { 'content-type': 'application/json', authorization: `Bearer ${token}`, ...headers };
    const answer = await client.request({ method, path: url, body, headers: sent });
    const text = await answer.body.text();
    const inBatch = answer.statusCode === 200 && url.endsWith('/writes') && JSON.parse(text).answers[0].problems;
    const outcome = inBatch ? 'refused within a batch' : answer.statusCode;
    statuses[outcome] = (statuses[outcome] ?? 0) + 1;
    if (!inBatch && (outcome < 400 || outcome >= 500))
      notRefused.add(`${outcome} ${method} ${url.slice(0, 150)} ${JSON.stringify(headers)} ${body?.slice(0, 300)}`);
  }
  const after = await everyRow(database);
  await Promise.all([client.close(), database.close()]);
  await server.stop();
  assert(notRefused.size === 0, `Not refused:\n${[...notRefused].slice(0, 20).join('\n')}`);
  assert.deepEqual(after, before, 'A refused request changed the database');
  const tally = Object.entries(statuses).map(([status, times]) => `${times} × ${status}`);
  return `${count} requests (${tally.join(', ')}), no row changed`;
}
