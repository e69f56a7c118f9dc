// The Redux store: one slice for each area.
import { combineReducers, configureStore, type ThunkDispatch } from '@reduxjs/toolkit';
import type { Store as PlainStore, UnknownAction } from '@reduxjs/toolkit';
import { journalClosed, journalReducer } from '../features/journal/journalSlice';
import { reviewReducer } from '../features/review/reviewSlice';
import { authReducer } from '../features/auth/authSlice';
import { suggestionsReducer } from '../features/suggestions/suggestionsSlice';
import { syncReducer } from '../features/sync/syncSlice';

const slices = combineReducers({
  journal: journalReducer,
  review: reviewReducer,
  auth: authReducer,
  suggestions: suggestionsReducer,
  sync: syncReducer,
});

export type State = ReturnType<typeof slices>;
export type Dispatch = ThunkDispatch<State, unknown, UnknownAction>;
export type Store = PlainStore<State> & { dispatch: Dispatch };

/** Closing a journal resets every slice but the session, so the next account sees nothing of it. */
function reducer(state: State | undefined, action: UnknownAction): State {
  return slices(state && journalClosed.match(action) ? { auth: state.auth } : state, action);
}

export function createStore(): Store {
  return configureStore({
    reducer,
    // These development checks would walk 100,000 records on every action.
    middleware: (defaults) => defaults({ immutableCheck: false, serializableCheck: false }),
    devTools: false,
  });
}
