// The jobs that turn found handwriting and its corrections into pictures.
/// <reference lib="dom" />
import { quantile, type Pixels } from '@mistake-journal/scanner';
import type { Correction, OptionMark, Point, Rect } from '@mistake-journal/shared';
import { LIMITS } from '@mistake-journal/shared';
import type { ReaderJobs } from '../jobs';
import { correct, correctionAt, isInkAt, type Sheet } from '../writing/corrections';
import type { FoundWriting } from '../writing/findWriting';
import { emptyMask, maskBetween, maskInRegion, runsOf, type MaskRuns } from '../writing/masks';
import { isColouredAt, paintOver, paperUnder, type Paper } from '../writing/paint';
import type { WritingMask } from '../writing/strokes';
import { encodePicture } from './canvas';

export type PageWriting = Omit<FoundWriting, 'mask'> & { runs: MaskRuns };

export interface HidingPlan {
  /** The model's mask of the page, and where on it the image lies. */
  found?: { runs: MaskRuns; region: Rect };
  corrections: Correction[];
  /** To be wiped and drawn anew, all alike. */
  optionMarks?: OptionMark[];
}

export interface BlankImage {
  /** Absent where nothing is hidden. */
  jpeg?: Uint8Array;
  paper: string;
  hasColouredPen: boolean;
  /** Next to no ink is left. */
  isEmptied: boolean;
}

/** After the image: the blank that stands in for `plan.found`, and the image in colour. */
type Sources = [image: Pixels, blank: Pixels | undefined, colour: Pixels | undefined];

export interface WritingJobs {
  findWritingRuns(page: Pixels): Promise<PageWriting>;
  paintBlank(plan: HidingPlan, ...sources: Sources): Promise<BlankImage>;
  /** A PNG that is clear but for the paper around what will be hidden. */
  paintTint(plan: HidingPlan, colour: number[], ...sources: Sources): Promise<Uint8Array>;
  /** `reach` is a fraction of the long edge. */
  correctionAt(
    plan: HidingPlan,
    at: Point,
    reach: number,
    ...sources: Sources
  ): Promise<Correction | null>;
}

const PEN_COLOUR = 30;
const FEWEST_PEN_PIXELS = 40;
const LEAST_INK_LEFT = 0.03;
/** An option's mark is wiped this much wider, as a share of its height, for what a ring left. */
const MARK_MARGIN = 0.2;

function sheetOf({ found, corrections }: HidingPlan, [image, blank, colour]: Sources) {
  const picture = colour?.width === image.width && colour.height === image.height ? colour : image;
  const mask = found
    ? maskInRegion(found.runs, found.region, image)
    : blank
      ? maskBetween(image, blank)
      : emptyMask(image);
  const sheet: Sheet = { picture, mask, paper: paperUnder(picture, mask) };
  return { sheet, restored: correct(sheet, corrections) };
}

function wipe({ width, height, data }: WritingMask, { rect }: OptionMark): void {
  const margin = MARK_MARGIN * rect.height * height;
  const from = Math.max(Math.round(rect.x * width - margin), 0);
  const to = Math.min(Math.round((rect.x + rect.width) * width + margin), width);
  const top = Math.max(Math.round(rect.y * height - margin), 0);
  for (let row = top; row < (rect.y + rect.height) * height + margin; row++)
    data.fill(1, row * width + from, row * width + to);
}

function drawMarks(context: OffscreenCanvasRenderingContext2D, marks: OptionMark[]): void {
  const { width, height } = context.canvas;
  const size = quantile(
    marks.map(({ rect }) => rect.height * height),
    0.5,
  );
  Object.assign(context, { font: `${size}px serif`, textAlign: 'center', textBaseline: 'middle' });
  for (const { label, rect } of marks)
    context.fillText(label, (rect.x + rect.width / 2) * width, (rect.y + rect.height / 2) * height);
}

const hexOf = (paper: Paper): string =>
  `#${paper
    .map(({ data }) =>
      Math.round(quantile([...data], 0.5))
        .toString(16)
        .padStart(2, '0'),
    )
    .join('')}`;

function inkOf(sheet: Sheet): { hidden: number; left: number; coloured: number } {
  const ink = { hidden: 0, left: 0, coloured: 0 };
  sheet.mask.data.forEach((isHidden, at) => {
    if (!isInkAt(sheet, at)) return;
    ink[isHidden ? 'hidden' : 'left'] += 1;
    if (isHidden && isColouredAt(sheet.picture, at, PEN_COLOUR)) ink.coloured += 1;
  });
  return ink;
}

export function createWritingJobs(jobs: ReaderJobs): WritingJobs {
  return {
    async findWritingRuns(page) {
      const { mask, ...found } = await jobs.findWriting(page);
      return { ...found, runs: runsOf(mask) };
    },

    async paintBlank(plan, ...sources) {
      const [image, blank = image] = sources;
      const { sheet, restored } = sheetOf(plan, sources);
      const { hidden, left, coloured } = inkOf(sheet);
      const { optionMarks = [] } = plan;
      optionMarks.forEach((mark) => wipe(sheet.mask, mark));
      // Starting from the earlier blank keeps its faint strokes hidden, which no difference shows.
      const ground = {
        ...blank,
        data: blank.data.map((level, at) => (restored.data[at >> 2] ? image.data[at] : level)),
      };
      const paper = paperUnder(ground, sheet.mask);
      const format = { type: 'image/jpeg', quality: LIMITS.jpegQuality };
      const finish = (context: OffscreenCanvasRenderingContext2D): void =>
        void (optionMarks.length > 0 && drawMarks(context, optionMarks));
      return {
        jpeg: sheet.mask.data.some(Boolean)
          ? await encodePicture(paintOver(ground, sheet.mask, paper), format, finish)
          : undefined,
        paper: hexOf(paper),
        hasColouredPen: coloured >= FEWEST_PEN_PIXELS,
        isEmptied: left < LEAST_INK_LEFT * hidden,
      };
    },

    async paintTint(plan, colour, ...sources) {
      const { sheet } = sheetOf(plan, sources);
      const { width, height, data: mask } = sheet.mask;
      const data = new Uint8Array(4 * mask.length);
      // The strokes keep their own colour, since the teacher's red is how mistakes are found.
      mask.forEach((isHidden, at) => isHidden && !isInkAt(sheet, at) && data.set(colour, 4 * at));
      return encodePicture({ width, height, data }, { type: 'image/png' });
    },

    correctionAt: async (plan, at, reach, ...sources) =>
      correctionAt(sheetOf(plan, sources).sheet, at, reach),
  };
}
