// Steps that put questions into the journal as a learner does.
import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page | Locator, name: string | RegExp): Locator =>
  page.getByRole('button', { name, exact: true });

export const field = (page: Page, name: string): Locator =>
  page.getByRole('textbox', { name, exact: true });

/** Presses Save, waits for the question's detail, and gives its id. */
export async function saveForm(page: Page): Promise<string> {
  await button(page, 'Save').click();
  // Saving waits for photos that are still being scanned.
  await expect(page).toHaveURL(/\/question\//, { timeout: 60_000 });
  return /\/question\/([\w-]+)/.exec(page.url())![1];
}

/** From a screen with an Add button to the new question's detail. Keys are the fields' names. */
export async function addTypedQuestion(page: Page, texts: Record<string, string>): Promise<string> {
  await button(page, 'Add').click();
  for (const [name, text] of Object.entries(texts)) await field(page, name).fill(text);
  return saveForm(page);
}

export type PhotoFile = { name: string; mimeType: string; buffer: Buffer };

export const jpegFile = (bytes: Uint8Array, name = 'photo.jpg'): PhotoFile => ({
  name,
  mimeType: 'image/jpeg',
  buffer: Buffer.from(bytes),
});

/** Presses a button that opens the photo library, and picks the files there. */
export async function pickPhotos(
  page: Page,
  files: PhotoFile[] | string[],
  buttonName: string | RegExp = 'Choose photos',
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await button(page, buttonName).click();
  await (await chooser).setFiles(files);
}

type Fractions = readonly [x: number, y: number];

/** Raw touches and mouse moves, unlike a locator's, do not wait out the guard against double taps. */
export const afterLastTap = (page: Page): Promise<void> =>
  expect(page.getByTestId('tap-shield')).toHaveCount(0);

/** Touches an element with one finger: a tap for one point, a drag for more. */
export async function touch(target: Locator, ...points: Fractions[]): Promise<void> {
  const STEPS = 4;
  await expect(target).toBeVisible();
  await afterLastTap(target.page());
  const box = await target.boundingBox();
  if (!box) throw new Error('The element is not on the screen.');
  const devtools = await target.page().context().newCDPSession(target.page());
  const send = (type: 'touchStart' | 'touchMove', [x, y]: Fractions) =>
    devtools.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: [{ x: box.x + x * box.width, y: box.y + y * box.height }],
    });
  await send('touchStart', points[0]);
  for (const [index, [toX, toY]] of points.slice(1).entries()) {
    const [x, y] = points[index];
    for (let step = 1; step <= STEPS; step += 1) {
      await send('touchMove', [x + ((toX - x) * step) / STEPS, y + ((toY - y) * step) / STEPS]);
    }
  }
  await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await devtools.detach();
}
