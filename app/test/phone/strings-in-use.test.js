import { readdirSync, readFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { STRINGS } from '../../src/i18n/strings';

const root = dirname(require.resolve('../../../package.json'));
const filesIn = (folder) =>
  readdirSync(join(root, folder), { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => join(root, folder, name));
const tables = filesIn('app/src/i18n/strings');

test('every string is named by the code, whole or by a template of its family', () => {
  const code = [...filesIn('app/src'), ...filesIn('core/src')]
    .filter((file) => !tables.includes(file))
    .map((file) => readFileSync(file, 'utf8'))
    .join('');
  const namings = (key) => [
    `'${key}'`,
    `"${key}"`,
    ...[...key.matchAll(/\./g)].flatMap(({ index }) => [
      '`' + key.slice(0, index) + '.${',
      '}' + key.slice(index) + '`',
    ]),
  ];
  // Both halves of a time span's key are worked out.
  const keys = Object.keys(STRINGS).filter((key) => !/^(short|long)\./.test(key));
  expect(keys.filter((key) => !namings(key).some((naming) => code.includes(naming)))).toEqual([]);
});

test('no key stands in two tables, where one would hide the other', () => {
  const keys = tables
    .filter((file) => !file.endsWith('index.ts'))
    .flatMap((file) => Object.values(require(file)).flatMap(Object.keys));
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});
