// What the reader needs to paint an image's hidden handwriting: its mask, and its pictures.
import { READING_LONG_EDGE, type HidingPlan, type PageWriting } from '@mistake-journal/reader';
import type { PictureAt } from '@mistake-journal/reader/messages';
import type { ImageInfo, OptionMark, Recipe, Rect } from '@mistake-journal/shared';
import { runReader } from '../../lib/reader';
import { previewScan, type StoredPhoto } from '../../lib/scanner';
import type { JobOptions } from '../../lib/scanner/queue';
import type { AccountImages } from '../account/AccountImages';
import { centreOf, holds } from '../covers/rects';
import { WHOLE_IMAGE } from '../covers/shapes';

/** A whole batch, so that saving it reuses what its pages showed. */
const PAGES_REMEMBERED = 32;

const remembered = new Map<string, Promise<PageWriting>>();

export interface Groundwork {
  found?: HidingPlan['found'];
  isHandwritten?: boolean;
  optionMarks?: OptionMark[];
  pictures: [image: PictureAt, blank: PictureAt | undefined, colour: PictureAt | undefined];
}

export async function sourceOf(
  { files }: AccountImages,
  { source, recipe }: ImageInfo,
): Promise<{ stored: StoredPhoto; recipe: Recipe } | undefined> {
  const isHere = source && recipe && (await files.uri('sources', source));
  return isHere ? { stored: { path: source, name: 'This image' }, recipe } : undefined;
}

function once(key: string, find: () => Promise<PageWriting>): Promise<PageWriting> {
  const finding = remembered.get(key) ?? find();
  remembered.delete(key);
  remembered.set(key, finding);
  finding.catch(() => remembered.delete(key));
  if (remembered.size > PAGES_REMEMBERED) remembered.delete([...remembered.keys()][0]);
  return finding;
}

/** On the whole page in colour while the photo is here, so that every box of it agrees. */
async function writingOn(images: AccountImages, image: ImageInfo, { isUrgent }: JobOptions) {
  const find = (picture: string) => runReader('findWritingRuns', [{ picture }], { isUrgent });
  const source = await sourceOf(images, image);
  if (!source) {
    const path = image.hidden?.colourPath ?? image.path;
    return {
      ...(await once(path, async () => find(await images.uriOf(path)))),
      region: WHOLE_IMAGE,
    };
  }
  const { region = WHOLE_IMAGE, ...framing } = source.recipe;
  const page = { ...framing, filter: 'original' as const };
  const key = JSON.stringify([
    source.stored.path,
    Object.entries(page)
      .filter(([, value]) => value !== undefined)
      .sort(),
  ]);
  const writing = await once(key, async () =>
    find((await previewScan(images.files, source.stored, page, READING_LONG_EDGE)).uri),
  );
  return { ...writing, region };
}

function marksIn(region: Rect, marks: readonly OptionMark[] = []): OptionMark[] | undefined {
  const inside = marks
    .filter(({ rect }) => holds(region, centreOf(rect)))
    .map(({ label, rect }) => ({
      label,
      rect: {
        x: (rect.x - region.x) / region.width,
        y: (rect.y - region.y) / region.height,
        width: rect.width / region.width,
        height: rect.height / region.height,
      },
    }));
  return inside.length > 1 ? inside : undefined;
}

/** An image that was prepared before needs no model: its blank shows what was hidden. */
export async function groundworkOf(
  images: AccountImages,
  image: ImageInfo,
  options: JobOptions,
  colourPath = image.hidden?.colourPath,
): Promise<Groundwork> {
  const at = async (path?: string) => (path ? { picture: await images.uriOf(path) } : undefined);
  const [own, colour] = [{ picture: await images.uriOf(image.path) }, await at(colourPath)];
  const { hidden } = image;
  if (hidden && !hidden.isRedrawn) {
    const { isHandwritten, optionMarks } = hidden;
    return { isHandwritten, optionMarks, pictures: [own, await at(hidden.blankPath), colour] };
  }
  const { runs, region, isHandwritten, optionMarks } = await writingOn(images, image, options);
  return {
    found: { runs, region },
    isHandwritten,
    optionMarks: hidden?.optionMarks ?? marksIn(region, optionMarks),
    pictures: [own, undefined, colour],
  };
}

export function planOf({ found, optionMarks }: Groundwork, { hiding }: ImageInfo): HidingPlan {
  const { corrections = [], redrawsOptions } = hiding ?? {};
  return { found, corrections, optionMarks: redrawsOptions ? optionMarks : undefined };
}
