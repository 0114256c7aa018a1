import type * as phone from './jpeg';

/** expo-image-manipulator would resample in JavaScript here, and freeze the page meanwhile. */
export const redrawAsJpeg: typeof phone.redrawAsJpeg = async (uri, side, quality) => {
  const upright = await createImageBitmap(await (await fetch(uri)).blob());
  const scale = Math.min(1, side / Math.max(upright.width, upright.height));
  const scaled = (length: number): number => Math.max(1, Math.round(length * scale));
  const canvas = new OffscreenCanvas(scaled(upright.width), scaled(upright.height));
  const pen = canvas.getContext('2d') as OffscreenCanvasRenderingContext2D;
  // What is transparent would come out black.
  pen.fillStyle = 'white';
  pen.fillRect(0, 0, canvas.width, canvas.height);
  pen.imageSmoothingQuality = 'high';
  pen.drawImage(upright, 0, 0, canvas.width, canvas.height);
  upright.close();
  return (await canvas.convertToBlob({ type: 'image/jpeg', quality })).arrayBuffer();
};

export const releasePicture: typeof phone.releasePicture = async (uri) => URL.revokeObjectURL(uri);
