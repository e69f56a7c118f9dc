import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { examPage, photographed, seededRandom, smallCopy } from '../../testing';
import { runToEnd } from '../steps';
import { findSkew, SKEW_LONG_EDGE } from './findSkew';

const skewOf = async (image) => runToEnd(findSkew(await smallCopy(image, SKEW_LONG_EDGE)));
const latin = await examPage({ width: 900 });
const cjk = await examPage({ width: 900, seed: 2, columns: 2, script: 'cjk' });
const closeUp = (page, options) =>
  photographed(page, { width: 600, height: 800, fill: 1.6, tiltX: 0, tiltY: 0, ...options });

function greyPixels(width, height, levelAt) {
  const data = new Uint8Array(width * height * 4).fill(255);
  for (let pixel = 0; pixel < width * height; pixel++) {
    data.fill(levelAt(pixel % width, Math.floor(pixel / width)), pixel * 4, pixel * 4 + 3);
  }
  return { data, width, height };
}

describe('findSkew', () => {
  it.each([-43, -27.5, -6.3, -1.2, 0.9, 14.8, 36])(
    'measures a close-up turned by %s° to within 0.5°, under a deep shadow',
    async (roll) => {
      for (const page of [latin, cjk]) {
        const { skew, fan } = await skewOf((await closeUp(page, { roll, shadow: 0.6 })).jpeg);
        expect(Math.abs(skew - roll)).toBeLessThan(0.5);
        expect(fan).toBeUndefined();
      }
    },
  );

  it.each([
    [97, 7],
    [-94, -4],
    [183, 3],
    [58, -32],
  ])('measures a page turned by %s° from its nearest quarter turn', async (roll, expected) => {
    const { skew } = await skewOf((await closeUp(latin, { roll })).jpeg);
    expect(Math.abs(skew - expected)).toBeLessThan(0.5);
  });

  it('leaves a straight screenshot exactly as it is, in a light or a dark theme', async () => {
    for (const { png } of [latin, cjk]) {
      expect(await skewOf(png)).toEqual({ skew: 0 });
      expect(await skewOf(await sharp(png).negate().toBuffer())).toEqual({ skew: 0 });
    }
  });

  it('follows the text and not a crooked rule beside it', async () => {
    const rule = '<path d="M0 0 130 1273M0 1100 900 1230" stroke="#000" stroke-width="5"/>';
    const input = Buffer.from(`<svg width="900" height="1273">${rule}</svg>`);
    expect(await skewOf(await sharp(latin.png).composite([{ input }]).toBuffer())).toEqual({
      skew: 0,
    });
  });

  it('measures how lines fan out in perspective, upright and sideways', async () => {
    const photo = await closeUp(cjk, { fill: 1.25, tiltY: 10, roll: 4 });
    const slopeAt = (y) => {
      const [[x0, y0], [x1, y1]] = [photo.locate([0.3, y]), photo.locate([0.7, y])];
      return (Math.atan2((y1 - y0) * photo.height, (x1 - x0) * photo.width) * 180) / Math.PI;
    };
    const drop = photo.locate([0.5, 0.6])[1] - photo.locate([0.5, 0.4])[1];
    const growth = (slopeAt(0.6) - slopeAt(0.4)) / drop;

    const upright = await skewOf(photo.jpeg);
    expect(Math.abs(upright.skew - 4)).toBeLessThan(0.5);
    expect(upright.fan[0]).toBe(0);
    expect(Math.abs(upright.fan[1] - growth)).toBeLessThan(2);
    const sideways = await skewOf(await sharp(photo.jpeg).rotate(90).toBuffer());
    expect(Math.abs(sideways.fan[0] + growth)).toBeLessThan(2);
  });

  it('gives 0 for blank paper, noise and a single pixel', () => {
    const random = seededRandom(1);
    for (const pixels of [
      greyPixels(384, 512, (x) => 230 - x / 4),
      greyPixels(384, 512, () => random.whole(0, 255)),
      greyPixels(1, 1, () => 0),
    ]) {
      expect(runToEnd(findSkew(pixels))).toEqual({ skew: 0 });
    }
  });
});
