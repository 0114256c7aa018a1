import escape from 'escape-html';
import { deviceName, orderCode } from '../data/sync/subject';
import type { Printable } from '../device/printing';
import { t } from '../i18n';
import { printable, qrPicture } from './document';
import type { SlipFacts } from './facts';

/** Long words are cut short, since a second page would be a second sticker. The padding keeps Arabic's lower dots. */
const STYLES = `
  body { display: flex; align-items: center; gap: 0.5mm; height: 29mm; padding-inline: 2mm 1mm; overflow: hidden;
    font-size: 7.5pt; line-height: 1.3 }
  main { flex: 1; min-width: 0 }
  h1 { font-size: 15pt; line-height: 1.1; white-space: nowrap }
  .reference { font-size: 11pt }
  p { display: -webkit-box; -webkit-box-orient: vertical; -webkit-line-clamp: 2; overflow: hidden;
    padding-bottom: 0.5mm; margin-bottom: -0.5mm }
  svg { width: 20mm; height: 20mm }`;

/** The sticker for the phone or its bag. It has no amounts. */
export async function labelPage({ repair, customer }: SlipFacts): Promise<Printable> {
  const code = orderCode(repair);
  const body = `
    <main>
      <h1${repair.number === null ? ' class="reference"' : ''}><bdi dir="ltr">${escape(code)}</bdi></h1>
      <p><b><bdi>${escape(customer?.name ?? '')}</bdi></b></p>
      <p><bdi>${escape(deviceName(repair))}</bdi></p>
      <p><bdi>${escape(repair.reportedFault)}</bdi></p>
    </main>
    ${await qrPicture(repair)}`;
  return printable({ title: `${t('slip.label')} ${code}`, widthMm: 50, heightMm: 30, styles: STYLES, body });
}
