// Reads the journal's live records; deleted ones are left out everywhere.
import { compareNames, DEFAULT_SETTINGS, distinctNames } from '@mistake-journal/shared';
import type { Mark, Notebook, Question, ReviewLog, User } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import type { State } from '../../store/hooks';
import type { History } from './journalSlice';
import { rowOf } from './table';

const NO_LOGS: readonly ReviewLog[] = [];

const live = <Row extends { deleted: boolean }>(rows: readonly Row[]): Row[] =>
  rows.filter((row) => !row.deleted);

const unlessDeleted = <Row extends { deleted: boolean }>(row?: Row): Row | undefined =>
  row?.deleted ? undefined : row;

export const selectQuestions = createSelector(
  [(state: State) => state.journal.questions.rows],
  (rows): Question[] => live(rows),
);

export const selectNotebooks = createSelector(
  [(state: State) => state.journal.notebooks.rows],
  (rows): Notebook[] => live(rows).sort((a, b) => compareNames(a.name, b.name)),
);

export const selectMarks = createSelector(
  [(state: State) => state.journal.marks.rows],
  (rows): Mark[] => live(rows).sort((a, b) => compareNames(a.label, b.label)),
);

export const selectQuestion = (state: State, id: string): Question | undefined =>
  unlessDeleted(rowOf(state.journal.questions, id));

export const selectNotebook = (state: State, id: string): Notebook | undefined =>
  unlessDeleted(rowOf(state.journal.notebooks, id));

/** Oldest first. Empty until the logs have loaded, shortly after the start. */
export const selectLogs = (state: State, questionId: string): readonly ReviewLog[] =>
  selectLogsOf(state)(questionId);

/** `selectLogs` as a function that stays the same until some log changes. */
export const selectLogsOf = createSelector(
  [(state: State) => state.journal.histories],
  (histories) =>
    (questionId: string): readonly ReviewLog[] =>
      rowOf(histories, questionId)?.logs ?? NO_LOGS,
);

/** Deleted questions' histories are among these. */
export const selectHistories = (state: State): readonly History[] => state.journal.histories.rows;

export const selectAreLogsLoaded = (state: State): boolean => state.journal.areLogsLoaded;

export const selectUser = (state: State): User | undefined => state.journal.user;

export const selectSettings = (
  state: State,
): Pick<User, 'reminderEnabled' | 'reminderTime' | 'dailyLimit'> =>
  state.journal.user ?? DEFAULT_SETTINGS;

/** The values already in use, most used first, for forms and filters to offer. */
export const selectKnownDetails = createSelector([selectQuestions], (questions) => ({
  subjects: distinctNames(questions.map((question) => question.subject)),
  chapters: distinctNames(questions.map((question) => question.chapter)),
  examRanges: distinctNames(questions.map((question) => question.examRange)),
  tags: distinctNames(questions.flatMap((question) => question.tags)),
}));
