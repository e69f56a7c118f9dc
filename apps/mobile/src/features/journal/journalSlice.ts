// The open journal's records, as screens read them. The stored journal is the source; this follows.
import { LIST_KINDS, perKind } from '@mistake-journal/shared';
import type { ReviewLog, SyncRecords, User } from '@mistake-journal/shared';
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import { tableOf, withRows, type Table } from './table';

/** One question's live logs, oldest first. */
export interface History {
  id: string;
  logs: readonly ReviewLog[];
}

/** A table for each kind. Screens read logs by question, so histories take their place. */
type Rows = Omit<SyncRecords, 'users' | 'reviewLogs'> & { histories: History };
type Tables = { [Name in keyof Rows]: Table<Rows[Name]> };
const TABLES = [...LIST_KINDS.filter((kind) => kind !== 'reviewLogs'), 'histories' as const];

export type JournalState = Tables & { user?: User; areLogsLoaded: boolean };

export const recordsChanged = createAction<
  { users?: User[] } & { [Name in keyof Rows]?: Rows[Name][] }
>('journal/recordsChanged');
export const logsLoaded = createAction('journal/logsLoaded');
export const journalClosed = createAction('journal/closed');

const emptyJournal = (): JournalState => ({
  ...perKind(TABLES, () => tableOf<never>()),
  areLogsLoaded: false,
});

// Not createSlice: Immer would freeze every record, which takes seconds in a large journal.
export function journalReducer(
  state: JournalState = emptyJournal(),
  action: UnknownAction,
): JournalState {
  if (logsLoaded.match(action)) return { ...state, areLogsLoaded: true };
  if (!recordsChanged.match(action)) return state;
  const { users, ...rows } = action.payload;
  const tables = perKind(TABLES, (name) => withRows<{ id: string }>(state[name], rows[name]));
  return { ...state, ...(tables as Tables), user: users?.[0] ?? state.user };
}
