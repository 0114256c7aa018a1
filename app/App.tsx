import './global.css';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ShopContext } from './context/ShopContext';
import { closeAllSheets } from './src/components/sheets';
import { resumeSession, SESSION_KEY, useSession } from './src/data/session';
import { watchHost } from './src/device/host';
import ShopRoutes from './src/navigation/ShopRoutes';
import Themed from './src/navigation/Themed';
import SignIn from './src/screens/access/SignIn';

void SplashScreen.preventAutoHideAsync();
// A sheet belongs to the shop it was opened in, and must go in the same step.
useSession.subscribe(({ sync }, before) => sync !== before.sync && closeAllSheets());

export default function App(): ReactElement {
  const ready = useSession((state) => state.ready);
  const sync = useSession((state) => state.sync);
  const locale = useSession((state) => state.device.locale);
  useEffect(() => {
    void resumeSession().finally(SplashScreen.hide);
    return watchHost({
      onReturn: () => useSession.getState().sync?.wake(),
      onStoredElsewhere(key) {
        if (key === SESSION_KEY) void resumeSession();
        else if (key.includes('|write|')) void useSession.getState().sync?.replica.reloadQueue();
      },
    });
  }, []);
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      {ready && sync && (
        <ShopContext.Provider value={sync}>
          <ShopRoutes />
        </ShopContext.Provider>
      )}
      {ready && !sync && (
        <Themed locale={locale} fontScale={1}>
          <SignIn />
        </Themed>
      )}
    </SafeAreaProvider>
  );
}
