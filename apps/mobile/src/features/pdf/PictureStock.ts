// The pixels of a PDF's figures. They are kept across changes of its options, so that those are quick.
import {
  LIMITS,
  paperOf,
  pathAfterAnswer,
  pathBeforeAnswer,
  type Size,
} from '@mistake-journal/shared';
import { shrinkImage } from '../../lib/scanner';
import type { OpenAccount } from '../account/OpenAccount';
import { whenPrepared } from '../hiding/whenPrepared';
import { readableSize } from './pictureSize';
import type { Figure, Picture } from './worksheet';
import { columnOf } from './worksheetStyle';

/** Image pixels to a CSS pixel: from 190 dpi down to 110, at which 9 pt can still be read. */
const SHARPNESS = { most: 2, least: 1.15 };
/** The document has to fit in a phone's memory, so many pictures share the pixels of a few. */
const PIXELS_IN_ALL = 100_000_000;
const UNKNOWN_SIZE: Size = { width: 1414, height: 2000 };

const sizeOnPaper = ({ image }: Figure): Size =>
  readableSize(image, UNKNOWN_SIZE, columnOf('Letter').width);

export function sharpnessFor(figures: readonly Figure[]): number {
  const area = figures.map(sizeOnPaper).reduce((sum, size) => sum + size.width * size.height, 0);
  return Math.max(SHARPNESS.least, Math.min(SHARPNESS.most, Math.sqrt(PIXELS_IN_ALL / area)));
}

const keyOf = ({ image, isCovered }: Figure): string =>
  JSON.stringify(isCovered ? [image.path, image.covers, image.hiding] : image.path);

export class PictureStock {
  private readonly pictures = new Map<string, Picture>();

  constructor(private readonly account: OpenAccount) {}

  readonly pictureOf = (figure: Figure): Picture | undefined => this.pictures.get(keyOf(figure));

  async prepare(figure: Figure, sharpness: number, signal: AbortSignal): Promise<void> {
    const { isCovered } = figure;
    const image = isCovered
      ? await whenPrepared(this.account.journal, figure.image, signal)
      : figure.image;
    const path = isCovered ? pathBeforeAnswer(image) : pathAfterAnswer(image);
    if (!path) throw new Error('The handwriting on an image is not hidden yet.');
    const uri = await this.account.images.uriOf(path);
    const covers = isCovered
      ? image.covers.map((cover) => ({ ...cover, colour: paperOf(image) }))
      : [];
    const { width, height } = sizeOnPaper(figure);
    const longEdge = Math.min(LIMITS.imageLongEdge, Math.ceil(Math.max(width, height) * sharpness));
    const job = { longEdge, covers, signal, isUrgent: true };
    this.pictures.set(keyOf(figure), await shrinkImage(uri, job));
  }
}
