import { addDemoShop } from '../server/src/demo/demo';
import { signIn as signInToApi, signUp } from '../server/test/support/client.js';
import { storedText } from './device-storage.js';
import { addItem, control, cutOff, expect, press, sheet, signIn, text } from './shop.js';
import { demoStops, EMPTY_SHOP_STOPS, STAFF_STOPS } from './tour-stops.js';
import { wordsIn } from './words.js';

function scrollToEnd() {
  for (const node of document.querySelectorAll('div'))
    if (getComputedStyle(node).overflowY === 'auto') node.scrollTop = 1e6;
}

/** The control that a step taps or types in. */
export function controlOf(page, step, word) {
  if (step === 'pick') return sheet(page).getByRole('button', { name: /SAR/ }).first();
  if (Array.isArray(step)) return control(page, word(step[1]), step[0]);
  if (step.type) return control(page, word(step.type), 'textbox');
  if (step.row) return control(page, word(step.row), 'region').getByRole('button').nth(1);
  // A wording is known as far as its first value.
  return page
    .getByRole('button', { name: word(step).split('{{')[0] })
    .filter({ visible: true })
    .last();
}

export function guideFor(page, server, locale, visit) {
  const word = wordsIn(locale);
  const settle = () => page.evaluate(() => document.fonts.ready).then(() => page.waitForTimeout(300));
  const take = async (step) => {
    if (step === 'end') return settle().then(() => page.evaluate(scrollToEnd));
    if (step.see) return text(page, word(step.see)).scrollIntoViewIfNeeded();
    const target = controlOf(page, step, word);
    return step.type ? target.fill(step.text) : press(target);
  };
  const show = async (name, ...steps) => {
    for (const step of steps) await take(step);
    await settle();
    await visit(name);
  };
  const open = async (path) => {
    await page.goto(server.url + path);
    await page.getByRole('heading').first().waitFor();
    await expect(control(page, word('loading'), 'progressbar')).toHaveCount(0);
  };
  return {
    word,
    show,
    take,
    open,
    async showAll(stops) {
      for (const [name, [path, ...steps]] of Object.entries(stops)) await open(path).then(() => show(name, ...steps));
    },
    async enterAs(account) {
      await page.goto(`${server.url}/health`);
      await page.evaluate(() => {
        localStorage.clear();
        return new Promise((resolve) => (indexedDB.deleteDatabase('repair-shop').onsuccess = () => resolve()));
      });
      await signIn(page, server, account);
    },
  };
}

async function tourNewShop({ open, show, take, showAll, enterAs }, server, look) {
  await open('/');
  await show('sign-in', ...(look.locale === 'ar' ? ['locale.ar'] : []));
  await show('forgot-password', 'forgotPassword');
  await show('sign-up', 'needAccount');
  const founder = await signUp(server);
  await founder.write('editShop', look);
  await enterAs(founder);
  await show('setup-language');
  await show('join-shop', 'haveInviteCode');
  await show('setup-shop', 'close', 'continue');
  await show('setup-look', { type: 'shopName', text: 'Noor Mobile' }, 'continue');
  await take('finish');
  await showAll(EMPTY_SHOP_STOPS);
}

/** Sells the last unit offline while a colleague takes it, so that the server refuses the sale. */
async function tourOffline({ open, show, take }, page, server, owner) {
  const item = await addItem(owner, { name: '0 last unit', qty: 1 });
  await open('/inventory');
  await expect.poll(() => storedText(page)).toContain(item.id);
  const reconnect = await cutOff(page, server);
  await open('/new-sale');
  for (const step of ['addToCart', 'pick']) await take(step);
  await show('offline-sale', 'completeSale');
  await open('/');
  await show('offline-dashboard');
  await owner.write('adjustStock', { itemId: item.id, type: 'adjust', qtyDelta: -1 });
  await reconnect();
  await open('/unsent');
  await show('unsent', { see: 'correct' });
  await show('correct', 'correct');
}

/** Opens every screen and sheet, and calls `visit` on each. */
export async function tour(page, server, look, visit) {
  const guide = guideFor(page, server, look.locale, visit);
  await tourNewShop(guide, server, look);
  const account = await addDemoShop(server.database, { repairs: 60, seed: 1, now: new Date().toISOString() });
  const owner = await signInToApi(server, account.email, account.password);
  await owner.write('editShop', look);
  await guide.enterAs(account);
  await guide.showAll(await demoStops(owner));
  await tourOffline(guide, page, server, owner);
  await guide.enterAs(await owner.invite());
  await guide.showAll(STAFF_STOPS);
}
