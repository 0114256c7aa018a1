import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { RECORD_TYPES } from '@repair-shop/core';
import type { ExportSource } from './source';

async function* jsonText({ exportedAt, logo, pages }: ExportSource): AsyncGenerator<string> {
  yield `{"exportedAt":"${exportedAt}","logoBase64":${JSON.stringify(logo?.toString('base64') ?? null)},"records":{`;
  for (const [index, type] of RECORD_TYPES.entries()) {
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

export function writeJson(source: ExportSource, out: Writable): Promise<void> {
  return pipeline(jsonText(source), out);
}
