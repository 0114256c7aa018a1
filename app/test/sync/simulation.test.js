import { expect, test } from 'vitest';
import { stagedServer } from '../../../server/test/support/stage';
import { QUEUED_ACTIONS, simulate } from './support/simulation';

const SEEDS = Number(process.env.SIMULATION_SEEDS ?? 12);
const FIRST_SEED = Number(process.env.SIMULATION_FIRST_SEED ?? 1);
const server = stagedServer();
const seen = {};

test.each(Array.from({ length: SEEDS }, (_, index) => FIRST_SEED + index))(
  'seed %i: each write arrives once or needs attention, and every device equals the server',
  (seed) => expect(simulate(server, seed, seen)).resolves.toBeUndefined(),
);

// Fewer seeds can miss a rare action.
if (SEEDS >= 1000) {
  test('the seeds between them applied every kind of queued action', () => {
    console.table(seen);
    expect(QUEUED_ACTIONS.filter((action) => !seen[action])).toEqual([]);
  });
}
