// Stands in for expo-notifications with a system that keeps what was scheduled. Triggers go through
// the library's own parser, so they are what the native side would be given.
import { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
import { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

const freshSystem = () => ({
  permission: { granted: false, canAskAgain: true },
  allowsWhenAsked: true,
  timesAsked: 0,
  channels: new Set<string>(),
  pending: new Map<string, { title: string; timestamp: number; channelId?: string }>(),
  delivered: [] as string[],
  isExpoGo: false,
  tapListeners: new Set<() => void>(),
});

export const system = freshSystem();

export function resetSystem(state: Partial<typeof system> = {}) {
  Object.assign(system, freshSystem(), state);
}

let handler;

/** Shows the reminders whose time has come, as far as the app's handler lets them. */
export async function deliver(now: number) {
  for (const [identifier, { timestamp, title }] of system.pending) {
    if (timestamp > now) continue;
    system.pending.delete(identifier);
    const { shouldShowBanner } = await handler.handleNotification();
    if (shouldShowBanner && system.permission.granted) system.delivered.push(title);
  }
}

export const expoNotifications = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler: (given) => void (handler = given),
  async setNotificationChannelAsync(id) {
    if (system.isExpoGo) throw new Error('Failed to find NotificationsChannelsProvider');
    system.channels.add(id);
  },
  dismissAllNotificationsAsync: async () => void (system.delivered = []),
  getPermissionsAsync: async () => system.permission,
  async requestPermissionsAsync() {
    if (!system.permission.granted && system.permission.canAskAgain) {
      system.timesAsked += 1;
      system.permission = { granted: system.allowsWhenAsked, canAskAgain: false };
    }
    return system.permission;
  },
  async scheduleNotificationAsync({ identifier, content, trigger }) {
    const { parseTrigger } = require('expo-notifications/build/scheduleNotificationAsync');
    system.pending.set(identifier, { title: content.title, ...parseTrigger(trigger) });
  },
  getAllScheduledNotificationsAsync: async () =>
    Array.from(system.pending.keys(), (identifier) => ({ identifier })),
  cancelScheduledNotificationAsync: async (identifier) => void system.pending.delete(identifier),
  addNotificationResponseReceivedListener(listener) {
    system.tapListeners.add(listener);
    return { remove: () => system.tapListeners.delete(listener) };
  },
};
