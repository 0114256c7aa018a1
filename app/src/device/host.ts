import Constants from 'expo-constants';
import { AppState } from 'react-native';

/** A phone is told its server at sign-in. A build may suggest one in app.json. */
export const asksForServer: boolean = true;
export const defaultServerUrl: string = Constants.expoConfig?.extra?.serverUrl ?? '';
/** A release build may not use plain http, and the phone would only say that the network failed. */
export const needsHttps = (): boolean => !__DEV__;

interface Watchers {
  onReturn: () => void;
  /** Another tab changed a stored key. Phones have no other tabs. */
  onStoredElsewhere: (key: string) => void;
}

export function watchHost({ onReturn }: Watchers): () => void {
  const subscription = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
  return () => subscription.remove();
}
