import { button, expect, expectAccessible, field, touch } from '../support';
import { afterLastTap } from '../support/capture';
import { boxOf, drag, expectReflection, gradeButton, logOf, NOW, photoQuestion } from './session';
import { questionsNamed, reflect, review, shown, stored, test, TEXTS } from './session';

test('nothing gives the answer away until Show answer lifts the covers', async ({
  page,
  startReview,
}) => {
  const photo = await photoQuestion();
  await startReview({ ...photo, reviewLogs: [logOf(photo.questions[0], 5, TEXTS)] });
  const pane = page.getByRole('region', { name: 'Question' });
  await expect(pane.getByRole('img', { name: 'Question image 1' })).toBeVisible();
  await expect(pane.getByTestId('covers')).toBeVisible();
  await expect(pane.locator('img')).toHaveCount(1);
  const html = await page.content();
  for (const secret of ['x = 42°', ...Object.values(TEXTS)]) expect(html).not.toContain(secret);
  await expectAccessible(page);
  await button(page, 'Full screen').click();
  await expect(page.getByRole('dialog').getByTestId('covers')).toBeVisible();
  await page.getByRole('dialog').getByRole('button', { name: 'Close' }).click();

  await button(page, 'Show answer').click();
  await expect(shown(page, 'x = 42°')).toBeInViewport();
  await expect(button(page, 'Zoom into answer image 1')).toBeVisible();
  await expect(pane.getByTestId('covers')).toHaveCount(0);
});

test.describe('by touch', () => {
  test.use({ hasTouch: true });

  test('an image fits the width, and zooms with a pinch or a double tap', async ({
    page,
    startReview,
  }) => {
    await startReview(await photoQuestion());
    const image = page.getByRole('img', { name: 'Question image 1' });
    const fitted = await boxOf(image);
    expect(fitted.width).toBeGreaterThan(330);
    const zoom = async () => Math.round(((await boxOf(image)).width / fitted.width) * 10) / 10;
    const [x, y] = [fitted.x + fitted.width / 2, fitted.y + fitted.height / 2];
    const devtools = await page.context().newCDPSession(page);
    const fingers = (type: 'touchStart' | 'touchMove', gap: number) =>
      devtools.send('Input.dispatchTouchEvent', {
        type,
        touchPoints: [
          { x: x - gap, y, id: 0 },
          { x: x + gap, y, id: 1 },
        ],
      });
    await afterLastTap(page);
    await fingers('touchStart', 20);
    for (let gap = 30; gap <= 120; gap += 10) await fingers('touchMove', gap);
    await devtools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    await expect.poll(zoom).toBeGreaterThan(1.5);

    for (const expected of [1, 2.5]) {
      await page.mouse.dblclick(x, y);
      await expect.poll(zoom).toBe(expected);
    }

    // Ink lands under the finger on a zoomed image too.
    await page.getByRole('switch', { name: 'Draw on image' }).click();
    await touch(image, [0.45, 0.45], [0.5, 0.5], [0.55, 0.55]);
    const stroke = await boxOf(page.getByTestId('stroke'));
    expect(Math.abs(stroke.x + stroke.width / 2 - x)).toBeLessThan(6);
    expect(Math.abs(stroke.y + stroke.height / 2 - y)).toBeLessThan(6);
  });
});

test('the scratch pad undoes and clears, stays after the reveal, and is empty for the next', async ({
  page,
  startReview,
}) => {
  const photo = await photoQuestion();
  await startReview({ ...photo, questions: [...photo.questions, ...questionsNamed('Second')] });
  const strokes = page.getByTestId('stroke');
  const pad = page.getByRole('img', { name: 'Scratch pad' });
  await drag(pad);
  await drag(pad, [0.6, 0.2], [0.8, 0.4]);
  await expect(strokes).toHaveCount(2);
  await button(page, 'Undo stroke').click();
  await expect(strokes).toHaveCount(1);
  await page.getByRole('switch', { name: 'Draw on image' }).click();
  await drag(page.getByRole('img', { name: 'Question image 1' }));
  await expect(strokes).toHaveCount(2);
  await button(page, 'Clear').click();
  await expect(strokes).toHaveCount(0);
  await button(page, 'Undo stroke').click();

  await button(page, 'Show answer').click();
  await expect(page.getByRole('img', { name: 'Your working' })).toBeVisible();
  await expect(strokes).toHaveCount(2);
  await gradeButton(page, 'Good').click();
  await expect(shown(page, 'Second')).toBeVisible();
  await expect(strokes).toHaveCount(0);
});

