import { File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

export async function handOverFile(name: string, mimeType: string, bytes: ArrayBuffer): Promise<void> {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  file.write(new Uint8Array(bytes));
  await Sharing.shareAsync(file.uri, { mimeType });
}
