import {
  accountInputs,
  checked,
  cleanImei,
  customerSearchText,
  formatAmount,
  formatMoney,
  formatPhone,
  hasWrongCheckDigit,
  readAmount,
  readPercent,
  readPhone,
  readQuery,
  readSignedWhole,
  readWhole,
  textMatches,
} from '@repair-shop/core';
import { describe, expect, test } from 'vitest';
import { refusalOf, TestShop } from './support/shop';

describe('amounts', () => {
  test.each([
    [
      'SAR',
      125_50,
      [
        '125.5',
        '١٢٥٫٥',
        '۱۲۵.۵',
        '125,5',
        ' 125.50 SAR',
        'sar 125.5',
        '125.5 SR',
        '١٢٥،٥ ر.س',
        '125.5 ريال',
        '\u200f125.50\u200e',
      ],
    ],
    ['SAR', 1250_00, ['1,250.00', '1,250', '1 250', '١٬٢٥٠', '1.250,00', '1\u00a0250', "1'250", '1250.']],
    ['SAR', 50, ['.5', '0,50']],
    ['KWD', 1_005, ['1.005', '1.005 KD', '١٫٠٠٥ د.ك']],
    ['KWD', 5_634, ['5.634']],
    ['KWD', 1250_000, ['1250', '1,250.000', '١٬٢٥٠']],
    ['IQD', 2_500_000_000, ['2500000', '2,500,000', '2.500.000']],
    ['IQD', 25_000_000, ['25,000', '25000 دينار']],
    ['USD', 5_00, ['$5']],
  ])('in %s, %i is read from %j', (currency, cents, typings) => {
    expect(typings.map((typed) => readAmount(typed, currency))).toEqual(typings.map(() => cents));
  });

  test.each([
    ['SAR', '1.255', 'Use at most 2 decimal places'],
    ['SAR', '1e3', 'Use digits only'],
    ['SAR', '-5', 'Cannot be negative'],
    ['SAR', '5-', 'Cannot be negative'],
    ['SAR', 'abc', 'Use digits only'],
    ['SAR', ' ', 'This is required'],
    ['SAR', '1,2,3', 'Use digits only'],
    ['SAR', '12 5', 'Use digits only'],
    ['SAR', '12 ريال 50', 'Use digits only'],
    ['SAR', '12SAR5', 'Use digits only'],
    ['SAR', '$5', 'Use digits only'],
    ['SAR', '5 USD', 'Use digits only'],
    ['SAR', '99999999999999999999', 'This amount is too large'],
    ['KWD', '1,250', 'Type 1250 or 1.250,'],
    ['IQD', '25.000', 'Type 25000 or 25,'],
    ['JPY', '5.5', 'Use a whole number'],
  ])('in %s, %j gets "%s"', (currency, typed, message) => {
    expect(() => readAmount(typed, currency)).toThrow(message);
  });

  test.each([
    [150_00, 'SAR', '150.00'],
    [-1250_05, 'SAR', '-1,250.05'],
    [5, 'KWD', '0.005'],
    [2_500_000_000, 'IQD', '2,500,000'],
    [2_500, 'IQD', '2.500'],
    [1000_00, 'LBP', '1,000'],
    [1250, 'JPY', '1,250'],
  ])('%i in %s is shown as %s', (cents, currency, shown) => {
    expect(formatAmount(cents, currency)).toBe(shown);
    expect(formatMoney(cents, currency)).toBe(`${shown} ${currency}`);
  });

  test.each(['KWD', 'BHD', 'OMR', 'JOD', 'IQD', 'LYD', 'TND'])('%s has three places', (currency) => {
    expect(readAmount('1', currency)).toBe(1000);
  });
});

test('quantities and rates are read as people type them', () => {
  expect(['٣', ' 3 ', '1,000'].map((typed) => readWhole(typed))).toEqual([3, 3, 1000]);
  expect(['-2', '−٢', '+2'].map((typed) => readSignedWhole(typed))).toEqual([-2, -2, 2]);
  expect(['2.3', '٢٫٣٪', '2,3 %'].map((typed) => readPercent(typed))).toEqual([2.3, 2.3, 2.3]);
  expect(refusalOf(() => readWhole('1.5'))).toBe('not_whole');
  expect(refusalOf(() => readPercent('2.345'))).toBe('too_many_decimals');
});

