// The real networks on generated papers.
import { examPage, photographed, seededRandom, smallCopy } from '@mistake-journal/scanner/testing';
import sharp from 'sharp';
import { describe, expect, it, vi } from 'vitest';
import { paper } from '../testing/paper';
import { createJobs } from './jobs';
import { nodeRuntime } from './node/runtime';

vi.setConfig({ testTimeout: 180_000 });

const jobs = createJobs(nodeRuntime);
const pixelsOf = (image) => smallCopy(image, 1754);
const SLACK = 0.003;

const holds = (box, [x, y]) =>
  Math.abs(x - box.x - box.width / 2) <= box.width / 2 + SLACK &&
  Math.abs(y - box.y - box.height / 2) <= box.height / 2 + SLACK;
const holdsAll = (box, { x, y, width, height }) =>
  holds(box, [x, y]) && holds(box, [x + width, y + height]);

/** Each question is found under its number, whole, and without the first row of another. */
function expectBoxes({ questions }, truth) {
  expect(questions.map(({ number }) => number)).toEqual(truth.map(({ number }) => number));
  const firstRows = truth.map(({ parts: [{ x, y, width }] }) => [x + width / 2, y + 0.01]);
  questions.forEach(({ box, more }, at) => {
    const whole = [box, ...more].map((found, part) => holdsAll(found, truth[at].parts[part]));
    expect(whole, `question ${at + 1} is whole`).toEqual(truth[at].parts.map(() => true));
    expect(firstRows.filter((point) => holds(box, point))).toEqual([firstRows[at]]);
  });
}

describe('findQuestions', () => {
  it.each([
    ['bare numbers in two columns', { label: '#', columns: 2, count: 7 }],
    ['worded numbers', { label: 'Question #', first: 7 }],
    ['circled numbers', { label: '#', frame: 'ring' }],
    ['numbers that are scribbled over', { scribbled: [1, 2], first: 3 }],
    ['squared paper', { squared: true }],
    ['no numbers', { label: '', count: 4 }],
    ['a question that runs on in the next column', { columns: 2, breaksAt: 1 }],
    ['Chinese sections', { language: 'chinese', label: '#、', sectionAt: 3 }],
    ['Korean columns', { language: 'korean', columns: 2, count: 4, first: 17 }],
    ['right-to-left columns', { language: 'hebrew', columns: 2, count: 4 }],
  ])('boxes every question: %s', async (_, options) => {
    const { png, questions } = await paper(options);
    const reading = await jobs.findQuestions(await pixelsOf(png));
    expect(reading).toMatchObject({ rotation: 0, continuation: [] });
    expectBoxes(reading, questions);
  });

  it('keeps figures, working and ticks, under a shadow and on a dark screen', async () => {
    const exam = await examPage({ seed: 3, columns: 2 });
    const truth = exam.questions.map(({ number, rect }) => ({
      number: `${number}`,
      parts: [rect],
    }));
    const square = { tiltX: 0, tiltY: 0, roll: 0, fill: 1, width: exam.width, height: exam.height };
    const photo = await photographed(exam, { ...square, shadow: 0.55 });
    for (const image of [photo.jpeg, await sharp(exam.png).greyscale().negate().toBuffer()])
      expectBoxes(await jobs.findQuestions(await pixelsOf(image)), truth);
  });

  it('leaves the facing page out, and sets apart what runs on from the page before', async () => {
    const { png, questions } = await paper({ facing: true, opensMidway: true, first: 4, count: 3 });
    const reading = await jobs.findQuestions(await pixelsOf(png));
    expectBoxes(reading, questions);
    for (const { box } of reading.questions) expect(box.x + box.width).toBeLessThan(0.89);
    const [{ y, height }] = reading.continuation;
    expect(y).toBeGreaterThan(0.1);
    expect(y + height).toBeLessThan(questions[0].parts[0].y);
  });

  it.each([
    ['english', 90],
    ['korean', 180],
    ['chinese', 270],
  ])('sets a page in %s upright that was turned by %i°', async (language, turn) => {
    const { png, questions } = await paper({ language, count: 3 });
    const reading = await jobs.findQuestions(
      await pixelsOf(await sharp(png).rotate(turn).toBuffer()),
    );
    expect(reading.rotation).toBe(360 - turn);
    expectBoxes(reading, questions);
  });

  it('finds nothing in noise, or in a single pixel', async () => {
    const random = seededRandom(1);
    const noise = Uint8Array.from({ length: 200 * 150 * 4 }, () => random.whole(0, 255));
    for (const pixels of [
      { data: noise, width: 200, height: 150 },
      { data: new Uint8Array(4), width: 1, height: 1 },
    ]) {
      expect(await jobs.findQuestions(pixels)).toEqual({
        rotation: 0,
        questions: [],
        continuation: [],
      });
      expect(await jobs.readText(pixels)).toEqual({ text: '' });
    }
  });
});

