import AsyncStorage from '@react-native-async-storage/async-storage';
import { reloadAppAsync } from 'expo';
import * as Notifications from 'expo-notifications';
import * as Print from 'expo-print';
import * as SecureStore from 'expo-secure-store';
import * as Sharing from 'expo-sharing';
import { I18nManager, Linking, Platform } from 'react-native';
import { applyDirection } from '../../src/device/direction';
import { print, sharePdf } from '../../src/device/printing';
import { scheduleReminders } from '../../src/device/reminders';
import { secrets } from '../../src/device/secrets';
import { openWhatsApp } from '../../src/device/whatsapp';

jest.mock('expo', () => ({ reloadAppAsync: jest.fn() }));

beforeEach(() => jest.clearAllMocks());

describe('printing', () => {
  const page = { html: '<p>Slip</p>', width: 227, height: 500 };
  const slip = { ...page, title: 'Intake receipt #1042' };

  test('the dialog gets the slip and its paper size', async () => {
    Print.printAsync.mockResolvedValueOnce();
    await print(slip);
    expect(Print.printAsync).toHaveBeenCalledWith(page);
  });

  test('closing the dialog is no failure, but anything else is', async () => {
    Print.printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' }).mockRejectedValueOnce(new Error('Jam'));
    await expect(print(slip)).resolves.toBeUndefined();
    await expect(print(slip)).rejects.toThrow('Jam');
  });

  test('sharing hands over the PDF that was made', async () => {
    Print.printToFileAsync.mockResolvedValueOnce({ uri: 'file:///slip.pdf' });
    await sharePdf(slip);
    expect(Print.printToFileAsync).toHaveBeenCalledWith(page);
    expect(Sharing.shareAsync).toHaveBeenCalledWith(
      'file:///slip.pdf',
      expect.objectContaining({ mimeType: 'application/pdf', dialogTitle: slip.title }),
    );
  });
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

describe('reminders', () => {
  const reminder = { at: '2027-03-10T06:00:00.000Z', title: 'Installment due', body: 'Ahmed' };
  const permission = (status) => ({ status, granted: status === 'granted' });
  const answers = (before, after = before) => {
    Notifications.getPermissionsAsync.mockResolvedValue(permission(before));
    Notifications.requestPermissionsAsync.mockResolvedValue(permission(after));
  };

  test('once granted, they replace the pending ones', async () => {
    answers('undetermined', 'granted');
    await scheduleReminders([reminder]);
    expect(Notifications.cancelAllScheduledNotificationsAsync).toHaveBeenCalledTimes(1);
    expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
      content: { title: reminder.title, body: reminder.body },
      trigger: expect.objectContaining({ type: 'date', date: new Date(reminder.at) }),
    });
  });

  test('no more are set than iOS keeps', async () => {
    answers('granted');
    await scheduleReminders(Array(100).fill(reminder));
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(60);
  });

  test.each([
    ['undetermined', 1],
    ['denied', 0],
  ])('none is set on a denial (permission was %s)', async (before, questions) => {
    answers(before, 'denied');
    await scheduleReminders([reminder]);
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(questions);
    expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
  });

  test('permission is not asked with nothing to remind of', async () => {
    answers('undetermined');
    await scheduleReminders([]);
    expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  });
});

test('secrets go to the secure store, for this device only', async () => {
  const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };
  SecureStore.getItemAsync.mockResolvedValueOnce('abc');
  await secrets.set('token', 'abc');
  expect(await secrets.get('token')).toBe('abc');
  await secrets.remove('token');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('token', 'abc', options);
  expect(SecureStore.deleteItemAsync).toHaveBeenCalledWith('token', options);
  expect(AsyncStorage.setItem).not.toHaveBeenCalled();
});

describe('direction', () => {
  beforeEach(() => AsyncStorage.clear());

  test('the right direction needs no reload', async () => {
    await applyDirection('en');
    expect(reloadAppAsync).not.toHaveBeenCalled();
  });

  test('a phone that stays left to right is reloaded only once', async () => {
    const forceRTL = jest.spyOn(I18nManager, 'forceRTL');
    await applyDirection('ar');
    await applyDirection('ar');
    expect(forceRTL).toHaveBeenCalledWith(true);
    expect(reloadAppAsync).toHaveBeenCalledTimes(1);
  });

  test('choosing Arabic anew tries again', async () => {
    for (const locale of ['ar', 'en', 'ar']) await applyDirection(locale);
    expect(reloadAppAsync).toHaveBeenCalledTimes(2);
  });
});
