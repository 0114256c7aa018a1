import { strict as assert } from 'node:assert';
import { Client } from 'undici';
import { Dice } from '../server/src/demo/dice';
import { call, openShop } from '../server/test/support/client';
import { spawnServer } from '../server/test/support/command';
import { everyRow, openFor } from '../server/test/support/databases';
import { operationsIn, sampleRequest } from '../server/test/support/operations';
import { SampleShop } from '../server/test/support/samples';
import { spoiledRequests } from './spoil';

/** Each pass spoils a fresh valid request for every operation, until there are enough. */
async function malformedRequests(server, count, seed) {
  const shop = await new SampleShop(await openShop(server)).fill();
  const operations = operationsIn((await call(server.url, 'GET', '/openapi.json')).body);
  const dice = new Dice(seed);
  const requests = [];
  while (requests.length < count) {
    const pass = [];
    for (const operation of operations)
      pass.push(...spoiledRequests(operation, await sampleRequest(server, shop, operation)));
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
    const { statusCode, body: answer } = await client.request({ method, path: url, body, headers: sent });
    await answer.dump();
    statuses[statusCode] = (statuses[statusCode] ?? 0) + 1;
    if (statusCode < 400 || statusCode >= 500)
      notRefused.add(`${statusCode} ${method} ${url.slice(0, 150)} ${body?.slice(0, 300)}`);
  }
  const after = await everyRow(database);
  await Promise.all([client.close(), database.close()]);
  await server.stop();
  assert(notRefused.size === 0, `Not refused:\n${[...notRefused].slice(0, 20).join('\n')}`);
  assert.deepEqual(after, before, 'A refused request changed the database');
  const tally = Object.entries(statuses).map(([status, times]) => `${times} × ${status}`);
  return `${count} requests (${tally.join(', ')}), no row changed`;
}
