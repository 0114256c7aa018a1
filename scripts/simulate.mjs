import { installWhatIsMissing } from './lib/install.mjs';
import { run } from './lib/shell.mjs';

installWhatIsMissing();
run('vitest run --project sync simulation', { env: { SIMULATION_SEEDS: process.env.SIMULATION_SEEDS ?? '1000' } });
