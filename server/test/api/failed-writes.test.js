import { expect, test } from 'vitest';
import { openShop } from '../support/client';
import { everyRow } from '../support/databases';
import { SampleShop } from '../support/samples';
import { stagedServer } from '../support/stage';

const server = stagedServer();

// A write's statements are sent without waiting for each other, so a failure can come after the last is sent.
test.each(['stockMovement', 'repairEvent', 'tally'])(
  'a write that fails at its %s row is not acknowledged, leaves nothing, and can be sent again',
  async (table) => {
    const shop = new SampleShop(await openShop(server));
    const input = await shop.input('addPart');
    const addPart = async () => (await shop.client.tryWrite('addPart', input, { key: input.id })).status;
    const rename = (from, to) => server.database.direct.sql.schema.alterTable(table).renameColumn(from, to).execute();
    const column = table === 'tally' ? 'amount' : 'version';
    const before = await everyRow(server.database);

    await rename(column, 'hidden');
    expect(await addPart()).toBe(500);
    await rename('hidden', column);
    expect(await everyRow(server.database)).toEqual(before);
    expect(await addPart()).toBe(201);
  },
);

test('a part whose id is taken moves no stock', async () => {
  const shop = new SampleShop(await openShop(server));
  const { id } = await shop.make('addPart');
  const input = { ...(await shop.input('addPart')), id };
  const before = await everyRow(server.database);
  expect((await shop.client.tryWrite('addPart', input)).body.code).toBe('id_taken');
  expect(await everyRow(server.database)).toEqual(before);
});
