import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { expect, test } from '@playwright/test';
import { buildSync } from 'esbuild';
import jsQR from 'jsqr';
import { PNG } from 'pngjs';

const app = fileURLToPath(new URL('../app', import.meta.url));
const logo = `data:image/png;base64,${readFileSync(`${app}/assets/icon.png`, 'base64')}`;
const STATUS = { intake: 'received', delivery: 'delivered', label: 'received' };
const WIDTH_POINTS = { roll: 227, a4: 595 };
const TYPED = {
  en: {
    name: '<b>A</b>',
    condition: 'Scratched, with case',
    promisedDate: '2027-03-12',
    promisedTime: '17:30',
    leftWith: 'SIM, Charger',
    profile: {
      phone: '011 222 3333',
      address: '12 Olaya Street, Riyadh',
      terms:
        'We are not liable for lost data. Back up your phone before you leave it with us.\nPhones that are not collected within 90 days may be sold to cover the repair.',
    },
  },
  ar: {
    name: 'أحمد العتيبي',
    shopName: 'جوالات نورة',
    reportedFault: 'شاشة مكسورة',
    condition: 'خدوش، مع غطاء',
    leftWith: 'شريحة، شاحن',
    promisedDate: '2027-03-12',
    promisedTime: '17:30',
    partName: 'شاشة سامسونج جالكسي A52 أصلية مع الإطار وطبقة الحماية من الوكيل',
    profile: {
      phone: '+966 11 222 3333',
      address: '12 شارع العليا، الرياض',
      terms:
        'المحل غير مسؤول عن فقدان البيانات، فاحتفظ بنسخة منها قبل تسليم الجهاز للصيانة.\nالأجهزة التي لا تُستلم خلال 90 يومًا يحق للمحل بيعها لتغطية تكلفة الإصلاح.',
    },
  },
};
const WORDY = {
  name: 'ABDULRAHMAN MOHAMMED ABDULWAHHAB AL MUHAMMADI',
  shopName: 'MOHAMMED AND SONS MOBILE WORLD AND MAINTENANCE',
  reportedFault: 'WATER DAMAGE, WOULD NOT WAKE. '.repeat(12),
  profile: { terms: `${TYPED.en.profile.terms}\n\n${TYPED.ar.profile.terms}\n`.repeat(3) },
};
const DOTS_PER_MM = 8;

let slipCode;
test.beforeAll(() => {
  const contents = `
    export { setLanguage } from './src/i18n';
    export { slipPage } from './src/slips/page';
    export { labelPage } from './src/slips/label';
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
    async ({ kind, status, locale, paper, fields, offline }) => {
      const { setLanguage, slipPage, labelPage, orderAt } = window.slips;
      setLanguage(locale);
      const facts = await orderAt(status, { warrantyDays: 30, ...fields });
      if (offline) facts.repair.number = null;
      return kind === 'label' ? labelPage(facts) : slipPage(kind, facts, paper);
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
    blankMm: (height - data.findLastIndex((shade) => shade < 128) / 4 / width) / DOTS_PER_MM,
  };
}

for (const kind of ['intake', 'delivery']) {
  for (const locale of ['en', 'ar']) {
    for (const paper of ['roll', 'a4']) {
      test(`${kind} in ${locale} on ${paper} is one page whose QR code scans`, async ({ page }) => {
        const slip = await printed(page, { kind, locale, paper, fields: { ...TYPED[locale], logo } });
        expect(slip).toMatchObject({ pages: 1, width: WIDTH_POINTS[paper], code: '1042' });
        if (paper === 'roll') expect(slip.blankMm).toBeLessThan(30);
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

test('a long Arabic part name wraps beside its price, and the amounts stay in one column', async ({ page }) => {
  await page.setViewportSize({ width: 302, height: 800 });
  await printed(page, { kind: 'delivery', locale: 'ar', paper: 'roll', fields: TYPED.ar });
  const name = await page.locator('.bill .label').first().boundingBox();
  const amounts = await Promise.all((await page.locator('.bill .value').all()).map((amount) => amount.boundingBox()));
  expect(amounts[0].y).toBe(name.y);
  expect(new Set(amounts.map(({ x }) => x)).size).toBe(1);
});

for (const [name, slip, code] of [
  ['an English', { locale: 'en', fields: TYPED.en }, /^1042$/],
  ['an Arabic', { locale: 'ar', fields: TYPED.ar }, /^1042$/],
  ['a wordy offline', { locale: 'en', fields: { ...WORDY, model: WORDY.name }, offline: true }, /^\w{4}-\w{4}$/],
]) {
  test(`${name} label is one sticker whose QR code scans`, async ({ page }) => {
    const label = await printed(page, { kind: 'label', ...slip });
    expect(label).toMatchObject({ pages: 1, width: 142, code: expect.stringMatching(code) });
  });
}
