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
  tapListeners: new Set<() => void>(),
});

export const system = freshSystem();

export function resetSystem(state: Partial<typeof system> = {}) {
  Object.assign(system, freshSystem(), state);
}

export const expoNotifications = {
  AndroidImportance,
  SchedulableTriggerInputTypes,
  setNotificationHandler() {},
  setNotificationChannelAsync: async (id) => void system.channels.add(id),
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
