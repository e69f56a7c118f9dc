import { DAY, type ImageInfo, type ReviewLog } from '@mistake-journal/shared';
import { aLog } from '@mistake-journal/shared/testing';
import type { Locator } from '@playwright/test';
import { button, expect, expectAccessible, field, test } from '../support';
import { choose, exportAll, inOrder, photo, preview, print, turnOn } from './printing';
import { openTab, rows } from './steps';

function withPhoto(path: string, width: number, height: number, more?: Partial<ImageInfo>) {
  const info: ImageInfo = { path, role: 'question', width, height, covers: [], ...more };
  return { text: '', imagePaths: [path], imageInfo: [info] };
}

async function photosOf(questions: { imageInfo?: ImageInfo[] }[]) {
  const images: Record<string, Buffer> = {};
  for (const { path, width, height } of questions.flatMap(({ imageInfo }) => imageInfo ?? [])) {
    images[path] = await photo(width, height, `rgb(${Object.keys(images).length * 9}, 90, 90)`);
  }
  return images;
}

test.describe('on A4', () => {
  test.use({ locale: 'en-GB' });

  test('thirteen short questions fit three compact pages, with their sources and a key', async ({
    page,
    seed,
    openApp,
  }) => {
    const questions = inOrder(
      Array.from({ length: 13 }, (_, index) => ({
        text: 'A tank fills at 3 litres a minute.\nHow long does it take to hold 45 litres?',
        ...(index % 2 && withPhoto(`${index}.jpg`, 1600, 260)),
        answer: `Solution ${index + 1}.`,
        examRange: 'Mock 2',
        origin: { page: 1, number: index + 1, printedNumber: String(index + 7) },
      })),
    );
    await seed({ questions, images: await photosOf(questions) });
    await openApp();
    await exportAll(page);
    await choose(page, 'Compact');
    const sheet = await print(page);
    expect(sheet.paper).toEqual([210, 297]);
    expect(sheet.pages).toHaveLength(3);
    expect(sheet.pages[0]).toMatch(/^Question 1 Mock 2 · Q7 A tank/);
    expect(sheet.pages.join(' ').match(/Question \d+/g)).toHaveLength(13);

    await turnOn(page, 'Include answers');
    const { pages } = await print(page);
    expect(pages.slice(0, 3)).toEqual(sheet.pages);
    expect(
      pages
        .slice(3)
        .join(' ')
        .match(/Solution \d+\./g),
    ).toEqual(questions.map(({ answer }) => answer));
  });

  test('a photo takes the room that its print needs', async ({ page, seed, openApp }) => {
    const region = { x: 0, y: 0, width: 0.5, height: 0.2 };
    const recipe = { corners: null, rotation: 0, filter: 'clean', region } as const;
    const questions = inOrder([
      withPhoto('page.jpg', 1500, 2000),
      { ...withPhoto('answered.jpg', 1500, 2000), answer: 'A line\n'.repeat(8) },
      withPhoto('tall.jpg', 570, 2000),
      withPhoto('part.jpg', 1000, 566, { recipe }),
    ]);
    await seed({ questions, images: await photosOf(questions) });
    await openApp();
    await exportAll(page);
    await turnOn(page, 'Include answers');
    const { sizes } = await print(page);
    // An A4 page with 10.5 pt print has 9 pt at a width of 180 mm, and 8 pt at 160 mm.
    const wanted = [180, 180, 73, 90];
    expect(sizes).toHaveLength(wanted.length);
    sizes.forEach(([width], index) => {
      expect(width / wanted[index]).toBeGreaterThan(8 / 9 - 0.01);
      expect(width / wanted[index]).toBeLessThan(1.02);
    });
  });
});

test.describe('in the United States', () => {
  test.use({ locale: 'en-US' });

  test('the paper is Letter at first, and a choice is remembered', async ({
    page,
    seed,
    openApp,
  }) => {
    const questions = inOrder([withPhoto('page.jpg', 1414, 2000), {}, {}]);
    await seed({ questions, images: await photosOf(questions) });
    await openApp();
    await exportAll(page);
    expect(await print(page)).toMatchObject({ paper: [216, 279], pages: { length: 2 } });
    await choose(page, 'A4');
    await button(page, 'Back').click();
    await button(page, 'Export PDF').click();
    expect(await print(page)).toMatchObject({ paper: [210, 297], pages: { length: 2 } });
  });
});

