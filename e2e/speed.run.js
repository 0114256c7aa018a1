import { BUILT, tempFolder } from '../server/test/support/command.js';
import { waitForStoredShop } from './device-storage.js';
import { control, fill, line, press, sheet, tap, test, text } from './shop.js';
import { buildCommit, serve, shopAtTheLimits, shopOf } from './speed-builds.js';
import { median, openBrowser, stopwatchFor, tapOn } from './timing.js';

const { AGAINST = 'c7735ae', REPAIRS = '10000', SEED = '1', ROUNDS = '5', SIDES = 'before,now,limits' } = process.env;
/** Chromium keeps a script's compiled code from its second load on. */
const WARM_UPS = 3;
/** A look at the Dashboard before the first tap. */
const GLANCE_MS = 500;
/** Long enough for a write to be sent, and the cache that holds it to be saved. */
const DRAIN_MS = 2500;
const DASHBOARD = ['[aria-label=Revenue]', 'SAR'];
const ORDER_ROW = ['button', '#'];
const TAB_ROWS = { Repairs: '#', Inventory: 'in stock', Sales: 'Cash', Customers: '+966' };

/** Starts the app in a new page, and gives ways to time taps and keys there. */
async function start({ name: side, browser, server, times }, name, path, result) {
  const page = await browser.newPage();
  page.setDefaultTimeout(20_000);
  const stopwatch = await stopwatchFor(page, side);
  const used = new Set();
  const time = async (step, act, shown) => {
    const row = used.has(step) ? `${step}, again` : step;
    used.add(step);
    (times[row] ??= []).push(await stopwatch(row, act, shown));
  };
  await time(name, () => page.goto(server.url + path, { waitUntil: 'commit' }), result);
  return {
    page,
    timeTap: async (step, locator, shown) => time(step, await tapOn(locator), shown),
    timeKey: (step, key, shown) => time(step, () => page.keyboard.press(key), shown),
  };
}

async function lookAround({ page, timeTap, timeKey }) {
  for (const [tab, words] of Object.entries(TAB_ROWS))
    await timeTap(`${tab} tab`, control(page, tab, 'tab'), ['button', words]);
  await tap(page, 'Repairs', 'tab');
  await page.getByRole('searchbox').fill('sa');
  await page.waitForTimeout(1000);
  for (const typed of ['sam', 'sams', 'samsu']) await timeKey('Key in search', typed.at(-1), ['input', typed]);
  await page.keyboard.press('q');
  await page.getByRole('button', { name: /^#\d/ }).first().waitFor({ state: 'hidden' });
  await timeKey('Search results', 'Backspace', ORDER_ROW);
  await tap(page, 'Clear');
}

async function workOnOrders({ page, timeTap, timeKey }) {
  await timeTap('Open an order', page.getByRole('button', { name: /^#\d/ }).nth(2), ['[aria-label=Parts]']);
  await tap(page, 'Back');
  await timeTap('Open New repair', control(page, 'New repair'), ['input[aria-label=Model]']);
  await press(text(page, 'New customer'));
  await fill(page, { Name: 'Sara', Brand: 'Acme', 'Reported fault': 'Broken', Model: 'Benc' });
  await timeKey('Key in a form', 'h', ['input', 'Bench']);
  await timeTap('Save a repair', control(page, 'Save repair'), ['[role=status]', 'Received']);
  await tap(page, 'Close');
  await timeTap('Open Add part', control(page, 'Add part'), ['[role=dialog] button', 'Bench screen']);
  await press(sheet(page).getByText('Bench screen'));
  await timeTap('Add a part', control(page, 'Add part'), ['[aria-label=Parts]', 'Bench screen']);
  await tap(page, 'Start diagnosis');
  await timeTap('Change stage', control(page, 'Start diagnosis'), ['[role=status]', 'Diagnosing']);
  await tap(page, 'Back');
}

async function closeWithAWriteUnsent({ page }) {
  await page.context().setOffline(true);
  await tap(page, 'Dashboard', 'tab');
  await tap(page, 'New customer');
  await fill(page, { Name: 'Huda' });
  await tap(page, 'Save');
  await sheet(page).waitFor({ state: 'detached' });
  await page.close();
  await page.context().setOffline(false);
}

async function timeRound(side) {
  await (await start(side, 'Start to Repairs', '/repairs', ORDER_ROW)).page.close();
  const app = await start(side, 'Start to Dashboard', '/', DASHBOARD);
  await app.page.waitForTimeout(GLANCE_MS);
  await lookAround(app);
  await workOnOrders(app);
  await workOnOrders(app);
  await closeWithAWriteUnsent(app);
  const { page } = await start(side, 'Start to Repairs, with a write unsent', '/repairs', ORDER_ROW);
  await page.waitForTimeout(DRAIN_MS);
  await page.close();
}

async function openSide(name, shop, command) {
  const { server } = await serve(shop, command);
  const browser = await openBrowser(tempFolder());
  const page = await browser.newPage();
  await page.goto(server.url);
  await fill(page, { 'E-mail': shop.account.email, Password: shop.account.password });
  await tap(page, 'Sign in');
  await (name === 'before' ? line(page, 'Profit').waitFor() : waitForStoredShop(page, 300_000));
  for (let load = 0; load < WARM_UPS; load++) {
    await page.waitForTimeout(4000);
    await page.reload();
  }
  await page.close();
  return { name, server, browser, times: {} };
}

function report(sides) {
  for (const measure of ['shown', 'busy']) {
    const rowOf = (step) => {
      const ms = Object.fromEntries(
        sides.map(({ name, times }) => [name, Math.round(median(times[step].map((time) => time[measure])))]),
      );
      const ratio = (name, a, b) => a && b && { [name]: Number((a / b).toFixed(1)) };
      return { ...ms, ...ratio('before ÷ now', ms.before, ms.now), ...ratio('limits ÷ now', ms.limits, ms.now) };
    };
    console.log(`Median ms ${measure}`);
    console.table(Object.fromEntries(Object.keys(sides[0].times).map((step) => [step, rowOf(step)])));
  }
}

test('times this build and an earlier one, in turns', async () => {
  const earlier = buildCommit(AGAINST);
  const shop = await shopOf(earlier, REPAIRS, SEED);
  const sides = await Promise.all(
    SIDES.split(',').map(async (name) =>
      openSide(name, name === 'limits' ? await shopAtTheLimits() : shop, name === 'before' ? earlier.command : BUILT),
    ),
  );
  for (let round = 0; round < ROUNDS; round++)
    for (const side of round % 2 ? sides.toReversed() : sides) await timeRound(side);
  report(sides);
  for (const { browser, server } of sides) await browser.close().then(() => server.stop());
});
