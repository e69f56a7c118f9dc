// The one way into a review sitting.
import { router } from 'expo-router';
import { useCallback } from 'react';
import { useAppStore } from '../../store/hooks';
import { beginSitting, interruptSitting, type SittingOptions } from './sittings';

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
      const { isOpen, progress } = store.getState().review;
      // A question reached from inside a sitting joins it.
      store.dispatch(isOpen && progress?.turn ? interruptSitting(ids) : beginSitting(ids, options));
      if (isOpen) router.dismissTo('/review');
      else router.navigate('/review');
    },
    [store],
  );
}
