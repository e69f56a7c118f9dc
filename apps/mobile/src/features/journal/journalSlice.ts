// The open journal's records, as screens read them. The stored journal is the source; this follows.
import type { Mark, Notebook, Question, ReviewLog, User } from '@mistake-journal/shared';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { tableOf, withRows, type Table } from './table';

/** One question's live logs, oldest first. */
export interface History {
  id: string;
  logs: readonly ReviewLog[];
}

export interface JournalState {
  user?: User;
  questions: Table<Question>;
  notebooks: Table<Notebook>;
  marks: Table<Mark>;
  histories: Table<History>;
  areLogsLoaded: boolean;
}

export const recordsChanged = createAction<{
  users?: User[];
  questions?: Question[];
  notebooks?: Notebook[];
  marks?: Mark[];
  histories?: History[];
}>('journal/recordsChanged');
export const logsLoaded = createAction('journal/logsLoaded');
export const journalClosed = createAction('journal/closed');

const emptyJournal = (): JournalState => ({
  questions: tableOf(),
  notebooks: tableOf(),
  marks: tableOf(),
  histories: tableOf(),
  areLogsLoaded: false,
});

// Not createSlice: Immer would freeze every record, which takes seconds in a large journal.
export function journalReducer(
  state: JournalState = emptyJournal(),
  action: UnknownAction,
): JournalState {
  if (logsLoaded.match(action)) return { ...state, areLogsLoaded: true };
  if (!recordsChanged.match(action)) return state;
  const { users, questions, notebooks, marks, histories } = action.payload;
  return {
    ...state,
    user: users?.[0] ?? state.user,
    questions: withRows(state.questions, questions),
    notebooks: withRows(state.notebooks, notebooks),
    marks: withRows(state.marks, marks),
    histories: withRows(state.histories, histories),
  };
}
