// The print of saved photos, read in the background by the real reader.
import { aQuestion } from '@mistake-journal/shared/testing';
import sharp from 'sharp';
import { paper } from '../../packages/reader/testing/paper';
import { openTab, rows } from '../library/steps';
import { button, expect, expectAccessible, field, test } from '../support';
import { savedQuestions } from './exam';

test('an older photo is found by its print and described by it, but not by what is covered', async ({
  page,
  seed,
  openApp,
  account,
}) => {
  const size = { width: 1120, height: 340 };
  const { png } = await paper({ count: 2 });
  const jpeg = await sharp(png)
    .extract({ left: 60, top: 240, ...size })
    .jpeg()
    .toBuffer();
  const cover = {
    kind: 'area',
    points: [
      [0, 0],
      [1, 0],
      [1, 0.22],
      [0, 0.22],
    ],
  };
  const question = aQuestion({
    text: '',
    updatedAt: Date.UTC(2025, 0, 1),
    imagePaths: ['old.jpg'],
    imageInfo: [{ path: 'old.jpg', role: 'question', ...size, covers: [cover] }],
  });
  await seed({
    questions: [question, aQuestion({ text: 'Factorise' })],
    images: { 'old.jpg': jpeg },
  });
  await openApp();
  await openTab(page, 'Library');
  await field(page, 'Search').fill('parabola');
  await expect(rows(page)).toHaveCount(1, { timeout: 90_000 });
  await rows(page).click();
  await expect(button(page, 'Zoom into question image 1')).toHaveAccessibleDescription(
    /parabola has its vertex/,
  );
  await expectAccessible(page);

  const stored = async () =>
    (await savedQuestions(account, 2)).find(({ id }) => id === question.id);
  await expect.poll(async () => (await stored()).imageInfo[0].printed?.text).toContain('parabola');
  const { imageInfo, updatedAt } = await stored();
  expect(imageInfo[0].printed.text).not.toMatch(/tank|7\.5/);
  expect(updatedAt, 'reading is no edit').toBe(question.updatedAt);
});
