// Makes saved images from source photos.
import {
  PhotoError,
  WHOLE_PHOTO,
  suggestedFraming,
  type Framing,
  type PhotoInput,
} from '@mistake-journal/scanner';
import type { Scanner } from '@mistake-journal/scanner/engine';
import type { ImageInfo, Recipe, ScanFilter } from '@mistake-journal/shared';
import { newImagePath } from '../ids';
import type { ImageFiles } from '../imageFiles.types';
import { logged } from '../log';
import { withScanner } from './jobs';
import type { JobOptions } from './queue';
import { inputOf, type Source, type StoredPhoto } from './sources';

/** A file in the `images` folder, as a question image without covers. */
export type Scan = ImageInfo & { recipe: Recipe; source: string };

export interface ImportedPage {
  source: Source;
  image: Scan;
}

/** Resized and upright, but otherwise as it was taken. */
export const PLAIN_PHOTO: Recipe = { ...WHOLE_PHOTO, filter: 'original' };

async function save(scanner: Scanner, files: ImageFiles, source: StoredPhoto, recipe: Recipe) {
  const { bytes, width, height } = await scanner.render(await inputOf(files, source), recipe);
  const path = newImagePath();
  await files.write('images', path, bytes);
  const scan: Scan = {
    path,
    role: 'question',
    width,
    height,
    recipe,
    source: source.path,
    covers: [],
  };
  return scan;
}

/** Runs work that writes files, and removes those files again if it fails. */
async function allOrNothing<Result>(
  files: ImageFiles,
  work: (files: ImageFiles) => Promise<Result>,
): Promise<Result> {
  const undo: (() => Promise<void>)[] = [];
  const write: ImageFiles['write'] = (folder, name, bytes) => {
    undo.push(() => files.remove(folder, name));
    return files.write(folder, name, bytes);
  };
  try {
    return await work({ ...files, write });
  } catch (error) {
    await Promise.all(
      undo.map((remove) => remove().catch(logged('removing a half-made scan failed'))),
    );
    throw error;
  }
}

async function framingOf(scanner: Scanner, input: PhotoInput): Promise<Framing> {
  return suggestedFraming(await scanner.find(input));
}

async function pagesOf(
  scanner: Scanner,
  files: ImageFiles,
  stored: StoredPhoto,
  filter: ScanFilter | null,
): Promise<ImportedPage[]> {
  const input = await inputOf(files, stored);
  const { photo, slices } = await scanner.measure(input);
  const sources: Source[] = slices.length > 0 ? [] : [{ ...stored, ...photo }];
  for (const [index, part] of slices.entries()) {
    const { bytes, ...size } = await scanner.slice(input, part);
    const path = newImagePath();
    await files.write('sources', path, bytes);
    sources.push({ path, name: `${stored.name}, part ${index + 1}`, ...size });
  }

  const framing = filter && slices.length === 0 ? await framingOf(scanner, input) : WHOLE_PHOTO;
  const recipe = filter ? { ...framing, filter } : PLAIN_PHOTO;
  const pages = [];
  for (const source of sources)
    pages.push({ source, image: await save(scanner, files, source, recipe) });
  if (slices.length > 0) await files.remove('sources', stored.path);
  return pages;
}

/**
 * Reads a stored photo and saves its image: scanned with a filter, or as a plain photo with null.
 * A very long screenshot gives several pages. A file that is no usable photo is removed.
 */
export async function importPhoto(
  files: ImageFiles,
  stored: StoredPhoto,
  filter: ScanFilter | null,
  options?: JobOptions,
): Promise<ImportedPage[]> {
  try {
    return await withScanner(
      (scanner) => allOrNothing(files, (tracked) => pagesOf(scanner, tracked, stored, filter)),
      options,
    );
  } catch (error) {
    if (error instanceof PhotoError) await files.remove('sources', stored.path);
    throw error;
  }
}

/** Saves one new image for each recipe, decoding the photo once. */
export function saveScans(
  files: ImageFiles,
  source: StoredPhoto,
  recipes: Recipe[],
  options: JobOptions = { isUrgent: true },
): Promise<Scan[]> {
  return withScanner(
    (scanner) =>
      allOrNothing(files, async (tracked) => {
        const scans = [];
        for (const recipe of recipes) scans.push(await save(scanner, tracked, source, recipe));
        return scans;
      }),
    options,
  );
}

/** The page's corners, or else the slope of its text. */
export function findFraming(files: ImageFiles, source: StoredPhoto): Promise<Framing> {
  return withScanner(async (scanner) => framingOf(scanner, await inputOf(files, source)), {
    isUrgent: true,
  });
}
