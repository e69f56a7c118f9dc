// Reminders as local notifications. A repeating one could not tell whether anything is due, so each
// day has its own.
import { counted } from '@mistake-journal/shared';
import { format } from 'date-fns/format';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { logged } from '../log';
import type { ReminderPermission, Reminders } from './reminders.types';
import { atTimeOfDay } from './timeOfDay';

const CHANNEL = 'reminders';
// iOS refuses a date that has passed by the time it is asked.
const LEAD_MS = 2000;

Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

async function ensureChannel(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // Expo Go has no channels to give. A reminder whose channel is missing uses the library's own.
  await Notifications.setNotificationChannelAsync(CHANNEL, {
    name: 'Daily reminder',
    importance: Notifications.AndroidImportance.DEFAULT,
  }).catch(logged('The reminders’ channel could not be made'));
}

function stateOf(answer: Notifications.NotificationPermissionsStatus): ReminderPermission {
  if (answer.granted) return 'granted';
  return answer.canAskAgain ? 'askable' : 'denied';
}

async function cancelAllBut(kept: string[]): Promise<void> {
  for (const { identifier } of await Notifications.getAllScheduledNotificationsAsync()) {
    if (!kept.includes(identifier))
      await Notifications.cancelScheduledNotificationAsync(identifier);
  }
}

export const reminders: Reminders = {
  async schedule(timeHHMM, dueCount, forecast) {
    await ensureChannel();
    const now = Date.now();
    // A day's name as its id replaces that day's reminder in one step, so there is never a second
    // one, and no gap if the app is stopped halfway.
    const days = [dueCount, ...forecast]
      .map((count, daysAhead) => ({ count, date: atTimeOfDay(timeHHMM, now, daysAhead) }))
      .filter(({ count, date }) => count > 0 && date.getTime() > now + LEAD_MS)
      .map((day) => ({ ...day, identifier: `reminder-${format(day.date, 'yyyy-MM-dd')}` }));
    await cancelAllBut(days.map(({ identifier }) => identifier));
    for (const { identifier, count, date } of days) {
      await Notifications.scheduleNotificationAsync({
        identifier,
        content: {
          title: `${counted(count, 'question')} due`,
          body: 'A few minutes now will make it stick.',
          sound: true,
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date,
          channelId: CHANNEL,
        },
      });
    }
  },
  dismiss: () => Notifications.dismissAllNotificationsAsync(),
  cancel: () => cancelAllBut([]),
  permissionState: async () => stateOf(await Notifications.getPermissionsAsync()),
  async askPermission() {
    // Android shows its question only to an app that has a channel.
    await ensureChannel();
    const ios = { allowAlert: true, allowSound: true };
    return stateOf(await Notifications.requestPermissionsAsync({ ios }));
  },
  onTapped(listener) {
    const subscription = Notifications.addNotificationResponseReceivedListener(listener);
    return () => subscription.remove();
  },
};
