import { examPage, photographed } from '@mistake-journal/scanner/testing';
import sharp from 'sharp';
import { describe, expect, test } from 'vitest';
import { ringedOption } from '../../testing/ringedOption';
import { pixelsOf } from '../cli/questions';
import { createJobs } from '../jobs';
import { nodeRuntime } from '../node/runtime';
import { greyAt } from './paint';

const { findWriting } = createJobs(nodeRuntime);
const decoded = (bytes) => pixelsOf({ bytes });

/** The share of the ink in a part of the picture that the mask takes. */
function inkTaken(picture, mask, rect) {
  const { width, height } = picture;
  const ink = [];
  for (let y = Math.ceil(rect.y * height); y < (rect.y + rect.height) * height; y++)
    for (let x = Math.ceil(rect.x * width); x < (rect.x + rect.width) * width; x++)
      if (greyAt(picture, y * width + x) < 170) ink.push(mask.data[y * width + x]);
  return ink.filter(Boolean).length / ink.length;
}

describe('with the shipped network', { timeout: 240_000 }, () => {
  test('pencilled answers and red marks go, and print stays', async () => {
    const page = await examPage({ seed: 3, width: 1300, questions: 2, pen: 'pencil' });
    const picture = await decoded(page.png);
    const { mask, isHandwritten } = await findWriting(picture);
    expect(isHandwritten).toBe(false);
    for (const { printed, answer, marking } of page.questions) {
      expect(inkTaken(picture, mask, printed)).toBeLessThan(0.03);
      expect(inkTaken(picture, mask, answer)).toBeGreaterThan(0.9);
      expect(inkTaken(picture, mask, marking)).toBeGreaterThan(0.9);
    }
  });

  test('an unwritten page loses nothing, as a photo or as a light or dark screenshot', async () => {
    const page = await examPage({ seed: 5, width: 1100, marked: false });
    const dark = await sharp(page.png).negate({ alpha: false }).toBuffer();
    for (const image of [(await photographed(page)).jpeg, page.png, dark]) {
      const { mask, ...found } = await findWriting(await decoded(image));
      expect(mask.data.includes(255)).toBe(false);
      expect(found).toEqual({ isHandwritten: false });
    }
  });

  test('a ringed option gives the marks of all its fellows', async () => {
    const { png, marks } = await ringedOption();
    const { optionMarks } = await findWriting(await decoded(png));
    expect(optionMarks.map(({ label }) => label)).toEqual(['A.', 'B.', 'C.', 'D.']);
    optionMarks.forEach(({ rect }, row) => {
      const { x, y, height } = marks[row];
      expect(Math.abs(rect.x - x)).toBeLessThan(0.008);
      expect(Math.abs(rect.y + rect.height / 2 - y - height / 2)).toBeLessThan(height / 4);
    });
  });

  test('a picture of writing alone is handwritten', async () => {
    const { png, width, height, questions } = await examPage({ seed: 3, width: 1300 });
    const { x, y, ...size } = questions[0].answer;
    const part = {
      left: Math.floor(x * width),
      top: Math.floor(y * height),
      width: Math.ceil(size.width * width),
      height: Math.ceil(size.height * height),
    };
    const found = await findWriting(await decoded(await sharp(png).extract(part).toBuffer()));
    expect(found.isHandwritten).toBe(true);
  });

  test.each([
    [1, 1],
    [2, 2],
    [2000, 3],
  ])('a blank of %i by %i has no writing', async (width, height) => {
    const data = new Uint8Array(4 * width * height).fill(255);
    const { mask } = await findWriting({ width, height, data });
    expect(mask).toEqual({ width, height, data: new Uint8Array(width * height) });
  });
});
