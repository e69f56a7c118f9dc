import { imagesInUse, imagesOf } from '@mistake-journal/shared';
import sharp from 'sharp';
import { button, expect, expectAccessible, field, pickPhotos, test, touch } from '../support';
import { captureExam, countTaps, coverWriting, examPhoto, middleOf, openCamera } from './exam';
import { pickPages, savedQuestions, scanOneQuestion, sheet, tapQuestion } from './exam';
import { blankPage, edgesOf } from './exam';
import { storedFiles } from './storage';

test.beforeEach(({ openApp }) => openApp());

test('14 questions from 5 pages take at most 30 taps, and are titled by their print', async ({
  page,
  account,
  showToCamera,
}) => {
  test.slow();
  const photo = await examPhoto(1);
  await showToCamera(photo.file.buffer);
  const taps = await countTaps(page);
  await captureExam(page, photo);
  expect(await taps()).toBeLessThanOrEqual(30);
  const firstWord = photo.questions[4].stem.split(' ')[0];
  await expect(page.getByText(`Mock 2 · Q5 · ${firstWord}`).first()).toBeVisible();

  const questions = await savedQuestions(account, 14);
  expect(questions.map(({ origin }) => origin?.page).join('')).toBe('11122233344455');
  for (const question of questions) {
    expect(question).toMatchObject({ subject: 'Maths', examRange: 'Mock 2' });
    expect(imagesOf(question)).toMatchObject([{ recipe: { filter: 'clean' } }]);
  }
  async function strays() {
    const files = (await storedFiles(page)).filter((name) => name.startsWith('images/'));
    const used = (await savedQuestions(account, 14)).flatMap((one) => imagesInUse(one));
    return files.filter((name) => !used.includes(name.slice('images/'.length)));
  }
  await expect.poll(strays, { message: 'the pages’ own images go', timeout: 90_000 }).toEqual([]);
});

test('one scanned question takes 4 taps, and the quick pass adds to it', async ({
  page,
  account,
  showToCamera,
}) => {
  await showToCamera((await examPhoto(2)).file.buffer);
  const taps = await countTaps(page);
  await scanOneQuestion(page);
  expect(await taps()).toBe(4);

  await button(page, 'Add the answer now').click();
  await field(page, 'Answer').fill('x = 3');
  await field(page, 'Why I missed it').fill('Dropped a sign');
  await expectAccessible(page);
  await page.reload();
  await expect(field(page, 'Why I missed it')).toHaveValue('Dropped a sign');
  await button(page, 'Done').click();
  await expect
    .poll(async () => (await account.get('/sync/pull?since=0')).body)
    .toMatchObject({
      questions: [
        { answer: 'x = 3', srs: { reps: 0 }, imageInfo: [{ recipe: { filter: 'clean' } }] },
      ],
      reviewLogs: [{ whyMissed: 'Dropped a sign', practice: true }],
    });
});

