import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { serveShop, shopBackup } from '../bench/shop.js';
import { addItem, control, fill, sheet, signIn, tap, test, text } from './shop.js';

const { REPAIRS = '100000', SEED = '1', SHOPS = '.cache/shops', ROUNDS = '3' } = process.env;
const median = (times) => [...times].sort((a, b) => a - b)[Math.floor(times.length / 2)];

/** Runs in the page: notes the time of the first frame after an element that matches has appeared. */
function watchFor({ selector, words }) {
  const count = () =>
    [...document.querySelectorAll(selector)].filter((node) => node.textContent.includes(words)).length;
  const before = count();
  window.shown = new Promise((resolve) => {
    const look = () => (count() > before ? setTimeout(() => resolve(performance.now())) : requestAnimationFrame(look));
    requestAnimationFrame(look);
  });
}

async function timeTap(page, button, selector, words) {
  await page.waitForTimeout(1500);
  await page.evaluate(watchFor, { selector, words });
  return button.evaluate(async (node) => {
    const start = performance.now();
    node.click();
    return (await window.shown) - start;
  });
}

async function timeLoad(context, url, selector, words) {
  const page = await context.newPage();
  await (await context.newCDPSession(page)).send('Emulation.setCPUThrottlingRate', { rate: 4 });
  await page.addInitScript(watchFor, { selector, words });
  await page.goto(url);
  const ms = await page.evaluate(() => window.shown);
  await page.close();
  return ms;
}

test('times taps and loads with the CPU slowed four times', async ({ page, context }) => {
  const DATA_DIR = mkdtempSync(join(tmpdir(), 'repair-shop-'));
  const backup = await shopBackup(SHOPS, Number(REPAIRS), Number(SEED));
  const { server, shop } = await serveShop(backup, { DATA_DIR }, Number(SEED));
  const times = {};
  const note = (name, ms) => (times[name] ??= []).push(ms);
  try {
    await addItem(shop.client, { name: 'Bench screen', qty: 1000 });
    for (let round = 0; round < ROUNDS; round++)
      note('load Sign-in', await timeLoad(context, server.url, 'button', 'Sign in'));
    await signIn(page, server, backup.signIn);
    for (let round = 0; round < ROUNDS; round++)
      note('load Repairs', await timeLoad(context, `${server.url}/repairs`, 'button', '#'));

    const browser = await context.newCDPSession(page);
    await browser.send('Emulation.setCPUThrottlingRate', { rate: 4 });
    await browser.send('Network.enable');
    for (let round = 0; round < ROUNDS * 2; round++) {
      const latency = (round % 2) * 2000;
      await browser.send('Network.emulateNetworkConditions', {
        offline: false,
        latency,
        downloadThroughput: -1,
        uploadThroughput: -1,
      });
      for (const tab of ['Repairs', 'Dashboard'])
        note('switch tabs', await timeTap(page, control(page, tab, 'tab'), `[aria-selected=true]`, tab));
      await tap(page, 'New repair');
      await text(page, 'New customer').click();
      await fill(page, { Name: 'Sara', Brand: 'Acme', Model: 'Bench', 'Reported fault': 'Broken' });
      note(
        `save a repair, delay ${latency}`,
        await timeTap(page, control(page, 'Save repair'), '[role=status]', 'Received'),
      );
      await tap(page, 'Close');
      await tap(page, 'Add part');
      await sheet(page).getByText('Bench screen').click();
      note(
        `add a part, delay ${latency}`,
        await timeTap(page, control(page, 'Add part'), '[aria-label=Parts]', 'Bench screen'),
      );
      await tap(page, 'Start diagnosis');
      note(
        `change stage, delay ${latency}`,
        await timeTap(page, control(page, 'Start diagnosis'), '[role=status]', 'Diagnosing'),
      );
      await tap(page, 'Back');
    }
    console.table(
      Object.fromEntries(Object.entries(times).map(([name, all]) => [name, { 'median ms': Math.round(median(all)) }])),
    );
  } finally {
    await server.stop();
    rmSync(DATA_DIR, { recursive: true });
  }
});
