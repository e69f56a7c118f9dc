import { fixedColours, type ImageInfo } from '@mistake-journal/shared';
import { aLog } from '@mistake-journal/shared/testing';
import { button, expect, expectAccessible, test } from '../support';
import { exportAll, inOrder, photo, print, turnOn } from './printing';
import { openTab, rows } from './steps';

test('check 12, PDF export: four questions and their answers are previewed and make two pages', async ({
  page,
  seed,
  openApp,
}) => {
  const texts = ['Is <b> a tag?', 'Tom & Jerry &amp; co', 'Show that x < y', '</p><script>run()'];
  const questions = inOrder(
    texts.map((text, index) => ({ text, answer: `Solution ${index + 1}` })),
  );
  await seed({
    questions,
    reviewLogs: [
      aLog({ questionId: questions[0].id, whyMissed: 'Read <i> as 1', mistakeType: 'misread' }),
    ],
  });
  await openApp();
  await exportAll(page);
  const preview = page.frameLocator('iframe[title="PDF preview"]');
  await expect(preview.getByRole('article')).toContainText(texts);
  await expect(preview.locator('body')).not.toContainText('Solution');
  await expectAccessible(page);

  await turnOn(page, 'Include answers');
  await expect(preview.getByRole('article')).toContainText(questions.map(({ answer }) => answer));
  const { pages } = await print(page);
  expect(pages).toEqual([
    `Question 1 ${texts[0]} Answer Solution 1 Question 2 ${texts[1]} Answer Solution 2`,
    `Question 3 ${texts[2]} Answer Solution 3 Question 4 ${texts[3]} Answer Solution 4`,
  ]);

  await turnOn(page, 'Include reflections');
  await page.getByRole('radio', { name: '1 per page' }).click();
  const { pages: single } = await print(page);
  expect(single).toHaveLength(4);
  expect(single[0]).toContain('Mistake type: Misread Why I missed it: Read <i> as 1');
});

test('long text flows on, and no length leaves a blank page', async ({ page, seed, openApp }) => {
  // These end just short of, at and just past the foot of a page.
  const lengths = [38, 41, 43, 44, 45, 46, 90, 3, 44];
  const lines = lengths.map((length, question) =>
    Array.from({ length }, (_, line) => `Line ${question}.${line};`),
  );
  const prose = [
    'WWW MMM ',
    'Find the value of the angle. ',
    '求二次函数的最值。',
    'أوجد قيمة س ',
    '😀',
  ];
  const texts = [
    ...lines.map((text) => text.join('\n')),
    ...prose.map((words) => words.repeat(4900 / words.length)),
  ];
  await seed({ questions: inOrder(texts.map((text) => ({ text }))) });
  await openApp();
  await exportAll(page);
  const { pages } = await print(page);
  expect(pages.filter((text) => !text.startsWith('Question'))).toEqual([]);
  expect(pages.join(' ').match(/Line [\d.]+;/g)).toEqual(lines.flat());
});

test('offline and without answers, covers are in the pixels and answer photos are left out', async ({
  page,
  seed,
  openApp,
  context,
}) => {
  const points: ImageInfo['covers'][number]['points'] = [
    [0, 0.5],
    [1, 0.5],
    [1, 1],
    [0, 1],
  ];
  const imageInfo: ImageInfo[] = [
    {
      path: 'asked.jpg',
      role: 'question',
      width: 1500,
      height: 2000,
      covers: [
        { kind: 'area', points },
        { kind: 'stroke', points: [[0.5, 0.1]], width: 0.05 },
      ],
    },
    { path: 'solved.jpg', role: 'answer', width: 2000, height: 500, covers: [] },
  ];
  await seed({
    images: {
      'asked.jpg': await photo(1500, 2000, 'black'),
      'solved.jpg': await photo(2000, 500, 'green'),
    },
    questions: inOrder([{ text: '', imagePaths: imageInfo.map(({ path }) => path), imageInfo }]),
  });
  await openApp();

  // What is exported is a duplicate whose original is gone.
  await openTab(page, 'Library');
  await rows(page).click();
  await button(page, 'Duplicate').click();
  await expect(page.getByText('This is the copy.')).toBeVisible();
  await button(page, 'Back').click();
  await rows(page).filter({ hasNotText: '(copy)' }).click();
  await button(page, 'Delete').click();
  await expect(rows(page)).toHaveText([/\(copy\)/]);
  await exportAll(page);
  await turnOn(page, 'Include answers');
  const withAnswers = await print(page);

  await context.setOffline(true);
  await button(page, 'Back').click();
  await button(page, 'Export PDF').click();
  const without = await print(page);

  type Image = (typeof without.images)[number];
  const redAt = ({ data, width, height, channels }: Image, down: number) =>
    data[(Math.floor(height * down) * width + Math.floor(width / 2)) * channels];
  const shapes = (images: Image[]) => images.map(({ width, height }) => width / height);
  expect(shapes(withAnswers.images)).toEqual([0.75, 4].map((ratio) => expect.closeTo(ratio, 1)));
  expect(redAt(withAnswers.images[0], 0.75)).toBeLessThan(8);
  expect(shapes(without.images)).toEqual([expect.closeTo(0.75, 1)]);
  expect(redAt(without.images[0], 0.25)).toBeLessThan(8);
  const paperRed = parseInt(fixedColours.paper.slice(1, 3), 16);
  expect(redAt(without.images[0], 0.75)).toBeCloseTo(paperRed, -1);
  expect(redAt(without.images[0], 0.1)).toBeCloseTo(paperRed, -1);
});

test('an image that has not arrived is named as missing, and can be tried again', async ({
  page,
  seed,
  openApp,
  account,
  consoleWatch,
}) => {
  consoleWatch.allow(/404/);
  await seed({ questions: inOrder([{ imagePaths: ['late.jpg'] }]) });
  await openApp();
  await exportAll(page);
  await expect(page.getByText('1 image left out.')).toBeVisible();
  await account.upload(await photo(800, 600, 'grey'), 'late.jpg');
  await button(page, 'Try again').click();
  await expect(page.frameLocator('iframe[title="PDF preview"]').getByRole('img')).toBeVisible();
  await expect(page.getByText('left out')).toBeHidden();
});
