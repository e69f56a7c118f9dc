import { DAY } from '@mistake-journal/shared';
import { aJournal, aLog, aMark, aNotebook, aQuestion } from '@mistake-journal/shared/testing';
import { button, expect, expectAccessible, field, test } from '../support';
import { choice, openTab, rows, selectAll } from './steps';

test('check 4, filters: the tag "math" lists only the math questions', async ({
  page,
  seed,
  openApp,
}) => {
  await seed({
    questions: [
      aQuestion({ text: 'Factorise', tags: ['math'], subject: 'Algebra', difficulty: 2 }),
      aQuestion({ text: 'Integrate', tags: ['math'], subject: 'Calculus', important: true }),
      aQuestion({ text: 'Find the force', tags: ['physics'], important: true }),
    ],
  });
  await openApp();
  await openTab(page, 'Library');
  await expect(rows(page)).toHaveCount(3);
  await expectAccessible(page);

  await button(page, 'Filters').click();
  await choice(page, '#math').click();
  await expectAccessible(page);
  await button(page, 'Show 2 questions').click();
  await expect(rows(page)).toHaveText([/Factorise|Integrate/, /Factorise|Integrate/]);

  await button(page, 'Filters').click();
  await choice(page, 'Important').click();
  await button(page, 'Show 1 question').click();
  await expect(rows(page)).toHaveText([/Integrate/]);

  await button(page, 'Remove #math').click();
  await expect(page.getByText('2 of 3 questions')).toBeVisible();
  await button(page, 'Clear filters').click();
  await expect(rows(page)).toHaveCount(3);
});

test('search finds answers and reflections without showing them', async ({
  page,
  seed,
  openApp,
}) => {
  const question = aQuestion({ text: 'Name the scientist', answer: 'Ampère' });
  await seed({
    questions: [question, aQuestion({ text: '이차방정식의 근' })],
    reviewLogs: [aLog({ questionId: question.id, concept: '右手定则' })],
  });
  await openApp();
  await openTab(page, 'Library');
  for (const [query, found] of [
    ['AMPERE', /Name the scientist/],
    ['방정식', /이차방정식/],
    ['定则', /Name the scientist/],
  ] as const) {
    await field(page, 'Search').fill(query);
    await expect(rows(page)).toHaveText([found]);
    await expect(page.getByText('Ampère')).toHaveCount(0);
  }
  await field(page, 'Search').fill('nowhere');
  await expect(page.getByText('No questions match')).toBeVisible();
  await button(page, 'Show all questions').click();
  await expect(rows(page)).toHaveCount(2);
});

test('check 8, duplicate: the copy has the same tags, "(copy)" and no reviews', async ({
  page,
  seed,
  openApp,
  account,
}) => {
  const original = aQuestion({ text: 'Solve 2x = 6', tags: ['algebra', 'mock'] });
  const reviewLogs = [aLog({ questionId: original.id, at: Date.now() - DAY })];
  await seed({ questions: [original], reviewLogs });
  await openApp();
  await openTab(page, 'Library');
  await rows(page).click();
  await button(page, 'Duplicate').click();
  await expect(page.getByText('Solve 2x = 6 (copy)').filter({ visible: true })).toBeVisible();

  const stored = async () => (await account.get('/sync/pull?since=0')).body;
  await expect.poll(async () => (await stored()).questions).toHaveLength(2);
  const { questions, reviewLogs: logs } = await stored();
  const copy = questions.find(({ id }: { id: string }) => id !== original.id);
  expect(copy).toMatchObject({
    text: 'Solve 2x = 6 (copy)',
    tags: original.tags,
    srs: { reps: 0 },
  });
  expect(logs).toMatchObject([{ questionId: original.id }]);
});

test('check 9, notebook delete: both of its questions stay in the Library', async ({
  page,
  seed,
  openApp,
}) => {
  await seed({ questions: [aQuestion({ text: 'First' }), aQuestion({ text: 'Second' })] });
  await openApp();
  await openTab(page, 'Library');
  await selectAll(page);
  await expectAccessible(page);
  await button(page, 'Add to notebook').click();
  await button(page, 'New notebook').click();
  await field(page, 'Name').fill('x'.repeat(61));
  await button(page, 'Create').click();
  await expect(page.getByText('at most 60 characters')).toBeVisible();
  await field(page, 'Name').fill('Finals');
  await button(page, 'Create').click();

  await openTab(page, 'Notebooks');
  await expectAccessible(page);
  await button(page, 'Finals 2 questions').click();
  await expect(rows(page)).toHaveCount(2);
  await button(page, 'Delete').click();
  await button(page, 'Delete notebook').click();
  await expect(page.getByText('No notebooks yet')).toBeVisible();
  await openTab(page, 'Library');
  await expect(rows(page)).toHaveCount(2);
});

