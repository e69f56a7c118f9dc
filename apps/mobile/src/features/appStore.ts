// The Redux store: one slice for each area, and the open account for thunks.
import { combineReducers, configureStore, type UnknownAction } from '@reduxjs/toolkit';
import type { State, Store } from '../store/hooks';
import { AccountSlot } from './account/OpenAccount';
import { authReducer } from './auth/authSlice';
import { journalClosed, journalReducer } from './journal/journalSlice';
import { reviewReducer } from './review/reviewSlice';
import { suggestionsReducer } from './suggestions/suggestionsSlice';
import { syncReducer } from './sync/syncSlice';

const slices = combineReducers({
  auth: authReducer,
  journal: journalReducer,
  review: reviewReducer,
  suggestions: suggestionsReducer,
  sync: syncReducer,
});

declare module '../store/hooks' {
  interface State extends ReturnType<typeof slices> {}
  interface ThunkExtra extends AccountSlot {}
}

/** Closing a journal resets every slice but `auth`, so the next account sees nothing of it. */
function reducer(state: State | undefined, action: UnknownAction): State {
  return slices(state && journalClosed.match(action) ? { auth: state.auth } : state, action);
}

export function createStore(): Store {
  const thunk = { extraArgument: new AccountSlot() };
  return configureStore({
    reducer,
    // These development checks would walk 100,000 records on every action.
    middleware: (defaults) => defaults({ thunk, immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
