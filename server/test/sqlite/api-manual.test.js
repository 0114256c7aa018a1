import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import { SHOP } from '../../src/http/route';
import { routes } from '../../src/routes';

const rows = readFileSync(new URL('../../../docs/api.md', import.meta.url), 'utf8')
  .split('\n')
  .map((line) => line.split('|').slice(1));

function isInManual({ method, path, access, query }) {
  const short = path.replace(SHOP, '').replace(/:\w+/g, ':id');
  if (!path.startsWith(SHOP)) return rows.some(([route]) => route?.includes(`\`${method} ${short}\``));
  const names = short ? [short, short.replace(/\/:id$/, '')].map((name) => `\`${name}\``) : ['(the shop)'];
  const parameters = Object.keys((method === 'GET' && query?.shape) || {});
  return rows.some(
    ([paths = '', methods = '', notes = '']) =>
      names.some((name) => paths.includes(name)) &&
      methods.split(/[\s,]+/).includes(access === 'owner' ? `**${method}**` : method) &&
      parameters.every((name) => ['limit', 'cursor'].includes(name) || new RegExp(`[\`?]${name}\\b`).test(notes)),
  );
}

test('docs/api.md has every route, with who may call it and its filters', () => {
  expect(routes.filter((route) => !isInManual(route)).map(({ method, path }) => `${method} ${path}`)).toEqual([]);
});
