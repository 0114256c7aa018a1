import { randomBytes } from 'node:crypto';
import jpeg from 'jpeg-js';

export const jpegOf = (width, height = width) =>
  jpeg.encode({ width, height, data: Buffer.alloc(width * height * 4) }).data;

export const SMALL_JPEG = jpegOf(16);

/** A JPEG of this many bytes, like no other. Cameras too put data of their own after the picture's end. */
export const photoOfSize = (bytes) => Buffer.concat([SMALL_JPEG, randomBytes(bytes - SMALL_JPEG.length)]);
