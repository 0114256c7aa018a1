import type { Repair } from '@repair-shop/core';
import escape from 'escape-html';
import { toString as qrToString } from 'qrcode';
import type { Printable } from '../device/printing';
import { language } from '../i18n';
import { qrText } from './content';

export const MM_PER_POINT = 25.4 / 72;

export function qrPicture(repair: Repair): Promise<string> {
  return qrToString(qrText(repair), { type: 'svg', margin: 2, errorCorrectionLevel: 'Q' });
}

interface Layout {
  title: string;
  widthMm: number;
  heightMm: number;
  styles: string;
  body: string;
}

/** A page for the system's print dialog, in the shop's language. */
export function printable({ title, widthMm, heightMm, styles, body }: Layout): Printable {
  const html = `<!doctype html>
    <html lang="${language()}" dir="${language() === 'ar' ? 'rtl' : 'ltr'}">
    <head>
      <meta charset="utf-8"><meta name="viewport" content="width=device-width"><title>${escape(title)}</title>
      <style>
        @page { size: ${widthMm}mm ${heightMm}mm; margin: 0 }
        body, h1, h2, h3, p { margin: 0; font-size: 1em }
        body { color: black; overflow-wrap: anywhere; font-family: Arial, Helvetica, Roboto, 'Noto Sans Arabic', sans-serif }
        ${styles}
      </style>
    </head>
    <body>${body}</body></html>`;
  return { html, title, width: Math.round(widthMm / MM_PER_POINT), height: Math.round(heightMm / MM_PER_POINT) };
}
