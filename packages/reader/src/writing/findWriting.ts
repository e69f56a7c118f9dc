// Finds the handwriting on a colour page, or on a question cut from one.
import type { Pixels } from '@mistake-journal/scanner';
import type { OptionMark } from '@mistake-journal/shared';
import type { RunModel } from '../models';
import { detectLines } from '../ocr/detect';
import type { Recognise } from '../ocr/recognise';
import type { Networks } from '../questions/readPage';
import type { LineShape } from '../reading';
import { withoutConfidentText } from './guard';
import { emptyMask } from './masks';
import { findOptionMarks } from './optionMarks';
import { paintOver } from './paint';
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

/** The guard's lines are asked for only where there is both writing and print. */
export async function findMask(
  run: RunModel,
  picture: Pixels,
  guard?: { recognise: Recognise; linesOf(): Promise<LineShape[]> },
): Promise<FoundWriting> {
  const page = Math.min(picture.width, picture.height) > 1 && prepare(picture);
  if (!page) return { mask: emptyMask(picture), isHandwritten: false };
  const chances = await predict(run, page);
  let strokes = strokesOf(page, chances);
  const isHandwritten = isAllWritten(page, chances, strokes);
  if (guard && strokes.length > 0 && !isHandwritten) {
    const evidence = { picture, page, chances, lines: await guard.linesOf() };
    strokes = await withoutConfidentText(guard.recognise, evidence, strokes);
  }
  return { mask: maskOf(picture, page, chances, strokes), isHandwritten };
}

export async function findWriting(
  { run, recognise }: Networks,
  picture: Pixels,
): Promise<FoundWriting> {
  let lines: LineShape[] = [];
  const linesOf = async () => (lines = await detectLines(run, picture));
  const found = await findMask(run, picture, { recognise, linesOf });
  if (lines.length === 0) return found;
  const blank = paintOver(picture, found.mask);
  const optionMarks = await findOptionMarks(recognise, blank, found.mask, lines);
  return optionMarks.length > 0 ? { ...found, optionMarks } : found;
}
