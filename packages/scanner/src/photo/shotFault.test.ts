import sharp from 'sharp';
import { expect, test } from 'vitest';
import { examPage, photographed, smallCopy } from '../../testing';
import { runToEnd } from '../steps';
import { SHOT_LONG_EDGE, findShotFault } from './shotFault';

const page = await examPage({ seed: 3, width: 900 });
const { jpeg } = await photographed(page, { width: 768, height: 1024, fill: 1, shadow: 0.5 });
const faultOf = async (image) =>
  runToEnd(findShotFault(await smallCopy(await image.toBuffer(), SHOT_LONG_EDGE)));

test('a sharp shot, a screenshot, a bright one and blank paper have no fault', async () => {
  const blank = sharp({ create: { width: 300, height: 400, channels: 3, background: '#ccc' } });
  for (const image of [sharp(jpeg), sharp(page.png), sharp(jpeg).linear(1.3), blank.png()])
    expect(await faultOf(image)).toBeNull();
});

test('a shot that is out of focus or shaken is blurred', async () => {
  const kernel = Array.from({ length: 33 }, (_, at) => Number(at >= 11 && at < 22));
  expect(await faultOf(sharp(jpeg).blur(2.5))).toBe('blurred');
  expect(await faultOf(sharp(jpeg).convolve({ width: 11, height: 3, kernel }))).toBe('blurred');
});

test('a reflection that washes out writing is glare', async () => {
  const indoors = await sharp(jpeg).linear(0.85).toBuffer();
  const input = Buffer.from(`<svg width="768" height="1024">
    <radialGradient id="g"><stop offset="0.3" stop-color="#fff"/><stop offset="1" stop-color="#000"/></radialGradient>
    <circle cx="330" cy="330" r="200" fill="url(#g)"/></svg>`);
  expect(await faultOf(sharp(indoors).composite([{ input, blend: 'add' }]))).toBe('glare');
});
