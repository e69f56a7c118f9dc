import { DAY, MINUTE, type Question } from '@mistake-journal/shared';
import { aJournal, aLog, aNotebook, aQuestion } from '@mistake-journal/shared/testing';
import type { Page } from '@playwright/test';
import { button, expect, expectAccessible, field, test } from '../support';
import { choice, openTab, rows, selectAll, titlesInOrder } from './steps';

const count = (page: Page) => page.getByTestId('question-count');

async function filterBy(page: Page, name: string) {
  await button(page, 'Filters').click();
  await choice(page, name).click();
  await page.getByRole('button', { name: /^Show \d/ }).click();
}

test('search ranks its results, and reads tags, phrases and formulas', async ({
  page,
  seed,
  openApp,
}) => {
  const { questions } = aJournal(156, { logsEach: 0 });
  const own = [
    aQuestion({ text: 'Solve 3x + 4 = 10', tags: ['log'] }),
    aQuestion({ text: 'Show that x ≠ 0', tags: ['logic', 'logarithm'] }),
    aQuestion({ text: 'كَتَبَ photo\u00adsynthesis' }),
  ];
  await seed({ questions: [...questions, ...own] });
  await openApp();
  await openTab(page, 'Library');
  for (const [query, found] of [
    ['#log', /Solve/],
    ['3x+4', /Solve/],
    ['≠', /Show that/],
    ['كتب photosynthesis', /synthesis/],
  ] as const) {
    await field(page, 'Search').fill(query);
    await expect(rows(page)).toHaveText([found]);
  }
  await field(page, 'Search').fill('"Mock 2"');
  await expect(count(page)).toHaveText('31 of 159 questions');
  await field(page, 'Search').fill('Chapter 1');
  // The others are those of Mock 1.
  await expect(count(page)).toHaveText('42 of 159 questions');
  await page.setViewportSize({ width: 390, height: 2600 });
  await expect.poll(async () => (await titlesInOrder(page)).length).toBeGreaterThan(14);
  const titles = await titlesInOrder(page);
  expect(titles.findIndex((title) => !/Chapter 1\s/.test(title))).toBe(13);
});

test('the list can shrink as quickly as keys are pressed', async ({ page, seed, openApp }) => {
  await seed(aJournal(200, { logsEach: 0 }));
  await openApp();
  await openTab(page, 'Library');
  // The watched console is what fails this, if the list throws.
  await field(page, 'Search').evaluate(async (input: HTMLInputElement) => {
    const type = Object.getOwnPropertyDescriptor(HTMLInputElement.prototype, 'value')!.set!;
    for (let turn = 0; turn < 90; turn += 1) {
      type.call(input, ['', 'force', `"${100 + turn}."`][turn % 3]);
      input.dispatchEvent(new Event('input', { bubbles: true }));
      await new Promise((next) => setTimeout(next, turn % 7));
    }
  });
  await expect(rows(page)).toHaveText([/189\./]);
});

test('filters by status and by a review’s mistake type, the sort, and retiring', async ({
  page,
  seed,
  openApp,
}) => {
  const questions = ['Fresh', 'Slippery', 'Slipped', 'Known'].map((text, index) =>
    aQuestion({ text, createdAt: DAY - index }),
  );
  const [, slippery, slipped, known] = questions.map(({ id }) => ({ questionId: id }));
  const reviewLogs = [
    ...[3, 4, 5].map((days) => aLog({ ...slippery, grade: 'again', at: Date.now() - days * DAY })),
    aLog({ ...slipped, grade: 'again', mistakeType: 'misread', at: Date.now() - DAY }),
    aLog({ ...known, grade: 'easy', at: Date.now() - MINUTE }),
  ];
  await seed({ questions, reviewLogs });
  await openApp();
  await openTab(page, 'Library');
  const expectRows = (...names: string[]) =>
    expect
      .poll(() => titlesInOrder(page))
      .toEqual(names.map((name) => expect.stringContaining(name)));

  await button(page, 'Sort: Newest').click();
  await expectRows('Missed 3×', 'Slipped', 'Fresh', 'Known');
  for (const [filter, ...names] of [
    ['Due', 'Slippery', 'Slipped'],
    ['New', 'Fresh'],
    ['Missed 3+ times', 'Slippery'],
    ['Misread', 'Slipped'],
  ]) {
    await filterBy(page, filter);
    await expectRows(...names);
    await button(page, 'Clear filters').click();
  }

  await field(page, 'Search').fill('misread');
  await selectAll(page);
  await button(page, 'More').click();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^Retire/ }).click();
  await button(page, 'Clear search').click();
  await filterBy(page, 'Retired');
  await expect(rows(page)).toHaveText([/Slipped.*Retired/]);
  await selectAll(page);
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Bring back/ }).click();
  await expect(page.getByText('No questions match')).toBeVisible();
});

