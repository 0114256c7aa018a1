import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { cameraPicture, choose } from './pictures.js';
import { addRepair, confirm, control, cutOff, expect, fill, sheet, signIn, tap, test, text } from './shop.js';

const photosOf = async (owner, repair) => (await owner.get(`/repairs/${repair.id}`)).photos;
const bytesOf = async (owner, { repairId, id }) => (await owner.tryGet(`/repairs/${repairId}/photos/${id}`)).body;

async function upload(server, owner, repair, { buffer }) {
  const id = randomUUID();
  const path = `/shops/${owner.shop.id}/repairs/${repair.id}/photos/${id}?updatedAt=${new Date().toISOString()}`;
  const headers = { authorization: `Bearer ${owner.token}`, 'content-type': 'image/jpeg', 'idempotency-key': id };
  expect((await fetch(server.url + path, { method: 'PUT', headers, body: buffer })).ok).toBe(true);
}

test('a sideways 12-megapixel picture comes out upright, small and without its location', async ({
  page,
  server,
  owner,
}) => {
  const repair = await addRepair(owner);
  const picture = await cameraPicture(page, 4000, 3000);
  expect(picture.buffer.length).toBeGreaterThan(3_000_000);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await tap(page, 'Add photo');
  await choose(page, picture, 'Take photo');
  await expect.poll(() => photosOf(owner, repair), { timeout: 30_000 }).toHaveLength(1);

  const bytes = await bytesOf(owner, (await photosOf(owner, repair))[0]);
  expect(bytes.length).toBeLessThanOrEqual(1024 * 1024);
  expect(bytes.includes('Exif')).toBe(false);
  const seen = await page.evaluate(async (base64) => {
    const image = await createImageBitmap(await (await fetch(`data:image/jpeg;base64,${base64}`)).blob());
    const pen = new OffscreenCanvas(image.width, image.height).getContext('2d');
    pen.drawImage(image, 0, 0);
    const isRed = (x) => pen.getImageData(x, 50, 1, 1).data[0] > 240;
    return { width: image.width, height: image.height, redOnTop: isRed(50) && isRed(image.width - 50) };
  }, bytes.toString('base64'));
  expect(seen).toEqual({ width: 1200, height: 1600, redOnTop: true });
});

test('photos taken at an offline intake survive a restart and arrive once', async ({ page, server, owner }) => {
  const { customerId } = await addRepair(owner);
  const picture = await cameraPicture(page);
  await signIn(page, server, owner, `/new-repair?customerId=${customerId}`);
  const reconnect = await cutOff(page, server);
  await fill(page, { Brand: 'Apple', Model: 'iPhone 13', 'Reported fault': 'No power' });
  await choose(page, [picture, picture, picture]);
  await tap(page, 'Remove photo 3');
  await confirm(page, 'Remove photo');
  await tap(page, 'Save repair');
  await confirm(page, 'Close');
  await expect(control(page, 'Photo 2 of 2 · Not sent yet')).toBeVisible();
  await page.reload();
  await expect(control(page, 'Photo 2 of 2 · Not sent yet').locator('img')).toHaveAttribute('src', /^blob:/);

  // The server takes the first upload, but its answer is lost.
  await page.route(/\/photos\//, (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await reconnect();
  await expect(control(page, 'Photo 2 of 2')).toBeVisible({ timeout: 30_000 });
  await expect(page.getByRole('button', { name: /^Photo .* Not sent yet/ })).toHaveCount(0);
  const [{ id }] = await owner.list('/repairs');
  const { photos, events } = await owner.get(`/repairs/${id}`);
  expect([photos.length, events.filter(({ kind }) => kind === 'photo').length]).toEqual([2, 2]);
});

test('an upload that hangs holds up no other write', async ({ page, server, owner }) => {
  const repair = await addRepair(owner);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await page.route(/\/photos\//, () => undefined);
  const uploading = page.waitForRequest(/\/photos\//);
  await tap(page, 'Add photo');
  await choose(page, await cameraPicture(page));
  await uploading;
  await confirm(page, 'Done');
  await tap(page, 'Start diagnosis');
  await confirm(page, 'Start diagnosis');
  await expect.poll(() => owner.get(`/repairs/${repair.id}`)).toMatchObject({ status: 'diagnosing', photos: [] });
});

test('another device’s photo is fetched once, opens, is shared and is removed', async ({ page, server, owner }) => {
  const repair = await addRepair(owner);
  await upload(server, owner, repair, await cameraPicture(page));
  let fetches = 0;
  page.on('request', (request) => request.method() === 'GET' && request.url().includes('/photos/') && fetches++);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await expect(control(page, 'Photo 1 of 1').locator('img')).toBeAttached();
  await page.reload();
  await tap(page, 'Photo 1 of 1');
  const download = page.waitForEvent('download');
  await tap(page, 'Share');
  expect(readFileSync(await (await download).path())).toEqual(await bytesOf(owner, (await photosOf(owner, repair))[0]));
  expect(fetches).toBe(1);

  await tap(page, 'Remove');
  await confirm(page, 'Remove photo');
  await expect.poll(() => photosOf(owner, repair)).toEqual([]);
  await expect(text(page, /Photo removed/)).toBeVisible();
});

test('a new device fetches a closed order’s photos when it shows the order, and says so if it cannot', async ({
  page,
  server,
  owner,
}) => {
  const repair = await addRepair(owner, {}, 'cancelled');
  await upload(server, owner, repair, await cameraPicture(page));
  await signIn(page, server, owner);
  const reconnect = await cutOff(page, server);
  await page.goto(`${server.url}/repairs/${repair.id}`);
  await expect(text(page, 'This order’s photos need a connection.')).toBeVisible();
  await reconnect();
  await expect(control(page, 'Photo 1 of 1').locator('img')).toBeAttached({ timeout: 30_000 });
  await expect(control(page, 'Timeline', 'region')).toContainText('Photo added');
  await expect(text(page, 'photos need a connection')).toHaveCount(0);
});

test('a file that is no picture and a thirteenth photo are each refused with the reason', async ({
  page,
  server,
  owner,
}) => {
  const repair = await addRepair(owner);
  const picture = await cameraPicture(page);
  for (let count = 0; count < 11; count++) await upload(server, owner, repair, picture);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  const reconnect = await cutOff(page, server);
  await tap(page, 'Add photo');
  await choose(page, { ...picture, buffer: Buffer.from('Not a picture') });
  await expect(sheet(page)).toContainText('That file could not be read as a picture');
  await choose(page, [picture, picture]);
  await expect(sheet(page)).toContainText(/12 photos.*Left out: 1/);
  await confirm(page, 'Done');

  // Meanwhile a colleague takes the last place.
  await upload(server, owner, repair, picture);
  await reconnect();
  await tap(page, /^Photo 13 of 13 · Photo refused: .*12 photos/);
  await owner.write('removePhoto', { repairId: repair.id, id: (await photosOf(owner, repair))[0].id });
  await tap(page, 'Retry');
  await expect.poll(() => photosOf(owner, repair)).toHaveLength(12);
});
