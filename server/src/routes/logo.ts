import { LIMITS, refuse } from '@repair-shop/core';
import { imageMeta } from 'image-meta';
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

export function logoContentType(bytes: Buffer): string {
  return imageMeta(bytes).type === 'png' ? 'image/png' : 'image/jpeg';
}

/** Refuses anything that does not decode as a small PNG or JPEG. Gives it back in plain base64. */
export function checkedLogo(base64: string): string {
  const bytes = Buffer.from(base64, 'base64');
  try {
    const { type, width = Infinity, height = Infinity } = imageMeta(bytes);
    if (Math.max(width, height) <= LIMITS.logoPixels) {
      if (type === 'png') PNG.sync.read(bytes);
      else jpeg.decode(bytes, { maxResolutionInMP: 2, maxMemoryUsageInMB: 48 });
      return bytes.toString('base64');
    }
  } catch {
    // Refused below, as a picture that is too large is.
  }
  return refuse('bad_image', 'base64', { max: LIMITS.logoPixels });
}
