import { aQuestion } from '@mistake-journal/shared/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { button, expect, expectAccessible, field } from '../support';
import { boxOf, drag, expectReflection, gradeButton, logOf, photoQuestion } from './session';
import { questionsNamed, shown, stored, test, TEXTS } from './session';

/** White paper with one dark block, which is given in fractions of it. */
async function paperQuestion(width: number, height: number, [x, y, w, h]: number[]) {
  const block = `<rect x="${x * width}" y="${y * height}" width="${w * width}" height="${h * height}"/>`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${block}</svg>`;
  const jpeg = await sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
  const imageInfo = [{ path: 'paper.jpg', role: 'question' as const, width, height, covers: [] }];
  const question = aQuestion({ text: '', imagePaths: ['paper.jpg'], imageInfo });
  return { questions: [question], images: { 'paper.jpg': jpeg } };
}

const padOf = (page: Page) => page.getByRole('img', { name: 'Scratch pad' });

test('a one-line question loses its margins, and one tap opens it sideways with the pad', async ({
  page,
  startReview,
}) => {
  await startReview(await paperQuestion(2000, 500, [0.1, 0.4, 0.5, 0.12]));
  const image = page.getByRole('img', { name: 'Question image 1' });
  // Half of the image fills the frame's width.
  await expect.poll(async () => (await boxOf(image)).width).toBeGreaterThan(600);
  await page.getByTestId('figure').click();
  const dialog = page.getByRole('dialog');
  await expect(dialog.getByTestId('sideways')).toBeVisible();
  expect((await boxOf(dialog.getByTestId('figure'))).height).toBeGreaterThan(700);
  await expectAccessible(page);

  const pad = dialog.getByRole('img', { name: 'Scratch pad' });
  const { x, y, width, height } = await boxOf(pad);
  await drag(pad, [0.6, 0.2], [0.8, 0.3]);
  const stroke = await boxOf(dialog.getByTestId('stroke'));
  expect(Math.abs(stroke.x + stroke.width / 2 - (x + 0.7 * width))).toBeLessThan(4);
  expect(Math.abs(stroke.y + stroke.height / 2 - (y + 0.25 * height))).toBeLessThan(4);
  await button(page, 'Turn').click();
  await expect(dialog.getByTestId('upright').getByTestId('stroke')).toHaveCount(1);
  await dialog.getByRole('button', { name: 'Close' }).click();
  await expect(padOf(page).getByTestId('stroke')).toHaveCount(1);

  await button(page, 'Show answer').click();
  await expect(shown(page, 'What you wrote then')).toBeVisible();
  await expect(shown(page, 'Answer')).toHaveCount(0);
});

test('a tall question leaves a roomy pad, which grows as it fills', async ({
  page,
  startReview,
}) => {
  await startReview(await paperQuestion(1400, 2000, [0, 0, 1, 1]));
  const pad = padOf(page);
  const { height } = await boxOf(pad);
  expect(height).toBeGreaterThan(320);
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await button(page, 'Scroll down').click();
  await expect(pad).toBeInViewport({ ratio: 0.95 });
  await drag(pad, [0.2, 0.6], [0.4, 0.85]);
  await expect.poll(async () => (await boxOf(pad)).height).toBeGreaterThan(height + 100);
  await expect(button(page, 'Scroll down')).toBeEnabled();
});

test('the method is the pad’s working or a photo, which survive a kill and reach another device', async ({
  page,
  account,
  secondDevice,
  startReview,
}) => {
  const questions = questionsNamed('First');
  await startReview({ questions });
  await button(page, 'Show answer').click();
  await button(page, 'Write by hand').click();
  await drag(padOf(page));
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();
  const working = { name: 'The method, worked by hand' };
  await expect(page.getByRole('img', working).getByTestId('stroke')).toHaveCount(1);

  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a photo').click();
  const { images } = await paperQuestion(900, 600, [0.2, 0.2, 0.6, 0.2]);
  await (
    await chooser
  ).setFiles({ name: 'method.jpg', mimeType: 'image/jpeg', buffer: images['paper.jpg'] });
  await button(page, 'Remove Photo').click({ timeout: 60_000 });
  await page.getByRole('button', { name: 'Undo' }).last().click();
  await expect(button(page, 'Remove Photo')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(button(page, 'Remove Photo')).toBeVisible();
  await gradeButton(page, 'Good').click();
  await expect
    .poll(async () => (await stored(account, questions[0])).logs)
    .toMatchObject([{ methodWorking: [expect.any(Array)], methodImage: { width: 900 } }]);

  const other = await secondDevice();
  await other.goto(`/question/${questions[0].id}`);
  await expect(button(other, 'Show reflections')).toBeVisible();
  await expect(other.getByRole('img', working)).toHaveCount(0);
  await button(other, 'Show answer').click();
  await expect(other.getByRole('img', working)).toBeVisible();
  await expect(button(other, 'Zoom into answer image 1').locator('img')).toHaveJSProperty(
    'naturalWidth',
    900,
  );
});

test('maths signs go in at the caret, in review and in the form', async ({ page, startReview }) => {
  await startReview({ questions: questionsNamed('First') });
  await button(page, 'Show answer').click();
  const signs = page.getByRole('toolbar', { name: 'Maths signs' }).filter({ visible: true });
  await expect(signs).toHaveCount(0);
  const bar = await boxOf(gradeButton(page, 'Good'));
  await field(page, 'Correct method').fill('A = r');
  await expect(signs.getByRole('button')).toHaveCount(12);
  expect(await boxOf(gradeButton(page, 'Good'))).toEqual(bar);
  await button(page, '²').click();
  for (let left = 0; left < 2; left += 1) await page.keyboard.press('ArrowLeft');
  await button(page, 'π').click();
  await page.keyboard.type(' ');
  await expectReflection(page, { correctMethod: 'A = π r²' });

  await expectAccessible(page);

  await page.goto('/add');
  await field(page, 'Question').fill('Find ');
  await button(page, 'θ').click();
  await expect(field(page, 'Question')).toHaveValue('Find θ');
});

test('Edit keeps the answer hidden until it has been revealed', async ({ page, startReview }) => {
  await startReview(await photoQuestion());
  await button(page, 'Edit').click();
  const tiles = page.getByRole('radiogroup', { name: 'Images' }).getByRole('radio');
  await expect(tiles).toHaveCount(1);
  expect(await page.content()).not.toContain('x = 42°');
  await field(page, 'Question').fill('Find x');
  await button(page, 'Save').click();
  // The form has a Show answer of its own.
  await expect(button(page, 'Save')).toBeHidden();

  await button(page, 'Show answer').click();
  await expect(shown(page, 'x = 42°')).toBeVisible();
  await expect(button(page, 'Zoom into answer image 1')).toBeVisible();
  await button(page, 'Edit').click();
  await expect(field(page, 'Answer')).toHaveValue('x = 42°');
  await expect(tiles).toHaveCount(2);
});

test('a half-written correction outlives a reload, and no key acts while composing', async ({
  page,
  openJournal,
}) => {
  const [question] = questionsNamed('First');
  await openJournal({ questions: [question], reviewLogs: [logOf(question, 3, TEXTS)] });
  const correct = async (): Promise<void> => {
    await page.goto(`/question/${question.id}`);
    await button(page, 'Show reflections').click();
    await button(page, /^Correct the reflection/).click();
  };
  await correct();
  const why = field(page, 'Why I missed it');
  // A sheet takes keys only once it has faded in.
  await expect(page.getByRole('dialog')).toBeVisible();
  await why.focus();
  const devtools = await page.context().newCDPSession(page);
  for (const key of ['Escape', 'Enter']) {
    const event = { key, code: key, windowsVirtualKeyCode: key === 'Enter' ? 13 : 27 };
    await devtools.send('Input.imeSetComposition', {
      text: 'ni',
      selectionStart: 2,
      selectionEnd: 2,
    });
    await devtools.send('Input.dispatchKeyEvent', { type: 'rawKeyDown', ...event });
    await devtools.send('Input.imeSetComposition', {
      text: '',
      selectionStart: 0,
      selectionEnd: 0,
    });
    await devtools.send('Input.dispatchKeyEvent', { type: 'keyUp', ...event });
    await expect(why).toBeFocused();
  }
  await why.fill('Half a tho');
  await page.keyboard.press('Escape');
  await button(page, 'Keep editing').click();

  await correct();
  await expectReflection(page, { ...TEXTS, whyMissed: 'Half a tho' });
});
