// A time of day as settings store it: HH:MM on this device's clock.
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { set } from 'date-fns/set';

/** That time, some calendar days after `now`, whatever the clocks do in between. */
export function atTimeOfDay(timeHHMM: string, now: number, daysAhead = 0): Date {
  const [hours, minutes] = timeHHMM.split(':').map(Number);
  return set(addDays(now, daysAhead), { hours, minutes, seconds: 0, milliseconds: 0 });
}

export function timeOfDay(date: Date): string {
  return format(date, 'HH:mm');
}
