import { readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, constants, gzipSync } from 'node:zlib';
import { installWhatIsMissing } from './install.mjs';
import { addOfflineStart } from './offline-start.mjs';
import { QUIET_EXPO, root, run, TO_STDERR } from './shell.mjs';
import { whenStale } from './stamps.mjs';

const SHARED_SOURCES = ['core/src', 'package.json', 'package-lock.json', 'scripts/lib/targets.mjs'];
const COMPRESSIBLE = /\.(html|js|css|json|svg|ttf|ico|wasm)$/;
// The two levels above this one take many times as long, on every build.
const QUICK_BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

async function bundleServer() {
  const esbuild = await import('esbuild');
  const { dependencies } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  await esbuild.build({
    absWorkingDir: root,
    entryPoints: ['server/src/cli/main.ts'],
    outfile: 'dist/repair-shop.js',
    bundle: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    // Node keeps the source in memory. Names stay, for stack traces.
    minifyWhitespace: true,
    lineLimit: 200,
    // The package depends only on what cannot be bundled: the native modules.
    external: Object.keys(dependencies),
    banner: {
      js: "#!/usr/bin/env node\nimport { createRequire as requireFrom } from 'node:module';\nconst require = requireFrom(import.meta.url);",
    },
  });
  await esbuild.stop();
}

async function exportWeb() {
  console.error('Building the app for the browser. This takes a minute or two.');
  run('expo export --platform web --output-dir ../dist/web', { cwd: 'app', env: QUIET_EXPO, stdio: TO_STDERR });
  const folder = join(root, 'dist/web');
  await addOfflineStart(folder);
  for (const name of readdirSync(folder, { recursive: true }).filter((file) => COMPRESSIBLE.test(file))) {
    const bytes = readFileSync(join(folder, name));
    writeFileSync(join(folder, `${name}.gz`), gzipSync(bytes, { level: 9 }));
    writeFileSync(join(folder, `${name}.br`), brotliCompressSync(bytes, QUICK_BROTLI));
  }
}

export const TARGETS = {
  server: { sources: [...SHARED_SOURCES, 'server/src'], output: 'dist/repair-shop.js', build: bundleServer },
  web: {
    sources: [...SHARED_SOURCES, 'scripts/lib/offline-start.mjs', 'app'],
    output: 'dist/web/index.html',
    build: exportWeb,
  },
};

/** Installs what is missing and builds what is stale. */
export async function build(names = Object.keys(TARGETS)) {
  installWhatIsMissing();
  for (const name of names) await whenStale(name, TARGETS[name]);
}
