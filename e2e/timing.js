import { mkdirSync, writeFileSync } from 'node:fs';
import { chromium } from '@playwright/test';
import base from './playwright.config.js';

const { SLOWDOWN = '4', PROFILES } = process.env;
/** Long enough for a tap's reply, and the redrawing of covered screens, to be over. */
const SETTLE_MS = 800;

/** Runs in the page: notes the time of the first frame in which the number of elements that match has changed. */
function watchFor([selector, words = '']) {
  const count = () =>
    [...document.querySelectorAll(selector)].filter((node) => (node.value || node.textContent).includes(words)).length;
  const before = count();
  window.shown = new Promise((resolve) => {
    const afterFrame = () => scheduler.postTask(() => resolve(performance.now()), { priority: 'user-blocking' });
    const look = () => (count() === before ? requestAnimationFrame(look) : afterFrame());
    requestAnimationFrame(look);
  });
  for (const type of ['pointerup', 'keydown'])
    addEventListener(type, ({ timeStamp }) => (window.asked = timeStamp), { capture: true, once: true });
}

/** A browser with a profile on disk, which keeps compiled scripts between loads as a user's does. */
export function openBrowser(folder) {
  const { viewport, timezoneId, locale, launchOptions } = base.use;
  return chromium.launchPersistentContext(folder, { viewport, timezoneId, locale, serviceWorkers: 'allow', ...launchOptions });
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
    await page.evaluate(() => new Promise((resolve) => requestIdleCallback(() => resolve())));
  };
  const profiled = async (name, work) => {
    await session.send('Profiler.enable');
    await session.send('Profiler.setSamplingInterval', { interval: 200 });
    await session.send('Profiler.start');
    const result = await work();
    const { profile } = await session.send('Profiler.stop');
    mkdirSync(`${PROFILES}/${label}`, { recursive: true });
    writeFileSync(`${PROFILES}/${label}/${name} ${Date.now()}.cpuprofile`, JSON.stringify(profile));
    return result;
  };
  return async (name, act, result) => {
    const isStart = page.url() === 'about:blank';
    if (isStart) await page.addInitScript(watchFor, result);
    else await settle(SETTLE_MS / 4).then(() => page.evaluate(watchFor, result));
    await slowDown(Number(SLOWDOWN));
    const before = isStart ? 0 : await busy();
    const work = () => act().then(() => page.evaluate(async () => (await window.shown) - (window.asked ?? 0)));
    const shown = await (PROFILES ? profiled(name, work) : work());
    await settle(SETTLE_MS);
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
