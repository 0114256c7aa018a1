import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { RECORD_TYPES, type RecordType } from '@repair-shop/core';
import type { ExportSource } from './source';

/** The JSON of `{ ...fields, records: { type: [...] } }`, a page at a time, so that it is never one large string. */
export async function* recordsJson(
  fields: object,
  types: readonly RecordType[],
  pages: (type: RecordType) => AsyncIterable<object[]> | Iterable<object[]>,
): AsyncGenerator<string> {
  yield `${JSON.stringify(fields).slice(0, -1)},"records":{`;
  for (const [index, type] of types.entries()) {
    yield `${index ? ',' : ''}"${type}":[`;
    let comma = '';
    for await (const page of pages(type)) {
      yield comma + JSON.stringify(page).slice(1, -1);
      comma = ',';
    }
    yield ']';
  }
  yield '}}';
}

export function writeJson({ exportedAt, logo, pages }: ExportSource, out: Writable): Promise<void> {
  return pipeline(recordsJson({ exportedAt, logoBase64: logo?.toString('base64') ?? null }, RECORD_TYPES, pages), out);
}
