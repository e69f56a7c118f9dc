import { aNotebook, aQuestion } from '@mistake-journal/shared/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { examPhoto, openCamera, savedQuestions } from '../capture/exam';
import { openTab, rows } from '../library/steps';
import { boxOf, gradeButton, review, shown } from '../review/session';
import { button, doubleTap, expect, field, jpegFile, pickPhotos, saveForm, test } from '../support';

test.use({ hasTouch: true });

const tiles = (page: Page) => page.getByRole('radio', { name: /^Image \d+$/ });
const toast = (page: Page, text: RegExp) => page.getByRole('status').filter({ hasText: text });

async function addPhotos(page: Page, count: number): Promise<void> {
  const create = { width: 300, height: 200, channels: 3, background: 'white' } as const;
  const photo = jpegFile(await sharp({ create }).jpeg().toBuffer());
  await button(page, 'Add').click();
  await pickPhotos(page, Array(count).fill(photo));
  await expect(tiles(page)).toHaveCount(count);
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

test('a double tap has one effect', async ({ page, account, seed, openApp, showToCamera }) => {
  test.slow();
  const notebook = aNotebook({ name: 'Finals' });
  const keptVersions = [{ id: 'a', updatedAt: 1, content: { text: 'Older' } }];
  const edited = aQuestion({ text: 'Newer', keptVersions });
  const filed = ['One', 'Two'].map((text) => aQuestion({ text, notebookIds: [notebook.id] }));
  await seed({ notebooks: [notebook], questions: [edited, ...filed] });
  await showToCamera((await examPhoto(1)).file.buffer);
  await openApp();

  await test.step('Done on the end screen', async () => {
    await button(page, 'Start review').click();
    for (let turn = 0; turn < 3; turn += 1) await review(page, 'Easy');
    await doubleTap(button(page, 'Done'), button(page, 'Photograph questions'));
    await openTab(page, 'Notebooks');
  });

  await test.step("a notebook row's remove", async () => {
    await button(page, 'Finals 2 questions').click();
    await doubleTap(button(page, /^Remove /).first(), button(page, 'Review 1 question'));
    await toast(page, /“(One|Two)” removed/)
      .getByRole('button')
      .click();
    await expect(rows(page)).toHaveCount(2);
    await button(page, 'Back').click();
  });

  await test.step('Restore, then Duplicate', async () => {
    await openTab(page, 'Library');
    await rows(page).getByText('Newer').click();
    await doubleTap(button(page, 'Restore'), toast(page, /Restored/));
    await expect(shown(page, 'Older')).toBeVisible();
    await doubleTap(button(page, 'Duplicate'), shown(page, 'Older (copy)'));
  });

  await test.step('Review now', async () => {
    await doubleTap(button(page, 'Review now'), button(page, 'Show answer'));
    await expect(gradeButton(page, 'Good')).toBeHidden();
    await review(page, 'Easy');
    await button(page, 'Done').click();
    await expect(shown(page, 'Older (copy)')).toBeVisible();
    await button(page, 'Back').click();
  });

  await test.step("a photo's Remove, then Save in the form", async () => {
    await addPhotos(page, 3);
    await doubleTap(button(page, 'Remove'), toast(page, /removed/));
    await expect(tiles(page)).toHaveCount(2);
    await doubleTap(button(page, 'Save'), button(page, 'Review now'));
    await expect(page).toHaveURL(/\/question\//);
    await button(page, 'Back').click();
  });

  await test.step('Retake', async () => {
    await openCamera(page);
    for (let shot = 0; shot < 4; shot += 1) await button(page, 'Take photo').click();
    await expect(button(page, 'Done (4)')).toBeVisible();
    await doubleTap(button(page, 'Retake'), button(page, 'Done (3)'));
    await button(page, 'Done (3)').click();
  });

  await test.step('Next in the quick pass', async () => {
    await button(page, /^Save each page/).click();
    await button(page, 'Add the answers now').click({ timeout: 60_000 });
    await doubleTap(button(page, 'Next'), shown(page, '2 of 3'));
    await button(page, 'Previous').click();
    await expect(shown(page, '1 of 3')).toBeVisible();
  });

  await savedQuestions(account, 8);
});

test('a toast outlives its sheet, lets taps through, and leaves with its Undo', async ({
  page,
  seed,
  openApp,
}) => {
  await seed({ notebooks: [aNotebook({ name: 'Finals' })] });
  await openApp();
  await addPhotos(page, 2);
  await field(page, 'Question').fill('Kept');
  await button(page, 'Remove').click();
  await expect(toast(page, /Image \d removed/)).toBeVisible();
  await saveForm(page);
  expect(await toast(page, /removed/).count()).toBe(0);

  await button(page, 'Add to notebook').click();
  await button(page, 'Finals 0 questions').click();
  await expect(page.getByRole('heading', { name: 'Add to notebook' })).toBeHidden();
  const added = toast(page, /added to “Finals”/);
  await expect.poll(async () => (await boxOf(added)).y).toBeGreaterThan(0);
  const takesTaps = await added.evaluate((note) => {
    const { x, y, height } = note.getBoundingClientRect();
    return note.contains(document.elementFromPoint(x + 40, y + height / 2));
  });
  expect(takesTaps).toBe(false);
});
