import { getCountries, getExampleNumber } from 'libphonenumber-js/min';
import examples from 'libphonenumber-js/mobile/examples';
import { expect, test } from 'vitest';
import {
  customerSearchText,
  itemSearchText,
  nationalDigits,
  rankerOf,
  RANKS,
  readQuery,
  repairSearchText,
} from '../src';

const { exact, partial } = RANKS;
const rank = (text, typed) => rankerOf(readQuery(typed))(text);

test.each([
  ['iphone 13 screen', 'Screen iPhone 13', partial],
  ['screen iphone13', 'Screen iPhone 13', exact],
  ['128 13 iphone', 'iPhone 13 Pro 128GB', partial],
  ['iphone 13 battery', 'Screen iPhone 13', null],
  ['iphone x', 'Screen iPhone X', partial],
  ['iphone x', 'Screen iPhone 8', null],
  ['S8+', 'S8+ battery', partial],
  ['S8+', 'S8 Plus screen', partial],
  ['s8 +', 'S8 Plus screen', partial],
  ['S8+', 'S8 battery', null],
  ['s8 plus', 'S8+ battery', partial],
  ['S8', 'S8+ battery', partial],
  ['case + glass', 'Glass and case', partial],
  ['شاشه ١٣', 'شاشة آيفون 13', partial],
  ['ab 100', 'Cable', exact],
  ['ab-10', 'Cable', partial],
  ['c', 'Cable', null],
  ['50%', 'Cable 50% off', partial],
])('%j against the item %j', (typed, name, expected) => {
  expect(rank(itemSearchText({ name, sku: 'AB-100' }), typed)).toBe(expected);
});

test.each([
  ['Samsung A52', partial],
  ['Khalid Alharbi', partial],
  ['harbi, khalid', partial],
  ['khalid saad al harbi', exact],
  ['a52 khalid 4567', partial],
  ['050 123 4567', exact],
  ['(+966) 50 123 4567', exact],
  ['00966 50 123 4567', exact],
  ['4567 123 050', null],
  ['khalid +966 050 123 4567', partial],
  ['galaxy 52 0501234567', partial],
  ['49 015420 323751 8', exact],
  ['khalid 49 015420 323751 8', partial],
  ['7518', partial],
  ['7k2m-q9xd', exact],
  // The phone number and the IMEI hold these.
  ['galaxy 7', null],
  ['galaxy 23', null],
  ['khalid otaibi', null],
])('%j against an order', (typed, expected) => {
  const customer = customerSearchText({ name: 'Khalid Saad Al-Harbi', phone: '+966501234567' });
  const order = { brand: 'Samsung', model: 'Galaxy A52', imei: '490154203237518', reference: '7K2M-Q9XD' };
  expect(rank(repairSearchText(order, customer), typed)).toBe(expected);
});

test('a mobile number of every country is an exact match as it is dialled at home', () => {
  const missed = getCountries().filter((country) => {
    const phone = getExampleNumber(country, examples).number;
    return rank(customerSearchText({ name: 'Ahmed', phone }), nationalDigits(phone)) !== exact;
  });
  expect(missed).toEqual([]);
});
