// Makes a page look as the network knows pages: evenly lit, and with characters of one height.
import { measurePaperColour, quantile, type Pixels } from '@mistake-journal/scanner';
import type { Size } from '@mistake-journal/shared';
import { samplePage } from '../ocr/sampling';
import { patchesOf, type Plane } from './planes';

export interface Colours extends Size {
  /** Red, green and blue planes, as shares of the paper's colour. */
  colours: Float32Array;
}

export interface EvenPage extends Colours {
  /** From 0 on paper to 1, in the colour that the ink takes most of. */
  darkness: Float32Array;
  characterHeight: number;
  /** The same page at another scale. */
  rescaled(by: number): Colours;
}

const CHARACTER_HEIGHT = 19;
const LIGHT_AREA = 400 * 300;
const SURVEY_AREA = 1300 * 1000;
/** Bounds the time that a page of tiny print takes. */
const LARGEST_AREA = 2_600_000;
const MOST_ZOOM = 2;
const DARK = 0.3;
const FEWEST_CHARACTERS = 6;

const scaleFor = ({ width, height }: Size, area: number): number =>
  Math.sqrt(area / (width * height));

const scaled = ({ width, height }: Size, scale: number): Size => ({
  width: Math.max(2, Math.round(width * scale)),
  height: Math.max(2, Math.round(height * scale)),
});

function smallCopy(page: Pixels): Pixels {
  const size = scaled(page, Math.min(1, scaleFor(page, LIGHT_AREA)));
  const { data } = samplePage(page, size);
  const area = size.width * size.height;
  const bytes = Uint8Array.from({ length: area * 4 }, (_, at) =>
    at % 4 === 3 ? 255 : data[(2 - (at % 4)) * area + (at >> 2)] * 127.5 + 128,
  );
  return { ...size, data: bytes };
}

function evened(page: Pixels, paper: Pixels, scale: number): Colours & Pick<EvenPage, 'darkness'> {
  const size = scaled(page, scale);
  const area = size.width * size.height;
  const seen = samplePage(page, size).data;
  const blank = samplePage(paper, size).data;
  const colours = new Float32Array(3 * area);
  const darkness = new Float32Array(area);
  for (let channel = 0; channel < 3; channel++)
    for (let at = 0, from = (2 - channel) * area; at < area; at++, from++) {
      const share = Math.min((seen[from] + 1) / (blank[from] + 1), 1);
      colours[channel * area + at] = share;
      darkness[at] = Math.max(darkness[at], 1 - share);
    }
  return { ...size, colours, darkness };
}

/** The height of the taller blots that are shaped like characters; null where there are few. */
function characterHeightOf(darkness: Plane): number | null {
  const heights = patchesOf(darkness, (at) => darkness.data[at] > DARK)
    .filter(({ width, height }) => height > 5 && width < 3 * height && height < 4 * width)
    .map(({ height }) => height);
  return heights.length < FEWEST_CHARACTERS ? null : quantile(heights, 0.75);
}

/** Null for light marks on a dark ground, which is a screen and not paper. */
export function prepare(page: Pixels): EvenPage | null {
  const paper = measurePaperColour(smallCopy(page));
  if (!paper) return null;
  const surveyScale = Math.min(1, scaleFor(page, SURVEY_AREA));
  const survey = evened(page, paper, surveyScale);
  const surveyed = characterHeightOf({ ...survey, data: survey.darkness }) ?? CHARACTER_HEIGHT;
  const height = surveyed / surveyScale;
  const scale = Math.min(CHARACTER_HEIGHT / height, MOST_ZOOM, scaleFor(page, LARGEST_AREA));
  return {
    ...evened(page, paper, scale),
    characterHeight: height * scale,
    rescaled: (by) => evened(page, paper, scale * by),
  };
}
