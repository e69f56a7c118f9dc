// The time and the time zone as this device sees them.
import type { Moment } from '@mistake-journal/shared';

export function deviceMoment(): Moment {
  return { now: Date.now(), timezone: Intl.DateTimeFormat().resolvedOptions().timeZone };
}
