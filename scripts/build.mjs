import { build, TARGETS } from './lib/targets.mjs';

const names = process.argv.slice(2);
if (names.some((name) => !(name in TARGETS))) {
  console.error(`Usage: node scripts/build.mjs [${Object.keys(TARGETS).join('|')}]`);
  process.exit(1);
}
await build(names.length > 0 ? names : undefined);