test('a notebook is renamed, gains and loses a question, and is reviewed', async ({
  page,
  seed,
  openApp,
}) => {
  const notebook = aNotebook({ name: 'Finals' });
  await seed({
    notebooks: [notebook, aNotebook({ name: 'Mocks' })],
    questions: [
      aQuestion({ text: 'Filed', notebookIds: [notebook.id] }),
      aQuestion({ text: 'Loose' }),
    ],
  });
  await openApp();
  await openTab(page, 'Library');
  await rows(page).getByText('Loose').click();
  await button(page, 'Add to notebook').click();
  await button(page, 'Finals 1 question').click();
  await expect(page.getByRole('heading', { name: 'Add to notebook' })).toBeHidden();
  await expect(page.getByText('Finals', { exact: true })).toBeVisible();
  await button(page, 'Back').click();

  await openTab(page, 'Notebooks');
  await button(page, 'Finals 2 questions').click();
  await expectAccessible(page);
  await button(page, 'Rename').click();
  await field(page, 'Name').fill('mocks');
  await page.keyboard.press('Enter');
  await expect(page.getByText('You already have a notebook called “Mocks”.')).toBeVisible();
  await field(page, 'Name').fill('June');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('heading', { name: 'June' })).toBeVisible();
  await button(page, 'Remove Filed from this notebook').click();
  await expect(rows(page)).toHaveText([/Loose/]);
  await button(page, 'Review 1 question').click();
  await expect(button(page, 'Show answer')).toBeVisible();
});

test('a large selection is refused as a PDF, and its deletion can be undone', async ({
  page,
  seed,
  openApp,
}) => {
  await seed(aJournal(101, { logsEach: 0 }));
  await openApp();
  await openTab(page, 'Library');
  await selectAll(page);
  expect(await page.getByRole('checkbox').count(), 'rows are recycled').toBeLessThan(30);
  await button(page, 'Export PDF').click();
  await expect(page.getByText('A PDF can have at most 100 questions.')).toBeVisible();
  await button(page, 'Delete').click();
  await button(page, 'Delete 101 questions').click();
  await expect(page.getByText('No questions yet')).toBeVisible();
  await button(page, 'Undo').click();
  await expect(page.getByTestId('question-count')).toHaveText('101 questions');
});

test('marks stop at 20, show in the list and leave it when deleted', async ({
  page,
  seed,
  openApp,
}) => {
  const marks = Array.from({ length: 19 }, (_, index) => aMark({ label: `Mark ${index}` }));
  await seed({ marks, questions: [aQuestion({ markIds: [marks[0].id] })] });
  await openApp();
  await openTab(page, 'Library');
  await button(page, 'Filters').click();
  await choice(page, 'Mark 0').click();
  await button(page, 'Show 1 question').click();
  await expect(rows(page)).toContainText(['Mark 0']);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Marks/ }).click();
  await button(page, 'New mark').click();
  await field(page, 'Label').fill('Clever trick');
  await page.getByRole('radio', { name: 'lightbulb' }).click();
  await expectAccessible(page);
  await button(page, 'Save mark').click();
  await expect(page.getByText('You can have at most 20 marks.')).toBeVisible();
  await button(page, 'Delete Mark 0').click();
  await button(page, 'Delete mark').click();
  await expect(button(page, 'New mark')).toBeVisible();

  await button(page, 'Back').click();
  await openTab(page, 'Library');
  await expect(button(page, 'Clear filters')).toBeHidden();
  await expect(rows(page)).not.toContainText(['Mark 0']);
});

test('settings reach the server, and the daily limit shapes Today', async ({
  page,
  seed,
  openApp,
  account,
}) => {
  await seed(aJournal(5, { logsEach: 0 }));
  await openApp();
  await openTab(page, 'Settings');
  await expect(page.getByText('Reminders come on your phone.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('switch', { name: 'Daily reminder' }).click();
  await expect(page.getByLabel('Reminder time')).toHaveValue('19:00');
  await page.getByLabel('Reminder time').fill('07:30');
  await page.getByRole('button', { name: /^Daily limit.*20$/ }).click();
  await field(page, 'New questions a day').fill('2.5');
  await button(page, 'Save').click();
  await expect(page.getByText('a whole number from 0 to 1000')).toBeVisible();
  await field(page, 'New questions a day').fill('2');
  await button(page, 'Save').click();

  await openTab(page, 'Today');
  await expect(page.getByText('2 due')).toBeVisible();
  await expect
    .poll(async () => (await account.get('/sync/pull?since=0')).body.user)
    .toMatchObject({ reminderEnabled: true, reminderTime: '07:30', dailyLimit: 2 });
});

test('the newest come first, and a batch keeps its page order', async ({ page, seed, openApp }) => {
  const batch = [1, 2, 3].map((number) =>
    aQuestion({ text: `Batch ${number}`, createdAt: DAY + number, origin: { page: 1, number } }),
  );
  await seed({ questions: [...batch, aQuestion({ text: 'Later', createdAt: 2 * DAY })] });
  await openApp();
  await openTab(page, 'Library');
  await expect(rows(page)).toContainText(['Later', 'Batch 1', 'Batch 2', 'Batch 3']);
});
