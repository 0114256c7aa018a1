import { expect, onTestFinished, test } from 'vitest';
import { openSqlite } from '../../src/store/sqlite';

test('a second query under one name fails, whether its text or a built-in value differs', async () => {
  const database = openSqlite(':memory:');
  onTestFinished(database.close);
  const run = (value, as) => database.direct.one('taken', {}, (sql) => sql.selectNoFrom((eb) => eb.val(value).as(as)));
  for (const time of [1, 2]) expect(await run(1, 'one'), `run ${time}`).toEqual({ one: 1 });
  await expect(run(1, 'other')).rejects.toThrow('Two queries are named "taken"');
  await expect(run(2, 'one')).rejects.toThrow('Two queries are named "taken"');
});
