// The figures on Progress, and the way from one of its rows into practice.
import { assess, dayOf, distinctNames, inSubject } from '@mistake-journal/shared';
import { lastTriedAt, ProgressTally } from '@mistake-journal/shared';
import type { Cause, Moment, ProgressReport } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import { useCallback } from 'react';
import { deviceMoment } from '../../lib/deviceTime';
import { inSlices } from '../../lib/inSlices';
import { useAppStore, useFocusedSelector } from '../../store/hooks';
import { selectLogs, selectQuestions } from '../journal/selectors';
import { useStartReview } from '../review/useStartReview';
import { selectSittingSize } from '../today/useToday';
import { useStudied, type Study } from './useStudied';

export const selectSubjects = createSelector([selectQuestions], (questions) =>
  distinctNames(questions.map(({ subject }) => subject)),
);

export function useProgress(moment: Moment, subject?: string): ProgressReport | undefined {
  const questions = useFocusedSelector(selectQuestions);
  const study: Study<ProgressReport> = useCallback(
    async (logsOf, now, signal) => {
      const tally = new ProgressTally(now);
      const chosen = questions.filter(inSubject(subject));
      await inSlices(chosen, (question) => tally.add(question, logsOf(question.id)), signal);
      return tally.report();
    },
    [questions, subject],
  );
  return useStudied(study, moment);
}

/** Starts a sitting of the usual size on a cause's questions: the weakest not yet tried today first. */
export function usePractise(): (cause: Cause) => Promise<void> {
  const store = useAppStore();
  const startReview = useStartReview();
  return async ({ questions }) => {
    const state = store.getState();
    const moment = deviceMoment();
    const { start } = dayOf(moment);
    const ranked: { id: string; need: number }[] = [];
    await inSlices(questions, (question) => {
      const logs = selectLogs(state, question.id);
      const { missChance } = assess(question, logs, moment.now);
      ranked.push({ id: question.id, need: missChance + Number(lastTriedAt(logs) < start) });
    });
    const size = selectSittingSize(state);
    startReview(ranked.sort((a, b) => b.need - a.need).slice(0, size === 'all' ? undefined : size));
  };
}
