import { once } from 'node:events';
import { get } from 'node:http';
import { buffer, json } from 'node:stream/consumers';
import { LIMITS } from '@repair-shop/core';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';
import { openShop } from '../support/client';
import { photoOfSize } from '../support/pictures';
import { SampleShop } from '../support/samples';
import { startServer } from '../support/server';

// More than the system buffers for a client that is not reading.
const MEGABYTES = 16;

const server = await startServer();
afterAll(() => server.close());

const large = new SampleShop(await openShop(server));
for (let count = 0; count < MEGABYTES; count++) {
  await large.make('createCustomer');
  await large.client.write('addPhoto', { repairId: await large.repairId() }, { bytes: photoOfSize(LIMITS.photoBytes) });
}
await server.database.direct.sql
  .updateTable('customer')
  .set({ notes: 'x'.repeat(1_000_000) })
  .execute();

/** A download that has begun, and that nobody reads. */
async function unread(format) {
  const { shop, token } = large.client;
  const headers = { authorization: `Bearer ${token}` };
  const [response] = await once(
    get(`${server.url}/shops/${shop.id}/export?format=${format}`, { headers, agent: false }),
    'response',
  );
  onTestFinished(() => void response.destroy());
  return response;
}

test('slow readers hold up no other shop and no database connection, and still get the whole export', async () => {
  const longRead = vi.spyOn(server.database, 'longRead');
  const slow = [await unread('json'), await unread('json')];
  const other = await openShop(server);
  expect((await other.get('/export')).records.shop).toMatchObject([{ id: other.shop.id }]);
  await Promise.all(longRead.mock.results.map(({ value }) => value));
  expect((await json(slow[0])).records.repairPhoto).toHaveLength(MEGABYTES);
});

test.each(['json', 'photos'])('a reader of %s that has stalled is dropped', async (format) => {
  const requested = once(server.app.server, 'request');
  const download = await unread(format);
  const [{ socket }] = await requested;
  expect(socket.timeout).toBe(60_000);
  socket.setTimeout(50);
  await once(socket, 'close');
  await expect(buffer(download)).rejects.toThrow('aborted');
});

test.each(['json', 'xlsx', 'photos'])('dropped %s downloads give their turn back', async (format) => {
  for (let dropped = 0; dropped < 5; dropped++) (await unread(format)).destroy();
  expect((await large.client.tryGet(`/export?format=${format}`)).status).toBe(200);
});
