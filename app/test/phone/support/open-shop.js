import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, render } from '@testing-library/react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ShopContext } from '../../../context/ShopContext';
import { Api, Server } from '../../../src/data/sync/api';
import { withRecords } from '../../../src/data/sync/cache';
import { Replica } from '../../../src/data/sync/replica';
import { ShopSync } from '../../../src/data/sync/shop-sync';
import { secrets } from '../../../src/device/secrets';
import { storage } from '../../../src/device/storage';
import ShopRoutes from '../../../src/navigation/ShopRoutes';

export const settle = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Draws the signed-in app, offline, over a cache that holds all of a `TestShop`. */
export async function openShop(shop) {
  await AsyncStorage.clear();
  const [member] = shop.all('member');
  const scope = { serverUrl: 'https://shop.example', shopId: member.shopId, memberId: member.id };
  const signedIn = { shop: shop.settings, member, serverTime: shop.now };
  const replica = await Replica.open({ scope, deviceId: member.id, storage, secrets, signedIn });
  await replica.confirm((cache) => ({ ...withRecords(cache, shop.records), cursor: 'downloaded' }));
  replica.store.setState({ connection: 'offline' });
  const noNetwork = () => Promise.reject(new Error('Offline'));
  const sync = new ShopSync(replica, new Api(new Server(scope.serverUrl, noNetwork), {}));
  render(
    <SafeAreaProvider>
      <ShopContext.Provider value={sync}>
        <ShopRoutes />
      </ShopContext.Provider>
    </SafeAreaProvider>,
  );
  await settle();
  return replica;
}
