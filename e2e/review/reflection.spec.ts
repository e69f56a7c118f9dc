import { button, expect, expectAccessible, field } from '../support';
import { expectReflection, gradeButton, logOf, questionsNamed, reflect } from './session';
import { shown, stored, test, TEXTS } from './session';

test('check 7, reflection saved: detail shows all three texts, which can be corrected', async ({
  page,
  account,
  openJournal,
}) => {
  const [question] = questionsNamed('First');
  const old = logOf(question, 5, { correctMethod: 'An old giveaway' });
  await openJournal({ questions: [question], reviewLogs: [old] });
  await button(page, 'Start review').click();
  await button(page, 'Show answer').click();
  await reflect(page);
  await gradeButton(page, 'Good').click();
  await button(page, 'Done').click();

  await page.goto(`/question/${question.id}`);
  const entries = page.getByRole('list', { name: 'Reviews' }).getByRole('listitem');
  await expect(entries.first()).toContainText(TEXTS.whyMissed);
  for (const secret of ['An old giveaway', TEXTS.correctMethod])
    await expect(page.getByText(secret)).toHaveCount(0);
  await button(page, 'Show answer').click();
  for (const text of ['Good', ...Object.values(TEXTS)])
    await expect(entries.first()).toContainText(text);
  await expect(entries.last()).toContainText('An old giveaway');
  await expectAccessible(page);

  await expect.poll(async () => (await stored(account, question)).srs.reps).toBe(2);
  const { dueAt, ease, reps } = (await stored(account, question)).srs;
  await entries
    .first()
    .getByRole('button', { name: /^Correct/ })
    .click();
  await field(page, 'Concept I forgot').fill('Leibniz’s rule');
  await button(page, 'Close').click();
  await button(page, 'Keep editing').click();
  await button(page, 'Save').click();
  await expect(entries.first()).toContainText('Leibniz’s rule');
  await expect
    .poll(() => stored(account, question))
    .toMatchObject({
      srs: { dueAt, ease, reps },
      logs: [{}, { ...TEXTS, concept: 'Leibniz’s rule' }],
    });
});

test('the latest of each part is reused in one tap, earlier ones open, and a fourth lapse prompts', async ({
  page,
  account,
  startReview,
}) => {
  const questions = questionsNamed('First', 'Second');
  const [first, second] = questions;
  const again = { grade: 'again' } as const;
  await startReview({
    questions,
    reviewLogs: [
      logOf(first, 30, { ...again, whyMissed: 'The oldest reason' }),
      logOf(first, 20, again),
      logOf(first, 10, { ...again, ...TEXTS }),
      logOf(first, 6, { ...again, mistakeType: 'concept' }),
      ...[5, 4, 3].map((days) => logOf(second, days, again)),
    ],
  });
  await button(page, 'Show answer').click();
  await expect(shown(page, 'Last time, 6 days ago')).toBeVisible();
  await expect(shown(page, /Try rewriting the method/)).toBeVisible();
  await expect(shown(page, 'The oldest reason')).toBeHidden();
  await button(page, '2 earlier reflections').click();
  await expect(shown(page, 'The oldest reason')).toBeVisible();
  await button(page, 'Reuse').click();
  await expectReflection(page, TEXTS);
  await expectAccessible(page);
  await gradeButton(page, 'Good').click();
  await expect
    .poll(async () => (await stored(account, first)).logs[4])
    .toMatchObject({ ...TEXTS, mistakeType: 'concept' });

  await button(page, 'Show answer').click();
  await expectReflection(page, {});
  await expect(page.getByRole('checkbox', { checked: true })).toHaveCount(0);
  await expect(shown(page, /Try rewriting the method/)).toBeHidden();
});

test('concepts are suggested, this subject’s first, and lead to the questions that share one', async ({
  page,
  openJournal,
}) => {
  const subjects = ['Maths', 'maths', 'Physics', 'Physics', 'Physics'];
  const concepts = ['', 'Sine rule', 'Right-hand rule', 'right-hand  rule', ' RIGHT-HAND RULE'];
  const questions = questionsNamed('First', 'Second', 'Third', 'Fourth', 'Fifth').map(
    (question, index) => ({ ...question, subject: subjects[index] }),
  );
  const reviewLogs = questions.map((question, index) =>
    logOf(question, 9 - index, { concept: concepts[index] }),
  );
  await openJournal({ questions, reviewLogs });
  await button(page, 'Start review').click();
  await button(page, 'Show answer').click();
  const suggestions = page
    .getByRole('group', { name: 'Your earlier concepts' })
    .getByRole('checkbox');
  await expect(suggestions).toHaveText(['Sine rule', /^right-hand rule$/i]);
  await field(page, 'Concept I forgot').fill('HAND');
  await expect(suggestions).toHaveCount(1);
  await suggestions.click();
  await expect(field(page, 'Concept I forgot')).toHaveValue(/^right-hand rule$/i);

  await button(page, /^You have missed “right-hand rule” on 3 other questions$/i).click();
  await page.getByRole('dialog').getByText('Fourth').click();
  // Reviewing it from there joins the session, which then carries on where it was.
  await button(page, 'Review now').click();
  await expect(shown(page, '1 of 5')).toBeVisible();
  await expect(shown(page, 'Fourth')).toBeVisible();
  await button(page, 'Skip').click();
  await button(page, 'Show answer').click();
  await expect(field(page, 'Concept I forgot')).toHaveValue(/^right-hand rule$/i);
});

test('with the keyboard up on a small phone, the field, a glance and the grades stay in view', async ({
  page,
  startReview,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await startReview({ questions: questionsNamed('First') });
  await button(page, 'Show answer').click();
  await field(page, 'Why I missed it').click();
  // A keyboard takes about 300 points of the height.
  await page.setViewportSize({ width: 360, height: 340 });
  const glance = button(page, 'First, Glance');
  for (const label of ['Why I missed it', 'Concept I forgot', 'Correct method']) {
    await expect(field(page, label)).toBeFocused();
    for (const control of [field(page, label), glance, gradeButton(page, 'Easy')]) {
      await expect(control).toBeInViewport({ ratio: 0.99 });
    }
    await page.keyboard.type('1 u');
    await page.keyboard.press('Enter');
  }
  await glance.click();
  await expect(page.getByRole('region', { name: 'The question' })).toContainText('First');
  await glance.click();
  await expect(field(page, 'Correct method')).toBeFocused();
  await expectReflection(page, { whyMissed: '1 u', concept: '1 u', correctMethod: '1 u\n' });
  await gradeButton(page, 'Good').click();
  await expect(shown(page, 'Review complete')).toBeVisible();
});

test('a part grows with its text; one that is too long is refused by name, and kept', async ({
  page,
  startReview,
}) => {
  await startReview({ questions: questionsNamed('First') });
  await button(page, 'Show answer').click();
  const method = field(page, 'Correct method');
  const tooLong = 'A step.\n'.repeat(8) + 'x'.repeat(10_000);
  await method.fill(tooLong);
  expect(await method.evaluate((area) => area.scrollHeight - area.clientHeight)).toBeLessThan(2);
  await gradeButton(page, 'Good').click();
  await expect(
    shown(page, 'That was not saved. “Correct method” can have at most 10,000 characters.'),
  ).toBeVisible();
  await expect(method).toHaveValue(tooLong);
  await method.fill('Shorter');
  await expect(shown(page, /^That was not saved/)).toBeHidden();
  await gradeButton(page, 'Good').click();
  await expect(shown(page, '1 review')).toBeVisible();
});
