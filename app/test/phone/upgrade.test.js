import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { ShopContext } from '../../context/ShopContext';
import Themed from '../../src/navigation/Themed';
import UpgradeSheet from '../../src/screens/settings/UpgradeSheet';
import { localBilling } from './support/local-billing';

jest.mock('../../src/data/records', () => ({ useIsExpired: () => true }));

async function open(store) {
  const sync = { wake: jest.fn() };
  render(
    <ShopContext.Provider value={sync}>
      <Themed locale="en" fontScale={1}>
        <UpgradeSheet store={store} />
      </Themed>
    </ShopContext.Provider>,
  );
  await act(async () => {});
  return sync;
}

test.each([
  ['Upgrade', false],
  ['Restore purchase', true],
])('“%s” goes to the store, then asks the server for the plan', async (name, bought) => {
  const store = localBilling({ bought });
  const sync = await open(store);
  await act(async () => fireEvent.press(screen.getByRole('button', { name })));
  expect(await store.getStatus()).toBe('active');
  expect(sync.wake).toHaveBeenCalledTimes(1);
});

test('with no store connected, it says whom to ask and sells nothing', async () => {
  await open();
  expect(screen.getByText(/Store purchase is not connected/)).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Upgrade' })).toBeNull();
});
