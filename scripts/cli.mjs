import { build } from './lib/targets.mjs';

const [command = 'serve'] = process.argv.slice(2);
await build(command === 'serve' ? ['server', 'web'] : ['server']);
// In this process, so that signals reach the server.
await import('../dist/repair-shop.js');
