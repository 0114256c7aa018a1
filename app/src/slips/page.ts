import escape from 'escape-html';
import type { Printable } from '../device/printing';
import { t } from '../i18n';
import { slipContent, type SlipKind } from './content';
import { printable, qrPicture } from './document';
import type { SlipFacts, SlipSection } from './facts';
import { ROLL, rollLengthMm, SLIP } from './roll';

type Paper = 'roll' | 'a4';

const A4 = { widthMm: 210, heightMm: 297 };
const BODY_STYLES: Record<Paper, string> = {
  roll: `padding: ${ROLL.marginMm}mm; font-size: ${ROLL.points}pt`,
  a4: 'padding: 12mm 30mm; font-size: 10.5pt; box-decoration-break: clone',
};

function styles(paper: Paper): string {
  const { scale, gapMm } = SLIP;
  return `
    body { ${BODY_STYLES[paper]}; line-height: ${SLIP.leading} }
    p { white-space: pre-line }
    header, footer, .warranty { text-align: center }
    img { display: block; margin: auto; width: 40mm; height: ${SLIP.logoMm}mm; object-fit: contain }
    h1 { font-size: ${scale.shopName}em }
    h2 { margin-top: ${gapMm}mm }
    .order { font-size: ${scale.code}em; font-weight: bold }
    .strong, .stamp, .warranty { font-size: ${scale.strong}em; font-weight: bold }
    .stamp { outline: 0.4mm solid black }
    section { margin-top: ${gapMm}mm; padding-top: ${gapMm}mm; border-top: 1px dashed black }
    .facts p, .bill p { display: flex; justify-content: space-between; column-gap: ${SLIP.columnGapMm}mm }
    .facts .label, .bill .value { flex: none }
    .value { text-align: end }
    footer, .terms { font-size: ${scale.small}em }
    footer { break-inside: avoid }
    .signature { max-width: 72mm; margin: ${SLIP.signatureMm}mm auto ${gapMm}mm; border-top: 1px solid black }
    svg { display: block; margin: auto; width: ${SLIP.qrMm}mm; height: ${SLIP.qrMm}mm }`;
}

/** Text that the app has not already marked off runs the way of its own first letter. */
function directed(text: string): string {
  return /[\u2066-\u2069]/.test(text) ? escape(text) : `<bdi>${escape(text)}</bdi>`;
}

function paragraphs(texts: string[]): string {
  return texts.map((text) => `<p dir="auto">${escape(text) || '<br>'}</p>`).join('');
}

function sectionHtml({ title, lines, isBill }: SlipSection): string {
  const rows = lines.map(
    ({ label, value, strong }) =>
      `<p${strong ? ' class="strong"' : ''}><span class="label">${escape(label)}</span><span class="value">${directed(value)}</span></p>`,
  );
  return `<section class="${isBill ? 'bill' : 'facts'}">${title ? `<h3>${escape(title)}</h3>` : ''}${rows.join('')}</section>`;
}

export async function slipPage(kind: SlipKind, facts: SlipFacts, paper: Paper): Promise<Printable> {
  const slip = slipContent(kind, facts);
  const body = `
    <header>
      ${slip.logo ? `<img alt="" src="${escape(slip.logo)}">` : ''}
      <h1 dir="auto">${escape(slip.shopName)}</h1>
      ${paragraphs(slip.contacts)}
      <h2>${escape(slip.title)}</h2>
      <p class="order" dir="ltr">${escape(slip.code)}</p>
      ${slip.stamp ? `<p class="stamp">${escape(slip.stamp)}</p>` : ''}
    </header>
    ${slip.sections.map(sectionHtml).join('')}
    ${slip.warranty ? `<section class="warranty">${escape(slip.warranty)}</section>` : ''}
    ${slip.terms ? `<section class="terms">${paragraphs(slip.terms.split('\n'))}</section>` : ''}
    <footer>
      <p class="signature">${escape(t('slip.signature'))}</p>
      ${await qrPicture(facts.repair)}
      ${paragraphs(slip.closing)}
    </footer>`;
  const size = paper === 'roll' ? { widthMm: ROLL.widthMm, heightMm: rollLengthMm(slip) } : A4;
  return printable({ title: `${slip.title} ${slip.code}`, ...size, styles: styles(paper), body });
}
