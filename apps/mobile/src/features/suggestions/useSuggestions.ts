// The questions that Today suggests: the device's own at once, in the server's order when it comes.
import { LIMITS, localSuggestions, type Moment, type Suggestion } from '@mistake-journal/shared';
import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useRef } from 'react';
import type { ViewProps } from 'react-native';
import { useAppDispatch, useAppStore, useFocusedSelector } from '../../store/hooks';
import { selectLogsOf, selectQuestion, selectQuestions } from '../journal/selectors';
import { applyRanking } from './applyRanking';
import { requestRanking } from './requestRanking';
import { useHeldStill } from './useHeldStill';

/** Asks when the candidates have changed, and only once the server has what they were made from. */
function useRankingRequests(candidates: Suggestion[], version: string): void {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isSynced = useFocusedSelector(({ sync }) => sync.areRecordsSynced);
  const answered = useRef('');
  const ask = useEffectEvent((signal: AbortSignal) => dispatch(requestRanking(candidates, signal)));
  useEffect(() => {
    if (!isFocused || !isSynced || !version || version === answered.current) return undefined;
    const request = new AbortController();
    void ask(request.signal).then((hasArrived) => {
      if (hasArrived) answered.current = version;
    });
    return () => request.abort();
  }, [isFocused, isSynced, version]);
}

/** The list takes `listProps`, so that a new order never moves a card under a finger. */
export function useSuggestions(moment: Moment): {
  suggestions: Suggestion[];
  listProps: ViewProps;
} {
  const store = useAppStore();
  const questions = useFocusedSelector(selectQuestions);
  const logsOf = useFocusedSelector(selectLogsOf);
  const [ranking, listProps] = useHeldStill(useFocusedSelector((state) => state.suggestions));
  const candidates = useMemo(
    () => localSuggestions(questions, logsOf, moment, LIMITS.suggestionCandidates),
    [questions, logsOf, moment],
  );

  const questionOf = (id: string) => selectQuestion(store.getState(), id);
  const versions = candidates.map(({ questionId, reasons }) => {
    const { updatedAt, srs } = questionOf(questionId) ?? {};
    return [questionId, updatedAt, srs?.reps, srs?.lastViewedAt, reasons];
  });
  useRankingRequests(candidates, versions.sort().join());

  const ordered = applyRanking(candidates, ranking, questionOf, moment);
  return { suggestions: ordered.slice(0, LIMITS.suggestionsShown), listProps };
}
