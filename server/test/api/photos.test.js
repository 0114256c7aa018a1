import { randomUUID } from 'node:crypto';
import { LIMITS } from '@repair-shop/core';
import { expect, test } from 'vitest';
import { openShop } from '../support/client';
import { everyRow } from '../support/databases';
import { jpegOf, photoOfSize, SMALL_JPEG } from '../support/pictures';
import { pngOf, SampleShop } from '../support/samples';
import { START, stagedServer } from '../support/stage';
import { outcome } from './trade';

const server = stagedServer();

async function anOrder() {
  const owner = await openShop(server);
  const shop = new SampleShop(owner);
  const repairId = await shop.idOf('createRepair');
  return {
    owner,
    shop,
    repairId,
    add: (options, input) => owner.tryWrite('addPhoto', { repairId, ...input }, options),
    fetched: (id, member = owner) => member.tryGet(`/repairs/${repairId}/photos/${id}`),
    stored: async () => (await everyRow(server.database)).photo.filter(({ shopId }) => shopId === owner.shop.id),
  };
}

test('a photo is on its order, its finding and the feed, and any member gets it back as it was', async () => {
  const { owner, shop, repairId, add, fetched } = await anOrder();
  const { id: findingId } = await shop.make('addFinding', { repairId });
  const bytes = photoOfSize(LIMITS.photoBytes);
  const { status, body } = await add({ bytes }, { findingId });
  expect([status, body.record]).toMatchObject([201, { repairId, findingId, byMemberId: owner.member.id, at: START }]);

  const picture = await fetched(body.record.id, await owner.invite());
  expect([picture.headers.get('content-type'), picture.body.equals(bytes)]).toEqual(['image/jpeg', true]);
  const order = await owner.get(`/repairs/${repairId}`);
  expect([order.photos, order.events.at(-1).kind]).toEqual([[body.record], 'photo']);
  expect((await owner.list('/changes?limit=200')).map(({ record }) => record)).toContainEqual(body.record);
});

test('sent again it is stored once, and its key or id takes no other picture', async () => {
  const { add, stored } = await anOrder();
  const key = randomUUID();
  expect((await add({ key })).body).toEqual((await add({ key })).body);
  expect(outcome(await add({ key, bytes: jpegOf(24) }))).toEqual([422, 'key_reused']);
  expect(outcome(await add({ bytes: jpegOf(24) }, { id: key }))).toEqual([422, 'id_taken']);
  expect(await stored()).toMatchObject([{ id: key, bytes: SMALL_JPEG }]);
});

test.each([
  ['a PNG', pngOf(8), 'image/png'],
  ['a PNG that is called a JPEG', pngOf(8)],
  ['JSON', Buffer.from('{"base64":""}'), 'application/json'],
  ['empty', Buffer.alloc(0)],
  ['a page behind a JPEG signature', Buffer.concat([SMALL_JPEG.subarray(0, 4), Buffer.from('<html></html>')])],
  ['a JPEG cut short in its header', SMALL_JPEG.subarray(0, 200)],
  ['a JPEG cut short at its end', SMALL_JPEG.subarray(0, -3)],
])('a file that is %s is refused', async (_what, bytes, type = 'image/jpeg') => {
  const { status, body } = await (await anOrder()).add({ bytes, headers: { 'content-type': type } });
  expect([status, body.code, body.fields]).toEqual([422, 'bad_photo', { body: 'This is not a JPEG picture' }]);
});

test('one that is too large and a thirteenth are refused, and leave nothing stored', async () => {
  const { add, stored } = await anOrder();
  expect(outcome(await add({ bytes: photoOfSize(LIMITS.photoBytes + 1) }))).toEqual([413, 'too_large']);
  const straightFromCamera = await add({ bytes: photoOfSize(8_000_000) });
  expect(outcome(straightFromCamera)).toEqual([413, 'too_large']);
  expect(straightFromCamera.headers.get('connection')).not.toBe('close');
  const answers = await Promise.all(Array.from({ length: 13 }, () => add()));
  const refused = answers.filter(({ status }) => status !== 201);
  expect(refused).toMatchObject([{ status: 422, body: { message: 'An order holds at most 12 photos' } }]);
  expect(await stored()).toHaveLength(12);
});

test("neither another shop nor another order's address gives a photo, even with the same ids", async () => {
  const [ours, theirs] = [await anOrder(), await anOrder()];
  const { id } = (await ours.add()).body.record;
  await theirs.shop.make('createRepair', { id: ours.repairId });
  expect((await ours.fetched(id, theirs.owner)).status).toBe(404);
  await theirs.add({ bytes: jpegOf(24) }, { id, repairId: ours.repairId });
  await theirs.owner.write('removePhoto', { id, repairId: ours.repairId });
  expect((await ours.fetched(id)).body).toEqual(SMALL_JPEG);
  expect((await ours.owner.tryGet(`/repairs/${await ours.shop.idOf('createRepair')}/photos/${id}`)).status).toBe(404);
});

test('removing a photo erases its picture', async () => {
  const { owner, repairId, add, fetched, stored } = await anOrder();
  const { id } = (await add()).body.record;
  await owner.write('removePhoto', { repairId, id });
  expect([(await fetched(id)).status, await stored()]).toEqual([404, []]);
});
