import { setLanguage } from '../../src/i18n';
import { qrText, slipSections } from '../../src/slips/content';
import { statusMessage } from '../../src/slips/message';
import { slipPage } from '../../src/slips/page';
import { orderAt } from './support/order';

const withoutMarks = (text) => text.replace(/[\u2066-\u2069]/g, '');
const messageAt = async (status, fields) => {
  const { repair, debt, shop } = await orderAt(status, fields);
  return statusMessage(repair, debt, shop);
};

beforeEach(() => setLanguage('en'));

describe('messages', () => {
  const EN = 'Estimate: 200.00 SAR. Deposit paid: 30.00 SAR.';
  const AR = 'السعر التقديري: 200.00 SAR. العربون المدفوع: 30.00 SAR.';

  test.each([
    [
      'received',
      `We have received your Samsung A52 (order #1042). ${EN}`,
      `استلمنا جهازك Samsung A52 (طلب #1042). ${AR}`,
    ],
    [
      'diagnosing',
      `We are checking your Samsung A52 (order #1042). ${EN}`,
      `جهازك Samsung A52 (طلب #1042) قيد الفحص. ${AR}`,
    ],
    [
      'waiting_parts',
      `Your Samsung A52 (order #1042) is waiting for parts. ${EN}`,
      `جهازك Samsung A52 (طلب #1042) بانتظار قطع الغيار. ${AR}`,
    ],
    [
      'repairing',
      `We are repairing your Samsung A52 (order #1042). ${EN}`,
      `جهازك Samsung A52 (طلب #1042) قيد الإصلاح. ${AR}`,
    ],
    [
      'ready',
      'Your Samsung A52 (order #1042) is ready. Balance due: 150.00 SAR.',
      'جهازك Samsung A52 (طلب #1042) جاهز للاستلام. المبلغ المتبقي: 150.00 SAR.',
    ],
    [
      'delivered',
      'Your Samsung A52 (order #1042) was delivered. Thank you. Balance due: 50.00 SAR.',
      'تم تسليم جهازك Samsung A52 (طلب #1042). شكرًا لك. المبلغ المتبقي: 50.00 SAR.',
    ],
    [
      'cancelled',
      'The repair of your Samsung A52 (order #1042) was cancelled. Deposit refunded: 30.00 SAR.',
      'أُلغيت صيانة جهازك Samsung A52 (طلب #1042). العربون المردود: 30.00 SAR.',
    ],
  ])('%s, in both languages', async (status, english, arabic) => {
    expect(await messageAt(status)).toBe(english);
    setLanguage('ar');
    expect(withoutMarks(await messageAt(status))).toBe(arabic);
  });

  test('a deposit that covers the total is said so', async () => {
    expect(await messageAt('ready', { depositCents: 180_00 })).toContain('Nothing is left to pay.');
    expect(await messageAt('ready', { depositCents: 200_00 })).toContain('We will refund 20.00 SAR.');
  });
});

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
  const [, ...sections] = slipSections('delivery', await orderAt('delivered'));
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
        'Paid: 100.00 SAR',
        'Still owed: 50.00 SAR',
      ],
    ],
  );
});

test('the QR code holds the reference until the order has a number', async () => {
  const { repair } = await orderAt('received');
  expect([qrText(repair), qrText({ ...repair, number: null })]).toEqual(['1042', repair.reference]);
});
