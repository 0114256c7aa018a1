import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const app = fileURLToPath(new URL('../app', import.meta.url));
const logo = `data:image/png;base64,${readFileSync(`${app}/assets/icon.png`, 'base64')}`;
const STATUS = { intake: 'received', delivery: 'delivered' };
const WIDTH_POINTS = { roll: 227, a4: 595 };
const TYPED = {
  en: { name: '<b>A</b>', condition: 'Scratched, with case', promisedDate: '2027-03-12' },
  ar: { name: 'أحمد العتيبي', shopName: 'جوالات نورة', reportedFault: 'شاشة مكسورة', condition: 'خدوش، مع غطاء' },
};
const WORDY = {
  name: 'ABDULRAHMAN MOHAMMED ABDULWAHHAB AL MUHAMMADI',
  shopName: 'MOHAMMED AND SONS MOBILE WORLD AND MAINTENANCE',
  reportedFault: 'WATER DAMAGE, WOULD NOT WAKE. '.repeat(12),
};

let slipCode;
test.beforeAll(() => {
  const contents = `
    export { setLanguage } from './src/i18n';
    export { slipPage } from './src/slips/page';
    export { orderAt } from './test/phone/support/order';`;
  const { outputFiles } = buildSync({
    stdin: { contents, resolveDir: app },
    bundle: true,
    globalName: 'slips',
    write: false,
  });
  slipCode = outputFiles[0].text;
});

/** Prints a slip, and reads the paper back as a scanner would. */
async function printed(page, slip) {
  await page.addScriptTag({ content: slipCode });
  const { html } = await page.evaluate(
    async ({ kind, status, locale, paper, fields }) => {
      const { setLanguage, slipPage, orderAt } = window.slips;
      setLanguage(locale);
      return slipPage(kind, await orderAt(status, fields), paper);
    },
    { ...slip, status: STATUS[slip.kind] },
  );
  await page.setContent(html);
  const stem = test.info().outputPath('slip');
  await page.pdf({ path: `${stem}.pdf`, preferCSSPageSize: true });
  // 203 dots an inch is what a receipt printer has.
  execFileSync('pdftoppm', ['-png', '-singlefile', '-r', '203', `${stem}.pdf`, stem]);
  const info = execFileSync('pdfinfo', [`${stem}.pdf`], { encoding: 'utf8' });
  const { data, width, height } = PNG.sync.read(readFileSync(`${stem}.png`));
  return {
    pages: Number(info.match(/Pages:\s+(\d+)/)[1]),
    width: Math.round(info.match(/Page size:\s+([\d.]+)/)[1]),
    code: jsQR(new Uint8ClampedArray(data), width, height)?.data,
  };
}

for (const kind of ['intake', 'delivery']) {
  for (const locale of ['en', 'ar']) {
    for (const paper of ['roll', 'a4']) {
      test(`${kind} in ${locale} on ${paper} is one page whose QR code scans`, async ({ page }) => {
        const slip = await printed(page, { kind, locale, paper, fields: { ...TYPED[locale], logo } });
        expect(slip).toEqual({ pages: 1, width: WIDTH_POINTS[paper], code: '1042' });
        await expect(page.getByText(TYPED[locale].name)).toBeVisible();
      });
    }
  }

  test(`a wordy ${kind} slip is not cut in two on a roll`, async ({ page }) => {
    expect(await printed(page, { kind, locale: 'en', paper: 'roll', fields: WORDY })).toMatchObject({
      pages: 1,
      code: '1042',
    });
  });
}
