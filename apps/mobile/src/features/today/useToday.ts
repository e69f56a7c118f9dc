// Today's list, for the screens that show it, and the sitting that it offers.
import { distinctNames, inSubject, sittingFrom, todayList } from '@mistake-journal/shared';
import { USUAL_SITTING_SIZE } from '@mistake-journal/shared';
import type { Moment, Question, SittingSize, TodayList } from '@mistake-journal/shared';
import { useMemo } from 'react';
import { useAppSelector, useAppStore, useFocusedSelector, type State } from '../../store/hooks';
import { selectSettings, selectUser } from '../journal/selectors';
import { selectUnfinished, type Unfinished } from '../review/remaining';

/** Deleted ones too, as one that was first reviewed today still counts against the daily limit. */
export const selectEveryQuestion = (state: State): readonly Question[] =>
  state.journal.questions.rows;

export const selectSittingSize = (state: State): SittingSize =>
  selectUser(state)?.sittingSize ?? USUAL_SITTING_SIZE;

export const countOf = ({ due, fresh }: TodayList): number => due.length + fresh.length;

export interface Today extends TodayList {
  /** The subjects on the list, the one with the most first. */
  subjects: string[];
  /** The wanted subject, while it has anything on the list. */
  subject?: string;
  /** The list in that subject, or else all of it. */
  chosen: TodayList;
  sitting: Question[];
}

export function useToday(moment: Moment, wantedSubject?: string): Today {
  const questions = useFocusedSelector(selectEveryQuestion);
  const dailyLimit = useAppSelector((state) => selectSettings(state).dailyLimit);
  const size = useAppSelector(selectSittingSize);
  const whole = useMemo(() => {
    const list = todayList(questions, moment, dailyLimit);
    const subjects = distinctNames([...list.due, ...list.fresh].map(({ subject }) => subject));
    return { ...list, subjects };
  }, [questions, moment, dailyLimit]);
  return useMemo(() => {
    const narrowed =
      wantedSubject && todayList(questions, moment, dailyLimit, inSubject(wantedSubject));
    const chosen = narrowed && countOf(narrowed) > 0 ? narrowed : whole;
    const subject = chosen === whole ? undefined : wantedSubject;
    return { ...whole, subject, chosen, sitting: sittingFrom(chosen, size) };
  }, [whole, questions, moment, dailyLimit, wantedSubject, size]);
}

export function useUnfinishedReview(moment: Moment): Unfinished | undefined {
  const store = useAppStore();
  const review = useFocusedSelector((state) => state.review);
  const journal = useFocusedSelector((state) => state.journal);
  return useMemo(
    () => selectUnfinished({ ...store.getState(), review, journal }, moment),
    [store, review, journal, moment],
  );
}