/** How far from the left of the element each piece of its text starts, as a share of its width. */
const placesIn = (element: Locator, pieces: string[]) =>
  element.evaluate((root, wanted) => {
    const { left, width } = root.getBoundingClientRect();
    return wanted.map((piece) => {
      const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
      while (walker.nextNode() && !walker.currentNode.textContent!.includes(piece));
      const range = document.createRange();
      const at = walker.currentNode.textContent!.indexOf(piece);
      range.setStart(walker.currentNode, at);
      range.setEnd(walker.currentNode, at + piece.length);
      return (range.getBoundingClientRect().left - left) / width;
    });
  }, pieces);

test('right-to-left lines run from the right, also when they start in Latin', async ({
  page,
  seed,
  openApp,
}) => {
  const text = 'Biology first\nDNA הוא חומר התורשה';
  const [question] = inOrder([{ text }]);
  const reviewLogs = [aLog({ questionId: question.id, whyMissed: 'نسيت القاعدة' })];
  await seed({ questions: [question], reviewLogs });
  await openApp();
  const expectDirections = async (element: Locator) => {
    const [english, first, last] = await placesIn(element, ['Biology', 'DNA', 'התורשה']);
    expect(english).toBeLessThan(0.05);
    expect(first).toBeGreaterThan(0.8);
    expect(last).toBeLessThan(first);
  };
  await exportAll(page);
  await turnOn(page, 'Include reflections');
  await expect(preview(page).getByText('نسيت')).toHaveAttribute('dir', 'rtl');
  await expectDirections(preview(page).getByRole('article'));
  await button(page, 'Back').click();
  await button(page, 'Close').click();
  await rows(page).click();
  await expect(button(page, 'Review now')).toBeVisible();
  await expectDirections(page.getByText('Biology first').filter({ visible: true }).last());
});

test('a printed sheet is marked from Today, undone at once, and reflected on', async ({
  page,
  seed,
  openApp,
  account,
}) => {
  const questions = inOrder(['Alpha', 'Beta', 'Gamma', 'Delta'].map((text) => ({ text })));
  // Delta is not due, so a pass on it is practice.
  const earlier = aLog({ questionId: questions[3].id, at: Date.now() - DAY / 24, grade: 'easy' });
  await seed({ questions, reviewLogs: [earlier] });
  const reviews = async () => {
    const { reviewLogs } = (await account.get('/sync/pull?since=0')).body;
    const live = reviewLogs.filter((log: ReviewLog) => !log.deleted && log.id !== earlier.id);
    return questions.map(({ id }) => live.filter((log: ReviewLog) => log.questionId === id));
  };
  await openApp();
  await exportAll(page);
  await print(page);
  await turnOn(page, 'Include answers');
  await print(page);
  await page.goto('/');
  const card = page.getByRole('button', { name: /^Mark the sheet/ });
  await expect(card).toHaveText([/4 questions, printed today/]);
  await card.click();
  const row = (name: RegExp) => page.getByRole('checkbox', { name });
  await row(/^2 Beta/).click();
  await page.getByRole('switch', { name: 'Skip question 3' }).click();
  await expectAccessible(page);
  await page.reload();
  await expect(row(/^2 Beta/)).toBeChecked();
  await button(page, 'Save 2 right, 1 wrong').click();

  await expect(page.getByText('2 of 3 right')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: /^2 Beta/ }).click();
  await field(page, 'Why I missed it').fill('Dropped a sign');
  await button(page, 'Save').click();
  await expect(page.getByText('Reflection saved')).toBeVisible();
  const wrong = { grade: 'again', whyMissed: 'Dropped a sign' };
  const saved = [[{ grade: 'good' }], [wrong], [], [{ grade: 'good', practice: true }]];
  await expect.poll(reviews).toMatchObject(saved);

  await button(page, 'Undo').click();
  await expect.poll(reviews).toEqual([[], [], [], []]);
  await button(page, 'Save 2 right, 1 wrong').click();
  await expect.poll(reviews).toMatchObject(saved);
  await button(page, 'Done').click();
  await openTab(page, 'Today');
  await expect(card).toHaveCount(0);
});
