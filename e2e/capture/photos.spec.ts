import { imagesOf } from '@mistake-journal/shared';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import {
  button,
  expect,
  expectAccessible,
  field,
  jpegFile,
  pickPhotos,
  saveForm,
  test,
  touch,
} from '../support';
import { examPhoto, savedQuestions, sheet } from './exam';
import { fillDisk, storedFiles } from './storage';

const plain = (width: number, height = 200) =>
  sharp({ create: { width, height, channels: 3, background: 'white' } });

/** Each is told from the others by its width: 301, 302 and so on. */
const photos = (count: number) =>
  Promise.all(
    Array.from({ length: count }, async (_, index) =>
      jpegFile(
        await plain(301 + index)
          .jpeg()
          .toBuffer(),
        `${index + 1}.jpg`,
      ),
    ),
  );

const tiles = (page: Page) => page.getByRole('radio', { name: /^Image \d+$/ });

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await button(page, 'Add').click();
});

test('check 3, multi-pick: 3 photos make 3 images, in the order given', async ({
  page,
  account,
}) => {
  await pickPhotos(page, await photos(3));
  await expect(tiles(page)).toHaveCount(3);
  await button(page, 'Move later').click();
  await saveForm(page);
  await expect(button(page, /^Zoom into question image/)).toHaveCount(3);
  const [question] = await savedQuestions(account, 1);
  expect(imagesOf(question).map(({ width }) => width)).toEqual([302, 301, 303]);
});

test('check 3, the cap: 12 photos keep the first 10, and those already there count', async ({
  page,
  account,
}) => {
  const twelve = await photos(12);
  await pickPhotos(page, twelve);
  await expect(page.getByText(/at most 10 images. Left out: the last 2 photos/)).toBeVisible();
  await expect(tiles(page)).toHaveCount(10);
  await button(page, 'Remove').click();
  await button(page, 'Remove').click();
  await pickPhotos(page, twelve.slice(0, 5));
  await expect(page.getByText(/Left out: the last 3 photos/)).toBeVisible();
  await saveForm(page);
  const [question] = await savedQuestions(account, 1);
  expect(imagesOf(question).map(({ width }) => width! - 300)).toEqual([
    3, 4, 5, 6, 7, 8, 9, 10, 1, 2,
  ]);
});

test('a bad file costs only itself, and is named', async ({ page }) => {
  const [first, second] = await photos(2);
  const notes = { name: 'notes.txt', mimeType: 'text/plain', buffer: Buffer.from('no picture') };
  await pickPhotos(page, [
    first,
    notes,
    jpegFile(second.buffer.subarray(0, 400), 'torn.jpg'),
    second,
  ]);
  await expect(page.getByRole('alert')).toContainText(/“notes.txt” is not an image.*“torn.jpg”/s);
  await expect(tiles(page)).toHaveCount(2);
  await expectAccessible(page);
});

test('a full disk gets a message, and the draft is saved once there is room', async ({
  page,
  account,
}) => {
  await field(page, 'Question').fill('Kept through it');
  const makeRoom = await fillDisk(page);
  await pickPhotos(page, await photos(1));
  await expect(page.getByText(/“1.jpg” could not be prepared.*out of storage/)).toBeVisible();
  await makeRoom();
  await button(page, 'Try again').click();
  await saveForm(page);
  expect(await savedQuestions(account, 1)).toMatchObject([
    { text: 'Kept through it', imageInfo: [{ width: 301 }] },
  ]);
});

test('pasted and dropped photos are added, and a long screenshot is cut up', async ({ page }) => {
  await expect(field(page, 'Question')).toBeVisible();
  for (const [type, picture] of [
    ['paste', plain(300)],
    ['drop', plain(600, 6000)],
  ] as const) {
    await page.evaluate(
      ([kind, bytes]) => {
        const data = new DataTransfer();
        data.items.add(new File([new Uint8Array(bytes)], 'picture.png', { type: 'image/png' }));
        const event =
          kind === 'paste'
            ? new ClipboardEvent(kind, { clipboardData: data })
            : new DragEvent(kind, { dataTransfer: data });
        document.dispatchEvent(event);
      },
      [type, [...(await picture.png().toBuffer())]] as const,
    );
  }
  await expect.poll(() => tiles(page).count()).toBeGreaterThan(3);
});

