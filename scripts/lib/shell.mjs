import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const root = fileURLToPath(new URL('../..', import.meta.url));
export const QUIET_EXPO = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
/** For set-up steps, so that a command's own output can be piped. */
export const TO_STDERR = ['ignore', 2, 2];

/** Runs a command line with the project's tools on the PATH, and tells whether it succeeded. */
export function succeeds(command, { cwd = '.', env, stdio = 'inherit' } = {}) {
  const PATH = join(root, 'node_modules', '.bin') + delimiter + process.env.PATH;
  const options = { cwd: join(root, cwd), env: { ...process.env, PATH, ...env }, stdio, shell: true };
  return spawnSync(command, options).status === 0;
}

export function run(command, options) {
  if (succeeds(command, options)) return;
  console.error(`Failed: ${command}`);
  process.exit(1);
}

export function findProgram(names, otherFolders = []) {
  return [...process.env.PATH.split(delimiter), ...otherFolders]
    .flatMap((folder) => names.map((name) => join(folder, name)))
    .find((path) => existsSync(path));
}

export function findChromium() {
  return (
    process.env.CHROMIUM ??
    findProgram(
      ['chromium', 'chromium-browser', 'google-chrome', 'Chromium', 'Google Chrome'],
      ['Chromium', 'Google Chrome'].map((app) => `/Applications/${app}.app/Contents/MacOS`),
    )
  );
}
