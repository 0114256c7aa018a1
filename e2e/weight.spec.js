import { gzipSync } from 'node:zlib';
import { addCustomer, addRepair, control, expect, signIn, tap, test } from './shop.js';

const rowsDrawn = (page) => page.locator('button[aria-label^="Start diagnosis #"]').count();

test('the first screen needs under 600 kB of gzipped script and one font', async ({ page, server }) => {
  const loaded = [];
  page.on('response', (response) => loaded.push(response));
  await page.goto(server.url, { waitUntil: 'networkidle' });
  await expect(control(page, 'Sign in')).toBeVisible();
  const ofType = (type) => loaded.filter((response) => response.request().resourceType() === type);
  const scripts = await Promise.all(ofType('script').map((response) => response.body()));
  const bytes = scripts.reduce((total, script) => total + gzipSync(script).length, 0);
  expect(bytes).toBeGreaterThan(0);
  expect(bytes).toBeLessThan(600_000);
  expect(ofType('font')).toHaveLength(1);
});

test('a long list draws only the rows near the window, and keeps its place while covered', async ({
  page,
  server,
  owner,
}) => {
  const customerId = (await addCustomer(owner)).id;
  for (let count = 0; count < 150; count++) await addRepair(owner, { customerId });
  await signIn(page, server, owner, '/repairs');
  const row = page.getByRole('button', { name: /^#130 / });
  await row.click();
  await tap(page, 'Start diagnosis');
  await page.getByRole('dialog').getByRole('button', { name: 'Start diagnosis' }).click();
  await expect(page.locator('button', { hasText: '#130 ' })).toContainText('Diagnosing');
  expect(await rowsDrawn(page)).toBeLessThan(75);
  await tap(page, 'Back');
  await expect(row).toBeInViewport();
});

test('a long list stays short as new orders arrive at its top', async ({ page, server, owner }) => {
  const customerId = (await addCustomer(owner)).id;
  // An order that has moved on gives the list its header, which shifts every row.
  await addRepair(owner, { customerId }, 'ready');
  for (let count = 0; count < 150; count++) await addRepair(owner, { customerId });
  await signIn(page, server, owner, '/repairs');
  await expect.poll(() => rowsDrawn(page)).toBeGreaterThan(16);
  for (const tab of ['Repairs', 'Sales']) {
    await tap(page, tab, 'tab');
    const { number } = await addRepair(owner, { customerId });
    await expect(page.locator('button', { hasText: `#${number} ` })).toBeAttached();
    await tap(page, 'Repairs', 'tab');
    // A list grows ten rows at a time, so a runaway needs a moment to show.
    await page.waitForTimeout(1500);
    expect(await rowsDrawn(page)).toBeLessThan(50);
  }
});

test('scrolling a long list of uneven rows passes every one, and never draws them all', async ({
  page,
  server,
  owner,
}) => {
  const customerId = (await addCustomer(owner)).id;
  for (let count = 0; count < 150; count++)
    await addRepair(owner, { customerId, model: count % 3 ? 'A52' : 'Galaxy Z Fold 5 Thom Browne Edition 512 GB' });
  await signIn(page, server, owner, '/repairs');
  for (let number = 150; number > 0; number--) {
    const row = page.locator(`button[aria-label="Start diagnosis #${number}"]`);
    await expect(row).toBeAttached();
    if (number % 5 === 1) await row.evaluate((node) => node.scrollIntoView({ block: 'end' }));
    expect(await rowsDrawn(page)).toBeLessThan(85);
  }
  await expect(page.getByRole('button', { name: /^#1 / })).toBeInViewport();
});

test('a spinner turns with no script, which would starve the drawing of what it waits for', async ({
  page,
  server,
  owner,
}) => {
  await addRepair(owner, { customerId: (await addCustomer(owner)).id });
  await signIn(page, server, owner, '/repairs');
  await page.route(/\/repairs\?.*q=/, () => undefined);
  await page.getByRole('searchbox').fill('sa');
  const seen = await control(page, 'Loading', 'progressbar').evaluate(async (spinner) => {
    let changes = 0;
    new MutationObserver(() => changes++).observe(spinner, { attributes: true, subtree: true });
    for (let frame = 0; frame < 20; frame++) await new Promise(requestAnimationFrame);
    return { changes, animations: spinner.getAnimations({ subtree: true }).length };
  });
  expect(seen).toEqual({ changes: 0, animations: 1 });
});

test('the keyboard does not reach a tab that is out of sight', async ({ page, server, owner }) => {
  await signIn(page, server, owner);
  await tap(page, 'Repairs', 'tab');
  const reached = [];
  for (let presses = 0; presses < 40; presses++) {
    await page.keyboard.press('Tab');
    reached.push(await page.evaluate(() => document.activeElement.ariaLabel));
  }
  expect(reached).toContain('Name or number');
  expect(reached).not.toContain('New sale');
});

// The rule in index.html finds them by how React Navigation marks them.
test('a covered screen and a covered tab keep their size, but are not laid out or painted', async ({
  page,
  server,
  owner,
}) => {
  const coverOf = (words) =>
    page.getByText(words, { exact: true }).evaluate((node) => {
      const cover = node.closest('[aria-hidden=true]');
      return cover && { hasSize: cover.offsetHeight > 0, content: getComputedStyle(cover).contentVisibility };
    });
  await signIn(page, server, owner);
  await tap(page, 'Repairs', 'tab');
  await expect.poll(() => coverOf('Open repairs')).toEqual({ hasSize: true, content: 'hidden' });
  await tap(page, 'Alerts');
  await expect.poll(() => coverOf('Noor Mobile')).toEqual({ hasSize: true, content: 'hidden' });
});
