// Today's list, for the screen that shows it.
import { isNew, todayList, type Moment, type TodayList } from '@mistake-journal/shared';
import { useMemo } from 'react';
import { useAppSelector, useFocusedSelector } from '../../store/hooks';
import { selectQuestions, selectSettings } from '../journal/selectors';

export interface Today extends TodayList {
  /** When the next reviewed question comes back. */
  nextDueAt?: number;
  /** New questions that the daily limit holds back. */
  waiting: number;
}

export function useToday(moment: Moment): Today {
  const questions = useFocusedSelector(selectQuestions);
  const dailyLimit = useAppSelector((state) => selectSettings(state).dailyLimit);
  return useMemo(() => {
    const list = todayList(questions, moment, dailyLimit);
    let nextDueAt: number | undefined;
    let waiting = -list.fresh.length;
    for (const { srs } of questions) {
      if (isNew(srs)) waiting += 1;
      else if (srs.dueAt > moment.now) nextDueAt = Math.min(srs.dueAt, nextDueAt ?? Infinity);
    }
    return { ...list, nextDueAt, waiting };
  }, [questions, moment, dailyLimit]);
}
