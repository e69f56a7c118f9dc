// The result of a recipe as a picture. The last one stays until the next is ready.
import type { Recipe } from '@mistake-journal/shared';
import { useEffect, useState } from 'react';
import type { ImageFiles } from '../../lib/imageFiles.types';
import { describeProblem } from '../../lib/problems';
import { previewScan, type Preview, type Source } from '../../lib/scanner';

const PREVIEW_LONG_EDGE = 1000;

export interface PreviewState {
  preview?: Preview;
  isStale: boolean;
  problem?: string;
}

export function usePreview(
  files: ImageFiles,
  { path, name }: Source,
  recipe: Recipe,
): PreviewState {
  const [made, setMade] = useState<{ recipe?: Recipe; preview?: Preview; problem?: string }>({});

  useEffect(() => {
    const wanted = new AbortController();
    const show = (result: typeof made) => wanted.signal.aborted || setMade({ recipe, ...result });
    previewScan(files, { path, name }, recipe, PREVIEW_LONG_EDGE, wanted.signal).then(
      (preview) => show({ preview }),
      (error) => show({ problem: describeProblem(error) }),
    );
    return () => wanted.abort();
  }, [files, path, name, recipe]);

  return { preview: made.preview, problem: made.problem, isStale: made.recipe !== recipe };
}
