import { inflateSync } from 'node:zlib';
import { LIMITS, refuse } from '@repair-shop/core';
import jpeg from 'jpeg-js';
import { PNG } from 'pngjs';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');
// Eight bytes a pixel at most, and a little for each line.
const MOST_PNG_BYTES = LIMITS.logoPixels ** 2 * 9;

const isPng = (bytes: Buffer): boolean => PNG_SIGNATURE.equals(bytes.subarray(0, PNG_SIGNATURE.length));
const fits = (width: number, height: number): boolean =>
  Math.min(width, height) > 0 && Math.max(width, height) <= LIMITS.logoPixels;

export function logoContentType(bytes: Buffer): string {
  return isPng(bytes) ? 'image/png' : 'image/jpeg';
}

/** pngjs sets no bound on what it unpacks, so the sizes are checked before it runs. */
function isSmallPng(bytes: Buffer): boolean {
  const packed: Buffer[] = [];
  for (let at = PNG_SIGNATURE.length; at < bytes.length; at += bytes.readUInt32BE(at) + 12) {
    const type = bytes.toString('latin1', at + 4, at + 8);
    if (type === 'IHDR' && !fits(bytes.readUInt32BE(at + 8), bytes.readUInt32BE(at + 12))) return false;
    if (type === 'IDAT') packed.push(bytes.subarray(at + 8, at + 8 + bytes.readUInt32BE(at)));
  }
  inflateSync(Buffer.concat(packed), { maxOutputLength: MOST_PNG_BYTES });
  PNG.sync.read(bytes);
  return true;
}

function isSmallJpeg(bytes: Buffer): boolean {
  const { width, height } = jpeg.decode(bytes, { maxResolutionInMP: 2, maxMemoryUsageInMB: 48 });
  return fits(width, height);
}

/** Refuses anything that does not decode as a small PNG or JPEG. Gives it back in plain base64. */
export function checkedLogo(base64: string): string {
  const bytes = Buffer.from(base64, 'base64');
  try {
    if (isPng(bytes) ? isSmallPng(bytes) : isSmallJpeg(bytes)) return bytes.toString('base64');
  } catch {
    // Refused below, as a picture that is too large is.
  }
  return refuse('bad_image', 'base64', { max: LIMITS.logoPixels });
}
