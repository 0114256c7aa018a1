import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { dayOfLocalDate } from '@repair-shop/core';
import { serveShop, shopBackup } from '../bench/shop.js';
import { tempFolder } from '../server/test/support/command.js';
import { addItem, control, fill, sheet, signIn, tap, test, text } from './shop.js';
import { openBrowser, slowDown, timeLoad, timeTap } from './timing.js';

const { REPAIRS = '100000', SEED = '1', SHOPS = '.cache/shops', ROUNDS = '14' } = process.env;
/** Chromium keeps a script's compiled code from its second load on. */
const WARM_UPS = 2;
const DELAY_MS = 2000;
const TABS = ['Repairs', 'Inventory', 'Sales', 'Customers', 'Dashboard'];
const TAPS = ['save a repair', 'then its receipt', 'add a part', 'change stage'];

async function timeLoads(server, signedIn, note) {
  const signedOut = await openBrowser(tempFolder());
  for (let round = -WARM_UPS; round < ROUNDS; round++) {
    note(round, 'load Sign-in', await timeLoad(signedOut, server.url, 'Sign in'));
    note(round, 'load Repairs', await timeLoad(signedIn, `${server.url}/repairs`, '#'));
  }
  await signedOut.close();
}

async function timeOneOrder(page, note) {
  await tap(page, 'New repair');
  await text(page, 'New customer').click();
  await fill(page, { Name: 'Sara', Brand: 'Acme', Model: 'Bench', 'Reported fault': 'Broken' });
  const [order, receipt] = await timeTap(
    page,
    control(page, 'Save repair'),
    ['[role=status]', 'Received'],
    ['[role=dialog]', 'Print'],
  );
  note(TAPS[0], order);
  note(TAPS[1], receipt);
  await tap(page, 'Close');
  await tap(page, 'Add part');
  await sheet(page).getByText('Bench screen').click();
  note(TAPS[2], ...(await timeTap(page, control(page, 'Add part'), ['[aria-label=Parts]', 'Bench screen'])));
  await tap(page, 'Start diagnosis');
  note(TAPS[3], ...(await timeTap(page, control(page, 'Start diagnosis'), ['[role=status]', 'Diagnosing'])));
  await tap(page, 'Back');
}

async function timeTaps(page, note) {
  const setDelay = await slowDown(page);
  for (let round = -1; round < ROUNDS; round++) {
    for (const tab of TABS)
      note(round, 'switch tabs', ...(await timeTap(page, control(page, tab, 'tab'), ['[aria-selected=true]', tab])));
    // Whichever goes second finds the code warmer, so they take turns.
    for (const delay of round % 2 ? [DELAY_MS, 0] : [0, DELAY_MS]) {
      await setDelay(delay);
      await timeOneOrder(page, (name, ms) => note(round, delay ? `${name}, delayed` : name, ms));
    }
    await setDelay(0);
  }
}

function report(times) {
  const at = (name, share) => Math.round(times[name].toSorted((a, b) => a - b)[Math.floor(times[name].length * share)]);
  const ratio = (a, b) => Number((at(a, 0.5) / at(b, 0.5)).toFixed(2));
  const rowOf = (name) => ({
    'median ms': at(name, 0.5),
    quartiles: `${at(name, 0.25)}–${at(name, 0.75)}`,
    ...(TAPS.includes(name) && {
      'delayed ÷ this': ratio(`${name}, delayed`, name),
      '÷ tabs': ratio(name, 'switch tabs'),
    }),
    ...(name === 'load Repairs' && { '÷ Sign-in': ratio(name, 'load Sign-in') }),
  });
  console.table(Object.fromEntries(Object.keys(times).map((name) => [name, rowOf(name)])));
}

test('times taps and loads with the CPU slowed four times', async () => {
  const DATA_DIR = tempFolder();
  // Taken as done, so that the day's backup does not start in the middle of the run.
  mkdirSync(join(DATA_DIR, 'backups'));
  writeFileSync(join(DATA_DIR, 'backups', `daily-${dayOfLocalDate(new Date())}.sqlite`), '');
  const backup = await shopBackup(SHOPS, Number(REPAIRS), Number(SEED));
  const { server, shop } = await serveShop(backup, { DATA_DIR }, Number(SEED));
  const browser = await openBrowser(tempFolder());
  const times = {};
  const note = (round, name, ms) => round >= 0 && (times[name] ??= []).push(ms);
  try {
    await addItem(shop.client, { name: 'Bench screen', qty: 1000 });
    const page = await browser.newPage();
    await signIn(page, server, backup.signIn);
    await page.goto('about:blank');
    await timeLoads(server, browser, note);
    await page.goto(server.url);
    await timeTaps(page, note);
    report(times);
  } finally {
    await browser.close();
    await server.stop();
  }
});
