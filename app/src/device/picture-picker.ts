import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

export class CameraDenied extends Error {}

function addressesIn({ assets }: ImagePickerResult): string[] {
  return assets?.map(({ uri }) => uri) ?? [];
}

/** The local address of the picture taken; none if the user backed out. */
export async function takePicture(): Promise<string[]> {
  if (!(await requestCameraPermissionsAsync()).granted) throw new CameraDenied();
  return addressesIn(await launchCameraAsync({ mediaTypes: 'images' }));
}

/** The system's picker needs no permission. A browser's ignores `most`. */
export async function choosePictures(most: number): Promise<string[]> {
  return addressesIn(
    await launchImageLibraryAsync({ mediaTypes: 'images', allowsMultipleSelection: true, selectionLimit: most }),
  );
}

/** What the camera took after Android had ended the app behind it. */
export async function pendingPictures(): Promise<string[]> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? addressesIn(result) : [];
}
