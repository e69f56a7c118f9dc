// Steps for driving the crop editor and reading what it saved.
import type { TestAccount } from '@mistake-journal/api/testing';
import { pictureOf, type Picture } from '@mistake-journal/scanner/testing';
import type { ImageInfo, Point } from '@mistake-journal/shared';
import type { Locator, Page } from '@playwright/test';
import { button, expect, jpegFile, pickPhotos, saveForm } from '../support';
import { afterLastTap } from '../support/capture';

export const CORNERS = ['Top left', 'Top right', 'Bottom right', 'Bottom left'].map(
  (name) => `${name} corner`,
);

export const handle = (page: Page, name: string): Locator => page.getByRole('slider', { name });

export async function openEditor(page: Page, photo: Uint8Array): Promise<void> {
  await button(page, 'Add').click();
  await button(page, 'Scan').click();
  await pickPhotos(page, [jpegFile(photo)], 'Library');
  await expect(handle(page, CORNERS[0])).toBeVisible();
}

export async function boxOf(target: Locator) {
  const box = await target.boundingBox();
  if (!box) throw new Error('The element is not on the screen.');
  return box;
}

/** Where a handle is, in fractions of the shown photo. */
export async function placeOf(page: Page, name: string): Promise<Point> {
  const [knob, photo] = await Promise.all(
    [handle(page, name), page.getByTestId('crop-photo')].map(boxOf),
  );
  return [
    (knob.x + knob.width / 2 - photo.x) / photo.width,
    (knob.y + knob.height / 2 - photo.y) / photo.height,
  ];
}

export async function expectHandleAt(page: Page, name: string, place: Point): Promise<void> {
  await expect
    .poll(() => placeOf(page, name))
    .toEqual(place.map((value) => expect.closeTo(value, 1.7)));
}

/** Presses on a handle and moves it; the caller lets go. */
export async function holdWithMouse(page: Page, name: string, to: Point): Promise<void> {
  const photo = await boxOf(page.getByTestId('crop-photo'));
  const onScreen = ([x, y]: Point) =>
    [photo.x + x * photo.width, photo.y + y * photo.height] as const;
  await afterLastTap(page);
  await page.mouse.move(...onScreen(await placeOf(page, name)));
  await page.mouse.down();
  await page.mouse.move(...onScreen(to), { steps: 5 });
}

export async function useScan(page: Page): Promise<void> {
  await button(page, 'Use scan').click();
  await expect(button(page, 'Use scan')).toBeHidden();
}

/** Saves the form, and gives its images as the server has them. */
export async function savedImages(
  page: Page,
  account: TestAccount,
): Promise<(ImageInfo & Picture & { bytes: Buffer })[]> {
  const savedAfter = Date.now();
  const id = await saveForm(page);
  const pulled = async () => {
    const { questions } = (await account.get('/sync/pull?since=0')).body;
    return questions.find(
      (question: { id: string; updatedAt: number }) =>
        question.id === id && question.updatedAt >= savedAfter,
    );
  };
  await expect.poll(pulled).toBeDefined();
  const images: ImageInfo[] = (await pulled()).imageInfo;
  return Promise.all(
    images.map(async (info) => {
      const download = () => account.get(`/media/${info.path}`);
      await expect.poll(async () => (await download()).status).toBe(200);
      const bytes = (await download()).body;
      return { ...info, ...(await pictureOf(bytes)), bytes };
    }),
  );
}
