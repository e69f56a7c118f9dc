// How many questions Today will hold at reminder time, day by day, if none is reviewed meanwhile.
import { isNew, todayList, type Moment, type Question, type User } from '@mistake-journal/shared';
import { atTimeOfDay } from '../../lib/reminders/timeOfDay';

/** iOS keeps 64 pending notifications at most. */
const DAYS_PLANNED = 30;

/** Today comes first. */
export function dueForecast(
  questions: readonly Question[],
  { reminderTime, dailyLimit }: Pick<User, 'reminderTime' | 'dailyLimit'>,
  moment: Moment,
): number[] {
  const dueTimes = questions.filter(({ srs }) => !isNew(srs)).map(({ srs }) => srs.dueAt);
  const freshToday = todayList(questions, moment, dailyLimit).fresh.length;
  const freshLater = Math.min(dailyLimit, questions.length - dueTimes.length);
  return Array.from({ length: DAYS_PLANNED }, (_, daysAhead) => {
    const at = atTimeOfDay(reminderTime, moment.now, daysAhead).getTime();
    let count = daysAhead ? freshLater : freshToday;
    for (const dueAt of dueTimes) if (dueAt <= at) count += 1;
    return count;
  });
}
