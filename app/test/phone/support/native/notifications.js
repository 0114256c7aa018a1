import { Platform } from 'react-native';
import { nativeCall, phone } from '../phone';

const isAndroid = Platform.OS === 'android';

/** As NotificationPermissionsModule.kt on Android 13 and later, and EXPermissionsService.m. */
function permission() {
  const { isGranted, questions } = phone.notifications;
  if (isGranted) return { status: 'granted', granted: true, canAskAgain: true };
  if (isAndroid) return { status: 'denied', granted: false, canAskAgain: questions < 2 };
  return { status: questions > 0 ? 'denied' : 'undetermined', granted: false, canAskAgain: questions === 0 };
}

export const AndroidImportance = { DEFAULT: 5 };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const setNotificationHandler = jest.fn();
export const setNotificationChannelAsync = nativeCall((id) => void phone.notifications.channels.add(id));
export const getPermissionsAsync = nativeCall(permission);
export const requestPermissionsAsync = nativeCall(() => {
  const { notifications } = phone;
  const { granted, canAskAgain } = permission();
  if (!granted && canAskAgain && (!isAndroid || notifications.channels.size > 0)) {
    notifications.questions++;
    notifications.isGranted = notifications.userAllows;
  }
  return permission();
});
export const cancelAllScheduledNotificationsAsync = nativeCall(() => void (phone.notifications.pending = []));
export const scheduleNotificationAsync = nativeCall((request) => String(phone.notifications.pending.push(request)));
