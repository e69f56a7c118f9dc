// Measures the ink in the picture that an image element shows.
import type { Point, Rect } from '@mistake-journal/shared';
import { expect, type Locator } from '@playwright/test';

/** A generated question's print, answer and marking, in fractions of the image cut from its page. */
export function inRegion(question, region: Rect): Record<'printed' | 'answer' | 'marking', Rect> {
  const carry = ({ x, y, width, height }: Rect): Rect => ({
    x: (x - region.x) / region.width,
    y: (y - region.y) / region.height,
    width: width / region.width,
    height: height / region.height,
  });
  const { printed, answer, marking } = question;
  return { printed: carry(printed), answer: carry(answer), marking: carry(marking) };
}

/** Each pixel of a part that is not paper, as [x, y, isRed], and how many pixels the part has. */
function inkIn(image: Locator, part: Rect): Promise<{ spots: number[][]; area: number }> {
  return image.last().evaluate(async (element: HTMLImageElement, { x, y, width, height }) => {
    await element.decode();
    const { naturalWidth: across, naturalHeight: down } = element;
    const context = new OffscreenCanvas(across, down).getContext('2d');
    context.drawImage(element, 0, 0);
    const seen = context.getImageData(x * across, y * down, width * across, height * down);
    const spots = [];
    for (let at = 0; at < seen.data.length / 4; at += 1) {
      const [red, green, , opacity] = seen.data.subarray(4 * at, 4 * at + 4);
      const place = [x + (at % seen.width) / across, y + Math.floor(at / seen.width) / down];
      if (opacity && green < 190) spots.push([...place, Number(red - green > 60)]);
    }
    return { spots, area: seen.data.length / 4 };
  }, part);
}

export async function inkOf(image: Locator, part: Rect): Promise<{ dark: number; red: number }> {
  const { spots, area } = await inkIn(image, part);
  return { dark: spots.length / area, red: spots.filter(([, , isRed]) => isRed).length / area };
}

/** The ink in a part that lies nearest to a point. */
export async function inkPoint(image: Locator, part: Rect, [x, y]: Point): Promise<Point> {
  const apart = ([atX, atY]: number[]): number => Math.hypot(atX - x, atY - y);
  const [[atX, atY]] = (await inkIn(image, part)).spots.sort((a, b) => apart(a) - apart(b));
  return [atX, atY];
}

export async function expectUnwritten(image: Locator, { printed, answer }): Promise<void> {
  await expect.poll(async () => (await inkOf(image, answer)).dark).toBeLessThan(0.004);
  expect((await inkOf(image, printed)).dark).toBeGreaterThan(0.02);
}
