import { chromium } from '@playwright/test';
import base from './playwright.config.js';

/** Long enough for the last tap's work, and its reply, to be over. */
const SETTLE_MS = 1500;

/** Runs in the page: notes the time of the first frame after an element that matches has appeared. */
function watchFor([selector, words]) {
  const count = () =>
    [...document.querySelectorAll(selector)].filter((node) => node.textContent.includes(words)).length;
  const before = count();
  const shown = new Promise((resolve) => {
    const look = () => (count() > before ? setTimeout(() => resolve(performance.now())) : requestAnimationFrame(look));
    requestAnimationFrame(look);
  });
  (window.watched ??= []).push(shown);
}

/** A browser with a profile on disk, which keeps compiled scripts between loads as a user's does. */
export function openBrowser(folder) {
  const { viewport, timezoneId, locale, launchOptions } = base.use;
  return chromium.launchPersistentContext(folder, { viewport, timezoneId, locale, ...launchOptions });
}

/** Slows the page's CPU four times, and gives a function that sets its network delay. */
export async function slowDown(page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: 4 });
  return async (latency) => {
    await session.send('Network.enable');
    const unlimited = { offline: false, downloadThroughput: -1, uploadThroughput: -1 };
    await session.send('Network.emulateNetworkConditions', { ...unlimited, latency });
  };
}

/** Gives the time until each result, a selector and the words in it, has been shown. */
export async function timeTap(page, button, ...results) {
  await page.waitForTimeout(SETTLE_MS);
  for (const result of results) await page.evaluate(watchFor, result);
  return button.evaluate(async (node) => {
    const start = performance.now();
    node.click();
    return (await Promise.all(window.watched.splice(0))).map((shown) => shown - start);
  });
}

export async function timeLoad(browser, url, words) {
  const page = await browser.newPage();
  await slowDown(page);
  await page.addInitScript(watchFor, ['button', words]);
  await page.goto(url);
  const ms = await page.evaluate(() => window.watched[0]);
  await page.waitForTimeout(SETTLE_MS);
  await page.close();
  return ms;
}
