// Finds which way up a page is, from its lines of text.
import type { Pixels } from '@mistake-journal/scanner';
import type { RunModel } from '../models';
import { detectLines } from '../ocr/detect';
import { lengthOf, sampleLine } from '../ocr/sampling';
import type { LineShape } from '../reading';
import { runsAcross } from './sheet';

const STRIP = { width: 192, height: 48 };
const GLANCE_AREA = 640 * 448;
const SAMPLES = 10;
/** So many samples are enough when they all agree. */
const ENOUGH = 4;

const lettersIn = (line: LineShape): number => lengthOf(line) / line.height;

export function isSideways(lines: LineShape[]): boolean {
  const long = lines.filter((line) => lettersIn(line) > 4);
  return long.reduce((sum, line) => sum + (runsAcross(line) ? -1 : 1) * lettersIn(line), 0) > 0;
}

function longestLines(lines: LineShape[], count: number): LineShape[] {
  return lines
    .filter(runsAcross)
    .sort((a, b) => lettersIn(b) - lettersIn(a))
    .slice(0, count);
}

/** The share of the longest lines that look upside down. The network knows Chinese and Latin. */
export async function upsideDownShare(
  run: RunModel,
  page: Pixels,
  lines: LineShape[],
): Promise<number> {
  const longest = longestLines(lines, SAMPLES).filter((line) => lettersIn(line) > 3);
  if (longest.length === 0) return 0;
  let sum = 0;
  for (let sample = 0; sample < SAMPLES; sample++) {
    const line = longest[sample % longest.length];
    const scale = (1.25 * line.height) / STRIP.height;
    const from = (Math.max(0, lengthOf(line) - STRIP.width * scale) * (sample + 0.5)) / SAMPLES;
    sum += (await run('line-turner.onnx', sampleLine(page, line, from, scale, STRIP))).data[1];
    if (sample === ENOUGH - 1 && Math.min(sum, ENOUGH - sum) < 0.2) return sum / ENOUGH;
  }
  return sum / SAMPLES;
}

/** From a glance at a small copy. A page without text counts as upright. */
export async function isPlainlyUpright(run: RunModel, page: Pixels): Promise<boolean> {
  const lines = await detectLines(run, page, GLANCE_AREA);
  return !isSideways(lines) && (await upsideDownShare(run, page, lines)) < 0.15;
}
