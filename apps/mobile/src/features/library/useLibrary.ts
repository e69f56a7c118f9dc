// The Library's search and filters, and the questions that pass them.
import { oldestFirst, type Moment, type Question } from '@mistake-journal/shared';
import { createSelector } from '@reduxjs/toolkit';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { toggled } from '../../lib/toggled';
import { useFocusedSelector } from '../../store/hooks';
import { selectKnownDetails, selectLogsOf, selectQuestions } from '../journal/selectors';
import { filterQuestions, filtersWorthOffering, selectFilters, type Filter } from './filters';
import { foldForSearch } from './foldForSearch';
import { parseQuery } from './parseQuery';
import { searchQuestions } from './search';
import { prepareSearch } from './searchEntries';

export type Order = 'newest' | 'mostMissed';

export interface Library {
  /** Newest first, with each batch in its page order. */
  all: readonly Question[];
  /** In the chosen order. A search puts its best matches before the newest. */
  shown: readonly Question[];
  query: string;
  setQuery(query: string): void;
  offered: readonly Filter[];
  active: readonly Filter[];
  toggleFilter(id: string): void;
  clearFilters(): void;
  order: Order;
  setOrder(order: Order): void;
}

/** A batch's questions are created a millisecond apart, so this is the same for all of them. */
const savedAt = ({ createdAt, origin }: Question): number => createdAt - (origin?.number ?? 0);

const selectNewestFirst = createSelector([selectQuestions], (questions) =>
  [...questions].sort((a, b) => savedAt(b) - savedAt(a) || oldestFirst(a, b)),
);

const selectFoldedTags = createSelector(
  [selectKnownDetails],
  ({ tags }) => new Set(tags.map(foldForSearch)),
);

const mostMissedFirst = (questions: readonly Question[]): Question[] =>
  [...questions].sort((a, b) => b.srs.lapses - a.srs.lapses);

export function useLibrary({ now, timezone }: Moment): Library {
  const all = useFocusedSelector(selectNewestFirst);
  const known = useFocusedSelector(selectFilters);
  const logsOf = useFocusedSelector(selectLogsOf);
  const tags = useFocusedSelector(selectFoldedTags);
  const [query, setQuery] = useState('');
  const [order, setOrder] = useState<Order>('newest');
  const [filterIds, setFilterIds] = useState<string[]>([]);
  useFocusEffect(useCallback(() => prepareSearch(all, logsOf), [all, logsOf]));

  const active = useMemo(
    () => known.filter(({ id }) => filterIds.includes(id)),
    [known, filterIds],
  );
  // A filter that is no longer offered is forgotten, or it would come back on with its subject.
  if (active.length < filterIds.length) setFilterIds(active.map(({ id }) => id));

  const offered = useMemo(() => filtersWorthOffering(known, active, all), [known, active, all]);
  // Only a status depends on the time, so the clock's ticks leave other lists alone.
  const asOf = active.some(({ facet }) => facet === 'status') ? now : 0;
  const filtered = useMemo(
    () => filterQuestions(all, active, { moment: { now: asOf, timezone }, logsOf }),
    [all, active, asOf, timezone, logsOf],
  );
  const shown = useMemo(() => {
    const found = searchQuestions(filtered, parseQuery(query, tags), logsOf);
    return order === 'mostMissed' ? mostMissedFirst(found) : found;
  }, [filtered, query, tags, logsOf, order]);
  const toggleFilter = useCallback((id: string) => setFilterIds((ids) => toggled(ids, id)), []);
  const clearFilters = useCallback(() => setFilterIds([]), []);
  const filters = { offered, active, toggleFilter, clearFilters };
  return { all, shown, query, setQuery, order, setOrder, ...filters };
}