test('a question is marked, given an answer and edited without leaving the session', async ({
  page,
  account,
  startReview,
}) => {
  const questions = questionsNamed('First', 'Second').map((made) => ({ ...made, answer: '' }));
  await startReview({ questions });
  await page.getByRole('switch', { name: 'Important' }).click();
  await button(page, 'Show answer').click();
  await button(page, 'Add answer').click();
  await field(page, 'Answer').fill('x = 3');
  await button(page, 'Save').click();
  await expect(field(page, 'Answer')).toBeHidden();
  await reflect(page);
  await button(page, 'Edit').click();
  await field(page, 'Question').fill('First, reworded');
  await button(page, 'Save').click();
  await expectReflection(page, TEXTS);
  await expect(shown(page, 'First, reworded')).toBeVisible();
  await gradeButton(page, 'Good').click();

  // An answer that was typed but not saved goes in with the grade.
  await button(page, 'Show answer').click();
  await button(page, 'Add answer').click();
  await field(page, 'Answer').fill('y = 4');
  await gradeButton(page, 'Good').click();
  await expect.poll(() => stored(account, questions[1])).toMatchObject({ answer: 'y = 4' });
  expect(await stored(account, questions[0])).toMatchObject({ important: true, answer: 'x = 3' });
});

test('one of several images is given a cover without leaving the session', async ({
  page,
  account,
  startReview,
}) => {
  const {
    images,
    questions: [photo],
  } = await photoQuestion();
  const question = {
    ...photo,
    imageInfo: photo.imageInfo?.map((info) => ({ ...info, role: 'question' as const })),
  };
  await startReview({ images, questions: [question] });
  await button(page, 'Cover the answer').click();
  await button(page, 'Image 2').click();
  await button(page, 'Add a cover').click();
  await button(page, 'Done').click();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect(page.getByTestId('figure').getByTestId('covers')).toHaveCount(2);
  await expect
    .poll(async () =>
      (await stored(account, question)).imageInfo?.map(({ covers }) => covers.length),
    )
    .toEqual([1, 1]);
});

test('the session and a half-written reflection survive a kill', async ({ page, startReview }) => {
  await startReview({ questions: questionsNamed('First', 'Second', 'Third') });
  await review(page, 'Good');
  await expect(shown(page, 'Second')).toBeVisible();
  await drag(page.getByRole('img', { name: 'Scratch pad' }));
  await button(page, 'Show answer').click();
  await field(page, 'Why I missed it').fill('Half a tho');
  await expect(gradeButton(page, 'Good')).toBeEnabled();

  await page.goto('/');
  await expect(shown(page, 'You stopped a review at question 2 of 3.')).toBeVisible();
  await button(page, 'Continue review').click();
  await page.reload();
  await expectReflection(page, { whyMissed: 'Half a tho' });
  await expect(page.getByTestId('stroke')).toHaveCount(1);
  await button(page, 'Undo').click();
  await expect(shown(page, 'First')).toBeVisible();
  await gradeButton(page, 'Hard').click();
  await button(page, 'Show answer').click();
  await expectReflection(page, { whyMissed: 'Half a tho' });
});

test('questions changed or deleted on another device in mid-session break nothing', async ({
  page,
  seed,
  startReview,
}) => {
  const questions = questionsNamed('First', 'Second', 'Third', 'Fourth');
  const [first, second, third] = questions;
  await startReview({ questions });
  await review(page, 'Good');
  await button(page, 'Show answer').click();
  await reflect(page);
  await seed({ questions: [{ ...second, text: 'Second, reworded', updatedAt: NOW }] });
  await expect(page.getByRole('region', { name: 'Question' })).toContainText('Second, reworded');
  await expectReflection(page, TEXTS);

  await seed({
    questions: [first, second, third].map((gone) => ({
      ...gone,
      deleted: true,
      updatedAt: NOW + 1,
    })),
  });
  await expect(shown(page, 'Fourth')).toBeVisible();
  await expect(shown(page, '1 of 1')).toBeVisible();
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Show answer').click();
  await expectReflection(page, {});
});

test('a tablet shows the answer beside the question, and keys drive the session', async ({
  page,
  startReview,
}) => {
  await page.setViewportSize({ width: 1024, height: 768 });
  await startReview({ questions: questionsNamed('First', 'Second') });
  await expect(shown(page, '1 of 2')).toBeVisible();
  await page.keyboard.press('3');
  await page.keyboard.press('Space');
  const answer = await boxOf(shown(page, 'Answer to First'));
  const question = await boxOf(shown(page, 'First'));
  expect(answer.x).toBeGreaterThan(question.x + question.width);
  await expectAccessible(page);

  await page.keyboard.press('4');
  await expect(shown(page, 'Second')).toBeVisible();
  await page.keyboard.press('ControlOrMeta+z');
  await expect(shown(page, 'Answer to First')).toBeVisible();
  for (const key of ['2', 'Space', '1']) await page.keyboard.press(key);
  await expect(page.getByRole('list', { name: 'Grades' })).toHaveText('1Again1Hard0Good0Easy');
});

test('at 200% zoom and with reduced motion every control is still within the screen', async ({
  page,
  startReview,
}) => {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await startReview(await photoQuestion());
  // What is left of a 640 × 960 window at 200%.
  await page.setViewportSize({ width: 320, height: 480 });
  for (const name of ['Close', 'Undo', 'Full screen', 'Skip']) {
    await expect(button(page, name)).toBeInViewport({ ratio: 0.99 });
  }
  await button(page, 'Show answer').click();
  await reflect(page);
  for (const grade of ['Again', 'Easy'])
    await expect(gradeButton(page, grade)).toBeInViewport({ ratio: 0.99 });
});
