import { test } from './shop.js';
import { tour } from './tour.js';

const SIZES = [
  [390, 844, 1],
  [360, 640, 1.3],
  [1280, 800, 1],
];

for (const locale of ['en', 'ar']) {
  for (const [width, height, fontScale] of SIZES) {
    test(`${locale} at ${width}`, async ({ page, server }) => {
      await page.setViewportSize({ width, height });
      await tour(page, server, { locale, fontScale }, (name) =>
        page.screenshot({ path: `screenshots/${width}/${name}-${locale}.png` }),
      );
    });
  }
}
