// Finds the handwriting on a colour page, or on a question cut from one.
import type { Pixels } from '@mistake-journal/scanner';
import type { OptionMark } from '@mistake-journal/shared';
import type { RunModel } from '../models';
import { predict } from './predict';
import { prepare } from './prepare';
import { isAllWritten, maskOf, strokesOf, type WritingMask } from './strokes';

export interface FoundWriting {
  /** As large as the picture. It takes in each stroke's halo, and leaves out the print under it. */
  mask: WritingMask;
  /** The picture has next to no print, so hiding its writing would leave nothing. */
  isHandwritten: boolean;
  /** The marks of each set of options that the writing touches, in fractions of the picture. */
  optionMarks?: OptionMark[];
}

export async function findWriting(run: RunModel, picture: Pixels): Promise<FoundWriting> {
  const { width, height } = picture;
  const page = Math.min(width, height) > 1 && prepare(picture);
  if (!page)
    return { mask: { width, height, data: new Uint8Array(width * height) }, isHandwritten: false };
  const chances = await predict(run, page);
  const strokes = strokesOf(page, chances);
  return {
    mask: maskOf(picture, page, chances, strokes),
    isHandwritten: isAllWritten(page, chances, strokes),
  };
}
