import { fileURLToPath } from 'node:url';
import { buildSync } from 'esbuild';

// Bundled, as Node takes the app's files for CommonJS.
const entryPoints = [fileURLToPath(new URL('../app/src/i18n/strings/index.ts', import.meta.url))];
const [strings] = buildSync({ entryPoints, bundle: true, format: 'esm', write: false }).outputFiles;
const { STRINGS } = await import(`data:text/javascript,${encodeURIComponent(strings.text)}`);

/** Gives the app's wording for a string's key. */
export const wordsIn = (locale) => (key) => STRINGS[key][locale === 'en' ? 0 : 1];
