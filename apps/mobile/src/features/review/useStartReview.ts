// The one way into a review session.
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useAppStore } from '../../store/hooks';
import { beginSession, interruptSession, type SessionOptions } from './sessionActions';

/** Reviews the questions in the order given, due or not. */
export function useStartReview(): (
  questions: readonly { id: string }[],
  options?: SessionOptions,
) => void {
  const store = useAppStore();
  return useCallback(
    (questions, options) => {
      const ids = questions.map((question) => question.id);
      if (!ids.length) return;
      // A question reached from inside a session joins it.
      if (store.getState().review.isOpen) {
        store.dispatch(interruptSession(ids));
        router.dismissTo('/review');
      } else {
        store.dispatch(beginSession(ids, options));
        router.navigate('/review');
      }
    },
    [store],
  );
}
