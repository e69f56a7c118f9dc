// The Library's search and filters, and the questions that pass them.
import { oldestFirst, type Question } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { toggled } from '../../lib/toggled';
import { useFocusedSelector } from '../../store/hooks';
import { selectLogsOf, selectQuestions } from '../journal/selectors';
import { filterQuestions, selectFilters, type Filter } from './filters';
import { prepareSearch, searchQuestions } from './search';

export interface Library {
  /** Newest first, with each batch in its page order, as is `shown`. */
  all: readonly Question[];
  shown: readonly Question[];
  query: string;
  setQuery(query: string): void;
  offered: readonly Filter[];
  active: readonly Filter[];
  toggleFilter(id: string): void;
  clearFilters(): void;
}

/** A batch's questions are created a millisecond apart, so this is the same for all of them. */
const savedAt = ({ createdAt, origin }: Question): number => createdAt - (origin?.number ?? 0);

const selectNewestFirst = createSelector([selectQuestions], (questions) =>
  [...questions].sort((a, b) => savedAt(b) - savedAt(a) || oldestFirst(a, b)),
);

export function useLibrary(): Library {
  const all = useFocusedSelector(selectNewestFirst);
  const offered = useFocusedSelector(selectFilters);
  const logsOf = useFocusedSelector(selectLogsOf);
  const [query, setQuery] = useState('');
  const [filterIds, setFilterIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => prepareSearch(all, logsOf), [all, logsOf]));

  // A filter whose notebook or mark has been deleted is no longer offered, and so drops out.
  const active = useMemo(
    () => offered.filter(({ id }) => filterIds.includes(id)),
    [offered, filterIds],
  );
  const filtered = useMemo(() => filterQuestions(all, active), [all, active]);
  const shown = useMemo(() => searchQuestions(filtered, query, logsOf), [filtered, query, logsOf]);
  const toggleFilter = useCallback((id: string) => setFilterIds((ids) => toggled(ids, id)), []);
  const clearFilters = useCallback(() => setFilterIds([]), []);
  return { all, shown, query, setQuery, offered, active, toggleFilter, clearFilters };
}
