// What the review tests share: a morning, questions with a past, and the session's controls.
import type { TestAccount } from '@mistake-journal/api/testing';
import { DAY, HOUR, type Question, type ReviewLog } from '@mistake-journal/shared';
import { aLog, aQuestion } from '@mistake-journal/shared/testing';
import type { Locator, Page } from '@playwright/test';
import sharp from 'sharp';
import { button, expect, field, test as base, type Seed } from '../support';

/** Yesterday at 09:00. A device whose clock is days from the server's dates reviews by the server's. */
export const NOW = (Math.floor(Date.now() / DAY) - 1) * DAY + 9 * HOUR;
export const TOMORROW = NOW + 19 * HOUR;

export const TEXTS = {
  whyMissed: 'Multiplied the two derivatives',
  concept: 'Product rule',
  correctMethod: 'Name u and v, then u′v + uv′',
};

export const test = base.extend<{
  /** Opens Today at NOW on a journal of these records. The clock then runs, and can be moved. */
  openJournal(records: Seed): Promise<void>;
  /** The same, and starts Today's review. */
  startReview(records: Seed): Promise<void>;
}>({
  openJournal: ({ page, seed, openApp }, use) =>
    use(async (records) => {
      await seed(records);
      await page.clock.install({ time: NOW });
      await openApp();
      await expect(page.getByText('Synced')).toBeVisible();
    }),
  startReview: ({ page, openJournal }, use) =>
    use(async (records) => {
      await openJournal(records);
      await button(page, 'Start review').click();
    }),
});

/** New questions, which Today takes in this order. */
export function questionsNamed(...texts: string[]): Question[] {
  return texts.map((text, index) =>
    aQuestion({ text, answer: `Answer to ${text}`, createdAt: NOW - 90 * DAY + index }),
  );
}

export function logOf(question: Question, daysAgo: number, fields?: Partial<ReviewLog>): ReviewLog {
  return aLog({ questionId: question.id, at: NOW - daysAgo * DAY, ...fields });
}

/** A question that is a diagram with one cover, and has a photo for its answer. */
export async function photoQuestion(): Promise<Required<Pick<Seed, 'questions' | 'images'>>> {
  const size = { width: 1200, height: 600 };
  const jpeg = await sharp({ create: { ...size, channels: 3, background: '#eee' } })
    .jpeg()
    .toBuffer();
  const points: [number, number][] = [
    [0.6, 0.6],
    [0.9, 0.6],
    [0.9, 0.9],
    [0.6, 0.9],
  ];
  const question = aQuestion({
    text: '',
    answer: 'x = 42°',
    createdAt: NOW - 100 * DAY,
    imagePaths: ['diagram.jpg', 'answer.jpg'],
    imageInfo: [
      { path: 'diagram.jpg', role: 'question', ...size, covers: [{ kind: 'area', points }] },
      { path: 'answer.jpg', role: 'answer', ...size, covers: [] },
    ],
  });
  return { questions: [question], images: { 'diagram.jpg': jpeg, 'answer.jpg': jpeg } };
}

export const gradeButton = (page: Page, grade: string): Locator =>
  button(page, new RegExp(`^${grade},`));

/** Screens underneath stay in the page, so only what can be seen counts. */
export const shown = (page: Page, text: string | RegExp): Locator =>
  page.getByText(text, { exact: true }).filter({ visible: true });

export async function review(page: Page, grade: string): Promise<void> {
  await button(page, 'Show answer').click();
  await gradeButton(page, grade).click();
}

const LABELS = {
  whyMissed: 'Why I missed it',
  concept: 'Concept I forgot',
  correctMethod: 'Correct method',
};
const PARTS = Object.keys(LABELS) as (keyof typeof LABELS)[];

export async function reflect(page: Page, texts = TEXTS): Promise<void> {
  for (const part of PARTS) await field(page, LABELS[part]).fill(texts[part]);
}

export async function expectReflection(page: Page, texts: Partial<typeof TEXTS>): Promise<void> {
  for (const part of PARTS) await expect(field(page, LABELS[part])).toHaveValue(texts[part] ?? '');
}

export async function boxOf(locator: Locator) {
  await expect(locator).toBeVisible();
  return (await locator.boundingBox())!;
}

/** Drags between two points, given in fractions of the target. */
export async function drag(target: Locator, from = [0.2, 0.3], to = [0.5, 0.6]): Promise<void> {
  const { x, y, width, height } = await boxOf(target);
  const { mouse } = target.page();
  await mouse.move(x + width * from[0], y + height * from[1]);
  await mouse.down();
  await mouse.move(x + width * to[0], y + height * to[1], { steps: 6 });
  await mouse.up();
}

/** What the server holds of one question; poll it, since the device syncs in its own time. */
export async function stored(
  account: TestAccount,
  wanted: Question,
): Promise<Question & { logs: ReviewLog[] }> {
  const { id } = wanted;
  const { body } = await account.get('/sync/pull?since=0');
  const question = (body.questions as Question[]).find((other) => other.id === id);
  if (!question) throw new Error(`The server holds no question “${wanted.text}”.`);
  const logs = (body.reviewLogs as ReviewLog[]).filter((log) => log.questionId === id);
  return { ...question, logs: logs.filter((log) => !log.deleted).sort((a, b) => a.at - b.at) };
}
