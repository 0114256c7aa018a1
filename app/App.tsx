import './global.css';
// Early, so that a browser opens its database while the other modules run.
import './src/device/storage';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { Activity, useEffect, type ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ShopContext } from './context/ShopContext';
import ErrorBoundary from './src/components/ErrorBoundary';
import { closeAllSheets } from './src/components/sheets';
import TapShield from './src/components/TapShield';
import { resumeSession, SESSION_KEY, useSession } from './src/data/session';
import { watchHost } from './src/device/host';
import { startAfresh } from './src/navigation/go';
import ShopRoutes from './src/navigation/ShopRoutes';
import Themed from './src/navigation/Themed';
import { SignIn } from './src/screens/access';

void SplashScreen.preventAutoHideAsync();
// A sheet belongs to the shop it was opened in, and must go in the same step.
useSession.subscribe(({ sync }, before) => sync !== before.sync && closeAllSheets());

export default function App(): ReactElement {
  const ready = useSession((state) => state.ready);
  const sync = useSession((state) => state.sync);
  // When a sign-in expires the shop stays, hidden, so that its member comes back to a half-filled form.
  const isSignedIn = useSession((state) => state.sync !== null && !state.ended);
  const locale = useSession((state) => state.device.locale);
  useEffect(() => {
    void resumeSession().finally(SplashScreen.hide);
    return watchHost({
      onReturn: () => useSession.getState().sync?.wake(),
      onStoredElsewhere(key) {
        if (key === SESSION_KEY) void resumeSession();
      },
    });
  }, []);
  return (
    <SafeAreaProvider>
      <StatusBar style="dark" />
      <ErrorBoundary onRetry={startAfresh}>
        {ready && sync && (
          <Activity key={sync.replica.options.scope.memberId} mode={isSignedIn ? 'visible' : 'hidden'}>
            <ShopContext.Provider value={sync}>
              <ShopRoutes />
            </ShopContext.Provider>
          </Activity>
        )}
        {ready && !isSignedIn && (
          <Themed locale={locale} fontScale={1}>
            <SignIn />
          </Themed>
        )}
      </ErrorBoundary>
      <TapShield />
    </SafeAreaProvider>
  );
}
