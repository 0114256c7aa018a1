import { PassThrough, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { ZipFile } from 'yazl';

export interface ZipEntry {
  path: string;
  content: AsyncIterable<string> | (string | Buffer)[];
}

/** Streams an archive, asking for entries no faster than `out` takes them. */
export async function writeZip(
  entries: AsyncIterable<ZipEntry> | Iterable<ZipEntry>,
  compressionLevel: number,
  out: Writable,
): Promise<void> {
  const zip = new ZipFile();
  const gone = new AbortController();
  const sent = pipeline(zip.outputStream, out).catch((error) => gone.abort(error));
  // The archive keeps every stream that it is given outright, which adds up over thousands of photos.
  const waiting: PassThrough[] = [];
  for await (const { path, content } of entries) {
    const entry = new PassThrough();
    waiting.push(entry);
    zip.addReadStreamLazy(path, { compressionLevel }, (give) => give(null, waiting.shift() as PassThrough));
    await pipeline(content, entry, { signal: gone.signal });
  }
  zip.end();
  await sent;
  gone.signal.throwIfAborted();
}
