import { setLanguage } from '../../src/i18n';
import { qrText, slipContent } from '../../src/slips/content';
import { labelPage } from '../../src/slips/label';
import { slipPage } from '../../src/slips/page';
import { orderAt } from './support/order';

beforeEach(() => setLanguage('en'));

describe.each([
  ['intake', 'received'],
  ['delivery', 'delivered'],
])('the %s slip', (kind, status) => {
  test('prints markup as it was typed', async () => {
    const typed = '<b>A</b>';
    const { html } = await slipPage(
      kind,
      await orderAt(status, { name: typed, shopName: typed, model: typed }),
      'roll',
    );
    expect(html).toContain('&lt;b&gt;A&lt;/b&gt;');
    expect(html).not.toContain('<b>');
  });

  test.each(['en', 'ar'])('holds no cost, damaged part or passcode in %s', async (locale) => {
    setLanguage(locale);
    const { html } = await slipPage(kind, await orderAt(status), 'a4');
    expect(html).toContain('30.00 SAR');
    expect(html).not.toMatch(/37\.77|11\.11|48\.88|Spoilt|zigzag/);
  });

  test('keeps the order of digits in Arabic', async () => {
    setLanguage('ar');
    const { html } = await slipPage(kind, await orderAt(status), 'roll');
    expect(html).toContain('\u2066+966 50 123 4567\u2069');
    expect(html).toContain('\u206630.00 SAR\u2069');
  });
});

test('the delivery slip lists what was fixed, what was not, and what is owed', async () => {
  const [, ...sections] = slipContent('delivery', await orderAt('delivered')).sections;
  expect(sections.map(({ title, lines }) => [title, ...lines.map(({ label, value }) => `${label}: ${value}`)])).toEqual(
    [
      ['Fixed', 'Screen: Dead touch'],
      ['Not fixed', 'Camera: Blurred · Declined'],
      [
        undefined,
        'A52 screen × 1: 50.00 SAR',
        'Labour: 130.00 SAR',
        'Total: 180.00 SAR',
        'Deposit: 30.00 SAR',
        'Paid (Cash): 100.00 SAR',
        'Still owed: 50.00 SAR',
      ],
    ],
  );
});

test('the QR code holds the reference until the order has a number', async () => {
  const { repair } = await orderAt('received');
  expect([qrText(repair), qrText({ ...repair, number: null })]).toEqual(['1042', repair.reference]);
});

describe.each(['intake', 'delivery'])('the %s slip adds up', (kind) => {
  const CHARGES = 'A52 screen × 1 50; Labour 130';
  const pay = (amountCents, onOrder) => [
    'recordPayment',
    (shop) => {
      const [{ id, customerId }] = shop.all('repair');
      return { customerId, amountCents, method: 'card', ...(onOrder && { targetType: 'repair', targetId: id }) };
    },
  ];
  const deliver = (expectedTotalCents, paidCents, more) => [
    'moveRepair',
    { status: 'delivered', expectedTotalCents, paidCents, ...more },
  ];
  const tenders = [
    { method: 'card', amountCents: 100_00 },
    { method: 'cash', amountCents: 35_00 },
  ];
  const voidDelivery = ['voidPayment', (shop) => ({ id: shop.all('payment', { kind: 'delivery' })[0].id })];
  const unrepaired = ['returnUnrepaired', { reason: 'declined', feeCents: 20_00 }];

  test.each(
    [
      ['after parts', 'repairing', [], 'Estimate 200; Deposit 30'],
      ['after a top-up', 'ready', [pay(20_00, true)], `${CHARGES}; Total 180; Deposit 50; Still owed 130`],
      [
        'with a discount and a split payment',
        'ready',
        [['editRepair', { discountCents: 15_00 }], deliver(165_00, 135_00, { tenders })],
        `${CHARGES}; Discount -15; Total 165; Deposit 30; Paid (Card) 100; Paid (Cash) 35; Still owed 0`,
      ],
      [
        'after a later payment',
        'delivered',
        [pay(20_00)],
        `${CHARGES}; Total 180; Deposit 30; Paid (Cash) 100; Paid later 20; Still owed 30`,
      ],
      [
        'after an adjustment',
        'delivered',
        [['adjustRepair', { amountCents: -80_00, reason: 'Overcharged' }]],
        `${CHARGES}; Adjustment -80; Total 100; Deposit 30; Paid (Cash) 100; Refunded (Cash) 30; Still owed 0`,
      ],
      ['after a void', 'delivered', [voidDelivery], `${CHARGES}; Total 180; Deposit 30; Still owed 150`],
      [
        'unrepaired',
        'diagnosing',
        [unrepaired],
        'Inspection fee 20; Total 20; Deposit 30; To refund 10',
        /^Not repaired/,
      ],
      [
        'unrepaired and collected',
        'diagnosing',
        [unrepaired, deliver(20_00, 0)],
        'Inspection fee 20; Total 20; Deposit 30; Refunded (Cash) 10; Still owed 0',
        /^Not repaired/,
      ],
      ['cancelled', 'cancelled', [], 'Deposit 30; Deposit refunded 30; Still owed 0', /^Cancelled$/],
      [
        'abandoned',
        'ready',
        [['moveRepair', { status: 'cancelled', abandoned: true }]],
        'Deposit 30; Deposit kept 30; Still owed 0',
        /^Cancelled · Abandoned/,
      ],
    ].map(([name, status, afterwards, bill, stamp = /^$/]) => [name, { status, afterwards, bill, stamp }]),
  )('%s', async (_name, { status, afterwards, bill, stamp }) => {
    const slip = slipContent(kind, await orderAt(status, { afterwards }));
    const lines = slip.sections.at(-1).lines.map(({ label, value }) => `${label} ${value}`);
    expect(lines.join('; ').replaceAll('.00 SAR', '').replaceAll('−', '-')).toBe(bill);
    expect(slip.stamp ?? '').toMatch(stamp);
  });
});

test('the receipt has the shop’s details, what was left, the promise and the terms above a signature', async () => {
  const profile = { phone: '011 222 3333', address: 'Olaya Street', terms: 'Collect within <90> days.' };
  const order = { leftWith: 'SIM, Case', promisedDate: '2027-03-11', promisedTime: '17:30', warrantyDays: 30 };
  const { html } = await slipPage('intake', await orderAt('received', { profile, ...order }), 'roll');
  expect(html).toMatch(
    /Olaya Street.*011 222 3333.*SIM, Case.*11 Mar 2027, 17:30.*Warranty of 30 days.*within &lt;90&gt; days.*signature</s,
  );
});

test('the delivery slip has the warranty’s last day above a signature', async () => {
  const { html } = await slipPage('delivery', await orderAt('delivered', { warrantyDays: 30 }), 'roll');
  expect(html).toMatch(/Under warranty through 9 Apr 2027.*signature</s);
});

test('the label names the order as it was typed, with no amount or passcode', async () => {
  const { html, width, height } = await labelPage(await orderAt('received', { name: '<b>A</b>' }));
  expect(html).toMatch(/#1042.*&lt;b&gt;A&lt;\/b&gt;.*Samsung A52.*Cracked/s);
  expect(html).not.toMatch(/SAR|zigzag/);
  expect([width, height]).toEqual([142, 85]);
});
