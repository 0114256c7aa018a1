import { findChromium, run } from './lib/shell.mjs';
import { build } from './lib/targets.mjs';

const CHROMIUM = findChromium();
if (!CHROMIUM) {
  console.error('This needs Chromium or Chrome. Install it, or set CHROMIUM to its path.');
  process.exit(1);
}
await build();
const args = process.argv.slice(2).map((arg) => JSON.stringify(arg));
run(`playwright test -c ${args.join(' ')}`, { env: { CHROMIUM } });
