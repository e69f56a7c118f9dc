// What the reader tells of a page. All of it is plain JSON.
import type { Point, Recipe, Rect } from '@mistake-journal/shared';

/** The long edge of the copy of a page that the reader is made for. */
export const READING_LONG_EDGE = 2000;

export type Rotation = Recipe['rotation'];

/** Where a line of text lies, in pixels. */
export interface LineShape {
  /** Along its middle from left to right, bending with the page; two points or more. */
  spine: Point[];
  /** Of its letters. */
  height: number;
}

export interface Letter {
  text: string;
  /** How far along the line its middle lies, in pixels. */
  at: number;
  /** Print reads with 0.97 or more, and handwriting mostly under 0.9. */
  confidence: number;
}

export interface TextLine extends LineShape {
  /** Empty where the line was not read, and only the first few where that was enough. */
  letters: Letter[];
}

export interface FoundQuestion {
  /** As printed, without its punctuation; null for a paragraph. */
  number: string | null;
  /** In fractions of the upright page. */
  box: Rect;
  /** Its rest, where it runs on at the top of the next column. */
  more: Rect[];
  /** Its first lines, in pixels of the upright page. */
  opening: LineShape[];
}

export interface PageReading {
  /** The clockwise turn that makes the page upright. Everything else is of the turned page. */
  rotation: Rotation;
  /** In reading order. */
  questions: FoundQuestion[];
  /** What stands before the first number and ends the last question of the page before. */
  continuation: Rect[];
}

/** A stretch of a PDF's own text, in pixels; `y` is its top. */
export interface TextRun extends Rect {
  text: string;
}

export interface Print {
  text: string;
  /** The usual height of its letters, as a fraction of the image's; absent where there are none. */
  lineHeight?: number;
}
