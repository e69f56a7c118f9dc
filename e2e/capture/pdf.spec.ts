import { truncate, writeFile } from 'node:fs/promises';
import { imagesOf } from '@mistake-journal/shared';
import type { BrowserContext } from '@playwright/test';
import { button, expect, expectAccessible, pickPhotos, test, touch } from '../support';
import { openCamera, savedQuestions, sheet } from './exam';
import { storedFiles } from './storage';

const pdfFile = (name: string, buffer: Buffer) => ({ name, mimeType: 'application/pdf', buffer });

async function printed(context: BrowserContext, name: string, pages: string[]) {
  const press = await context.newPage();
  await press.setContent(`<style>
    body { font: 15px/1.5 sans-serif; margin: 0 } section { break-after: page }
    p { margin: 0 0 70px 36px } b { float: left; margin-left: -36px } td, th { padding: 8px 30px; text-align: left }
  </style>${pages.map((page) => `<section>${page}</section>`).join('')}`);
  const margin = { top: '25mm', left: '20mm', right: '20mm' };
  const buffer = await press.pdf({ format: 'A4', margin });
  await press.close();
  return pdfFile(name, buffer);
}

const MORE = 'Give your answer to three significant figures, and show all of your working clearly.';
const asked = (number: number, words: string) => `<p><b>${number}</b>${words} ${MORE}</p>`;
const part = (letter: string) => `<p>(${letter}) Explain what happens next. ${MORE}</p>`;

test.beforeEach(async ({ page, openApp }) => {
  await openApp();
  await openCamera(page);
});

test('ticked pages of a PDF are picked from, with continuations and the mark scheme’s answers', async ({
  page,
  context,
  account,
}) => {
  const paper = await printed(context, 'Mock 2.pdf', [
    '<h1>Mock 2</h1>',
    asked(1, 'Solve the equation.') + asked(2, 'A tank fills at 3 litres a minute.') + part('a'),
    part('b') + asked(3, 'Sketch the parabola.') + asked(4, 'Find the gradient.'),
  ]);
  const rows = ['1', '2(a)', '2(b)', '3'].map(
    (label) => `<tr><td>${label}<td>The working for this one<td>2`,
  );
  const scheme = await printed(context, 'Scheme.pdf', [
    `<table><tr><th>Question<th>Answer<th>Marks${rows.join('')}</table>`,
  ]);

  await pickPhotos(page, [paper], 'Files');
  for (const name of ['Page 3', 'Page 2']) await page.getByRole('checkbox', { name }).click();
  await expectAccessible(page);
  await button(page, 'Add 2 pages').click();
  await button(page, 'Pick question 1').press('Enter', { timeout: 60_000 });
  await button(page, 'Pick question 2').press('Enter');
  await button(page, 'Next page').click();
  await expect(button(page, 'Part of question 2')).toBeVisible();
  await page.reload();
  await button(page, 'Pick question 4').press('Enter');

  await button(page, 'More for this page').click();
  await pickPhotos(page, [scheme], 'Add mark scheme');
  await expect(page.getByText('No answer 4 was found.')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('checkbox', { name: /^Question 1/ }).click();
  await button(page, 'Attach 1 answer').click();
  await button(page, 'Save 3 questions').click();
  await expect(page.getByText('Mock 2 · Q2 · A tank fills at 3 litres a…')).toBeVisible();

  const roles = async () =>
    (await savedQuestions(account, 3)).map((one) => imagesOf(one).map(({ role }) => role));
  expect(await roles()).toEqual([['question'], ['question', 'question', 'answer'], ['question']]);
  const [, tank] = await savedQuestions(account, 3);
  expect(imagesOf(tank)[0]).toMatchObject({ recipe: { corners: null, filter: 'original' } });
  expect(imagesOf(tank)[0].printed?.text).toContain('A tank fills at 3 litres a minute.');
  expect(imagesOf(tank)[0].width).toBeGreaterThan(1400);
  await expect.poll(() => storedFiles(page)).not.toContainEqual(expect.stringMatching(/pdf$/));

  await pickPhotos(page, [scheme], 'Add mark scheme');
  await page.getByRole('checkbox', { name: /Q2/ }).click();
  await button(page, 'Attach 1 answer').click();
  await expect.poll(async () => (await roles())[0]).toEqual(['question', 'answer']);
});

test('a dropped PDF opens too, and a locked, damaged or oversized one is refused by name', async ({
  page,
  context,
}) => {
  const { buffer } = await printed(context, 'Paper.pdf', [asked(1, 'Solve the equation.')]);
  const hash = `<${'ab'.repeat(32)}>`;
  const lock = `/ID[<00><00>]/Encrypt<</Filter/Standard/V 1/R 2/P -4/O${hash}/U${hash}>>`;
  const locked = buffer.toString('latin1').replace(/trailer\s*<</, `$&${lock}`);
  const huge = test.info().outputPath('Huge.pdf');
  await writeFile(huge, buffer);
  await truncate(huge, 101 * 2 ** 20);

  for (const [file, message] of [
    [
      pdfFile('Locked.pdf', Buffer.from(locked, 'latin1')),
      '“Locked.pdf” is locked with a password',
    ],
    [pdfFile('Torn.pdf', buffer.subarray(0, 200)), '“Torn.pdf” is damaged'],
    [huge, '“Huge.pdf” is larger than the limit of 100 MB'],
  ] as const) {
    await pickPhotos(page, [file] as string[], 'Files');
    await expect(page.getByRole('dialog').getByRole('alert')).toContainText(message);
    await button(page, 'OK').click();
  }

  await page.evaluate(
    (bytes) => {
      const dataTransfer = new DataTransfer();
      dataTransfer.items.add(
        new File([new Uint8Array(bytes)], 'paper', { type: 'application/pdf' }),
      );
      document.dispatchEvent(new DragEvent('drop', { dataTransfer }));
    },
    [...buffer],
  );
  await button(page, 'Add 1 page').click();
  await expect(page.getByRole('dialog')).toBeHidden();
  await touch(sheet(page), [0.4, 0.1]);
  await expect(button(page, 'Save 1 question')).toBeVisible();
});
