import { cameraPicture, choose } from './pictures.js';
import {
  addItem,
  addRepair,
  confirm,
  control,
  cutOff,
  expect,
  fill,
  line,
  press,
  sheet,
  signIn,
  tap,
  test,
  text,
} from './shop.js';
import { daysAgo } from './trade.js';
import { wordsIn } from './words.js';

/** The steps of a repair, with each control named by its string's key. */
function counter(page, locale = 'en') {
  const word = wordsIn(locale);
  const steps = {
    word,
    async tap(...keys) {
      for (const key of keys) await tap(page, word(key));
    },
    choose: (key) => tap(page, word(key), 'radio'),
    tick: (key) => tap(page, word(key), 'checkbox'),
    type: (key, value) => fill(page, { [word(key)]: value }),
    confirm: (key = 'save') => confirm(page, word(key)),
    field: (key) => control(page, word(key), 'textbox'),
    line: (key) => line(page, word(key)),
    card: (key) => control(page, word(key), 'region'),
    pick: (name) => press(sheet(page).getByRole('button', { name })),
    async handOver() {
      await steps.tap('move.delivered');
      await expect(sheet(page)).toContainText(word('slip.delivery'));
      await steps.tap('close');
    },
  };
  return steps;
}

const rows = (page) => page.getByRole('button', { name: /^[\u2066-\u2069]*#\d/ }).filter({ visible: true });
const stored = (owner, { id }) => expect.poll(() => owner.get(`/repairs/${id}`), { timeout: 30_000 });
const payments = (owner) =>
  expect.poll(async () =>
    (await owner.list('/payments'))
      .filter(({ voidedAt }) => !voidedAt)
      .map(({ method, amountCents }) => `${method} ${amountCents / 100}`)
      .sort(),
  );

async function addFoundPart(owner, { id: repairId }) {
  const item = await addItem(owner);
  const finding = await owner.write('addFinding', { repairId, area: 'screen', note: 'Dead touch' });
  await owner.write('addPart', { repairId, itemId: item.id, qty: 1, findingId: finding.id });
  return { item, finding };
}

for (const locale of ['en', 'ar']) {
  test.describe(locale, () => {
    test.beforeEach(({ owner }) => owner.write('editShop', { locale, warrantyDays: 30 }));

    test('a quote is sent and agreed, the price settled, the payment split and then put right', async ({
      page,
      server,
      owner,
    }) => {
      const at = counter(page, locale);
      const repair = await addRepair(owner, { depositCents: 5000, leftWith: 'SIM, case', shelf: 'B2' });
      await addFoundPart(owner, repair);
      await owner.write('addRepairEvent', { repairId: repair.id, kind: 'note', note: 'Needs it by Friday' });
      await page.addInitScript(() => (window.open = (link) => (window.openedLink = link)));
      await signIn(page, server, owner, `/repairs/${repair.id}`);

      await at.tap('giveQuote');
      await at.type('field.amountCents', '٣٠٠');
      await at.tick('quoteByWhatsApp');
      await at.tap('saveAndMessage');
      await expect(at.field('messageText')).toHaveValue(/Dead touch.*300\.00/s);
      await at.type('messageText', 'S&P #1: 300?');
      await at.confirm('openWhatsApp');
      expect(new URL(await page.evaluate(() => window.openedLink)).searchParams.get('text')).toBe('S&P #1: 300?');
      await page.getByRole('status').scrollIntoViewIfNeeded();
      for (const fact of [
        at.word('hold.customer'),
        'Ahmed Ali',
        'Broken screen',
        at.word('quoteState.waiting'),
        at.word('balance'),
        'Needs it by Friday',
      ])
        await expect(page.getByText(fact).filter({ visible: true }).first()).toBeInViewport({ ratio: 1 });
      await at.tap('answer.accepted');
      await expect(control(page, at.word('action.liftHold'))).toHaveCount(0);

      await at.tap('otherMoves', 'move.repairing');
      await at.tick('assignToMe');
      await at.confirm('move.repairing');
      await at.tap('move.ready');
      await expect(at.field('field.totalCents')).toHaveValue(/^300/);
      await at.confirm('allFixed');
      await expect(at.line('field.laborCents')).toContainText('250.00');

      await at.tap('move.delivered');
      await expect(sheet(page)).toContainText(/Ahmed Ali.*B2.*Noura.*SIM, case/s);
      await at.choose('splitPayment');
      await at.type('method.card', '270');
      await at.tap('move.delivered');
      await expect(sheet(page)).toContainText(at.word('refusal.overpayment'));
      await at.type('method.card', '220');
      await press(at.line('method.cash').getByRole('button'));
      await at.handOver();
      await payments(owner).toEqual(['card 220', 'cash 30', 'cash 50']);

      const cash = at
        .card('totals')
        .getByRole('group', { name: at.word('moneyLine.delivery') })
        .filter({ hasText: at.word('method.cash') });
      await press(cash.getByRole('button'));
      await at.confirm('action.voidPayment');
      await expect(cash).toContainText(at.word('voided'));
      await expect(at.line('stillOwed')).toContainText('30.00');
      await at.tap('action.adjustRepair');
      await at.type('field.amountCents', '80');
      await at.type('field.reason', 'Overcharged');
      await expect(at.line('toRefund')).toContainText('50.00');
      await at.confirm();
      await payments(owner).toEqual(['card -50', 'card 220', 'cash 50']);
      await expect(at.line('total')).toContainText('220.00');
      await expect(at.line('moneyLine.refund')).toContainText(at.word('method.card'));
      for (const verb of ['held', 'lifted', 'paid', 'voided', 'adjusted', 'refunded'])
        await expect(at.card('timeline')).toContainText(at.word(`verb.${verb}`));
    });

    test('a part that is out of stock is wanted, ordered, received and fitted', async ({ page, server, owner }) => {
      const at = counter(page, locale);
      await addItem(owner, { qty: 0 });
      const first = await addRepair(owner, {}, 'repairing');
      await addRepair(owner, { customerId: first.customerId });
      await signIn(page, server, owner, '/repairs');

      await press(rows(page).last());
      await at.tap('action.addPart');
      await at.pick('A52 screen');
      await at.confirm('markWanted');
      await at.tap('back');
      await press(rows(page).first());
      await at.tap('otherMoves', 'move.waiting_parts', 'choosePart');
      await at.pick('A52 screen');
      await at.tap('markWanted');
      await at.confirm('move.waiting_parts');
      await at.tap('back');
      await tap(page, `${at.word('filter.held')} 1`, 'radio');
      await expect(rows(page)).toContainText([at.word('hold.parts')]);

      await tap(page, `${at.word('toOrder')} 2`);
      await expect(page.getByRole('region', { name: 'A52 screen' })).toContainText(/#1.*#2/s);
      await at.tap('shareList');
      await expect(at.field('messageText')).toHaveValue(/2 × \W?A52 screen/);
      await page.evaluate(() => void (navigator.share = async (shared) => (window.shared = shared)));
      await at.confirm('shareList');
      expect(await page.evaluate(() => window.shared.text)).toMatch(/2 × \W?A52 screen/);
      await at.tap('markOrdered');
      await at.choose('promise.1');
      await at.confirm('markOrdered');
      await at.tap('receivePart');
      await at.type('field.qty', '1');
      await at.type('field.unitCostCents', '34');
      await at.confirm('receiveIntoStock');
      await at.tap('back');

      await tap(page, `${at.word('alerts')} 1`);
      await press(page.getByRole('button', { name: /#1.*A52 screen/ }).last());
      await at.tap('fitPart');
      await stored(owner, first).toMatchObject({
        hold: null,
        wantedParts: [],
        totals: { partsCostCents: 3400, totalCents: 5000 },
      });
      expect(await owner.list('/wanted-parts')).toMatchObject([{ ordered: true, arrivedAt: null }]);
    });

    test('a declined phone goes back unrepaired, less the inspection fee', async ({ page, server, owner }) => {
      const at = counter(page, locale);
      const repair = await addRepair(owner, { depositCents: 5000, method: 'card' });
      const { item } = await addFoundPart(owner, repair);
      await owner.write('addRepairEvent', { repairId: repair.id, kind: 'quote', amountCents: 30000 });
      await signIn(page, server, owner, '/repairs');
      await press(rows(page).filter({ hasText: at.word('quoteState.waiting') }));
      await at.tap('answer.declined', 'action.returnUnrepaired');
      await at.type('field.feeCents', '20');
      await at.confirm('action.returnUnrepaired');
      await at.tap('tellCustomer');
      await expect(at.field('messageText')).toHaveValue(
        new RegExp(`${at.word('message.unrepaired.declined')}.*20.00.*30.00`),
      );
      await at.tap('close', 'back');
      await expect(rows(page)).toContainText([at.word('notRepaired')]);
      await tap(page, `${at.word('move.delivered')} #1`);
      await expect(at.line('toRefund')).toContainText('30.00');
      await at.handOver();
      await payments(owner).toEqual(['card -30', 'card 50']);
      expect((await owner.get(`/items/${item.id}`)).qty).toBe(3);
    });
  });
}

test('offline, a job is given up, taken up again, given a new part and delivered', async ({ page, server, owner }) => {
  const at = counter(page);
  const repair = await addRepair(owner, { depositCents: 5000 });
  await owner.write('addFinding', { repairId: repair.id, area: 'body' });
  await owner.write('addRepairEvent', { repairId: repair.id, kind: 'quote', amountCents: 20000, answer: 'declined' });
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  const reconnect = await cutOff(page, server);
  await at.tap('action.returnUnrepaired');
  await at.confirm('action.returnUnrepaired');
  await at.tap('otherMoves', 'action.resumeRepair');
  await at.confirm('action.resumeRepair');
  await expect(control(page, 'Deliver')).toHaveCount(0);
  await at.tap('action.addPart', 'boughtForJob');
  await fill(page, { Name: 'Back glass' });
  await at.tap('markWanted');
  await at.confirm('markWanted');

  await page.goto(`${server.url}/to-order`);
  await at.tap('receivePart');
  await fill(page, { 'Cost of each': '40', Price: '90' });
  await at.confirm('receiveIntoStock');
  await press(rows(page).last());
  await at.tap('fitPart', 'move.ready');
  await at.confirm('allFixed');
  await at.tap('giveDiscount');
  await fill(page, { Amount: '15' });
  await at.confirm();
  await at.tap('move.delivered');
  await at.choose('splitPayment');
  await fill(page, { Card: '70', Cash: '30' });
  await expect(sheet(page)).toContainText('35.00 SAR becomes a debt');
  await at.handOver();
  expect((await owner.get(`/repairs/${repair.id}`)).status).toBe('received');

  await reconnect();
  await page.reload();
  await stored(owner, repair).toMatchObject({
    status: 'delivered',
    unrepaired: null,
    laborCents: 11000,
    totals: { partsCostCents: 4000, totalCents: 18500 },
  });
  await payments(owner).toEqual(['card 70', 'cash 30', 'cash 50']);
  await expect(at.line('stillOwed')).toContainText('35.00');
});

/** Offline, a part is fitted and the phone handed over for 150. Meanwhile the part runs out. */
async function handOverWithRefusedPart(page, server, owner) {
  const at = counter(page);
  const item = await addItem(owner, { qty: 1 });
  await addItem(owner, { name: 'A52 original panel', priceCents: 8000 });
  const repair = await addRepair(owner, { laborCents: 10000 }, 'ready');
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  const reconnect = await cutOff(page, server);
  await at.tap('action.addPart');
  await at.pick('A52 screen');
  await at.confirm('action.addPart');
  await at.tap('move.delivered');
  await at.handOver();
  await owner.write('adjustStock', { itemId: item.id, type: 'adjust', qtyDelta: -1 });
  await reconnect();
  await page.reload();

  await expect(page.getByRole('status')).toHaveText('Handed over');
  return repair;
}

test('a hand-over whose part is discarded can keep the price that was taken', async ({ page, server, owner }) => {
  const at = counter(page);
  const repair = await handOverWithRefusedPart(page, server, owner);
  await at.tap('discard');
  await at.confirm('discard');
  await expect(at.line('needsAttention')).toContainText('The total has changed');
  await at.tap('correct');
  await expect(sheet(page)).toContainText('50.00 SAR too much was taken');
  await at.tick('raiseToTaken');
  await at.handOver();
  await stored(owner, repair).toMatchObject({ status: 'delivered', totals: { totalCents: 15000 } });
  await payments(owner).toEqual(['cash 150']);
  await expect(at.line('needsAttention')).toHaveCount(0);
});

test('a refused hand-over shows what was taken, and correcting it shows what will be owed', async ({
  page,
  server,
  owner,
}) => {
  const at = counter(page);
  const repair = await handOverWithRefusedPart(page, server, owner);
  await expect(text(page, '150.00 SAR was taken')).toBeVisible();
  await expect(control(page, 'Deliver')).toHaveCount(0);
  await at.tap('correct', 'change');
  await at.pick('A52 original panel');
  await at.confirm('action.addPart');
  await expect(at.line('needsAttention')).toContainText('The total has changed');
  await at.tap('correct');
  await expect(at.line('takenAtHandover')).toContainText('150.00');
  await expect(at.line('willBeOwed')).toContainText('30.00');
  await at.handOver();
  await stored(owner, repair).toMatchObject({ status: 'delivered', totals: { totalCents: 18000 } });
  await payments(owner).toEqual(['cash 150']);
});

test('after a declined quote, Mark ready charges a part only if it is kept', async ({ page, server, owner }) => {
  const at = counter(page);
  const repair = await addRepair(owner, {}, 'repairing');
  const { item } = await addFoundPart(owner, repair);
  await owner.write('addRepairEvent', { repairId: repair.id, kind: 'quote', amountCents: 30000, answer: 'declined' });
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await at.tap('move.ready');
  await at.choose('partFate.keep');
  await expect(at.field('field.totalCents')).toHaveValue(/^50/);
  await at.choose('partFate.return');
  await at.confirm('move.ready');
  await stored(owner, repair).toMatchObject({
    status: 'ready',
    findings: [{ outcome: 'declined' }],
    totals: { totalCents: 0 },
  });
  expect((await owner.get(`/items/${item.id}`)).qty).toBe(3);
});

test('delivery asks about a declined part, and warns above the agreed price', async ({ page, server, owner }) => {
  const at = counter(page);
  const repair = await addRepair(owner, { laborCents: 10000 }, 'ready');
  const { finding } = await addFoundPart(owner, repair);
  await owner.write('editFinding', { repairId: repair.id, id: finding.id, outcome: 'declined' });
  await owner.write('addRepairEvent', { repairId: repair.id, kind: 'quote', amountCents: 12000, answer: 'accepted' });
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await at.tap('move.delivered');
  await at.choose('partFate.keep');
  await at.type('field.totalCents', '150');
  await at.tap('save');
  await expect(sheet(page)).toContainText(/Ahmed Ali.*above the agreed 120\.00 SAR/s);
  await at.tap('setPrice', 'save');
  await expect(at.field('field.paidCents')).toHaveValue(/^120/);
  await at.handOver();
  await stored(owner, repair).toMatchObject({
    status: 'delivered',
    discountCents: 3000,
    totals: { totalCents: 12000 },
  });
});

test('one of two parts is damaged, a failed test holds the order, and the phone is abandoned', async ({
  page,
  server,
  owner,
}) => {
  const at = counter(page);
  const repair = await addRepair(owner, { depositCents: 2000 }, 'ready');
  await owner.write('addPart', { repairId: repair.id, itemId: (await addItem(owner)).id, qty: 2 });
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await press(at.card('parts').getByText('A52 screen'));
  await fill(page, { Price: '40' });
  await at.tick('damaged');
  await at.confirm();
  await expect(at.line('total')).toContainText('40.00');
  await expect(at.line('partsCostCents')).toContainText('60.00');

  await at.tap('otherMoves', 'action.holdRepair');
  await fill(page, { Note: 'Touch drops out' });
  await at.confirm('action.holdRepair');
  await expect(control(page, 'Deliver')).toHaveCount(0);
  await at.tap('action.liftHold');
  await expect(text(page, 'Not told yet')).toBeVisible();
  await at.tap('addNote');
  await fill(page, { Note: 'Has left the country' });
  await at.tick('spokeToCustomer');
  await at.confirm();
  await at.tap('remind');
  await expect(at.field('messageText')).toHaveValue(/^A reminder.*Balance due: 20\.00 SAR/);
  await at.tap('close', 'otherMoves', 'closeAbandoned');
  await at.confirm('closeAbandoned');
  await expect(page.getByRole('status')).toHaveText('Abandoned');
  await expect(at.line('depositKept')).toContainText('20.00');
});

test('a second delivery is refused, naming the first', async ({ page, server, owner }) => {
  const at = counter(page);
  const { id: repairId } = await addRepair(owner, { laborCents: 10000 }, 'ready');
  await signIn(page, server, owner, `/repairs/${repairId}`);
  await at.tap('move.delivered');
  await at.choose('payLater');
  await owner.write('moveRepair', { repairId, status: 'delivered', expectedTotalCents: 10000, paidCents: 10000 });
  await expect(page.getByRole('status', { includeHidden: true })).toHaveText('Delivered');
  await at.tap('move.delivered');
  await expect(sheet(page)).toContainText('Noura has already delivered this order, and took 100.00 SAR');
});

test('a want is changed and dropped, a withdrawn finding gives its part back, and the refund is by choice', async ({
  page,
  server,
  owner,
}) => {
  const at = counter(page);
  const repair = await addRepair(owner, { depositCents: 2000, method: 'transfer' });
  const { item } = await addFoundPart(owner, repair);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await at.tap('action.addPart');
  await sheet(page).getByRole('searchbox').fill('Flex cable');
  await at.pick('New item');
  await at.confirm('markWanted');
  await press(at.card('parts').getByText('Flex cable'));
  await at.type('field.qty', '2');
  await at.tick('want.ordered');
  await at.confirm();
  await expect(at.card('parts')).toContainText(/Flex cable × 2.*Ordered/);
  await press(at.card('parts').getByText('Flex cable'));
  await at.tap('action.dropWantedPart');
  await at.confirm('remove');

  await press(at.card('findings').getByText('Dead touch'));
  await at.choose('outcome.withdrawn');
  await expect(control(page, 'Back to stock', 'radio')).toBeChecked();
  await at.confirm();
  await stored(owner, repair).toMatchObject({ parts: [], wantedParts: [] });
  expect((await owner.get(`/items/${item.id}`)).qty).toBe(3);

  await at.tap('otherMoves', 'move.cancelled');
  await expect(control(page, 'Transfer', 'radio')).toBeChecked();
  await at.choose('method.cash');
  await at.confirm('move.cancelled');
  await payments(owner).toEqual(['cash -20', 'transfer 20']);
});

test('a photo of a finding shows on the finding and in the timeline', async ({ page, server, owner }) => {
  const at = counter(page);
  const repair = await addRepair(owner);
  await addFoundPart(owner, repair);
  await signIn(page, server, owner, `/repairs/${repair.id}`);
  await press(at.card('findings').getByText('Dead touch'));
  await at.tap('action.addPhoto');
  await choose(page, await cameraPicture(page));
  await stored(owner, repair).toMatchObject({ photos: [{ repairId: repair.id }] });
  await at.tap('done');
  await at.confirm('close');
  await expect(at.card('timeline')).toContainText('Photo added · Screen');
  for (const card of ['findings', 'timeline'])
    await expect(at.card(card).getByRole('button', { name: 'Photo 1 of 1' })).toBeVisible();
});

test('the tracker shows the time on hold within the stage’s time', async ({ page, server, owner }) => {
  const { customerId, brand, model, reportedFault } = await addRepair(owner);
  const { id: repairId } = await owner.write(
    'createRepair',
    { customerId, brand, model, reportedFault },
    { at: daysAgo(5) },
  );
  await owner.write('holdRepair', { repairId, reason: 'customer' }, { at: daysAgo(3) });
  await signIn(page, server, owner, `/repairs/${repairId}`);
  await expect(text(page, '3 d held').locator('..')).toContainText('5 d');
});
