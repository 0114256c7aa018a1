import { readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { openSqlite } from '../../src/store/sqlite';
import { tempFolder } from './command';
import { startServer } from './server';

const fixture = (name) => readFileSync(new URL(`../../../app/test/sync/fixtures/${name}`, import.meta.url));

/** Today's server on the data recorded under an earlier release, on that day. `device` is what a device held then. */
export async function startReleasedServer(release, options) {
  const device = JSON.parse(fixture(`${release}.json`));
  const file = join(tempFolder(), 'shop.sqlite');
  writeFileSync(file, gunzipSync(fixture(`${release}.sqlite.gz`)));
  const offset = Date.parse(device.at) - Date.now();
  const server = await startServer({ database: openSqlite(file), ...options });
  return Object.assign(server, { clockOffset: offset, device });
}
