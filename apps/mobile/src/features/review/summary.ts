// What the end screen says about a sitting.
import { distinctNames, GRADES, MISTAKE_TYPES } from '@mistake-journal/shared';
import type { Grade, MistakeType } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/hooks';
import { rowOf } from '../journal/table';
import { selectSteps } from './selectors';

export interface Summary {
  grades: { grade: Grade; count: number }[];
  reviewed: number;
  practised: number;
  skipped: number;
  /** The most frequent first. */
  mistakeTypes: { type: MistakeType; count: number }[];
  concepts: string[];
  /** The questions that were graded Again at any point. */
  missedIds: string[];
}

export const selectSummary = createSelector(
  [selectSteps, (state: State) => state.journal],
  (steps, { histories, questions }): Summary => {
    const logs = steps.flatMap(
      ({ questionId, logId }) =>
        rowOf(histories, questionId)?.logs.find((log) => log.id === logId) ?? [],
    );
    // A miss with no chip chosen counts as the type that its question was saved with.
    const types = logs.map(
      ({ mistakeType, grade, questionId }) =>
        mistakeType ?? (grade === 'again' && rowOf(questions, questionId)?.mistakeType),
    );
    const missed = logs.filter((log) => log.grade === 'again');
    return {
      grades: GRADES.map((grade) => ({
        grade,
        count: logs.filter((log) => log.grade === grade).length,
      })),
      reviewed: logs.length,
      practised: logs.filter((log) => log.practice).length,
      skipped: steps.filter((step) => !step.logId).length,
      mistakeTypes: MISTAKE_TYPES.map((type) => ({
        type,
        count: types.filter((other) => other === type).length,
      }))
        .filter(({ count }) => count > 0)
        .sort((a, b) => b.count - a.count),
      concepts: distinctNames(logs.map((log) => log.concept)),
      missedIds: [...new Set(missed.map((log) => log.questionId))],
    };
  },
);
