import { execFileSync } from 'node:child_process';
import { rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { toString as qrCode } from 'qrcode';
import {
  addItem,
  addRepair,
  control,
  cutOff,
  expect,
  fill,
  printed,
  sheet,
  signIn,
  takeIn,
  tap,
  test,
  text,
} from './shop.js';

const SCAN = 'Scan a slip or label';
const IMEI = '490154203237518';
/** Chromium reads this afresh each time its camera is opened. */
const cameraFile = join(tmpdir(), `repair-shop-camera-${process.pid}.mjpeg`);

test.use({
  permissions: ['camera'],
  launchOptions: {
    executablePath: process.env.CHROMIUM,
    args: ['--use-fake-device-for-media-stream', `--use-file-for-fake-video-capture=${cameraFile}`],
  },
});
test.afterAll(() => rmSync(cameraFile, { force: true }));

/** Prints a page and holds the paper before the camera. */
async function holdUp(page, html) {
  const paper = await page.context().newPage();
  await paper.setContent(html);
  const input = await paper.pdf({ preferCSSPageSize: true, width: '50mm', height: '30mm' });
  await paper.close();
  const size = ['-scale-to-x', '800', '-scale-to-y', '480'];
  writeFileSync(cameraFile, execFileSync('pdftoppm', ['-jpeg', '-singlefile', ...size, '-'], { input }));
}

const holdUpCode = async (page, code) => holdUp(page, await qrCode(code, { type: 'svg', width: 90 }));

async function holdUpLabel(page) {
  await tap(page, 'Print label');
  await expect(printed(page)).toContainText('Sara Hassan');
  await holdUp(page, await page.locator('#print-frame').getAttribute('srcdoc'));
}

test('a printed label opens its order, with a decoder that loads on first use', async ({ page, server, owner }) => {
  await addRepair(owner, { model: 'S9' });
  const decoders = [];
  page.on('request', (request) => /decoder|\.wasm/.test(request.url()) && decoders.push(new URL(request.url()).origin));
  await signIn(page, server, owner);
  await takeIn(page);
  await expect(sheet(page)).toContainText('#2');
  await holdUpLabel(page);
  await page.goto(`${server.url}/repairs`);
  expect(decoders).toEqual([]);
  await tap(page, SCAN);
  await expect(control(page, '#2 Samsung A52', 'heading')).toBeVisible();
  expect(decoders).toEqual([server.url, server.url]);
});

test('a label printed offline opens its order, before and after it has a number', async ({ page, server, owner }) => {
  await signIn(page, server, owner);
  const reconnect = await cutOff(page, server);
  await takeIn(page);
  await holdUpLabel(page);
  await page.goto(`${server.url}/repairs`);
  await tap(page, SCAN);
  await expect(control(page, /^\w{4}-\w{4} Samsung A52/, 'heading')).toBeVisible();
  await reconnect();
  await expect(control(page, '#1 Samsung A52', 'heading')).toBeVisible();
  await page.goto(server.url);
  await tap(page, SCAN);
  await expect(control(page, '#1 Samsung A52', 'heading')).toBeVisible();
});

test('the same scanner fills the IMEI and picks a part', async ({ page, server, owner }) => {
  const repair = await addRepair(owner, { imei: IMEI });
  await addItem(owner, { sku: 'SCR-52' });
  await signIn(page, server, owner, '/new-repair');
  await holdUpCode(page, IMEI);
  await tap(page, 'Scan the IMEI');
  await expect(control(page, 'IMEI or serial', 'textbox')).toHaveValue(IMEI);
  await expect(control(page, 'Model', 'textbox')).toHaveValue('A52');

  await page.goto(`${server.url}/repairs/${repair.id}`);
  await holdUpCode(page, 'SCR-52');
  await tap(page, 'Add part');
  await tap(page, 'Scan a barcode');
  await sheet(page).getByRole('button', { name: 'Add part', exact: true }).click();
  await expect
    .poll(async () => (await owner.get(`/repairs/${repair.id}`)).parts)
    .toMatchObject([{ name: 'A52 screen' }]);
});

test('a code that is no order is named, and a number can be typed instead', async ({ page, server, owner }) => {
  await addRepair(owner);
  await signIn(page, server, owner, '/repairs');
  await holdUpCode(page, '77');
  await tap(page, SCAN);
  await expect(text(page, 'This shop has no order 77.')).toBeVisible();
  await fill(page, { 'Or type the code': ' #١' });
  await page.keyboard.press('Enter');
  await expect(control(page, '#1 Samsung A52', 'heading')).toBeVisible();
});

test('with the camera denied, a hand scanner still opens the order', async ({ page, server, owner }) => {
  const { reference } = await addRepair(owner);
  await holdUpCode(page, '77');
  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await signIn(page, server, owner, '/repairs');
  await tap(page, SCAN);
  await expect(text(page, /The camera is not allowed/)).toBeVisible();
  await expect(control(page, 'Or type the code', 'textbox')).toBeFocused();
  await page.keyboard.type(`${reference.toLowerCase()}\n`);
  await expect(control(page, '#1 Samsung A52', 'heading')).toBeVisible();
});
