// Flattens curved pages. The sheet is fitted where the reader runs, which on a phone has a JIT.
import { FLATTENING_LONG_EDGE, surroundingsOf, type Framing } from '@mistake-journal/scanner';
import type { ImageFiles } from '../imageFiles.types';
import { log } from '../log';
import { runReader } from '../reader';
import { withScanner } from './jobs';
import { previewOf } from './previewOf';
import { JobDropped, type JobOptions } from './queue';
import { saveScans, type Scan } from './scans';
import { inputOf, type Source } from './sources';

/**
 * The framing with a mesh, or null where the page is flat. It is null too where the reader cannot
 * run, since the plain scan still serves. `isChosen` keeps an outline that the student chose.
 */
export async function flatFraming(
  files: ImageFiles,
  source: Source,
  framing: Framing,
  { isChosen, ...options }: JobOptions & { isChosen?: boolean } = {},
): Promise<Framing | null> {
  try {
    const around = await withScanner(
      async (scanner) =>
        scanner.render(await inputOf(files, source), surroundingsOf(framing), {
          longEdge: FLATTENING_LONG_EDGE,
        }),
      options,
    );
    return await runReader(
      'flattenPage',
      [{ picture: previewOf(around).uri }, { photo: source, framing, isChosen }],
      { ...options, isLight: true },
    );
  } catch (error) {
    if (error instanceof JobDropped) throw error;
    log.warn('flattening a page failed', error);
    return null;
  }
}

/** A new, flattened image in place of a plain scan, or null where that is right as it is. */
export async function betterScan(
  files: ImageFiles,
  source: Source,
  { recipe }: Pick<Scan, 'recipe'>,
  signal?: AbortSignal,
): Promise<Scan | null> {
  if (recipe.mesh !== undefined || recipe.region) return null;
  const framing = await flatFraming(files, source, recipe, { signal });
  if (!framing) return null;
  const [scan] = await saveScans(files, source, [{ ...framing, filter: recipe.filter }], {
    signal,
  });
  return scan;
}
