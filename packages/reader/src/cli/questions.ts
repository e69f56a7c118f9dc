// Reads a scanned page in Node, from the same picture that the app hands to its reader.
import {
  carryOutline,
  WHOLE_PHOTO,
  type Framing,
  type PhotoInput,
  type Pixels,
} from '@mistake-journal/scanner';
import type { Scanner } from '@mistake-journal/scanner/engine';
import type { Point, Rect } from '@mistake-journal/shared';
import sharp from 'sharp';
import type { ReaderJobs } from '../jobs';
import type { Rotation } from '../reading';

export interface Tools {
  scanner: Scanner;
  reader: ReaderJobs;
}

export interface PhotoQuestion {
  number: string | null;
  /** In pixels of the upright photo. */
  outline: Point[];
  text: string;
}

export interface PhotoReading {
  rotation: Rotation;
  questions: PhotoQuestion[];
}

export async function pixelsOf({ bytes }: { bytes: Uint8Array }): Promise<Pixels> {
  const { data, info } = await sharp(bytes)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

export async function pageToRead(
  scanner: Scanner,
  input: PhotoInput,
  framing: Framing,
): Promise<Pixels> {
  return pixelsOf(await scanner.render(input, { ...framing, filter: 'colour' }));
}

const cornersOf = ({ x, y, width, height }: Rect): Point[] => [
  [x, y],
  [x + width, y],
  [x + width, y + height],
  [x, y + height],
];

/** What goes on from the page before is listed first, without a number. Outlines are in fractions. */
async function readAll(reader: ReaderJobs, page: Pixels): Promise<PhotoReading> {
  const reading = await reader.findQuestions(page);
  const carriedOver = reading.continuation.map((box) => ({
    number: null,
    box,
    more: [],
    opening: [],
  }));
  const questions = [...carriedOver, ...reading.questions];
  const texts = await reader.readQuestions(page, { ...reading, questions });
  return {
    rotation: reading.rotation,
    questions: questions.map(({ number, box }, index) => ({
      number,
      outline: cornersOf(box),
      text: texts[index],
    })),
  };
}

export async function readPhoto(
  { scanner, reader }: Tools,
  input: PhotoInput,
  framing: Framing,
): Promise<PhotoReading> {
  const { photo } = await scanner.measure(input);
  const { rotation, questions } = await readAll(reader, await pageToRead(scanner, input, framing));
  const inPhoto = (outline: Point[]): Point[] =>
    carryOutline(outline, photo, { ...framing, rotation }, WHOLE_PHOTO).map(([x, y]) => [
      Math.round(x * photo.width),
      Math.round(y * photo.height),
    ]);
  return {
    rotation,
    questions: questions.map((question) => ({ ...question, outline: inPhoto(question.outline) })),
  };
}

/** A long screenshot, part by part. The parts overlap, and a question counts where it first shows. */
export async function readSlices(
  { scanner, reader }: Tools,
  input: PhotoInput,
  slices: Rect[],
): Promise<PhotoReading> {
  const all: PhotoQuestion[] = [];
  for (const part of slices) {
    const { questions } = await readAll(reader, await pixelsOf(await scanner.slice(input, part)));
    const seenUntil = all.at(-1)?.outline[2][1] ?? 0;
    for (const question of questions) {
      const outline = question.outline.map(([x, y]): Point => [
        Math.round(part.x + x * part.width),
        Math.round(part.y + y * part.height),
      ]);
      if (outline[2][1] > seenUntil + 1) all.push({ ...question, outline });
    }
  }
  return { rotation: 0, questions: all };
}
