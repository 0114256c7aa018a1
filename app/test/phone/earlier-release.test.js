import { signIn } from '../../../server/test/support/client';
import { storedByRelease } from '../../../server/test/support/released-device';
import recorded from '../sync/fixtures/0.1.1.json';
import { phone } from './support/phone';
import { eventually, launch, see, tap, withPhoneAndServer } from './support/running-app';

const server = withPhoneAndServer({ dataOfRelease: '0.1.1' });

test('what release 0.1.1 stored on a phone opens offline, still signed in, and drains', async () => {
  const owner = await signIn(server, recorded.email);
  const { rows, secrets } = storedByRelease(recorded, server.url, owner);
  Object.assign(phone, { storage: new Map(rows), secureStore: new Map(secrets), isOnline: false });
  launch();
  await see('Offline · Part of the shop is not here yet · 4 waiting · 1 needs attention');
  await tap('Customers', 'tab');
  await see('60.00 SAR');

  phone.isOnline = true;
  await see('1 needs attention');
  await eventually(async () => expect(await owner.list('/repairs')).toHaveLength(2));
  const [taken] = await owner.list('/repairs');
  expect(await owner.get(`/repairs/${taken.id}/passcode`)).toEqual({ passcodeNote: '2580' });
  expect(await owner.list('/debts')).toMatchObject([{ amountCents: 100_00, paidCents: 40_00 }]);
});
