// A double tap with a real finger's events, as quick on a busy machine as on an idle one.
import { expect, type Locator } from '@playwright/test';

const HELD_MS = 30;
const APART_MS = 150;

/**
 * The second tap is sent to the same point once `effect` shows, which is when it can do most harm.
 * However long that takes, the events' own times put it straight after the first.
 */
export async function doubleTap(target: Locator, effect: Locator): Promise<void> {
  const page = target.page();
  await target.click({ trial: true });
  const box = (await target.boundingBox())!;
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
  const devtools = await page.context().newCDPSession(page);
  const start = Date.now();
  const send = (type: 'touchStart' | 'touchEnd', after: number) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: type === 'touchStart' ? [point] : [],
      timestamp: (start + after) / 1000,
    });
  await send('touchStart', 0);
  await send('touchEnd', HELD_MS);
  await expect(effect).toBeVisible();
  await send('touchStart', APART_MS);
  await send('touchEnd', APART_MS + HELD_MS);
  await page.evaluate(() => new Promise((done) => requestAnimationFrame(() => setTimeout(done))));
  await devtools.detach();
}
