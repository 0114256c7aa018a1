import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { root } from './shell.mjs';

const HEAD_TAGS = [
  '<link rel="manifest" href="/manifest.json" />',
  '<link rel="apple-touch-icon" href="/icon.png" />',
  '<script type="module" src="/keep-offline.js"></script>',
];
const SERVER_PATHS = /^\/(shops|auth|members|health|openapi\.json)\b/;
const CONTENT_HASH = /[\da-f]{32}/;
const LARGEST_FILE_BYTES = 10_000_000;

/** The worker holds every file of the build, and has no route for anything else: it never sees an API reply. */
export async function writeServiceWorker(folder) {
  const { generateSW } = await import('workbox-build');
  const { warnings } = await generateSW({
    globDirectory: folder,
    globPatterns: ['**/*'],
    // This also replaces the default, which would leave out the fonts under assets/**/node_modules.
    globIgnores: ['**/*.{gz,br}', 'metadata.json'],
    swDest: join(folder, 'service-worker.js'),
    dontCacheBustURLsMatching: CONTENT_HASH,
    maximumFileSizeToCacheInBytes: LARGEST_FILE_BYTES,
    navigateFallback: '/index.html',
    navigateFallbackDenylist: [SERVER_PATHS],
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: 'production',
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join('\n'));
}

/** Lets an exported browser build open with no connection, and be installed. Expo's dev server stays without. */
export async function addOfflineStart(folder) {
  const page = join(folder, 'index.html');
  writeFileSync(page, readFileSync(page, 'utf8').replace('</head>', `${HEAD_TAGS.join('')}</head>`));
  copyFileSync(join(root, 'app/assets/icon.png'), join(folder, 'icon.png'));
  await writeServiceWorker(folder);
}
