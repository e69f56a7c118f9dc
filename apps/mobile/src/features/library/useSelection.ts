// Multi-select. A choice outlives a search, so questions can be gathered from several.
import { oldestFirst, type Question } from '@mistake-journal/shared';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';

export interface Selection {
  /** Undefined outside multi-select. */
  ids?: ReadonlySet<string>;
  /** Those still in the journal, in the order in which they were added to it. */
  chosen: Question[];
  /** Starts multi-select, if need be. */
  toggle(id: string): void;
  add(questions: readonly Question[]): void;
  /** Starts multi-select, or starts it again, with nothing chosen. */
  start(): void;
  stop(): void;
}

export function useSelection(questions: readonly Question[]): Selection {
  const [ids, setIds] = useState<ReadonlySet<string>>();
  const isSelecting = ids !== undefined;
  const start = useCallback(() => setIds(new Set()), []);
  const stop = useCallback(() => setIds(undefined), []);
  const toggle = useCallback((id: string) => {
    setIds((before) => {
      const after = new Set(before);
      if (!after.delete(id)) after.add(id);
      return after;
    });
  }, []);

  const add = (more: readonly Question[]): void =>
    setIds(new Set([...(ids ?? []), ...more.map(({ id }) => id)]));

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting || Platform.OS !== 'android') return;
      const back = BackHandler.addEventListener('hardwareBackPress', () => {
        stop();
        return true;
      });
      return () => back.remove();
    }, [isSelecting, stop]),
  );

  const chosen = useMemo(
    () => (ids ? questions.filter(({ id }) => ids.has(id)).sort(oldestFirst) : []),
    [questions, ids],
  );
  return { ids, chosen, toggle, add, start, stop };
}
