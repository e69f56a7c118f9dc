// The review sitting in the store. The thunks in sittingActions work out each change.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Attempt, Plan, Progress, Sitting } from './sitting';

export interface StoredReview {
  plan?: Plan;
  progress?: Progress;
  /** Unfinished sittings that others were started over, the latest first. */
  waiting: readonly Sitting[];
  /** By question. */
  attempts: Readonly<Record<string, Attempt | undefined>>;
}

export interface ReviewState extends StoredReview {
  isRestored: boolean;
  /** Whether the review screen is open, even if another lies over it. */
  isOpen: boolean;
}

export const reviewChanged = createAction<Partial<ReviewState>>('review/changed');

const NO_REVIEW: ReviewState = { waiting: [], attempts: {}, isRestored: false, isOpen: false };

// Not createSlice: Immer would walk a plan of thousands of ids and every point of ink.
export function reviewReducer(state: ReviewState = NO_REVIEW, action: UnknownAction): ReviewState {
  return reviewChanged.match(action) ? { ...state, ...action.payload } : state;
}
