import { File, Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Draws a picture afresh within a square of this side, which turns it upright and leaves its location behind. */
export async function redrawAsJpeg(uri: string, side: number, quality: number): Promise<ArrayBuffer> {
  const context = ImageManipulator.manipulate(uri);
  // The picker's own width and height may be those from before the turn.
  const upright = await context.renderAsync();
  const { width, height } = upright;
  const size = width >= height ? { width: Math.min(side, width) } : { height: Math.min(side, height) };
  const small = await context.resize(size).renderAsync();
  const saved = await small.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // A 12-megapixel bitmap is 48 MB, too much to leave until the next garbage collection.
  for (const bitmap of [small, upright, context]) bitmap.release();
  return new File(saved.uri).arrayBuffer().finally(() => releasePicture(saved.uri));
}

/** Erases a working copy. The picker leaves one of each picture, at full size and with its location. */
export async function releasePicture(uri: string): Promise<void> {
  if (uri.startsWith(Paths.cache.uri)) new File(uri).delete();
}
