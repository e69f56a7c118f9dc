import { imagesOf } from '@mistake-journal/shared';
import type { BrowserContext } from '@playwright/test';
import sharp from 'sharp';
import { button, expect, expectAccessible, field, jpegFile, test, touch } from '../support';
import { blankPage, edgesOf, examPhoto, middleOf, pickPages } from './exam';
import { savedQuestions, sheet, tapQuestion } from './exam';

const READER = /reader-worker/;
const READ = { timeout: 90_000 };

/** Keeps the reader from starting until the returned function is called. */
async function holdReader(context: BrowserContext): Promise<() => void> {
  let release!: () => void;
  const released = new Promise<void>((resolve) => (release = resolve));
  await context.route(READER, (route) => released.then(() => route.continue()));
  return release;
}

test('a page shows in colour, a tap picks, its number unpicks, and the question can be renamed', async ({
  page,
  openApp,
  account,
}) => {
  await openApp();
  await page.setViewportSize({ width: 360, height: 640 });
  const { file, questions } = await examPhoto(1, 1, 6);
  await pickPages(page, [file]);
  await expect.poll(async () => (await sheet(page).boundingBox())?.width).toBeGreaterThan(330);
  await expect(button(page, /^Pick question/)).toHaveCount(questions.length, READ);
  await expectAccessible(page);
  const { data } = await sharp(await sheet(page).screenshot())
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const isRed = (_: number, at: number) =>
    at % 3 === 0 && data[at] > Math.max(data[at + 1], data[at + 2]) + 50;
  expect(data.filter(isRed).length, 'the teacher’s red').toBeGreaterThan(20);

  await tapQuestion(page, questions[0]);
  await tapQuestion(page, questions[1]);
  await touch(button(page, 'Question 6').getByText('6'), [0.5, 0.5]);
  await expect(button(page, 'Pick question 6')).toBeVisible();
  await button(page, 'Save 1 question').click();
  const title = new RegExp(`Q7 · ${questions[1].stem.split(' ')[0]}`);
  await button(page, title).click({ timeout: 60_000 });
  await button(page, 'Edit').click();
  await field(page, 'Title').fill('The one I rushed');
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(button(page, /The one I rushed/)).toBeVisible();
  const [saved] = await savedQuestions(account, 1);
  expect(imagesOf(saved)).toMatchObject([{ recipe: { filter: 'clean' } }]);
});

test('with a slow reader a tap gives a plain box, which snaps unless it was changed', async ({
  page,
  context,
  openApp,
}) => {
  const release = await holdReader(context);
  await openApp();
  const { file, questions } = await examPhoto(1, 1, 11);
  await pickPages(page, [file]);
  await touch(sheet(page), middleOf(questions[0].printed));
  await expect(button(page, 'Question 1')).toBeVisible();
  await touch(sheet(page), middleOf(questions[3].printed));
  await button(page, 'Question 2').press('Shift+ArrowLeft');
  const [plain, changed] = [await edgesOf(page, 'Question 1'), await edgesOf(page, 'Question 2')];

  release();
  await expect(button(page, 'Question 11')).toBeVisible(READ);
  expect(await edgesOf(page, 'Question 11')).not.toEqual(plain);
  expect(await edgesOf(page, /^Question 1[34]$/)).toEqual(changed);
});

test('without the reader, picking and saving still work', async ({
  page,
  context,
  openApp,
  account,
}) => {
  await context.route(READER, (route) => route.abort());
  await openApp();
  await pickPages(page, [(await examPhoto(1)).file]);
  await touch(sheet(page), [0.5, 0.5]);
  await button(page, 'Save 1 question').click();
  const [saved] = await savedQuestions(account, 1);
  expect(imagesOf(saved)[0].recipe?.region).toMatchObject({ width: 0.9, height: 0.2 });
});

test('answers find their question or ask, and whatever is removed comes back with Undo', async ({
  page,
  openApp,
}) => {
  await openApp();
  const { file, questions } = await examPhoto(1);
  await pickPages(page, [file, await blankPage()]);
  const answer = page.getByRole('switch', { name: 'Answer' });
  await tapQuestion(page, questions[0]);
  await tapQuestion(page, questions[2]);
  await answer.click();
  await expect(page.getByRole('heading', { name: 'Whose answer is this?' })).toBeVisible();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Close').click();
  await expect(page.getByRole('dialog')).toBeHidden();

  // With the Box tool, a drag inside a picked question draws a box too.
  const [, top, , bottom] = await edgesOf(page, 'Question 1');
  await touch(sheet(page), [0.5, (top + bottom) / 2], [0.75, bottom]);
  await answer.click();
  await expect(button(page, 'Answer to question 1')).toBeVisible();
  await answer.click();
  await page.getByRole('radio', { name: 'Question 3, page 1' }).click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(button(page, 'Answer to question 3')).toBeVisible();

  await button(page, 'Question 3').press('Delete');
  await expect(page.getByText('Question 3 and its answer removed.')).toBeVisible();
  await expect(button(page, /question 3$/)).toHaveAccessibleName('Pick question 3');
  await expect(button(page, 'Save 1 question')).toBeVisible();
  const undo = button(page.getByRole('main'), 'Undo');
  await undo.press('Enter');
  await expect(button(page, 'Answer to question 3')).toBeVisible();

  await button(page, 'More for this page').click();
  await button(page, 'Remove this page').click();
  await expect(page.getByText('Page 1 of 1')).toBeVisible();
  await undo.press('Enter');
  await expect(page.getByText('Page 1 of 2')).toBeVisible();
  await expect(button(page, 'Save 2 questions')).toBeVisible();
});

test.describe('offline', () => {
  test.use({ serviceWorkers: 'allow' });

  test('the reader works once it has been used, and sets a sideways page upright', async ({
    page,
    context,
    openApp,
  }) => {
    test.slow();
    await openApp();
    await page.waitForFunction(() => navigator.serviceWorker.controller, null, READ);
    const { file, questions } = await examPhoto(1);
    await pickPages(page, [file]);
    await tapQuestion(page, questions[0]);
    await button(page, 'Close').click();
    await button(page, 'Discard').click();
    await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();

    await context.setOffline(true);
    await page.reload();
    await pickPages(page, [jpegFile(await sharp(file.buffer).rotate(270).jpeg().toBuffer())]);
    const isUpright = async () => {
      const size = await sheet(page).boundingBox();
      return size && size.height > size.width;
    };
    await expect.poll(isUpright, READ).toBe(true);
    await tapQuestion(page, questions[1]);
    await button(page, 'Save 1 question').click();
    await expect(button(page, /Q2/)).toBeVisible(READ);
  });
});