test('a batch survives a reload, is kept apart from new shots, and leaves no file when discarded', async ({
  page,
}) => {
  const [first, second] = await Promise.all([examPhoto(3, 2), examPhoto(4)]);
  await pickPages(page, [first.file, second.file]);
  await tapQuestion(page, first.questions[1]);
  await coverWriting(page, first.questions[1]);
  await expectAccessible(page);

  await page.reload();
  await expect(button(page, 'Question 2')).toBeVisible();
  await expect(button(page, 'Cover 1')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Keep for later').click();
  await openCamera(page);
  await expectAccessible(page);
  await button(page, 'Start a new batch').click();
  await expect(page.getByRole('heading', { name: 'Camera' })).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Carry on: Photographed · 2 pages').click();
  await button(page, 'Save 1 question').click();
  await button(page, 'Go to page 2').click();
  await expect(page.getByRole('img', { name: 'Page 2' })).toBeVisible();

  // By now page 1's question has been cut ahead, to a file that only the draft knows of.
  await page.reload();
  await button(page, 'Close').click();
  await button(page, 'Discard').click();
  await expect(page.getByRole('heading', { name: 'Today' })).toBeVisible();
  await expect.poll(() => storedFiles(page)).toEqual([]);
  await expect(button(page, /^Carry on/)).toBeHidden();
});

test('boxes join across pages, share a figure and hold an answer', async ({ page, account }) => {
  const file = await blankPage();
  await pickPages(page, [file, file]);
  const drag = (top: number) => touch(sheet(page), [0.1, top], [0.8, top + 0.12]);
  async function joinTo(...names: string[]) {
    await button(page, 'Join').click();
    for (const name of names) await page.getByRole('checkbox', { name }).click();
    await expectAccessible(page);
    await button(page, 'Done').click();
    await expect(page.getByRole('dialog')).toBeHidden();
  }
  await drag(0.4);
  await drag(0.7);
  await drag(0.1);
  await joinTo('Question 2', 'Question 3');
  await expect(button(page, 'Part of questions 1, 2')).toBeVisible();
  await button(page, 'Next page').click();
  await drag(0.1);
  await joinTo('Question 2');
  await drag(0.4);
  await page.getByRole('switch', { name: 'Answer' }).click();
  await page.getByRole('radio', { name: 'Question 2, page 1' }).click();
  await button(page, 'Save 2 questions').click();

  const [one, two] = await savedQuestions(account, 2);
  expect(imagesOf(one).map(({ role }) => role)).toEqual(['question', 'question']);
  expect(imagesOf(two).map(({ role }) => role)).toEqual([
    'question',
    'question',
    'question',
    'answer',
  ]);
  expect(two.imagePaths[0]).toBe(one.imagePaths[0]);
});

test('a box is moved, resized, removed and restored, also zoomed in and after a turn', async ({
  page,
}) => {
  await pickPages(page, [await blankPage()]);
  async function expectBoxAt(...edges: number[]) {
    const edgesNow = () => edgesOf(page, 'Question 1');
    await expect.poll(edgesNow).toEqual(edges.map((edge) => expect.closeTo(edge, 2)));
  }
  await touch(sheet(page), [0.2, 0.3], [0.6, 0.4]);
  await expectBoxAt(0.2, 0.3, 0.6, 0.4);
  await touch(sheet(page), [0.6, 0.3], [0.7, 0.4]);
  await expectBoxAt(0.3, 0.4, 0.7, 0.5);

  const width = async () => (await sheet(page).boundingBox())?.width ?? 0;
  const zoomedWidth = (await width()) * 1.6;
  await button(page, 'Zoom in').click();
  await expect.poll(width).toBeCloseTo(zoomedWidth);
  await touch(sheet(page), [0.7, 0.5], [0.6, 0.6]);
  await expectBoxAt(0.3, 0.4, 0.6, 0.6);

  await button(page, 'Question 1').press('Shift+ArrowRight');
  await expectBoxAt(0.3, 0.4, 0.62, 0.6);
  await button(page, 'Remove').click();
  await expect(button(page, 'Question 1')).toBeHidden();
  await button(page, 'Undo').click();
  await button(page, 'More for this page').click();
  await button(page, 'Rotate').click();
  await expectBoxAt(0.4, 0.3, 0.6, 0.62);
});

test('a tap fits the box to a question in either column', async ({ page, account }) => {
  const { file, questions } = await examPhoto(5, 2);
  const picked = [questions[0], questions[questions.length - 2]];
  await pickPages(page, [file]);
  await tapQuestion(page, picked[1]);
  await tapQuestion(page, picked[0]);
  await button(page, 'Save 2 questions').click();
  const saved = await savedQuestions(account, 2);
  expect(saved.map((question) => middleOf(imagesOf(question)[0].recipe!.region!))).toEqual(
    picked.map(({ rect }) => middleOf(rect).map((value) => expect.closeTo(value, 1))),
  );
});

test('without a camera there is a banner, and the library still makes questions', async ({
  page,
  account,
}) => {
  const { file } = await examPhoto(1);
  await openCamera(page);
  await expect(page.getByRole('alert')).toContainText(/permission .* denied/);
  await expectAccessible(page);
  await pickPhotos(page, [file, file, file]);
  await button(page, /^Save all pages/).click();
  const [question] = await savedQuestions(account, 1);
  expect(question.imagePaths).toHaveLength(3);
});

test('the camera shows the last shot with its page, says that it is blurred, and retakes it', async ({
  page,
  showToCamera,
}) => {
  await showToCamera(
    await sharp((await examPhoto(1)).file.buffer)
      .blur(5)
      .toBuffer(),
  );
  await openCamera(page);
  await button(page, 'Take photo').click();
  await expect(button(page, 'Last shot, with its page found')).toBeVisible({ timeout: 60_000 });
  await expect(page.getByText(/looks blurred/)).toBeVisible();
  await expect(page.getByRole('heading', { name: '1 page' })).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Retake').click();
  // The message slides in across the header, so it has to come to rest first.
  await button(page, 'Undo').click({ trial: true });
  await button(page, 'Type instead').click();
  await expect(field(page, 'Question')).toBeVisible();
});

test('the quick pass takes an answer photo, a corrected mistake type and a first reflection', async ({
  page,
  account,
}) => {
  const file = await blankPage();
  await pickPages(page, [file, file]);
  await button(page, /^Save each page/).click();
  await button(page, 'Add the answers now').click({ timeout: 60_000 });
  await page.getByText('Careless', { exact: true }).click();
  await button(page, 'Next').click();
  await expect(page.getByText('2 of 2')).toBeVisible();
  await field(page, 'Why I missed it').fill('Dropped a sign');
  await pickPhotos(page, [file], 'Choose its photo');
  await button(page, 'Previous').click();
  await expect(page.getByText('1 of 2')).toBeVisible({ timeout: 60_000 });
  await page.getByText('Misread', { exact: true }).click();
  await button(page, 'Close').click();

  await expect
    .poll(async () => (await savedQuestions(account, 2)).map((one) => one.mistakeType))
    .toEqual(['misread', undefined]);
  const [, second] = await savedQuestions(account, 2);
  expect(imagesOf(second).map(({ role }) => role)).toEqual(['question', 'answer']);
  const { reviewLogs } = (await account.get('/sync/pull?since=0')).body;
  expect(reviewLogs).toMatchObject([{ questionId: second.id }]);
  await page.goto(`/question/${second.id}`);
  await expect(page.getByRole('list', { name: 'Reviews' })).toContainText('First reflection');
  await expect(page.getByRole('list', { name: 'Reviews' })).not.toContainText(/Again|Practice/);
});