test('a cover stays on its pixels when the photo is turned, and removing can be undone', async ({
  page,
  account,
}) => {
  await pickPhotos(page, await photos(2));
  await button(page, 'Cover').click();
  await touch(sheet(page), [0.1, 0.6], [0.4, 0.9]);
  await expectAccessible(page);
  await button(page, 'Done').click();
  await button(page, 'Rotate').click();
  await expect(button(page, 'Rotate')).toBeEnabled();
  await button(page, 'Remove').click();
  await button(page, 'Undo').click();
  await tiles(page).last().click();
  await page.getByRole('switch', { name: 'Answer photo' }).click();
  await expect(page.getByRole('switch', { name: 'Answer photo' })).toBeChecked();
  await saveForm(page);

  const [turned, answer] = imagesOf((await savedQuestions(account, 1))[0]);
  expect(turned).toMatchObject({ width: 200, height: 301 });
  const corners = [
    [0.4, 0.1],
    [0.4, 0.4],
    [0.1, 0.4],
    [0.1, 0.1],
  ];
  expect(turned.covers[0].points).toEqual(
    corners.map((point) => point.map((value) => expect.closeTo(value, 2))),
  );
  expect(answer.role).toBe('answer');
});

test('Scan crops a shot, which survives a reload and a cancelled edit', async ({
  page,
  account,
  showToCamera,
}) => {
  await showToCamera((await examPhoto(1)).file.buffer);
  await button(page, 'Scan').click();
  await button(page, 'Take photo').click();
  await button(page, 'Use scan').click({ timeout: 60_000 });
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await page.reload();
  await expect(tiles(page)).toHaveCount(1);
  await saveForm(page);
  const [image] = imagesOf((await savedQuestions(account, 1))[0]);
  expect(image.recipe?.corners).toHaveLength(4);

  await button(page, 'Edit').click();
  await button(page, 'Remove').click();
  await pickPhotos(page, await photos(1));
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(button(page, 'Zoom into question image 1')).toBeVisible();
  await expect
    .poll(() => storedFiles(page))
    .toEqual(expect.arrayContaining([`images/${image.path}`, `sources/${image.source}`]));
  await expect
    .poll(async () => (await storedFiles(page)).filter((name) => name.startsWith('sources/')))
    .toHaveLength(1);
});

test('a bad photo takes none of the ten places', async ({ page, account }) => {
  const picked = await photos(11);
  picked[3] = jpegFile(picked[3].buffer.subarray(0, 400), 'torn.jpg');
  await pickPhotos(page, picked);
  await expect(page.getByText(/“torn.jpg”/)).toBeVisible();
  await saveForm(page);
  const [question] = await savedQuestions(account, 1);
  expect(imagesOf(question).map(({ width }) => width! - 300)).toEqual([
    1, 2, 3, 5, 6, 7, 8, 9, 10, 11,
  ]);

  await button(page, 'Zoom into question image 1').click();
  await touch(page.getByRole('img', { name: 'Image 1 of 10' }), [0.8, 0.5], [0.2, 0.5]);
  await touch(page.getByRole('img', { name: 'Image 2 of 10' }), [0.2, 0.5], [0.8, 0.5]);
  await expect(page.getByRole('heading', { name: 'Image 1 of 10' })).toBeVisible();
});

test('an answer photo alone is no question', async ({ page }) => {
  await pickPhotos(page, await photos(1));
  await page.getByRole('switch', { name: 'Answer photo' }).click();
  await expect(page.getByRole('switch', { name: 'Answer photo' })).toBeChecked();
  await button(page, 'Save').click();
  await expect(page.getByRole('alert')).toContainText('Every image is marked as the answer');
});

test('Scan takes every part of a long screenshot', async ({ page, account }) => {
  await button(page, 'Scan').click();
  await pickPhotos(page, [jpegFile(await plain(600, 3600).jpeg().toBuffer())], 'Library');
  await button(page, 'Use scan').click({ timeout: 60_000 });
  await expect(page.getByRole('dialog', { name: 'Scan, image 2' })).toBeVisible();
  await button(page, 'Use scan').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await saveForm(page);
  const [question] = await savedQuestions(account, 1);
  expect(imagesOf(question).map(({ recipe }) => recipe?.filter)).toEqual(['clean', 'clean']);
});

test('Back from the crop editor keeps the shot, and cancels a running "Use scan"', async ({
  page,
  account,
  showToCamera,
}) => {
  await showToCamera((await examPhoto(1)).file.buffer);
  await button(page, 'Scan').click();
  await button(page, 'Take photo').click();
  await expect(button(page, 'Use scan')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByRole('dialog').last()).toBeVisible();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Retake')).toBeVisible();
  await button(page.getByRole('dialog'), 'Crop').click();
  const back = await button(page, 'Use scan')
    .waitFor()
    .then(() => button(page, 'Back').elementHandle());
  // In one task, so that the scan cannot finish in between.
  await button(page, 'Use scan').evaluate((use: HTMLElement, leave) => {
    use.click();
    (leave as HTMLElement).click();
  }, back);
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(tiles(page)).toHaveCount(1);
  await saveForm(page);
  expect(await savedQuestions(account, 1)).toMatchObject([
    { imageInfo: [{ recipe: { corners: null, filter: 'original' } }] },
  ]);
});
