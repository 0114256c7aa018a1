import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { freePort } from './ports.mjs';
import { findProgram } from './shell.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';
// PostgreSQL refuses to run as root.
const NOBODY = { uid: 65534, gid: 65534 };
// In the plain C locale, the search index would leave out Arabic letters.
const LOCALE = process.platform === 'darwin' ? 'en_US.UTF-8' : 'C.UTF-8';

/** The folder that holds PostgreSQL's server programs, if they are installed. */
export function postgresPrograms() {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).reverse() : [];
  const initdb = findProgram(
    ['initdb'],
    versions.map((version) => join(DEBIAN_HOME, version, 'bin')),
  );
  return initdb && dirname(realpathSync(initdb));
}

/** Starts a PostgreSQL of its own on loopback, in a temporary folder. It is gone when this process ends. */
export async function throwawayPostgres({ flush = true } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'repair-shop-postgres-'));
  const user = process.getuid?.() === 0 ? NOBODY : undefined;
  if (user) chownSync(folder, user.uid, user.gid);
  const call = (program, ...args) =>
    execFileSync(join(postgresPrograms(), program), ['-D', 'data', ...args], { ...user, cwd: folder, stdio: 'pipe' });

  const [port, password] = [await freePort(), randomUUID()];
  writeFileSync(join(folder, 'password'), password, { mode: 0o644 });
  call('initdb', '-U', 'shop', '--pwfile=password', '--auth=password', '--no-sync', '-E', 'UTF8', `--locale=${LOCALE}`);
  const options = `-p ${port} -h 127.0.0.1 -c unix_socket_directories= -c fsync=${flush} -c max_connections=200`;
  const postgres = {
    url: `postgres://shop:${password}@127.0.0.1:${port}/postgres`,
    start: () => void call('pg_ctl', 'start', '--wait', '-l', 'log', '-o', options),
    /** As in a crash: nothing is finished or saved first. */
    stop: () => void call('pg_ctl', 'stop', '--wait', '-m', 'immediate'),
    remove() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) postgres.stop();
      rmSync(folder, { recursive: true, force: true });
    },
  };
  process.once('exit', postgres.remove);
  postgres.start();
  return postgres;
}