test('Select none also lets go of the rows out of sight, and Delete names them', async ({
  page,
  seed,
  openApp,
}) => {
  await seed(aJournal(36, { logsEach: 0 }));
  await openApp();
  await openTab(page, 'Library');
  await selectAll(page);
  await field(page, 'Search').fill('"36."');
  await button(page, 'Delete').click();
  await expect(
    page.getByText('That includes 35 that the search or filters now hide.'),
  ).toBeVisible();
  await button(page, 'Cancel').click();
  await button(page, 'Select none').click();
  await expect(page.getByRole('heading', { name: '0 selected' })).toBeVisible();
  await expect(button(page, 'Delete')).toBeDisabled();
});

test('a subject offers its own chapters, and its filter ends with its last question', async ({
  page,
  seed,
  openApp,
}) => {
  await seed({
    questions: [
      aQuestion({ text: 'Paint', subject: 'Art', chapter: 'Colour' }),
      aQuestion({ text: 'Titrate', subject: 'Chemistry', chapter: 'Acids' }),
    ],
  });
  await openApp();
  await openTab(page, 'Library');
  await button(page, 'Filters').click();
  await choice(page, 'Art').click();
  await expect(page.getByRole('group', { name: 'Chapter' }).getByRole('checkbox')).toHaveText([
    'Colour',
  ]);
  await button(page, 'Show 1 question').click();
  await selectAll(page);
  await button(page, 'Delete').click();
  await button(page, 'Delete 1 question').click();
  await expect(rows(page)).toHaveText([/Titrate/]);
  await seed({ questions: [aQuestion({ text: 'Sculpt', subject: 'Art' })] });
  await expect(count(page)).toHaveText('2 questions', { timeout: 20_000 });
  await expect(button(page, 'Clear filters')).toBeHidden();
});

test('Edit details changes only what was touched, on all that are selected', async ({
  page,
  seed,
  openApp,
  account,
}) => {
  const questions = [
    aQuestion({ subject: 'Maths', chapter: 'Waves', tags: ['old', 'own'] }),
    aQuestion({ subject: 'Maths', chapter: 'Forces', tags: ['old'] }),
  ];
  await seed({ questions });
  await openApp();
  await openTab(page, 'Library');
  await selectAll(page);
  await button(page, 'More').click();
  await page.getByRole('button', { name: /^Edit details/ }).click();
  await expect(field(page, 'Chapter')).toHaveValue('');
  await field(page, 'Subject').fill('Physics');
  await button(page, 'Remove #old').click();
  await field(page, 'Tags').fill('جبر، هندسة');
  await expectAccessible(page);
  await button(page, 'Save').click();
  const stored = async () => {
    const pulled: Question[] = (await account.get('/sync/pull?since=0')).body.questions;
    return questions.map(({ id }) => pulled.find((question) => question.id === id));
  };
  await expect.poll(stored).toMatchObject([
    { subject: 'Physics', chapter: 'Waves', tags: ['own', 'جبر', 'هندسة'] },
    { subject: 'Physics', chapter: 'Forces', tags: ['جبر', 'هندسة'] },
  ]);
});

test('notebooks are listed by number, and a name in use is refused', async ({
  page,
  seed,
  openApp,
}) => {
  const names = ['Week 10', 'Week 2', 'Week 1', 'Finals', 'Unit 1 1'];
  await seed({ notebooks: names.map((name) => aNotebook({ name })) });
  await openApp();
  await openTab(page, 'Notebooks');
  await button(page, 'New notebook').click();
  await field(page, 'Name').fill('finals');
  await page.keyboard.press('Enter');
  await expect(page.getByText('You already have a notebook called “Finals”.')).toBeVisible();
  await field(page, 'Name').fill('Unit 11');
  await page.keyboard.press('Enter');
  await expect(page.getByRole('button', { name: /0 questions$/ })).toHaveText(
    ['Finals', 'Unit 1 1', 'Unit 11', 'Week 1', 'Week 2', 'Week 10'].map(
      (name) => `${name}0 questions`,
    ),
  );
});
