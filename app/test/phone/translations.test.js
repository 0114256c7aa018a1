import { setLanguage, t } from '../../src/i18n';
import { STRINGS } from '../../src/i18n/strings';

const formsOf = (wording) => (typeof wording === 'string' ? [wording] : Object.values(wording));
const placeholders = (text) => [...new Set(text.match(/{{\w+}}/g))].sort().join();
const keysWhere = (isWrong) => Object.keys(STRINGS).filter((key) => isWrong(...STRINGS[key]));

test('every string has both languages', () => {
  expect(keysWhere((en, ar) => [...formsOf(en), ...formsOf(ar)].some((text) => !text.trim()))).toEqual([]);
});

test('no English sentence stands in for the Arabic', () => {
  const isEnglish = (text) => !/[\u0600-\u06FF]/.test(text) && /[a-z]+ [a-z]+/.test(text);
  expect(keysWhere((_en, ar) => formsOf(ar).some(isEnglish))).toEqual([]);
});

test('both languages take the same values', () => {
  expect(keysWhere((en, ar) => placeholders(en.other ?? en) !== placeholders(ar.other ?? ar))).toEqual([]);
});

test('plurals have two English forms and six Arabic ones', () => {
  const names = (wording) => Object.keys(wording).sort().join();
  const isWhole = (en, ar) => names(en) === 'one,other' && names(ar) === 'few,many,one,other,two,zero';
  expect(keysWhere((en, ar) => (typeof en !== 'string' || typeof ar !== 'string') && !isWhole(en, ar))).toEqual([]);
});

test.each(Object.entries({ zero: 0, one: 1, two: 2, few: 3, many: 14, other: 100 }))(
  'Arabic uses the form “%s” for %i',
  (form, count) => {
    setLanguage('ar');
    expect(t('daysLeft', { count })).toBe(STRINGS.daysLeft[1][form].replace('{{count}}', count));
  },
);
