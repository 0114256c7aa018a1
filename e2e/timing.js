import { chromium } from '@playwright/test';
import base from './playwright.config.js';

const { SLOWDOWN = '4', TRACES } = process.env;
/** Long enough for a tap's reply, and the redrawing of covered screens, to be over. */
const SETTLE_MS = 800;

/** Runs in the page: notes the time of the first frame in which one more element that matches is on show, or with no selector, of the next. */
function watchFor([selector, words = '']) {
  const count = () =>
    [...document.querySelectorAll(selector)].filter(
      (node) => (node.value || node.textContent).includes(words) && !node.closest('[aria-hidden=true]'),
    ).length;
  const before = count();
  window.asked = undefined;
  window.shown = new Promise((resolve, reject) => {
    setTimeout(() => reject(new Error(`Never shown: ${selector} ${words}`)), 30_000);
    const afterFrame = () =>
      scheduler.postTask(() => resolve(performance.mark('shown').startTime), { priority: 'user-blocking' });
    const look = () => ((selector ? count() > before : window.asked) ? afterFrame() : requestAnimationFrame(look));
    requestAnimationFrame(look);
  });
  for (const type of ['pointerup', 'keydown'])
    addEventListener(type, ({ timeStamp }) => (window.asked = timeStamp), { capture: true, once: true });
}

/** A browser with a profile on disk, which keeps compiled scripts between loads as a user's does. */
export function openBrowser(folder) {
  const { viewport, timezoneId, locale, launchOptions } = base.use;
  return chromium.launchPersistentContext(folder, {
    viewport,
    timezoneId,
    locale,
    serviceWorkers: 'allow',
    ...launchOptions,
  });
}

/**
 * Gives a function that does something with the CPU slowed, and answers with `shown`, the time until its result (a
 * selector and the words in it) is on screen, and `busy`, all the processor time that the page spent on it.
 */
export async function stopwatchFor(page, label) {
  const session = await page.context().newCDPSession(page);
  await session.send('Performance.enable', { timeDomain: 'threadTicks' });
  const slowDown = (rate) => session.send('Emulation.setCPUThrottlingRate', { rate });
  const busy = async () =>
    (await session.send('Performance.getMetrics')).metrics.find(({ name }) => name === 'TaskDuration').value * 1000;
  const settle = async (ms) => {
    await page.waitForTimeout(ms);
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve(), { timeout: 10_000 })));
  };
  return async (name, act, result) => {
    const isStart = page.url() === 'about:blank';
    if (isStart) await page.addInitScript(watchFor, result);
    else await settle(SETTLE_MS / 4).then(() => page.evaluate(watchFor, result));
    await slowDown(Number(SLOWDOWN));
    const before = isStart ? 0 : await busy();
    const browser = page.context().browser();
    if (TRACES) await browser.startTracing(page, { path: `${TRACES}/${label}/${name} ${Date.now()}.json` });
    await act();
    const shown = await page.evaluate(async () => (await window.shown) - (window.asked ?? 0));
    await settle(SETTLE_MS);
    if (TRACES) await browser.stopTracing();
    const times = { shown, busy: (await busy()) - before };
    await slowDown(1);
    return times;
  };
}

/** Finds the control now, and gives a function that taps its place, so that the finding is not timed. */
export async function tapOn(locator) {
  await locator.hover();
  const { mouse } = locator.page();
  return () => mouse.down().then(() => mouse.up());
}

export const median = (values) => values.toSorted((a, b) => a - b)[Math.floor(values.length / 2)];
