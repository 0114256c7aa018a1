import * as Print from 'expo-print';
import * as Sharing from 'expo-sharing';
import { Platform } from 'react-native';

export interface Printable {
  html: string;
  title: string;
  /** The page, in points. Without it, phones assume US Letter. */
  width: number;
  height: number;
}

export async function print({ html, width, height }: Printable): Promise<void> {
  const page = { html, width, height };
  // Android's dialog lays HTML out afresh on its own default paper, so it is given a finished PDF.
  const job = Platform.OS === 'android' ? { uri: (await Print.printToFileAsync(page)).uri } : page;
  await Print.printAsync(job).catch((error: { code?: string }) => {
    // iOS reports closing the dialog as a failure.
    if (error.code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePdf({ html, title, width, height }: Printable): Promise<void> {
  const { uri } = await Print.printToFileAsync({ html, width, height });
  await Sharing.shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf', dialogTitle: title });
}
