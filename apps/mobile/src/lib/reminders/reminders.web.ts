// A closed browser tab cannot remind anyone, so on the web the setting only travels to the phone.
import type { Reminders } from './reminders.types';

export const reminders: Reminders = {
  schedule: async () => {},
  dismiss: async () => {},
  cancel: async () => {},
  permissionState: async () => 'unavailable',
  askPermission: async () => 'unavailable',
  onTapped: () => () => {},
};
