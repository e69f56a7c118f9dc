// The pixels of a PDF's figures. They are kept across changes of its options, so that those are quick.
import { LIMITS, type Size } from '@mistake-journal/shared';
import { shrinkImage } from '../../lib/scanner';
import type { AccountImages } from '../account/AccountImages';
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

const coversOf = ({ image, isCovered }: Figure) => (isCovered ? image.covers : []);
const keyOf = (figure: Figure): string => figure.image.path + JSON.stringify(coversOf(figure));

export class PictureStock {
  private readonly pictures = new Map<string, Picture>();

  constructor(private readonly images: AccountImages) {}

  readonly pictureOf = (figure: Figure): Picture | undefined => this.pictures.get(keyOf(figure));

  async prepare(figure: Figure, sharpness: number, signal: AbortSignal): Promise<void> {
    const uri = await this.addressOf(figure.image.path);
    const { width, height } = sizeOnPaper(figure);
    const longEdge = Math.min(LIMITS.imageLongEdge, Math.ceil(Math.max(width, height) * sharpness));
    const job = { longEdge, covers: coversOf(figure), signal, isUrgent: true };
    this.pictures.set(keyOf(figure), await shrinkImage(uri, job));
  }

  /** Downloads an image that is not on this device. */
  private async addressOf(path: string): Promise<string> {
    const { files } = this.images;
    const stored = await files.uri('images', path);
    if (stored) return stored;
    await files.write('images', path, await this.images.read(path));
    const uri = await files.uri('images', path);
    if (!uri)
      throw new Error('An image could not be kept on this device. Free some storage space.');
    return uri;
  }
}
