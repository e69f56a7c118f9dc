import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { examPage, photographed, seededRandom, smallCopy, tapOutcome } from '../../testing';
import { runToEnd } from '../steps';
import { findLayout, LAYOUT_LONG_EDGE, questionAt } from './findLayout';

const layoutOf = async (image) => runToEnd(findLayout(await smallCopy(image, LAYOUT_LONG_EDGE)));

function expectEveryTapToFit(layout, page) {
  const outcomes = page.questions.map((question) => tapOutcome(layout, page, question));
  expect(outcomes).toEqual(page.questions.map(() => 'fits'));
}

const page = await examPage({ columns: 2 });
const layout = await layoutOf(page.png);

describe('findLayout', () => {
  it.each([
    ['one column', { seed: 1 }],
    ['two columns in pencil', { seed: 3, columns: 2 }],
    ['two-digit numbers', { seed: 4, firstNumber: 8 }],
    ['ideographs', { seed: 5, script: 'cjk', columns: 2 }],
    ['no indent and no space between questions', { seed: 7, indent: 'flush', spacing: 'tight' }],
    ['a page with no answers', { seed: 8, marked: false }],
    ['a single question', { seed: 2, questions: 1 }],
  ])('boxes each question with its figure, working and marking: %s', async (_, options) => {
    const exam = await examPage(options);
    expectEveryTapToFit(await layoutOf(exam.png), exam);
  });

  it('reads a shadowed photo, a grey scan and a dark screenshot alike', async () => {
    const flat = { tiltX: 0, tiltY: 0, roll: 0, fill: 1, shadow: 0.55 };
    const photo = await photographed(page, { width: page.width, height: page.height, ...flat });
    expectEveryTapToFit(await layoutOf(photo.jpeg), page);
    expectEveryTapToFit(await layoutOf(await sharp(page.png).greyscale().toBuffer()), page);
    expectEveryTapToFit(
      await layoutOf(await sharp(page.png).greyscale().negate().toBuffer()),
      page,
    );
  });

  it('finds numbers that the teacher has ticked through', async () => {
    const exam = await examPage({ indent: 'flush', spacing: 'tight' });
    const ticks = exam.questions.map(
      ({ rect }) => `M${rect.x * exam.width - 8} ${rect.y * exam.height + 8}l8 8 22-22`,
    );
    const path = `<path d="${ticks.join('')}" fill="none" stroke="#d3232f" stroke-width="2"/>`;
    const input = Buffer.from(`<svg width="${exam.width}" height="${exam.height}">${path}</svg>`);
    expectEveryTapToFit(
      await layoutOf(await sharp(exam.png).composite([{ input }]).toBuffer()),
      exam,
    );
  });

  it('gives plain data, with the questions in reading order', () => {
    expect(JSON.parse(JSON.stringify(layout))).toEqual(layout);
    const order = page.questions.map(({ printed }) =>
      layout.blocks.indexOf(questionAt(layout, [printed.x + 0.05, printed.y + 0.005])),
    );
    expect(order).toEqual([...new Set(order)].sort((a, b) => a - b));
  });

  it('copes with noise, a sideways page and a single pixel', async () => {
    const random = seededRandom(1);
    const noise = Uint8Array.from({ length: 400 * 300 * 4 }, () => random.whole(0, 255));
    for (const pixels of [
      { data: noise, width: 400, height: 300 },
      await smallCopy(await sharp(page.png).rotate(90).toBuffer(), LAYOUT_LONG_EDGE),
      { data: new Uint8Array(4), width: 1, height: 1 },
    ]) {
      const box = questionAt(runToEnd(findLayout(pixels)), [0.5, 0.5]);
      expect(box.width * box.height).toBeGreaterThan(0);
    }
  });
});

describe('questionAt', () => {
  it('counts the blank space under and beside a question as that question', () => {
    const blocks = [
      { x: 0.1, y: 0.1, width: 0.3, height: 0.1 },
      { x: 0.1, y: 0.5, width: 0.8, height: 0.1 },
    ];
    expect(questionAt({ blocks }, [0.3, 0.4])).toBe(blocks[0]);
    expect(questionAt({ blocks }, [0.9, 0.15])).toBe(blocks[0]);
    expect(questionAt({ blocks }, [0.3, 0.49])).toBe(blocks[1]);
  });

  it('gives a box inside the page for any tap, and one round the tap on blank paper', () => {
    const fraction = fc.double({ min: 0, max: 1, noNaN: true });
    const property = fc.property(fraction, fraction, (x, y) => {
      const blank = questionAt({ blocks: [] }, [x, y]);
      for (const box of [questionAt(layout, [x, y]), blank]) {
        expect(Math.min(box.x, box.y)).toBeGreaterThanOrEqual(0);
        expect(Math.max(box.x + box.width, box.y + box.height)).toBeLessThanOrEqual(1 + 1e-9);
      }
      expect(Math.abs(y - blank.y - blank.height / 2)).toBeLessThanOrEqual(blank.height / 2 + 1e-9);
    });
    fc.assert(property, { seed: 1 });
  });
});