describe('phones', () => {
  const TYPINGS = [
    '0501234567',
    '00966501234567',
    '+9660501234567',
    '٠٥٠١٢٣٤٥٦٧',
    '\u202a+966 50 123 4567\u202c',
    '050-123-4567',
    '(+966) 501234567',
    '(00966) 50 123 4567',
    '(050) 123 4567',
    '501234567',
    '966501234567',
  ];

  test.each(TYPINGS)('%j is +966501234567, and finds that customer', (typed) => {
    expect(readPhone(typed, 'SA')).toBe('+966501234567');
    expect(textMatches(customerSearchText({ name: 'Ahmed', phone: '+966501234567' }), readQuery(typed))).toBe(true);
  });

  test.each(['05012', '05012345678901', 'call 0501234567', '+'])('%j is refused', (typed) => {
    expect(refusalOf(() => readPhone(typed, 'SA'))).toBe('bad_phone');
  });

  test("a local number is read in the shop's country, and a foreign one as it is", () => {
    expect(readPhone('01001234567', 'EG')).toBe('+201001234567');
    expect(readPhone('+971 50 123 4567', 'SA')).toBe('+971501234567');
    expect(formatPhone('+966501234567')).toBe('+966 50 123 4567');
  });
});

test('an IMEI is stored as its digits, and only fifteen digits can have a wrong check digit', () => {
  expect(['49-015420-323751-8', '٤٩٠١٥٤٢٠٣٢٣٧٥١٨'].map(cleanImei)).toEqual(['490154203237518', '490154203237518']);
  expect(cleanImei(' f2lx-9k ')).toBe('F2LX-9K');
  expect(['49-015420-323751-8', '490154203237519', '49015420323751', 'F2LX'].map(hasWrongCheckDigit)).toEqual([
    false,
    true,
    false,
    false,
  ]);
});

test('an e-mail address is trimmed and put in lower case', () => {
  const signIn = (email) => checked(accountInputs.signIn, { email, password: 'x' }).email;
  expect(signIn(' Owner@Example.com \u200f')).toBe('owner@example.com');
  expect(refusalOf(() => signIn('owner@'))).toBe('bad_email');
});

test.each([
  ['', 'required'],
  ['  ', 'required'],
  ['\u200f\u200b', 'required'],
  ['a\0b', 'bad_characters'],
  ['a\ud83d', 'bad_characters'],
  ['a'.repeat(201), 'too_long'],
])('the name %j is refused as %s', async (name, code) => {
  expect(await new TestShop().problem('createCustomer', { name })).toMatchObject({ code, field: 'name' });
});

describe('search', () => {
  const finds = (typed, name) => textMatches(customerSearchText({ name, phone: null }), readQuery(typed));

  test.each([
    ['احمد', 'أحمد'],
    ['أحمد', 'احمد'],
    ['فاطمه', 'فاطمة'],
    ['مصطفي', 'مصطفى'],
    ['محمد', 'مُحَمَّـــد'],
    ['عبدالله', 'عبد الله'],
    ['ابراهيم', 'إبراهیم'],
    ['JOSE', 'José'],
    ["o'brien", 'O’Brien'],
    ['al ghamdi', 'Al-Ghamdi'],
    ['hm', 'Ahmed'],
  ])('%s finds %s', (typed, name) => {
    expect(finds(typed, name)).toBe(true);
  });

  test.each(['a', '%', '_', '"', '*', '%%', '.*', '--', '||'])('%j matches nothing', (typed) => {
    expect(finds(typed, 'Ahmed Ali')).toBe(false);
  });

  test('an order number is read with or without its sign, in either digits', () => {
    expect(['#42', '42', '٤٢', '# ٤٢', '7', '042', 'A42'].map((typed) => readQuery(typed).orderNumber)).toEqual([
      42,
      42,
      42,
      42,
      7,
      null,
      null,
    ]);
  });
});
