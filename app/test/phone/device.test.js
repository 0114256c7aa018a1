import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import { Linking, Platform } from 'react-native';
import { secrets } from '../../src/device/secrets';
import { openWhatsApp } from '../../src/device/whatsapp';
import { phone, resetPhone } from './support/phone';

const isAndroid = Platform.OS === 'android';

/** One of the app's modules, as a new run of the app finds it. */
function afterStart(name) {
  jest.resetModules();
  return jest.requireActual(`../../src/device/${name}`);
}

beforeEach(() => {
  jest.clearAllMocks();
  resetPhone();
});

describe('WhatsApp', () => {
  test.each(['Your S&P phone (order #1042) is 100% ready.', 'جهازك S&P (طلب #1042) جاهز'])(
    'gets “%s” whole',
    async (text) => {
      Linking.openURL.mockResolvedValueOnce(true);
      expect(await openWhatsApp('+966501234567', text)).toBe(true);
      const link = new URL(Linking.openURL.mock.calls[0][0]);
      expect([link.origin, link.pathname, link.hash]).toEqual(['https://wa.me', '/966501234567', '']);
      expect([...link.searchParams]).toEqual([['text', text]]);
    },
  );

  test('a link that nothing opens is reported', async () => {
    Linking.openURL.mockRejectedValueOnce(new Error('No app'));
    expect(await openWhatsApp('+966501234567', 'Hello')).toBe(false);
  });
});

test('secrets go to the secure store, for this device only', async () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  await secrets.set('token', 'abc');
  expect(await secrets.get('token')).toBe('abc');
  await secrets.remove('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'abc', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', options);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('reminders', () => {
  const reminder = { at: '2027-03-10T06:00:00.000Z', title: 'Installment due', body: 'Ahmed' };

  test('a new phone is asked, and then they replace the pending ones', async () => {
    const { scheduleReminders } = afterStart('reminders');
    await scheduleReminders([reminder, reminder]);
    await scheduleReminders([reminder]);
    expect(phone.notifications).toMatchObject({
      questions: 1,
      pending: [{ content: { title: reminder.title, body: 'Ahmed' }, trigger: { date: new Date(reminder.at) } }],
    });
  });

  test('no more are set than iOS keeps', async () => {
    await afterStart('reminders').scheduleReminders(Array(100).fill(reminder));
    expect(phone.notifications.pending).toHaveLength(60);
  });

  test('someone who says no gets none, and is not asked again at each sync', async () => {
    phone.notifications.userAllows = false;
    const { scheduleReminders } = afterStart('reminders');
    for (let sync = 0; sync < 3; sync++) await scheduleReminders([reminder]);
    expect(phone.notifications).toMatchObject({ questions: 1, pending: [] });
  });

  test('later starts ask only as often as the phone allows', async () => {
    phone.notifications.userAllows = false;
    for (let start = 0; start < 3; start++) await afterStart('reminders').scheduleReminders([reminder]);
    expect(phone.notifications.questions).toBe(isAndroid ? 2 : 1);
  });

  test('allowing them in the phone’s settings takes effect at the next sync', async () => {
    phone.notifications.userAllows = false;
    const { scheduleReminders } = afterStart('reminders');
    await scheduleReminders([reminder]);
    phone.notifications.isGranted = true;
    await scheduleReminders([reminder]);
    expect(phone.notifications.pending).toHaveLength(1);
  });

  test('permission is not asked with nothing to remind of', async () => {
    await afterStart('reminders').scheduleReminders([]);
    expect(phone.notifications.questions).toBe(0);
  });
});

describe('direction', () => {
  async function startAndShow(...locales) {
    const { applyDirection } = afterStart('direction');
    for (const locale of locales) await applyDirection(locale, async () => undefined);
  }

  test('the right direction needs no reload', async () => {
    await startAndShow('en');
    expect(phone.reloads).toBe(0);
  });

  test('each change of language reloads once', async () => {
    await startAndShow('en', 'ar');
    await startAndShow('ar', 'en');
    await startAndShow('en', 'ar');
    await startAndShow('ar');
    expect(phone).toMatchObject({ reloads: 3, forcesRtl: true });
  });

  test('a phone that stays left to right is not reloaded again', async () => {
    await startAndShow('ar');
    phone.forcesRtl = false;
    await startAndShow('ar', 'ar');
    expect(phone.reloads).toBe(1);
  });

  test('nor is one that shows the old language only while it reads its queue', async () => {
    phone.forcesRtl = true;
    const { applyDirection } = afterStart('direction');
    await applyDirection('en', () => applyDirection('ar', async () => undefined));
    expect(phone).toMatchObject({ reloads: 0, forcesRtl: true });
  });

  test('nor is one that starts from a cache with the old language', async () => {
    await startAndShow('en', 'ar');
    await startAndShow('en', 'ar');
    expect(phone).toMatchObject({ reloads: 1, forcesRtl: true });
  });
});
