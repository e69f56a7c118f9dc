// The one way into a review sitting.
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useAppStore } from '../../store/hooks';
import { beginSitting, interruptSitting, type SittingOptions } from './sittingActions';

/** Reviews the questions in the order given, due or not. */
export function useStartReview(): (
  questions: readonly { id: string }[],
  options?: SittingOptions,
) => void {
  const store = useAppStore();
  return useCallback(
    (questions, options) => {
      const ids = questions.map((question) => question.id);
      if (!ids.length) return;
      // A question reached from inside a sitting joins it.
      if (store.getState().review.isOpen) {
        store.dispatch(interruptSitting(ids));
        router.dismissTo('/review');
      } else {
        store.dispatch(beginSitting(ids, options));
        router.navigate('/review');
      }
    },
    [store],
  );
}
