import { strict as assert } from 'node:assert';
import { execFileSync } from 'node:child_process';
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';
import { outputOf, signInPrinted, spawnServer, tempFolder } from '../server/test/support/command.js';
import { root } from './lib/shell.mjs';

// Installs the package in an empty folder and uses it: from `npm pack`, or with `git`, from this repository's URL.
const folder = tempFolder();
const npm = (cwd, ...args) => execFileSync('npm', args, { cwd, stdio: ['ignore', 'inherit', 'inherit'] });

function packed() {
  const destination = tempFolder();
  npm(root, 'pack', '--loglevel=warn', '--pack-destination', destination);
  return join(destination, readdirSync(destination)[0]);
}

const source = process.argv[2] === 'git' ? `git+${pathToFileURL(join(root, '.git'))}` : packed();
writeFileSync(join(folder, 'package.json'), '{}');
npm(folder, 'install', '--no-audit', '--no-fund', source);
const installed = readdirSync(join(folder, 'node_modules'));
assert.deepEqual(
  installed.filter((name) => /^@?(expo|react)/.test(name)),
  [],
);

const settings = { DATA_DIR: join(folder, 'data') };
const asInstalled = { command: [join(folder, 'node_modules/.bin/repair-shop')], cwd: folder };
const signIn = signInPrinted(await outputOf(['demo'], settings, asInstalled));
const server = await spawnServer(settings, asInstalled);
const session = await fetch(`${server.url}/auth/signin`, {
  method: 'POST',
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(signIn),
});
assert.equal(session.status, 200);

const { token, shop } = await session.json();
async function fetched(path, type) {
  const response = await fetch(new URL(path, server.url), { headers: { authorization: `Bearer ${token}` } });
  assert.equal(response.status, 200, path);
  assert.match(response.headers.get('content-type'), type);
  return { encoding: response.headers.get('content-encoding'), text: await response.text() };
}
const inShop = `/shops/${shop.id}`;
assert.equal((await fetched(`${inShop}/download`, /json/)).encoding, 'gzip');
const [photo] = JSON.parse((await fetched(`${inShop}/export`, /json/)).text).records.repairPhoto;
await fetched(`${inShop}/repairs/${photo.repairId}/photos/${photo.id}`, /jpeg/);
await fetched(`${inShop}/export?format=xlsx`, /spreadsheet/);
await fetched(`${inShop}/export?format=photos`, /zip/);
await outputOf(['upkeep'], settings, asInstalled);
assert(JSON.parse((await fetched('/health', /json/)).text).lastBackupAt);

const page = await fetched('/', /html/);
assert.match((await fetched(/<script src="([^"]+)"/.exec(page.text)[1], /javascript/)).encoding, /^(br|gzip)$/);
await fetched('/service-worker.js', /javascript/);
const webFiles = readdirSync(join(folder, 'node_modules/repair-shop/dist/web'), { recursive: true });
const decoder = webFiles.find((name) => name.endsWith('.wasm'));
await fetched(decoder, /wasm/);
assert.equal((await server.stop()).code, 0);
console.log(`Installed ${source} with ${installed.length} folders in node_modules. It serves the API and the app.`);
