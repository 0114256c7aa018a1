jest.mock('@react-native-async-storage/async-storage', () => require('./native/async-storage'));
jest.mock('react-native/Libraries/ReactNative/NativeI18nManager', () => require('./native/i18n-manager'));
jest.mock('react-native/Libraries/Network/RCTNetworking', () => require('./native/networking'));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').randomFillSync }));
jest.mock('expo-localization', () => ({
  getLocales: jest.fn(() => [{ languageCode: 'en', regionCode: 'US', currencyCode: 'USD' }]),
  getCalendars: jest.fn(() => [{ timeZone: 'Asia/Riyadh' }]),
}));
jest.mock('expo-notifications', () => require('./native/notifications'));
jest.mock('expo-print', () => require('./native/print'));
jest.mock('expo-secure-store', () => require('./native/secure-store'));
jest.mock('expo-sharing', () => {
  const { nativeCall, phone } = require('./phone');
  return { shareAsync: nativeCall((uri) => void phone.shared.push(uri)) };
});

globalThis.expo.reloadAppAsync = async () => {
  const { phone } = require('./phone');
  phone.reloads++;
  phone.onReload();
};
