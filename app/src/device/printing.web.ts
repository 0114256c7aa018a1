import type { Printable } from './printing';

const FRAME_ID = 'print-frame';

/** expo-print would print the app's own screen here, so the slip is printed from a frame. */
export async function print({ html, title }: Printable): Promise<void> {
  document.getElementById(FRAME_ID)?.remove();
  const frame = Object.assign(document.createElement('iframe'), { id: FRAME_ID, title, srcdoc: html, inert: true });
  frame.style.cssText = 'position:fixed;width:0;height:0;border:0';
  await new Promise((loaded) => {
    frame.onload = loaded;
    document.body.append(frame);
  });
  frame.contentWindow?.print();
}

/** A browser makes its PDFs in the print dialog. */
export function sharePdf(page: Printable): Promise<void> {
  return print(page);
}
