import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

/** Even pure noise of this size fits the server's limit as a PNG. */
const LOGO_SIDE = 256;

/** A small PNG copy of a picture from the photo library, in base64. Null if none was chosen. */
export async function pickLogo(): Promise<string | null> {
  const [picked] = (await launchImageLibraryAsync({ mediaTypes: 'images' })).assets ?? [];
  if (!picked) return null;
  const size =
    picked.width >= picked.height
      ? { width: Math.min(LOGO_SIDE, picked.width) }
      : { height: Math.min(LOGO_SIDE, picked.height) };
  const image = await ImageManipulator.manipulate(picked.uri).resize(size).renderAsync();
  return (await image.saveAsync({ format: SaveFormat.PNG, base64: true })).base64 ?? null;
}
