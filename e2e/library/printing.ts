// Exports questions, and reads and measures the PDF that comes of it.
import type { Question } from '@mistake-journal/shared';
import { A_MORNING, aQuestion } from '@mistake-journal/shared/testing';
import type { Page } from '@playwright/test';
import sharp from 'sharp';
import { extractImages, extractText, getDocumentProxy, getResolvedPDFJS } from 'unpdf';
import { button, expect } from '../support';
import { openTab, printedPdf, selectAll } from './steps';

const MM_PER_POINT = 25.4 / 72;

export const inOrder = (contents: Partial<Question>[]): Question[] =>
  contents.map((content, index) => aQuestion({ createdAt: A_MORNING + index, ...content }));

export const photo = (width: number, height: number, background: string) =>
  sharp({ create: { width, height, channels: 3, background } })
    .jpeg()
    .toBuffer();

export async function exportAll(page: Page) {
  await openTab(page, 'Library');
  await selectAll(page);
  await button(page, 'Export PDF').click();
}

export const turnOn = (page: Page, name: string) => page.getByRole('switch', { name }).click();
export const choose = (page: Page, name: string) => page.getByRole('radio', { name }).click();
export const preview = (page: Page) => page.frameLocator('iframe[title="PDF preview"]');

type Pdf = Awaited<ReturnType<typeof getDocumentProxy>>;

/** The width and height on paper, in millimetres, of each image that a page draws. */
async function printedSizes(pdf: Pdf, number: number): Promise<number[][]> {
  const { OPS } = await getResolvedPDFJS();
  const { fnArray, argsArray } = await (await pdf.getPage(number)).getOperatorList();
  const scales = [[MM_PER_POINT, MM_PER_POINT]];
  return fnArray.flatMap((operator, index) => {
    const [x, y] = scales[scales.length - 1];
    const args = argsArray[index];
    if (operator === OPS.save) scales.push([x, y]);
    if (operator === OPS.restore) scales.pop();
    if (operator === OPS.transform) scales[scales.length - 1] = [x * args[0], y * args[3]];
    return operator === OPS.paintImageXObject ? [[Math.abs(x), Math.abs(y)]] : [];
  });
}

/** Also checks that the preview has the same pages, each of the paper's own height. */
export async function print(page: Page) {
  const pdf = await getDocumentProxy(new Uint8Array(await printedPdf(page)));
  const { text } = await extractText(pdf);
  const images = await Promise.all(text.map((_, index) => extractImages(pdf, index + 1)));
  const sizes = await Promise.all(text.map((_, index) => printedSizes(pdf, index + 1)));
  const paper = (await pdf.getPage(1)).view.slice(2).map((side) => Math.round(side * MM_PER_POINT));

  const shown = await preview(page)
    .locator('.page')
    .evaluateAll((pages) => pages.map((one) => Math.round((one.clientHeight * 25.4) / 96)));
  expect(shown, 'the preview has the PDF’s pages').toEqual(text.map(() => paper[1]));
  const pages = text.map((words) => words.replace(/\s+/g, ' '));
  return { pdf, pages, paper, images: images.flat(), sizes: sizes.flat() };
}
