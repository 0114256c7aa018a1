import { openShop, PASSWORD } from '../../../server/test/support/client';
import { phone } from './support/phone';
import { eventually, fill, launch, see, tap, withPhoneAndServer } from './support/running-app';

jest.mock('../../src/screens/inventory/ItemSheet', () => () => {
  throw new Error('Cannot be drawn');
});

const server = withPhoneAndServer();

test('an error in drawing shows Try again, and the queue is kept and sent', async () => {
  const owner = await openShop(server);
  launch();
  await fill({ 'Server address': server.url, 'E-mail': owner.email, Password: PASSWORD });
  await tap('Sign in');
  await see('Profit');
  phone.isOnline = false;
  await tap('Add debt');
  await tap(/New customer/);
  await fill({ Name: 'Sara', Amount: '50' });
  await tap(/^(Add debt|Save)$/);
  await see('Saved');

  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  await tap('Add item');
  await see('Something went wrong');
  await tap('Try again');
  await see('Open repairs');
  phone.isOnline = true;
  await eventually(async () =>
    expect(await owner.list('/customers')).toMatchObject([{ name: 'Sara', owedCents: 50_00 }]),
  );
});
