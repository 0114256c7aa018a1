import {
  addCustomer,
  addItem,
  addRepair,
  confirm,
  control,
  expect,
  fill,
  press,
  sheet,
  signIn,
  tap,
  test,
} from './shop.js';

async function centreOf(locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** The taps carry their own times, so they are this far apart however busy the machine is. */
async function tapTwice(locator, apartMs) {
  const page = locator.page();
  const session = await page.context().newCDPSession(page);
  const place = await centreOf(locator);
  const start = Date.now();
  for (const at of [start, start + apartMs]) {
    await page.waitForTimeout(Math.max(0, at - Date.now()));
    for (const type of ['mousePressed', 'mouseReleased'])
      await session.send('Input.dispatchMouseEvent', {
        type,
        ...place,
        button: 'left',
        clickCount: 1,
        timestamp: at / 1000,
      });
  }
  await expect(page.locator('#tap-shield')).toHaveCount(0);
}

for (const apartMs of [60, 400]) {
  test(`two taps ${apartMs} ms apart act once, and reach nothing that the first opened or uncovered`, async ({
    page,
    server,
    owner,
  }) => {
    const { id } = await addRepair(owner);
    await signIn(page, server, owner, `/repairs/${id}`);
    await tapTwice(control(page, 'Start diagnosis'), apartMs);
    await expect(sheet(page).getByRole('button', { name: 'Start diagnosis' })).toBeVisible();
    await tapTwice(control(page, 'Start diagnosis'), apartMs);
    await expect(control(page, 'Start repair')).toBeVisible();
    await expect(sheet(page)).toHaveCount(0);
  });
}

test('a stepper counts every tap', async ({ page, server, owner }) => {
  await addItem(owner);
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner)).id}`);
  await tap(page, 'Add part');
  await press(sheet(page).getByRole('button', { name: /A52 screen/ }));
  await tapTwice(sheet(page).getByRole('button', { name: /^More: / }), 60);
  await expect(control(page, 'Quantity', 'textbox')).toHaveValue('3');
});

test('a change of language waits until the form is closed', async ({ page, server, owner }) => {
  await signIn(page, server, owner);
  await tap(page, 'New customer');
  await fill(page, { Name: 'Sara' });
  await owner.write('editShop', { locale: 'ar', name: 'Al Noor' });
  await expect(page.getByText('Al Noor')).toBeAttached();
  await expect(control(page, 'Name', 'textbox')).toHaveValue('Sara');
  await confirm(page);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  await expect.poll(() => owner.list('/customers')).toMatchObject([{ name: 'Sara' }]);
});

test('“Saved” covers neither the title nor the main button', async ({ page, server, owner }) => {
  await signIn(page, server, owner, `/repairs/${(await addRepair(owner)).id}`);
  await tap(page, 'Start diagnosis');
  const placeOfToast = () =>
    !document.querySelector('[role=dialog]') &&
    document.querySelector('[role=alert]')?.checkVisibility({ opacityProperty: true }) &&
    document.querySelector('[role=alert]').getBoundingClientRect().toJSON();
  const [place] = await Promise.all([page.waitForFunction(placeOfToast), confirm(page, 'Start diagnosis')]);
  const toast = await place.jsonValue();
  const title = await page.getByRole('heading', { level: 1 }).boundingBox();
  expect(toast.top).toBeGreaterThan(title.y + title.height);
  expect(toast.bottom).toBeLessThan((await control(page, 'Start repair').boundingBox()).y);
});

test('search keeps the focus in a list that was scrolled', async ({ page, server, owner }) => {
  const customerId = (await addCustomer(owner)).id;
  for (let count = 0; count < 20; count++) await addRepair(owner, { customerId, brand: count ? 'Samsung' : 'Nokia' });
  await signIn(page, server, owner, '/repairs');
  await page.getByRole('button', { name: /^#2 / }).scrollIntoViewIfNeeded();
  await page.getByRole('searchbox').click();
  await page.keyboard.type('nokia', { delay: 100 });
  await expect(page.getByRole('button', { name: /^#\d/ })).toHaveCount(1);
  await expect(page.getByRole('searchbox')).toHaveValue('nokia');
  await expect(page.getByRole('searchbox')).toBeFocused();
});

test('a screen whose code did not arrive says so, and opens once it has', async ({ page, server, owner }) => {
  await page.route(/\/rest-\w+\.js$/, (route) => route.abort());
  await signIn(page, server, owner);
  await tap(page, 'New repair');
  await expect(control(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await expect(control(page, 'Save repair')).toBeVisible();
});

test('screens that were never opened still open once the connection has gone', async ({
  page,
  context,
  server,
  owner,
}) => {
  const fetched = page.waitForEvent('requestfinished', {
    predicate: (request) => /\/rest-\w+\.js$/.test(request.url()),
    timeout: 0,
  });
  await signIn(page, server, owner);
  await fetched;
  await context.setOffline(true);
  await tap(page, 'New sale');
  await expect(control(page, 'Complete sale')).toBeVisible();
});
