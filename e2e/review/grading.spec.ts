import { DAY, MINUTE } from '@mistake-journal/shared';
import { aNotebook } from '@mistake-journal/shared/testing';
import { button, expect, expectAccessible } from '../support';
import { boxOf, expectReflection, gradeButton, logOf, NOW, questionsNamed } from './session';
import { reflect, review, shown, stored, test, TEXTS, TOMORROW } from './session';

test('check 5, grade Good: a new question is due tomorrow, and Today has it again at 04:00', async ({
  page,
  account,
  startReview,
}) => {
  const questions = questionsNamed('First');
  await startReview({ questions });
  await review(page, 'Good');
  await expect(shown(page, '1 question is due tomorrow.')).toBeVisible();
  await button(page, 'Done').click();
  await page.reload();
  await expect(shown(page, 'Nothing due — add a question')).toBeVisible();
  await expect(shown(page, 'First')).toBeHidden();
  await expect
    .poll(() => stored(account, questions[0]))
    .toMatchObject({ srs: { dueAt: TOMORROW, reps: 1 } });

  await page.clock.fastForward(TOMORROW - NOW - 30 * MINUTE);
  await expect(shown(page, /^Your next review is in \d+ minutes/)).toBeVisible();
  await page.clock.fastForward(30 * MINUTE);
  await expect(shown(page, '1 due')).toBeVisible();
});

test('check 6, grade Again: the question is due after 10 minutes, with one lapse', async ({
  page,
  account,
  startReview,
}) => {
  const questions = questionsNamed('First');
  await startReview({ questions });
  await review(page, 'Again');
  await expect(shown(page, '1 question is back in 10 minutes.')).toBeVisible();
  await button(page, 'Done').click();
  await page.clock.fastForward(8 * MINUTE);
  await expect(shown(page, 'Nothing due — add a question')).toBeVisible();
  await page.clock.fastForward(2 * MINUTE);
  await expect(shown(page, '1 due')).toBeVisible();
  await expect.poll(() => stored(account, questions[0])).toMatchObject({ srs: { lapses: 1 } });
});

test('a question graded Again rejoins the session after its 10 minutes, also at the end', async ({
  page,
  startReview,
}) => {
  await startReview({ questions: questionsNamed('First', 'Second', 'Third') });
  await review(page, 'Again');
  await expect(shown(page, 'Second')).toBeVisible();
  await page.clock.fastForward(10 * MINUTE);
  await expect(shown(page, '2 of 4')).toBeVisible();
  await review(page, 'Good');
  await expect(shown(page, 'First')).toBeVisible();
  await review(page, 'Again');
  await expect(shown(page, 'Third')).toBeVisible();
  await review(page, 'Good');

  await expect(shown(page, '1 question is back in 10 minutes.')).toBeVisible();
  await page.clock.fastForward(10 * MINUTE);
  await button(page, 'Continue review').click();
  await expect(shown(page, 'First')).toBeVisible();
});

test('grades show their interval, and double and triple taps count once', async ({
  page,
  account,
  startReview,
}) => {
  const questions = questionsNamed('First', 'Second');
  const [first, second] = questions;
  await startReview({ questions, reviewLogs: [20, 15, 10].map((days) => logOf(first, days)) });
  const bar = await boxOf(button(page, 'Show answer'));
  // With the clock held, however slow this machine is, the taps are as quick as a real double tap.
  await page.clock.pauseAt(NOW + 5 * MINUTE);
  const tap = () => page.mouse.click(bar.x + bar.width * 0.8, bar.y + 20);
  await tap();
  for (const name of ['Again, 10 min', 'Hard, 8 d', 'Good, 16 d', 'Easy, 20 d']) {
    expect(await boxOf(button(page, name))).toMatchObject({ y: bar.y, height: bar.height });
  }
  await page.clock.runFor(200);
  await tap();
  await page.clock.runFor(1000);
  await expect(gradeButton(page, 'Good')).toBeEnabled();
  await expect(shown(page, '1 of 2')).toBeVisible();

  await tap();
  await expect(shown(page, 'Second')).toBeVisible();
  for (let extra = 0; extra < 2; extra += 1) {
    await page.clock.runFor(200);
    await tap();
  }
  await page.clock.resume();
  await expect(button(page, 'Show answer')).toBeEnabled();
  await expect
    .poll(async () => (await stored(account, first)).srs)
    .toMatchObject({ reps: 4, dueAt: TOMORROW + 15 * DAY });
  expect((await stored(account, second)).logs).toEqual([]);
});

test('undo goes back from the end screen, step by step, and skip writes nothing', async ({
  page,
  account,
  startReview,
}) => {
  const questions = questionsNamed('First', 'Second', 'Third');
  await startReview({ questions });
  await expect(button(page, 'Undo')).toBeDisabled();
  await button(page, 'Show answer').click();
  await reflect(page);
  await gradeButton(page, 'Easy').click();
  await button(page, 'Skip').click();
  await button(page, 'Show answer').click();
  await expectReflection(page, {});
  await gradeButton(page, 'Again').click();
  await expect(shown(page, '2 reviews · 1 skipped')).toBeVisible();
  const reps = () =>
    Promise.all(questions.map(async (question) => (await stored(account, question)).srs.reps));
  await expect.poll(reps).toEqual([1, 0, 1]);

  for (const text of ['Third', 'Second', 'First']) {
    await button(page, 'Undo').click();
    await expect(shown(page, text)).toBeVisible();
  }
  await expectReflection(page, TEXTS);
  await expect(button(page, 'Good, 1 d')).toBeVisible();
  await expect.poll(reps).toEqual([0, 0, 0]);
});

