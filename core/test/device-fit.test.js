import { expect, test } from 'vitest';
import { deviceFit, FITS_MODEL } from '../src';

test.each([
  ['iPhone 13 Pro', 'Screen iPhone 13 Pro', true],
  ['iPhone 13 Pro', 'iphone13pro battery', true],
  ['iPhone 13 Pro', 'Camera iPhone 13 Pro / Pro Max', true],
  ['iPhone 13 Pro', 'Screen iPhone 13 Pro Max', false],
  ['iPhone 13 Pro', 'Screen iPhone 13 ProMax', false],
  ['iPhone 13 Pro', 'Screen iPhone 13', false],
  ['iPhone 13 Pro Max', 'Screen iPhone 13 ProMax', true],
  ['iPhone 13', 'Screen iPhone 13 mini', false],
  ['iPhone X', 'Screen iPhone XR', false],
  ['A5', 'A52 screen', false],
  ['A52', 'A52s screen', false],
  ['A52', 'Screen A52s, A52', true],
  ['S8', 'S8+ battery', false],
  ['S8+', 'S8 Plus battery', true],
  ['ايفون ١٣', 'شاشة آيفون 13 برو', false],
  ['ايفون ١٣', 'شاشة آيفون 13', true],
])('for %s, “%s” fits: %s', (model, name, fits) => {
  expect(deviceFit({ brand: 'Any', model })({ name }) >= FITS_MODEL).toBe(fits);
});
