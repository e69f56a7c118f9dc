// The questions that Today suggests.
import { LIMITS, localSuggestions, type Moment, type Suggestion } from '@mistake-journal/shared';
import { useMemo } from 'react';
import { useFocusedSelector } from '../../store/hooks';
import { selectQuestions } from '../journal/selectors';

export function useSuggestions(moment: Moment): Suggestion[] {
  const questions = useFocusedSelector(selectQuestions);
  return useMemo(
    () => localSuggestions(questions, moment, LIMITS.suggestionsShown),
    [questions, moment],
  );
}
