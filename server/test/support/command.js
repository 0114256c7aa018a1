import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

/** The built `repair-shop` command. */
export const BUILT = [process.execPath, fileURLToPath(new URL('../../../dist/repair-shop.js', import.meta.url))];
const running = new Set();
const folders = [];

/** Ends the processes and removes the folders that were made here. */
export function cleanUp() {
  for (const child of running) child.kill('SIGKILL');
  for (const folder of folders.splice(0)) rmSync(folder, { recursive: true, force: true, maxRetries: 3 });
}
process.once('exit', cleanUp);

export function tempFolder() {
  folders.push(mkdtempSync(join(tmpdir(), 'repair-shop-')));
  return folders.at(-1);
}

/** The developer's own settings are left out, so that no run can reach a real database. */
function start([program, ...args], settings, options) {
  const env = { PATH: process.env.PATH, PORT: '0', RATE_LIMIT: 'off', ...settings };
  env.DATA_DIR ??= tempFolder();
  const child = spawn(program, args, { env, stdio: ['ignore', 'pipe', 'pipe'], ...options });
  running.add(child);
  const output = { stdout: '', stderr: '' };
  for (const name in output) child[name].setEncoding('utf8').on('data', (text) => (output[name] += text));
  const ended = once(child, 'close').then(([code, signal]) => {
    running.delete(child);
    return { code, signal, ...output };
  });
  return { child, output, ended };
}

/** Runs a command to its end: `{ code, stdout, stderr }`. */
export function runCommand(args, settings, { command = BUILT, ...options } = {}) {
  return start([...command, ...args], settings, options).ended;
}

/** As `runCommand`, for a command that must succeed. Gives its output. */
export async function outputOf(...command) {
  const { code, stdout, stderr } = await runCommand(...command);
  if (code !== 0) throw new Error(stderr);
  return stdout;
}

export function signInPrinted(stdout) {
  return { email: /E-mail: (\S+)/.exec(stdout)?.[1], password: /Password: (\S+)/.exec(stdout)?.[1] };
}

/** A server in a process of its own, once it has printed its address. */
export async function spawnServer(settings, { command = BUILT, ...options } = {}) {
  const { child, output, ended } = start(command, settings, options);
  const url = await new Promise((resolve, reject) => {
    child.stdout.on('data', () => {
      const address = /http:\S+(?=\n)/.exec(output.stdout);
      if (address) resolve(address[0]);
    });
    ended.then(({ stderr }) => reject(new Error(`The server did not start: ${stderr}`)), reject);
  });
  const stop = (signal = 'SIGTERM') => {
    child.kill(signal);
    return ended;
  };
  return { url, pid: child.pid, output, stop };
}
