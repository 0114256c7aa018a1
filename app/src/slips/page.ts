import { sum } from '@repair-shop/core';
import escape from 'escape-html';
import { toString as qrToString } from 'qrcode';
import { orderCode } from '../data/sync/subject';
import type { Printable } from '../device/printing';
import { language, t } from '../i18n';
import { qrText, slipSections, type SlipFacts, type SlipKind, type SlipSection } from './content';

export type Paper = 'roll' | 'a4';

const POINTS_PER_MM = 72 / 25.4;
const ROLL = { widthMm: 80, fixedMm: 72, logoMm: 22, lineMm: 5.6, sectionMm: 5, lettersPerLine: 34 };
const DIRECTION_MARKS = /[\u2066-\u2069]/g;

/** A roll is cut where the page ends, so the page is made about as long as the slip. */
function rollLengthMm(sections: SlipSection[], { logo, shop }: SlipFacts): number {
  const rows = (text: string): number =>
    sum(text.replace(DIRECTION_MARKS, '').split('\n'), (part) =>
      Math.max(1, Math.ceil(part.length / ROLL.lettersPerLine)),
    );
  const lines = sum(
    sections,
    ({ title, lines }) => (title ? 1 : 0) + sum(lines, ({ label, value }) => rows(`${label}  ${value}`)),
  );
  return Math.ceil(
    ROLL.fixedMm +
      (logo ? ROLL.logoMm : 0) +
      (lines + rows(shop.name) * 2) * ROLL.lineMm +
      sections.length * ROLL.sectionMm,
  );
}

function styles(paper: Paper, widthMm: number, heightMm: number): string {
  const roll = paper === 'roll';
  return `
    @page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
    body { margin: 0; padding: ${roll ? '4mm' : '18mm 30mm'}; color: black; overflow-wrap: anywhere;
      font: ${roll ? 9 : 12}pt/1.5 system-ui, Roboto, 'Noto Sans Arabic', sans-serif }
    header, footer { text-align: center }
    img { max-width: 40mm; max-height: 20mm }
    h1, h2, h3, p { margin: 0; font-size: 1em }
    h1 { font-size: 1.5em }
    .order { font-size: 2em; font-weight: bold }
    section { margin-top: 2mm; padding-top: 2mm; border-top: 1px dashed black }
    section p { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: 4mm; white-space: pre-line }
    .strong { font-weight: bold; font-size: 1.1em }
    footer { margin-top: 2mm; break-inside: avoid; font-size: 0.9em }
    svg { display: block; margin: auto; width: 32mm; height: 32mm }`;
}

function sectionHtml({ title, lines }: SlipSection): string {
  const rows = lines.map(
    ({ label, value, strong }) =>
      `<p${strong ? ' class="strong"' : ''}><span>${escape(label)}</span><bdi>${escape(value)}</bdi></p>`,
  );
  return `<section>${title ? `<h3>${escape(title)}</h3>` : ''}${rows.join('')}</section>`;
}

/** A slip as a page for the system's print dialog. */
export async function slipPage(kind: SlipKind, facts: SlipFacts, paper: Paper): Promise<Printable> {
  const { shop, logo, repair } = facts;
  const sections = slipSections(kind, facts);
  const [widthMm, heightMm] = paper === 'roll' ? [ROLL.widthMm, rollLengthMm(sections, facts)] : [210, 297];
  const title = `${t(`slip.${kind}`)} ${orderCode(repair)}`;
  const html = `<!doctype html>
    <html lang="${language()}" dir="${language() === 'ar' ? 'rtl' : 'ltr'}">
    <head><meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(title)}</title><style>${styles(paper, widthMm, heightMm)}</style></head>
    <body>
      <header>
        ${logo ? `<img alt="" src="${escape(logo)}">` : ''}
        <h1><bdi>${escape(shop.name)}</bdi></h1>
        <h2>${escape(t(`slip.${kind}`))}</h2>
        <p class="order" dir="ltr">${escape(orderCode(repair))}</p>
      </header>
      ${sections.map(sectionHtml).join('')}
      <footer>
        ${await qrToString(qrText(repair), { type: 'svg', margin: 3 })}
        <p>${escape(t(kind === 'intake' ? 'slip.bringThis' : 'slip.thanks'))}</p>
        <p>${escape(t('slip.notTaxInvoice'))}</p>
      </footer>
    </body></html>`;
  return { html, title, width: Math.round(widthMm * POINTS_PER_MM), height: Math.round(heightMm * POINTS_PER_MM) };
}
