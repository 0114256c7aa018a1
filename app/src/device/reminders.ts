import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

/** iOS keeps about 64 pending notifications. */
const MOST_PENDING = 60;
const CHANNEL = 'installments';

export interface LocalReminder {
  at: string;
  title: string;
  body: string;
}

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

/** Android allows a second question, which would otherwise follow a refusal at the very next sync. */
let hasAsked = false;

async function isAllowed(channelName: string): Promise<boolean> {
  // Android 13 asks for permission only once a channel exists.
  if (Platform.OS === 'android') {
    await Notifications.setNotificationChannelAsync(CHANNEL, {
      name: channelName,
      importance: Notifications.AndroidImportance.DEFAULT,
    });
  }
  // Not `status`, which from Android 13 on is `denied` before anyone has been asked.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted || !canAskAgain || hasAsked) return granted;
  hasAsked = true;
  return (await Notifications.requestPermissionsAsync()).granted;
}

/** Replaces every pending reminder. Permission is first asked when there is something to remind of. */
export async function scheduleReminders(reminders: readonly LocalReminder[]): Promise<void> {
  await Notifications.cancelAllScheduledNotificationsAsync();
  if (!reminders[0] || !(await isAllowed(reminders[0].title))) return;
  for (const { at, title, body } of reminders.slice(0, MOST_PENDING)) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body },
      trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: new Date(at), channelId: CHANNEL },
    });
  }
}
