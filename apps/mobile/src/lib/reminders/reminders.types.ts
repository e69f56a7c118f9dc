// What the app needs from whatever delivers its reminders.

/** `askable`: not granted, but the system would still show its question. */
export type ReminderPermission = 'granted' | 'askable' | 'denied' | 'unavailable';

export interface ReminderScheduler {
  /**
   * Replaces the plan. `dueCount` is what will be due at that time today, and `forecast` the same
   * for each day after it; a day with nothing due gets no reminder.
   */
  schedule(timeHHMM: string, dueCount: number, forecast: readonly number[]): Promise<void>;
  cancel(): Promise<void>;
  permissionState(): Promise<ReminderPermission>;
}

export interface Reminders extends ReminderScheduler {
  askPermission(): Promise<ReminderPermission>;
  /** Takes away a reminder that has been delivered. */
  dismiss(): Promise<void>;
  /** Returns the way to stop listening. */
  onTapped(listener: () => void): () => void;
}
