// Fits questions and their pictures to printed pages. Measures are in CSS pixels.
import type { Size } from '@mistake-journal/shared';
import { PAPER } from '../../lib/pdf/paper';
import { hasAnswer, type Exercise } from './worksheet';

export const COLUMN_WIDTH = PAPER.width - 2 * PAPER.margin - 1;
export const QUESTION_TYPE = { size: 15, line: 22 };
export const NOTE_TYPE = { size: 13, line: 18 };
export const GAP = 8;
export const NOTE_INDENT = 14;

const COLUMN_HEIGHT = PAPER.height - 2 * PAPER.margin;
// Less than the column, which leaves slack for wrong guesses and for a printer with US Letter.
const SHARED_HEIGHT = 940;
const HEADING_HEIGHT = QUESTION_TYPE.line + 4 + GAP;
const PICTURE_ROW_WIDTH = COLUMN_WIDTH - NOTE_INDENT;
const HEIGHT_STEP = 5;
const LETTER_WIDTH_EM = 0.52;
const DOUBLE_WIDTH = /[\u2e80-\uffff]/g;

/** Shares of a question's part of the page. */
const SHARES = { room: 0.2, roomAboveNotes: 0.1, smallestPicture: 0.35, flowingPicture: 0.7 };

export interface Fit {
  /** Its part of the page, which a long question outgrows. */
  part: number;
  /** The least room to work in. */
  room: number;
  tallestPicture: number;
  /** A guess, since only the printer knows where lines break. */
  height: number;
}

function textHeight(text: string, { size, line }: typeof QUESTION_TYPE): number {
  const lettersPerLine = COLUMN_WIDTH / (size * LETTER_WIDTH_EM);
  return (text ? text.split('\n') : [])
    .map((paragraph) => Math.ceil(paragraph.replace(DOUBLE_WIDTH, '..').length / lettersPerLine))
    .reduce((sum, lines) => sum + Math.max(1, lines) * line, 0);
}

function notesHeight(exercise: Exercise): number {
  const notes = exercise.reflections.map(({ parts }) =>
    parts.map((part) => part.join(': ')).join('\n'),
  );
  if (hasAnswer(exercise)) notes.push(exercise.answer);
  return notes.reduce((sum, note) => sum + NOTE_TYPE.line + GAP + textHeight(note, NOTE_TYPE), 0);
}

/** Whole, in proportion and never enlarged. */
export function printedSize({ width, height }: Size, tallest: number): Size {
  const scale = Math.min(1, (PICTURE_ROW_WIDTH - GAP) / width, tallest / height);
  return { width: Math.floor(width * scale) || 1, height: Math.floor(height * scale) || 1 };
}

/** Pictures stand side by side while they fit, as words do in a line. */
function heightOfRows(pictures: readonly Size[], tallest: number): number {
  let above = 0;
  let row = { width: 0, height: 0 };
  for (const { width, height } of pictures.map((picture) => printedSize(picture, tallest))) {
    if (row.width + width + GAP > PICTURE_ROW_WIDTH) {
      above += row.height;
      row = { width: 0, height: 0 };
    }
    row = { width: row.width + width + GAP, height: Math.max(row.height, height + GAP) };
  }
  return above + row.height;
}

/**
 * Shrinks a question's pictures until all of it keeps to its part of the page. Where they would be
 * too small to read, they stay large and the question flows on.
 */
export function fitExercise(exercise: Exercise, pictureGroups: Size[][], perPage: number): Fit {
  const part = SHARED_HEIGHT / perPage;
  const notes = notesHeight(exercise);
  const room = part * (notes ? SHARES.roomAboveNotes : SHARES.room);
  const rest = HEADING_HEIGHT + textHeight(exercise.text, QUESTION_TYPE) + room + notes;
  const heightWith = (tallest: number): number =>
    pictureGroups.reduce((sum, pictures) => sum + heightOfRows(pictures, tallest), rest);

  for (let tallest = part; tallest >= part * SHARES.smallestPicture; tallest -= HEIGHT_STEP) {
    if (heightWith(tallest) <= part) return { part, room, tallestPicture: tallest, height: part };
  }
  const tallestPicture = part * SHARES.flowingPicture;
  return { part, room, tallestPicture, height: heightWith(tallestPicture) };
}

/** A question starts a new page when the last one is full, or would not hold all of it. */
export function intoPages<Item extends { fit: Fit }>(items: Item[], perPage: number): Item[][] {
  const pages: Item[][] = [];
  for (const item of items) {
    const page = pages.at(-1);
    const height = page?.reduce((sum, { fit }) => sum + fit.height, item.fit.height) ?? 0;
    if (page && page.length < perPage && height <= COLUMN_HEIGHT) page.push(item);
    else pages.push([item]);
  }
  return pages;
}
