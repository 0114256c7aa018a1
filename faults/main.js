import { parseArgs } from 'node:util';
import { postgresPrograms, throwawayPostgres } from '../scripts/lib/postgres.mjs';
import { runCommand } from '../server/test/support/command';
import { newSettings } from '../server/test/support/databases';
import { killUnderLoad } from './kills';
import { sendMalformed } from './malformed';
import { fillTheDisk, ON_SMALL_DISK, stopPostgres } from './outages';

const { values: options } = parseArgs({
  options: { short: { type: 'boolean' }, seed: { type: 'string', default: '1' }, only: { type: 'string' } },
});
const [kills, requests] = options.short ? [5, 2000] : [100, 10_000];
const seed = Number(options.seed);

process.once('SIGINT', () => process.exit(1));
const postgres = postgresPrograms() && (await throwawayPostgres());
const hasSmallDisk =
  process.platform === 'linux' && (await runCommand(['true'], {}, { command: ON_SMALL_DISK })).code === 0;

const faults = [
  { name: 'kill -9', run: (settings) => killUnderLoad(settings, kills) },
  { name: 'malformed requests', run: (settings) => sendMalformed(settings, requests, seed) },
];
const onSqlite = [
  ...faults,
  { name: 'disk full', run: fillTheDisk, needs: !hasSmallDisk && 'Linux with user namespaces' },
];
const onPostgres = [...faults, { name: 'database stopped', run: (settings) => stopPostgres(settings, postgres) }];
const runs = [
  ...onSqlite.map((fault) => ({ ...fault, name: `SQLite, ${fault.name}` })),
  ...onPostgres.map((fault) => ({
    ...fault,
    name: `PostgreSQL, ${fault.name}`,
    url: postgres?.url,
    needs: !postgres && 'PostgreSQL (apt install postgresql)',
  })),
];

let failed = false;
for (const { name, run, url, needs } of runs.filter((each) => each.name.match(options.only))) {
  try {
    console.log(
      needs ? `Skipped: ${name}. It needs ${needs}.` : `Passed: ${name}: ${await run(await newSettings(url))}.`,
    );
    failed ||= Boolean(needs && process.env.CI);
  } catch (error) {
    console.error(`FAILED: ${name}:`, error);
    failed = true;
  }
}
// A fault that failed may have left its server running, and exiting ends it.
process.exit(Number(failed));
