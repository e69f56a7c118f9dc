// Finds the marks of options where writing touched one, so that all can be redrawn alike.
import { quantile, type Pixels } from '@mistake-journal/scanner';
import type { OptionMark, Rect } from '@mistake-journal/shared';
import { textOf, type Recognise } from '../ocr/recognise';
import type { LineShape } from '../reading';
import { CIRCLED, labelsOn, RING, writtenOnSeries, type Label } from './optionSeries';
import { patchesOf, type Patch } from './planes';
import { prepare } from './prepare';
import type { WritingMask } from './strokes';

/** Ink is darker than this share of the paper. */
const INK = 0.7;

/** Half the width of a label, in heights of its line. */
const halfWidthOf = ({ text }: Label): number => (text.length > 1 ? 0.7 : 0.4);

/** The values of one channel in a box around the label, whose corner is returned with them. */
function around(picture: Pixels | WritingMask, label: Label, margin: number) {
  const channels = picture.data.length / (picture.width * picture.height);
  const width = Math.ceil(2 * (halfWidthOf(label) + margin) * label.height);
  const height = Math.ceil(2 * (0.4 + margin) * label.height);
  const [x, y] = [Math.round(label.x - width / 2), Math.round(label.y - height / 2)];
  const values = Uint8Array.from({ length: width * height }, (_, at) => {
    const column = Math.min(Math.max(x + (at % width), 0), picture.width - 1);
    const row = Math.min(Math.max(y + Math.floor(at / width), 0), picture.height - 1);
    return picture.data[(row * picture.width + column) * channels];
  });
  return { x, y, width, height, values };
}

/** The box of the ink that is centred on the label, which leaves out the stop beside it. */
function inkOf(blank: Pixels, label: Label): Rect | null {
  const box = around(blank, label, 0.5);
  const paper = quantile(box.values, 0.8);
  const parts = patchesOf(box, (at) => box.values[at] < INK * paper).filter(
    ({ x, y, width, height }) =>
      height > 0.25 * label.height &&
      Math.abs(x + (width - box.width) / 2) < halfWidthOf(label) * label.height &&
      Math.abs(y + (height - box.height) / 2) < 0.4 * label.height,
  );
  if (parts.length === 0) return null;
  const [left, top] = [Math.min(...parts.map(({ x }) => x)), Math.min(...parts.map(({ y }) => y))];
  return {
    x: box.x + left,
    y: box.y + top,
    width: Math.max(...parts.map(({ x, width }) => x + width)) - left,
    height: Math.max(...parts.map(({ y, height }) => y + height)) - top,
  };
}

const SECTORS = 16;

/** A thin circle with nothing outside it. */
function isRing({ pixels, x, y, width, height }: Patch, stride: number): boolean {
  if (Math.abs(width / height - 1) > 0.2) return false;
  const sectors = new Set<number>();
  for (const at of pixels) {
    const across = (2 * ((at % stride) - x) + 1) / width - 1;
    const down = (2 * (Math.floor(at / stride) - y) + 1) / height - 1;
    const radius = Math.hypot(across, down);
    if (radius > 1.16) return false;
    if (radius > 0.8) sectors.add(Math.floor((Math.atan2(down, across) / Math.PI / 2) * SECTORS));
  }
  return sectors.size >= SECTORS;
}

/** Circled digits are found by their shape, as the recogniser drops many of them. */
function ringsOn(blank: Pixels): Label[] {
  const page = prepare(blank);
  if (!page) return [];
  const scale = blank.width / page.width;
  return patchesOf(page, (at) => page.darkness[at] > 0.25)
    .filter((patch) => patch.height > 0.8 * page.characterHeight && isRing(patch, page.width))
    .map(({ x, y, width, height }) => ({
      text: RING,
      x: (x + width / 2) * scale,
      y: (y + height / 2) * scale,
      height: 1.15 * height * scale,
    }));
}

/** The share of the type's size that a label's ink is tall. */
const inkShareOf = ({ text }: Label): number => (/^[A-E]$/.test(text) ? 0.7 : 0.92);
const STOP_WIDTH = 0.25;

/** All get the size that is usual among them, as what is left of a tick would enlarge one. */
function marksOf(blank: Pixels, labels: Label[]): OptionMark[] {
  const inks = labels.map((label) => inkOf(blank, label));
  const measured = inks.filter((ink) => ink !== null);
  if (measured.length < 2) return [];
  const usual = (side: 'width' | 'height') =>
    quantile(
      measured.map((ink) => ink[side]),
      0.4,
    );
  const [width, height] = [usual('width'), usual('height')];
  const isUsual = (ink: Rect) =>
    Math.abs(ink.width / width - 1) < 0.3 && Math.abs(ink.height / height - 1) < 0.3;
  const typeSize = height / inkShareOf(labels[0]);
  const hasStops = labels.filter(({ hasStop }) => hasStop).length > 1;
  return labels.map((label, index) => {
    const ink = inks[index];
    const box = ink && isUsual(ink) ? ink : { ...label, width: 0, height: 0 };
    const rect = {
      x: (box.x + (box.width - width) / 2) / blank.width,
      y: (box.y + (box.height - typeSize) / 2) / blank.height,
      width: (width + (hasStops ? STOP_WIDTH * typeSize : 0)) / blank.width,
      height: typeSize / blank.height,
    };
    return { label: hasStops ? `${label.text}.` : label.text, rect };
  });
}

/** In heights of a line. */
const OPENING = 2.5;

/** Options start a line, so only a line that starts like one is read to its end. */
async function readLabels(recognise: Recognise, blank: Pixels, line: LineShape): Promise<Label[]> {
  const opening = await recognise(blank, line, 0, OPENING * line.height);
  const isOption = /^[(（]?[A-Ea-e](?![a-z])/.test(textOf(opening).trim());
  return isOption ? labelsOn({ ...line, letters: await recognise(blank, line) }) : [];
}

/** `blank` is the picture with the mask painted over. */
export async function findOptionMarks(
  recognise: Recognise,
  blank: Pixels,
  mask: WritingMask,
  lines: LineShape[],
): Promise<OptionMark[]> {
  const labels = ringsOn(blank);
  for (const line of lines) labels.push(...(await readLabels(recognise, blank, line)));
  // A circle that is guessed on bare paper would shift the numbers of all the others.
  const isWrittenOn = (label: Label) =>
    around(mask, label, 0.05).values.includes(255) &&
    (!CIRCLED.includes(label.text) || inkOf(blank, label) !== null);
  return writtenOnSeries(labels, isWrittenOn).flatMap((series) => marksOf(blank, series));
}
