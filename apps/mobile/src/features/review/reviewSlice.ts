// The review session in the store. The thunks in sessionActions work out each change.
import { createAction, type UnknownAction } from '@reduxjs/toolkit';
import type { Draft, Plan, Progress } from './session';

export interface StoredReview {
  plan?: Plan;
  progress?: Progress;
  /** By question. */
  drafts: Readonly<Record<string, Draft | undefined>>;
}

export interface ReviewState extends StoredReview {
  isRestored: boolean;
  /** Whether the review screen is open, even if another lies over it. */
  isOpen: boolean;
}

export const reviewChanged = createAction<Partial<ReviewState>>('review/changed');

const NO_REVIEW: ReviewState = { drafts: {}, isRestored: false, isOpen: false };

// Not createSlice: Immer would walk a plan of thousands of ids and every point of ink.
export function reviewReducer(state: ReviewState = NO_REVIEW, action: UnknownAction): ReviewState {
  return reviewChanged.match(action) ? { ...state, ...action.payload } : state;
}
