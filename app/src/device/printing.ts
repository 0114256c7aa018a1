import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';

export interface Printable {
  html: string;
  title: string;
  /** The page, in points. Without it, phones assume US Letter. */
  width: number;
  height: number;
}

export async function print({ html, width, height }: Printable): Promise<void> {
  await Print.printAsync({ html, width, height }).catch((error: { code?: string }) => {
    // iOS reports closing the dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf({ html, title, width, height }: Printable): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, width, height });
  await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
