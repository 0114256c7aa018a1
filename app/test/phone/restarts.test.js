import { randomUUID } from 'node:crypto';
import { openShop, PASSWORD } from '../../../server/test/support/client';
import { phone } from './support/phone';
import { eventually, fill, launch, see, tap, tearDownScreens, withPhoneAndServer } from './support/running-app';

const server = withPhoneAndServer();
const REPAIRS_IN_ARABIC = 'الصيانة';

async function signIn({ email }) {
  launch();
  await fill({ 'Server address': server.url, 'E-mail': email, Password: PASSWORD });
  await tap('Sign in');
  await see('Noor Mobile');
}

async function sellOnInstallments(owner) {
  const [{ id: categoryId }] = await owner.list('/categories');
  const item = await owner.write('createItem', { categoryId, name: 'Galaxy A15', priceCents: 600_00, qty: 1 });
  await owner.write('createSale', {
    customerId: (await owner.write('createCustomer', { name: 'Ahmed Ali' })).id,
    payType: 'installment',
    lines: [{ id: randomUUID(), itemId: item.id, qty: 1 }],
    plan: { downCents: 0, ratePct: 0, count: 3, period: 'month' },
  });
}

describe('when the owner changes the language on another device', () => {
  test('this phone reloads once, and starts in that language with no network', async () => {
    const owner = await openShop(server);
    await signIn(await owner.invite());
    const reload = phone.onReload;
    jest.spyOn(phone, 'onReload').mockImplementationOnce(() => {
      phone.isOnline = false;
      reload();
    });
    await owner.write('editShop', { locale: 'ar' });
    await eventually(() => expect(phone.reloads).toBe(1));
    await see(/غير متصل/);
    expect(phone).toMatchObject({ reloads: 1, forcesRtl: true });
  });

  test('a phone with no room for its cache does not reload without end', async () => {
    const owner = await openShop(server);
    await signIn(await owner.invite());
    phone.hasRoomFor = (key) => !key.includes(owner.shop.id);
    await owner.write('editShop', { locale: 'ar' });
    await eventually(() => expect(phone.reloads).toBeGreaterThan(0));
    await owner.write('editShop', { name: 'نور' });
    await see('نور');
    await see(REPAIRS_IN_ARABIC);
    expect(phone).toMatchObject({ reloads: 1, forcesRtl: true });
  });
});

test('reminders outlast the screens, and only signing out erases them', async () => {
  const owner = await openShop(server);
  await sellOnInstallments(owner);
  await signIn(owner);
  const hours = () => phone.notifications.pending.map(({ trigger }) => trigger.date.toISOString().slice(11, 16));
  const nineInRiyadh = ['06:00', '06:00', '06:00'];
  await eventually(() => expect(hours()).toEqual(nineInRiyadh));

  tearDownScreens();
  await new Promise((resolve) => setTimeout(resolve));
  expect(hours()).toEqual(nineInRiyadh);

  launch();
  await tap('Settings');
  await tap('Sign out');
  await see('Welcome back');
  await eventually(() => expect(hours()).toEqual([]));
});
