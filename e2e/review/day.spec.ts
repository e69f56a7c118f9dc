import { DAY } from '@mistake-journal/shared';
import { anExam, aNotebook } from '@mistake-journal/shared/testing';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field } from '../support';
import { logOf, NOW, questionsNamed, review, shown, stored, test } from './session';

const numbered = (name: string, count: number, subject: string) =>
  questionsNamed(...Array.from({ length: count }, (_, index) => `${name} ${index + 1}`)).map(
    (question) => ({ ...question, subject }),
  );

const dateIn = (days: number): string => new Date(NOW + days * DAY).toISOString().slice(0, 10);

const radio = (page: Page, name: string) => page.getByRole('radio', { name, exact: true });

/** By the keys, which need not wait for the tap guard. */
async function pass(page: Page, count: number): Promise<void> {
  for (let number = 1; number <= count; number += 1) {
    await expect(shown(page, new RegExp(`^${number} of \\d+$`))).toBeVisible();
    for (const key of ['Space', '3']) await page.keyboard.press(key);
  }
}

test('Today offers a sitting of a size that it remembers, in a subject, and then the next', async ({
  page,
  openJournal,
}) => {
  const [maths, physics] = [numbered('Sum', 20, 'Maths'), numbered('Force', 4, 'Physics')];
  const reviewLogs = [...maths, ...physics].map((question, index) => logOf(question, 60 - index));
  await openJournal({
    questions: [...maths, ...physics, ...numbered('New', 5, 'Maths')],
    reviewLogs,
  });
  await expect(shown(page, '29 due')).toBeVisible();
  await expect(radio(page, '20')).toBeChecked();
  await radio(page, '10').click();
  await expect(radio(page, '10')).toBeChecked();
  await page.reload();
  await expect(radio(page, '10')).toBeChecked();
  await radio(page, 'Maths').click();
  await expect(shown(page, '25 due')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Start review').click();
  await expect(shown(page, 'Sum 1')).toBeVisible();
  await pass(page, 7);
  await expect(shown(page, 'New 1')).toBeVisible();
  for (let left = 3; left > 0; left -= 1) await review(page, 'Good');
  await expect(shown(page, '19 questions are still on today’s list.')).toBeVisible();
  await button(page, 'Next 10').click();
  await expect(shown(page, '1 of 10')).toBeVisible();
  await expect(shown(page, 'Sum 8')).toBeVisible();
});

test('an unfinished review waits behind a suggestion, and leaves out what another device did', async ({
  page,
  seed,
  startReview,
}) => {
  const questions = questionsNamed('First', 'Second', 'Third', 'Fourth');
  await startReview({ questions });
  await review(page, 'Good');
  await button(page, 'Close').click();
  await expect(button(page, 'Continue review')).toBeVisible();
  await expect(button(page, 'Start review')).toHaveCount(0);
  await expectAccessible(page);

  await button(page, 'Review Fourth').click();
  await review(page, 'Good');
  await button(page, 'Done').click();
  await expect(shown(page, 'You stopped a review at question 2 of 3.')).toBeVisible();
  await seed({ reviewLogs: [logOf(questions[1], 0)] });
  await expect(shown(page, 'You stopped a review at question 2 of 2.')).toBeVisible();
  await button(page, 'Continue review').click();
  await expect(shown(page, 'Third')).toBeVisible();

  await button(page, 'Close').click();
  await button(page, 'End this review').click();
  await expect(button(page, 'Start review')).toBeVisible();
});

test('a retired question leaves Today and the suggestions, stays in the Library, and comes back', async ({
  page,
  account,
  openJournal,
}) => {
  const questions = questionsNamed('First');
  await openJournal({ questions, reviewLogs: [logOf(questions[0], 9)] });
  await button(page, 'Start review').click();
  await button(page, 'Show answer').click();
  await button(page, 'Retire').click();
  await button(page, 'Done').click();
  await expect(shown(page, 'Nothing due — add a question')).toBeVisible();
  await expect(shown(page, 'First')).toBeHidden();
  await expect
    .poll(() => stored(account, questions[0]))
    .toMatchObject({ retired: true, srs: { reps: 1 } });

  await page.getByRole('tab', { name: 'Library' }).click();
  await shown(page, 'First').click();
  await button(page, 'Bring back').click();
  await expect(shown(page, 'Due now')).toBeVisible();
  await button(page, 'Retire').click();
  await expect(shown(page, 'Retired 1 question.')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(shown(page, 'Due now')).toBeVisible();
});

test('an exam counts down, offers its weakest first, and afterwards offers to retire them', async ({
  page,
  seed,
  openJournal,
}) => {
  const notebook = aNotebook({ name: 'Finals' });
  const [known, shaky, missed] = numbered('Sum', 3, 'Maths');
  known.notebookIds = [notebook.id];
  await openJournal({
    notebooks: [notebook],
    questions: [known, shaky, missed, ...numbered('Force', 1, 'Physics')],
    reviewLogs: [
      ...[80, 70, 20].map((days) => logOf(known, days, { grade: 'easy' })),
      logOf(shaky, 20),
      ...[30, 20].map((days) => logOf(missed, days, { grade: 'again' })),
    ],
  });
  await button(page, 'Add an exam').click();
  await button(page, 'Save').click();
  await expect(shown(page, /^Choose the subject or notebook/)).toBeVisible();
  await page.getByRole('dialog').getByRole('radio', { name: 'Maths' }).click();
  await field(page, 'Date').fill(dateIn(-1));
  await button(page, 'Save').click();
  await expect(shown(page, /^That date has passed/)).toBeVisible();
  await field(page, 'Date').fill(dateIn(15));
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(shown(page, 'Maths exam in 15 days')).toBeVisible();
  await expect(button(page, /^Review the weakest/)).toHaveCount(0);

  await shown(page, 'Maths exam in 15 days').click();
  await expect(page.getByTestId('questions').getByText(/^Sum \d$/)).toHaveText([
    'Sum 3',
    'Sum 2',
    'Sum 1',
  ]);
  await expectAccessible(page);
  await button(page, 'Change this exam').click();
  await field(page, 'Date').fill(dateIn(3));
  await button(page, 'Save').click();
  await button(page, 'Back').click();
  await expect(shown(page, '3 of 3 still to see. 1 a day gets you there.')).toBeVisible();
  await button(page, 'Review the weakest 3').click();
  await expect(shown(page, 'Sum 3')).toBeVisible();
  await pass(page, 3);
  await expect(shown(page, '3 reviews · 1 as practice')).toBeVisible();
  await button(page, 'Done').click();
  await expect(shown(page, 'You have seen them all today.')).toBeVisible();

  // The notebook's exam still needs one of them.
  await seed({ exams: [anExam({ date: dateIn(83), scope: { notebookId: notebook.id } })] });
  await expect(shown(page, 'Finals exam in 83 days')).toBeVisible();
  await page.clock.setSystemTime(NOW + 4 * DAY);
  await page.reload();
  await expect(shown(page, '3 due')).toBeVisible();
  await button(page, 'Retire 2').click();
  await expect(shown(page, '1 due')).toBeVisible();
  await expect(shown(page, /is behind you/)).toBeHidden();
  await button(page, 'Undo').click();
  await expect(shown(page, '3 due')).toBeVisible();
  await expect(shown(page, /is behind you/)).toBeVisible();
});

test('Progress charts the weeks, ranks what goes wrong, filters by subject and starts practice', async ({
  page,
  openJournal,
}) => {
  const [maths, physics] = [numbered('Sum', 5, 'Maths'), numbered('Force', 1, 'Physics')];
  const miss = { grade: 'again', concept: 'Chain rule', mistakeType: 'careless' } as const;
  await openJournal({
    questions: [...maths.map((question) => ({ ...question, chapter: 'Calculus' })), ...physics],
    reviewLogs: maths.flatMap((question, index) => [
      logOf(question, 20),
      logOf(question, 1, index ? miss : {}),
    ]),
  });
  await button(page, 'Progress').click();
  await expect(shown(page, 'You got 1 of 5 right first time in the last 7 days.')).toBeVisible();
  await expect(page.getByRole('img', { name: /week to \d+ \w+: 20% of 5\.$/ })).toBeVisible();
  await expect(
    page.getByRole('img', { name: /today: 4 questions; [^;]+: 0 questions; [^;]+: 1 question;/ }),
  ).toBeVisible();
  for (const [name, first] of [
    ['Concepts', 'Chain rule'],
    ['Mistake types', 'Careless'],
    ['Chapters', 'Maths · Calculus'],
  ])
    await expect(page.getByRole('list', { name })).toContainText(`${first}4 missesUp from 0`);
  await expectAccessible(page);

  await radio(page, 'Physics').click();
  await expect(shown(page, 'Too little to tell yet')).toBeVisible();
  await radio(page, 'Maths').click();
  await button(page, 'Practise these: Chain rule').click();
  await expect(shown(page, '1 of 4')).toBeVisible();
});
