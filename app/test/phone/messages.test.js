import { setLanguage } from '../../src/i18n';
import { messageKinds, messageOf } from '../../src/slips/message';
import { orderAt } from './support/order';

const withoutMarks = (text) => text.replace(/[\u2066-\u2069]/g, '');
const messageAt = async (status, fields, kind = 'update') => {
  const facts = await orderAt(status);
  return messageOf(kind, { ...facts, repair: { ...facts.repair, ...fields } });
};

beforeEach(() => setLanguage('en'));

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

test('an order without a price promises no refund', async () => {
  expect(await messageAt('ready', { laborCents: 0, partsPriceCents: 0 })).toBe(
    'Your Samsung A52 (order #1042) is ready. The price will be confirmed.',
  );
});

test.each([
  ['parts', 'needs a part'],
  ['customer', 'need your answer'],
  ['outside', 'specialist workshop'],
  ['rework', 'needs more work'],
])('a Ready order on hold for %s says so, without the shop’s own note', async (hold, words) => {
  const message = await messageAt('ready', { hold, holdNote: 'We dropped it' });
  expect(message).toContain(words);
  expect(message).not.toMatch(/ready|dropped|Balance/);
});

test('an unrepaired phone can be collected for its fee, and an abandoned one refunds nothing', async () => {
  expect(await messageAt('ready', { unrepaired: 'no_parts', laborCents: 20_00, partsPriceCents: 0 })).toBe(
    'You can collect your Samsung A52 (order #1042). It was not repaired, because the parts are not available. Inspection fee: 20.00 SAR. We will refund 10.00 SAR.',
  );
  expect(await messageAt('cancelled', { abandoned: true })).toBe(
    'Your Samsung A52 (order #1042) was not collected, so the order is closed.',
  );
});

test('the warranty is given in days until delivery fixes its end', async () => {
  expect(await messageAt('ready', { warrantyDays: 30 })).toContain('a warranty of 30 days.');
  expect(await messageAt('delivered', { warrantyUntil: '2027-03-31' })).toContain('runs through 31 Mar 2027.');
});

test('a quote gives the standing findings and the price', async () => {
  expect((await messageAt('diagnosing', { openQuoteCents: 300_00 }, 'quote')).split('\n')).toEqual([
    'We have checked your Samsung A52 (order #1042).',
    '• Screen · Dead touch (Fixed)',
    'The repair will cost 300.00 SAR. Deposit paid: 30.00 SAR. Shall we go ahead?',
  ]);
});

test('the reminder comes first once the phone has waited three days', async () => {
  const { repair } = await orderAt('ready');
  const after = (days) => new Date(Date.parse(repair.stageSince) + days * 86_400_000).toISOString();
  expect(messageKinds(repair, after(2))).toEqual(['update', 'reminder']);
  expect(messageKinds(repair, after(4))).toEqual(['reminder', 'update']);
  expect(messageKinds({ ...repair, hold: 'rework' }, after(4))).toEqual(['update']);
});
