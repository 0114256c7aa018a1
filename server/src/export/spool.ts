import { randomUUID } from 'node:crypto';
import { open, rm, type FileHandle } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const PIECE_BYTES = 65_536;

/** It has no name, so nothing of it outlives the process. */
async function scratchFile(): Promise<FileHandle> {
  const path = join(tmpdir(), `repair-shop-export-${randomUUID()}`);
  const file = await open(path, 'ax+', 0o600);
  await rm(path);
  return file;
}

/** Lets `fill` write at the disk's pace, while `out` follows at its own. */
export async function spool(fill: (file: Writable) => Promise<void>, out: Writable): Promise<void> {
  const file = await scratchFile();
  let written = 0;
  let ended = false;
  let wake = (): void => undefined;
  const toFile = new Writable({
    write(piece: Buffer, _encoding, done) {
      file.appendFile(piece).then(() => {
        written += piece.length;
        wake();
        done();
      }, done);
    },
  });
  const filled = fill(toFile);
  const settled = Promise.allSettled([filled]).then(() => {
    ended = true;
    wake();
  });
  async function* fromFile(): AsyncGenerator<Buffer> {
    for (let sent = 0; sent < written || !ended;) {
      if (sent === written) await new Promise<void>((resolve) => (wake = resolve));
      const piece = Buffer.allocUnsafe(Math.min(PIECE_BYTES, written - sent));
      const { bytesRead } = await file.read(piece, 0, piece.length, sent);
      sent += bytesRead;
      if (bytesRead > 0) yield piece.subarray(0, bytesRead);
    }
    await filled;
  }
  try {
    await pipeline(fromFile, out);
  } finally {
    toFile.destroy();
    await settled;
    await file.close();
  }
}