async function firstQuestions(language) {
  const { png } = await paper({ language, count: 2 });
  return smallCopy(
    await sharp(png).extract({ left: 60, top: 240, width: 1120, height: 340 }).toBuffer(),
    1120,
  );
}

describe('reading words', () => {
  it.each([
    ['english', 'parabola has its vertex'],
    ['chinese', '抛物线的顶点'],
    ['korean', '포물선'],
    ['french', 'Un élève reçoit une règle'],
    ['german', 'Straße führt über'],
  ])('reads the print in %s, and not the working', async (language, words) => {
    const { text, lineHeight } = await jobs.readText(await firstQuestions(language));
    expect(text).toContain(words);
    expect(text).not.toContain('7.5');
    // The type is 23 px, and its letters take most of that.
    expect((lineHeight * 340) / 23).toBeGreaterThan(0.7);
    expect((lineHeight * 340) / 23).toBeLessThan(1.1);
  });

  it('reads nothing that lies under a cover', async () => {
    const area = {
      kind: 'area',
      points: [
        [0, 0],
        [0.3, 0],
        [0.3, 0.25],
        [0, 0.25],
      ],
    };
    const stroke = {
      kind: 'stroke',
      points: [
        [0, 0.48],
        [0.22, 0.48],
      ],
      width: 0.025,
    };
    const { text } = await jobs.readText(await firstQuestions('english'), [area, stroke]);
    expect(text).not.toMatch(/tank|parabola/);
    expect(text).toMatch(/How long does it take[^]*passes through the point/);
  });

  it('gives the first words of each question', async () => {
    const page = await firstQuestions('english');
    expect(await jobs.readOpenings(page, await jobs.findQuestions(page))).toEqual([
      expect.stringMatching(/^A tank fills at 12 litres/),
      expect.stringMatching(/^The parabola has its vertex/),
    ]);
  });
});

describe('findQuestionsInText', () => {
  const page = { width: 700, height: 1000, data: new Uint8Array(700 * 1000 * 4).fill(255) };
  const runsOf = (rows) =>
    rows.map(([x, y, text]) => ({ x, y, text, width: 6 * text.length, height: 12 }));

  it('goes by a PDF’s own text, and leaves its foot out', async () => {
    const { questions, openings } = await jobs.findQuestionsInText(
      page,
      runsOf([
        [60, 100, '9'],
        [90, 100, 'A block is pulled along a rough horizontal surface.'],
        [90, 130, '(a) State the second law of motion.'],
        [60, 300, '10'],
        [90, 300, 'A beaker in air contains a liquid of unknown density.'],
        [60, 950, 'Physics paper 2'],
      ]),
    );
    expect(questions.map(({ number }) => number)).toEqual(['9', '10']);
    expect(openings[1]).toBe('A beaker in air contains a liquid of unknown density.');
    expect(questions[1].box.y + questions[1].box.height).toBeLessThan(0.4);
  });

  it('takes a page that opens with a later sub-part for a continuation', async () => {
    const reading = await jobs.findQuestionsInText(
      page,
      runsOf([
        [90, 100, '(c) The string is cut so that the spring extends upwards.'],
        [115, 300, 'Calculate the speed of the block as it leaves the beam.'],
      ]),
    );
    expect(reading.questions).toEqual([]);
    expect(holds(reading.continuation[0], [0.3, 0.305])).toBe(true);
  });
});
