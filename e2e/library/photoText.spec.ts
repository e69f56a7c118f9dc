import { print as typeset, type Face } from '@mistake-journal/scanner/testing';
import sharp from 'sharp';
import { button, expect, field, test } from '../support';
import { choose, inOrder, print } from './printing';
import { openTab, rows, selectAll } from './steps';

const SIZE = { width: 1000, height: 300 };
const PHOTOS: { name: string; face: Face; em: number; line: string; query: string }[] = [
  {
    name: 'English',
    face: 'regular',
    em: 24,
    line: 'Sketch the parabola and label its vertex.',
    query: 'parabola',
  },
  {
    name: 'Chinese',
    face: 'chinese',
    em: 56,
    line: '求二次函数的最大值和最小值',
    query: '二次函数',
  },
  {
    name: 'Korean',
    face: 'korean',
    em: 36,
    line: '다음 이차방정식의 두 근의 합을 구하시오',
    query: '이차방정식',
  },
  {
    name: 'French',
    face: 'regular',
    em: 44,
    line: 'Un élève a mesuré la température de l’été.',
    query: 'élève température',
  },
];

function photoOf({ face, em, line }: (typeof PHOTOS)[number]) {
  const lines = [100, 100 + 1.6 * em].map((y) => typeset(line, 40, y, em, face).svg);
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${SIZE.width}" height="${SIZE.height}">${lines.join('')}</svg>`;
  return sharp(Buffer.from(svg)).flatten({ background: 'white' }).jpeg().toBuffer();
}

test('the print in photos is found by search in four languages, and comes out at about 9 pt', async ({
  page,
  seed,
  openApp,
}) => {
  test.slow();
  const images: Record<string, Buffer> = {};
  for (const photo of PHOTOS) images[`${photo.name}.jpg`] = await photoOf(photo);
  const questions = inOrder(
    PHOTOS.map(({ name }) => ({
      text: '',
      title: name,
      imagePaths: [`${name}.jpg`],
      imageInfo: [{ path: `${name}.jpg`, role: 'question', covers: [], ...SIZE }],
    })),
  );
  await seed({ questions, images });
  await openApp();
  await openTab(page, 'Library');
  for (const { name, query } of PHOTOS) {
    await field(page, 'Search').fill(query);
    await expect(rows(page)).toContainText([name], { timeout: 120_000 });
    await expect(rows(page)).toHaveCount(1);
  }

  await button(page, 'Clear search').click();
  await selectAll(page);
  await button(page, 'Export PDF').click();
  await choose(page, 'Compact');
  const { sizes } = await print(page);
  const points = sizes.map(([mm], index) => ((PHOTOS[index].em * mm) / SIZE.width / 25.4) * 72);
  expect(points).toHaveLength(PHOTOS.length);
  expect(Math.min(...points)).toBeGreaterThan(8);
  expect(Math.max(...points)).toBeLessThan(11.5);
});
