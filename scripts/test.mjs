import { postgresPrograms } from './lib/postgres.mjs';
import { findChromium, findProgram, succeeds } from './lib/shell.mjs';
import { build } from './lib/targets.mjs';

const CHROMIUM = findChromium();
const suites = [
  { name: 'core, API and sync tests', command: 'vitest run --project core --project api --project sync' },
  {
    name: 'API tests on PostgreSQL',
    command: 'vitest run --project postgres',
    needs: !postgresPrograms() && 'PostgreSQL (apt install postgresql, or brew install postgresql)',
  },
  { name: 'app tests', command: 'npm test -w app' },
  {
    name: 'browser tests',
    command: 'node scripts/browser.mjs e2e',
    needs:
      !(CHROMIUM && findProgram(['pdftoppm'])) &&
      'Chromium, on the PATH or in CHROMIUM, and pdftoppm (apt install chromium poppler-utils fonts-noto-core)',
  },
];

await build(['server']);
const outcomes = suites.map(({ name, command, needs }) => {
  if (needs) return { ok: !process.env.CI, line: `Skipped the ${name}. They need ${needs}.` };
  console.log(`\n== ${name}`);
  const ok = succeeds(command);
  return { ok, line: `${ok ? 'Passed' : 'FAILED'}: ${name}` };
});
console.log(`\n${outcomes.map(({ line }) => line).join('\n')}`);
process.exitCode = outcomes.every(({ ok }) => ok) ? 0 : 1;
