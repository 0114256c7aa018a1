import axe from 'axe-core';
import { expect, test } from './shop.js';
import { tour } from './tour.js';

for (const locale of ['en', 'ar']) {
  test(`axe finds no serious fault on any screen, in ${locale}`, async ({ page, server }) => {
    test.setTimeout(600_000);
    const faults = [];
    await tour(page, server, { locale, fontScale: 1 }, async (name) => {
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate(() => window.axe.run());
      for (const { id, impact, nodes } of violations)
        if (impact === 'serious' || impact === 'critical') faults.push(`${name}: ${id} ${nodes[0].html.slice(0, 200)}`);
    });
    expect(faults).toEqual([]);
  });
}
