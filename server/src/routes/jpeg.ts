const [START_OF_IMAGE, START_OF_SCAN, FILL] = [0xffd8, 0xffda, 0xffff];
const END_OF_IMAGE = Buffer.from('ffd9', 'hex');
/** Baseline, extended and progressive: the kinds that phones and browsers draw. */
const FRAME_HEADERS = [0xffc0, 0xffc1, 0xffc2];

/** Reads only the file's outline. Decoding a photo would hold up every other request. */
export function isWholeJpeg(bytes: Buffer): boolean {
  if (bytes.length < 2 || bytes.readUInt16BE(0) !== START_OF_IMAGE) return false;
  let hasFrame = false;
  for (let at = 2; at + 4 <= bytes.length && bytes[at] === 0xff;) {
    const marker = bytes.readUInt16BE(at);
    if (marker === START_OF_SCAN) return hasFrame && bytes.includes(END_OF_IMAGE, at);
    hasFrame ||= FRAME_HEADERS.includes(marker);
    at += marker === FILL ? 1 : 2 + bytes.readUInt16BE(at + 2);
  }
  return false;
}
