import { tap } from './shop.js';

/** Exif that says "turn me a quarter clockwise", and that the picture was taken at 24° 42′ 49″ north. */
const SIDEWAYS_IN_RIYADH = Buffer.from(
  [
    'ffe1 0064 457869660000 4d4d002a00000008',
    '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
    '0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000',
    '00000018 00000001 0000002a 00000001 00000031 00000001',
  ]
    .join('')
    .replaceAll(' ', ''),
  'hex',
);

/** A camera's file: stored on its side, with a location. Upright, its top is red and the rest is grain. */
export async function cameraPicture(page, width = 80, height = 60) {
  const base64 = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement('canvas'), size);
      const pen = canvas.getContext('2d');
      const grain = pen.createImageData(size.width, size.height);
      const pixels = new Uint32Array(grain.data.buffer);
      for (let at = 0; at < pixels.length; at++) pixels[at] = 0xff000000 | (Math.random() * 0xffffff);
      pen.putImageData(grain, 0, 0);
      pen.fillStyle = 'red';
      pen.fillRect(0, 0, size.width / 4, size.height);
      return canvas.toDataURL('image/jpeg', 0.7).split(',')[1];
    },
    { width, height },
  );
  const jpeg = Buffer.from(base64, 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), SIDEWAYS_IN_RIYADH, jpeg.subarray(2)]);
  return { name: 'IMG_0001.jpg', mimeType: 'image/jpeg', buffer };
}

export async function choose(page, files, button = 'From library') {
  const chooser = page.waitForEvent('filechooser');
  await tap(page, button);
  await (await chooser).setFiles(files);
}
