import { lostValuesOf, writeUsing } from '@repair-shop/core';
import { expect, test } from 'vitest';
import { stagedServer } from '../support/stage';
import { tradeForEachTest } from './trade';

const server = stagedServer();
const owner = tradeForEachTest(server);
const [COUNTER, BENCH] = [crypto.randomUUID(), crypto.randomUUID()];
const made = (time, device) => ({ at: `2027-03-10T${time}:00Z`, headers: { 'x-device-id': device } });

test('on a shared phone the later edit wins, and each member sees the lost value until they dismiss it', async () => {
  const staff = await owner.invite();
  const { id, version: baseVersion } = owner.customer;
  await owner.write('editCustomer', { id, baseVersion, name: 'Later' }, made('08:30', COUNTER));
  await staff.write('editCustomer', { id, baseVersion, name: 'Earlier' }, made('08:00', COUNTER));
  const seenBy = async ({ member }) => lostValuesOf(await owner.get(`/customers/${id}`), member.id);
  const loss = { field: 'name', lost: 'Earlier', kept: 'Later' };
  expect([await seenBy(owner), await seenBy(staff)]).toEqual([[loss], [loss]]);
  await owner.write('dismissLostValue', { type: 'customer', id, field: 'name' });
  expect([await seenBy(owner), await seenBy(staff)]).toEqual([[], [loss]]);

  const { action, input } = writeUsing('customer', await owner.get(`/customers/${id}`), loss);
  const { name, version } = await staff.write(action, input);
  await owner.write('editCustomer', { id, baseVersion: version, name: 'Third' });
  expect([name, await seenBy(staff)]).toEqual(['Earlier', []]);
});

test.each([
  [7, '08:30', 6, []],
  [8, '08:30', 7, [{ field: 'qty', lost: 6, kept: 7 }]],
  [8, '07:30', 6, [{ field: 'qty', lost: 7, kept: 6 }]],
])(
  '10 is counted as 7 at 08:00 and one is sold; an unseen count of %i at %s leaves %i',
  async (counted, time, left, lost) => {
    const item = await owner.addItem({ qty: 10 });
    const count = (qty, when) =>
      owner.tryWrite(
        'adjustStock',
        { itemId: item.id, type: 'adjust', qtyDelta: qty - 10, baseVersion: item.version },
        when,
      );
    await count(7, made('08:00', COUNTER));
    await owner.write('createSale', owner.cart(1, item));
    expect((await count(counted, made(time, BENCH))).body).toMatchObject({ conflict: true, lostValues: lost });
    expect((await owner.get(`/items/${item.id}`)).qty).toBe(left);
  },
);
