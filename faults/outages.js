import { strict as assert } from 'node:assert';
import { readFileSync, rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { BUILT, spawnServer, tempFolder } from '../server/test/support/command';
import { Load } from './load';

const WRITES_DURING = 20;
const ROOM_LEFT_BYTES = 300_000;
/** Runs what follows with a 32 MB disk of its own at DATA_DIR, which no other process has mounted. */
export const ON_SMALL_DISK = [
  ...['unshare', '--map-root-user', '--mount', 'sh', '-c'],
  'mount -t tmpfs -o size=32m small "$DATA_DIR" && exec "$@"',
  'sh',
];

async function rideOut(server, load, { begin, end }) {
  const writing = load.untilItFails(server);
  await sleep(100);
  begin();
  const statuses = await writing;
  while (statuses.length < WRITES_DURING) statuses.push(await load.write(server));
  assert(!statuses.includes(null), 'The server dropped a connection');
  const refused = load.unanswered.length;
  end();
  await load.resend(server);
  assert.equal((await load.owner.tryGet('/repairs')).status, 200);
  return `${refused} requests got a 5xx, and the same process took them all afterwards`;
}

export async function fillTheDisk(settings) {
  const server = await spawnServer(settings, { command: [...ON_SMALL_DISK, ...BUILT] });
  const load = await Load.open(server);
  const disk = `/proc/${server.pid}/root${settings.DATA_DIR}`;
  const filler = join(disk, 'filler');
  const result = await rideOut(server, load, {
    begin() {
      // The server must not take the room between measuring it and filling it.
      process.kill(server.pid, 'SIGSTOP');
      const { bavail, bsize } = statfsSync(disk);
      writeFileSync(filler, Buffer.alloc(bavail * bsize - ROOM_LEFT_BYTES));
      process.kill(server.pid, 'SIGCONT');
    },
    end: () => rmSync(filler),
  });
  await load.check({ DATA_DIR: copyOfDatabase(disk) });
  await server.stop();
  return result;
}

/** SQLite would resolve the path through /proc to this process's own view, where the small disk is not. */
function copyOfDatabase(disk) {
  const folder = tempFolder();
  for (const name of ['repair-shop.sqlite', 'repair-shop.sqlite-wal'])
    writeFileSync(join(folder, name), readFileSync(join(disk, name)));
  return folder;
}

export async function stopPostgres(settings, postgres) {
  const server = await spawnServer(settings);
  const load = await Load.open(server);
  const result = await rideOut(server, load, { begin: postgres.stop, end: postgres.start });
  await server.stop();
  await load.check(settings);
  return result;
}
