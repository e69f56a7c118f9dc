// A generated marked exam, and the steps of putting it into the journal.
import type { TestAccount } from '@mistake-journal/api/testing';
import { examPage, photographed, type ExamQuestion } from '@mistake-journal/scanner/testing';
import type { Point, Question, Rect } from '@mistake-journal/shared';
import { expect, type Locator, type Page } from '@playwright/test';
import sharp from 'sharp';
import { button, field, jpegFile, pickPhotos, touch, type PhotoFile } from '../support/capture';

export interface ExamPhoto {
  file: PhotoFile;
  questions: ExamQuestion[];
}

export async function examPhoto(
  seed: number,
  columns: 1 | 2 = 1,
  firstNumber = 1,
): Promise<ExamPhoto> {
  const page = await examPage({ seed, columns, firstNumber });
  const { jpeg } = await photographed(page, { seed, width: 1200, height: 1600, desk: 'wood' });
  return { file: jpegFile(jpeg, `page-${seed}.jpg`), questions: page.questions };
}

export async function blankPage(): Promise<PhotoFile> {
  const create = { width: 700, height: 990, channels: 3, background: 'white' } as const;
  return jpegFile(await sharp({ create }).jpeg().toBuffer(), 'blank.jpg');
}

export const sheet = (page: Page): Locator => page.getByTestId('sheet');

export const middleOf = ({ x, y, width, height }: Rect): Point => [x + width / 2, y + height / 2];

export async function openCamera(page: Page): Promise<void> {
  await button(page, 'Photograph questions').click();
}

/** From Today to "Pick your mistakes", through the photo library. */
export async function pickPages(page: Page, files: PhotoFile[] | string[]): Promise<void> {
  await openCamera(page);
  await pickPhotos(page, files, 'Library');
  await expect(sheet(page)).toBeVisible({ timeout: 60_000 });
}

/** Once the page has been read. The first reading also loads the reader. */
export async function tapQuestion(page: Page, { number, printed }: ExamQuestion): Promise<void> {
  await expect(button(page, `Pick question ${number}`)).toBeVisible({ timeout: 90_000 });
  await touch(sheet(page), middleOf(printed));
  await expect(button(page, `Question ${number}`)).toBeVisible();
}

/** A box's left, top, right and bottom, in fractions of the page. */
export async function edgesOf(page: Page, name: string | RegExp): Promise<number[]> {
  const [box, all] = await Promise.all([
    button(page, name).boundingBox(),
    sheet(page).boundingBox(),
  ]);
  if (!box || !all) return [];
  const [left, top] = [(box.x - all.x) / all.width, (box.y - all.y) / all.height];
  return [left, top, left + box.width / all.width, top + box.height / all.height];
}

export const chooseTool = (page: Page, name: string): Promise<void> =>
  page.getByRole('radio', { name, exact: true }).click();

/** The student's answer and the teacher's marking together. */
export function writingOf({ answer, marking }: ExamQuestion): [Point, Point] {
  const rects = [answer, marking].flatMap((rect) => rect ?? []);
  return [
    [Math.min(...rects.map(({ x }) => x)), Math.min(...rects.map(({ y }) => y))],
    [
      Math.max(...rects.map(({ x, width }) => x + width)),
      Math.max(...rects.map(({ y, height }) => y + height)),
    ],
  ];
}

export async function coverWriting(page: Page, question: ExamQuestion): Promise<void> {
  const [[left, top], [right, bottom]] = writingOf(question);
  await chooseTool(page, 'Cover');
  await touch(sheet(page), [left - 0.01, top], [right + 0.01, bottom + 0.005]);
}

export async function savedQuestions(account: TestAccount, count: number): Promise<Question[]> {
  const pull = async (): Promise<Question[]> =>
    (await account.get('/sync/pull?since=0')).body.questions;
  await expect.poll(pull).toHaveLength(count);
  return (await pull()).sort((a, b) => a.createdAt - b.createdAt);
}

/** Counts each press of a finger or a mouse from now on, so a drag is one tap. */
export async function countTaps(page: Page): Promise<() => Promise<number>> {
  await page.evaluate(() => {
    sessionStorage.taps = 0;
    addEventListener(
      'pointerdown',
      () => (sessionStorage.taps = Number(sessionStorage.taps) + 1),
      true,
    );
  });
  return () => page.evaluate(() => Number(sessionStorage.taps));
}

export async function scanOneQuestion(page: Page): Promise<void> {
  await openCamera(page);
  await button(page, 'Take photo').click();
  await button(page, 'Done (1)').click();
  await button(page, 'Save page as 1 question').click();
  await expect(page.getByRole('heading', { name: '1 question saved' })).toBeVisible({
    timeout: 60_000,
  });
}

/** Five shots of the page that the camera sees, then 14 questions with their details. */
export async function captureExam(page: Page, { questions }: ExamPhoto): Promise<void> {
  const mistakesByPage = [
    [0, 2, 4],
    [1, 2, 3],
    [0, 1, 4],
    [1, 3, 4],
    [2, 3],
  ];
  await openCamera(page);
  for (let shot = 0; shot < mistakesByPage.length; shot += 1)
    await button(page, 'Take photo').click();
  await button(page, 'Done (5)').click();
  for (const [index, mistakes] of mistakesByPage.entries()) {
    if (index > 0) await button(page, 'Next page').click();
    await expect(page.getByRole('img', { name: `Page ${index + 1}` })).toBeVisible({
      timeout: 60_000,
    });
    for (const mistake of mistakes) await tapQuestion(page, questions[mistake]);
  }
  await saveExam(page);
}

/** Gives the 14 picked questions a subject and an exam range. */
export async function saveExam(page: Page): Promise<void> {
  await button(page, 'Details for all…').click();
  for (const [name, text] of Object.entries({ Subject: 'Maths', 'Exam range': 'Mock 2' })) {
    await field(page, name).click();
    await page.keyboard.type(text);
  }
  await button(page, 'Done').click();
  await button(page, 'Save 14 questions').click();
  await expect(page.getByRole('heading', { name: '14 questions saved' })).toBeVisible({
    timeout: 60_000,
  });
}
