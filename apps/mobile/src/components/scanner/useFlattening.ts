// The editor's recipe with its page flattened. The plain one serves until that is known.
import { pageOf, type Framing } from '@mistake-journal/scanner';
import type { Recipe } from '@mistake-journal/shared';
import { useEffect, useMemo, useRef, useState } from 'react';
import type { ImageFiles } from '../../lib/imageFiles.types';
import { flatFraming, type Source } from '../../lib/scanner';

export interface Flattening {
  shown: Recipe;
  isWorking: boolean;
  /** The recipe to save, once the page has been examined. */
  settled(): Promise<Recipe>;
}

/** Handles are often moved several times in a row. */
const PAUSE_MS = 250;

function flattened(recipe: Recipe, flat?: Framing | null): Recipe {
  return flat ? { ...flat, rotation: recipe.rotation, filter: recipe.filter } : recipe;
}

/** `found` is the outline that the scanner chose, which flattening may still improve on. */
export function useFlattening(
  files: ImageFiles,
  source: Source,
  recipe: Recipe,
  found: Framing | undefined,
): Flattening {
  const page = recipe.mesh === undefined && !recipe.region ? JSON.stringify(pageOf(recipe)) : null;
  const isChosen = !found || page !== JSON.stringify(pageOf(found));
  const [known, setKnown] = useState<Record<string, Framing | null>>({});
  const flat = page ? known[page] : null;
  const isWorking = flat === undefined;
  const answer = useRef<Promise<Framing | null>>(undefined);
  const { path, name, width, height, focalLength } = source;

  useEffect(() => {
    if (!page || !isWorking) return;
    const wanted = new AbortController();
    const options = { isChosen, isUrgent: true, signal: wanted.signal };
    const photo = { path, name, width, height, focalLength };
    answer.current = new Promise((resume) => setTimeout(resume, isChosen ? PAUSE_MS : 0))
      .then(() => flatFraming(files, photo, JSON.parse(page), options))
      .catch(() => null);
    void answer.current.then(
      (result) => wanted.signal.aborted || setKnown((all) => ({ ...all, [page]: result })),
    );
    return () => wanted.abort();
  }, [files, path, name, width, height, focalLength, page, isChosen, isWorking]);

  const shown = useMemo(() => flattened(recipe, flat), [recipe, flat]);
  return {
    shown,
    isWorking,
    settled: async () => (isWorking ? flattened(recipe, await answer.current) : shown),
  };
}
