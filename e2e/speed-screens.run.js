import { addDemoShop } from '../server/src/demo/demo';
import { signIn as signInToApi } from '../server/test/support/client.js';
import { signIn, test } from './shop.js';
import { stopwatchFor, tapOn } from './timing.js';
import { controlOf, guideFor } from './tour.js';
import { demoStops } from './tour-stops.js';

const { REPAIRS = '3000', SEED = '1' } = process.env;
const START_MS = 1500;

const isTap = (step) => step !== 'end' && !step.type && !step.see;

/** Runs in the page: goes there as the browser's Forward button would. */
function follow(path) {
  window.asked = performance.now();
  history.pushState(null, '', path);
  dispatchEvent(new PopStateEvent('popstate'));
}

test('times the first use of every screen and sheet after a start', async ({ page, server }) => {
  const account = await addDemoShop(server.database, {
    repairs: Number(REPAIRS),
    seed: Number(SEED),
    now: new Date().toISOString(),
  });
  const stops = await demoStops(await signInToApi(server, account.email, account.password));
  await signIn(page, server, account);
  const { open, take, word } = guideFor(page, server, 'en');
  const stopwatch = await stopwatchFor(page, 'screens');
  const rows = [];
  for (const [name, [path, ...steps]] of Object.entries(stops)) {
    const last = steps.pop();
    if (last ? !isTap(last) : path === '/') continue;
    await open(last ? path : '/');
    await page.waitForTimeout(START_MS);
    for (const step of steps) await take(step);
    const act = last ? await tapOn(controlOf(page, last, word)) : () => page.evaluate(follow, path);
    const { shown, busy } = await stopwatch(name, act, []);
    rows.push({ name, shown: Math.round(shown), busy: Math.round(busy) });
  }
  console.table(rows.sort((a, b) => b.shown - a.shown));
});