test('a pass on a question that is not due is practice, unless the switch is set, which holds', async ({
  page,
  account,
  openJournal,
}) => {
  const notebook = aNotebook({ name: 'Finals' });
  const questions = questionsNamed('First', 'Second').map((made) => ({
    ...made,
    notebookIds: [notebook.id],
  }));
  const reviewLogs = questions.flatMap((question) =>
    [9, 6, 1].map((days) => logOf(question, days)),
  );
  await openJournal({ questions, notebooks: [notebook], reviewLogs });
  const practice = page.getByRole('switch', { name: 'Practice' });
  const schedules = () =>
    Promise.all(
      questions.map(async (each) => {
        const { srs, logs } = await stored(account, each);
        return [srs.intervalDays, logs.length];
      }),
    );
  await page.getByRole('tab', { name: 'Notebooks' }).click();

  await button(page, 'Review Finals').click();
  await expect(practice).toBeChecked();
  await expect(shown(page, 'Not due yet')).toBeVisible();
  await button(page, 'Show answer').click();
  await expect(button(page, 'Again, 10 min')).toBeVisible();
  await button(page, 'Easy, no change').click();
  await review(page, 'Good');
  await button(page, 'Done').click();
  await expect.poll(schedules).toEqual([
    [6.25, 4],
    [6.25, 4],
  ]);
  await page.getByRole('tab', { name: 'Today' }).click();
  await expect(page.getByRole('list', { name: 'Suggested' })).toHaveCount(0);

  await page.getByRole('tab', { name: 'Notebooks' }).click();
  await button(page, 'Review Finals').click();
  await practice.click();
  await review(page, 'Good');
  await expect(shown(page, '2 of 2')).toBeVisible();
  await expect(practice).not.toBeChecked();
  await practice.click();
  await button(page, 'Undo').click();
  await expect(practice).toBeChecked();
  await practice.click();
  await button(page, 'Good, 16 d').click();
  await review(page, 'Good');
  await expect.poll(schedules).toEqual([
    [15.625, 5],
    [15.625, 5],
  ]);
});

test('a suggestion and "Review now" each start a session on their one question', async ({
  page,
  openJournal,
}) => {
  await openJournal({ questions: questionsNamed('First', 'Second') });
  await button(page, 'Review Second').click();
  await expect(shown(page, '1 of 1')).toBeVisible();
  await expect(shown(page, 'Second')).toBeVisible();
  await button(page, 'Close').click();
  await shown(page, 'First').click();
  await button(page, 'Review now').click();
  await review(page, 'Hard');
  await button(page, 'Done').click();
  await expect(shown(page, 'Due tomorrow')).toBeVisible();
});

test('a selection in the Library is reviewed, due or not', async ({ page, openJournal }) => {
  const questions = questionsNamed('First', 'Second', 'Third');
  await openJournal({ questions, reviewLogs: [logOf(questions[0], 1, { grade: 'easy' })] });
  await page.getByRole('tab', { name: 'Library' }).click();
  await button(page, 'Select').click();
  for (const name of ['First', 'Third']) await page.getByRole('checkbox', { name }).click();
  await button(page, 'Review').click();
  await expect(shown(page, '1 of 2')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Practice' })).toBeVisible();
});

test('the end screen counts grades, mistake types and concepts, and practises the missed ones', async ({
  page,
  startReview,
}) => {
  await startReview({ questions: questionsNamed('First', 'Second', 'Third') });
  for (const [grade, type, concept] of [
    ['Again', 'Careless', 'Chain rule'],
    ['Good', 'Careless', 'chain  RULE'],
    ['Again', 'Time', 'Limits'],
  ]) {
    await button(page, 'Show answer').click();
    await page.getByRole('checkbox', { name: type, exact: true }).click();
    await reflect(page, { ...TEXTS, concept });
    await gradeButton(page, grade).click();
  }
  await expect(page.getByRole('list', { name: 'Grades' }).getByRole('listitem')).toHaveText([
    '2Again',
    '0Hard',
    '1Good',
    '0Easy',
  ]);
  await expect(page.getByRole('img', { name: /^\w+: \d$/ })).toHaveText(['Careless2', 'Time1']);
  await expect(shown(page, /rule|limits/i)).toHaveText(['Chain rule', 'Limits']);
  await expectAccessible(page);

  await button(page, 'Practise the missed ones').click();
  await expect(shown(page, '1 of 2')).toBeVisible();
  await expect(page.getByRole('switch', { name: 'Practice' })).toBeChecked();
  await review(page, 'Good');
  await expect(shown(page, 'Third')).toBeVisible();
  await review(page, 'Good');
  // Practice has left them as they were: on their ten minutes.
  await expect(shown(page, /^2 questions are back soon/)).toBeVisible();
  await expect(shown(page, 'Nothing is due.')).toBeHidden();
});
