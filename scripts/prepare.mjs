import { relative } from 'node:path';
import { root } from './lib/shell.mjs';
import { build } from './lib/targets.mjs';

// npm runs this for `npm pack` and for an install by git URL, which need the build.
// It also runs it after every install inside a checkout, which does not.
const { npm_command: command, INIT_CWD: startedIn = root } = process.env;
const startedInCheckout = !relative(root, startedIn).startsWith('..');
if (['pack', 'publish'].includes(command) || !startedInCheckout) await build();
