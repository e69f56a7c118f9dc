// How many questions Today will hold at reminder time, day by day, if none is reviewed meanwhile.
import { dayOf, dueTime, isInPlay, isNew, placesForNew, studyDay } from '@mistake-journal/shared';
import type { Moment, Question, User } from '@mistake-journal/shared';
import { atTimeOfDay } from '../../lib/reminders/timeOfDay';

/** iOS keeps 64 pending notifications at most. */
const DAYS_PLANNED = 30;

/** Today comes first. */
export function dueForecast(
  questions: readonly Question[],
  { reminderTime, dailyLimit }: Pick<User, 'reminderTime' | 'dailyLimit'>,
  moment: Moment,
): number[] {
  const { timezone } = moment;
  const inPlay = questions.filter(isInPlay);
  const dueTimes = inPlay.flatMap(({ srs }) => (isNew(srs) ? [] : dueTime(srs, timezone)));
  const unseen = inPlay.length - dueTimes.length;
  const freshToday = Math.min(unseen, placesForNew(questions, moment, dailyLimit));
  const freshLater = Math.min(unseen, dailyLimit);
  return Array.from({ length: DAYS_PLANNED }, (_, daysAhead) => {
    const at = atTimeOfDay(reminderTime, moment.now, daysAhead).getTime();
    let count = studyDay(at, timezone) > dayOf(moment).day ? freshLater : freshToday;
    for (const dueAt of dueTimes) if (dueAt <= at) count += 1;
    return count;
  });
}
