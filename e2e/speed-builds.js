import { execFileSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { openShop, PASSWORD, signIn as signInToApi } from '../server/test/support/client.js';
import { outputOf, signInPrinted, spawnServer, tempFolder } from '../server/test/support/command.js';
import { openFor } from '../server/test/support/databases.js';
import { AT_THE_LIMITS, fillShop } from '../server/test/support/large-shop.js';
import { startServer } from '../server/test/support/server.js';
import { addItem } from './shop.js';

/** Builds an earlier commit outside the repository, where Metro does not see it. Gives its folder and its command. */
export function buildCommit(commit) {
  const cwd = join(tmpdir(), `repair-shop-${commit}`);
  if (!existsSync(join(cwd, 'dist/web/index.html'))) {
    mkdirSync(cwd, { recursive: true });
    execFileSync('tar', ['x'], { cwd, input: execFileSync('git', ['archive', commit], { maxBuffer: Infinity }) });
    execFileSync(process.execPath, ['scripts/build.mjs'], { cwd, stdio: 'inherit' });
  }
  return { folder: cwd, command: [process.execPath, join(cwd, 'dist/repair-shop.js')] };
}

/** A demo shop made by the earlier build, so that both can open it. */
export async function shopOf({ folder, command }, repairs, seed) {
  const [file, signInFile] = ['sqlite', 'json'].map((type) => join(folder, `shop-${repairs}-${seed}.${type}`));
  if (!existsSync(signInFile)) {
    const settings = { DATA_DIR: tempFolder() };
    const printed = await outputOf(['demo', '--repairs', repairs, '--seed', seed], settings, { command });
    await outputOf(['backup', file], settings, { command });
    writeFileSync(signInFile, JSON.stringify(signInPrinted(printed)));
  }
  return { file, account: JSON.parse(readFileSync(signInFile, 'utf8')) };
}

/** A shop with as much of everything as a device is stated to hold. */
export async function shopAtTheLimits() {
  const DATA_DIR = tempFolder();
  const server = await startServer({ database: await openFor({ DATA_DIR }) });
  const owner = await openShop(server);
  await fillShop(server.database, owner, AT_THE_LIMITS);
  await server.close();
  return { file: join(DATA_DIR, 'repair-shop.sqlite'), account: { email: owner.email, password: PASSWORD } };
}

export async function serve({ file, account }, command) {
  const settings = { DATA_DIR: tempFolder() };
  copyFileSync(file, join(settings.DATA_DIR, 'repair-shop.sqlite'));
  await outputOf(['plan', account.email, 'active'], settings, { command });
  const server = await spawnServer(settings, { command });
  const owner = await signInToApi(server, account.email, account.password);
  await addItem(owner, { name: 'Bench screen', qty: 1000 });
  return { server, owner };
}
