// Pictures that are shown or printed but never stored, and the layout of a page.
import type { Framing, PageLayout } from '@mistake-journal/scanner';
import type { Jpeg } from '@mistake-journal/scanner/engine';
import type { Cover, Recipe, Size } from '@mistake-journal/shared';
import type { ImageFiles } from '../imageFiles.types';
import { withScanner } from './jobs';
import type { JobOptions } from './queue';
import { PLAIN_PHOTO } from './scans';
import { inputOf, type StoredPhoto } from './sources';

export interface Preview extends Size {
  /** A data address, which needs no cleaning up. */
  uri: string;
}

const ARGUMENTS_PER_CALL = 8192;

function previewOf({ bytes, width, height }: Jpeg): Preview {
  let binary = '';
  for (let at = 0; at < bytes.length; at += ARGUMENTS_PER_CALL) {
    binary += Reflect.apply(String.fromCharCode, null, bytes.subarray(at, at + ARGUMENTS_PER_CALL));
  }
  return { uri: `data:image/jpeg;base64,${btoa(binary)}`, width, height };
}

export async function previewScan(
  files: ImageFiles,
  source: StoredPhoto,
  recipe: Recipe,
  longEdge: number,
  signal?: AbortSignal,
): Promise<Preview> {
  const jpeg = await withScanner(
    async (scanner) => scanner.render(await inputOf(files, source), recipe, { longEdge }),
    { isUrgent: true, signal },
  );
  return previewOf(jpeg);
}

/** A smaller copy of a saved image, with any covers painted into its pixels. */
export async function shrinkImage(
  uri: string,
  { longEdge, covers, ...options }: JobOptions & { longEdge: number; covers?: Cover[] },
): Promise<Preview> {
  const jpeg = await withScanner(
    (scanner) => scanner.render({ uri, name: 'This image' }, PLAIN_PHOTO, { longEdge, covers }),
    options,
  );
  return previewOf(jpeg);
}

/** The blocks of text on a page, in fractions of the image that the framing makes. */
export function layoutOfPage(
  files: ImageFiles,
  source: StoredPhoto,
  framing: Framing,
): Promise<PageLayout> {
  return withScanner(async (scanner) => scanner.layout(await inputOf(files, source), framing), {
    isUrgent: true,
  });
}
