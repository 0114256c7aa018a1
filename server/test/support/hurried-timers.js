import { syncBuiltinESMExports } from 'node:module';
import timers from 'node:timers/promises';

// Loaded before the built command, so that a minute of its waiting takes 10 ms and an hour 600.
const { setTimeout } = timers;
timers.setTimeout = (ms, ...rest) => setTimeout(ms / 6000, ...rest);
syncBuiltinESMExports();
