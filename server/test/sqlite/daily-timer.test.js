import { existsSync, readdirSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { afterEach, beforeAll, expect, test } from 'vitest';
import { build } from '../../../scripts/lib/targets.mjs';
import { openShop, signIn } from '../support/client';
import { BUILT, cleanUp, outputOf, spawnServer, tempFolder } from '../support/command';

const [node, program] = BUILT;
const HURRIED = [node, '--import', new URL('../support/hurried-timers.js', import.meta.url).href, program];

beforeAll(() => build(['server']));
afterEach(cleanUp);

test("a running server makes the day's backup by itself, and again at its next check if that is gone", async () => {
  const DATA_DIR = tempFolder();
  const server = await spawnServer({ DATA_DIR }, { command: HURRIED });
  const daily = async () => {
    const folder = join(DATA_DIR, 'backups');
    const names = () => (existsSync(folder) ? readdirSync(folder).filter((name) => name.endsWith('.sqlite')) : []);
    await expect.poll(names, { timeout: 25_000 }).not.toEqual([]);
    return join(folder, names()[0]);
  };
  const first = await daily();
  const { email } = await openShop(server);
  rmSync(first);

  const elsewhere = { DATA_DIR: tempFolder() };
  await outputOf(['restore', await daily()], elsewhere);
  expect((await signIn(await spawnServer(elsewhere), email)).shop.name).toBe('Noor Mobile');
  expect((await server.stop()).stderr).toBe('');
});
